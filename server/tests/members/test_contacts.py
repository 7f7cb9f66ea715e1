from pacewell.clock import get_now
from pacewell.members.models import Role
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_member, create_store


def list_uids(client, **params):
    return set(get_item_values(client.get("/contacts", params=params), "uid"))


def test_supplier_staff_see_every_chain(rep, coordinator, competitor):
    assert list_uids(rep) == {rep.uid, coordinator.uid, str(competitor.id)}


def test_chain_role_sees_supplier_staff_and_own_chain_only(rep, coordinator, employee, competitor):
    assert list_uids(employee) == {rep.uid, coordinator.uid, employee.uid}


def test_chain_filter_keeps_supplier_staff(rep, coordinator, competitor, chain):
    assert list_uids(rep, chainId=str(chain.id)) == {rep.uid, coordinator.uid}


def test_store_filter_omits_employees_of_other_stores(session, rep, coordinator, employee, chain):
    other_store = create_store(session, chain)

    assert list_uids(rep, storeId=str(other_store.id)) == {rep.uid, coordinator.uid}


def test_store_filter_includes_the_stores_employees(rep, employee, store):
    assert list_uids(rep, storeId=str(store.id), excludeSupplierStaff=True) == {employee.uid}


def test_filter_by_another_chain_is_not_found(coordinator, other_chain):
    response = coordinator.get("/contacts", params={"chainId": str(other_chain.id)})

    assert get_error(response) == (404, "not_found")


def test_role_filter(manager, rep, coordinator):
    assert list_uids(manager, role="rep") == {rep.uid}


def test_caller_can_be_excluded(manager, rep):
    assert list_uids(rep, excludeSelf=True) == {manager.uid}


def test_search_ignores_case_and_accents(session, organisation, rep):
    member = create_member(session, organisation, Role.REP, name="Inés Muñoz")

    assert list_uids(rep, search="ines mun") == {str(member.id)}


def test_member_with_pending_deletion_is_not_a_contact(session, manager, rep):
    rep.member.user.deletion_requested_at = get_now()
    session.commit()

    assert list_uids(manager) == {manager.uid}


def test_pages_follow_name_order(session, organisation, rep):
    create_member(session, organisation, Role.REP, name="Zoe")
    create_member(session, organisation, Role.REP, name="Ana")

    first_page = rep.get("/contacts", params={"limit": 2})
    second_page = rep.get("/contacts", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "name") == ["Ana", "Sam Ellis"]
    assert get_item_values(second_page, "name") == ["Zoe"]


def test_sorting_by_role_puts_coordinators_before_employees(employee, coordinator, rep):
    uids = get_item_values(rep.get("/contacts", params={"sortBy": "role"}), "uid")

    assert uids == [rep.uid, coordinator.uid, employee.uid]
