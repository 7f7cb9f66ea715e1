from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, Text, case, func, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pacewell.models import Base, CreatedAt, PrimaryKey
from pacewell.organisations.models import Organisation
from pacewell.schemas import Language

FORMER_MEMBER_NAME = "Former member"
# Two days short of the promised 30, so that an outage of the job does not break the promise.
ERASURE_DELAY = timedelta(days=28)


class Role(StrEnum):
    MANAGER = "manager"
    REP = "rep"
    CHAIN_COORDINATOR = "chain_coordinator"
    STORE_EMPLOYEE = "store_employee"


SUPPLIER_ROLES = (Role.MANAGER, Role.REP)


class User(Base):
    """A person who has signed in. Erasure sets `email`, `name` and `phone` to null."""

    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    phone: Mapped[str | None]
    language: Mapped[Language] = mapped_column(Text, default="en")
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def erasure_due_at(self) -> datetime | None:
        return self.deletion_requested_at + ERASURE_DELAY if self.deletion_requested_at else None

    @hybrid_property
    def display_name(self) -> str:
        return self.name or self.email or FORMER_MEMBER_NAME

    @display_name.inplace.expression
    @classmethod
    def _build_display_name(cls) -> ColumnElement[str]:
        return func.coalesce(cls.name, cls.email, FORMER_MEMBER_NAME)


class Member(Base):
    """A user's role and scope in an organisation. Business records refer to its `id` (`uid`)."""

    __tablename__ = "members"
    __table_args__ = (
        Index("uq_members_active_user_id", "user_id", unique=True, postgresql_where=text("active")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    role: Mapped[Role]
    chain_id: Mapped[UUID | None] = mapped_column(ForeignKey("chains.id"))
    store_ids: Mapped[list[UUID]] = mapped_column(default=list)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="raise_on_sql")
    organisation: Mapped[Organisation] = relationship(lazy="raise_on_sql")


# A sort key: the position of a member's role in `Role`.
ROLE_RANK = case(*((Member.role == role, rank) for rank, role in enumerate(Role)))
