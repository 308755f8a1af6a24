"""ISO weeks such as 2027-W01. The format sorts chronologically as text."""

from datetime import date, datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, StringConstraints

PUBLICATION_TIME_ZONE = ZoneInfo("Europe/Berlin")


def format_week(day: date) -> str:
    year, week_number, _ = day.isocalendar()
    return f"{year:04d}-W{week_number:02d}"


def get_week(instant: datetime) -> str:
    """Return the week that contains `instant` in the publication time zone."""
    return format_week(instant.astimezone(PUBLICATION_TIME_ZONE))


def get_week_start(week: str) -> datetime:
    """Return Monday 00:00 of `week` in the publication time zone."""
    return datetime.fromisoformat(week).replace(tzinfo=PUBLICATION_TIME_ZONE)


def add_weeks(week: str, week_count: int) -> str:
    return format_week(get_week_start(week) + timedelta(weeks=week_count))


def validate_week(week: str) -> str:
    try:
        get_week_start(week)
    except ValueError:
        raise ValueError(f"week {week} does not exist") from None
    return week


IsoWeek = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{4}-W[0-9]{2}$"), AfterValidator(validate_week)
]
