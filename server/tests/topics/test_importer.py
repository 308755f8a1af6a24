from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.factories import build_topic
from versweise_server.content_errors import ContentError
from versweise_server.topics.importer import ImportResult


def test_counts_created_updated_and_unchanged_topics(database):
    database.import_topics(build_topic(id="updated"), build_topic(id="unchanged"))

    result = database.import_topics(
        build_topic(id="created"), build_topic(id="updated", version=2), build_topic(id="unchanged")
    )

    assert result == ImportResult(created_count=1, updated_count=1, unchanged_count=1)


def test_repeated_import_does_not_mark_a_topic_as_changed(client, database):
    topic = build_topic(publishedWeek="2027-W01")
    database.import_topics(topic, week="2027-W01")

    database.import_topics(topic, week="2027-W10")

    assert client.get("/topics", params={"since": "2027-W02"}).json()["topics"] == []


def test_refuses_changed_content_under_the_same_version(database):
    database.import_topics(build_topic())

    with pytest.raises(ContentError) as error:
        database.import_topics(build_topic(title="Neuer Titel"))

    assert error.value.problems == (
        "patience.yaml: version: title changed but version is still 1; set it to 2",
    )


def test_refuses_a_lower_version(database):
    database.import_topics(build_topic(version=3))

    with pytest.raises(ContentError, match="version: 2 is lower than the stored version 3"):
        database.import_topics(build_topic(version=2))


def test_refuses_to_move_a_published_topic_into_the_future(database):
    database.import_topics(build_topic())

    with pytest.raises(ContentError, match="publishedWeek: 2027-W11 is in the future"):
        database.import_topics(build_topic(publishedWeek="2027-W11", version=2))


def test_reschedules_an_unpublished_topic(database):
    database.import_topics(build_topic(publishedWeek="2027-W11"))

    database.import_topics(build_topic(publishedWeek="2027-W12", version=2))

    assert database.execute_sql("SELECT published_week FROM topics") == [("2027-W12",)]


def test_one_conflict_prevents_the_whole_import(database):
    database.import_topics(build_topic())

    with pytest.raises(ContentError):
        database.import_topics(build_topic(id="valid"), build_topic(title="Neuer Titel"))

    assert database.execute_sql("SELECT id FROM topics") == [("patience",)]


@pytest.mark.parametrize(("version", "expected_withdrawn_ids"), [(1, ["patience"]), (2, [])])
def test_only_a_higher_version_republishes(client, database, version, expected_withdrawn_ids):
    database.import_topics(build_topic())
    database.withdraw_topic("patience")

    database.import_topics(build_topic(version=version))

    assert client.get("/topics").json()["withdrawnIds"] == expected_withdrawn_ids


def test_concurrent_imports_create_a_topic_once(database):
    with ThreadPoolExecutor() as executor:
        results = executor.map(database.import_topics, [build_topic()] * 4)

    assert sum(result.created_count for result in results) == 1
