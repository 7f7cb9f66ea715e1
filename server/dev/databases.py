"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from pacewell.migrate import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///pacewell_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def build_sibling_url(database_url: str, database_name: str) -> str:
    """Return the address of `database_name` on the server of `database_url`."""
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, then migrate it."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database beside DATABASE_URL, and drop it afterwards."""
    with create_empty_database() as database_url:
        migrate_database(database_url)
        yield database_url


def create_empty_database() -> AbstractContextManager[str]:
    return create_database_copy(build_sibling_url(get_database_url(), "template1"))


@contextmanager
def create_database_copy(source_url: str) -> Iterator[str]:
    """Yield the address of a temporary copy of `source_url`, which must have no connections."""
    name = f"pacewell_temporary_{uuid4().hex[:12]}"
    database_url = build_sibling_url(source_url, name)
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(
        sql.Identifier(name), sql.Identifier(str(make_url(source_url).database))
    )
    try:
        with connect_to_server(source_url) as connection:
            connection.execute(statement)
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(build_sibling_url(database_url, "postgres"), autocommit=True)
