from pacewell.members.models import Role
from tests.support.api_client import get_error
from tests.support.factories import create_member


def get_role(client):
    return client.get("/me").json()["membership"]["role"]


def test_request_ends_every_session(sign_in, rep):
    other_device = sign_in(rep.member)

    rep.post("/me/deletion")

    assert [rep.get("/me").status_code, other_device.get("/me").status_code] == [401, 401]


def test_manager_sees_the_pending_deletion(manager, rep):
    rep.post("/me/deletion")

    assert manager.get(f"/members/{rep.uid}").json()["deletionRequestedAt"] is not None


def test_pending_deletion_is_hidden_from_those_who_cannot_manage_the_member(coordinator, rep):
    rep.post("/me/deletion")

    assert coordinator.get(f"/members/{rep.uid}").json()["deletionRequestedAt"] is None


def test_member_with_a_pending_deletion_cannot_be_messaged(coordinator, rep):
    rep.post("/me/deletion")

    assert coordinator.get(f"/members/{rep.uid}").json()["canMessage"] is False


def test_user_without_membership_can_request_deletion(newcomer):
    assert newcomer.post("/me/deletion").status_code == 204


def test_signing_in_again_gives_no_access(sign_in, rep):
    rep.post("/me/deletion")

    assert get_error(sign_in(rep.member).get("/chains")) == (403, "deletion_pending")


def test_cancelling_restores_access(sign_in, rep):
    rep.post("/me/deletion")
    returning_rep = sign_in(rep.member)

    returning_rep.delete("/me/deletion")

    assert returning_rep.get("/chains").status_code == 200


def test_repeated_request_keeps_the_first_date(sign_in, manager, rep):
    rep.post("/me/deletion")
    first_date = manager.get(f"/members/{rep.uid}").json()["erasureDueAt"]

    sign_in(rep.member).post("/me/deletion")

    assert manager.get(f"/members/{rep.uid}").json()["erasureDueAt"] == first_date


def test_preview_asks_the_last_manager_for_a_successor(manager, rep):
    preview = manager.get("/me/deletion/preview").json()

    assert (preview["isLastManager"], preview["needsSuccessor"]) == (True, True)


def test_preview_needs_no_successor_without_a_rep(manager, coordinator):
    preview = manager.get("/me/deletion/preview").json()

    assert (preview["isLastManager"], preview["needsSuccessor"]) == (True, False)


def test_named_successor_becomes_manager(sign_in, session, organisation, manager, rep):
    newer_rep = sign_in(create_member(session, organisation, Role.REP))

    manager.post("/me/deletion", json={"successorUid": newer_rep.uid})

    assert [get_role(rep), get_role(newer_rep)] == ["rep", "manager"]


def test_longest_serving_rep_succeeds_by_default(sign_in, session, organisation, manager, rep):
    newer_rep = sign_in(create_member(session, organisation, Role.REP))

    manager.post("/me/deletion")

    assert [get_role(rep), get_role(newer_rep)] == ["manager", "rep"]


def test_chain_staff_cannot_be_the_successor(manager, coordinator):
    response = manager.post("/me/deletion", json={"successorUid": coordinator.uid})

    assert get_error(response) == (422, "successor_not_rep")


def test_only_the_last_manager_appoints_a_successor(manager, employee, rep):
    employee.post("/me/deletion", json={"successorUid": rep.uid})

    assert get_role(rep) == "rep"


def test_last_manager_without_a_rep_is_not_refused(manager, coordinator):
    assert manager.post("/me/deletion").status_code == 204
    assert get_role(coordinator) == "chain_coordinator"
