"""Parses dates as people write them, in English or Spanish."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal
from functools import lru_cache
from typing import Literal

from babel.dates import get_day_names, get_month_names

from pacewell.imports.spreadsheet.cells import Cell, format_cell, remove_accents
from pacewell.imports.spreadsheet.column_format import ColumnFormat, find_proven_formats

DateOrder = Literal["day_first", "month_first"]
DATE_ORDERS: tuple[DateOrder, ...] = ("day_first", "month_first")

_NAME_STYLES: list[tuple[Literal["wide", "abbreviated"], str]] = [
    ("wide", "en"),
    ("abbreviated", "en"),
    ("wide", "es"),
    ("abbreviated", "es"),
]
_MONTH_NUMBERS = {
    name.lower(): number
    for width, locale in _NAME_STYLES
    for number, name in get_month_names(width, locale=locale).items()
}
_IGNORED_WORDS = {"st", "nd", "rd", "th", "of", "de", "del"} | {
    remove_accents(name).lower()
    for width, locale in _NAME_STYLES
    for name in get_day_names(width, locale=locale).values()
}
# The day is the one written, so a time of day and its zone are dropped.
_TIME_PATTERN = re.compile(
    r"(?:t|,? )\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.? ?m\.?)?"
    r" ?(?:z|utc|gmt)? ?(?:[-+]\d\d:?(?:\d\d)?)?$"
)
_DATE_CHARACTERS = re.compile(r"[-–/.,' a-z0-9]{5,60}")
_COMPACT_PATTERN = re.compile(r"(20\d\d)(\d\d)(\d\d)")
# A date cell that lost its format shows its serial number: days since the epoch.
_SERIAL_PATTERN = re.compile(r"([3-7]\d{4})(?:[.,]\d+)?")
_SERIAL_EPOCH = date(1899, 12, 30)


def parse_date(cell: Cell, order: DateOrder) -> date | None:
    """Return the date in `cell`, or None. `order` applies to forms such as 02/03/2027."""
    if not isinstance(cell, str | Decimal):
        return cell
    text = _TIME_PATTERN.sub("", remove_accents(format_cell(cell)).lower())
    return _parse_day(text, order) if _DATE_CHARACTERS.fullmatch(text) else None


# A till's export has a different time on each row, but few days.
@lru_cache(maxsize=4096)
def _parse_day(text: str, order: DateOrder) -> date | None:
    if serial := _SERIAL_PATTERN.fullmatch(text):
        return _SERIAL_EPOCH + timedelta(days=int(serial[1]))
    if compact := _COMPACT_PATTERN.fullmatch(text):
        return _build_date(*compact.groups())

    numbers = re.findall(r"\d+", text)
    words = re.findall(r"[a-z]+", text)
    if any(word not in _MONTH_NUMBERS and word not in _IGNORED_WORDS for word in words):
        return None
    months = [_MONTH_NUMBERS[word] for word in words if word in _MONTH_NUMBERS]
    if months and len(numbers) == 2:
        day, year = reversed(numbers) if len(numbers[0]) == 4 else numbers
        # "mar" is also Tuesday in Spanish, and a weekday precedes the month.
        return _build_date(year, str(months[-1]), day)
    if len(numbers) == 3 and not months:
        return _order_numbers(numbers, order)
    return None


def detect_date_order(
    cells: Iterable[Cell], start_date: date, end_date: date
) -> ColumnFormat[DateOrder]:
    """Return the one order that the column's `cells` and the plan's period allow, if any."""
    proven, ambiguous = find_proven_formats(cells, DATE_ORDERS, parse_date)
    examples = [*ambiguous, *proven.values()]
    if not examples:
        return ColumnFormat("day_first")
    if proven:
        return ColumnFormat(next(iter(proven)) if len(proven) == 1 else None, examples[0])

    def count_dates_in_period(order: DateOrder) -> int:
        days = (parse_date(cell, order) for cell in ambiguous)
        return sum(day is not None and start_date <= day <= end_date for day in days)

    (worse_count, _), (better_count, better_order) = sorted(
        (count_dates_in_period(order), order) for order in DATE_ORDERS
    )
    fits_alone = worse_count < better_count == len(ambiguous)
    fits_mostly = worse_count == 0 and better_count > len(ambiguous) / 2
    return ColumnFormat(better_order if fits_alone or fits_mostly else None, examples[0])


def _order_numbers(numbers: list[str], order: DateOrder) -> date | None:
    first, second, third = numbers
    if len(first) == 4:
        return _build_date(first, second, third)
    if order == "day_first":
        return _build_date(third, second, first)
    return _build_date(third, first, second)


def _build_date(year: str, month: str, day: str) -> date | None:
    if len(year) not in (2, 4) or len(month) > 2 or len(day) > 2:
        return None
    try:
        return date(int(year if len(year) == 4 else f"20{year}"), int(month), int(day))
    except ValueError:
        return None
