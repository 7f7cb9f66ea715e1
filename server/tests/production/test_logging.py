import json
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.loopback import wait_until
from pacewell.members.models import Role
from tests.support.factories import create_member, generate_email
from tests.support.message_factories import open_conversation, post_message, send_message


@pytest.fixture
def sender(server, session, organisation):
    email = create_member(session, organisation, Role.MANAGER).user.email
    with server.create_client(server.sign_in(email)) as client:
        yield client


@pytest.fixture
def unstorable_text(session):
    """Message text that makes PostgreSQL raise an error, which quotes the failing row."""
    value = uuid4().hex
    session.execute(text(f"ALTER TABLE messages ADD CONSTRAINT ck_test CHECK (text <> '{value}')"))
    session.commit()
    yield value
    session.execute(text("ALTER TABLE messages DROP CONSTRAINT ck_test"))
    session.commit()


def read_records(server, response):
    records = [json.loads(line) for line in server.read_log().splitlines()]
    return [record for record in records if record["requestId"] == response.headers["X-Request-ID"]]


def test_request_is_logged_under_the_id_in_its_response(server, sender):
    (record,) = read_records(server, sender.get("/chains", params={"search": "North"}))

    assert record["message"].startswith("127.0.0.1 GET /chains 200 ")


def test_sign_in_logs_no_address_code_or_token(server):
    email = generate_email()

    token = server.sign_in(email)
    with server.create_client(token) as client, server.open_socket(token):
        client.get("/me")

    log = server.read_log()
    assert [value for value in (email, token) if value in log] == []
    assert server.inbox.get_latest_code(email) not in log.replace('"', " ").split()


def test_message_text_is_not_logged(server, sender, rep):
    message_text = uuid4().hex

    send_message(sender, open_conversation(sender, rep), message_text)

    assert message_text not in server.read_log()


def test_unhandled_error_logs_its_stack_without_user_data(server, sender, rep, unstorable_text):
    response = post_message(sender, open_conversation(sender, rep), unstorable_text)

    wait_until(lambda: len(read_records(server, response)) == 2)
    assert "CheckViolation" in read_records(server, response)[1]["exception"]
    assert unstorable_text not in server.read_log()
