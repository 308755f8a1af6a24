from dataclasses import asdict

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.covers.models import CoverRow
from versweise_server.covers.schemas import Cover


async def save_cover(connection: AsyncConnection, cover: Cover) -> None:
    await connection.execute(insert(CoverRow).values(asdict(cover)).on_conflict_do_nothing())


async def find_cover(connection: AsyncConnection, file_name: str) -> Cover | None:
    result = await connection.execute(select(CoverRow).where(CoverRow.file_name == file_name))
    row = result.one_or_none()
    return Cover(row.file_name, row.media_type, row.content) if row else None
