"""Finds the table in a file: its sheet or delimiter, its header row and its data rows."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice
from statistics import median_low
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from pacewell.errors import ApiError
from pacewell.imports.spreadsheet.cells import Cell, Sheet, format_cell
from pacewell.imports.spreadsheet.csv_file import CodePage, open_csv
from pacewell.imports.spreadsheet.dates import DATE_ORDERS, parse_date
from pacewell.imports.spreadsheet.file_errors import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    MEGABYTE,
    build_limit_error,
    build_unreadable_error,
)
from pacewell.imports.spreadsheet.headers import HeaderRules, match_headers
from pacewell.imports.spreadsheet.numbers import parse_number
from pacewell.imports.spreadsheet.row_labels import contains_total_label, is_return_label
from pacewell.imports.spreadsheet.xlsx_file import open_xlsx

_SAMPLE_ROW_COUNT = 100
_MAX_HEADER_LENGTH = 100
_SHARED_CELL_COUNT = 10_000
_ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and password-protected .xlsx files.
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


class Record(NamedTuple):
    """The requested cells of a data row. `number` is the row number that a spreadsheet shows."""

    number: int
    cells: tuple[Cell, ...]
    # From the cells that were not requested. `total_label` is blank if none mentions a total.
    total_label: Cell
    has_return_label: bool
    # An unquoted delimiter inside a CSV value shifts the cells after it.
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    # Unique. A column without a header is named by its letter.
    column_names: list[str]
    title_row_count: int
    has_header: bool
    # The number of roles that the header names, then the number of filled columns.
    score: tuple[int, int]
    sample_rows: list[list[Cell]]

    def get_samples(self, column_name: str) -> list[str]:
        """Return the distinct values of a column in the first rows."""
        index = self.column_names.index(column_name)
        values = (format_cell(row[index]) for row in self.sample_rows if index < len(row))
        return list(dict.fromkeys(filter(None, values)))

    def read_records(self, column_names: Sequence[str | None]) -> Iterator[Record]:
        """Yield the non-empty data rows. The cell of a column named None is blank."""
        width = len(self.column_names)
        indexes = [self.column_names.index(name) if name else width for name in column_names]
        other_indexes = [index for index in range(width) if index not in indexes]
        blank_row: list[Cell] = [""] * (width + 1)
        can_shift = self.sheet.name is None and width < MAX_COLUMN_COUNT
        # A blank extra cell shows a shift only if the last column, such as notes, can be blank.
        usual_length = median_low([len(row) for row in self.sample_rows] or [width])
        max_length = max(width, usual_length) if width - 1 in other_indexes else MAX_COLUMN_COUNT
        numbered_rows = enumerate(self.sheet.read_rows(), start=1)
        # Stores, dates and products repeat, and one object for each saves memory.
        share_cell: Callable[[Cell], Cell] = lru_cache(_SHARED_CELL_COUNT)(lambda cell: cell)
        record_count = 0
        for number, row in islice(numbered_rows, self.title_row_count + self.has_header, None):
            if row.count("") == len(row):
                continue
            record_count += 1
            if record_count > MAX_ROW_COUNT:
                raise build_limit_error("file_over_row_limit", MAX_ROW_COUNT)
            padded_row = row[:width] + blank_row
            cells = tuple([share_cell(padded_row[index]) for index in indexes])
            other_cells = [padded_row[index] for index in other_indexes]
            yield Record(
                number,
                cells,
                next(filter(contains_total_label, other_cells), ""),
                any(map(is_return_label, other_cells)),
                can_shift and (len(row) > max_length or any(row[width:])),
            )

    def has_dates_as_headers(self) -> bool:
        """Return whether half of the first row is dates, as in a table with a column per day."""
        first_row = self.column_names if self.has_header else self.sample_rows[0]
        texts = list(filter(None, map(format_cell, first_row)))
        # Such headers often omit the year: "01-Mar".
        date_count = sum(_is_date(text) or _is_date(f"{text} 2000") for text in texts)
        return date_count >= max(3, len(texts) / 2)


def find_tables(content: bytes, code_page: CodePage, rules: HeaderRules) -> list[Table]:
    """Return a CSV file's table, or the table of each worksheet, the likeliest first."""
    sheets = _open_sheets(content, code_page)
    tables = [table for sheet in sheets if (table := _find_table(sheet, rules))]
    if not tables:
        # A malformed first row leaves no table; reading it again raises its own error.
        for sheet in sheets:
            next(sheet.read_rows(), None)
        raise build_unreadable_error("file_empty")
    tables.sort(key=lambda table: table.score, reverse=True)
    if tables[0].sheet.name is None:
        return tables[:1]
    return [table for table in tables if table.sample_rows] or tables[:1]


def _open_sheets(content: bytes, code_page: CodePage) -> list[Sheet]:
    if len(content) > MAX_FILE_BYTES:
        raise build_limit_error("file_over_size_limit", MAX_FILE_BYTES // MEGABYTE)
    if content.startswith(_OLE_SIGNATURE):
        is_encrypted = "EncryptedPackage".encode("utf-16-le") in content
        raise build_unreadable_error("file_encrypted" if is_encrypted else "file_old_excel")
    if content.startswith(_ZIP_SIGNATURE):
        return open_xlsx(content)
    return open_csv(content, code_page)


def _find_table(sheet: Sheet, rules: HeaderRules) -> Table | None:
    rows: list[list[Cell]] = []
    # Quotes are malformed under a wrong delimiter. In the chosen table, `read_records` raises.
    with suppress(ApiError):
        rows.extend(row[:MAX_COLUMN_COUNT] for row in islice(sheet.read_rows(), _SAMPLE_ROW_COUNT))
    texts = [[format_cell(cell)[:_MAX_HEADER_LENGTH] for cell in row] for row in rows]
    filled_counts = [sum(map(bool, row)) for row in texts]
    if not any(filled_counts):
        return None

    role_counts = [_count_roles(row, rules) for row in texts]
    role_count = max(role_counts)
    if role_count >= 2:
        start_index = role_counts.index(role_count)
    else:
        # The header is unknown or absent. Title rows fill fewer cells than a table does.
        minimum_count = min(3, max(filled_counts))
        start_index = next(i for i, count in enumerate(filled_counts) if count >= minimum_count)
        role_count = 0

    has_header = not _has_figure(texts[start_index])
    headers = texts[start_index] if has_header else [""] * len(texts[start_index])
    return Table(
        sheet=sheet,
        column_names=_name_columns(headers),
        title_row_count=start_index,
        has_header=has_header,
        score=(role_count, filled_counts[start_index]),
        sample_rows=[row for row in rows[start_index + has_header :] if any(row)],
    )


def _count_roles(row: list[str], rules: HeaderRules) -> int:
    if _has_figure(row):
        return 0
    # "Store: All" is one of a report's parameters, not a header.
    roles = match_headers([cell for cell in row if ": " not in cell], rules).keys()
    # A later header with the optional product must not turn the rows above it into titles.
    return len(roles - {"product"})


def _has_figure(row: list[str]) -> bool:
    """Return whether `row` holds data rather than headers: mostly numbers, or a date."""
    cells = list(filter(None, row))
    number_count = sum(parse_number(cell, ".") is not None for cell in cells)
    return any(map(_is_date, cells)) or number_count * 4 > len(cells)


def _is_date(cell: Cell) -> bool:
    return any(parse_date(cell, order) for order in DATE_ORDERS)


def _name_columns(headers: list[str]) -> list[str]:
    names: list[str] = []
    for number, header in enumerate(headers, start=1):
        letter = get_column_letter(number)
        name = header or letter
        while name in names:
            name = f"{name} ({letter})"
        names.append(name)
    return names
