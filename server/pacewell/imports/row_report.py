"""Accounts for every row of a file."""

import heapq
from collections import Counter
from dataclasses import dataclass, field
from typing import Literal

from pacewell.imports.schemas import RowErrorOut, RowsOut
from pacewell.imports.spreadsheet.table import Record, Table

IgnoreReason = Literal["empty", "title", "total", "other_product", "repeated"]

MAX_LISTED_ERROR_COUNT = 200
_MAX_QUOTED_LENGTH = 60

_MESSAGES = {
    "extra_cells": "This row has more cells than the header. A value may need quotation marks.",
    "missing_store": "The store is blank.",
    "unknown_store": "This chain has no store with the code or name {text}.",
    "ambiguous_store": "Several stores are called {text}. Use the store's code.",
    "other_store": "This plan doesn't cover the store {text}.",
    "missing_product": "The product is blank.",
    "missing_date": "The date is blank.",
    "invalid_date": "{text} isn't a date.",
    "date_outside_plan": "{date} is outside this plan, which runs from {startDate} to {endDate}.",
    "missing_value": "The figure is blank. Enter 0 if nothing was sold.",
    "invalid_value": "{text} isn't a number.",
    "other_currency": "{text} isn't an amount in {currency}, the plan's currency.",
    "money_for_units": "{text} is money, but this plan counts units.",
    "unsigned_return": "This row is a return. Give its figure a minus sign.",
    "value_too_large": "The figure for this store and day is too large.",
    "negative_sum": "Returns exceed sales for this store and day.",
    "missing_name": "The store's name is blank.",
    "text_too_long": "{text}… is longer than {limit} characters.",
    "conflicting_store": "Row {otherRow} has the same store with different details.",
}


@dataclass(frozen=True, slots=True)
class RowIssue:
    code: str
    params: dict[str, object] = field(default_factory=dict)


@dataclass
class RowReport:
    accepted_count: int = 0
    # Valid rows that share a store and day with an invalid one.
    withheld_count: int = 0
    ignored_counts: Counter[IgnoreReason] = field(default_factory=Counter)
    errors: dict[int, RowIssue] = field(default_factory=dict)

    def build_schema(self) -> RowsOut:
        listed_rows = heapq.nsmallest(MAX_LISTED_ERROR_COUNT, self.errors)
        return RowsOut(
            accepted_count=self.accepted_count,
            ignored_counts={reason: n for reason, n in self.ignored_counts.items() if n},
            invalid_count=len(self.errors),
            skipped_count=len(self.errors) + self.withheld_count,
            errors=[_build_error_schema(row, self.errors[row]) for row in listed_rows],
        )


def start_report(table: Table, records: list[Record]) -> RowReport:
    """Return a report of the rows that `table` left out of its `records`."""
    report = RowReport()
    report.ignored_counts["title"] = table.title_row_count
    if records:
        data_row_count = records[-1].number - table.title_row_count - table.has_header
        report.ignored_counts["empty"] = data_row_count - len(records)
    return report


def build_cell_error(code: str, text: str, **params: object) -> RowIssue:
    """Return an error that quotes the start of a cell's `text`."""
    return RowIssue(code, {"text": text[:_MAX_QUOTED_LENGTH], **params})


def _build_error_schema(row: int, error: RowIssue) -> RowErrorOut:
    message = _MESSAGES[error.code].format(**error.params)
    return RowErrorOut(row=row, code=error.code, message=message, params=error.params)
