"""Tells a WebSocket client when to fetch the topics again."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect

from versweise_server.database.listener import NotificationListener
from versweise_server.database.notifications import Channel

TOPICS_CHANGED_MESSAGE = {"type": "topicsChanged"}


async def serve_live_updates(websocket: WebSocket, listener: NotificationListener) -> None:
    # Subscribing before the handshake completes leaves no gap in which a change is missed.
    with listener.subscribe(Channel.TOPICS_CHANGED) as topics_changed:
        await websocket.accept()
        async with asyncio.TaskGroup() as task_group:
            send_task = task_group.create_task(_send_updates(websocket, topics_changed))
            await _wait_for_disconnect(websocket)
            send_task.cancel()


async def _send_updates(websocket: WebSocket, topics_changed: asyncio.Event) -> None:
    # A disconnect during a send also reaches _wait_for_disconnect, which ends the connection.
    with suppress(WebSocketDisconnect):
        while True:
            await topics_changed.wait()
            topics_changed.clear()
            await websocket.send_json(TOPICS_CHANGED_MESSAGE)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    """Discard the client's messages until it disconnects."""
    while True:
        message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return
