from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from versweise_server.api.dependencies import DatabaseConnection
from versweise_server.api.errors import DATABASE_UNAVAILABLE_RESPONSE
from versweise_server.schemas import CamelModel

router = APIRouter(tags=["health"])


class Health(CamelModel):
    status: Literal["ok"]


@router.get("/health", responses={503: DATABASE_UNAVAILABLE_RESPONSE})
async def get_health(connection: DatabaseConnection) -> Health:
    """Report whether this worker reaches the database."""
    await connection.execute(select(1))
    return Health(status="ok")
