from datetime import date

import pytest
import time_machine

from pacewell.members.models import Role
from pacewell.tasks.models import TaskStatus
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_chain, create_member, create_organisation, create_store

PAST_DATE = date(2020, 1, 1)


def list_titles(client, **params):
    return get_item_values(client.get("/tasks", params=params), "title")


def test_overdue_tasks_come_first_and_done_tasks_last(add_task, manager):
    add_task(title="Approved", status="approved", due_date=date(2019, 1, 1))
    add_task(title="Upcoming")
    add_task(title="Overdue", due_date=PAST_DATE)

    assert list_titles(manager) == ["Overdue", "Upcoming", "Approved"]


def test_next_page_continues_from_open_to_done_tasks(add_task, manager):
    add_task(title="Approved", status="approved", due_date=PAST_DATE)
    add_task(title="Upcoming")

    cursor = manager.get("/tasks?limit=1").json()["nextCursor"]

    assert list_titles(manager, cursor=cursor) == ["Approved"]


def test_done_tasks_are_latest_first(add_task, manager):
    add_task(title="Earlier", status="approved", due_date=PAST_DATE)
    add_task(title="Later", status="cancelled")

    assert list_titles(manager, status="done") == ["Later", "Earlier"]


@pytest.mark.parametrize(
    ("status_filter", "expected_statuses"),
    [
        ("open", {"new", "in_progress", "submitted", "rejected"}),
        ("overdue", {"new", "in_progress", "submitted", "rejected"}),
        ("to_review", {"submitted"}),
        ("done", {"approved", "cancelled"}),
        ("rejected", {"rejected"}),
        ("approved", {"approved"}),
    ],
)
def test_status_filter(add_task, manager, status_filter, expected_statuses):
    for status in TaskStatus:
        add_task(title=status, status=status, due_date=PAST_DATE)

    assert set(list_titles(manager, status=status_filter)) == expected_statuses


def test_rep_reviews_only_the_tasks_that_they_assigned(add_task, manager, rep):
    add_task(title="Own", status="submitted")
    add_task(title="Manager's", status="submitted", assigner=manager.member)

    assert list_titles(rep, status="to_review") == ["Own"]


def test_assignee_filter(add_task, manager, rep):
    add_task(title="Employee's")
    add_task(title="Rep's", assignee=rep.member)

    assert list_titles(manager, assigneeUid=rep.uid) == ["Rep's"]


def test_store_filter(session, add_task, manager, chain, store):
    add_task(title="Here")
    add_task(title="Elsewhere", store=create_store(session, chain))

    assert list_titles(manager, storeId=str(store.id)) == ["Here"]


def test_employee_sees_their_own_tasks_and_their_stores(session, add_task, chain, employee, rep):
    other_store = create_store(session, chain)
    add_task(title="Own store", assignee=rep.member)
    add_task(title="Assigned", store=other_store)
    add_task(title="Neither", store=other_store, assignee=rep.member)

    assert set(list_titles(employee)) == {"Own store", "Assigned"}


def test_coordinator_sees_only_their_chain(session, organisation, add_task, coordinator, rep):
    rival_store = create_store(session, create_chain(session, organisation))
    add_task(title="Own chain")
    add_task(title="Rival", store=rival_store, assignee=rep.member)

    assert list_titles(coordinator) == ["Own chain"]


def test_task_of_another_organisation_is_not_found(session, sign_in, add_task):
    outsider = sign_in(create_member(session, create_organisation(session), Role.MANAGER))

    assert get_error(outsider.get(f"/tasks/{add_task().id}")) == (404, "not_found")


def test_counts(add_task, manager):
    add_task(due_date=PAST_DATE)
    add_task(status="submitted")
    add_task(status="submitted")
    add_task(status="approved", due_date=PAST_DATE)

    counts = manager.get("/tasks/counts").json()

    assert counts == {"openCount": 3, "overdueCount": 1, "toReviewCount": 2}


def test_dashboard_counts_only_the_tasks_in_scope(session, add_task, chain, employee, rep):
    add_task()
    add_task(due_date=PAST_DATE)
    add_task(due_date=PAST_DATE, store=create_store(session, chain), assignee=rep.member)

    dashboard = employee.get("/dashboard").json()

    assert (dashboard["openTaskCount"], dashboard["overdueTaskCount"]) == (2, 1)


@pytest.mark.parametrize(
    ("time_zone", "instant", "is_overdue"),
    [
        ("Asia/Tashkent", "2027-03-31T21:30Z", True),
        ("America/Mexico_City", "2027-04-01T02:30Z", False),
    ],
)
def test_overdue_follows_the_organisations_time_zone(
    organisation, sign_in, add_task, rep, time_zone, instant, is_overdue
):
    organisation.time_zone = time_zone
    add_task(due_date=date(2027, 3, 31))

    with time_machine.travel(instant):
        client = sign_in(rep.member)
        flags = get_item_values(client.get("/tasks"), "isOverdue")
        overdue_count = client.get("/tasks/counts").json()["overdueCount"]

    assert (flags, overdue_count) == ([is_overdue], int(is_overdue))
