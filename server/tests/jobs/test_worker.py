import os
import subprocess
import sys

import pytest
from celery import Celery
from celery.schedules import crontab
from websockets.sync.client import connect

from tools.server_process import run_api_server
from tools.temporary_database import create_temporary_database
from versweise_server.jobs.broker import build_broker_config
from versweise_server.paths import SERVER_DIRECTORY
from versweise_server.settings import Settings
from versweise_server.worker import app

ANNOUNCE_TASK_NAME = "versweise_server.jobs.tasks.announce_weekly_topics"
WORKER_ARGUMENTS = ["celery", "--app", "versweise_server.worker", "worker", "--concurrency", "1"]


@pytest.fixture
def worker_database_url():
    """A database that a real Celery worker uses as its broker."""
    with create_temporary_database("test") as database_url:
        environment = {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "CELERY_BROKER_URL": "",
        }
        command = [sys.executable, "-m", *WORKER_ARGUMENTS]
        with subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=os.environ | environment
        ) as worker:
            yield database_url
            worker.terminate()


def test_announcement_reaches_a_client_through_a_real_worker(worker_database_url):
    broker_config = build_broker_config(Settings(database_url=worker_database_url))
    with (
        run_api_server(worker_database_url) as server,
        connect(server.updates_url, proxy=None) as websocket,
        Celery(config_source=broker_config, set_as_current=False) as producer,
    ):
        producer.send_task(ANNOUNCE_TASK_NAME)

        assert websocket.recv(timeout=60) == '{"type":"topicsChanged"}'


def test_announcement_is_scheduled_for_monday_midnight_in_berlin():
    schedule = app.conf.beat_schedule[ANNOUNCE_TASK_NAME]["schedule"]

    assert (schedule, app.conf.timezone) == (crontab.from_string("0 0 * * 1"), "Europe/Berlin")


def test_every_job_is_scheduled():
    task_names = {name for name in app.tasks if name.startswith("versweise_server.")}

    assert set(app.conf.beat_schedule) == task_names


def test_setting_selects_another_broker():
    settings = Settings(celery_broker_url="memory://")

    assert build_broker_config(settings) == {"broker_url": "memory://"}
