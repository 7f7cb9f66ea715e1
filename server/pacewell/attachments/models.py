from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.models import Base, CreatedAt, PrimaryKey


class ParentType(StrEnum):
    TASK = "task"
    MESSAGE = "message"


class Attachment(Base):
    """An uploaded file. `parent_id` is null until a task transition or a message claims it."""

    __tablename__ = "attachments"
    __table_args__ = (
        Index(
            "ix_attachments_unclaimed",
            "uploaded_by",
            "created_at",
            postgresql_where=text("parent_id IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    parent_type: Mapped[ParentType]
    parent_id: Mapped[UUID | None]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    # Only a query that names this column loads it.
    data: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[CreatedAt]
