import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from tools.server_process import ServerProcess, run_api_server
from tools.temporary_database import create_temporary_database
from versweise_server.database.engine import run_in_transaction
from versweise_server.search.corpus import read_corpus
from versweise_server.search.storage import replace_passages


@contextmanager
def run_search_server(corpus_file: Path) -> Iterator[ServerProcess]:
    """Import `corpus_file` into a temporary database, and yield a server that has indexed it."""
    corpus = asyncio.run(read_corpus(corpus_file))
    with create_temporary_database("search") as database_url:
        run_in_transaction(database_url, replace_passages, corpus.list_passages())
        with run_api_server(database_url) as server:
            server.wait_for_search_index()
            yield server
