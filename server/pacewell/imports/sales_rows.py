"""Sums a sales file's rows into one figure per store and day."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from uuid import UUID

from pacewell.imports.row_report import IgnoreReason, RowIssue, RowReport, build_cell_error
from pacewell.imports.sales_schemas import SalesReading
from pacewell.imports.spreadsheet.cells import Cell, format_cell
from pacewell.imports.spreadsheet.currencies import contradicts_currency
from pacewell.imports.spreadsheet.dates import parse_date
from pacewell.imports.spreadsheet.numbers import parse_number
from pacewell.imports.spreadsheet.row_labels import (
    contains_total_label,
    is_total_label,
)
from pacewell.imports.spreadsheet.table import Record
from pacewell.imports.store_index import StoreIndex
from pacewell.plans.amounts import MAX_AMOUNT, get_decimal_places, round_amount
from pacewell.plans.models import Metric, Plan

StoreDay = tuple[UUID, date]
Figures = dict[StoreDay, Decimal]

# The order of a record's cells.
STORE_INDEX, DATE_INDEX, VALUE_INDEX, PRODUCT_INDEX = range(4)


@dataclass(frozen=True)
class PlanRules:
    """The fields of a plan that decide how a file is read."""

    chain_id: UUID
    store_id: UUID | None
    metric: Metric
    start_date: date
    end_date: date
    currency: str | None


def build_plan_rules(plan: Plan) -> PlanRules:
    return PlanRules(
        plan.chain_id, plan.store_id, plan.metric, plan.start_date, plan.end_date, plan.currency
    )


@dataclass(slots=True)
class RowSum:
    value: Decimal = Decimal(0)
    row_count: int = 0
    # The row on which an invalid sum is reported: the last return, else the first row.
    row_number: int = 0

    def add_row(self, row_number: int, value: Decimal) -> None:
        if value < 0 or self.row_count == 0:
            self.row_number = row_number
        self.value += value
        self.row_count += 1


class SalesRowReader:
    def __init__(
        self, plan: PlanRules, stores: StoreIndex, reading: SalesReading, report: RowReport
    ) -> None:
        self._plan = plan
        self._stores = stores
        self._reading = reading
        self._report = report

    def read_figures(self, records: list[Record]) -> Figures:
        """Return the valid figures, and account for each record in the report."""
        # A file repeats a few stores and dates on many rows.
        read_store, read_date = cache(self._read_store), cache(self._read_date)
        last_figure = next((r for r in reversed(records) if r.cells[VALUE_INDEX] != ""), None)
        row_sums: dict[StoreDay, RowSum] = defaultdict(RowSum)
        incomplete_keys: set[StoreDay] = set()

        for record in records:
            store_cell, date_cell, _, _ = record.cells
            store_id, day = read_store(store_cell), read_date(date_cell)
            if isinstance(store_id, UUID) and isinstance(day, date):
                value = self._check_shape(record) or self._read_value(record)
                if isinstance(value, Decimal):
                    row_sums[store_id, day].add_row(record.number, value)
                else:
                    incomplete_keys.add((store_id, day))
                    self._report.errors[record.number] = value
            elif reason := self._find_ignore_reason(record, is_last=record is last_figure):
                self._report.ignored_counts[reason] += 1
            else:
                results = (self._check_shape(record), store_id, day)
                self._report.errors[record.number] = next(
                    result for result in results if isinstance(result, RowIssue)
                )

        for key in incomplete_keys & row_sums.keys():
            self._report.withheld_count += row_sums.pop(key).row_count
        return self._round_sums(row_sums)

    def _round_sums(self, row_sums: dict[StoreDay, RowSum]) -> Figures:
        decimal_places = get_decimal_places(self._plan.currency)
        figures: Figures = {}
        for key, row_sum in row_sums.items():
            figure = round_amount(row_sum.value, decimal_places)
            if 0 <= figure <= MAX_AMOUNT:
                figures[key] = figure
                self._report.accepted_count += row_sum.row_count
            else:
                code = "negative_sum" if figure < 0 else "value_too_large"
                self._report.errors[row_sum.row_number] = RowIssue(code)
                self._report.withheld_count += row_sum.row_count - 1
        return figures

    def _check_shape(self, record: Record) -> RowIssue | None:
        if record.has_extra_cells:
            return RowIssue("extra_cells")
        # Among rows that name their product, one that names none may be a subtotal.
        if self._reading.products and not format_cell(record.cells[PRODUCT_INDEX]):
            return RowIssue("missing_product")
        return None

    def _read_store(self, cell: Cell) -> UUID | RowIssue:
        text = format_cell(cell)
        stores = self._stores.find_stores(cell)
        if not text:
            return RowIssue("missing_store")
        if len(stores) != 1:
            return build_cell_error("ambiguous_store" if stores else "unknown_store", text)
        if self._plan.store_id not in (None, stores[0].id):
            return build_cell_error("other_store", text)
        return stores[0].id

    def _read_date(self, cell: Cell) -> date | RowIssue:
        day = parse_date(cell, self._reading.date_order or "day_first")
        if day is None:
            text = format_cell(cell)
            return build_cell_error("invalid_date", text) if text else RowIssue("missing_date")
        start_date, end_date = self._plan.start_date, self._plan.end_date
        if not start_date <= day <= end_date:
            params: dict[str, object] = {"date": day, "startDate": start_date, "endDate": end_date}
            return RowIssue("date_outside_plan", params)
        return day

    def _read_value(self, record: Record) -> Decimal | RowIssue:
        cell = record.cells[VALUE_INDEX]
        value = parse_number(cell, self._reading.decimal_separator or ".")
        if value is None:
            text = format_cell(cell)
            return build_cell_error("invalid_value", text) if text else RowIssue("missing_value")
        if isinstance(cell, str) and contradicts_currency(cell, self._plan.currency):
            code = "other_currency" if self._plan.currency else "money_for_units"
            return build_cell_error(code, format_cell(cell), currency=self._plan.currency)
        if record.has_return_label and value > 0:
            return RowIssue("unsigned_return")
        return value if abs(value) <= MAX_AMOUNT else RowIssue("value_too_large")

    def _find_ignore_reason(self, record: Record, *, is_last: bool) -> IgnoreReason | None:
        """Return why a record without a valid store and date is no error, if it is not."""
        store_cell, date_cell, value_cell, _ = record.cells
        store_text, date_text, value_text = map(format_cell, (store_cell, date_cell, value_cell))
        has_number = any(character.isdigit() for character in value_text)
        has_date = any(character.isdigit() for character in date_text)

        if is_total_label(store_cell):
            return "total"
        if contains_total_label(date_cell) or (not has_date and contains_total_label(store_cell)):
            return "total"
        if not (date_text or value_text):
            return "empty"
        if self._stores.find_stores(store_cell):
            return None
        if not (store_text or value_text) or not (has_number or has_date):
            # A note, a repeated header, or a row of units under the header.
            return "title"
        return "total" if is_last and not (store_text or date_text) else None
