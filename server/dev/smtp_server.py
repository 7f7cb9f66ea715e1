"""A real SMTP server on loopback that requires TLS and a login."""

import logging
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult, Envelope, LoginPassword

from dev.loopback import LOOPBACK_HOST, find_free_port

# aiosmtpd logs a deprecation warning about its own code at every login.
logging.getLogger("mail.log").setLevel(logging.ERROR)

CREDENTIALS = LoginPassword(b"pacewell", b"loopback-login")


@dataclass
class SmtpInbox:
    # The variables that point the production server at this SMTP server.
    environment: dict[str, str]
    messages: list[EmailMessage] = field(default_factory=list)

    # aiosmtpd finds its hooks by these names.
    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self, email: str) -> str:
        message = next(message for message in reversed(self.messages) if message["To"] == email)
        return message.get_content().splitlines()[0][-6:]


@contextmanager
def run_smtp_server(directory: Path, security: str = "starttls") -> Iterator[SmtpInbox]:
    """Yield the inbox of a server whose authority's certificate is written to `directory`."""
    authority = trustme.CA()
    ca_file = directory / "smtp-ca.pem"
    authority.cert_pem.write_to_path(ca_file)
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)

    port = find_free_port()
    inbox = SmtpInbox(
        environment={
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(port),
            "SMTP_SECURITY": security,
            "SMTP_USERNAME": CREDENTIALS.login.decode(),
            "SMTP_PASSWORD": CREDENTIALS.password.decode(),
            "SMTP_CA_FILE": str(ca_file),
            "MAIL_FROM": "Pacewell <sign-in@example.com>",
        }
    )
    tls_options = {
        "starttls": {"tls_context": tls_context, "require_starttls": True, "auth_required": True},
        # aiosmtpd recognises only STARTTLS as encryption.
        "tls": {"ssl_context": tls_context, "auth_require_tls": False},
    }
    controller = Controller(
        inbox,
        hostname=LOOPBACK_HOST,
        port=port,
        ready_timeout=30,
        authenticator=_check_login,
        **tls_options[security],
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def _check_login(*arguments: object) -> AuthResult:
    return AuthResult(success=arguments[-1] == CREDENTIALS, handled=False)
