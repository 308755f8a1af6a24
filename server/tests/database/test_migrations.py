from alembic import command

from tests.support.database import DatabaseFixture
from tools.temporary_database import create_temporary_database
from versweise_server.database.setup import create_alembic_config


def test_migrations_match_the_models(database):
    command.check(create_alembic_config(database.url))


def test_autogenerate_ignores_the_broker_tables(database):
    database.execute_sql("CREATE TABLE kombu_example (id integer)")

    command.check(create_alembic_config(database.url))


def test_downgrade_removes_every_table():
    with create_temporary_database("test") as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        assert DatabaseFixture(database_url).execute_sql(query) == [("alembic_version",)]
