from datetime import timedelta

import pytest
import time_machine

from pacewell.clock import get_now
from tests.support.api_client import get_error
from tests.support.factories import generate_email


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def code(client, mailer, email):
    client.post("/auth/code", json={"email": email})
    return mailer.find_latest_code(email)


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_new_address_signs_in_without_membership(client, email, code):
    body = verify_code(client, email, code).json()

    profile = client.get("/me", headers={"Authorization": f"Bearer {body['token']}"}).json()
    assert (body["membership"], profile["email"]) == (None, email)


def test_address_is_trimmed_and_lower_cased(client, email, code):
    assert verify_code(client, f" {email.upper()} ", code).status_code == 200


def test_wrong_code_has_its_own_error(client, email, code):
    assert get_error(verify_code(client, email, build_wrong_code(code))) == (422, "code_wrong")


def test_code_expires_after_ten_minutes(client, email, code):
    with time_machine.travel(get_now() + timedelta(minutes=10, seconds=1)):
        assert get_error(verify_code(client, email, code)) == (422, "code_expired")


def test_code_is_single_use(client, email, code):
    verify_code(client, email, code)

    assert get_error(verify_code(client, email, code)) == (422, "code_expired")


def test_code_is_void_after_five_wrong_attempts(client, email, code):
    for _ in range(5):
        verify_code(client, email, build_wrong_code(code))

    assert get_error(verify_code(client, email, code)) == (422, "too_many_attempts")


def test_sixth_code_in_an_hour_is_refused(client, email):
    statuses = [client.post("/auth/code", json={"email": email}).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_sign_out_revokes_the_token(manager):
    manager.delete("/auth/session")

    assert get_error(manager.get("/me")) == (401, "unauthorized")


def test_session_ends_after_thirty_days_unused(manager):
    with time_machine.travel(get_now() + timedelta(days=31)):
        assert manager.get("/me").status_code == 401
