from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_chain


def test_created_chain_is_listed(manager):
    manager.post("/chains", json={"name": " North Line "})

    assert get_item_values(manager.get("/chains"), "name") == ["North Line"]


def test_duplicate_name_is_refused(manager, chain):
    response = manager.post("/chains", json={"name": "north line"})

    assert get_error(response) == (409, "chain_name_taken")


def test_archived_chain_moves_to_the_archived_list(manager, chain):
    manager.patch(f"/chains/{chain.id}", json={"archived": True})

    assert get_item_values(manager.get("/chains"), "name") == []
    assert get_item_values(manager.get("/chains?archived=true"), "name") == ["North Line"]


def test_null_name_is_refused(manager, chain):
    response = manager.patch(f"/chains/{chain.id}", json={"name": None})

    assert get_error(response) == (422, "invalid_request")


def test_search_ignores_case_and_accents(session, manager, organisation, chain):
    create_chain(session, organisation, name="Farmacias Logroño")

    assert get_item_values(manager.get("/chains?search=LOGRONO"), "name") == ["Farmacias Logroño"]


def test_coordinator_lists_only_their_chain(session, coordinator, organisation):
    create_chain(session, organisation, name="Green Cross")

    assert get_item_values(coordinator.get("/chains"), "name") == ["North Line"]


def test_rep_cannot_edit_a_chain(rep, chain):
    assert rep.patch(f"/chains/{chain.id}", json={"name": "Other"}).status_code == 403
