"""The sign-in limits under parallel requests to two server processes."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api_client import get_error
from tests.support.factories import generate_email

REQUEST_COUNT = 30


@pytest.fixture
def post_in_parallel(server, second_server):
    """Return a function that posts a body to both processes, and counts the outcomes."""
    with server.create_client() as first_client, second_server.create_client() as second_client:

        def count_outcomes(path, body):
            clients = [first_client, second_client] * (REQUEST_COUNT // 2)
            with ThreadPoolExecutor(REQUEST_COUNT) as executor:
                responses = executor.map(lambda client: client.post(path, json=body), clients)
                return Counter(get_error(response) for response in responses)

        yield count_outcomes


@pytest.fixture
def credentials(server):
    email = generate_email()
    with server.create_client() as client:
        client.post("/auth/code", json={"email": email})
    return {"email": email, "code": server.inbox.get_latest_code(email)}


def test_parallel_guesses_cannot_exceed_the_attempt_limit(post_in_parallel, credentials):
    wrong_code = f"{(int(credentials['code']) + 1) % 1_000_000:06}"

    outcomes = post_in_parallel("/auth/verify", credentials | {"code": wrong_code})

    assert outcomes == {(422, "code_wrong"): 5, (422, "too_many_attempts"): REQUEST_COUNT - 5}


def test_code_signs_in_once_under_parallel_use(post_in_parallel, credentials):
    outcomes = post_in_parallel("/auth/verify", credentials)

    assert outcomes == {(200, None): 1, (422, "code_expired"): REQUEST_COUNT - 1}


def test_parallel_requests_cannot_exceed_the_hourly_limit(post_in_parallel):
    outcomes = post_in_parallel("/auth/code", {"email": generate_email()})

    assert outcomes == {(200, None): 5, (429, "too_many_codes"): REQUEST_COUNT - 5}
