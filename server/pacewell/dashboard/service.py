from datetime import date
from typing import Any

from sqlalchemy import Integer, Select, and_, func, or_, select, type_coerce
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.scope import select_chains
from pacewell.dashboard.schemas import DashboardOut
from pacewell.messages.read_state import count_unread_messages
from pacewell.plans.models import Plan, PlanStatus, build_status_expression
from pacewell.plans.reads import build_plan_out, select_plan_rows
from pacewell.tasks.queries import count_tasks
from pacewell.tasks.schemas import TaskCountFilter

MAX_PLAN_COUNT = 50


def read_dashboard(session: Session, caller: Caller) -> DashboardOut:
    today = caller.today
    rows = session.execute(_select_ranked_plans(caller, today).limit(MAX_PLAN_COUNT)).all()
    task_counts = count_tasks(session, caller, TaskCountFilter())
    return DashboardOut(
        today=today,
        has_chains=bool(rows or session.scalar(select(select_chains(caller).exists()))),
        plans=[build_plan_out(row, today) for row in rows],
        active_plan_count=rows[0].active_plan_count if rows else 0,
        on_track_plan_count=rows[0].on_track_plan_count if rows else 0,
        not_started_plan_count=rows[0].not_started_plan_count if rows else 0,
        open_task_count=task_counts.open_count,
        overdue_task_count=task_counts.overdue_count,
        unread_message_count=count_unread_messages(session, caller),
    )


def _select_ranked_plans(caller: Caller, today: date) -> Select[*tuple[Any, ...]]:
    """Select the active plans, furthest behind first. Each row has the counts over all of them.

    This restates the statuses of `compute_progress` in SQL, so that only listed plans are loaded.
    The gap to pace is a share of the target, so that all metrics compare. A plan that is reached,
    missed or not started has no pace to recover, and comes last.
    """
    total_days = type_coerce(Plan.end_date - Plan.start_date, Integer) + 1
    days_since_start = type_coerce(today - Plan.start_date, Integer) + 1
    elapsed_days = func.least(func.greatest(days_since_start, 0), total_days)
    scaled_variance = Plan.actual * total_days - Plan.target * elapsed_days
    is_running = and_(Plan.actual < Plan.target, Plan.start_date <= today, Plan.end_date >= today)
    is_on_track = or_(Plan.actual >= Plan.target, and_(is_running, scaled_variance >= 0))
    is_not_started = and_(Plan.actual < Plan.target, Plan.start_date > today)
    return (
        select_plan_rows(caller, today)
        .add_columns(
            func.count().over().label("active_plan_count"),
            func.count().filter(is_on_track).over().label("on_track_plan_count"),
            func.count().filter(is_not_started).over().label("not_started_plan_count"),
        )
        .where(build_status_expression(today) == PlanStatus.ACTIVE)
        .order_by(~is_running, scaled_variance / (Plan.target * total_days), Plan.product, Plan.id)
    )
