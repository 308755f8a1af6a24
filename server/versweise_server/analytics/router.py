from fastapi import APIRouter, Depends, status

from versweise_server.analytics.rate_limit import enforce_rate_limit
from versweise_server.analytics.schemas import EventBatch
from versweise_server.analytics.service import save_events
from versweise_server.api.dependencies import CurrentTime, DatabaseConnection
from versweise_server.api.errors import DATABASE_UNAVAILABLE_RESPONSE, describe_error

MAX_BODY_BYTES = 16 * 1024

router = APIRouter(tags=["analytics"], max_body_size=MAX_BODY_BYTES)


@router.post(
    "/events",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(enforce_rate_limit)],
    responses={
        400: describe_error("The request body cannot be decoded."),
        413: {"description": "The request body exceeds the size limit."},
        429: describe_error("The client exceeded the rate limit."),
        503: DATABASE_UNAVAILABLE_RESPONSE,
    },
)
async def record_events(
    batch: EventBatch, connection: DatabaseConnection, now: CurrentTime
) -> None:
    """Store a batch of analytics events. One invalid event rejects the whole batch."""
    await save_events(connection, batch.events, now)
