import pytest
from babel.numbers import list_currencies

from pacewell.imports.spreadsheet.currencies import contradicts_currency


@pytest.mark.parametrize(
    ("amount", "currency"),
    [
        ("5", "GBP"),
        ("(5)", "GBP"),
        ("-£5", "GBP"),
        ("5 €", "EUR"),
        ("5 euros", "EUR"),
        ("EUR 5", "EUR"),
        ("$5", "MXN"),
        ("MX$5", "MXN"),
        ("US$5", "USD"),
        ("R$ 5", "BRL"),
        ("S/. 5", "PEN"),
        ("5 zł", "PLN"),
        ("5 kr.", "DKK"),
        ("5 ₽", "RUB"),
        ("5 uds.", None),
    ],
)
def test_label_fits_the_currency(amount, currency):
    assert not contradicts_currency(amount, currency)


@pytest.mark.parametrize(
    ("amount", "currency"),
    [("$5", "GBP"), ("5 USD", "MXN"), ("US$5", "MXN"), ("5 units", "EUR"), ("5 €", None)],
)
def test_label_contradicts_the_currency(amount, currency):
    assert contradicts_currency(amount, currency)


def test_euro_sign_contradicts_every_other_currency():
    currencies = [code for code in list_currencies() if not contradicts_currency("€5", code)]

    assert currencies == ["EUR"]
