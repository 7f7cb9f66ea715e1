"""Outgoing mail."""

import asyncio
import logging
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from pacewell.config import SmtpSettings
from pacewell.errors import MailUnavailableError

SMTP_TIMEOUT_SECONDS = 9

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `MailUnavailableError`."""


class SmtpMailer:
    """Sends plain-text mail over TLS, verifying the server's certificate."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    def send_mail(self, mail: Mail) -> None:
        delivery = self._send_message(self._build_message(mail))
        try:
            asyncio.run(asyncio.wait_for(delivery, SMTP_TIMEOUT_SECONDS))
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("SMTP delivery failed: %s", type(error).__name__)
            raise MailUnavailableError from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = str(self._settings.mail_from)
        message["To"] = mail.recipient
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.smtp_host)
        message.set_content(mail.body)
        return message

    async def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            tls_context=self._tls_context,
        )
