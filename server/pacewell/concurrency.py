"""Bounded waits for scarce resources."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

import anyio


@asynccontextmanager
async def hold_semaphore(
    semaphore: anyio.Semaphore, timeout_seconds: float, create_error: Callable[[], Exception]
) -> AsyncIterator[None]:
    """Hold `semaphore`, or raise `create_error()` if it is not free within `timeout_seconds`."""
    with anyio.move_on_after(timeout_seconds) as timeout_scope:
        await semaphore.acquire()
    if timeout_scope.cancelled_caught:
        raise create_error()
    try:
        yield
    finally:
        semaphore.release()
