from datetime import date
from uuid import UUID

from pydantic import Field

from pacewell.plans.models import Metric, PlanStatus
from pacewell.plans.progress import ProgressStatus
from pacewell.schemas import ApiModel, CalendarDate, Number


class StatisticsFilter(ApiModel):
    start_date: CalendarDate | None = Field(default=None, description="Default: this month's first")
    end_date: CalendarDate | None = Field(default=None, description="Default: this month's last")
    chain_id: UUID | None = None
    plan_id: UUID | None = Field(default=None, description="Takes precedence over `chainId`")


class FulfilmentRow(ApiModel):
    chain_id: UUID
    chain_name: str
    metric: Metric
    currency: str | None
    target: Number
    actual: Number
    period_value: Number | None = Field(description="Sales inside the period; null with no entries")
    fulfilment_percent: Number
    expected_percent: Number
    progress_status: ProgressStatus


class ChainStatistics(FulfilmentRow):
    """The plans of one chain, metric and currency, added together."""

    plan_count: int


class PlanStatistics(FulfilmentRow):
    id: UUID
    product: str
    status: PlanStatus
    store_id: UUID | None
    store_name: str | None
    start_date: date
    end_date: date
    elapsed_days: int
    total_days: int
    is_covered_by_chain_plan: bool = Field(
        default=False, description="If true, its chain's row leaves it out"
    )


class TaskStatistics(ApiModel):
    """The tasks that are due in the period and not cancelled."""

    task_count: int
    approved_count: int
    on_time_count: int
    completion_percent: Number | None
    on_time_percent: Number | None


class StatisticsOut(ApiModel):
    start_date: date
    end_date: date
    chains: list[ChainStatistics]
    plans: list[PlanStatistics]
    tasks: TaskStatistics
