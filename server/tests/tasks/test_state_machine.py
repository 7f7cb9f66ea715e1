"""Every pair of status and action, for every role and relation to the task."""

from itertools import product

import pytest

from pacewell.members.models import Role
from pacewell.tasks.models import TaskStatus
from tests.support.factories import create_member
from tests.support.task_factories import post_status

# The specification's table, written out independently of `TRANSITIONS`.
WORK = {("new", "in_progress"), ("in_progress", "submitted"), ("rejected", "in_progress")}
REVIEW = {("submitted", "approved"), ("submitted", "rejected")}
CANCEL = {(status, "cancelled") for status in ("new", "in_progress", "submitted", "rejected")}
STATUS_PAIRS = list(product([status.value for status in TaskStatus], repeat=2))

CASES = [
    (Role.MANAGER, "assignee", WORK | REVIEW),
    (Role.MANAGER, "assigner", REVIEW | CANCEL),
    (Role.MANAGER, "reader", REVIEW),
    (Role.REP, "assignee", WORK),
    (Role.REP, "assigner", REVIEW | CANCEL),
    (Role.REP, "reader", set()),
    (Role.CHAIN_COORDINATOR, "assignee", WORK),
    (Role.CHAIN_COORDINATOR, "assigner", REVIEW | CANCEL),
    (Role.CHAIN_COORDINATOR, "reader", set()),
    (Role.STORE_EMPLOYEE, "assignee", WORK),
    (Role.STORE_EMPLOYEE, "reader", set()),
]
pytestmark = pytest.mark.parametrize(("role", "relation", "allowed_pairs"), CASES)


@pytest.fixture
def actor(session, sign_in, organisation, chain, store, role):
    scope = {
        Role.CHAIN_COORDINATOR: {"chain": chain},
        Role.STORE_EMPLOYEE: {"chain": chain, "stores": [store]},
    }
    return sign_in(create_member(session, organisation, role, **scope.get(role, {})))


@pytest.fixture
def relation_fields(actor, relation):
    return {} if relation == "reader" else {relation: actor.member}


def get_expected_code(pair, allowed_pairs):
    if pair in allowed_pairs:
        return 200
    return 403 if pair in WORK | REVIEW | CANCEL else 409


def test_each_transition_is_accepted_or_refused(add_task, actor, relation_fields, allowed_pairs):
    codes = {}
    for status, next_status in STATUS_PAIRS:
        task = add_task(status=status, **relation_fields)
        codes[status, next_status] = post_status(actor, task, next_status, reason="Why").status_code

    assert codes == {pair: get_expected_code(pair, allowed_pairs) for pair in STATUS_PAIRS}


def test_task_offers_exactly_the_accepted_transitions(
    add_task, actor, relation_fields, allowed_pairs
):
    task = add_task(**relation_fields)

    transitions = actor.get(f"/tasks/{task.id}").json()["allowedTransitions"]

    offered_pairs = {(status, target) for status in transitions for target in transitions[status]}
    assert offered_pairs == allowed_pairs
