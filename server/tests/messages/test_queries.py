from tests.support.attachment_factories import upload_attachment
from tests.support.message_factories import list_messages, send_message
from tests.support.query_count import record_queries


def test_message_list_does_not_select_attachment_bytes(session, manager, direct_id):
    attachment_id = upload_attachment(manager, parent_type="message")
    send_message(manager, direct_id, attachmentIds=[attachment_id])

    statements = record_queries(session, lambda: list_messages(manager, direct_id))

    [attachment_query] = [statement for statement in statements if "FROM attachments" in statement]
    assert "attachments.data" not in attachment_query
