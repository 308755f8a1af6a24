from pydantic import Field

from versweise_server.schemas import CamelModel, VerseReference

MAX_RESULT_COUNT = 50


class SemanticSearchResult(CamelModel):
    references: list[VerseReference] = Field(
        max_length=MAX_RESULT_COUNT, description="Best match first."
    )
