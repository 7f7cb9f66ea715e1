"""Plans with their progress. Each list or plan takes one query."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Row, Select, case, func, or_, select, type_coerce
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain, Store
from pacewell.chains.scope import get_chain, get_store
from pacewell.errors import NotFoundError
from pacewell.pagination import Page, fetch_page
from pacewell.plans.amounts import get_decimal_places
from pacewell.plans.models import Plan, PlanStatus, build_status_expression
from pacewell.plans.progress import PlanFigures, Progress, compute_progress
from pacewell.plans.schemas import PlanFilter, PlanOut, ProductFilter, ProductOut
from pacewell.plans.scope import select_plans
from pacewell.sales.models import DailyTotal
from pacewell.text_search import build_natural_key, build_search_condition

STORED_COLUMNS = [column for column in Plan.__table__.columns if column.name != "status"]


def list_plans(session: Session, caller: Caller, query: PlanFilter) -> Page[PlanOut]:
    """List started, upcoming, draft, then closed plans; the latest start first in each group."""
    today = caller.today
    status = build_status_expression(today)
    statement = select_plan_rows(caller, today)
    if query.status:
        statement = statement.where(status == query.status)
    if query.chain_id:
        statement = statement.where(Plan.chain_id == get_chain(session, caller, query.chain_id).id)
    if query.store_id:
        store = get_store(session, caller, query.store_id)
        statement = statement.where(
            Plan.chain_id == store.chain_id, or_(Plan.store_id.is_(None), Plan.store_id == store.id)
        )
    if query.search:
        statement = statement.where(build_search_condition(query.search, Plan.product))

    status_rank = case(
        (status == PlanStatus.CLOSED, 3),
        (status == PlanStatus.DRAFT, 2),
        (Plan.start_date > today, 1),
        else_=0,
    )
    days_before_max_date = type_coerce(date.max - Plan.start_date, Integer)
    sort_keys = (status_rank, days_before_max_date, build_natural_key(Plan.product), Plan.id)
    rows, cursor = fetch_page(session, statement, query, sort_keys)
    return Page(items=[build_plan_out(row, today) for row in rows], next_cursor=cursor)


def read_plan(session: Session, caller: Caller, plan_id: UUID) -> PlanOut:
    today = caller.today
    row = session.execute(select_plan_rows(caller, today).where(Plan.id == plan_id)).one_or_none()
    if row is None:
        raise NotFoundError("plan")
    return build_plan_out(row, today)


def list_products(session: Session, caller: Caller, query: ProductFilter) -> Page[ProductOut]:
    """List the products of existing plans, one spelling for each."""
    product_key = func.lower(Plan.product)
    products = (
        select_plans(caller)
        .with_only_columns(func.mode().within_group(Plan.product).label("name"))
        .where(build_search_condition(query.search, Plan.product))
        .group_by(product_key)
        .subquery()
    )
    rows, cursor = fetch_page(
        session, select(products), query, [build_natural_key(products.c.name)]
    )
    return Page(items=[ProductOut.model_validate(row) for row in rows], next_cursor=cursor)


def select_plan_rows(caller: Caller, today: date) -> Select[*tuple[Any, ...]]:
    """Select the rows that `compute_row_progress` and `build_plan_out` take."""
    last_entry_date = select(func.max(DailyTotal.date)).where(
        DailyTotal.plan_id == Plan.id, DailyTotal.date <= today
    )
    future_value = select(func.coalesce(func.sum(DailyTotal.value_sum), 0)).where(
        DailyTotal.plan_id == Plan.id, DailyTotal.date > today
    )
    return (
        select_plans(caller)
        .with_only_columns(
            *STORED_COLUMNS,
            build_status_expression(today).label("status"),
            Chain.name.label("chain_name"),
            Store.name.label("store_name"),
            last_entry_date.scalar_subquery().label("last_entry_date"),
            future_value.scalar_subquery().label("future_value"),
        )
        .join(Chain, Chain.id == Plan.chain_id)
        .outerjoin(Store, Store.id == Plan.store_id)
    )


def compute_row_progress(row: Row[*tuple[Any, ...]], today: date) -> Progress:
    figures = PlanFigures(
        status=row.status,
        target=row.target,
        currency=row.currency,
        start_date=row.start_date,
        end_date=row.end_date,
        actual=row.actual,
        last_entry_date=row.last_entry_date,
        future_value=row.future_value,
    )
    return compute_progress(figures, today)


def build_plan_out(row: Row[*tuple[Any, ...]], today: date) -> PlanOut:
    return PlanOut(
        **row._asdict(),
        **vars(compute_row_progress(row, today)),
        decimal_places=get_decimal_places(row.currency),
        is_reopened=row.status == PlanStatus.ACTIVE and row.close_date > row.end_date,
    )
