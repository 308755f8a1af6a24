from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

from sqlalchemy import URL

from versweise_server.database.setup import (
    MAINTENANCE_DATABASE,
    create_database_if_missing,
    migrate_database,
    open_autocommit_connection,
)
from versweise_server.settings import Settings


def generate_database_url(purpose: str) -> URL:
    """Return the URL of an unused database name on the PostgreSQL server of DATABASE_URL."""
    return Settings().database_url.set(database=f"versweise_{purpose}_{token_hex(4)}")


def drop_database(database_url: URL) -> None:
    with open_autocommit_connection(database_url.set(database=MAINTENANCE_DATABASE)) as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {database_url.database} WITH (FORCE)")


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[URL]:
    """Yield a migrated, empty database, and drop it on exit."""
    database_url = generate_database_url(purpose)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
