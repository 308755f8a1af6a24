from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response, status

from versweise_server.api.errors import describe_error
from versweise_server.search.index_loader import SearchIndexLoader
from versweise_server.search.schemas import MAX_RESULT_COUNT, SemanticSearchResult

INDEX_UNAVAILABLE_MESSAGE = "The search index is not loaded."

router = APIRouter(tags=["search"])


@router.get("/search/semantic", responses={503: describe_error(INDEX_UNAVAILABLE_MESSAGE)})
async def search_verses(
    request: Request,
    response: Response,
    query: Annotated[str, Query(alias="q", min_length=2, max_length=200)],
) -> SemanticSearchResult:
    """Return the verses that match the meaning of a German query."""
    index_loader: SearchIndexLoader = request.state.index_loader
    if index_loader.index is None:
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, INDEX_UNAVAILABLE_MESSAGE)
    # A cache would store the query as part of its key.
    response.headers["Cache-Control"] = "no-store"
    return SemanticSearchResult(references=index_loader.index.find_verses(query, MAX_RESULT_COUNT))
