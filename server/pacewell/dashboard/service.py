from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.scope import select_chains
from pacewell.dashboard.schemas import DashboardOut
from pacewell.messages.read_state import count_unread_messages
from pacewell.plans.models import PlanStatus, build_status_expression
from pacewell.plans.progress import ProgressStatus
from pacewell.plans.reads import build_plan_out, select_plan_rows
from pacewell.plans.schemas import PlanOut
from pacewell.tasks.queries import count_tasks
from pacewell.tasks.schemas import TaskCountFilter

MAX_PLAN_COUNT = 200


def read_dashboard(session: Session, caller: Caller) -> DashboardOut:
    today = caller.today
    rows = session.execute(
        select_plan_rows(caller, today).where(build_status_expression(today) == PlanStatus.ACTIVE)
    ).all()
    plans = sorted((build_plan_out(row, today) for row in rows), key=_build_urgency_key)
    task_counts = count_tasks(session, caller, TaskCountFilter())
    return DashboardOut(
        today=today,
        has_chains=bool(plans or session.scalar(select(select_chains(caller).exists()))),
        plans=plans[:MAX_PLAN_COUNT],
        active_plan_count=len(plans),
        on_track_plan_count=sum(plan.is_on_track for plan in plans),
        open_task_count=task_counts.open_count,
        overdue_task_count=task_counts.overdue_count,
        unread_message_count=count_unread_messages(session, caller),
    )


def _build_urgency_key(plan: PlanOut) -> tuple[bool, Decimal, str, int]:
    """Order by the gap to pace as a share of the target, so that all metrics compare.

    A plan that is reached, missed or not started has no pace to recover, and comes last.
    """
    is_running = plan.progress_status in (ProgressStatus.BEHIND, ProgressStatus.ON_TRACK)
    return not is_running, plan.variance_from_expected / plan.target, plan.product, plan.id.int
