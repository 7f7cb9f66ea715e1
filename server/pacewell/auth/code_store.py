"""Storage for sign-in codes. A store only saves and loads; `sign_in` enforces the limits."""

from collections.abc import Sequence
from datetime import datetime
from typing import Protocol

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pacewell.auth.models import SignInCode


class CodeStore(Protocol):
    def save_code(self, session: Session, code: SignInCode) -> None:
        """Store a new or changed `code`."""

    def load_codes(self, session: Session, email: str, since: datetime) -> Sequence[SignInCode]:
        """Return the codes created for `email` after `since`, oldest first."""

    def count_codes(self, session: Session, ip_address: str, since: datetime) -> int:
        """Return how many codes `ip_address` requested after `since`."""


class PostgresCodeStore:
    def save_code(self, session: Session, code: SignInCode) -> None:
        session.add(code)

    def load_codes(self, session: Session, email: str, since: datetime) -> Sequence[SignInCode]:
        return session.scalars(
            select(SignInCode)
            .where(SignInCode.email == email, SignInCode.created_at > since)
            .order_by(SignInCode.created_at)
        ).all()

    def count_codes(self, session: Session, ip_address: str, since: datetime) -> int:
        return session.execute(
            select(func.count()).where(
                SignInCode.ip_address == ip_address, SignInCode.created_at > since
            )
        ).scalar_one()
