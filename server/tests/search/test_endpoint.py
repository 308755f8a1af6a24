import pytest

from tests.support.factories import build_corpus, build_verse
from tools.server_process import wait_until


def send_query(client, query: str):
    return client.get("/search/semantic", params={"q": query})


@pytest.fixture
def indexed_client(client, database):
    verses = [build_verse(ayah, bubenheim="Sonne") for ayah in range(1, 61)]
    database.import_corpus(build_corpus(verses=verses))
    wait_until(lambda: send_query(client, "Sonne").is_success)
    return client


def test_returns_at_most_50_references(indexed_client):
    expected_references = [{"surah": 1, "ayah": ayah} for ayah in range(1, 51)]

    assert send_query(indexed_client, "Sonne").json() == {"references": expected_references}


@pytest.mark.parametrize(
    ("query_length", "expected_status"), [(1, 422), (2, 200), (200, 200), (201, 422)]
)
def test_query_length_is_limited(indexed_client, query_length, expected_status):
    assert send_query(indexed_client, "ä" * query_length).status_code == expected_status


def test_response_must_not_be_cached(indexed_client):
    assert send_query(indexed_client, "Sonne").headers["Cache-Control"] == "no-store"


def test_returns_503_before_the_first_import(client):
    assert send_query(client, "Sonne").status_code == 503


def test_running_server_loads_a_new_corpus(indexed_client, database):
    database.import_corpus(build_corpus(verses=[build_verse(7, bubenheim="Regen")]))

    wait_until(lambda: send_query(indexed_client, "Regen").json()["references"])

    assert send_query(indexed_client, "Sonne").json() == {"references": []}
