from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_store


def test_pages_follow_natural_order(session, manager, chain):
    for number in (10, 2, 1):
        create_store(session, chain, name=f"Store {number}")

    first_page = manager.get("/stores?limit=2")
    second_page = manager.get("/stores", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "name") == ["Store 1", "Store 2"]
    assert get_item_values(second_page, "name") == ["Store 10"]


def test_malformed_cursor_is_refused(manager):
    assert get_error(manager.get("/stores?cursor=abc")) == (422, "invalid_cursor")


def test_external_code_is_unique_within_a_chain(session, manager, chain):
    create_store(session, chain, external_code="ab12")

    body = {"chainId": str(chain.id), "name": "York", "externalCode": "AB12"}

    assert get_error(manager.post("/stores", json=body)) == (409, "store_code_taken")


def test_closed_store_leaves_the_active_list(manager, chain, store):
    manager.patch(f"/stores/{store.id}", json={"status": "closed"})

    response = manager.get("/stores", params={"chainId": str(chain.id), "status": "active"})

    assert get_item_values(response, "name") == []


def test_employee_lists_only_their_stores(session, employee, chain):
    create_store(session, chain, name="Harbour Road")

    assert get_item_values(employee.get("/stores"), "name") == ["Store 12"]
