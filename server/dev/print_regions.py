"""Prints the app's countries and currencies, from the Unicode CLDR data in Babel.

Hermes has no Intl.DisplayNames, and the app's lists must match what the server accepts.
"""

import json
from typing import get_args

from babel import Locale
from babel.numbers import get_currency_precision, get_territory_currencies

from pacewell.organisations.schemas import COUNTRIES
from pacewell.schemas import Language

LOCALES = {language: Locale(language) for language in get_args(Language)}


def capitalize(name: str) -> str:
    return name[0].upper() + name[1:]


countries = {
    code: {language: locale.territories[code] for language, locale in LOCALES.items()}
    | {"currency": get_territory_currencies(code)[0]}
    for code in sorted(COUNTRIES)
    if code.isalpha() and get_territory_currencies(code)
}
currencies = {
    code: {name: capitalize(locale.currencies.get(code, code)) for name, locale in LOCALES.items()}
    | {"decimals": get_currency_precision(code)}
    for code in sorted(
        {code for country in countries for code in get_territory_currencies(country)}
    )
}
print(json.dumps({"countries": countries, "currencies": currencies}, ensure_ascii=False))
