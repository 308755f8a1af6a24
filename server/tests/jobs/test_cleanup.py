from datetime import UTC, datetime, timedelta

from kombu import Connection

from versweise_server.jobs.broker import build_broker_config
from versweise_server.jobs.tasks import delete_consumed_messages, delete_expired_events
from versweise_server.settings import Settings


def test_deletes_only_events_older_than_90_days(database):
    cutoff_time = datetime.now(UTC) - timedelta(days=90)
    database.save_event("app_opened", cutoff_time - timedelta(hours=1))
    database.save_event("day_completed", cutoff_time + timedelta(hours=1))

    delete_expired_events()

    assert database.execute_sql("SELECT name FROM analytics_events") == [("day_completed",)]


def test_deletes_only_consumed_broker_messages(database):
    broker_url = build_broker_config(Settings())["broker_url"]
    with Connection(broker_url) as connection, connection.SimpleQueue("cleanup") as queue:
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()

    delete_consumed_messages()

    assert database.execute_sql("SELECT visible FROM kombu_message") == [(True,)]
