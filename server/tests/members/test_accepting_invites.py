from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from pacewell.members.models import Role
from tests.support.api_client import get_error, get_item_values
from tests.support.team_factories import create_invite


@pytest.fixture
def invite(session, manager, newcomer, chain, store):
    email = newcomer.member.user.email
    return create_invite(session, manager.member, email, Role.STORE_EMPLOYEE, chain, [store])


def accept_invite(client, invite):
    return client.post(f"/invites/{invite.id}/accept")


def test_code_with_leading_zeros_and_mixed_case_address_finds_the_invite(
    monkeypatch, client, manager
):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 4217)
    email = f"User.{uuid4().hex}@Example.com"
    verification = {"email": email.lower(), "code": "004217"}
    manager.post("/invites", json={"email": email, "role": "rep"})
    client.post("/auth/code", json={"email": email})

    first_use = client.post("/auth/verify", json=verification)
    second_use = client.post("/auth/verify", json=verification)

    assert first_use.json()["profile"]["pendingInviteCount"] == 1
    assert get_error(second_use) == (422, "code_expired")


def test_received_invite_names_the_organisation_role_and_scope(newcomer, invite):
    [item] = newcomer.get("/me/invites").json()["items"]

    assert (item["organisationName"], item["role"]) == ("Alder Pharma", "store_employee")
    assert (item["chainName"], item["stores"][0]["name"]) == ("North Line", "Store 12")


def test_accepting_sets_the_role_and_scope(newcomer, invite, chain, store):
    membership = accept_invite(newcomer, invite).json()["membership"]

    assert (membership["role"], membership["chainId"]) == ("store_employee", str(chain.id))
    assert membership["storeIds"] == [str(store.id)]


def test_accepted_invite_is_no_longer_pending(newcomer, invite):
    assert accept_invite(newcomer, invite).json()["pendingInviteCount"] == 0


def test_revoked_invite_cannot_be_accepted(manager, newcomer, invite):
    manager.delete(f"/invites/{invite.id}")

    assert get_error(accept_invite(newcomer, invite)) == (404, "not_found")


def test_accepted_invite_cannot_be_revoked(manager, newcomer, invite):
    accept_invite(newcomer, invite)

    assert get_error(manager.delete(f"/invites/{invite.id}")) == (409, "invite_accepted")


def test_member_is_told_why_another_invite_cannot_be_accepted(session, rep, foreign_manager):
    response = accept_invite(rep, create_invite(session, foreign_manager, rep.member.user.email))

    assert get_error(response) == (409, "already_member")
    assert response.json()["params"] == {"organisation": "Alder Pharma"}


def test_concurrent_accepts_give_one_membership(session, newcomer, invite, foreign_manager):
    invites = [invite, create_invite(session, foreign_manager, invite.email)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda item: accept_invite(newcomer, item), invites)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_removed_member_cannot_rejoin_with_a_second_invite(session, manager, newcomer, invite):
    second_invite = create_invite(session, manager.member, invite.email)
    uid = accept_invite(newcomer, invite).json()["membership"]["uid"]
    manager.delete(f"/members/{uid}")

    assert get_error(accept_invite(newcomer, second_invite)) == (404, "not_found")


def test_removed_member_can_accept_a_new_invite(session, manager, rep):
    manager.delete(f"/members/{rep.uid}")

    accept_invite(rep, create_invite(session, manager.member, rep.member.user.email))

    assert get_item_values(manager.get("/members"), "role") == ["manager", "rep"]
