"""Commands for editors."""

import asyncio
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer
from tabulate import tabulate

from versweise_server.cli.errors import load_settings, report_errors
from versweise_server.database.engine import run_in_transaction
from versweise_server.iso_week import get_week
from versweise_server.paths import CORPUS_FILE, TOPICS_DIRECTORY
from versweise_server.topics import catalog, importer
from versweise_server.topics.files import TopicFile, find_topic_paths, read_topic_files

PathsArgument = Annotated[
    list[Path] | None,
    typer.Argument(help="Topic files or directories.", show_default="content/topics"),
]
CorpusOption = Annotated[
    Path, typer.Option("--corpus", help="The corpus against which references are checked.")
]

commands = typer.Typer()


@commands.command("validate-topics")
@report_errors()
def validate_topics(paths: PathsArgument = None, corpus_file: CorpusOption = CORPUS_FILE) -> None:
    """Check topic files without connecting to the database."""
    files = _read_files(paths, corpus_file)
    typer.echo(f"Valid topic files: {len(files)}.")


@commands.command("import-topics")
@report_errors()
def import_topics(paths: PathsArgument = None, corpus_file: CorpusOption = CORPUS_FILE) -> None:
    """Store all new and changed topics, or none if any file has a problem."""
    files = _read_files(paths, corpus_file)
    database_url = load_settings().database_url
    result = run_in_transaction(database_url, importer.import_topics, files, _get_current_week())
    typer.echo(
        f"Topics: {result.created_count} created, {result.updated_count} updated, "
        f"{result.unchanged_count} unchanged."
    )


@commands.command("list-topics")
@report_errors()
def list_topics() -> None:
    """List the stored topics in order of publication."""
    entries = run_in_transaction(load_settings().database_url, catalog.load_stored_topics)
    current_week = _get_current_week()
    rows = [
        {
            "Week": entry.topic.published_week,
            "Status": entry.get_status(current_week),
            "ID": entry.topic.id,
            "Version": entry.topic.version,
            "Access": "premium" if entry.topic.premium else "free",
            "Title": entry.topic.title,
        }
        for entry in entries
    ]
    typer.echo(tabulate(rows, headers="keys") if rows else "No topics are stored.")


@commands.command("withdraw-topic")
@report_errors()
def withdraw_topic(topic_id: str) -> None:
    """Remove a topic from the apps. Importing a higher version publishes it again."""
    database_url = load_settings().database_url
    run_in_transaction(database_url, catalog.withdraw_topic, topic_id, _get_current_week())
    typer.echo(f"Topic {topic_id} is withdrawn.")


def _read_files(paths: list[Path] | None, corpus_file: Path) -> list[TopicFile]:
    topic_paths = find_topic_paths(paths or [TOPICS_DIRECTORY])
    return asyncio.run(read_topic_files(topic_paths, corpus_file))


def _get_current_week() -> str:
    return get_week(datetime.now(UTC))
