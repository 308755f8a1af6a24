from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.database.base import Base


async def lock_table_for_writing(connection: AsyncConnection, model: type[Base]) -> None:
    """Block other writers of the table until the transaction ends. Readers are not blocked."""
    await connection.execute(text(f"LOCK TABLE {model.__tablename__} IN EXCLUSIVE MODE"))
