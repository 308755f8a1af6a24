"""The Alembic environment. It migrates DATABASE_URL unless the caller passes another URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the model modules registers their tables in Base.metadata.
import versweise_server.analytics.models
import versweise_server.covers.models
import versweise_server.search.models
import versweise_server.topics.models  # noqa: F401
from versweise_server.database.base import Base
from versweise_server.database.engine import CONNECTION_PARAMETERS
from versweise_server.settings import Settings


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's database broker manages."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_engine(database_url, poolclass=NullPool, connect_args=CONNECTION_PARAMETERS)
with engine.begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=include_name)
    context.run_migrations()
