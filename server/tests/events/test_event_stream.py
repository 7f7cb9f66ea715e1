"""The order and merging of one socket's messages, without a network."""

from dataclasses import replace
from uuid import uuid4

import pytest

from pacewell.auth.caller import Caller
from pacewell.events.changes import Change
from pacewell.events.hub import Subscription
from pacewell.events.stream import generate_messages
from pacewell.members.models import Role

pytestmark = pytest.mark.anyio

CALLER = Caller(uuid4(), uuid4(), Role.MANAGER, None, (), "UTC")
PLAN_CHANGE = Change(resource="plan", id=uuid4(), org_id=CALLER.org_id, chain_id=uuid4())
OWN_MEMBER_CHANGE = Change(resource="member", id=CALLER.member_id, org_id=CALLER.org_id)


@pytest.fixture
def subscription():
    return Subscription(session_id=uuid4())


@pytest.fixture
async def messages(subscription):
    async def load_caller():
        return CALLER

    stream = generate_messages(subscription, load_caller)
    assert await anext(stream) == {"type": "ready"}
    return stream


async def test_idle_socket_gets_a_heartbeat(messages, monkeypatch):
    monkeypatch.setattr("pacewell.events.stream.HEARTBEAT_INTERVAL_SECONDS", 0.01)

    assert await anext(messages) == {"type": "heartbeat"}


async def test_repeated_changes_are_sent_once(subscription, messages):
    for _ in range(500):
        subscription.add_change(PLAN_CHANGE)

    assert (await anext(messages))["changes"] == [{"resource": "plan", "id": str(PLAN_CHANGE.id)}]


async def test_membership_change_discards_changes_of_the_old_scope(subscription, messages):
    subscription.add_change(PLAN_CHANGE)
    subscription.add_change(OWN_MEMBER_CHANGE)
    subscription.add_change(PLAN_CHANGE)

    assert (await anext(messages), subscription.pop_changes()) == ({"type": "refetch"}, [])


async def test_membership_change_during_the_first_load_reloads_the_caller(subscription):
    demoted_caller = replace(CALLER, role=Role.REP)
    callers = [CALLER, demoted_caller]

    async def load_caller():
        caller = callers.pop(0)
        if callers:
            subscription.add_change(OWN_MEMBER_CHANGE)
        return caller

    stream = generate_messages(subscription, load_caller)
    await anext(stream)
    await anext(stream)

    assert subscription.caller == demoted_caller
