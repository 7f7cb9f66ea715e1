from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from babel.numbers import list_currencies
from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from pacewell.pagination import PageRequest
from pacewell.plans.amounts import MAX_AMOUNT
from pacewell.plans.models import Metric, PlanStatus
from pacewell.plans.progress import ProgressStatus
from pacewell.schemas import (
    ApiModel,
    CalendarDate,
    Name,
    Number,
    ShortText,
    UpdateModel,
    declare_omittable,
)

CURRENCIES = list_currencies()


def _validate_currency(currency: str) -> str:
    if currency not in CURRENCIES:
        raise ValueError("expected an ISO 4217 currency code, such as EUR")
    return currency


Currency = Annotated[
    str,
    StringConstraints(to_upper=True, min_length=3, max_length=3),
    AfterValidator(_validate_currency),
]
Target = Annotated[Number, Field(gt=0, le=int(MAX_AMOUNT))]


class PlanCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Client-generated; makes a retry harmless")
    chain_id: UUID
    store_id: UUID | None = None
    product: Name
    metric: Metric
    target: Target
    currency: Currency | None = None
    start_date: CalendarDate
    end_date: CalendarDate


class PlanUpdate(UpdateModel):
    expected_updated_at: AwareDatetime | None = Field(
        default=None, exclude=True, description="The `updatedAt` of the copy that was edited"
    )
    chain_id: UUID = declare_omittable()
    store_id: UUID | None = declare_omittable()
    product: Name = declare_omittable()
    metric: Metric = declare_omittable()
    target: Target = declare_omittable()
    currency: Currency | None = declare_omittable()
    start_date: CalendarDate = declare_omittable()
    end_date: CalendarDate = declare_omittable()


class PlanStatusChange(ApiModel):
    status: Literal[PlanStatus.ACTIVE, PlanStatus.CLOSED]


class PlanFilter(PageRequest):
    search: ShortText = ""
    status: PlanStatus | None = None
    chain_id: UUID | None = None
    store_id: UUID | None = Field(default=None, description="Plans that cover this store")


class ProductFilter(PageRequest):
    search: ShortText = ""


class ProductOut(ApiModel):
    name: str


class PlanOut(ApiModel):
    id: UUID
    org_id: UUID
    chain_id: UUID
    chain_name: str
    store_id: UUID | None
    store_name: str | None
    product: str
    metric: Metric
    target: Number
    currency: str | None
    decimal_places: int
    start_date: date
    end_date: date
    close_date: date
    status: PlanStatus
    is_reopened: bool
    has_entries: bool
    updated_at: datetime

    actual: Number
    last_entry_date: date | None
    total_days: int
    elapsed_days: int
    remaining_days: int
    fulfilment_percent: Number
    expected_percent: Number
    is_on_track: bool
    progress_status: ProgressStatus | None
    daily_target: Number
    variance_from_expected: Number
    required_daily_value: Number | None
    average_daily_value: Number | None
    forecast_value: Number | None
    forecast_percent: Number | None
