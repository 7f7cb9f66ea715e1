"""Prints the app's countries, currencies and time zones, from the Unicode CLDR data in Babel.

Hermes has no Intl.DisplayNames, and the app's lists must match what the server accepts.
"""

import json
from typing import get_args
from zoneinfo import available_timezones

from babel import Locale
from babel.dates import get_timezone_location
from babel.numbers import get_currency_precision, get_territory_currencies

from pacewell.organisations.schemas import COUNTRIES
from pacewell.schemas import Language

LOCALES = {language: Locale(language) for language in get_args(Language)}
ZONE_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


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
# Only the names that differ from the zone's identifier, which the app shows otherwise.
cities = {
    language: {
        zone: city
        for zone in sorted(available_timezones())
        if zone.startswith(ZONE_AREAS)
        and (city := get_timezone_location(zone, locale, return_city=True))
        != zone.rpartition("/")[2].replace("_", " ")
    }
    for language, locale in LOCALES.items()
}
regions = {"countries": countries, "currencies": currencies, "cities": cities}
print(json.dumps(regions, ensure_ascii=False))
