import secrets

import pytest

from dev.app import build_dev_settings
from dev.databases import build_sibling_url
from dev.loopback import LOOPBACK_HOST, find_free_port
from pacewell.cli import run_command


@pytest.fixture
def read_refusal(monkeypatch, database_url):
    """Return a function that gives the message with which `pacewell serve` exits."""
    valid_environment = {
        "DATABASE_URL": database_url,
        "JWT_SECRET": secrets.token_hex(32),
        "SMTP_HOST": LOOPBACK_HOST,
        "MAIL_FROM": "sign-in@example.com",
        "TRUSTED_PROXIES": "10.0.0.0/8, ::1",
    }
    monkeypatch.setattr("sys.argv", ["pacewell", "serve"])
    monkeypatch.setattr("pacewell.cli.serve_api", lambda _: pytest.fail("The server started"))

    def run_serve(**variables):
        for name, value in (valid_environment | variables).items():
            monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit) as refusal:
            run_command()
        return str(refusal.value)

    return run_serve


@pytest.mark.parametrize("variable", ["DATABASE_URL", "JWT_SECRET", "SMTP_HOST", "MAIL_FROM"])
def test_required_setting_has_no_default(read_refusal, variable):
    assert f"{variable}: Field required" in read_refusal(**{variable: ""})


@pytest.mark.parametrize(
    "secret",
    [
        "9f8b2c71d04e",
        "ab" * 32,
        "change-this-to-a-long-random-value-123",
        build_dev_settings("postgresql://").jwt_secret.get_secret_value(),
    ],
)
def test_weak_secret_is_refused_without_being_printed(read_refusal, secret):
    message = read_refusal(JWT_SECRET=secret)

    assert "JWT_SECRET" in message
    assert secret not in message


@pytest.mark.parametrize(
    ("variables", "expected_text"),
    [
        ({"TRUSTED_PROXIES": ""}, "Set TLS_CERTIFICATE_FILE"),
        ({"TRUSTED_PROXIES": "*"}, "TRUSTED_PROXIES"),
        ({"TRUSTED_PROXIES": "0.0.0.0/0"}, "all addresses"),
        ({"TLS_KEY_FILE": __file__}, "Set both TLS_CERTIFICATE_FILE"),
        ({"TLS_CERTIFICATE_FILE": "missing.pem"}, "TLS_CERTIFICATE_FILE: Path"),
        ({"TLS_CERTIFICATE_FILE": __file__, "TLS_KEY_FILE": __file__}, "readable PEM certificate"),
        ({"SMTP_CA_FILE": __file__}, "SMTP_CA_FILE: Must be a readable PEM"),
        ({"SMTP_SECURITY": "none"}, "SMTP_SECURITY"),
        ({"SMTP_USERNAME": "pacewell"}, "Set both SMTP_USERNAME"),
        ({"DATABASE_URL": "sqlite://"}, "DATABASE_URL"),
    ],
)
def test_unsafe_setting_is_named(read_refusal, variables, expected_text):
    assert expected_text in read_refusal(**variables)


def test_unmigrated_database_is_refused(read_refusal, database_url):
    message = read_refusal(DATABASE_URL=build_sibling_url(database_url, "postgres"))

    assert "pacewell migrate" in message


def test_unreachable_database_is_named(read_refusal):
    message = read_refusal(DATABASE_URL=f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/pacewell")

    assert message.startswith("The database at DATABASE_URL is unavailable")
