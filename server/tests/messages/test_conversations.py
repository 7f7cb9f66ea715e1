from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api_client import get_error, get_item_values
from tests.support.message_factories import list_messages, open_conversation, send_message


def list_conversation_ids(client, **params):
    return get_item_values(client.get("/conversations", params=params), "id")


def test_two_members_who_start_at_once_share_one_conversation(manager, employee):
    with ThreadPoolExecutor(2) as executor:
        ids = executor.map(open_conversation, [manager, employee], [employee, manager])

    assert len(set(ids)) == 1


def test_conversation_with_oneself_is_refused(manager):
    response = manager.post("/conversations", json={"memberUid": manager.uid})

    assert get_error(response) == (422, "recipient_is_self")


def test_empty_conversation_is_listed_only_for_its_creator(manager, employee, direct_id):
    assert list_conversation_ids(manager) == [direct_id]
    assert list_conversation_ids(employee) == []


def test_list_starts_with_the_latest_message(manager, direct_id, task):
    send_message(manager, task.id)
    send_message(manager, direct_id)

    assert list_conversation_ids(manager) == [direct_id, str(task.id)]


def test_list_item_describes_the_task_and_its_last_message(manager, employee, task):
    send_message(employee, task.id, "First")
    message = send_message(employee, task.id, "Second")

    [item] = manager.get("/conversations").json()["items"]

    assert (item["title"], item["storeName"]) == ("Spring window display", "Store 12")
    assert (item["lastMessage"]["text"], item["lastMessageAt"]) == ("Second", message["sentAt"])
    assert set(item["memberUids"]) == {manager.uid, employee.uid}


def test_direct_conversation_is_titled_with_the_other_member(session, manager, employee, direct_id):
    employee.member.user.name = "Ana Ruiz"
    session.commit()

    conversation = manager.get(f"/conversations/{direct_id}").json()

    assert (conversation["title"], conversation["chainName"]) == ("Ana Ruiz", "North Line")


@pytest.mark.parametrize("kind", ["direct", "task"])
def test_list_is_filtered_by_kind(manager, direct_id, task, kind):
    send_message(manager, task.id)

    response = manager.get("/conversations", params={"kind": kind})

    assert get_item_values(response, "kind") == [kind]


def test_list_is_filtered_to_unread(manager, employee, direct_id, task):
    send_message(manager, direct_id)
    send_message(employee, task.id)

    assert list_conversation_ids(manager, isUnread=True) == [str(task.id)]


def test_task_without_comments_has_an_empty_conversation(employee, task):
    assert employee.get(f"/conversations/{task.id}").json()["title"] == task.title
    assert list_messages(employee, task.id).json() == {"items": [], "nextCursor": None}


def test_reader_of_a_task_joins_its_conversation_by_commenting(coordinator, employee, task):
    send_message(employee, task.id)
    assert list_conversation_ids(coordinator) == []

    send_message(coordinator, task.id)

    assert list_conversation_ids(coordinator) == [str(task.id)]


def test_new_assignee_joins_with_the_next_comment(session, manager, rep, task):
    send_message(manager, task.id)
    task.assignee_uid = rep.member.id
    session.commit()

    send_message(manager, task.id)

    assert get_item_values(rep.get("/conversations"), "unreadCount") == [1]
