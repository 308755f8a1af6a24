"""A loopback TCP proxy that simulates outages without affecting PostgreSQL itself."""

import asyncio
from contextlib import suppress

from anyio.from_thread import BlockingPortal
from sqlalchemy import URL

from tools.server_process import LOOPBACK_HOST, find_free_port

DEFAULT_POSTGRESQL_PORT = 5432
BUFFER_BYTES = 65_536


class DatabaseProxy:
    def __init__(self, portal: BlockingPortal, database_url: URL) -> None:
        self.url = database_url.set(host=LOOPBACK_HOST, port=find_free_port())
        self.is_discarding_traffic = False
        self._target = (database_url.host, database_url.port or DEFAULT_POSTGRESQL_PORT)
        self._portal = portal
        self._server: asyncio.Server | None = None
        self._writers: list[asyncio.StreamWriter] = []

    def start(self) -> None:
        self._server = self._portal.call(
            asyncio.start_server, self._handle_client, LOOPBACK_HOST, self.url.port
        )

    def stop(self) -> None:
        """Close every connection and refuse new ones."""
        self._portal.call(self._close_sockets)

    def _close_sockets(self) -> None:
        self._server.close()
        for writer in self._writers:
            writer.close()

    async def _handle_client(self, client_reader, client_writer) -> None:
        database_reader, database_writer = await asyncio.open_connection(*self._target)
        self._writers += [client_writer, database_writer]
        await asyncio.gather(
            self._forward_bytes(client_reader, database_writer),
            self._forward_bytes(database_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer) -> None:
        with suppress(ConnectionError):
            while self._server.is_serving() and (data := await reader.read(BUFFER_BYTES)):
                if not self.is_discarding_traffic:
                    writer.write(data)
        writer.close()
