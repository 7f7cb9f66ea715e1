"""Stand-ins for the mail server and the code table."""

import logging
import re
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from pacewell.auth.models import SignInCode
from pacewell.mail import Mail

logger = logging.getLogger(__name__)


class MemoryCodeStore:
    def __init__(self) -> None:
        self._codes: list[SignInCode] = []

    def save_code(self, session: Session, code: SignInCode) -> None:
        if code not in self._codes:
            self._codes.append(code)

    def load_codes(self, session: Session, email: str, since: datetime) -> Sequence[SignInCode]:
        return [code for code in self._codes if code.email == email and code.created_at > since]

    def count_codes(self, session: Session, ip_address: str, since: datetime) -> int:
        return sum(
            code.ip_address == ip_address and code.created_at > since for code in self._codes
        )


class LoggingMailer:
    """Logs mail and keeps it in `sent_mail`."""

    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)
        logger.info("Mail to %s: %s", mail.recipient, mail.body.splitlines()[0])

    def find_latest_code(self, email: str) -> str | None:
        for mail in reversed(self.sent_mail):
            match = re.search(r"\b\d{6}$", mail.body.splitlines()[0])
            if mail.recipient == email and match:
                return match.group()
        return None
