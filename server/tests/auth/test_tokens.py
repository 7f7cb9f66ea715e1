from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
import time_machine
from sqlalchemy import select, update

from pacewell.auth.models import AuthSession
from pacewell.auth.sessions import TOKEN_ALGORITHM, decode_session_id
from pacewell.clock import get_now
from tests.support.api_client import get_error

UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture
def claims(settings, manager):
    session_id = decode_session_id(settings, manager.token)
    return {"sid": str(session_id), "exp": get_now() + timedelta(hours=1)}


@pytest.fixture
def secret(settings):
    return settings.jwt_secret.get_secret_value()


def sign_token(claims, secret):
    return jwt.encode(claims, jwt.Key.load(secret, TOKEN_ALGORITHM), TOKEN_ALGORITHM)


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_correctly_signed_token_is_accepted(client, claims, secret):
    assert get_profile(client, sign_token(claims, secret)).status_code == 200


def test_altered_token_is_refused(client, manager, rep):
    header, _, signature = rep.token.split(".")
    manager_payload = manager.token.split(".")[1]

    response = get_profile(client, f"{header}.{manager_payload}.{signature}")

    assert get_error(response) == UNAUTHORIZED


def test_unsigned_token_is_refused(client, claims):
    assert get_error(get_profile(client, jwt.encode(claims, None, "none"))) == UNAUTHORIZED


def test_token_signed_with_another_secret_is_refused(client, claims):
    assert get_error(get_profile(client, sign_token(claims, uuid4().hex))) == UNAUTHORIZED


def test_expired_token_is_refused(client, claims, secret):
    token = sign_token(claims | {"exp": get_now() - timedelta(seconds=1)}, secret)

    assert get_error(get_profile(client, token)) == UNAUTHORIZED


def test_token_without_expiry_is_refused(client, claims, secret):
    token = sign_token({"sid": claims["sid"]}, secret)

    assert get_error(get_profile(client, token)) == UNAUTHORIZED


@pytest.mark.parametrize("authorization", [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xff.\xff.a"])
def test_malformed_authorization_is_refused(client, authorization):
    response = client.get("/me", headers={b"Authorization": authorization})

    assert get_error(response) == UNAUTHORIZED


def test_use_extends_a_session(manager):
    for day_count in (20, 40):
        with time_machine.travel(get_now() + timedelta(days=day_count)):
            assert manager.get("/me").status_code == 200


def test_session_in_use_ends_after_180_days(manager, session, claims):
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == claims["sid"])
        .values(created_at=get_now() - timedelta(days=180))
    )
    session.commit()

    assert get_error(manager.get("/me")) == UNAUTHORIZED


def test_request_does_not_wait_for_another_that_records_the_session_use(manager, session, claims):
    session.execute(select(AuthSession).where(AuthSession.id == claims["sid"]).with_for_update())

    with time_machine.travel(get_now() + timedelta(days=1)):
        assert manager.get("/me").status_code == 200
