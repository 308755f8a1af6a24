"""The editors' weekly summary."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.analytics.service import count_events_by_name
from versweise_server.iso_week import add_weeks, get_week_start
from versweise_server.topics.catalog import load_stored_topics

UPCOMING_WEEK_COUNT = 4


@dataclass(frozen=True)
class WeeklySummary:
    current_week: str
    titles_by_week: dict[str, list[str]]
    previous_week_event_counts: dict[str, int]

    @property
    def empty_weeks(self) -> list[str]:
        return [week for week, titles in self.titles_by_week.items() if not titles]

    def format_subject(self) -> str:
        subject = f"Versweise summary for {self.current_week}"
        return f"{subject}: topics are missing" if self.empty_weeks else subject

    def format_body(self) -> str:
        lines = [f"Warning: no topic is scheduled for {week}." for week in self.empty_weeks]
        lines += ["", "Topics"]
        for week, titles in self.titles_by_week.items():
            lines.append(f"{week}: {'; '.join(titles) or 'none'}")
        lines += ["", f"Events last week: {sum(self.previous_week_event_counts.values())}"]
        lines += [f"{name}: {count}" for name, count in self.previous_week_event_counts.items()]
        return "\n".join(lines).strip()


async def load_weekly_summary(connection: AsyncConnection, current_week: str) -> WeeklySummary:
    topics = [
        entry.topic for entry in await load_stored_topics(connection) if not entry.is_withdrawn
    ]
    weeks = [add_weeks(current_week, offset) for offset in range(UPCOMING_WEEK_COUNT + 1)]
    titles_by_week = {
        week: [topic.title for topic in topics if topic.published_week == week] for week in weeks
    }
    event_counts = await count_events_by_name(
        connection,
        start=get_week_start(add_weeks(current_week, -1)),
        end=get_week_start(current_week),
    )
    return WeeklySummary(current_week, titles_by_week, event_counts)
