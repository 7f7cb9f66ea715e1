from datetime import date

from pydantic import Field

from pacewell.plans.schemas import PlanOut
from pacewell.schemas import ApiModel


class DashboardOut(ApiModel):
    today: date
    has_chains: bool
    plans: list[PlanOut] = Field(description="At most 50 active plans, furthest behind first")
    active_plan_count: int
    on_track_plan_count: int
    not_started_plan_count: int
    open_task_count: int
    overdue_task_count: int
    unread_message_count: int
