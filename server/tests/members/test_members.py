import pytest

from pacewell.members.models import Role
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_store
from tests.support.team_factories import build_access, create_invite


def test_team_lists_supplier_staff_then_each_chain(employee, coordinator, competitor, rep, manager):
    uids = get_item_values(manager.get("/members"), "uid")

    assert uids == [manager.uid, rep.uid, str(competitor.id), coordinator.uid, employee.uid]


def test_pages_continue_across_groups(employee, coordinator, rep, manager):
    cursor = manager.get("/members", params={"limit": 3}).json()["nextCursor"]

    second_page = manager.get("/members", params={"cursor": cursor})

    assert get_item_values(second_page, "uid") == [employee.uid]


def test_coordinator_does_not_see_another_chain(manager, coordinator, competitor):
    assert get_item_values(coordinator.get("/members"), "uid") == [manager.uid, coordinator.uid]


def test_search_matches_the_chain_name(manager, coordinator, competitor):
    response = manager.get("/members", params={"search": "green"})

    assert get_item_values(response, "uid") == [str(competitor.id)]


def test_member_detail_names_the_chain_and_stores(manager, employee):
    member = manager.get(f"/members/{employee.uid}").json()

    assert (member["chainName"], member["stores"][0]["name"]) == ("North Line", "Store 12")


def test_coordinator_can_manage_store_employees_only(manager, coordinator, employee):
    assert get_item_values(coordinator.get("/members"), "canManage") == [False, False, True]


def test_scope_change_applies_to_the_next_request(manager, coordinator, other_chain):
    access = build_access(Role.CHAIN_COORDINATOR, other_chain)

    manager.patch(f"/members/{coordinator.uid}", json=access)

    assert get_item_values(coordinator.get("/chains"), "name") == ["Green Cross"]


def test_promotion_clears_the_previous_scope(manager, employee):
    member = manager.patch(f"/members/{employee.uid}", json={"role": "rep"}).json()

    assert (member["role"], member["chainId"], member["storeIds"]) == ("rep", None, [])


@pytest.mark.parametrize(
    ("role", "has_chain", "has_store", "expected_code"),
    [
        (Role.CHAIN_COORDINATOR, False, False, "chain_required"),
        (Role.CHAIN_COORDINATOR, True, True, "stores_not_allowed"),
        (Role.STORE_EMPLOYEE, True, False, "stores_required"),
        (Role.REP, True, False, "chain_not_allowed"),
    ],
)
def test_scope_must_fit_the_role(
    manager, rep, chain, store, role, has_chain, has_store, expected_code
):
    access = build_access(role, chain if has_chain else None, [store] if has_store else [])

    assert get_error(manager.patch(f"/members/{rep.uid}", json=access)) == (422, expected_code)


def test_stores_must_belong_to_the_chain(session, manager, rep, chain, other_chain):
    access = build_access(Role.STORE_EMPLOYEE, chain, [create_store(session, other_chain)])

    response = manager.patch(f"/members/{rep.uid}", json=access)

    assert get_error(response) == (422, "stores_outside_chain")


def test_removal_applies_to_the_next_request(manager, rep):
    manager.delete(f"/members/{rep.uid}")

    assert get_error(rep.get("/chains")) == (403, "no_membership")


def test_removed_member_leaves_the_list(coordinator, employee):
    coordinator.delete(f"/members/{employee.uid}")

    assert get_item_values(coordinator.get("/members"), "uid") == [coordinator.uid]


def test_coordinator_cannot_remove_supplier_staff(coordinator, rep):
    assert get_error(coordinator.delete(f"/members/{rep.uid}")) == (403, "forbidden")


def test_removal_revokes_the_members_pending_invites(session, manager, second_manager):
    create_invite(session, second_manager.member, role=Role.MANAGER)

    manager.delete(f"/members/{second_manager.uid}")

    assert manager.get("/invites").json()["items"] == []


def test_role_change_revokes_only_invites_that_the_new_role_cannot_send(
    session, manager, second_manager, chain, store
):
    sender = second_manager.member
    create_invite(session, sender, role=Role.MANAGER)
    create_invite(session, sender, role=Role.STORE_EMPLOYEE, chain=chain, stores=[store])

    manager.patch(f"/members/{sender.id}", json=build_access(Role.CHAIN_COORDINATOR, chain))

    assert get_item_values(manager.get("/invites"), "role") == ["store_employee"]
