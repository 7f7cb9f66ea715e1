from datetime import date

import pytest

from pacewell.tasks.models import TaskStatus
from tests.support.factories import create_chain, create_store
from tests.support.plan_factories import create_plan
from tests.support.task_factories import create_task


@pytest.fixture
def add_task(session, manager, store):
    def add(status, submitted_day=None, due_date=date(2027, 3, 10), store=store):
        submitted_date = date(2027, 3, submitted_day) if submitted_day else None
        fields = {"status": status, "due_date": due_date, "last_submitted_date": submitted_date}
        create_task(session, store, manager.member, manager.member, **fields)

    return add


def fetch_task_figures(api_client, **params):
    return api_client.get("/statistics", params=params).json()["tasks"]


def test_rates_with_late_cancelled_and_rejected_tasks(manager, add_task):
    add_task(TaskStatus.APPROVED, submitted_day=9)
    add_task(TaskStatus.APPROVED, submitted_day=10)
    add_task(TaskStatus.APPROVED, submitted_day=11)
    add_task(TaskStatus.REJECTED, submitted_day=9)
    add_task(TaskStatus.SUBMITTED, submitted_day=9)
    add_task(TaskStatus.NEW, due_date=date(2027, 3, 31))
    add_task(TaskStatus.NEW, due_date=date(2027, 3, 1))
    add_task(TaskStatus.CANCELLED, submitted_day=9)
    add_task(TaskStatus.APPROVED, submitted_day=9, due_date=date(2027, 4, 1))

    assert fetch_task_figures(manager) == {
        "taskCount": 7,
        "approvedCount": 3,
        "onTimeCount": 2,
        "completionPercent": 42.9,
        "onTimePercent": 66.7,
    }


def test_empty_denominator_gives_no_rate(manager):
    figures = fetch_task_figures(manager)

    assert (figures["completionPercent"], figures["onTimePercent"]) == (None, None)


def test_competitors_tasks_are_left_out(
    session, manager, coordinator, organisation, chain, add_task
):
    add_task(TaskStatus.NEW)
    add_task(TaskStatus.NEW, store=create_store(session, create_chain(session, organisation)))

    assert fetch_task_figures(coordinator)["taskCount"] == 1
    assert fetch_task_figures(manager, chainId=str(chain.id))["taskCount"] == 1


def test_store_plan_filter_counts_that_stores_tasks(session, manager, chain, store, add_task):
    add_task(TaskStatus.NEW)
    add_task(TaskStatus.NEW, store=create_store(session, chain))

    plan = create_plan(session, chain, store_id=store.id)

    assert fetch_task_figures(manager, planId=str(plan.id))["taskCount"] == 1
