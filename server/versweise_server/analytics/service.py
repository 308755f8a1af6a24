from datetime import datetime, timedelta

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.analytics.models import EventRow
from versweise_server.analytics.schemas import AnalyticsEvent

RETENTION_PERIOD = timedelta(days=90)


async def save_events(
    connection: AsyncConnection, events: list[AnalyticsEvent], now: datetime
) -> None:
    rows = [
        {"install_id": event.install_id, "name": event.name, "received_at": now} for event in events
    ]
    await connection.execute(insert(EventRow).values(rows))


async def delete_expired_events(connection: AsyncConnection, now: datetime) -> None:
    await connection.execute(delete(EventRow).where(EventRow.received_at < now - RETENTION_PERIOD))


async def count_events_by_name(
    connection: AsyncConnection, start: datetime, end: datetime
) -> dict[str, int]:
    """Count the events received from `start` (inclusive) to `end` (exclusive)."""
    result = await connection.execute(
        select(EventRow.name, func.count().label("event_count"))
        .where(EventRow.received_at >= start, EventRow.received_at < end)
        .group_by(EventRow.name)
        .order_by(EventRow.name)
    )
    return {row.name: row.event_count for row in result}
