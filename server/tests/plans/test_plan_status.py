from datetime import UTC, date, datetime

import pytest

from pacewell.jobs import run_job
from pacewell.plans.closing import close_expired_plans
from pacewell.plans.models import PlanStatus
from tests.support.api_client import get_error
from tests.support.factories import create_chain, create_organisation
from tests.support.plan_factories import create_plan, fetch_plan, post_entry, post_plan_status

pytestmark = pytest.mark.usefixtures("march_clock")


def test_publishing_makes_a_draft_visible_to_the_chain(session, manager, coordinator, chain):
    plan = create_plan(session, chain, status=PlanStatus.DRAFT)
    assert coordinator.get(f"/plans/{plan.id}").status_code == 404

    post_plan_status(manager, plan, "active")

    assert fetch_plan(coordinator, plan)["status"] == "active"


def test_draft_cannot_be_closed(session, manager, chain):
    plan = create_plan(session, chain, status=PlanStatus.DRAFT)

    assert get_error(post_plan_status(manager, plan, "closed")) == (409, "plan_not_published")


def test_only_a_manager_closes_a_plan(session, coordinator, chain):
    assert post_plan_status(coordinator, create_plan(session, chain), "closed").status_code == 403


@pytest.mark.parametrize(("end_day", "expected"), [(17, "closed"), (18, "active")])
def test_plan_reads_as_closed_after_its_end_without_the_job(
    session, manager, chain, end_day, expected
):
    plan = create_plan(session, chain, end_date=date(2027, 3, end_day))

    assert fetch_plan(manager, plan)["status"] == expected


def test_ended_draft_is_closed_when_published(session, manager, chain):
    plan = create_plan(session, chain, status=PlanStatus.DRAFT, end_date=date(2027, 3, 10))

    assert post_plan_status(manager, plan, "active").json()["status"] == "closed"


def test_reopening_an_ended_plan_gives_seven_days(session, manager, chain):
    plan = create_plan(session, chain, end_date=date(2027, 3, 10))

    reopened = post_plan_status(manager, plan, "active").json()

    assert (reopened["closeDate"], reopened["isReopened"]) == ("2027-03-25", True)


def test_reopened_plan_accepts_late_figures(session, manager, chain, store):
    plan = create_plan(session, chain, end_date=date(2027, 3, 10))
    post_plan_status(manager, plan, "active")

    assert post_entry(manager, plan, store, 5).status_code == 201


def test_reopening_never_shortens_a_plan(session, manager, chain):
    plan = create_plan(session, chain, status=PlanStatus.CLOSED)

    assert post_plan_status(manager, plan, "active").json()["closeDate"] == "2027-03-31"


def test_closed_plan_cannot_be_edited(session, manager, chain):
    plan = create_plan(session, chain, status=PlanStatus.CLOSED)

    assert get_error(manager.patch(f"/plans/{plan.id}", json={"target": 5})) == (409, "plan_closed")


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("Asia/Tashkent", "closed"), ("America/Mexico_City", "active")]
)
def test_job_closes_plans_by_the_organisations_date(app, session, march_clock, time_zone, expected):
    chain = create_chain(session, create_organisation(session, time_zone=time_zone))
    plan = create_plan(session, chain)
    march_clock.move_to(datetime(2027, 4, 1, 2, 30, tzinfo=UTC))

    run_job(app.state.session_factory, close_expired_plans)

    session.refresh(plan)
    assert plan.status == expected
