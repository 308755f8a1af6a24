"""Error responses. Neither they nor their log records repeat a request's values."""

import logging
from typing import Any

from fastapi import Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError

from versweise_server.schemas import CamelModel

logger = logging.getLogger(__name__)


class ErrorResponse(CamelModel):
    detail: str


def describe_error(description: str) -> dict[str, Any]:
    """Return the OpenAPI declaration of an error response."""
    return {"model": ErrorResponse, "description": description}


DATABASE_UNAVAILABLE_MESSAGE = "The database is unavailable."
DATABASE_UNAVAILABLE_RESPONSE = describe_error(DATABASE_UNAVAILABLE_MESSAGE)


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    # The default handler echoes the input, and fails on NaN and on lone surrogates.
    details = [
        {"loc": detail["loc"], "msg": detail["msg"], "type": detail["type"]}
        for detail in error.errors()
    ]
    return JSONResponse({"detail": details}, status.HTTP_422_UNPROCESSABLE_CONTENT)


async def handle_database_error(_: Request, error: SQLAlchemyError | TimeoutError) -> JSONResponse:
    # Driver messages can contain statement parameters, so only the class name is logged.
    logger.error("Database request failed: %s", type(error.__cause__ or error).__name__)
    return JSONResponse(
        {"detail": DATABASE_UNAVAILABLE_MESSAGE}, status.HTTP_503_SERVICE_UNAVAILABLE
    )
