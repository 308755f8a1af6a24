import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from tests.support.factories import INSTALL_ID, build_event
from tools.server_process import run_api_server

# uvicorn trusts this header from loopback and uses its value as the client address.
CLIENT_ADDRESS = "203.0.113.7"
PROXY_HEADERS = {"X-Forwarded-For": CLIENT_ADDRESS}
QUERY_VALUE = "vertraulich"


@pytest.fixture(scope="module")
def server_log(database_url):
    """The complete output of a real server that handled valid and invalid requests."""
    with run_api_server(database_url) as server, server.create_client() as client:
        client.get(f"/search/semantic?q={QUERY_VALUE}", headers=PROXY_HEADERS)
        client.get(f"/topics?since={QUERY_VALUE}", headers=PROXY_HEADERS)
        client.post("/events", json={"events": [build_event()]}, headers=PROXY_HEADERS)
        perform_handshake(f"{server.updates_url}?q={QUERY_VALUE}")
        with pytest.raises(InvalidStatus):
            perform_handshake(f"{server.updates_url}/unknown?q={QUERY_VALUE}")
        server.process.terminate()
        server.process.wait()
        return server.log_file.read_text()


def perform_handshake(url: str) -> None:
    with connect(url, additional_headers=PROXY_HEADERS, proxy=None):
        pass


def test_log_contains_no_client_address(server_log):
    assert CLIENT_ADDRESS not in server_log


def test_log_contains_no_query_string(server_log):
    assert QUERY_VALUE not in server_log


def test_server_shuts_down_cleanly(server_log):
    assert "Application shutdown complete" in server_log
    assert "ERROR" not in server_log


@pytest.fixture
def failing_events_table(database):
    """A check violation makes the driver quote the whole row in its error message."""
    database.execute_sql("ALTER TABLE analytics_events ADD CONSTRAINT reject_all CHECK (false)")
    yield
    database.execute_sql("ALTER TABLE analytics_events DROP CONSTRAINT reject_all")


@pytest.mark.usefixtures("failing_events_table")
def test_driver_error_is_logged_without_values(client, caplog):
    client.post("/events", json={"events": [build_event()]})

    assert "Database request failed: CheckViolation" in caplog.text
    assert INSTALL_ID not in caplog.text
