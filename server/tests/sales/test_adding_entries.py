from uuid import uuid4

import pytest

from pacewell.chains.models import StoreStatus
from pacewell.plans.models import PlanStatus
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_chain, create_store
from tests.support.plan_factories import (
    add_entry,
    create_plan,
    fetch_plan,
    post_entry,
    post_plan_status,
)


def test_entries_add_up_to_the_fulfilment(manager, plan, store):
    add_entry(manager, plan, store, 300)
    add_entry(manager, plan, store, 150)

    assert fetch_plan(manager, plan)["fulfilmentPercent"] == 45.0


def test_decimal_values_add_up_exactly(manager, plan, store):
    add_entry(manager, plan, store, 0.1)
    add_entry(manager, plan, store, 0.2)

    assert fetch_plan(manager, plan)["actual"] == 0.3


def test_future_entry_counts_but_does_not_move_the_forecast(manager, plan, store):
    add_entry(manager, plan, store, 100, "2027-03-10")
    add_entry(manager, plan, store, 500, "2027-03-25")

    figures = fetch_plan(manager, plan)

    assert figures["actual"] == 600
    assert (figures["lastEntryDate"], figures["forecastValue"]) == ("2027-03-10", 310)


@pytest.mark.parametrize("status", list(PlanStatus))
def test_date_outside_the_period_is_refused_before_the_status(
    session, manager, chain, store, status
):
    plan = create_plan(session, chain, status=status)

    response = post_entry(manager, plan, store, 5, "2027-04-02")

    assert get_error(response) == (422, "date_outside_period")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(PlanStatus.DRAFT, "plan_not_published"), (PlanStatus.CLOSED, "plan_closed")],
)
def test_only_an_active_plan_takes_entries(session, manager, chain, store, status, expected_code):
    plan = create_plan(session, chain, status=status)

    assert get_error(post_entry(manager, plan, store, 5)) == (409, expected_code)


@pytest.mark.parametrize("value", [-1, 1e12 + 1, "Infinity", "1e999999", "abc", None])
def test_value_out_of_range_is_refused(manager, plan, store, value):
    assert get_error(post_entry(manager, plan, store, value)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("currency", "valid_value", "invalid_value"),
    [(None, 0.125, 0.1255), ("EUR", 9.99, 9.995), ("JPY", 100, 100.5), ("KWD", 1.005, 1.0055)],
)
def test_precision_follows_the_metric(
    session, manager, chain, store, currency, valid_value, invalid_value
):
    plan = create_plan(session, chain, currency=currency)

    assert post_entry(manager, plan, store, valid_value).status_code == 201
    assert get_error(post_entry(manager, plan, store, invalid_value)) == (422, "too_many_decimals")


def test_store_plan_refuses_another_store(session, manager, chain, store):
    plan = create_plan(session, chain, store_id=create_store(session, chain).id)

    assert get_error(post_entry(manager, plan, store, 5)) == (422, "store_not_in_plan")


def test_coordinator_cannot_tell_a_competitors_store_exists(
    session, coordinator, organisation, plan
):
    other_store = create_store(session, create_chain(session, organisation))

    assert get_error(post_entry(coordinator, plan, other_store, 5)) == (404, "not_found")


def test_closed_store_takes_late_figures(session, manager, chain, plan):
    closed_store = create_store(session, chain, status=StoreStatus.CLOSED)

    assert post_entry(manager, plan, closed_store, 5).status_code == 201


def test_store_employee_cannot_add_entries(employee, plan, store):
    assert post_entry(employee, plan, store, 5).status_code == 404


def test_replay_after_a_lost_response_adds_one_entry(manager, plan, store):
    entry_id = str(uuid4())
    post_entry(manager, plan, store, 300, id=entry_id)

    assert post_entry(manager, plan, store, 300, id=entry_id).status_code == 201
    assert get_item_values(manager.get(f"/plans/{plan.id}/entries"), "id") == [entry_id]
    assert fetch_plan(manager, plan)["fulfilmentPercent"] == 30.0


def test_replay_succeeds_after_the_plan_has_closed(manager, plan, store):
    entry_id = str(uuid4())
    post_entry(manager, plan, store, 300, id=entry_id)
    post_plan_status(manager, plan, "closed")

    assert post_entry(manager, plan, store, 300, id=entry_id).status_code == 201


def test_replay_keeps_a_later_correction(manager, plan, store):
    entry_id = str(uuid4())
    post_entry(manager, plan, store, 300, id=entry_id)
    manager.patch(f"/plans/{plan.id}/entries/{entry_id}", json={"value": 30})

    assert post_entry(manager, plan, store, 300, id=entry_id).json()["value"] == 30


def test_id_with_another_value_is_refused(manager, plan, store):
    entry_id = str(uuid4())
    post_entry(manager, plan, store, 300, id=entry_id)

    assert get_error(post_entry(manager, plan, store, 301, id=entry_id)) == (409, "id_reused")


def test_id_of_another_member_is_refused(manager, rep, plan, store):
    entry_id = str(uuid4())
    post_entry(manager, plan, store, 300, id=entry_id)

    assert get_error(post_entry(rep, plan, store, 300, id=entry_id)) == (409, "id_reused")
