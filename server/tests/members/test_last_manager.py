from concurrent.futures import ThreadPoolExecutor
from itertools import product

import pytest
from sqlalchemy import func, select

from pacewell.members.models import Member, Role, User
from tests.support.api_client import get_error

# Each action, run by both of two managers at once, would leave none if it were not serialised.
ACTIONS = {
    "remove_other": lambda actor, other: actor.delete(f"/members/{other.uid}"),
    "demote_other": lambda actor, other: actor.patch(f"/members/{other.uid}", json={"role": "rep"}),
    "demote_self": lambda actor, _other: actor.patch(f"/members/{actor.uid}", json={"role": "rep"}),
    "request_deletion": lambda actor, _other: actor.post("/me/deletion"),
}


def count_acting_managers(session, organisation):
    return session.scalar(
        select(func.count())
        .select_from(Member)
        .join(User)
        .where(Member.org_id == organisation.id, Member.role == Role.MANAGER, Member.active)
        .where(User.deletion_requested_at.is_(None))
    )


def test_last_manager_cannot_be_removed(manager):
    assert get_error(manager.delete(f"/members/{manager.uid}")) == (409, "last_manager")


def test_last_manager_cannot_be_demoted(manager):
    response = manager.patch(f"/members/{manager.uid}", json={"role": "rep"})

    assert get_error(response) == (409, "last_manager")


def test_manager_can_step_down_when_there_is_another(manager, second_manager):
    assert manager.patch(f"/members/{manager.uid}", json={"role": "rep"}).json()["role"] == "rep"


def test_manager_with_pending_deletion_does_not_count_as_another(manager, second_manager):
    second_manager.post("/me/deletion")

    assert get_error(manager.delete(f"/members/{manager.uid}")) == (409, "last_manager")


@pytest.mark.parametrize(("first_action", "second_action"), list(product(ACTIONS, repeat=2)))
def test_concurrent_changes_leave_a_manager(
    session, organisation, manager, second_manager, rep, first_action, second_action
):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(ACTIONS[first_action], manager, second_manager),
            executor.submit(ACTIONS[second_action], second_manager, manager),
        ]

    assert all(future.result().status_code < 500 for future in futures)
    assert count_acting_managers(session, organisation) >= 1
