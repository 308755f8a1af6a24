"""Commands for the search corpus."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer

from versweise_server.cli.errors import load_settings, report_errors
from versweise_server.database.engine import run_in_transaction
from versweise_server.paths import CORPUS_FILE
from versweise_server.search.corpus import read_corpus
from versweise_server.search.storage import replace_passages

commands = typer.Typer()


@commands.command("import-corpus")
@report_errors()
def import_corpus(file: Annotated[Path, typer.Argument()] = CORPUS_FILE) -> None:
    """Replace the search corpus. Running servers rebuild their index."""
    corpus = asyncio.run(read_corpus(file))
    database_url = load_settings().database_url
    has_changed = run_in_transaction(database_url, replace_passages, corpus.list_passages())
    typer.echo(
        f"Corpus {'imported' if has_changed else 'unchanged'}: {len(corpus.verses)} verses, "
        f"{len(corpus.notes)} notes, {len(corpus.explanations)} explanations, "
        f"{len(corpus.subjects)} subject lists."
    )
