"""The Celery application: `celery --app versweise_server.worker worker`, or `beat`."""

from celery import Celery
from celery.schedules import crontab

from versweise_server.iso_week import PUBLICATION_TIME_ZONE
from versweise_server.jobs import tasks
from versweise_server.jobs.broker import build_broker_config
from versweise_server.settings import Settings

TASK_SCHEDULES = [
    (tasks.announce_weekly_topics, crontab(day_of_week="mon", hour=0, minute=0)),
    (tasks.send_weekly_summary, crontab(day_of_week="mon", hour=8, minute=0)),
    (tasks.delete_expired_events, crontab(hour=4, minute=0)),
    (tasks.delete_consumed_messages, crontab(hour=4, minute=30)),
]

app = Celery("versweise")
app.conf.update(
    **build_broker_config(Settings()),
    timezone=PUBLICATION_TIME_ZONE.key,
    # With publish retries, beat stops publishing after an outage of the database broker.
    task_publish_retry=False,
    broker_connection_max_retries=None,
    beat_schedule={
        task.name: {"task": task.name, "schedule": schedule} for task, schedule in TASK_SCHEDULES
    },
)
