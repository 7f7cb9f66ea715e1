import pytest

from pacewell.members.models import Role
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_chain, create_member, create_store
from tests.support.task_factories import build_task_body


@pytest.fixture
def second_store(session, chain):
    return create_store(session, chain, name="Store 40")


@pytest.fixture
def rival_store(session, organisation):
    return create_store(session, create_chain(session, organisation))


def test_task_has_the_fields_of_the_form(manager, store, employee):
    fields = {"description": "Left window", "type": "stock_check", "proofRequired": True}

    response = manager.post("/tasks", json=build_task_body(store, employee, **fields))

    expected = fields | {"status": "new", "assigneeUid": employee.uid, "assignedBy": manager.uid}
    assert expected.items() <= response.json()["items"][0].items()


def test_several_stores_get_one_task_each(manager, store, second_store, rep):
    body = build_task_body(store, rep, storeIds=[str(second_store.id), str(store.id)])

    response = manager.post("/tasks", json=body)

    assert get_item_values(response, "storeName") == ["Store 12", "Store 40"]


def test_whole_chain_leaves_out_closed_stores(session, manager, chain, store, rep):
    create_store(session, chain, status="closed")
    body = build_task_body(store, rep, storeIds=[], chainId=str(chain.id))

    assert get_item_values(manager.post("/tasks", json=body), "storeName") == ["Store 12"]


def test_chain_without_stores_is_refused(session, organisation, manager, store, rep):
    empty_chain = create_chain(session, organisation)
    body = build_task_body(store, rep, storeIds=[], chainId=str(empty_chain.id))

    assert get_error(manager.post("/tasks", json=body)) == (422, "chain_has_no_stores")


@pytest.mark.usefixtures("second_store")
def test_default_assignee_is_the_stores_employee_else_the_coordinator(
    manager, chain, store, employee, coordinator
):
    body = build_task_body(store, employee, storeIds=[], chainId=str(chain.id), assigneeUid=None)

    response = manager.post("/tasks", json=body)

    assert get_item_values(response, "assigneeUid") == [employee.uid, coordinator.uid]


def test_one_store_without_staff_creates_no_task(manager, store, second_store, employee):
    store_ids = [str(store.id), str(second_store.id)]
    body = build_task_body(store, employee, storeIds=store_ids, assigneeUid=None)

    response = manager.post("/tasks", json=body)

    assert get_error(response) == (422, "store_has_no_staff")
    assert manager.get("/tasks").json()["items"] == []


def test_closed_store_takes_no_task(session, manager, chain, rep):
    body = build_task_body(create_store(session, chain, status="closed"), rep)

    assert get_error(manager.post("/tasks", json=body)) == (422, "store_takes_no_tasks")


def test_store_of_an_archived_chain_takes_no_task(manager, chain, store, rep):
    manager.patch(f"/chains/{chain.id}", json={"archived": True})

    response = manager.post("/tasks", json=build_task_body(store, rep))

    assert get_error(response) == (422, "store_takes_no_tasks")


def test_assignee_of_another_chain_is_refused(manager, rival_store, employee):
    response = manager.post("/tasks", json=build_task_body(rival_store, employee))

    assert get_error(response) == (422, "assignee_outside_chain")


def test_coordinator_cannot_create_in_another_chain(coordinator, rival_store, rep):
    response = coordinator.post("/tasks", json=build_task_body(rival_store, rep))

    assert get_error(response) == (404, "not_found")


def test_coordinator_cannot_tell_that_another_chains_member_exists(
    session, sign_in, organisation, coordinator, store
):
    rival_chain = create_chain(session, organisation)
    rival = sign_in(create_member(session, organisation, Role.CHAIN_COORDINATOR, rival_chain))

    response = coordinator.post("/tasks", json=build_task_body(store, rival))

    assert get_error(response) == (404, "not_found")


def test_store_employee_cannot_create(employee, store):
    response = employee.post("/tasks", json=build_task_body(store, employee))

    assert get_error(response) == (403, "forbidden")


def test_task_needs_a_store(manager, store, rep):
    response = manager.post("/tasks", json=build_task_body(store, rep, storeIds=[]))

    assert get_error(response) == (422, "invalid_request")
