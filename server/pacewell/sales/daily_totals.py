"""The series behind a plan's chart."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.scope import get_store
from pacewell.plans.models import Plan
from pacewell.plans.scope import get_plan
from pacewell.sales.models import DailyTotal, SalesEntry
from pacewell.sales.schemas import DailyTotalFilter, DailyTotalOut, DailyTotalsOut


def list_daily_totals(
    session: Session, caller: Caller, plan_id: UUID, query: DailyTotalFilter
) -> DailyTotalsOut:
    """Return the whole series, which the length of a plan bounds."""
    plan = get_plan(session, caller, plan_id)
    if query.store_id:
        statement = _select_store_days(plan, get_store(session, caller, query.store_id).id)
    else:
        statement = _select_plan_days(plan)
    return DailyTotalsOut(
        items=[
            DailyTotalOut(date=date, value=value, entry_count=entry_count)
            for date, value, entry_count in session.execute(statement).all()
        ]
    )


def _select_plan_days(plan: Plan) -> Select[*tuple[Any, ...]]:
    return (
        select(DailyTotal.date, DailyTotal.value_sum, DailyTotal.entry_count)
        .where(DailyTotal.plan_id == plan.id)
        .order_by(DailyTotal.date)
    )


def _select_store_days(plan: Plan, store_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(SalesEntry.date, func.sum(SalesEntry.value), func.count())
        .where(
            SalesEntry.store_id == store_id,
            SalesEntry.plan_id == plan.id,
            # Implied by the plan; it narrows the scan of the store's index.
            SalesEntry.date.between(plan.start_date, plan.end_date),
            ~SalesEntry.is_voided,
        )
        .group_by(SalesEntry.date)
        .order_by(SalesEntry.date)
    )
