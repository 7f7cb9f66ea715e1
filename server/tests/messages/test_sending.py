from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.api_client import get_error, get_item_values
from tests.support.attachment_factories import upload_attachment
from tests.support.message_factories import list_messages, post_message, send_message


def test_recipient_reads_the_text_and_sender(manager, employee, direct_id):
    send_message(manager, direct_id, "<b>5% off</b> 🙂")

    [message] = list_messages(employee, direct_id).json()["items"]

    assert (message["text"], message["senderName"]) == ("<b>5% off</b> 🙂", "Sam Ellis")


def test_older_messages_are_on_the_next_page(manager, direct_id):
    for text in "123":
        send_message(manager, direct_id, text)

    first_page = list_messages(manager, direct_id, limit=2)
    second_page = list_messages(manager, direct_id, cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "text") == ["3", "2"]
    assert get_item_values(second_page, "text") == ["1"]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" \n", "message_empty"), ("a" * 4001, "invalid_request"), ("\x00", "invalid_request")],
    ids=["blank", "too long", "NUL"],
)
def test_invalid_text_is_refused(manager, direct_id, text, expected_code):
    assert get_error(post_message(manager, direct_id, text)) == (422, expected_code)


def test_message_can_hold_only_attachments_in_the_given_order(manager, direct_id):
    ids = [upload_attachment(manager, parent_type="message", name=name) for name in "bca"]

    message = send_message(manager, direct_id, "", attachmentIds=ids)

    assert [item["name"] for item in message["attachments"]] == ["b.pdf", "c.pdf", "a.pdf"]


def test_sixth_attachment_is_refused(manager, direct_id):
    ids = [upload_attachment(manager, parent_type="message") for _ in range(6)]

    assert post_message(manager, direct_id, attachmentIds=ids).status_code == 422


def test_unavailable_attachment_stores_no_message(manager, direct_id):
    response = post_message(manager, direct_id, attachmentIds=[str(uuid4())])

    assert get_error(response) == (422, "attachment_unavailable")
    assert get_item_values(list_messages(manager, direct_id), "id") == []


def test_concurrent_replays_store_one_message(manager, direct_id):
    attachment_id = upload_attachment(manager, parent_type="message")
    fields = {"id": str(uuid4()), "attachmentIds": [attachment_id]}

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: send_message(manager, direct_id, **fields), range(4)))

    assert get_item_values(list_messages(manager, direct_id), "id") == [fields["id"]]


def test_replay_succeeds_after_the_sender_loses_access(session, employee, rep, task):
    message = send_message(employee, task.id)
    task.assignee_uid = rep.member.id
    employee.member.store_ids = []
    session.commit()

    assert send_message(employee, task.id, id=message["id"]) == message


def test_id_cannot_be_reused_for_other_text(manager, direct_id):
    message_id = send_message(manager, direct_id, "First")["id"]

    response = post_message(manager, direct_id, "Second", id=message_id)

    assert get_error(response) == (409, "id_reused")


def test_id_cannot_be_replayed_by_another_member(manager, employee, direct_id):
    message_id = send_message(manager, direct_id)["id"]

    assert get_error(post_message(employee, direct_id, id=message_id)) == (409, "id_reused")


def test_concurrent_first_comments_get_consecutive_sequences(
    manager, rep, coordinator, employee, task
):
    senders = [manager, rep, coordinator, employee]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda sender: send_message(sender, task.id), senders))

    assert get_item_values(list_messages(manager, task.id), "sequence") == [4, 3, 2, 1]
