from datetime import datetime

from tests.support.factories import CURRENT_WEEK, build_topic
from versweise_server.database.engine import run_in_transaction
from versweise_server.jobs.summary import WeeklySummary, load_weekly_summary


def load_summary(database) -> WeeklySummary:
    return run_in_transaction(database.url, load_weekly_summary, CURRENT_WEEK)


def schedule_topics(database, week_numbers: list[int]) -> None:
    for number in week_numbers:
        database.import_topics(build_topic(id=f"week-{number}", publishedWeek=f"2027-W{number}"))


def test_finds_a_coming_week_without_a_topic(database):
    schedule_topics(database, [10, 11, 12, 13])

    assert load_summary(database).empty_weeks == ["2027-W14"]


def test_withdrawn_topic_leaves_its_week_empty(database):
    schedule_topics(database, [10, 11, 12, 13, 14])
    database.withdraw_topic("week-11")

    assert load_summary(database).empty_weeks == ["2027-W11"]


def test_counts_only_the_events_of_the_previous_week(database):
    database.save_event("paywall_viewed", datetime.fromisoformat("2027-02-28T23:59+01:00"))
    database.save_event("app_opened", datetime.fromisoformat("2027-03-01T00:00+01:00"))
    database.save_event("app_opened", datetime.fromisoformat("2027-03-07T23:59+01:00"))
    database.save_event("day_completed", datetime.fromisoformat("2027-03-08T00:00+01:00"))

    assert load_summary(database).previous_week_event_counts == {"app_opened": 2}


def test_body_starts_with_the_warnings():
    summary = WeeklySummary("2027-W10", {"2027-W10": ["Geduld"], "2027-W11": []}, {"app_opened": 2})

    assert summary.format_body().splitlines() == [
        "Warning: no topic is scheduled for 2027-W11.",
        "",
        "Topics",
        "2027-W10: Geduld",
        "2027-W11: none",
        "",
        "Events last week: 2",
        "app_opened: 2",
    ]


def test_subject_has_no_warning_when_every_week_has_a_topic():
    summary = WeeklySummary("2027-W10", {"2027-W10": ["Geduld"]}, {})

    assert summary.format_subject() == "Versweise summary for 2027-W10"
