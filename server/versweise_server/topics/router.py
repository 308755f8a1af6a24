from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, WebSocket

from versweise_server.api.dependencies import CurrentTime, DatabaseConnection
from versweise_server.api.errors import DATABASE_UNAVAILABLE_RESPONSE
from versweise_server.api.etag import create_conditional_response
from versweise_server.iso_week import IsoWeek, get_week
from versweise_server.topics.feed import load_feed_json
from versweise_server.topics.live_updates import serve_live_updates
from versweise_server.topics.schemas import TopicFeed

router = APIRouter(tags=["topics"])


@router.get(
    "/topics",
    response_model=TopicFeed,
    responses={
        304: {"description": "If-None-Match lists the current ETag."},
        503: DATABASE_UNAVAILABLE_RESPONSE,
    },
)
async def get_topics(
    request: Request,
    connection: DatabaseConnection,
    now: CurrentTime,
    since: Annotated[IsoWeek | None, Query(description="An ISO week, such as 2027-W01.")] = None,
) -> Response:
    """Return the topics published, changed or withdrawn in or after `since`; by default all."""
    feed_json = await load_feed_json(connection, since, get_week(now))
    return create_conditional_response(request, feed_json)


@router.websocket("/topics/updates")
async def stream_topic_updates(websocket: WebSocket) -> None:
    await serve_live_updates(websocket, websocket.state.listener)
