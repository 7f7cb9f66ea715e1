from uuid import uuid4

import pytest

from pacewell.plans.models import PlanStatus
from tests.support.api_client import get_error
from tests.support.factories import create_chain, create_organisation, create_store
from tests.support.plan_factories import add_entry, create_plan, fetch_plan

pytestmark = pytest.mark.usefixtures("march_clock")


def post_plan(api_client, chain, **fields):
    body = {
        "chainId": str(chain.id),
        "product": "Vitamin D3",
        "metric": "units",
        "target": 1000,
        "startDate": "2027-03-01",
        "endDate": "2027-03-31",
    }
    return api_client.post("/plans", json=body | fields)


def test_new_plan_is_a_draft(manager, chain):
    plan = post_plan(manager, chain).json()

    assert (plan["status"], plan["chainName"], plan["actual"]) == ("draft", "North Line", 0)


def test_retry_overwrites_the_draft_that_it_created(manager, chain):
    plan_id = str(uuid4())
    post_plan(manager, chain, id=plan_id)

    post_plan(manager, chain, id=plan_id, target=1200)

    plans = manager.get("/plans").json()["items"]
    assert [(plan["id"], plan["target"]) for plan in plans] == [(plan_id, 1200)]


def test_id_of_a_published_plan_is_refused(session, manager, chain):
    plan = create_plan(session, chain)

    response = post_plan(manager, chain, id=str(plan.id))

    assert (response.status_code, response.json()["code"]) == (409, "id_reused")


def test_id_of_another_organisations_draft_is_refused(session, manager, chain):
    other_chain = create_chain(session, create_organisation(session))
    plan = create_plan(session, other_chain, status=PlanStatus.DRAFT)

    response = post_plan(manager, chain, id=str(plan.id))

    assert (response.status_code, response.json()["code"]) == (409, "id_reused")


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"target": 0}, "invalid_request", "target"),
        ({"target": 1e12 + 1}, "invalid_request", "target"),
        ({"target": "NaN"}, "invalid_request", "target"),
        ({"target": 1.0005}, "too_many_decimals", "target"),
        ({"metric": "revenue", "currency": "JPY", "target": 1.5}, "too_many_decimals", "target"),
        ({"metric": "revenue"}, "currency_required", "currency"),
        ({"metric": "revenue", "currency": "ZZZ"}, "invalid_request", "currency"),
        ({"endDate": "2027-02-28"}, "end_before_start", "endDate"),
        ({"endDate": "2030-03-01"}, "period_too_long", "endDate"),
        ({"product": "  "}, "invalid_request", "product"),
    ],
)
def test_invalid_plan_is_refused(manager, chain, fields, expected_code, expected_field):
    response = post_plan(manager, chain, **fields)

    assert get_error(response) == (422, expected_code)
    assert response.json()["params"]["field"] == expected_field


@pytest.mark.parametrize(
    "fields", [{"target": 1e12}, {"endDate": "2027-03-01"}, {"endDate": "2030-02-28"}]
)
def test_limits_are_inclusive(manager, chain, fields):
    assert post_plan(manager, chain, **fields).status_code == 201


def test_units_plan_keeps_no_currency(manager, chain):
    assert post_plan(manager, chain, currency="EUR").json()["currency"] is None


def test_store_of_another_chain_is_refused(session, manager, organisation, chain):
    other_store = create_store(session, create_chain(session, organisation))

    response = post_plan(manager, chain, storeId=str(other_store.id))

    assert get_error(response) == (422, "store_not_in_plan")


def test_only_a_manager_creates_plans(rep, chain):
    assert get_error(post_plan(rep, chain)) == (403, "forbidden")


def test_edit_from_a_stale_copy_is_refused(session, manager, chain):
    plan = create_plan(session, chain)
    copy = {"expectedUpdatedAt": fetch_plan(manager, plan)["updatedAt"]}
    manager.patch(f"/plans/{plan.id}", json={**copy, "target": 2000})

    response = manager.patch(f"/plans/{plan.id}", json={**copy, "target": 3000})

    assert get_error(response) == (409, "plan_changed")
    assert fetch_plan(manager, plan)["target"] == 2000


def test_new_sales_do_not_make_a_copy_stale(session, manager, chain, store):
    plan = create_plan(session, chain)
    copy = {"expectedUpdatedAt": fetch_plan(manager, plan)["updatedAt"]}
    add_entry(manager, plan, store, 300)

    response = manager.patch(f"/plans/{plan.id}", json={**copy, "target": 600})

    assert response.json()["fulfilmentPercent"] == 50


def test_currency_locks_at_the_first_entry(session, manager, chain, store):
    plan = create_plan(session, chain, currency="EUR")
    add_entry(manager, plan, store, 300)

    response = manager.patch(f"/plans/{plan.id}", json={"currency": "GBP"})

    assert get_error(response) == (409, "plan_has_entries")


def test_chain_stays_locked_after_the_last_entry_is_voided(
    session, manager, organisation, chain, store
):
    plan = create_plan(session, chain)
    manager.delete(add_entry(manager, plan, store, 300))

    body = {"chainId": str(create_chain(session, organisation).id)}

    assert get_error(manager.patch(f"/plans/{plan.id}", json=body)) == (409, "plan_has_entries")


@pytest.mark.parametrize("body", [{"startDate": "2027-03-11"}, {"endDate": "2027-03-09"}])
def test_new_dates_cannot_exclude_an_entry(session, manager, chain, store, body):
    plan = create_plan(session, chain)
    add_entry(manager, plan, store, 300, "2027-03-10")

    response = manager.patch(f"/plans/{plan.id}", json=body)

    assert get_error(response) == (422, "period_excludes_entries")


def test_edit_cannot_reverse_the_period(session, manager, chain):
    response = manager.patch(
        f"/plans/{create_plan(session, chain).id}", json={"endDate": "2027-02-01"}
    )

    assert get_error(response) == (422, "end_before_start")


def test_close_date_follows_the_end_date(session, manager, chain):
    response = manager.patch(
        f"/plans/{create_plan(session, chain).id}", json={"endDate": "2027-03-20"}
    )

    assert response.json()["closeDate"] == "2027-03-20"


def test_draft_can_be_deleted(session, manager, chain):
    plan = create_plan(session, chain, status=PlanStatus.DRAFT)

    manager.delete(f"/plans/{plan.id}")

    assert manager.get(f"/plans/{plan.id}").status_code == 404


def test_published_plan_cannot_be_deleted(session, manager, chain):
    response = manager.delete(f"/plans/{create_plan(session, chain).id}")

    assert get_error(response) == (409, "plan_not_draft")
