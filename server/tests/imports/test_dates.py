from datetime import date
from decimal import Decimal

import pytest
from babel.dates import format_date
from hypothesis import given
from hypothesis import strategies as st

from pacewell.imports.spreadsheet.dates import DATE_ORDERS, detect_date_order, parse_date

MARCH = (date(2027, 3, 1), date(2027, 3, 31))
WHOLE_YEAR = (date(2027, 1, 1), date(2027, 12, 31))


@pytest.mark.parametrize(
    "cell",
    [
        "2027-03-02",
        "2027/3/2",
        "20270302",
        "02/03/2027",
        "2.3.27",
        "02-Mar-27",
        "02MAR2027",
        "March 2nd, 2027",
        "2 de marzo de 2027",
        "mar, 2 mar 2027",
        "2027-03-02T23:59:59.999-06:00",
        "2/3/2027 11:30 p. m.",
        "46448",
        Decimal("46448.75"),
    ],
)
def test_date_is_parsed(cell):
    assert parse_date(cell, "day_first") == date(2027, 3, 2)


@pytest.mark.parametrize(
    "text", ["", "31/02/2027", "March 2027", "2 March", "1-7 March 2027", "week 9", "2027", "1/2/3"]
)
def test_malformed_date_is_rejected(text):
    assert parse_date(text, "day_first") is None


@pytest.mark.parametrize(
    ("cells", "period", "expected"),
    [
        (["02-03-2027", "15-03-2027"], WHOLE_YEAR, "day_first"),
        (["03/02/2027", "03/15/2027"], WHOLE_YEAR, "month_first"),
        (["03/02/2027"], MARCH, "month_first"),
        (["01/03/2027", "02/03/2027", "02/04/2027"], MARCH, "day_first"),
        (["02/03/2027"], WHOLE_YEAR, None),
        (["15/03/2027", "03/16/2027"], MARCH, None),
        (["03/04/2027", "05/04/2027", "06/04/2027"], MARCH, None),
    ],
)
def test_column_values_and_period_decide_the_order(cells, period, expected):
    assert detect_date_order(cells, *period).value == expected


@given(
    day=st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    style=st.sampled_from(["short", "medium", "long", "full"]),
    notation=st.sampled_from(
        [("en_GB", "day_first"), ("en_US", "month_first"), ("es_ES", "day_first")]
    ),
)
def test_locale_formatted_date_round_trips(day, style, notation):
    locale, order = notation

    assert parse_date(format_date(day, style, locale), order) == day


@given(
    st.text() | st.text("0123456789/-.: Tmar\u0663²") | st.decimals(-(10**9), 10**9),
    st.sampled_from(DATE_ORDERS),
)
def test_any_cell_gives_a_date_or_none(cell, order):
    assert isinstance(parse_date(cell, order), date | None)
