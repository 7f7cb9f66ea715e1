import pytest

from pacewell.clock import get_now
from pacewell.members.models import Role
from tests.support.api_client import get_error
from tests.support.factories import create_chain, create_member
from tests.support.task_factories import post_status


@pytest.fixture
def other_rep(sign_in, session, organisation):
    return sign_in(create_member(session, organisation, Role.REP))


@pytest.mark.parametrize(
    ("client_name", "expected_code"),
    [("manager", 200), ("rep", 200), ("other_rep", 403), ("coordinator", 403), ("employee", 403)],
)
def test_only_the_assigner_or_a_manager_edits(request, add_task, client_name, expected_code):
    client = request.getfixturevalue(client_name)

    response = client.patch(f"/tasks/{add_task().id}", json={"title": "Autumn display"})

    assert response.status_code == expected_code


@pytest.mark.parametrize(
    ("client_name", "expected_code"),
    [("manager", 200), ("rep", 200), ("other_rep", 403), ("coordinator", 200), ("employee", 403)],
)
def test_coordinator_also_reassigns(request, add_task, coordinator, client_name, expected_code):
    client = request.getfixturevalue(client_name)

    response = client.patch(f"/tasks/{add_task().id}", json={"assigneeUid": coordinator.uid})

    assert response.status_code == expected_code


def test_edit_keeps_the_omitted_fields(add_task, rep):
    task = add_task(description="Left window")

    updated_task = rep.patch(f"/tasks/{task.id}", json={"dueDate": "2099-05-01"}).json()

    assert (updated_task["dueDate"], updated_task["description"]) == ("2099-05-01", "Left window")


def test_previous_assignee_can_no_longer_start(add_task, rep, coordinator, employee):
    task = add_task()

    rep.patch(f"/tasks/{task.id}", json={"assigneeUid": coordinator.uid})

    assert get_error(post_status(employee, task, "in_progress")) == (403, "task_action_forbidden")


def test_reassignment_to_another_chain_is_refused(session, organisation, add_task, manager):
    rival_chain = create_chain(session, organisation)
    rival = create_member(session, organisation, Role.CHAIN_COORDINATOR, rival_chain)

    response = manager.patch(f"/tasks/{add_task().id}", json={"assigneeUid": str(rival.id)})

    assert get_error(response) == (422, "assignee_outside_chain")


@pytest.mark.parametrize("status", ["approved", "cancelled"])
def test_done_task_cannot_be_edited(add_task, manager, status):
    response = manager.patch(f"/tasks/{add_task(status=status).id}", json={"title": "Later"})

    assert get_error(response) == (409, "task_done")


def remove_member(session, member):
    member.active = False


def request_deletion(session, member):
    member.user.deletion_requested_at = get_now()


def move_to_another_chain(session, member):
    member.chain_id = create_chain(session, member.organisation).id


@pytest.mark.parametrize("make_leaver", [remove_member, request_deletion, move_to_another_chain])
def test_leavers_open_task_needs_reassignment(session, add_task, employee, manager, make_leaver):
    make_leaver(session, employee.member)
    task = add_task()

    assert manager.get(f"/tasks/{task.id}").json()["needsReassignment"] is True


def test_leavers_approved_task_needs_no_reassignment(session, add_task, employee, manager):
    remove_member(session, employee.member)
    task = add_task(status="approved")

    assert manager.get(f"/tasks/{task.id}").json()["needsReassignment"] is False


def test_manager_cancels_a_task_whose_assigner_left(session, add_task, rep, manager):
    remove_member(session, rep.member)

    assert post_status(manager, add_task(), "cancelled").json()["status"] == "cancelled"
