"""Recognises the currency or unit that is written beside an amount."""

import re
from contextlib import suppress
from functools import lru_cache

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol, list_currencies

_SIGN = r"[A-Z]{0,3}[$£¥€\u20a0-\u20c0]"
_CODE = "|".join(sorted(list_currencies()))
_UNIT_WORD = r"(?i:units?|unidad(?:es)?|uds?|pcs|packs?)"
_CURRENCIES_BY_WORD = {"euro": "EUR", "euros": "EUR", "lei": "RON"}
_HEADER_LABEL_PATTERN = re.compile(rf"{_SIGN}|(?<![A-Za-z])(?:{_CODE})(?![A-Za-z])")

LABEL_PATTERN = re.compile(
    rf"(?:{_SIGN}|S/|Bs|kr|zł|Kč|Ft|lei|(?i:euros?)|{_UNIT_WORD})(?:\.(?!\d))?|{_CODE}"
)


def contradicts_currency(amount: str, currency: str | None) -> bool:
    """Return whether the label of `amount` rules out `currency`, which is None for units."""
    # Most amounts have no label, and this test is much faster than the search.
    if amount[:1].isdigit() and amount[-1].isdigit():
        return False
    match = LABEL_PATTERN.search(amount)
    return match is not None and not _is_label_of(match[0].removesuffix("."), currency)


def header_contradicts_currency(header: str, currency: str | None) -> bool:
    match = _HEADER_LABEL_PATTERN.search(header)
    return match is not None and not _is_label_of(match[0], currency)


@lru_cache(maxsize=256)
def _is_label_of(label: str, currency: str | None) -> bool:
    is_unit = re.fullmatch(_UNIT_WORD, label) is not None
    if currency is None or is_unit:
        return currency is None and is_unit
    if _CURRENCIES_BY_WORD.get(label.lower(), label) == currency:
        return True
    symbols = _list_symbols(currency)
    # Letters before a sign name the country: MX$ and $ can be Mexican pesos, but US$ cannot.
    prefix, sign = label[:-1], label[-1]
    if re.fullmatch(_SIGN, label) and currency.startswith(prefix[:2]):
        return any(sign in symbol for symbol in symbols)
    return label in symbols


def _list_symbols(currency: str) -> list[str]:
    """Return the symbols of `currency` in English and in its own country."""
    locales = [Locale("en")]
    # An ISO 4217 code starts with its country's code, if it has one country.
    with suppress(UnknownLocaleError):
        locales.append(Locale.parse(f"und_{currency[:2]}"))
    return [get_currency_symbol(currency, locale).removesuffix(".") for locale in locales]
