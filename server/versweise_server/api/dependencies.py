"""Request dependencies. They are coroutines, so FastAPI does not dispatch them to a thread."""

from collections.abc import AsyncIterator
from datetime import UTC, datetime
from typing import Annotated

import anyio
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

CHECKOUT_TIMEOUT_SECONDS = 2


async def get_current_time() -> datetime:
    return datetime.now(UTC)


async def get_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    engine: AsyncEngine = request.state.engine
    # The pool's pre-ping has no timeout of its own. Unlike asyncio.timeout, anyio also interrupts
    # psycopg's attempt to cancel the ping, which blocks for 10 s on an unresponsive database.
    with anyio.fail_after(CHECKOUT_TIMEOUT_SECONDS):
        connection = await engine.connect()
    try:
        yield connection
    finally:
        await connection.close()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope returns the connection to the pool before a slow client reads the response.
DatabaseConnection = Annotated[AsyncConnection, Depends(get_connection, scope="function")]
