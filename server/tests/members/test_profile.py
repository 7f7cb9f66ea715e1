import pytest

from tests.support.api_client import get_error


def test_colleagues_see_the_new_name_and_phone(manager, rep):
    rep.patch("/me", json={"name": " Inés Muñoz ", "phone": "+34 612 345 678"})

    member = manager.get(f"/members/{rep.uid}").json()
    assert (member["name"], member["phone"]) == ("Inés Muñoz", "+34 612 345 678")


def test_phone_can_be_cleared(rep):
    rep.patch("/me", json={"phone": "0113 496 0000"})

    assert rep.patch("/me", json={"phone": None}).json()["phone"] is None


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("name", None), ("phone", "call me"), ("language", "fr")]
)
def test_invalid_value_is_refused_by_field(rep, field, value):
    response = rep.patch("/me", json={field: value})

    assert (response.status_code, response.json()["params"]) == (422, {"field": field})


def test_sign_in_mail_follows_the_chosen_language(client, mailer, rep):
    rep.patch("/me", json={"language": "es"})

    client.post("/auth/code", json={"email": rep.member.user.email, "language": "en"})

    assert mailer.sent_mail[-1].subject == "Tu código de acceso a Pacewell"


def test_manager_changes_the_organisations_name_and_time_zone(manager, rep, organisation):
    changes = {"name": "Alder Health", "timeZone": "Europe/Madrid"}

    manager.patch(f"/organisations/{organisation.id}", json=changes)

    assert changes.items() <= rep.get("/me").json()["membership"]["organisation"].items()


def test_unknown_time_zone_is_refused(manager, organisation):
    response = manager.patch(f"/organisations/{organisation.id}", json={"timeZone": "Mars/Olympus"})

    assert get_error(response) == (422, "invalid_request")


def test_member_cannot_create_a_second_organisation(rep):
    body = {"name": "Birch Labs", "country": "ES", "timeZone": "Europe/Madrid"}

    assert get_error(rep.post("/organisations", json=body)) == (409, "already_member")
