from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.members.models import Role
from pacewell.models import Base, CreatedAt, PrimaryKey


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class Invite(Base):
    """An offer of a role and scope to an address. Erasure sets `email` to null."""

    __tablename__ = "invites"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    email: Mapped[str | None] = mapped_column(index=True)
    role: Mapped[Role]
    chain_id: Mapped[UUID | None] = mapped_column(ForeignKey("chains.id"))
    store_ids: Mapped[list[UUID]] = mapped_column(default=list)
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    created_at: Mapped[CreatedAt]
