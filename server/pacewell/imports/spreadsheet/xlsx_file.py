"""Reads Excel workbooks."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime
from decimal import Decimal
from functools import partial
from io import BytesIO
from typing import IO, Any
from zipfile import ZipFile

from openpyxl import load_workbook

from pacewell.errors import ApiError
from pacewell.imports.spreadsheet.cells import Cell, Sheet
from pacewell.imports.spreadsheet.file_errors import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_UNZIPPED_BYTES,
    MEGABYTE,
    build_limit_error,
    build_unreadable_error,
)

_EXCEL_ROW_LIMIT = 1_048_576
_ZERO_PADDING_FORMAT = re.compile(r"(0{2,})(;.*)?")
# The start of a cell's value or inline text that is not empty.
_VALUE_ELEMENT = re.compile(rb"<[vt](?: [^/>]*)?>[^<]")


def open_xlsx(content: bytes) -> list[Sheet]:
    """Return the visible worksheets. A formula gives the result that was saved with it."""
    with _report_damage():
        _check_archive(ZipFile(BytesIO(content)))
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    return [
        Sheet(worksheet.title, partial(_read_rows, worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


@contextmanager
def _report_damage() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    # zipfile, the XML parser and openpyxl have no common exception type for malformed input.
    except Exception as cause:
        raise build_unreadable_error("file_damaged") from cause


def _check_archive(archive: ZipFile) -> None:
    # zipfile never unpacks more than a member's declared size.
    if sum(member.file_size for member in archive.infolist()) > MAX_UNZIPPED_BYTES:
        raise build_limit_error("file_over_unzipped_limit", MAX_UNZIPPED_BYTES // MEGABYTE)
    if not any(re.fullmatch(r"xl/[^/]+\.xml", name) for name in archive.namelist()):
        raise build_unreadable_error("file_not_spreadsheet")
    for name in archive.namelist():
        if name.startswith("xl/worksheets/") and name.endswith(".xml"):
            with archive.open(name) as sheet_xml:
                _check_row_count(sheet_xml)


def _check_row_count(sheet_xml: IO[bytes]) -> None:
    """Refuse an over-long sheet without parsing it, which takes seconds.

    The declared dimension can be wrong, so filled rows are counted in the markup. Markup that
    this misses, such as prefixed tags, meets the same limit in `Table.read_records`.
    """
    row_count, unfinished_row = 0, b""
    while chunk := sheet_xml.read(MEGABYTE):
        *rows, unfinished_row = (unfinished_row[-MEGABYTE:] + chunk).split(b"</row>")
        row_count += sum(1 for row in rows if _VALUE_ELEMENT.search(row))
        # One row is the header.
        if row_count > MAX_ROW_COUNT + 1:
            raise build_limit_error("file_over_row_limit", MAX_ROW_COUNT)


# openpyxl has no public types for read-only worksheets and cells, hence `Any`.
def _read_rows(worksheet: Any) -> Iterator[list[Cell]]:  # noqa: ANN401
    # Some exporters declare the dimension as A1, whatever the sheet holds.
    worksheet.reset_dimensions()
    with _report_damage():
        for row_number, row in enumerate(worksheet.iter_rows(), start=1):
            if row_number > _EXCEL_ROW_LIMIT:
                raise build_unreadable_error("file_damaged")
            yield [_convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]


def _convert_cell(cell: Any) -> Cell:  # noqa: ANN401
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, str | date):
        return value
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    if value % 1 != 0:
        # Excel keeps 15 significant digits; further ones are binary rounding error.
        return Decimal(f"{value:.15g}")
    padding = _ZERO_PADDING_FORMAT.fullmatch(cell.number_format)
    return str(int(value)).zfill(len(padding[1])) if padding else Decimal(int(value))
