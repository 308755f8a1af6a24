from datetime import datetime

import pytest

from versweise_server.iso_week import add_weeks, get_week


@pytest.mark.parametrize(
    ("instant", "expected_week"),
    [
        ("2027-01-03T22:59:59Z", "2026-W53"),
        ("2027-01-03T23:00:00Z", "2027-W01"),
        ("2027-03-28T21:59:59Z", "2027-W12"),
        ("2027-03-28T22:00:00Z", "2027-W13"),
    ],
)
def test_week_starts_at_midnight_in_berlin(instant, expected_week):
    assert get_week(datetime.fromisoformat(instant)) == expected_week


@pytest.mark.parametrize(
    ("week", "week_count", "expected_week"),
    [("2026-W52", 1, "2026-W53"), ("2027-W52", 1, "2028-W01"), ("2027-W01", -1, "2026-W53")],
)
def test_add_weeks_crosses_year_boundaries(week, week_count, expected_week):
    assert add_weeks(week, week_count) == expected_week
