import pytest
from pydantic import ValidationError

from versweise_server.settings import Settings


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_database_url_selects_psycopg(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://localhost/content")

    assert str(Settings().database_url) == "postgresql+psycopg://localhost/content"


def test_default_database_is_local(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert str(Settings().database_url) == "postgresql+psycopg://127.0.0.1:5432/versweise"


@pytest.mark.parametrize("url", ["sqlite:///content.db", "postgresql://localhost", "content"])
def test_rejects_url_without_postgresql_database(url):
    with pytest.raises(ValidationError, match="expected postgresql://"):
        Settings(database_url=url)


def test_rejects_malformed_rate_limit():
    with pytest.raises(ValidationError, match="events_rate_limit"):
        Settings(events_rate_limit="often")
