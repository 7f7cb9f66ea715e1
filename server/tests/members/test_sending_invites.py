from concurrent.futures import ThreadPoolExecutor

from pacewell.errors import UnavailableError
from pacewell.members.models import Role
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import generate_email
from tests.support.team_factories import build_access, create_invite


def send_invite(sender, email=None, role=Role.REP, chain=None, stores=()):
    body = {"email": email or generate_email(), **build_access(role, chain, stores)}
    return sender.post("/invites", json=body)


def test_mail_names_the_sender_organisation_role_and_scope(mailer, manager, chain, store):
    email = generate_email()

    send_invite(manager, email, Role.STORE_EMPLOYEE, chain, [store])

    mail = mailer.sent_mail[-1]
    assert (mail.recipient, mail.subject) == (email, "Join Alder Pharma on Pacewell")
    assert "Sam Ellis has invited you" in mail.body
    assert "Store employee · North Line · Store 12" in mail.body


def test_mail_to_a_new_address_is_in_the_senders_language(mailer, manager):
    manager.patch("/me", json={"language": "es"})

    send_invite(manager)

    assert mailer.sent_mail[-1].subject == "Únete a Alder Pharma en Pacewell"


def test_mail_to_a_known_user_is_in_their_language(mailer, manager, newcomer):
    newcomer.patch("/me", json={"language": "es"})

    send_invite(manager, newcomer.member.user.email)

    assert mailer.sent_mail[-1].subject == "Únete a Alder Pharma en Pacewell"


def test_production_server_delivers_the_invite_by_smtp(server, manager, organisation):
    email = generate_email()
    manager.patch(f"/organisations/{organisation.id}", json={"name": "Álder\nBcc: x@example.com"})

    with server.create_client(server.sign_in(manager.member.user.email)) as client:
        client.post("/invites", json={"email": email, "role": "rep"}).raise_for_status()

    message = server.inbox.messages[-1]
    assert (message["To"], message["Bcc"]) == (email, None)
    assert message["Subject"] == "Join Álder Bcc: x@example.com on Pacewell"


def test_invite_is_not_saved_when_the_mail_fails(monkeypatch, mailer, manager):
    def refuse_mail(_mail):
        raise UnavailableError("mail_unavailable", "SMTP is down.")

    monkeypatch.setattr(mailer, "send_mail", refuse_mail)

    assert get_error(send_invite(manager)) == (503, "mail_unavailable")
    assert manager.get("/invites").json()["items"] == []


def test_coordinator_cannot_invite_a_coordinator(coordinator, chain):
    response = send_invite(coordinator, role=Role.CHAIN_COORDINATOR, chain=chain)

    assert get_error(response) == (403, "forbidden")


def test_existing_member_cannot_be_invited(manager, rep):
    response = send_invite(manager, rep.member.user.email.upper())

    assert get_error(response) == (409, "invitee_is_member")


def test_double_submit_creates_one_invite(manager):
    email = generate_email()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: send_invite(manager, email), range(2))

    assert sorted(map(get_error, responses)) == [(201, None), (409, "invite_pending")]


def test_reply_does_not_reveal_another_chains_member(coordinator, competitor, chain, store):
    response = send_invite(coordinator, competitor.user.email, Role.STORE_EMPLOYEE, chain, [store])

    assert response.status_code == 201


def test_mail_to_another_chains_member_omits_the_sender_and_scope(
    mailer, coordinator, competitor, chain, store
):
    send_invite(coordinator, competitor.user.email, Role.STORE_EMPLOYEE, chain, [store])

    body = mailer.sent_mail[-1].body
    names = [coordinator.member.user.name, chain.name, store.name]
    assert [name for name in names if name in body] == []


def test_another_chains_member_cannot_read_the_invite(
    sign_in, coordinator, competitor, chain, store
):
    send_invite(coordinator, competitor.user.email, Role.STORE_EMPLOYEE, chain, [store])

    assert sign_in(competitor).get("/me/invites").json()["items"] == []


def test_reply_does_not_reveal_another_chains_invite(
    session, manager, coordinator, other_chain, chain, store
):
    invite = create_invite(session, manager.member, role=Role.CHAIN_COORDINATOR, chain=other_chain)

    response = send_invite(coordinator, invite.email, Role.STORE_EMPLOYEE, chain, [store])

    assert response.status_code == 201


def test_invites_past_the_hourly_limit_are_refused(monkeypatch, settings, manager):
    monkeypatch.setattr(settings, "invite_hourly_limit_per_member", 1)
    send_invite(manager)

    assert get_error(send_invite(manager)) == (429, "too_many_invites")


def test_coordinator_lists_own_chains_invites_only(manager, coordinator, chain, other_chain):
    send_invite(manager)
    send_invite(manager, role=Role.CHAIN_COORDINATOR, chain=other_chain)
    send_invite(manager, role=Role.CHAIN_COORDINATOR, chain=chain)

    assert get_item_values(coordinator.get("/invites"), "chainName") == ["North Line"]


def test_search_matches_the_address(manager):
    send_invite(manager)
    send_invite(manager, "noor@example.com")

    response = manager.get("/invites", params={"search": "Noor"})

    assert get_item_values(response, "email") == ["noor@example.com"]


def test_address_can_be_invited_again_after_revocation(manager):
    invite = send_invite(manager).json()

    manager.delete(f"/invites/{invite['id']}")

    assert send_invite(manager, invite["email"]).status_code == 201
