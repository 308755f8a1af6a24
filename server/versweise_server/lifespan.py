"""The resources of one API worker, which requests reach through `request.state`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from versweise_server.analytics.rate_limit import RateLimiter
from versweise_server.database.engine import create_api_engine
from versweise_server.database.listener import NotificationListener
from versweise_server.search.index_loader import SearchIndexLoader
from versweise_server.settings import Settings


@asynccontextmanager
async def manage_resources(settings: Settings, _: FastAPI) -> AsyncIterator[dict[str, object]]:
    """Start the background tasks without waiting for the database, which may be down."""
    engine = create_api_engine(settings.database_url)
    listener = NotificationListener(settings.database_url)
    index_loader = SearchIndexLoader(engine, listener)
    async with asyncio.TaskGroup() as task_group:
        listener_task = task_group.create_task(listener.listen_forever())
        index_task = task_group.create_task(index_loader.watch_corpus())
        yield {
            "engine": engine,
            "listener": listener,
            "index_loader": index_loader,
            "rate_limiter": RateLimiter(settings.events_rate_limit),
        }
        listener_task.cancel()
        index_task.cancel()
    await engine.dispose()
