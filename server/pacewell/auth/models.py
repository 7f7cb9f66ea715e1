from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.models import Base, CreatedAt, PrimaryKey


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    ip_address: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    is_used: Mapped[bool]
    created_at: Mapped[datetime]


class AuthSession(Base):
    """The row that a token names. Deleting it revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
