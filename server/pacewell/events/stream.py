"""The messages that the server sends over one authenticated socket."""

from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Any

import anyio

from pacewell.auth.caller import Caller
from pacewell.events.hub import Subscription

HEARTBEAT_INTERVAL_SECONDS = 25
# Changes that arrive within this time of the first are sent as one message.
COALESCING_WINDOW_SECONDS = 0.2


async def generate_messages(
    subscription: Subscription, load_caller: Callable[[], Awaitable[Caller]]
) -> AsyncIterator[dict[str, Any]]:
    """Yield messages until `load_caller` raises, as it does once access has ended."""
    subscription.caller = await load_caller()
    yield {"type": "ready"}

    while True:
        with anyio.move_on_after(HEARTBEAT_INTERVAL_SECONDS):
            await subscription.has_updates.wait()
        if not subscription.has_updates.is_set():
            yield {"type": "heartbeat"}
            continue

        await anyio.sleep(COALESCING_WINDOW_SECONDS)
        subscription.has_updates.clear()
        if subscription.is_stale:
            subscription.begin_reload()
            subscription.caller = await load_caller()
            yield {"type": "refetch"}
        else:
            changes = subscription.pop_changes()
            yield {
                "type": "changes",
                "changes": [{"resource": resource, "id": str(id)} for resource, id in changes],
            }
