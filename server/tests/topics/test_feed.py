from datetime import datetime

import pytest

from tests.support.factories import TEXT_CARD, build_cards, build_topic


def fetch_topic_ids(client, **parameters) -> list[str]:
    return [topic["id"] for topic in client.get("/topics", params=parameters).json()["topics"]]


def test_empty_feed_reports_the_current_week(client):
    feed = client.get("/topics").json()

    assert feed == {"topics": [], "withdrawnIds": [], "currentWeek": "2027-W10"}


def test_omits_absent_optional_fields(client, database):
    database.import_topics(build_topic())

    topics = client.get("/topics").json()["topics"]

    assert topics == [build_topic(cards=[{**TEXT_CARD, "refs": []}] * 3)]


def test_serves_optional_card_fields(client, database):
    root_card = {
        "type": "root",
        "title": "Die Wurzel",
        "body": "Drei Buchstaben.",
        "root": "صبر",
        "occurrenceCount": 103,
        "family": [{"arabic": "صَبْر", "transliteration": "ṣabr", "german": "Geduld"}],
        "refs": [{"surah": 2, "ayah": 153, "wordFrom": 5, "wordTo": 5}],
    }
    database.import_topics(build_topic(cards=build_cards(root_card)))

    [topic] = client.get("/topics").json()["topics"]

    assert topic["cards"][2] == root_card


def test_since_includes_its_own_week_and_excludes_earlier_ones(client, database):
    database.import_topics(
        build_topic(id="later", publishedWeek="2027-W09"),
        build_topic(id="same", publishedWeek="2027-W08"),
        build_topic(id="earlier", publishedWeek="2027-W07"),
        week="2027-W01",
    )

    assert fetch_topic_ids(client, since="2027-W08") == ["same", "later"]


def test_since_includes_a_correction_to_an_old_topic(client, database):
    database.import_topics(build_topic(publishedWeek="2026-W50"), week="2026-W50")
    database.import_topics(build_topic(publishedWeek="2026-W50", version=2), week="2027-W09")

    assert fetch_topic_ids(client, since="2027-W09") == ["patience"]


def test_since_includes_a_backdated_new_topic(client, database):
    database.import_topics(build_topic(publishedWeek="2026-W50"), week="2027-W10")

    assert fetch_topic_ids(client, since="2027-W10") == ["patience"]


@pytest.mark.parametrize(
    ("now", "expected_ids"),
    [("2027-03-14T23:59:59+01:00", []), ("2027-03-15T00:00:00+01:00", ["patience"])],
)
def test_future_topic_appears_on_monday_in_berlin(client, database, clock, now, expected_ids):
    database.import_topics(build_topic(publishedWeek="2027-W11"), week="2027-W01")
    clock.now = datetime.fromisoformat(now)

    assert fetch_topic_ids(client, since="2027-W10") == expected_ids


def test_withdrawn_topic_is_reported_only_by_id(client, database):
    database.import_topics(build_topic(publishedWeek="2027-W01"), week="2027-W01")
    database.withdraw_topic("patience")

    feed = client.get("/topics", params={"since": "2027-W10"}).json()

    assert (feed["topics"], feed["withdrawnIds"]) == ([], ["patience"])


def test_withdrawn_future_topic_stays_hidden(client, database):
    database.import_topics(build_topic(publishedWeek="2027-W11"))
    database.withdraw_topic("patience")

    assert client.get("/topics").json()["withdrawnIds"] == []


@pytest.mark.parametrize(
    "since",
    ["", "2027-10", "2027-W1", "2027-W00", "2027-W53", "0000-W01", "٢٠٢٧-W01", "2027-W01\n"],
)
def test_malformed_week_is_rejected_by_parameter_name(client, since):
    response = client.get("/topics", params={"since": since})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", "since"]
