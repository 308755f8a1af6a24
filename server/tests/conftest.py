import json
from datetime import datetime
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from tests.support.database import DatabaseFixture
from tests.support.factories import build_corpus
from tools.temporary_database import create_temporary_database
from versweise_server.api.dependencies import get_current_time
from versweise_server.app import create_app
from versweise_server.cli.main import cli
from versweise_server.database.base import Base
from versweise_server.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture(autouse=True)
def isolate_settings(monkeypatch, database_url):
    """Ignore the developer's settings, and point DATABASE_URL at the test database."""
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url.render_as_string(hide_password=False))


@pytest.fixture
def database(database_url):
    """The test database, with empty tables."""
    database = DatabaseFixture(database_url)
    database.execute_sql("; ".join(f"DELETE FROM {table}" for table in Base.metadata.tables))
    return database


@pytest.fixture
def clock():
    """The API's clock, which starts on the Wednesday of CURRENT_WEEK."""
    return SimpleNamespace(now=datetime.fromisoformat("2027-03-10T12:00Z"))


@pytest.fixture
def create_client(database, clock):
    def create_test_client(**settings) -> TestClient:
        app = create_app(Settings(**settings))
        app.dependency_overrides[get_current_time] = lambda: clock.now
        return TestClient(app)

    return create_test_client


@pytest.fixture
def client(create_client):
    with create_client() as test_client:
        yield test_client


@pytest.fixture
def corpus_file(tmp_path):
    path = tmp_path / "corpus.json"
    path.write_text(json.dumps(build_corpus()))
    return path


@pytest.fixture
def run_command(database):
    def invoke_cli(*arguments):
        return CliRunner().invoke(cli, [str(item) for item in arguments], catch_exceptions=False)

    return invoke_cli
