import pytest

from tools.server_process import find_free_port
from tools.temporary_database import drop_database, generate_database_url
from versweise_server.database.setup import create_database_if_missing


@pytest.fixture
def missing_database_url(monkeypatch):
    database_url = generate_database_url("test")
    monkeypatch.setenv("DATABASE_URL", database_url.render_as_string(hide_password=False))
    yield database_url
    drop_database(database_url)


@pytest.mark.usefixtures("missing_database_url")
def test_creates_and_migrates_a_missing_database(run_command):
    run_command("prepare-database")

    assert run_command("list-topics").stdout == "No topics are stored.\n"


def test_accepts_a_prepared_database(run_command):
    assert run_command("prepare-database").exit_code == 0


def test_unmigrated_database_suggests_the_command(run_command, missing_database_url):
    create_database_if_missing(missing_database_url)

    assert "Run prepare-database first." in run_command("list-topics").stderr


def test_unreachable_server_exits_with_one_message(run_command, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/content")

    result = run_command("prepare-database")

    [message] = result.output.splitlines()
    assert result.exit_code == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in message


@pytest.mark.parametrize(
    "url_template",
    [
        "postgresql://editor:s3cret@127.0.0.1:{port}/content",
        "postgresql://editor@127.0.0.1:{port}/content?password=s3cret",
        "postgresql://editor:s3cret/content",
    ],
)
def test_error_omits_the_password(run_command, monkeypatch, url_template):
    monkeypatch.setenv("DATABASE_URL", url_template.format(port=find_free_port()))

    result = run_command("prepare-database")

    assert result.exit_code == 1
    assert "s3cret" not in result.output


def test_malformed_list_setting_is_explained(run_command, monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "*")

    assert "must be a JSON array" in run_command("prepare-database").stderr
