"""Distributes changes to this worker's open sockets. Used on the event loop only."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from pacewell.auth.caller import Caller
from pacewell.events.changes import Change, Resource
from pacewell.events.scope import is_change_visible

# Past this many unsent changes, one refetch replaces them. It also bounds a slow client's memory.
MAX_PENDING_CHANGE_COUNT = 100


class Subscription:
    """What one socket has yet to send.

    A stale subscription must reload its caller and tell the client to refetch everything.
    It collects no change until the reload ends, so none passes an outdated scope.
    """

    def __init__(self, session_id: UUID, *, exclude_own_changes: bool = False) -> None:
        self.caller: Caller | None = None
        self.is_stale = False
        self.has_updates = asyncio.Event()
        self._session_id = session_id
        self._exclude_own_changes = exclude_own_changes
        self._pending_changes: set[tuple[Resource, UUID]] = set()

    def add_change(self, change: Change) -> None:
        if self._affects_access(change):
            self.mark_stale()
        elif not self.is_stale and self._is_announced(change):
            self._pending_changes.add((change.resource, change.id))
            self.has_updates.set()
            if len(self._pending_changes) > MAX_PENDING_CHANGE_COUNT:
                self.mark_stale()

    def mark_stale(self) -> None:
        self.is_stale = True
        self._pending_changes.clear()
        self.has_updates.set()

    def begin_reload(self) -> None:
        self.is_stale = False
        self.caller = None

    def pop_changes(self) -> list[tuple[Resource, UUID]]:
        changes = sorted(self._pending_changes)
        self._pending_changes.clear()
        return changes

    def _is_announced(self, change: Change) -> bool:
        if self._exclude_own_changes and change.origin_session_id == self._session_id:
            return False
        return self.caller is not None and is_change_visible(self.caller, change)

    def _affects_access(self, change: Change) -> bool:
        if change.resource == "member":
            # While the caller loads, any member's change may be theirs.
            return self.caller is None or change.id == self.caller.member_id
        return change.resource == "session" and change.id == self._session_id


class EventHub:
    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def register_subscription(self, subscription: Subscription) -> Iterator[None]:
        self._subscriptions.add(subscription)
        try:
            yield
        finally:
            self._subscriptions.remove(subscription)

    def dispatch_change(self, change: Change) -> None:
        for subscription in self._subscriptions:
            subscription.add_change(change)

    def mark_all_stale(self) -> None:
        for subscription in self._subscriptions:
            subscription.mark_stale()
