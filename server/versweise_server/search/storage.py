"""The search corpus in PostgreSQL."""

import json
from dataclasses import asdict
from hashlib import sha256

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.database.locks import lock_table_for_writing
from versweise_server.database.notifications import Channel, send_notification
from versweise_server.search.models import CorpusDigestRow, PassageRow
from versweise_server.search.passages import Passage, SearchField


async def replace_passages(connection: AsyncConnection, passages: list[Passage]) -> bool:
    """Replace the stored corpus with `passages`, and return whether it changed."""
    rows = [asdict(passage) for passage in passages]
    digest = sha256(json.dumps(rows).encode()).hexdigest()
    await lock_table_for_writing(connection, PassageRow)
    if digest == await load_corpus_digest(connection):
        return False
    await connection.execute(delete(PassageRow))
    await connection.execute(insert(PassageRow), rows)
    await connection.execute(delete(CorpusDigestRow))
    await connection.execute(insert(CorpusDigestRow).values(digest=digest))
    await send_notification(connection, Channel.CORPUS_CHANGED)
    return True


async def load_corpus_digest(connection: AsyncConnection) -> str | None:
    """Return the digest of the stored corpus, or None before the first import."""
    return await connection.scalar(select(CorpusDigestRow.digest))


async def load_passages(connection: AsyncConnection) -> list[Passage]:
    result = await connection.execute(select(PassageRow).order_by(PassageRow.id))
    return [
        Passage(SearchField(row.field), row.surah, row.ayah_from, row.ayah_to, row.text)
        for row in result
    ]
