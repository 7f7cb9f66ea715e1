from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given
from hypothesis import strategies as st

from pacewell.imports.spreadsheet.numbers import detect_decimal_separator, parse_number


@pytest.mark.parametrize(
    ("text", "separator", "expected"),
    [
        ("12", ".", "12"),
        (" 12.5 ", ".", "12.5"),
        ("12,5", ",", "12.5"),
        (".5", ".", "0.5"),
        ("1,234,567.5", ".", "1234567.5"),
        ("1.234,50", ",", "1234.5"),
        ("1\u202f234,5", ",", "1234.5"),
        ("1'234.5", ".", "1234.5"),
        ("12,34,567", ".", "1234567"),
        ("£1,234.50", ".", "1234.5"),
        ("$.50", ".", "0.5"),
        ("12,50 €", ",", "12.5"),
        ("EUR 12,50", ",", "12.5"),
        ("R$ 12,50", ",", "12.5"),
        ("5 uds.", ",", "5"),
        ("-£5", ".", "-5"),
        ("£-5", ".", "-5"),
        ("(5.25)", ".", "-5.25"),
        ("5-", ".", "-5"),
        ("\u22125", ".", "-5"),
        ("1.2345E+03", ".", "1234.5"),
        ("\uff11\uff0e\uff12", ".", "1.2"),
    ],
)
def test_number_is_parsed(text, separator, expected):
    assert parse_number(text, separator) == Decimal(expected)


@pytest.mark.parametrize(
    "text",
    ["", "-", ".", "n/a", "#REF!", "NaN", "12,5", "0,500", "5%", "5k", "1 2", "5 € 300", "1_000"],
)
def test_malformed_number_is_rejected(text):
    assert parse_number(text, ".") is None


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["3.000", "1.234,50"], ","),
        (["3.000", "1.5"], "."),
        (["0.125"], "."),
        (["3.000"], None),
        (["1,234", "7"], None),
        (["12,5", "3.5"], None),
    ],
)
def test_column_values_decide_the_separator(cells, expected):
    assert detect_decimal_separator(cells).value == expected


@given(
    amount=st.decimals(min_value=-(10**12), max_value=10**12, places=2),
    currency=st.sampled_from(["EUR", "GBP", "USD", "MXN"]),
    notation=st.sampled_from([("en_GB", "."), ("es_MX", "."), ("es_ES", ","), ("fr_FR", ",")]),
)
def test_locale_formatted_amount_round_trips(amount, currency, notation):
    locale, separator = notation
    text = format_currency(amount, currency, "#,##0.00 ¤¤", locale=locale)

    assert parse_number(text, separator) == amount


@given(st.text() | st.text("0123456789.,'() -+eE€$\u0663²"), st.sampled_from(".,"))
def test_any_text_gives_a_finite_number_or_none(text, separator):
    number = parse_number(text, separator)

    assert number is None or number.is_finite()
