"""Compares a store file's rows with a chain's stores."""

from collections.abc import Hashable, Iterable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import uuid4

from pacewell.imports.row_report import RowIssue, RowReport, build_cell_error
from pacewell.imports.spreadsheet.cells import build_match_key, format_cell
from pacewell.imports.spreadsheet.row_labels import is_total_label
from pacewell.imports.spreadsheet.table import Record
from pacewell.imports.store_index import StoreDetails, StoreIndex
from pacewell.schemas import MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH


class StoreRow(NamedTuple):
    name: str
    code: str
    city: str
    address: str


@dataclass
class StoreChanges:
    new_stores: list[StoreDetails] = field(default_factory=list)
    updated_stores: list[StoreDetails] = field(default_factory=list)
    unchanged_count: int = 0


def read_store_rows(
    records: Iterable[Record], header: StoreRow, report: RowReport
) -> dict[int, StoreRow]:
    """Return the distinct, well-formed rows by row number, and report the others."""
    row_numbers: dict[StoreRow, int] = {}
    for record in records:
        row = StoreRow(*map(format_cell, record.cells))
        if not any(row):
            report.ignored_counts["empty"] += 1
        elif row == header:
            report.ignored_counts["title"] += 1
        elif _is_total_row(record, row):
            report.ignored_counts["total"] += 1
        elif row in row_numbers:
            report.ignored_counts["repeated"] += 1
        elif error := _check_row(record, row):
            report.errors[record.number] = error
        else:
            row_numbers[row] = record.number
    return {number: row for row, number in row_numbers.items()}


def compare_stores(
    rows: dict[int, StoreRow], stores: StoreIndex, report: RowReport
) -> StoreChanges:
    """A blank cell keeps the stored value, and a store that the file omits is left alone."""
    changes = StoreChanges()
    first_row_numbers: dict[Hashable, int] = {}
    for number, row in rows.items():
        matches = _find_matches(row, stores)
        if len(matches) > 1:
            report.errors[number] = build_cell_error("ambiguous_store", row.name)
            continue
        # A row without a code could mean any store of its name.
        name_key = ("name", build_match_key(row.name))
        own_key = ("code", build_match_key(row.code)) if row.code else name_key
        keys: list[Hashable] = [own_key, *(store.id for store in matches)]
        if other_row := next(filter(None, map(first_row_numbers.get, keys)), None):
            report.errors[number] = RowIssue("conflicting_store", {"otherRow": other_row})
            continue
        first_row_numbers.update(dict.fromkeys([*keys, name_key], number))

        report.accepted_count += 1
        if not matches:
            changes.new_stores.append(_apply_row(row, StoreDetails(uuid4(), "", None, "", "")))
        elif (updated_store := _apply_row(row, matches[0])) != matches[0]:
            changes.updated_stores.append(updated_store)
        else:
            changes.unchanged_count += 1
    return changes


def _is_total_row(record: Record, row: StoreRow) -> bool:
    if is_total_label(row.name):
        return True
    has_label = is_total_label(record.total_label) or is_total_label(row.code)
    return has_label and not any(map(str.isalpha, row.name))


def _check_row(record: Record, row: StoreRow) -> RowIssue | None:
    if record.has_extra_cells:
        return RowIssue("extra_cells")
    if not any(map(str.isalnum, row.name)):
        return RowIssue("missing_name")
    limits = (MAX_NAME_LENGTH, *[MAX_SHORT_TEXT_LENGTH] * 3)
    for text, limit in zip(row, limits, strict=True):
        if len(text) > limit:
            return build_cell_error("text_too_long", text, limit=limit)
    return None


def _find_matches(row: StoreRow, stores: StoreIndex) -> list[StoreDetails]:
    if not row.code:
        return stores.find_by_name(row.name)
    if store := stores.find_by_code(row.code):
        return [store]
    # A namesake with another code is another store.
    return [store for store in stores.find_by_name(row.name) if not store.external_code]


def _apply_row(row: StoreRow, store: StoreDetails) -> StoreDetails:
    return store._replace(
        name=row.name,
        external_code=store.external_code or row.code or None,
        city=row.city or store.city,
        address=row.address or store.address,
    )
