"""The receiving side of PostgreSQL's LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from psycopg.conninfo import make_conninfo
from sqlalchemy import URL

from versweise_server.database.engine import CONNECTION_PARAMETERS
from versweise_server.database.notifications import Channel

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class NotificationListener:
    """Forwards the notifications of one database connection to this worker's subscribers."""

    def __init__(self, database_url: URL) -> None:
        libpq_url = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
        self._conninfo = make_conninfo(libpq_url, **CONNECTION_PARAMETERS)
        self._subscribers: dict[Channel, set[asyncio.Event]] = {
            channel: set() for channel in Channel
        }
        self._is_outage_logged = False

    @contextmanager
    def subscribe(self, channel: Channel) -> Iterator[asyncio.Event]:
        """Yield an event that each notification on `channel` sets; the subscriber clears it.

        An event coalesces notifications, so a slow subscriber accumulates no backlog.
        """
        event = asyncio.Event()
        self._subscribers[channel].add(event)
        try:
            yield event
        finally:
            self._subscribers[channel].remove(event)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error as error:
                self._log_outage(error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            for channel in Channel:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                # PostgreSQL does not replay notifications sent while this worker was disconnected.
                self._notify_subscribers(channel)
            logger.info("Listening for database notifications")
            self._is_outage_logged = False
            async for notification in connection.notifies():
                self._notify_subscribers(Channel(notification.channel))

    def _notify_subscribers(self, channel: Channel) -> None:
        for event in self._subscribers[channel]:
            event.set()

    def _log_outage(self, error: psycopg.Error) -> None:
        if not self._is_outage_logged:
            logger.warning("No database connection (%s); reconnecting", type(error).__name__)
        self._is_outage_logged = True
