import socket
import ssl
from contextlib import nullcontext

import httpx2
import pytest
from websockets.exceptions import InvalidStatus

from dev.loopback import LOOPBACK_HOST
from dev.production_server import run_production_server
from tests.support.api_client import get_error

FORWARDED_HTTPS = {"X-Forwarded-Proto": "https"}


@pytest.fixture(scope="module")
def proxied_server(database_url):
    with run_production_server(database_url, trusted_proxies=LOOPBACK_HOST) as server:
        yield server


def get_response(server, path, **options):
    with server.create_client() as client:
        return client.get(path, **options)


@pytest.mark.parametrize("path", ["/health", "/me", "/missing"])
def test_response_has_the_security_headers(server, path):
    headers = get_response(server, path).headers

    assert headers["Strict-Transport-Security"].startswith("max-age=31536000")
    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    "path", ["/dev/sign-in-code?email=ana@example.com", "/dev/session", "/docs", "/redoc"]
)
def test_development_route_is_absent(server, path):
    assert get_response(server, path).json()["message"] == "Not Found."


def test_tls_port_does_not_answer_plain_http(server):
    with pytest.raises(httpx2.TransportError):
        httpx2.get(f"http://{LOOPBACK_HOST}:{server.port}/health", trust_env=False)


@pytest.mark.parametrize(
    ("cipher", "expectation"),
    [
        ("ECDHE+AESGCM", nullcontext()),
        ("ECDHE+AES:!AESGCM", pytest.raises((ssl.SSLError, ConnectionResetError))),
    ],
    ids=["GCM is accepted", "CBC is refused"],
)
def test_tls_1_2_cipher(server, cipher, expectation):
    context = ssl.create_default_context(
        cadata=server.tls_context.get_ca_certs(binary_form=True)[0]
    )
    context.maximum_version = ssl.TLSVersion.TLSv1_2
    context.set_ciphers(cipher)

    with socket.create_connection((LOOPBACK_HOST, server.port)) as connection, expectation:
        context.wrap_socket(connection, server_hostname=LOOPBACK_HOST).close()


def test_plain_http_is_refused(proxied_server):
    assert get_error(get_response(proxied_server, "/health")) == (403, "https_required")


def test_plain_socket_is_refused(proxied_server):
    with pytest.raises(InvalidStatus, match="403"), proxied_server.open_socket("token"):
        pass


def test_trusted_proxy_vouches_for_tls(proxied_server):
    assert get_response(proxied_server, "/health", headers=FORWARDED_HTTPS).status_code == 200


def test_trusted_proxy_names_the_client(proxied_server):
    headers = FORWARDED_HTTPS | {"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}

    get_response(proxied_server, "/health", headers=headers)

    assert "192.0.2.2 GET /health 200" in proxied_server.read_log()


def test_no_proxy_is_trusted_by_default(server):
    get_response(server, "/health", headers={"X-Forwarded-For": "192.0.2.3"})

    assert "192.0.2.3" not in server.read_log()


def test_untrusted_peer_cannot_claim_tls(database_url):
    with run_production_server(database_url, trusted_proxies="192.0.2.0/24") as server:
        response = get_response(server, "/health", headers=FORWARDED_HTTPS)

    assert get_error(response) == (403, "https_required")
