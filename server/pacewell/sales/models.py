import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.models import Base, CreatedAt, PrimaryKey


class SalesEntry(Base):
    """An amount sold. A voided entry stays as history and counts towards no total."""

    __tablename__ = "sales_entries"
    __table_args__ = (
        CheckConstraint("value >= 0", name="value_not_negative"),
        Index(None, "plan_id", "date", "created_at", "id"),
        Index(None, "store_id", "date", "plan_id"),
        Index(None, "import_id", postgresql_where=text("import_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    date: Mapped[datetime.date]
    value: Mapped[Decimal]
    entered_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The spreadsheet upload that added the entry; null for a typed one.
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales_imports.id"))
    is_voided: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class RevisionAction(StrEnum):
    CORRECTED = "corrected"
    VOIDED = "voided"
    # Voided by an upload that has figures for the same store and day.
    REPLACED = "replaced"
    # Counted again, because the upload that replaced it was undone.
    RESTORED = "restored"


class EntryRevision(Base):
    """One change to an entry. `id` orders an entry's revisions."""

    __tablename__ = "sales_entry_revisions"
    __table_args__ = (Index(None, "import_id", postgresql_where=text("import_id IS NOT NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("sales_entries.id"), index=True)
    action: Mapped[RevisionAction]
    previous_value: Mapped[Decimal]
    changed_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The upload whose commit or undo made the change; null for a change by hand.
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales_imports.id"))
    created_at: Mapped[CreatedAt]


class DailyTotal(Base):
    """The sum of a plan's entries on one day. The row is deleted at `entry_count` 0."""

    __tablename__ = "plan_daily_totals"

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    value_sum: Mapped[Decimal]
    entry_count: Mapped[int]


class StoreTotal(Base):
    """The sum of a plan's entries in one store. The row is deleted at `entry_count` 0."""

    __tablename__ = "plan_store_totals"

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    value_sum: Mapped[Decimal]
    entry_count: Mapped[int]
    # Can lie in the future.
    last_entry_date: Mapped[datetime.date]
