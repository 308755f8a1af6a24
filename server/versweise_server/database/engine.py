"""Database access for the API, and for commands and jobs."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar, TypeVarTuple

from sqlalchemy import URL, NullPool
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

POOL_SIZE = 10
API_STATEMENT_TIMEOUT_MS = 3_000
COMMAND_STATEMENT_TIMEOUT_MS = 60_000

# libpq parameters. The TCP options detect a host that disappears without closing its sockets.
CONNECTION_PARAMETERS = {
    "connect_timeout": 2,
    "tcp_user_timeout": 3_000,
    "keepalives_idle": 10,
    "keepalives_interval": 2,
}


def create_api_engine(database_url: URL) -> AsyncEngine:
    """Create a pooled engine in autocommit mode: every request runs a single statement."""
    return create_async_engine(
        database_url,
        isolation_level="AUTOCOMMIT",
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args=_build_connect_args(API_STATEMENT_TIMEOUT_MS),
    )


def run_in_transaction(
    database_url: URL,
    operation: Callable[[AsyncConnection, *Arguments], Awaitable[Result]],
    *arguments: *Arguments,
) -> Result:
    """Run `operation(connection, *arguments)` from synchronous code, in one transaction."""
    engine = create_async_engine(
        database_url,
        poolclass=NullPool,
        hide_parameters=True,
        connect_args=_build_connect_args(COMMAND_STATEMENT_TIMEOUT_MS),
    )

    async def run_operation() -> Result:
        async with engine.begin() as connection:
            return await operation(connection, *arguments)

    return asyncio.run(run_operation())


def _build_connect_args(statement_timeout_ms: int) -> dict[str, int | str]:
    return {**CONNECTION_PARAMETERS, "options": f"-c statement_timeout={statement_timeout_ms}"}
