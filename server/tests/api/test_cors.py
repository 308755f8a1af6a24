import pytest

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.mark.parametrize(
    ("cors_origins", "expected_header"),
    [("[]", None), ('["*"]', "*"), (f'["{PREVIEW_ORIGIN}"]', PREVIEW_ORIGIN)],
)
def test_allows_only_configured_origins(create_client, monkeypatch, cors_origins, expected_header):
    monkeypatch.setenv("CORS_ORIGINS", cors_origins)

    with create_client() as client:
        response = client.get("/topics", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_preflight_allows_posting_json(create_client):
    headers = {
        "Origin": PREVIEW_ORIGIN,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "content-type",
    }

    with create_client(cors_origins=["*"]) as client:
        assert client.options("/events", headers=headers).is_success
