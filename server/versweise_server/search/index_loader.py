"""Keeps a worker's search index in step with the corpus in the database."""

import asyncio
import logging

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from versweise_server.database.listener import NotificationListener
from versweise_server.database.notifications import Channel
from versweise_server.search.index import SearchIndex
from versweise_server.search.storage import load_corpus_digest, load_passages

RETRY_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class SearchIndexLoader:
    """Holds the latest complete index, which keeps serving during a rebuild or an outage."""

    def __init__(self, engine: AsyncEngine, listener: NotificationListener) -> None:
        self.index: SearchIndex | None = None
        self._corpus_digest: str | None = None
        self._engine = engine
        self._listener = listener

    async def watch_corpus(self) -> None:
        with self._listener.subscribe(Channel.CORPUS_CHANGED) as corpus_changed:
            while True:
                corpus_changed.clear()
                try:
                    await self._refresh_index()
                except SQLAlchemyError as error:
                    logger.debug("Loading the corpus failed (%s); retrying", type(error).__name__)
                    await asyncio.sleep(RETRY_DELAY_SECONDS)
                else:
                    await corpus_changed.wait()

    async def _refresh_index(self) -> None:
        async with self._engine.connect() as connection:
            digest = await load_corpus_digest(connection)
            if digest is None or digest == self._corpus_digest:
                return
            passages = await load_passages(connection)
        self.index = await asyncio.to_thread(SearchIndex, passages)
        self._corpus_digest = digest
        logger.info("Indexed %d passages for semantic search", len(passages))
