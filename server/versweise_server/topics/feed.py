"""The topics that the app downloads."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.topics.models import TopicRow
from versweise_server.topics.schemas import Topic, TopicFeed

EARLIEST_WEEK = "0001-W01"

FEED_QUERY = (
    select(TopicRow.id, TopicRow.is_withdrawn, TopicRow.content)
    .where(TopicRow.changed_week >= bindparam("since_week"))
    .where(TopicRow.published_week <= bindparam("current_week"))
    .order_by(TopicRow.published_week, TopicRow.id)
)


async def load_topic_feed(
    connection: AsyncConnection, since_week: str | None, current_week: str
) -> TopicFeed:
    """Load what was published, changed or withdrawn in or after `since_week`."""
    parameters = {"since_week": since_week or EARLIEST_WEEK, "current_week": current_week}
    rows = (await connection.execute(FEED_QUERY, parameters)).all()
    return TopicFeed(
        topics=[Topic.model_validate(row.content) for row in rows if not row.is_withdrawn],
        withdrawn_ids=[row.id for row in rows if row.is_withdrawn],
        current_week=current_week,
    )
