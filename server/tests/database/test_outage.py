import pytest
from anyio.from_thread import start_blocking_portal

from tests.support.database_proxy import DatabaseProxy
from tests.support.factories import build_corpus, build_event
from tools.server_process import wait_until

SEARCH_PATH = "/search/semantic?q=Sonne"


@pytest.fixture
def proxy(database):
    with start_blocking_portal() as portal:
        database_proxy = DatabaseProxy(portal, database.url)
        database_proxy.start()
        yield database_proxy
        database_proxy.stop()


@pytest.fixture
def client(create_client, database, proxy):
    """A client whose server has pooled connections and a search index."""
    database.import_corpus(build_corpus())
    with create_client(database_url=proxy.url) as test_client:
        wait_until(lambda: test_client.get(SEARCH_PATH).is_success)
        yield test_client


@pytest.mark.parametrize("path", ["/health", "/topics", f"/covers/{'0' * 64}.png"])
def test_read_returns_503_during_an_outage(client, proxy, path):
    proxy.stop()

    response = client.get(path)

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unavailable."}


def test_events_return_503_during_an_outage(client, proxy):
    proxy.stop()

    assert client.post("/events", json={"events": [build_event()]}).status_code == 503


def test_unresponsive_database_returns_503(client, proxy):
    proxy.is_discarding_traffic = True

    assert client.get("/health").status_code == 503


def test_first_request_after_an_outage_succeeds(client, proxy):
    proxy.stop()
    proxy.start()

    assert client.get("/health").json() == {"status": "ok"}


def test_search_continues_during_an_outage(client, proxy):
    proxy.stop()

    assert client.get(SEARCH_PATH).json() == {"references": [{"surah": 1, "ayah": 1}]}


def test_server_started_during_an_outage_recovers(create_client, database, proxy):
    database.import_corpus(build_corpus())
    proxy.stop()
    with create_client(database_url=proxy.url) as client:
        assert client.get(SEARCH_PATH).status_code == 503

        proxy.start()

        wait_until(lambda: client.get(SEARCH_PATH).is_success)
