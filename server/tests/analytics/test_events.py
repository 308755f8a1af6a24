from uuid import UUID

import pytest

from tests.support.factories import INSTALL_ID, build_event

JSON_HEADERS = {"Content-Type": "application/json"}


def post_events(client, *events):
    return client.post("/events", json={"events": list(events)})


@pytest.mark.parametrize(
    "name",
    [
        "app_opened",
        "day_completed",
        "topic_completed",
        "search_submitted",
        "paywall_viewed",
        "purchase_completed",
    ],
)
def test_accepts_each_event_name(client, name):
    assert post_events(client, build_event(name=name)).status_code == 204


def test_stores_only_install_id_name_and_time(client, database, clock):
    post_events(client, build_event())

    [(_row_id, *values)] = database.execute_sql("SELECT * FROM analytics_events")

    assert values == [UUID(INSTALL_ID), "app_opened", clock.now]


@pytest.mark.parametrize(
    "event",
    [
        build_event(query="Geduld"),
        build_event(name="verse_read"),
        build_event(installId="user@example.org"),
        {"install_id": INSTALL_ID, "name": "app_opened"},
    ],
)
def test_invalid_event_rejects_the_batch(client, database, event):
    response = post_events(client, build_event(), event)

    assert response.status_code == 422
    assert database.execute_sql("SELECT * FROM analytics_events") == []


def test_rejects_an_unknown_batch_field(client):
    response = client.post("/events", json={"events": [build_event()], "city": "Berlin"})

    assert response.status_code == 422


@pytest.mark.parametrize(("event_count", "expected_status"), [(0, 422), (50, 204), (51, 422)])
def test_batch_size_is_limited(client, event_count, expected_status):
    assert post_events(client, *[build_event()] * event_count).status_code == expected_status


def test_oversized_body_returns_413(client):
    assert client.post("/events", content=b" " * 16_385, headers=JSON_HEADERS).status_code == 413


def test_oversized_chunked_body_returns_413(client):
    chunks = iter([b" " * 10_000] * 2)

    assert client.post("/events", content=chunks, headers=JSON_HEADERS).status_code == 413


@pytest.mark.parametrize(
    "body",
    [
        '{"events": NaN}',
        '{"events": [{"installId": "\\ud800", "name": "\\ud800"}]}',
        '{"events": [], "\\ud800": 1}',
        '{"events":',
    ],
)
def test_unusual_json_returns_422(client, body):
    assert client.post("/events", content=body, headers=JSON_HEADERS).status_code == 422


def test_request_above_the_rate_limit_returns_429(create_client):
    with create_client(events_rate_limit="2/minute") as client:
        responses = [post_events(client, build_event()) for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
    assert responses[2].headers["Retry-After"] == "60"
