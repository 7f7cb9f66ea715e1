import pytest

from tests.support.api_client import get_error, get_item_values
from tests.support.plan_factories import add_entry, create_plan, fetch_plan, post_plan_status


@pytest.fixture
def entry_url(rep, plan, store):
    return add_entry(rep, plan, store, 300)


def test_correction_changes_the_actual(rep, plan, entry_url):
    rep.patch(entry_url, json={"value": 30})

    assert fetch_plan(rep, plan)["actual"] == 30


def test_history_keeps_earlier_values_and_their_authors(manager, rep, entry_url):
    rep.patch(entry_url, json={"value": 30})
    manager.delete(entry_url)

    history = rep.get(entry_url).json()["history"]

    assert [(item["action"], item["previousValue"], item["changedBy"]) for item in history] == [
        ("voided", 30, manager.uid),
        ("corrected", 300, rep.uid),
    ]


def test_repeated_correction_is_recorded_once(rep, entry_url):
    body = {"value": 30, "expectedValue": 300}
    rep.patch(entry_url, json=body)

    assert len(rep.patch(entry_url, json=body).json()["history"]) == 1


def test_correction_from_a_stale_copy_is_refused(manager, rep, entry_url):
    manager.patch(entry_url, json={"value": 200})

    response = rep.patch(entry_url, json={"value": 30, "expectedValue": 300})

    assert get_error(response) == (409, "entry_changed")


def test_repeated_void_subtracts_once(rep, plan, entry_url):
    rep.delete(entry_url)
    rep.delete(entry_url)

    assert fetch_plan(rep, plan)["actual"] == 0


def test_voided_entry_is_listed_only_on_request(rep, plan, entry_url):
    rep.delete(entry_url)

    url = f"/plans/{plan.id}/entries"

    assert get_item_values(rep.get(url), "isVoided") == []
    assert get_item_values(rep.get(f"{url}?includeVoided=true"), "isVoided") == [True]


def test_voided_entry_cannot_be_corrected(rep, entry_url):
    rep.delete(entry_url)

    assert get_error(rep.patch(entry_url, json={"value": 30})) == (409, "entry_voided")


def test_coordinator_can_correct_a_reps_entry(coordinator, entry_url):
    assert coordinator.patch(entry_url, json={"value": 30}).json()["isCorrected"]


def test_rep_cannot_change_another_members_entry(manager, rep, plan, store):
    url = add_entry(manager, plan, store, 300)

    assert not rep.get(url).json()["canEdit"]
    assert rep.delete(url).status_code == 403


def test_closed_plan_changes_no_entry(manager, plan, entry_url):
    post_plan_status(manager, plan, "closed")

    assert not manager.get(entry_url).json()["canEdit"]
    assert get_error(manager.delete(entry_url)) == (409, "plan_closed")


def test_entry_is_not_found_under_another_plan(session, manager, chain, plan, entry_url):
    url = entry_url.replace(str(plan.id), str(create_plan(session, chain).id))

    assert manager.delete(url).status_code == 404
