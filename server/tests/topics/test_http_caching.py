import pytest

from tests.support.factories import build_topic


@pytest.mark.parametrize("header_template", ["{etag}", '"other", {etag}', "*"])
def test_matching_etag_returns_304(client, header_template):
    etag = client.get("/topics").headers["ETag"]

    response = client.get("/topics", headers={"If-None-Match": header_template.format(etag=etag)})

    assert (response.status_code, response.content) == (304, b"")


def test_import_invalidates_the_etag(client, database):
    etag = client.get("/topics").headers["ETag"]
    database.import_topics(build_topic())

    assert client.get("/topics", headers={"If-None-Match": etag}).status_code == 200


def test_caches_must_revalidate(client):
    assert client.get("/topics").headers["Cache-Control"] == "public, no-cache"


def test_feed_is_compressed(client, database):
    database.import_topics(build_topic(id="first"), build_topic(id="second"))

    response = client.get("/topics", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
