from uuid import UUID

import pytest

from pacewell.attachments.models import ParentType
from pacewell.attachments.service import claim_attachments
from pacewell.auth.caller import build_caller
from pacewell.members.models import Role
from tests.support.api_client import get_error, get_item_values
from tests.support.attachment_factories import upload_attachment
from tests.support.factories import create_member, create_organisation, create_store
from tests.support.message_factories import (
    get_unread_count,
    list_messages,
    post_message,
    send_message,
)

TASK_READERS = ["manager", "rep", "coordinator", "employee"]
TASK_OUTSIDERS = ["other_coordinator", "other_employee", "other_manager"]


@pytest.fixture
def other_employee(sign_in, session, organisation, chain):
    stores = [create_store(session, chain)]
    return sign_in(create_member(session, organisation, Role.STORE_EMPLOYEE, chain, stores))


@pytest.fixture
def other_manager(sign_in, session):
    return sign_in(create_member(session, create_organisation(session), Role.MANAGER))


def send_attachment(client, conversation_id):
    attachment_id = upload_attachment(client, parent_type="message")
    send_message(client, conversation_id, attachmentIds=[attachment_id])
    return attachment_id


def get_status_codes(client, conversation_id, attachment_id):
    """Return the status codes of every route that takes one of the two ids."""
    responses = [
        client.get(f"/conversations/{conversation_id}"),
        list_messages(client, conversation_id),
        post_message(client, conversation_id),
        client.post(f"/conversations/{conversation_id}/read"),
        client.get(f"/attachments/{attachment_id}"),
    ]
    return {response.status_code for response in responses}


@pytest.mark.parametrize("client_name", TASK_READERS)
def test_task_readers_use_its_conversation(request, manager, task, client_name):
    attachment_id = send_attachment(manager, task.id)

    status_codes = get_status_codes(request.getfixturevalue(client_name), task.id, attachment_id)

    assert status_codes == {200, 201, 204}


@pytest.mark.parametrize("client_name", TASK_OUTSIDERS)
def test_task_conversation_is_hidden_from_others(request, manager, task, client_name):
    attachment_id = send_attachment(manager, task.id)

    assert get_status_codes(request.getfixturevalue(client_name), task.id, attachment_id) == {404}


@pytest.mark.parametrize("client_name", TASK_OUTSIDERS)
def test_others_cannot_start_a_task_conversation(request, task, client_name):
    assert post_message(request.getfixturevalue(client_name), task.id).status_code == 404


@pytest.mark.parametrize("client_name", TASK_READERS + TASK_OUTSIDERS)
def test_proof_is_served_to_exactly_the_task_readers(request, session, employee, task, client_name):
    attachment_id = UUID(upload_attachment(employee))
    caller = build_caller(employee.member)
    claim_attachments(session, caller, [attachment_id], ParentType.TASK, task.id)
    session.commit()

    response = request.getfixturevalue(client_name).get(f"/attachments/{attachment_id}")

    assert response.status_code == (200 if client_name in TASK_READERS else 404)


def test_former_assignee_loses_the_conversation(session, manager, other_employee, employee, task):
    task.assignee_uid = other_employee.member.id
    session.commit()
    attachment_id = send_attachment(other_employee, task.id)
    send_message(manager, task.id)

    task.assignee_uid = employee.member.id
    session.commit()

    assert get_status_codes(other_employee, task.id, attachment_id) == {404}
    assert get_item_values(other_employee.get("/conversations"), "id") == []
    assert get_unread_count(other_employee) == 0


@pytest.mark.parametrize("client_name", ["rep", "coordinator", "other_manager"])
def test_direct_conversation_is_hidden_from_others(request, manager, direct_id, client_name):
    attachment_id = send_attachment(manager, direct_id)

    assert get_status_codes(request.getfixturevalue(client_name), direct_id, attachment_id) == {404}


def test_member_of_another_chain_cannot_be_messaged(coordinator, other_coordinator):
    response = coordinator.post("/conversations", json={"memberUid": other_coordinator.uid})

    assert get_error(response) == (404, "not_found")


def test_direct_conversation_ends_for_both_when_they_are_in_different_chains(
    session, manager, employee, other_coordinator, direct_id
):
    attachment_id = send_attachment(manager, direct_id)

    manager.member.role = Role.CHAIN_COORDINATOR
    manager.member.chain_id = other_coordinator.member.chain_id
    session.commit()

    assert get_status_codes(manager, direct_id, attachment_id) == {404}
    assert get_status_codes(employee, direct_id, attachment_id) == {404}


def test_conversation_with_a_leaver_is_read_only(session, manager, employee, direct_id):
    send_message(employee, direct_id, "Goodbye")

    employee.member.active = False
    session.commit()

    assert get_item_values(list_messages(manager, direct_id), "text") == ["Goodbye"]
    assert get_error(post_message(manager, direct_id)) == (409, "recipient_left")
