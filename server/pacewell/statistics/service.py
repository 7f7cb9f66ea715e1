from calendar import monthrange
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain
from pacewell.chains.scope import get_chain
from pacewell.errors import RuleViolationError
from pacewell.members.models import Role
from pacewell.plans.amounts import compute_percent
from pacewell.plans.models import Plan, PlanStatus
from pacewell.plans.reads import compute_row_progress, select_plan_rows
from pacewell.plans.rules import require_valid_period
from pacewell.plans.scope import get_plan
from pacewell.sales.models import DailyTotal
from pacewell.statistics.fulfilment import build_chain_rows, mark_covered_plans
from pacewell.statistics.schemas import (
    PlanStatistics,
    StatisticsFilter,
    StatisticsOut,
    TaskStatistics,
)
from pacewell.tasks.models import Task, TaskStatus
from pacewell.tasks.scope import select_tasks
from pacewell.text_search import build_natural_key

MAX_PLAN_COUNT = 5000

Conditions = list[ColumnElement[bool]]


def read_statistics(session: Session, caller: Caller, query: StatisticsFilter) -> StatisticsOut:
    today = caller.today
    start_date = query.start_date or today.replace(day=1)
    end_date = query.end_date or today.replace(day=monthrange(today.year, today.month)[1])
    plan_conditions = [Plan.start_date <= end_date, Plan.end_date >= start_date]
    task_conditions: Conditions = [Task.due_date.between(start_date, end_date)]
    chain = get_chain(session, caller, query.chain_id) if query.chain_id else None
    if query.plan_id:
        plan = get_plan(session, caller, query.plan_id)
        plan_conditions = [Plan.id == plan.id]
        # Tasks belong to no plan: count those of the stores that the plan covers.
        task_conditions.append(
            Task.store_id == plan.store_id if plan.store_id else Task.chain_id == plan.chain_id
        )
    elif chain:
        plan_conditions.append(Plan.chain_id == chain.id)
        task_conditions.append(Task.chain_id == chain.id)
    caller.require_role(Role.MANAGER, Role.REP, Role.CHAIN_COORDINATOR)
    require_valid_period(start_date, end_date)

    plans = _fetch_plans(session, caller, plan_conditions, start_date, end_date)
    mark_covered_plans(plans)
    chains = build_chain_rows(plans, today)
    tasks = _count_tasks(session, caller, task_conditions)
    return StatisticsOut(
        start_date=start_date, end_date=end_date, chains=chains, plans=plans, tasks=tasks
    )


def _fetch_plans(
    session: Session, caller: Caller, conditions: Conditions, start_date: date, end_date: date
) -> list[PlanStatistics]:
    today = caller.today
    rows = session.execute(
        select_plan_rows(caller, today)
        .add_columns(_build_period_value(start_date, end_date).label("period_value"))
        .where(Plan.status != PlanStatus.DRAFT, *conditions)
        .order_by(
            build_natural_key(Chain.name),
            Plan.currency.nulls_first(),
            build_natural_key(Plan.product),
            Plan.start_date,
            Plan.id,
        )
        .limit(MAX_PLAN_COUNT + 1)
    ).all()
    if len(rows) > MAX_PLAN_COUNT:
        message = f"More than {MAX_PLAN_COUNT:,} plans match. Choose a chain or a shorter period."
        raise RuleViolationError("too_many_plans", message, max_count=MAX_PLAN_COUNT)
    return [
        PlanStatistics(**row._asdict(), **vars(compute_row_progress(row, today))) for row in rows
    ]


def _build_period_value(start_date: date, end_date: date) -> ColumnElement[Decimal]:
    """Return a plan's sales in the period. Days are summed only if some lie outside it."""
    days = select().where(DailyTotal.plan_id == Plan.id)
    first_date = days.add_columns(func.min(DailyTotal.date)).scalar_subquery()
    last_date = days.add_columns(func.max(DailyTotal.date)).scalar_subquery()
    period_sum = days.add_columns(func.sum(DailyTotal.value_sum)).where(
        DailyTotal.date.between(start_date, end_date)
    )
    is_inside_period = and_(first_date >= start_date, last_date <= end_date)
    return case((is_inside_period, Plan.actual), else_=period_sum.scalar_subquery())


def _count_tasks(session: Session, caller: Caller, conditions: Conditions) -> TaskStatistics:
    is_approved = Task.status == TaskStatus.APPROVED
    is_on_time = and_(is_approved, Task.last_submitted_date <= Task.due_date)
    task_count, approved_count, on_time_count = session.execute(
        select_tasks(caller)
        .with_only_columns(
            func.count(), func.count().filter(is_approved), func.count().filter(is_on_time)
        )
        .where(Task.status != TaskStatus.CANCELLED, *conditions)
    ).one()
    return TaskStatistics(
        task_count=task_count,
        approved_count=approved_count,
        on_time_count=on_time_count,
        completion_percent=compute_percent(approved_count, task_count) if task_count else None,
        on_time_percent=compute_percent(on_time_count, approved_count) if approved_count else None,
    )
