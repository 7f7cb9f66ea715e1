from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from babel import Locale
from pydantic import AfterValidator, StringConstraints

from pacewell.schemas import ApiModel, Name, UpdateModel, declare_omittable

TIME_ZONES = available_timezones() - {"localtime"}
# CLDR also lists groupings and placeholders, which are not ISO 3166-1 countries.
COUNTRIES = Locale("en").territories.keys() - {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}


def _validate_country(country: str) -> str:
    if country not in COUNTRIES:
        raise ValueError("expected an ISO 3166-1 country code, such as GB")
    return country


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("expected an IANA time zone, such as Europe/London")
    return time_zone


Country = Annotated[
    str,
    StringConstraints(to_upper=True, min_length=2, max_length=2),
    AfterValidator(_validate_country),
]
TimeZone = Annotated[str, StringConstraints(max_length=64), AfterValidator(_validate_time_zone)]


class OrganisationCreate(ApiModel):
    name: Name
    country: Country
    time_zone: TimeZone


class OrganisationUpdate(UpdateModel):
    name: Name = declare_omittable()
    time_zone: TimeZone = declare_omittable()


class OrganisationOut(ApiModel):
    id: UUID
    name: str
    type: Literal["supplier"] = "supplier"
    country: str
    time_zone: str
    created_at: datetime
