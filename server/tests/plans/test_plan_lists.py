from datetime import date

import pytest

from pacewell.plans.models import PlanStatus
from tests.support.api_client import fetch_all_items, get_item_values
from tests.support.factories import create_chain, create_store
from tests.support.plan_factories import create_plan

pytestmark = pytest.mark.usefixtures("march_clock")


@pytest.fixture
def plans_in_every_status(session, chain):
    create_plan(session, chain, product="Ended", end_date=date(2027, 3, 10))
    create_plan(session, chain, product="Draft", status=PlanStatus.DRAFT)
    create_plan(session, chain, product="Earlier")
    create_plan(session, chain, product="Later", start_date=date(2027, 3, 5))


@pytest.mark.usefixtures("plans_in_every_status")
def test_pages_list_active_plans_then_drafts_then_closed_plans(manager):
    plans = fetch_all_items(manager, "/plans", limit=1)

    assert [plan["product"] for plan in plans] == ["Later", "Earlier", "Draft", "Ended"]


def test_upcoming_plan_is_listed_after_started_plans(session, manager, chain):
    create_plan(session, chain, product="Upcoming", start_date=date(2027, 3, 25))
    create_plan(session, chain, product="Started")

    assert get_item_values(manager.get("/plans"), "product") == ["Started", "Upcoming"]


@pytest.mark.usefixtures("plans_in_every_status")
def test_status_filter_uses_the_effective_status(manager):
    assert get_item_values(manager.get("/plans?status=closed"), "product") == ["Ended"]


@pytest.mark.usefixtures("plans_in_every_status")
def test_rep_lists_no_drafts(rep):
    assert "Draft" not in get_item_values(rep.get("/plans"), "product")


@pytest.mark.usefixtures("plans_in_every_status")
def test_store_employee_lists_no_plans(employee):
    assert employee.get("/plans").json()["items"] == []


def test_chain_filter(session, manager, organisation, chain):
    create_plan(session, chain)
    create_plan(session, create_chain(session, organisation))

    assert get_item_values(manager.get(f"/plans?chainId={chain.id}"), "chainName") == ["North Line"]


def test_store_filter_lists_the_plans_that_cover_the_store(session, manager, chain, store):
    create_plan(session, chain, product="All stores")
    create_plan(session, chain, product="This store", store_id=store.id)
    create_plan(session, chain, product="Other store", store_id=create_store(session, chain).id)

    response = manager.get(f"/plans?storeId={store.id}")

    assert get_item_values(response, "product") == ["All stores", "This store"]


def test_search_ignores_case_and_accents(session, manager, chain):
    create_plan(session, chain, product="Ácido fólico")
    create_plan(session, chain, product="Zinc")

    assert get_item_values(manager.get("/plans?search=FOLIC"), "product") == ["Ácido fólico"]


def test_products_are_suggested_once_in_their_commonest_spelling(session, manager, chain):
    for product in ("Zinc", "zinc", "Zinc", "Iron"):
        create_plan(session, chain, product=product)

    assert get_item_values(manager.get("/products"), "name") == ["Iron", "Zinc"]


def test_coordinator_is_suggested_no_product_of_another_chain(session, coordinator, organisation):
    create_plan(session, create_chain(session, organisation))

    assert coordinator.get("/products").json()["items"] == []
