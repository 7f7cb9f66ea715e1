"""The socket's protocol, against real server processes."""

from contextlib import ExitStack
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from pacewell.events.changes import CHANNEL, Change, publish_change
from pacewell.events.hub import MAX_PENDING_CHANGE_COUNT
from pacewell.members.models import Role
from tests.support.event_sockets import receive_changes, receive_close_code, receive_message
from tests.support.factories import create_member, generate_email


@pytest.fixture
def open_socket(server):
    """Return a function that opens a ready socket on `server` for a token."""
    with ExitStack() as sockets:

        def open_ready_socket(token, **options):
            socket = sockets.enter_context(server.open_socket(token, **options))
            assert receive_message(socket) == {"type": "ready"}
            return socket

        yield open_ready_socket


@pytest.fixture
def member(session, organisation, chain):
    return create_member(session, organisation, Role.CHAIN_COORDINATOR, chain=chain)


@pytest.fixture
def token(server, member):
    return server.sign_in(member.user.email)


@pytest.fixture
def second_server_manager(second_server, session, organisation):
    email = create_member(session, organisation, Role.MANAGER).user.email
    with second_server.create_client(second_server.sign_in(email)) as client:
        yield client


def commit_change(session, resource, id, chain):
    publish_change(
        session, Change(resource=resource, id=id, org_id=chain.org_id, chain_id=chain.id)
    )
    session.commit()


def test_change_through_one_process_reaches_a_socket_on_another(
    open_socket, token, second_server_manager, chain
):
    socket = open_socket(token)

    second_server_manager.patch(f"/chains/{chain.id}", json={"name": "North Star"})

    assert receive_changes(socket) == [("chain", str(chain.id))]


def test_socket_can_exclude_the_changes_of_its_own_session(
    open_socket, server, second_server_manager, session, organisation, chain, other_chain
):
    token = server.sign_in(create_member(session, organisation, Role.MANAGER).user.email)
    socket = open_socket(token, excludeOwnChanges=True)

    with server.create_client(token) as client:
        client.patch(f"/chains/{chain.id}", json={"name": "North Star"}).raise_for_status()
    second_server_manager.patch(f"/chains/{other_chain.id}", json={"name": "South Star"})

    assert receive_changes(socket) == [("chain", str(other_chain.id))]


def test_change_never_reaches_a_socket_of_another_chain(
    open_socket, token, second_server_manager, chain, other_chain
):
    socket = open_socket(token)

    second_server_manager.patch(f"/chains/{other_chain.id}", json={"name": "South Star"})
    second_server_manager.patch(f"/chains/{chain.id}", json={"name": "North Star"})

    assert receive_changes(socket) == [("chain", str(chain.id))]


def test_rolled_back_change_is_not_sent(open_socket, token, session, chain):
    socket = open_socket(token)
    change = Change(resource="plan", id=uuid4(), org_id=chain.org_id, chain_id=chain.id)

    publish_change(session, change)
    session.rollback()
    commit_change(session, "chain", chain.id, chain)

    assert receive_changes(socket) == [("chain", str(chain.id))]


def test_burst_of_changes_becomes_one_refetch(open_socket, token, session, chain):
    socket = open_socket(token)

    for _ in range(MAX_PENDING_CHANGE_COUNT + 1):
        change = Change(resource="store", id=uuid4(), org_id=chain.org_id, chain_id=chain.id)
        publish_change(session, change)
    session.commit()

    assert receive_message(socket) == {"type": "refetch"}


def test_sign_out_on_another_process_closes_the_socket(open_socket, token, second_server):
    socket = open_socket(token)

    with second_server.create_client(token) as client:
        client.delete("/auth/session")

    assert receive_close_code(socket) == 4401


def test_removal_closes_the_socket(open_socket, token, session, member, chain):
    socket = open_socket(token)

    member.active = False
    commit_change(session, "member", member.id, chain)

    assert receive_close_code(socket) == 4403


def test_new_scope_applies_to_the_open_socket(
    open_socket, token, session, member, chain, other_chain
):
    socket = open_socket(token)
    member.chain_id = other_chain.id
    commit_change(session, "member", member.id, other_chain)
    assert receive_message(socket) == {"type": "refetch"}

    commit_change(session, "chain", chain.id, chain)
    commit_change(session, "chain", other_chain.id, other_chain)

    assert receive_changes(socket) == [("chain", str(other_chain.id))]


def test_listener_reconnects_and_asks_for_a_refetch(open_socket, token, session, chain):
    socket = open_socket(token)

    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query = :query"
        ),
        {"query": f"LISTEN {CHANNEL}"},
    )

    assert receive_message(socket) == {"type": "refetch"}
    commit_change(session, "chain", chain.id, chain)
    assert receive_changes(socket) == [("chain", str(chain.id))]


def test_invalid_token_closes_the_socket(server):
    with server.open_socket("not-a-token") as socket:
        assert receive_close_code(socket) == 4401


def test_user_without_membership_is_refused(server):
    with server.open_socket(server.sign_in(generate_email())) as socket:
        assert receive_close_code(socket) == 4403


@pytest.mark.parametrize("message", ["token", "[]", '{"token": 1}', b"\x00"])
def test_malformed_first_message_closes_the_socket(server, message):
    with connect(server.events_url, ssl=server.tls_context, proxy=None) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4400


def test_socket_without_a_token_times_out(client, monkeypatch):
    monkeypatch.setattr("pacewell.events.router.TOKEN_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/events") as socket:
        assert socket.receive()["code"] == 4408
