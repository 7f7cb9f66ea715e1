import http.client
import json

import pytest

from dev.loopback import LOOPBACK_HOST
from pacewell.middleware.body_limit import MAX_JSON_BYTES, MAX_MULTIPART_BYTES
from tests.support.api_client import get_error

JSON_TYPE = {"Content-Type": "application/json"}


@pytest.fixture
def connection(server):
    """A low-level connection, which can leave a request's body unfinished."""
    https_connection = http.client.HTTPSConnection(
        LOOPBACK_HOST, server.port, timeout=15, context=server.tls_context
    )
    yield https_connection
    https_connection.close()


def read_refusal(connection):
    response = connection.getresponse()
    body = json.load(response)
    return response.status, body["code"], body["params"]["maxBytes"]


@pytest.mark.parametrize(
    ("content_type", "max_bytes"),
    [("application/json", MAX_JSON_BYTES), ("multipart/form-data", MAX_MULTIPART_BYTES)],
)
def test_declared_size_is_refused_before_the_body_arrives(connection, content_type, max_bytes):
    headers = {"Content-Type": content_type, "Content-Length": str(max_bytes + 1)}

    connection.request("POST", "/auth/code", headers=headers)

    assert read_refusal(connection) == (413, "request_too_large", max_bytes)


def test_chunked_body_is_refused_before_it_ends(connection):
    connection.request("POST", "/auth/code", headers=JSON_TYPE | {"Transfer-Encoding": "chunked"})

    connection.send(b"%x\r\n%s\r\n" % (MAX_JSON_BYTES + 1, b" " * (MAX_JSON_BYTES + 1)))

    assert read_refusal(connection) == (413, "request_too_large", MAX_JSON_BYTES)


def test_body_at_the_limit_is_parsed(client):
    response = client.post("/auth/code", content=b"{}".ljust(MAX_JSON_BYTES), headers=JSON_TYPE)

    assert get_error(response) == (422, "invalid_request")
