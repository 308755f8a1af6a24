"""Creation and migration of the database."""

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from versweise_server.database.engine import CONNECTION_PARAMETERS
from versweise_server.paths import PYPROJECT_FILE

MAINTENANCE_DATABASE = "postgres"


def open_autocommit_connection(database_url: URL) -> Connection:
    engine = create_engine(
        database_url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args=CONNECTION_PARAMETERS,
    )
    return engine.connect()


def create_database_if_missing(database_url: URL) -> None:
    # A production role may lack access to the maintenance database, so its own is tried first.
    if _can_connect(database_url):
        return
    with open_autocommit_connection(database_url.set(database=MAINTENANCE_DATABASE)) as connection:
        name = str(database_url.database)
        query = text("SELECT EXISTS (SELECT FROM pg_database WHERE datname = :name)")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def create_alembic_config(database_url: URL) -> Config:
    return Config(toml_file=PYPROJECT_FILE, attributes={"database_url": database_url})


def migrate_database(database_url: URL) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def _can_connect(database_url: URL) -> bool:
    try:
        open_autocommit_connection(database_url).close()
    except OperationalError:
        return False
    return True
