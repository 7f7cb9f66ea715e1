from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, and_, case, literal
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.clock import get_now
from pacewell.models import Base, CreatedAt, PrimaryKey


class Metric(StrEnum):
    UNITS = "units"
    REVENUE = "revenue"


class PlanStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    CLOSED = "closed"


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (
        CheckConstraint("target > 0", name="target_positive"),
        CheckConstraint("end_date >= start_date", name="period_ordered"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    chain_id: Mapped[UUID] = mapped_column(ForeignKey("chains.id"), index=True)
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    product: Mapped[str]
    metric: Mapped[Metric]
    target: Mapped[Decimal]
    currency: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # The last day on which the plan accepts entries: `end_date`, unless it was reopened.
    close_date: Mapped[date]
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.DRAFT)
    # `update_totals` maintains these two. `has_entries` stays true after the last entry is voided.
    actual: Mapped[Decimal] = mapped_column(default=Decimal(0))
    has_entries: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    # The time of the last edit or status change. Sales do not move it.
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    def get_status(self, today: date) -> PlanStatus:
        """Return the effective status, which does not wait for the closing job."""
        if self.status == PlanStatus.ACTIVE and today > self.close_date:
            return PlanStatus.CLOSED
        return self.status


def build_status_expression(today: date) -> ColumnElement[PlanStatus]:
    """Return the SQL form of `Plan.get_status`."""
    is_expired = and_(Plan.status == PlanStatus.ACTIVE, Plan.close_date < today)
    return case((is_expired, literal(PlanStatus.CLOSED, Plan.status.type)), else_=Plan.status)
