"""Brings a database's schema up to date."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from pacewell.database import create_unpooled_engine

PACKAGE_DIRECTORY = Path(__file__).parent


def find_migrations_directory() -> Path:
    """Return the migrations: inside the package in a wheel, and beside it in a checkout."""
    packaged_directory = PACKAGE_DIRECTORY / "migrations"
    is_packaged = packaged_directory.is_dir()
    return packaged_directory if is_packaged else PACKAGE_DIRECTORY.parent / "migrations"


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(find_migrations_directory()))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def is_schema_current(database_url: str) -> bool:
    head = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    with create_unpooled_engine(database_url).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head
