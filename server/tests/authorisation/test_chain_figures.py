"""Competing chains share a workspace, and must not learn each other's figures."""

import pytest
import time_machine

from pacewell.members.models import Role
from tests.support.api_client import get_error
from tests.support.factories import create_chain, create_member, create_organisation, create_store
from tests.support.plan_factories import add_entry, create_plan


@pytest.fixture(autouse=True)
def _travel_to_march():
    with time_machine.travel("2027-03-18T12:00Z"):
        yield


def create_plan_with_sales(session, author, chain, value):
    plan = create_plan(session, chain)
    add_entry(author, plan, create_store(session, chain), value)
    return plan


@pytest.fixture
def competitor_plan(session, sign_in, organisation, manager, chain):
    """`chain` sells 100, its competitor 900, and another organisation 5,000."""
    other_organisation = create_organisation(session)
    other_manager = sign_in(create_member(session, other_organisation, Role.MANAGER))
    create_plan_with_sales(session, other_manager, create_chain(session, other_organisation), 5000)
    create_plan_with_sales(session, manager, chain, 100)
    return create_plan_with_sales(session, manager, create_chain(session, organisation), 900)


def test_coordinators_dashboard_holds_own_chains_sales_only(coordinator, competitor_plan):
    dashboard = coordinator.get("/dashboard").json()

    assert [plan["actual"] for plan in dashboard["plans"]] == [100]
    assert (dashboard["activePlanCount"], dashboard["onTrackPlanCount"]) == (1, 0)


def test_competitors_plan_is_not_found(coordinator, competitor_plan):
    assert get_error(coordinator.get(f"/plans/{competitor_plan.id}")) == (404, "not_found")
