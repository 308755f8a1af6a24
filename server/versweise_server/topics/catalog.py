"""The editors' view of stored topics, including scheduled and withdrawn ones."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.content_errors import ContentError
from versweise_server.database.notifications import Channel, send_notification
from versweise_server.topics.models import TopicRow
from versweise_server.topics.schemas import Topic


@dataclass(frozen=True)
class StoredTopic:
    topic: Topic
    is_withdrawn: bool

    def get_status(self, current_week: str) -> Literal["withdrawn", "scheduled", "published"]:
        if self.is_withdrawn:
            return "withdrawn"
        return "scheduled" if self.topic.published_week > current_week else "published"


async def load_stored_topics(connection: AsyncConnection) -> list[StoredTopic]:
    query = select(TopicRow).order_by(TopicRow.published_week, TopicRow.id)
    result = await connection.execute(query)
    return [
        StoredTopic(Topic.model_validate_json(row.topic_json), row.is_withdrawn) for row in result
    ]


async def withdraw_topic(connection: AsyncConnection, topic_id: str, current_week: str) -> None:
    """Mark a topic as withdrawn. Its row remains, so that the feed can report its ID."""
    result = await connection.execute(
        update(TopicRow)
        .where(TopicRow.id == topic_id)
        .values(
            is_withdrawn=True, changed_week=func.greatest(TopicRow.published_week, current_week)
        )
    )
    if result.rowcount == 0:
        raise ContentError(f"No topic has the id {topic_id!r}; list-topics shows all ids.")
    await send_notification(connection, Channel.TOPICS_CHANGED)
