from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from sqlalchemy import URL, text

from tests.support.factories import CURRENT_WEEK, build_event
from versweise_server.analytics.schemas import AnalyticsEvent
from versweise_server.analytics.service import save_events
from versweise_server.database.engine import run_in_transaction
from versweise_server.database.setup import open_autocommit_connection
from versweise_server.search.corpus import Corpus
from versweise_server.search.storage import replace_passages
from versweise_server.topics.catalog import withdraw_topic
from versweise_server.topics.files import TopicFile
from versweise_server.topics.importer import ImportResult, import_topics
from versweise_server.topics.schemas import Topic


@dataclass(frozen=True)
class DatabaseFixture:
    """Arranges the test database through the server's own services."""

    url: URL

    def execute_sql(self, statement: str) -> list[tuple]:
        with open_autocommit_connection(self.url) as connection:
            result = connection.execute(text(statement))
            return [tuple(row) for row in result] if result.returns_rows else []

    def import_topics(self, *topics: dict, week: str = CURRENT_WEEK) -> ImportResult:
        files = [TopicFile(Path(f"{topic['id']}.yaml"), Topic(**topic)) for topic in topics]
        return run_in_transaction(self.url, import_topics, files, week)

    def withdraw_topic(self, topic_id: str, week: str = CURRENT_WEEK) -> None:
        run_in_transaction(self.url, withdraw_topic, topic_id, week)

    def import_corpus(self, corpus: dict) -> bool:
        return run_in_transaction(self.url, replace_passages, Corpus(**corpus).list_passages())

    def save_event(self, name: str, received_at: datetime) -> None:
        event = AnalyticsEvent(**build_event(name=name))
        run_in_transaction(self.url, save_events, [event], received_at)
