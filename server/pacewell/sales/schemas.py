import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pacewell.chains.models import StoreStatus
from pacewell.pagination import Page, PageRequest
from pacewell.plans.amounts import MAX_AMOUNT
from pacewell.plans.models import Metric
from pacewell.sales.models import RevisionAction
from pacewell.schemas import ApiModel, CalendarDate, Number, ShortText

EntryValue = Annotated[Number, Field(ge=0, le=int(MAX_AMOUNT))]


class EntryCreate(ApiModel):
    id: UUID | None = Field(default=None, description="Client-generated; makes a replay harmless")
    store_id: UUID
    date: CalendarDate
    value: EntryValue


class EntryCorrection(ApiModel):
    value: EntryValue
    expected_value: EntryValue | None = Field(
        default=None, description="The `value` of the copy that was edited"
    )


class EntryFilter(PageRequest):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    include_voided: bool = False


class PlanEntryFilter(EntryFilter):
    store_id: UUID | None = None


class EntryOut(ApiModel):
    id: UUID
    plan_id: UUID
    product: str
    metric: Metric
    currency: str | None
    store_id: UUID
    store_name: str
    date: datetime.date
    value: Number
    entered_by: UUID
    author_name: str
    source: Literal["manual", "upload"]
    is_corrected: bool
    is_voided: bool
    can_edit: bool
    created_at: datetime.datetime


class RevisionOut(ApiModel):
    action: RevisionAction
    previous_value: Number
    changed_by: UUID
    author_name: str
    created_at: datetime.datetime


class EntryDetailOut(EntryOut):
    history: list[RevisionOut] = Field(description="The latest 200 changes, newest first")


class DailyTotalFilter(ApiModel):
    store_id: UUID | None = None


class DailyTotalOut(ApiModel):
    date: datetime.date
    value: Number
    entry_count: int


class DailyTotalsOut(ApiModel):
    items: list[DailyTotalOut] = Field(description="By date; a day with no entries is absent")


class StoreTotalFilter(PageRequest):
    search: ShortText = ""
    has_no_recent_figures: bool = Field(default=False, description="Only the flagged stores")
    sort_by: Literal["storeName", "actual", "sharePercent", "lastEntryDate"] = "actual"
    sort_order: Literal["asc", "desc"] = "desc"


class StoreTotalOut(ApiModel):
    store_id: UUID
    store_name: str
    city: str
    external_code: str | None
    store_status: StoreStatus
    actual: Number | None = Field(description="Null for a store with no entries")
    share_percent: Number | None
    last_entry_date: datetime.date | None
    has_no_recent_figures: bool


class StoreTotalPage(Page[StoreTotalOut]):
    """The counts cover the whole plan, whatever the search and filter."""

    store_count: int
    no_recent_figures_count: int
