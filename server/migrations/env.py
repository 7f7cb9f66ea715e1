"""Runs the migrations against DATABASE_URL, or the `database_url` attribute of the config."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import pacewell.routes  # noqa: F401 - the routers import every model
from pacewell.config import DatabaseSettings
from pacewell.database import build_engine_url
from pacewell.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
