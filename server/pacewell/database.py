"""The engine, and the one transaction of each request."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, Engine, NullPool, create_engine, func, make_url, select
from sqlalchemy.orm import Session

from pacewell.concurrency import hold_semaphore
from pacewell.config import Settings
from pacewell.errors import ServerUnavailableError

LOCK_TIMEOUT_MS = 5000
RESERVATION_TIMEOUT_SECONDS = 10
# libpq options. The TCP timeouts detect a server that disappears without closing the connection.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}
# Connections beyond the pool, for work outside a request, such as scheduled jobs.
BACKGROUND_CONNECTION_COUNT = 4


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    """Return `database_url` without a driver name, for psycopg and PostgreSQL's own tools."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_database_engine(settings: Settings) -> Engine:
    return create_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=BACKGROUND_CONNECTION_COUNT,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            **CONNECTION_OPTIONS,
            "options": f"-c lock_timeout={LOCK_TIMEOUT_MS} -c timezone=UTC -c jit=off",
        },
    )


def create_unpooled_engine(database_url: str) -> Engine:
    """For a one-off task, such as a migration: no lock timeout, and no connection stays open."""
    return create_engine(
        build_engine_url(database_url), poolclass=NullPool, connect_args=CONNECTION_OPTIONS
    )


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Block other transactions that lock `key` until this transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def release_connection(session: Session) -> None:
    """Return the connection to the pool before slow work. The next query takes one again."""
    session.commit()


async def reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait for a free pool connection without occupying a worker thread.

    Otherwise every thread can block on the pool while the requests that hold its
    connections wait for a thread.
    """
    semaphore = connection.app.state.connection_semaphore
    async with hold_semaphore(semaphore, RESERVATION_TIMEOUT_SECONDS, ServerUnavailableError):
        yield


def open_session(
    connection: HTTPConnection,
    _reservation: Annotated[None, Depends(reserve_connection, scope="function")],
) -> Iterator[Session]:
    """Yield the request's session; commit on success and roll back on an exception."""
    with connection.app.state.session_factory() as session:
        yield session
        session.commit()


# With scope="function" the commit precedes the response, so a failed commit never answers 200.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
