import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacewell.imports.models import ImportMode
from pacewell.imports.schemas import ColumnChoice, FileOut, Question, RowsOut, UploadForm
from pacewell.imports.spreadsheet.dates import DateOrder
from pacewell.imports.spreadsheet.numbers import DecimalSeparator
from pacewell.schemas import ApiModel, Number


class SalesUploadForm(UploadForm):
    id: UUID | None = Field(default=None, description="Makes a repeated commit a no-op")
    store_column: ColumnChoice = None
    date_column: ColumnChoice = None
    value_column: ColumnChoice = None
    product_column: ColumnChoice = None
    included_products: list[Annotated[str, Field(max_length=2**20)]] | None = Field(
        default=None,
        max_length=1000,
        description="A value can hold several names, one per line, since a form has 1,000 fields",
    )
    include_all_products: bool = False
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    mode: ImportMode | None = None


class ProductOut(ApiModel):
    name: str
    row_count: int
    is_included: bool


class DateExample(ApiModel):
    """A date from the file that depends on the order, with its value under each."""

    text: str
    day_first: datetime.date | None
    month_first: datetime.date | None


class NumberExample(ApiModel):
    """An amount from the file that depends on the separator, with its value under each."""

    text: str
    with_point: Number | None
    with_comma: Number | None


class SalesReading(ApiModel):
    """The choices under which the rows are read. An open choice is null."""

    store_column: str | None
    date_column: str | None
    value_column: str | None
    product_column: str | None
    products: list[ProductOut] = Field(default_factory=list)
    date_order: DateOrder | None = None
    date_example: DateExample | None = None
    decimal_separator: DecimalSeparator | None = None
    number_example: NumberExample | None = None

    def get_columns(self) -> dict[str, str | None]:
        return {
            "store": self.store_column,
            "date": self.date_column,
            "value": self.value_column,
            "product": self.product_column,
        }


class SalesOutcome(ApiModel):
    """The effect on the plan under one mode. Counts are of figures: one per store and day."""

    new_count: int
    replaced_count: int
    added_count: int = Field(description="Figures added on top of earlier ones")
    unchanged_count: int
    overlap_sum: Number = Field(description="The sum afterwards where the plan had figures")
    actual: Number
    fulfilment_percent: Number


class SalesSummary(ApiModel):
    first_date: datetime.date | None
    last_date: datetime.date | None
    store_count: int
    overlap_count: int = Field(description="The file's figures for which the plan has entries")
    overlap_sum_before: Number
    actual_before: Number
    fulfilment_percent_before: Number
    by_default: SalesOutcome | None = Field(description="Null if the commit requires a mode")
    if_replaced: SalesOutcome
    if_added: SalesOutcome


class SalesPreview(SalesReading):
    file: FileOut
    questions: list[Question]
    # Null until the questions about reading the file are answered.
    rows: RowsOut | None
    summary: SalesSummary | None


class SalesImportOut(ApiModel):
    id: UUID
    plan_id: UUID
    file_name: str
    mode: ImportMode
    first_date: datetime.date
    last_date: datetime.date
    store_count: int
    entry_count: int
    replaced_count: int
    skipped_row_count: int
    actual_change: Number
    uploaded_by_name: str
    created_at: datetime.datetime
    undone_at: datetime.datetime | None
    is_latest: bool = Field(description="The newest upload that has not been undone")


class SalesImportResult(ApiModel):
    upload: SalesImportOut | None = Field(description="Null if the file changed nothing")
