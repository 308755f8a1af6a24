from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Response, status

from versweise_server.api.dependencies import DatabaseConnection
from versweise_server.api.errors import DATABASE_UNAVAILABLE_RESPONSE, describe_error
from versweise_server.covers.schemas import COVER_FILE_NAME_PATTERN, COVER_MEDIA_TYPES
from versweise_server.covers.service import find_cover

# A file name is the digest of its content, so a response never becomes stale.
CACHE_CONTROL = "public, max-age=31536000, immutable"
NOT_FOUND_MESSAGE = "No cover has this file name."

router = APIRouter(tags=["topics"])


@router.get(
    "/covers/{fileName}",
    response_class=Response,
    responses={
        200: {"content": {media_type: {} for media_type in COVER_MEDIA_TYPES}},
        404: describe_error(NOT_FOUND_MESSAGE),
        503: DATABASE_UNAVAILABLE_RESPONSE,
    },
)
async def get_cover(
    connection: DatabaseConnection,
    file_name: Annotated[str, Path(alias="fileName", pattern=COVER_FILE_NAME_PATTERN)],
) -> Response:
    """Return the image that a topic's `imageUrl` names."""
    cover = await find_cover(connection, file_name)
    if cover is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, NOT_FOUND_MESSAGE)
    return Response(
        cover.content, media_type=cover.media_type, headers={"Cache-Control": CACHE_CONTROL}
    )
