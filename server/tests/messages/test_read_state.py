from tests.support.api_client import get_item_values
from tests.support.message_factories import get_unread_count, list_messages, send_message


def mark_read(client, conversation_id, sequence=None):
    body = None if sequence is None else {"sequence": sequence}
    client.post(f"/conversations/{conversation_id}/read", json=body).raise_for_status()


def test_unread_count_sums_other_members_messages(manager, employee, direct_id, task):
    send_message(manager, direct_id)
    send_message(manager, task.id)

    assert (get_unread_count(employee), get_unread_count(manager)) == (2, 0)


def test_receipt_without_a_sequence_reads_everything(manager, employee, direct_id):
    send_message(manager, direct_id)

    mark_read(employee, direct_id)

    assert get_unread_count(employee) == 0


def test_message_after_the_receipts_sequence_stays_unread(manager, employee, direct_id):
    seen_message = send_message(manager, direct_id)
    send_message(manager, direct_id)

    mark_read(employee, direct_id, seen_message["sequence"])

    assert get_unread_count(employee) == 1
    assert get_item_values(list_messages(manager, direct_id), "readBy") == [[], [employee.uid]]


def test_late_receipt_does_not_move_the_read_position_back(manager, employee, direct_id):
    send_message(manager, direct_id)
    send_message(manager, direct_id)
    mark_read(employee, direct_id, 2)

    mark_read(employee, direct_id, 1)

    assert get_item_values(list_messages(manager, direct_id), "readBy") == [[employee.uid]] * 2


def test_receipt_does_not_cover_future_messages(manager, employee, direct_id):
    mark_read(employee, direct_id, 10**12)

    assert send_message(manager, direct_id)["readBy"] == []


def test_sending_does_not_mark_earlier_messages_read(manager, employee, direct_id):
    send_message(manager, direct_id)

    send_message(employee, direct_id)

    assert get_unread_count(employee) == 1


def test_receipt_for_a_task_without_comments_is_accepted(employee, task):
    assert employee.post(f"/conversations/{task.id}/read").status_code == 204


def test_dashboard_shows_the_unread_count(manager, employee, direct_id):
    send_message(manager, direct_id)

    assert employee.get("/dashboard").json()["unreadMessageCount"] == 1
