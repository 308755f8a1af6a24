"""The scheduled jobs. Each can be missed or repeated without affecting what the API serves."""

import asyncio
from datetime import UTC, datetime

from celery import shared_task
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy.exc import OperationalError

from versweise_server.analytics import service as analytics_service
from versweise_server.database.engine import run_in_transaction
from versweise_server.database.notifications import Channel, send_notification
from versweise_server.iso_week import get_week
from versweise_server.jobs import broker
from versweise_server.jobs.mail import send_mail_to_editors
from versweise_server.jobs.summary import load_weekly_summary
from versweise_server.settings import Settings

retrying_task = shared_task(
    autoretry_for=(OperationalError, ConnectionErrors), retry_backoff=30, max_retries=5
)


@retrying_task
def announce_weekly_topics() -> None:
    """Make connected apps fetch the topics that the start of the week has made visible."""
    run_in_transaction(Settings().database_url, send_notification, Channel.TOPICS_CHANGED)


@retrying_task
def send_weekly_summary() -> None:
    settings = Settings()
    if not settings.editor_emails:
        return
    current_week = get_week(datetime.now(UTC))
    summary = run_in_transaction(settings.database_url, load_weekly_summary, current_week)
    asyncio.run(send_mail_to_editors(settings, summary.format_subject(), summary.format_body()))


@retrying_task
def delete_expired_events() -> None:
    now = datetime.now(UTC)
    run_in_transaction(Settings().database_url, analytics_service.delete_expired_events, now)


@retrying_task
def delete_consumed_messages() -> None:
    run_in_transaction(Settings().database_url, broker.delete_consumed_messages)
