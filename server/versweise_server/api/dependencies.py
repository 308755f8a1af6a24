"""Request dependencies. They are coroutines, so FastAPI does not dispatch them to a thread."""

from collections.abc import AsyncIterator
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine


async def get_current_time() -> datetime:
    return datetime.now(UTC)


async def get_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    engine: AsyncEngine = request.state.engine
    async with engine.connect() as connection:
        yield connection


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope returns the connection to the pool before a slow client reads the response.
DatabaseConnection = Annotated[AsyncConnection, Depends(get_connection, scope="function")]
