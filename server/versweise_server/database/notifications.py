"""The sending side of PostgreSQL's LISTEN/NOTIFY."""

from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection


class Channel(StrEnum):
    TOPICS_CHANGED = "topics_changed"
    CORPUS_CHANGED = "corpus_changed"


async def send_notification(connection: AsyncConnection, channel: Channel) -> None:
    """Notify every API worker when the transaction of `connection` commits."""
    await connection.execute(select(func.pg_notify(channel.value, "")))
