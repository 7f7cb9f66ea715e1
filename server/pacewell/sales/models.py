import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.models import Base, CreatedAt, PrimaryKey


class SalesEntry(Base):
    """An amount sold. A voided entry stays as history and counts towards no total."""

    __tablename__ = "sales_entries"
    __table_args__ = (
        CheckConstraint("value >= 0", name="value_not_negative"),
        Index(None, "plan_id", "date", "created_at", "id"),
        Index(None, "store_id", "plan_id", "date"),
    )

    id: Mapped[PrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    date: Mapped[datetime.date]
    value: Mapped[Decimal]
    entered_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    is_voided: Mapped[bool] = mapped_column(default=False)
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
