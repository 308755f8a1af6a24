import pytest

from tests.support.factories import PNG_IMAGE, write_topic_file


@pytest.fixture
def import_cover(tmp_path, corpus_file, run_command):
    def import_topic_with_cover(content: bytes):
        (tmp_path / "cover.png").write_bytes(content)
        path = write_topic_file(tmp_path / "topic.yaml", coverImage="cover.png")
        return run_command("import-topics", path, "--corpus", corpus_file)

    return import_topic_with_cover


def fetch_cover(client):
    [topic] = client.get("/topics").json()["topics"]
    return client.get(topic["imageUrl"])


def test_image_url_serves_the_imported_file(client, import_cover):
    import_cover(PNG_IMAGE)

    response = fetch_cover(client)

    assert (response.headers["Content-Type"], response.content) == ("image/png", PNG_IMAGE)


def test_cover_is_cached_as_immutable(client, import_cover):
    import_cover(PNG_IMAGE)

    assert fetch_cover(client).headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_changed_image_requires_a_higher_version(import_cover):
    import_cover(PNG_IMAGE)

    assert "imageUrl changed but version is still 1" in import_cover(PNG_IMAGE + b"\0").stderr


def test_refuses_a_file_that_is_not_an_image(import_cover):
    assert "cover.png: not a PNG, JPEG or WebP image" in import_cover(b"<svg></svg>").stderr


def test_refuses_an_oversized_image(import_cover):
    result = import_cover(PNG_IMAGE.ljust(1_048_577))

    assert "1048577 bytes exceed the limit of 1048576" in result.stderr


def test_unknown_cover_returns_404(client):
    assert client.get(f"/covers/{'0' * 64}.png").status_code == 404
