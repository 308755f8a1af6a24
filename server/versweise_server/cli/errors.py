"""Turns expected failures into one message on stderr and exit status 1."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from psycopg.errors import InsufficientPrivilege, UndefinedTable
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import DBAPIError, OperationalError

from versweise_server.content_errors import ContentError
from versweise_server.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(code=1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error("Invalid settings. " + "; ".join(problems))
    except SettingsError as error:
        exit_with_error(f"Invalid settings: {error}. A list setting must be a JSON array.")


@contextmanager
def report_errors() -> Iterator[None]:
    """Report content and database errors without a traceback. Commands use it as a decorator."""
    try:
        yield
    except ContentError as error:
        exit_with_error(str(error))
    except DBAPIError as error:
        exit_with_error(_describe_database_error(error))


def _describe_database_error(error: DBAPIError) -> str:
    # Formatting masks the password, but not one that is passed as a query parameter.
    address = load_settings().database_url.set(drivername="postgresql", query={})
    reason = str(error.orig).partition("\n")[0]
    return f"Cannot use PostgreSQL at {address} ({reason}). {_suggest_fix(error)}"


def _suggest_fix(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable):
        return "Run prepare-database first."
    if isinstance(error.orig, InsufficientPrivilege):
        return "Grant the role this privilege, or set DATABASE_URL to a database that it owns."
    if isinstance(error, OperationalError):
        return (
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE "
            "in the environment or in server/.env; prepare-database creates a missing database."
        )
    return "Nothing was changed."
