from datetime import date

import pytest

from pacewell.members.models import Role
from pacewell.plans.models import PlanStatus
from tests.support.api_client import get_error
from tests.support.factories import create_chain, create_member, create_organisation, create_store
from tests.support.plan_factories import add_entry, create_plan


def fetch_rows(api_client, table, *fields, **params):
    rows = api_client.get("/statistics", params=params).json()[table]
    return [tuple(row[field] for field in fields) for row in rows]


@pytest.fixture
def mixed_plans(session, manager, chain, store):
    """Units and two currencies; a plan that starts before March; a covered store plan; a draft."""
    quarter = {"start_date": date(2027, 1, 1)}
    for fields, entries in [
        ({"product": "Zinc", "target": 1000}, {"2027-03-10": 450}),
        ({"product": "Iron", "target": 3000, **quarter}, {"2027-02-28": 2000, "2027-03-01": 600}),
        ({"product": "ZINC", "target": 200, "store_id": store.id}, {"2027-03-10": 150}),
        ({"product": "Zinc", "target": 500, "currency": "EUR"}, {"2027-03-10": 400.25}),
        ({"product": "Zinc", "target": 800, "currency": "GBP", **quarter}, {"2027-01-05": 100}),
        ({"product": "Draft", "target": 9000, "status": PlanStatus.DRAFT}, {}),
    ]:
        plan = create_plan(session, chain, **fields)
        for entry_date, value in entries.items():
            add_entry(manager, plan, store, value, entry_date)


@pytest.mark.usefixtures("mixed_plans")
def test_chain_has_one_row_for_each_metric_and_currency(manager):
    fields = ("currency", "planCount", "actual", "target", "fulfilmentPercent", "periodValue")

    assert fetch_rows(manager, "chains", *fields) == [
        (None, 2, 450 + 2600, 1000 + 3000, 76.3, 450 + 600),
        ("EUR", 1, 400.25, 500, 80.1, 400.25),
        ("GBP", 1, 100, 800, 12.5, None),
    ]


@pytest.mark.usefixtures("mixed_plans")
def test_chain_row_compares_its_sales_with_the_combined_pace(manager):
    # Units: (1000 * 18 / 31 + 3000 * 77 / 90) / 4000.
    assert fetch_rows(manager, "chains", "expectedPercent", "progressStatus") == [
        (78.7, "behind"),
        (58.1, "on_track"),
        (85.6, "behind"),
    ]


@pytest.mark.usefixtures("mixed_plans")
def test_covered_store_plan_keeps_its_own_row(manager):
    assert ("ZINC", True) in fetch_rows(manager, "plans", "product", "isCoveredByChainPlan")


@pytest.mark.usefixtures("mixed_plans")
def test_plans_that_overlap_the_period_count_whole(manager):
    period = {"startDate": "2027-02-01", "endDate": "2027-02-28"}

    rows = fetch_rows(manager, "plans", "product", "actual", "periodValue", **period)

    assert rows == [("Iron", 2600, 2000), ("Zinc", 100, None)]


def test_store_plan_that_outlasts_the_chain_plan_is_counted(session, manager, chain, store):
    create_plan(session, chain)
    create_plan(session, chain, store_id=store.id, end_date=date(2027, 4, 1))

    assert fetch_rows(manager, "chains", "planCount") == [(2,)]


def test_chosen_plan_is_shown_though_covered_and_outside_the_period(session, manager, chain, store):
    create_plan(session, chain)
    plan = create_plan(session, chain, store_id=store.id, target=200)
    query = {"planId": str(plan.id), "startDate": "2027-01-01", "endDate": "2027-01-31"}

    assert fetch_rows(manager, "chains", "target", **query) == [(200,)]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"status": PlanStatus.CLOSED}, "target_missed"),
        ({"start_date": date(2027, 3, 19)}, "not_started"),
    ],
)
def test_chain_row_of_plans_that_are_not_running(session, manager, chain, fields, expected):
    create_plan(session, chain, **fields)

    assert fetch_rows(manager, "chains", "progressStatus") == [(expected,)]


@pytest.fixture
def competitor_plan(session, sign_in, manager, organisation, chain, store):
    """North Line sells 100, Green Cross 900, and another organisation 5,000."""
    add_entry(manager, create_plan(session, chain), store, 100)
    competitor = create_chain(session, organisation, name="Green Cross")
    plan = create_plan(session, competitor)
    add_entry(manager, plan, create_store(session, competitor), 900)
    other_organisation = create_organisation(session)
    other_chain = create_chain(session, other_organisation)
    other_manager = sign_in(create_member(session, other_organisation, Role.MANAGER))
    add_entry(
        other_manager, create_plan(session, other_chain), create_store(session, other_chain), 5000
    )
    return plan


def test_coordinator_sees_only_their_chain(coordinator, competitor_plan):
    assert fetch_rows(coordinator, "chains", "actual") == [(100,)]
    assert fetch_rows(coordinator, "plans", "actual") == [(100,)]
    assert coordinator.get(f"/statistics?planId={competitor_plan.id}").status_code == 404


def test_chain_filter(manager, competitor_plan):
    rows = fetch_rows(manager, "chains", "chainName", chainId=str(competitor_plan.chain_id))

    assert rows == [("Green Cross",)]


def test_reversed_period_is_refused(manager):
    response = manager.get("/statistics?startDate=2027-03-02&endDate=2027-03-01")

    assert get_error(response) == (422, "end_before_start")


@pytest.mark.usefixtures("competitor_plan")
def test_too_many_plans_are_refused_and_not_cut_off(manager, monkeypatch):
    monkeypatch.setattr("pacewell.statistics.service.MAX_PLAN_COUNT", 1)

    assert get_error(manager.get("/statistics")) == (422, "too_many_plans")
