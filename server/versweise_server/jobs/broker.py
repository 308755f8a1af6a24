"""Celery's broker, which is the application's database unless CELERY_BROKER_URL is set."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from versweise_server.settings import Settings


def build_broker_config(settings: Settings) -> dict[str, object]:
    if settings.celery_broker_url:
        return {"broker_url": settings.celery_broker_url.get_secret_value()}
    return {
        "broker_url": f"sqla+{settings.database_url.render_as_string(hide_password=False)}",
        "broker_transport_options": {"pool_pre_ping": True},
    }


async def delete_consumed_messages(connection: AsyncConnection) -> None:
    """Delete delivered messages, which the database broker only marks as invisible."""
    # The broker creates its table on first use, so it does not exist with another broker.
    if await connection.scalar(text("SELECT to_regclass('kombu_message')")):
        await connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
