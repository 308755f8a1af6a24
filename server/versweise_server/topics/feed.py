"""The topics that the app downloads."""

import orjson
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.topics.models import TopicRow

EARLIEST_WEEK = "0001-W01"

FEED_QUERY = (
    select(TopicRow.id, TopicRow.is_withdrawn, TopicRow.topic_json)
    .where(TopicRow.changed_week >= bindparam("since_week"))
    .where(TopicRow.published_week <= bindparam("current_week"))
    .order_by(TopicRow.published_week, TopicRow.id)
)


async def load_feed_json(
    connection: AsyncConnection, since_week: str | None, current_week: str
) -> bytes:
    """Return the TopicFeed of what was published, changed or withdrawn in or after `since_week`."""
    parameters = {"since_week": since_week or EARLIEST_WEEK, "current_week": current_week}
    rows = (await connection.execute(FEED_QUERY, parameters)).all()
    # Embedding the stored JSON avoids parsing and validating every topic on every request.
    return orjson.dumps(
        {
            "topics": [orjson.Fragment(row.topic_json) for row in rows if not row.is_withdrawn],
            "withdrawnIds": [row.id for row in rows if row.is_withdrawn],
            "currentWeek": current_week,
        }
    )
