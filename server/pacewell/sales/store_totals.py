"""A plan's per-store table."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Row,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    false,
    func,
    or_,
    select,
    type_coerce,
)
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Store, StoreStatus
from pacewell.chains.scope import select_stores
from pacewell.pagination import fetch_page
from pacewell.plans.amounts import compute_percent
from pacewell.plans.models import Plan, PlanStatus
from pacewell.plans.scope import get_plan
from pacewell.sales.models import SalesEntry, StoreTotal
from pacewell.sales.schemas import StoreTotalFilter, StoreTotalOut, StoreTotalPage
from pacewell.text_search import build_natural_key, build_search_condition

RECENT_DAY_COUNT = 7


def list_store_totals(
    session: Session, caller: Caller, plan_id: UUID, query: StoreTotalFilter
) -> StoreTotalPage:
    plan = get_plan(session, caller, plan_id)
    table = _build_store_table(caller, plan)
    columns = table.c
    store_count, flagged_count = session.execute(
        select(func.count(), func.count().filter(columns.has_no_recent_figures)).select_from(table)
    ).one()

    statement = select(table)
    if query.has_no_recent_figures:
        statement = statement.where(columns.has_no_recent_figures)
    if query.search:
        searched_columns = (columns.store_name, columns.city, columns.external_code)
        statement = statement.where(build_search_condition(query.search, *searched_columns))
    is_descending = query.sort_by == "storeName" and query.sort_order == "desc"
    rows, cursor = fetch_page(
        session, statement, query, _build_sort_keys(table, query), is_descending=is_descending
    )
    return StoreTotalPage(
        items=[_build_store_total_out(plan, row) for row in rows],
        next_cursor=cursor,
        store_count=store_count,
        no_recent_figures_count=flagged_count,
    )


def _build_store_table(caller: Caller, plan: Plan) -> Subquery:
    """Select the plan's active stores, and its closed stores that have entries."""
    today = caller.today
    last_entry_date = _build_last_entry_date(plan, today)
    statement = (
        select_stores(caller)
        .with_only_columns(
            Store.id.label("store_id"),
            Store.name.label("store_name"),
            Store.city,
            Store.external_code,
            Store.status.label("store_status"),
            StoreTotal.value_sum.label("actual"),
            last_entry_date.label("last_entry_date"),
            _build_recency_flag(plan, today, last_entry_date).label("has_no_recent_figures"),
        )
        .outerjoin(StoreTotal, and_(StoreTotal.plan_id == plan.id, StoreTotal.store_id == Store.id))
        .where(
            Store.chain_id == plan.chain_id,
            or_(Store.status == StoreStatus.ACTIVE, StoreTotal.store_id.is_not(None)),
        )
    )
    if plan.store_id:
        statement = statement.where(Store.id == plan.store_id)
    return statement.subquery()


def _build_last_entry_date(plan: Plan, today: date) -> ColumnElement[date]:
    """Return a store's latest entry date up to `today`. Only a future entry costs a look-up."""
    latest_past_date = select(func.max(SalesEntry.date)).where(
        SalesEntry.store_id == Store.id,
        SalesEntry.plan_id == plan.id,
        SalesEntry.date <= today,
        ~SalesEntry.is_voided,
    )
    return case(
        (StoreTotal.last_entry_date > today, latest_past_date.scalar_subquery()),
        else_=StoreTotal.last_entry_date,
    )


def _build_recency_flag(
    plan: Plan, today: date, last_entry_date: ColumnElement[date]
) -> ColumnElement[bool]:
    """Flag the active stores with no entry in the last 7 days, once the plan has run that long."""
    first_recent_date = today - timedelta(days=RECENT_DAY_COUNT - 1)
    is_running = plan.status == PlanStatus.ACTIVE and today <= plan.end_date
    if not is_running or first_recent_date < plan.start_date:
        return false()
    return and_(
        Store.status == StoreStatus.ACTIVE,
        func.coalesce(last_entry_date < first_recent_date, True),
    )


def _build_sort_keys(
    table: Subquery, query: StoreTotalFilter
) -> Sequence[SQLColumnExpression[Any]]:
    """Order missing values last and ties by name, in both directions."""
    name_keys = [build_natural_key(table.c.store_name), table.c.store_id]
    if query.sort_by == "storeName":
        return name_keys
    number = (
        type_coerce(table.c.last_entry_date - date.min, Integer)
        if query.sort_by == "lastEntryDate"
        else table.c.actual
    )
    signed_number = -number if query.sort_order == "desc" else number
    return [number.is_(None), func.coalesce(signed_number, 0), *name_keys]


def _build_store_total_out(plan: Plan, row: Row[*tuple[Any, ...]]) -> StoreTotalOut:
    has_share = row.actual is not None and plan.actual > 0
    share_percent = compute_percent(row.actual, plan.actual) if has_share else None
    return StoreTotalOut(**row._asdict(), share_percent=share_percent)
