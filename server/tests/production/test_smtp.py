import socket

import pytest
from aiosmtpd.controller import Controller

from dev.loopback import LOOPBACK_HOST, find_free_port
from dev.smtp_server import run_smtp_server
from pacewell.config import SmtpSettings
from pacewell.errors import MailUnavailableError
from pacewell.mail import Mail, SmtpMailer

MAIL = Mail("ana@example.com", "Tu código de acceso", "Tu código es 004217\n")


@pytest.fixture
def inbox(tmp_path):
    with run_smtp_server(tmp_path) as smtp_inbox:
        yield smtp_inbox


def create_mailer(inbox, **overrides):
    fields = {name.lower(): value for name, value in inbox.environment.items()}
    return SmtpMailer(SmtpSettings(**fields | overrides))


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_delivered_over_tls(tmp_path, security):
    with run_smtp_server(tmp_path, security) as inbox:
        create_mailer(inbox).send_mail(MAIL)

    (message,) = inbox.messages
    assert (message["Subject"], inbox.get_latest_code(MAIL.recipient)) == (MAIL.subject, "004217")


def test_line_break_in_the_subject_adds_no_header(inbox):
    create_mailer(inbox).send_mail(Mail(MAIL.recipient, "Alder\r\nBcc: bo@example.com", "Hello"))

    assert inbox.messages[0]["Subject"] == "Alder Bcc: bo@example.com"


@pytest.mark.parametrize(
    "overrides",
    [{"smtp_ca_file": None}, {"smtp_password": "wrong"}],
    ids=["untrusted certificate", "wrong login"],
)
def test_failed_handshake_sends_nothing(inbox, overrides):
    with pytest.raises(MailUnavailableError):
        create_mailer(inbox, **overrides).send_mail(MAIL)

    assert inbox.messages == []


def test_server_without_starttls_gets_no_mail(inbox):
    plain_server = Controller(inbox, hostname=LOOPBACK_HOST, port=find_free_port())
    mailer = create_mailer(
        inbox, smtp_port=plain_server.port, smtp_username=None, smtp_password=None
    )
    plain_server.start()
    try:
        with pytest.raises(MailUnavailableError):
            mailer.send_mail(MAIL)
    finally:
        plain_server.stop()


def test_silent_server_times_out(inbox, monkeypatch):
    monkeypatch.setattr("pacewell.mail.SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server((LOOPBACK_HOST, 0)) as listener, pytest.raises(MailUnavailableError):
        create_mailer(inbox, smtp_port=listener.getsockname()[1]).send_mail(MAIL)
