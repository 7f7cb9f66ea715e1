"""Receives every worker's changes through PostgreSQL LISTEN."""

import logging

import anyio
import psycopg
from pydantic import ValidationError

from pacewell.database import CONNECTION_OPTIONS, build_libpq_url
from pacewell.events.changes import CHANNEL, Change
from pacewell.events.hub import EventHub

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def listen_for_changes(database_url: str, hub: EventHub) -> None:
    """Pass changes to `hub` until cancelled, reconnecting after each failure."""
    while True:
        try:
            await _forward_changes(database_url, hub)
        # A ValidationError is a change from a newer version's worker, during an upgrade.
        except (psycopg.Error, ValidationError) as error:
            logger.warning("The change listener failed and reconnects: %s", type(error).__name__)
        await anyio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_changes(database_url: str, hub: EventHub) -> None:
    connection = await psycopg.AsyncConnection.connect(
        build_libpq_url(database_url), autocommit=True, **CONNECTION_OPTIONS
    )
    async with connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        # PostgreSQL does not keep the notifications that were sent before LISTEN.
        hub.mark_all_stale()
        async for notification in connection.notifies():
            hub.dispatch_change(Change.model_validate_json(notification.payload))
