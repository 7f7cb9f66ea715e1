"""Runs the migrations against DATABASE_URL, or the `database_url` attribute of the config."""

from alembic import context

import pacewell.routes  # noqa: F401 - the routers import every model
from pacewell.config import DatabaseSettings
from pacewell.database import create_unpooled_engine
from pacewell.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_unpooled_engine(database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
