"""Parses amounts as people write them."""

import re
from collections.abc import Iterable
from decimal import Decimal
from typing import Literal

from pacewell.imports.spreadsheet.cells import Cell, format_cell
from pacewell.imports.spreadsheet.column_format import ColumnFormat, find_proven_formats
from pacewell.imports.spreadsheet.currencies import LABEL_PATTERN

DecimalSeparator = Literal[".", ","]
DECIMAL_SEPARATORS: tuple[DecimalSeparator, ...] = (".", ",")

# -1, and the accounting forms (1) and 1-.
_NEGATIVE_PATTERN = re.compile(r"[-\u2212–](.*)|\((.*)\)|(.*)-")


def _compile_number_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    group = f"[{group_separator} '’]"
    grouped = rf"[1-9]\d{{0,2}}(?:{group}\d{{3}})+"
    if group_separator == ",":
        # India's 12,34,567.
        grouped += r"|[1-9]\d?(?:,\d\d)+,\d{3}"
    return re.compile(
        rf"\+?(?=[{decimal_separator}]?\d)(?:(?P<digits>\d*)|(?P<grouped>{grouped}))"
        rf"(?:[{decimal_separator}](?P<fraction>\d*))?(?P<exponent>[eE][-+]?\d\d?)?"
    )


_NUMBER_PATTERNS = {".": _compile_number_pattern(".", ","), ",": _compile_number_pattern(",", ".")}
_MAX_TEXT_LENGTH = 60
# Full-width digits need no mapping: both `re` and `Decimal` accept them.
_FULL_WIDTH_MARKS = str.maketrans("\uff0e\uff0c\uff0d", ".,-")


def parse_number(cell: Cell, decimal_separator: DecimalSeparator) -> Decimal | None:
    """Return the amount in `cell`, or None if it has none under `decimal_separator`."""
    if isinstance(cell, Decimal):
        return cell if cell.is_finite() else None
    if not isinstance(cell, str) or len(cell) > _MAX_TEXT_LENGTH:
        return None
    number = _parse_unsigned(cell, decimal_separator)
    return number if number is not None else _parse_labelled(cell, decimal_separator)


def detect_decimal_separator(cells: Iterable[Cell]) -> ColumnFormat[DecimalSeparator]:
    """Return the one separator that the column's `cells` allow, if there is one."""
    proven, ambiguous = find_proven_formats(cells, DECIMAL_SEPARATORS, parse_number)
    examples = [*ambiguous, *proven.values()]
    if not examples:
        return ColumnFormat(".")
    return ColumnFormat(next(iter(proven)) if len(proven) == 1 else None, examples[0])


def _parse_labelled(cell: str, decimal_separator: DecimalSeparator) -> Decimal | None:
    """Parse an amount that may have a sign, a currency or a unit."""
    text = format_cell(cell).translate(_FULL_WIDTH_MARKS)
    # The placeholder keeps "5 € 300" from becoming one number.
    text = LABEL_PATTERN.sub("¤", text, count=1).strip("¤ '")
    negative = _NEGATIVE_PATTERN.fullmatch(text)
    if negative is None:
        return _parse_unsigned(text, decimal_separator)
    magnitude = _parse_unsigned("".join(negative.groups("")).strip("¤ "), decimal_separator)
    return None if magnitude is None else -magnitude


def _parse_unsigned(text: str, decimal_separator: DecimalSeparator) -> Decimal | None:
    match = _NUMBER_PATTERNS[decimal_separator].fullmatch(text)
    if match is None:
        return None
    digits, grouped, fraction, exponent = match.groups("")
    if grouped:
        digits = "".join(filter(str.isdecimal, grouped))
    return Decimal(f"{digits}.{fraction}{exponent}")
