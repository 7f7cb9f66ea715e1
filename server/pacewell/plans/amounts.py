"""The precision and range of targets and sales values."""

from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel.numbers import get_currency_precision

from pacewell.errors import RuleViolationError

MAX_AMOUNT = Decimal(10**12)
# Pharmacies sell split packs.
UNIT_DECIMAL_PLACES = 3


@cache
def get_decimal_places(currency: str | None) -> int:
    """Return the precision of amounts in `currency`, or of units when it is None."""
    return get_currency_precision(currency) if currency else UNIT_DECIMAL_PLACES


def round_amount(value: Decimal, decimal_places: int, rounding: str = ROUND_HALF_UP) -> Decimal:
    return value.quantize(Decimal(1).scaleb(-decimal_places), rounding)


def compute_percent(part: Decimal | int, whole: Decimal | int) -> Decimal:
    """Return `part` as a percentage of the non-zero `whole`, rounded half up to one decimal."""
    return round_amount(Decimal(part) * 100 / whole, 1)


def require_valid_precision(value: Decimal, currency: str | None, field: str) -> None:
    decimal_places = get_decimal_places(currency)
    if value != round_amount(value, decimal_places):
        raise RuleViolationError(
            "too_many_decimals",
            f"Use at most {decimal_places} decimals." if decimal_places else "Use a whole number.",
            field=field,
            decimal_places=decimal_places,
        )
