"""Keeps the totals tables and the plan's `actual` equal to the sum of the entries."""

import datetime
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pacewell.plans.changes import publish_plan_change
from pacewell.plans.models import Plan
from pacewell.sales.models import DailyTotal, SalesEntry, StoreTotal


class TotalsDelta(NamedTuple):
    """One entry's effect. `entry_count` is 1 when added, -1 when voided, 0 when corrected."""

    store_id: UUID
    date: datetime.date
    value: Decimal
    entry_count: int


def update_totals(session: Session, plan: Plan, deltas: Sequence[TotalsDelta]) -> None:
    """Apply `deltas` to the totals of `plan`, and announce the change.

    Call it after writing the entries, in their transaction, with `plan` from `lock_plan`.
    """
    if not deltas:
        return
    deltas_by_date: dict[datetime.date, list[TotalsDelta]] = defaultdict(list)
    deltas_by_store: dict[UUID, list[TotalsDelta]] = defaultdict(list)
    for delta in deltas:
        deltas_by_date[delta.date].append(delta)
        deltas_by_store[delta.store_id].append(delta)
    _upsert_daily_totals(session, plan, deltas_by_date)
    _upsert_store_totals(session, plan, deltas_by_store)

    reduced_store_ids = {delta.store_id for delta in deltas if delta.entry_count < 0}
    if reduced_store_ids:
        _delete_empty_totals(session, plan)
        _recompute_last_entry_dates(session, plan, reduced_store_ids)

    plan.actual += sum(delta.value for delta in deltas)
    plan.has_entries = True
    publish_plan_change(session, plan)


def _sum_deltas(deltas: list[TotalsDelta]) -> dict[str, object]:
    return {
        "value_sum": sum(delta.value for delta in deltas),
        "entry_count": sum(delta.entry_count for delta in deltas),
    }


def _upsert_daily_totals(
    session: Session, plan: Plan, deltas_by_date: dict[datetime.date, list[TotalsDelta]]
) -> None:
    statement = insert(DailyTotal)
    upsert = statement.on_conflict_do_update(
        index_elements=[DailyTotal.plan_id, DailyTotal.date],
        set_={
            "value_sum": DailyTotal.value_sum + statement.excluded.value_sum,
            "entry_count": DailyTotal.entry_count + statement.excluded.entry_count,
        },
    )
    rows = [
        {"plan_id": plan.id, "date": date, **_sum_deltas(deltas)}
        for date, deltas in deltas_by_date.items()
    ]
    session.execute(upsert, rows)


def _upsert_store_totals(
    session: Session, plan: Plan, deltas_by_store: dict[UUID, list[TotalsDelta]]
) -> None:
    statement = insert(StoreTotal)
    upsert = statement.on_conflict_do_update(
        index_elements=[StoreTotal.plan_id, StoreTotal.store_id],
        set_={
            "value_sum": StoreTotal.value_sum + statement.excluded.value_sum,
            "entry_count": StoreTotal.entry_count + statement.excluded.entry_count,
            "last_entry_date": func.greatest(
                StoreTotal.last_entry_date, statement.excluded.last_entry_date
            ),
        },
    )
    rows = [
        {
            "plan_id": plan.id,
            "store_id": store_id,
            "last_entry_date": max(delta.date for delta in deltas),
            **_sum_deltas(deltas),
        }
        for store_id, deltas in deltas_by_store.items()
    ]
    session.execute(upsert, rows)


def _delete_empty_totals(session: Session, plan: Plan) -> None:
    for model in (DailyTotal, StoreTotal):
        session.execute(delete(model).where(model.plan_id == plan.id, model.entry_count == 0))


def _recompute_last_entry_dates(session: Session, plan: Plan, store_ids: set[UUID]) -> None:
    last_entry_date = select(func.max(SalesEntry.date)).where(
        SalesEntry.store_id == StoreTotal.store_id,
        SalesEntry.plan_id == plan.id,
        ~SalesEntry.is_voided,
    )
    session.execute(
        update(StoreTotal)
        .where(StoreTotal.plan_id == plan.id, StoreTotal.store_id.in_(store_ids))
        .values(last_entry_date=last_entry_date.scalar_subquery())
        .execution_options(synchronize_session=False)
    )
