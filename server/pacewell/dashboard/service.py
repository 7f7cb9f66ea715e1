from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.scope import select_chains
from pacewell.dashboard.schemas import DashboardOut
from pacewell.messages.read_state import count_unread_messages
from pacewell.plans.models import PlanStatus, build_status_expression
from pacewell.plans.progress import Progress, ProgressStatus
from pacewell.plans.reads import build_plan_out, compute_row_progress, select_plan_rows
from pacewell.tasks.queries import count_tasks
from pacewell.tasks.schemas import TaskCountFilter

MAX_PLAN_COUNT = 50
ON_TRACK_STATUSES = (ProgressStatus.ON_TRACK, ProgressStatus.TARGET_REACHED)


def read_dashboard(session: Session, caller: Caller) -> DashboardOut:
    today = caller.today
    rows = session.execute(
        select_plan_rows(caller, today).where(build_status_expression(today) == PlanStatus.ACTIVE)
    ).all()
    progress_by_id = {row.id: compute_row_progress(row, today) for row in rows}
    ranked_rows = sorted(rows, key=lambda row: _build_urgency_key(row, progress_by_id[row.id]))
    task_counts = count_tasks(session, caller, TaskCountFilter())
    return DashboardOut(
        today=today,
        has_chains=bool(rows or session.scalar(select(select_chains(caller).exists()))),
        plans=[build_plan_out(row, today) for row in ranked_rows[:MAX_PLAN_COUNT]],
        active_plan_count=len(rows),
        on_track_plan_count=sum(
            progress.progress_status in ON_TRACK_STATUSES for progress in progress_by_id.values()
        ),
        open_task_count=task_counts.open_count,
        overdue_task_count=task_counts.overdue_count,
        unread_message_count=count_unread_messages(session, caller),
    )


def _build_urgency_key(
    plan: Row[*tuple[Any, ...]], progress: Progress
) -> tuple[bool, Decimal, str, UUID]:
    """Order by the gap to pace as a share of the target, so that all metrics compare.

    A plan that is reached, missed or not started has no pace to recover, and comes last.
    """
    is_running = progress.progress_status in (ProgressStatus.BEHIND, ProgressStatus.ON_TRACK)
    return not is_running, progress.variance_from_expected / plan.target, plan.product, plan.id
