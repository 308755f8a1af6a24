"""Stores validated topic files."""

from dataclasses import dataclass

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.content_errors import ContentError
from versweise_server.covers.service import save_cover
from versweise_server.database.locks import lock_table_for_writing
from versweise_server.database.notifications import Channel, send_notification
from versweise_server.topics.catalog import load_stored_topics
from versweise_server.topics.conflicts import find_conflict
from versweise_server.topics.files import TopicFile
from versweise_server.topics.models import TopicRow


@dataclass(frozen=True)
class ImportResult:
    created_count: int
    updated_count: int
    unchanged_count: int


async def import_topics(
    connection: AsyncConnection, files: list[TopicFile], current_week: str
) -> ImportResult:
    """Store the new and changed topics, or raise ContentError before storing any."""
    await lock_table_for_writing(connection, TopicRow)
    stored_topics = {entry.topic.id: entry.topic for entry in await load_stored_topics(connection)}
    changed_files = [file for file in files if file.topic != stored_topics.get(file.topic.id)]
    updated_files = [file for file in changed_files if file.topic.id in stored_topics]

    problems = []
    for file in updated_files:
        if conflict := find_conflict(stored_topics[file.topic.id], file.topic, current_week):
            problems.append(f"{file.path}: {conflict}")
    if problems:
        raise ContentError(*problems)

    for file in changed_files:
        await _save_topic(connection, file, current_week)
    if any(file.topic.published_week <= current_week for file in changed_files):
        await send_notification(connection, Channel.TOPICS_CHANGED)
    return ImportResult(
        created_count=len(changed_files) - len(updated_files),
        updated_count=len(updated_files),
        unchanged_count=len(files) - len(changed_files),
    )


async def _save_topic(connection: AsyncConnection, file: TopicFile, current_week: str) -> None:
    if file.cover:
        await save_cover(connection, file.cover)
    values = {
        "published_week": file.topic.published_week,
        "changed_week": max(file.topic.published_week, current_week),
        "is_withdrawn": False,
        "topic_json": file.topic.model_dump_json(exclude_none=True),
    }
    await connection.execute(
        insert(TopicRow)
        .values(id=file.topic.id, **values)
        .on_conflict_do_update(index_elements=[TopicRow.id], set_=values)
    )
