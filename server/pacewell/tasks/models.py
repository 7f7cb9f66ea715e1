from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.clock import get_now
from pacewell.models import Base, CreatedAt, PrimaryKey


class TaskType(StrEnum):
    DISPLAY = "display"
    PROMO = "promo"
    TRAINING = "training"
    STOCK_CHECK = "stock_check"


class TaskStatus(StrEnum):
    NEW = "new"
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


DONE_STATUSES = (TaskStatus.APPROVED, TaskStatus.CANCELLED)


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "org_id", "is_done", "due_date", "id", postgresql_include=["status"]),
        Index(None, "chain_id", "is_done", "due_date", "id"),
        Index(None, "assignee_uid", "is_done", "due_date", "id"),
        Index(None, "store_id", "is_done", "due_date", "id"),
        # Covers the task rates. It has no unique column, so PostgreSQL deduplicates its keys.
        Index("ix_tasks_rates", "org_id", "due_date", "status", "last_submitted_date"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    chain_id: Mapped[UUID] = mapped_column(ForeignKey("chains.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    type: Mapped[TaskType]
    assignee_uid: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    assigned_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    due_date: Mapped[date]
    proof_required: Mapped[bool] = mapped_column(default=False)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.NEW)
    # A column, so that one index range holds the open (not done) tasks in due date order.
    is_done: Mapped[bool] = mapped_column(
        Computed("status IN ('approved', 'cancelled')", persisted=True)
    )
    # Set by a rejection and cleared by the next submission.
    reject_reason: Mapped[str | None]
    # The date of the latest submission in the organisation's time zone.
    last_submitted_date: Mapped[date | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)


class TaskEvent(Base):
    """One status transition. `id` comes from the client, which makes a replay detectable."""

    __tablename__ = "task_events"

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), index=True)
    actor_uid: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    status: Mapped[TaskStatus]
    reason: Mapped[str | None]
    note: Mapped[str | None]
    attachment_ids: Mapped[list[UUID]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]
