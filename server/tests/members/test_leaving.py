"""A user who created an organisation by mistake leaves it, to accept an invite."""

from concurrent.futures import ThreadPoolExecutor

from tests.support.api_client import get_error
from tests.support.plan_factories import create_plan
from tests.support.team_factories import create_invite


def can_leave(client):
    return client.get("/me/invites").json()["canLeaveOrganisation"]


def test_only_member_is_offered_to_leave(manager, store):
    assert can_leave(manager)


def test_manager_with_a_team_is_not_offered_to_leave(manager, rep):
    assert not can_leave(manager)


def test_invite_can_be_accepted_after_leaving(session, manager, foreign_manager):
    invite = create_invite(session, foreign_manager, manager.member.user.email)

    manager.delete("/me/membership")

    membership = manager.post(f"/invites/{invite.id}/accept").json()["membership"]
    assert membership["organisation"]["name"] == "Birch Labs"


def test_organisation_with_another_member_cannot_be_left(manager, rep):
    assert get_error(manager.delete("/me/membership")) == (409, "organisation_in_use")


def test_organisation_with_a_plan_cannot_be_left(session, manager, chain):
    create_plan(session, chain)

    assert get_error(manager.delete("/me/membership")) == (409, "organisation_in_use")


def test_leaving_revokes_the_sent_invites(session, manager, newcomer):
    create_invite(session, manager.member, newcomer.member.user.email)

    manager.delete("/me/membership")

    assert newcomer.get("/me/invites").json()["items"] == []


def test_refusal_keeps_the_sent_invites(session, manager, rep):
    create_invite(session, manager.member)

    manager.delete("/me/membership")

    assert len(manager.get("/invites").json()["items"]) == 1


def test_concurrent_leaving_and_joining_do_not_both_succeed(session, manager, newcomer):
    invite = create_invite(session, manager.member, newcomer.member.user.email)

    with ThreadPoolExecutor() as executor:
        leaving = executor.submit(manager.delete, "/me/membership")
        joining = executor.submit(newcomer.post, f"/invites/{invite.id}/accept")

    assert (leaving.result().status_code, joining.result().status_code) in [(200, 404), (409, 200)]
