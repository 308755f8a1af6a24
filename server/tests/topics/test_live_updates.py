"""Runs against a real server with two workers."""

from contextlib import ExitStack

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from tests.support.factories import build_topic
from tools.server_process import run_api_server

TOPICS_CHANGED = '{"type":"topicsChanged"}'
RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture(scope="module")
def server(database_url):
    with run_api_server(database_url, worker_count=2) as running_server:
        yield running_server


@pytest.fixture
def websocket(server):
    with connect(server.updates_url, proxy=None) as connection:
        yield connection


def test_import_notifies_every_client(server, database):
    with ExitStack() as stack:
        clients = [stack.enter_context(connect(server.updates_url, proxy=None)) for _ in range(50)]

        database.import_topics(build_topic())

        assert [client.recv(RECEIVE_TIMEOUT_SECONDS) for client in clients] == [TOPICS_CHANGED] * 50


def test_withdrawal_notifies_a_client(websocket, database):
    database.import_topics(build_topic())
    websocket.recv(RECEIVE_TIMEOUT_SECONDS)

    database.withdraw_topic("patience")

    assert websocket.recv(RECEIVE_TIMEOUT_SECONDS) == TOPICS_CHANGED


@pytest.mark.parametrize("message", ["text", b"binary"])
def test_client_messages_are_ignored(websocket, database, message):
    websocket.send(message)

    database.import_topics(build_topic())

    assert websocket.recv(RECEIVE_TIMEOUT_SECONDS) == TOPICS_CHANGED


def test_oversized_client_message_closes_the_connection(websocket):
    websocket.send("x" * 1025)

    with pytest.raises(ConnectionClosedError, match="1009"):
        websocket.recv(RECEIVE_TIMEOUT_SECONDS)


def test_clients_are_notified_after_a_database_reconnect(websocket, database):
    database.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
    )

    assert websocket.recv(RECEIVE_TIMEOUT_SECONDS) == TOPICS_CHANGED
