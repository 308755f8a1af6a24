"""Commands for operators and developers."""

import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from versweise_server.api.log_config import LOG_CONFIG
from versweise_server.cli.errors import load_settings, report_errors
from versweise_server.database.setup import create_database_if_missing, migrate_database
from versweise_server.paths import OPENAPI_FILE

MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 5

commands = typer.Typer()


@commands.command("prepare-database")
@report_errors()
def prepare_database() -> None:
    """Create the database at DATABASE_URL if it is missing, and migrate it."""
    database_url = load_settings().database_url
    create_database_if_missing(database_url)
    migrate_database(database_url)
    typer.echo(f"Database {database_url.database} is ready.")


@commands.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the HTTP and WebSocket API."""
    # Invalid settings are reported once here instead of by every worker.
    load_settings()
    uvicorn.run(
        "versweise_server.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        log_config=LOG_CONFIG,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # A compression context per client costs more than the 24-byte message saves.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@commands.command("export-openapi")
def export_openapi(output_file: Annotated[Path, typer.Argument()] = OPENAPI_FILE) -> None:
    """Write the OpenAPI document from which the app's API types are generated."""
    # A module-level import would load FastAPI and SciPy for every other command too.
    from versweise_server.app import create_app

    document = create_app(load_settings()).openapi()
    output_file.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")
    typer.echo(f"Wrote {output_file}.")
