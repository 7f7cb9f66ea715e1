from datetime import date

import pytest

from pacewell.plans.models import PlanStatus
from tests.support.factories import create_chain, create_store
from tests.support.plan_factories import add_entry, create_plan

pytestmark = pytest.mark.usefixtures("march_clock")


def fetch_plan_values(api_client, field):
    return [plan[field] for plan in api_client.get("/dashboard").json()["plans"]]


def test_new_organisation_has_no_chains_and_no_plans(manager):
    dashboard = manager.get("/dashboard").json()

    assert (dashboard["hasChains"], dashboard["plans"]) == (False, [])


def test_plans_furthest_behind_come_first(session, manager, chain, store):
    create_plan(session, chain, product="Upcoming", start_date=date(2027, 3, 25))
    for product, target, actual in [("Ahead", 100, 90), ("Close", 9000, 5000), ("Far", 100, 10)]:
        add_entry(
            manager, create_plan(session, chain, product=product, target=target), store, actual
        )

    assert fetch_plan_values(manager, "product") == ["Far", "Close", "Ahead", "Upcoming"]


def test_only_active_plans_are_counted(session, manager, chain, store):
    add_entry(manager, create_plan(session, chain), store, 900)
    create_plan(session, chain)
    create_plan(session, chain, status=PlanStatus.DRAFT)
    create_plan(session, chain, end_date=date(2027, 3, 17))

    dashboard = manager.get("/dashboard").json()

    assert (dashboard["onTrackPlanCount"], dashboard["activePlanCount"]) == (1, 2)


def test_plan_that_has_not_started_is_not_counted_as_on_track(session, manager, chain):
    create_plan(session, chain, start_date=date(2027, 3, 25))

    assert manager.get("/dashboard").json()["onTrackPlanCount"] == 0


def test_plans_that_have_not_started_have_a_count_of_their_own(session, manager, chain):
    create_plan(session, chain)
    create_plan(session, chain, start_date=date(2027, 3, 25))

    assert manager.get("/dashboard").json()["notStartedPlanCount"] == 1


def test_coordinator_sees_only_their_chain(
    session, manager, coordinator, organisation, chain, store
):
    other_chain = create_chain(session, organisation)
    other_plan = create_plan(session, other_chain)
    add_entry(manager, create_plan(session, chain), store, 100)
    add_entry(manager, other_plan, create_store(session, other_chain), 900)

    assert fetch_plan_values(coordinator, "actual") == [100]
    assert coordinator.get(f"/plans/{other_plan.id}").status_code == 404


def test_counts_include_plans_beyond_the_listed_ones(session, manager, chain, monkeypatch):
    monkeypatch.setattr("pacewell.dashboard.service.MAX_PLAN_COUNT", 1)
    create_plan(session, chain)
    create_plan(session, chain)

    dashboard = manager.get("/dashboard").json()

    assert (len(dashboard["plans"]), dashboard["activePlanCount"]) == (1, 2)


@pytest.mark.parametrize(
    ("period", "actual"),
    [
        ({}, 180),
        ({}, 179.999),
        ({"start_date": date(2027, 3, 25)}, 0),
        ({"end_date": date(2027, 3, 10), "close_date": date(2027, 3, 25)}, 310),
        ({"end_date": date(2027, 3, 10), "close_date": date(2027, 3, 25)}, 309),
    ],
    ids=["exactly on pace", "just behind", "not started", "ended and reached", "ended and missed"],
)
def test_on_track_count_agrees_with_the_status(session, manager, chain, period, actual):
    create_plan(session, chain, target=310, actual=actual, **period)

    dashboard = manager.get("/dashboard").json()

    is_on_track = dashboard["plans"][0]["progressStatus"] in ("on_track", "target_reached")
    assert dashboard["onTrackPlanCount"] == int(is_on_track)


def test_reached_and_ended_plans_follow_a_running_plan_that_is_ahead(session, manager, chain):
    ended_period = {"end_date": date(2027, 3, 10), "close_date": date(2027, 3, 25)}
    create_plan(session, chain, product="Reached", actual=1000)
    create_plan(session, chain, product="Ended", **ended_period)
    create_plan(session, chain, product="Ahead", actual=999)

    assert fetch_plan_values(manager, "product") == ["Ahead", "Ended", "Reached"]
