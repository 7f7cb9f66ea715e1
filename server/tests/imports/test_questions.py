"""What the preview asks, and how the answers are used."""

from datetime import date

import pytest

from tests.support.factories import create_chain
from tests.support.import_factories import (
    HEADER,
    build_xlsx,
    get_row_errors,
    post_sales,
    preview_sales,
    upload_sales,
)
from tests.support.plan_factories import create_plan, fetch_plan

PRODUCT_FILE = "Store,Date,Product,Units\n12,2027-03-01,Zinc,5\n12,2027-03-01,Colgate Total,7\n"
GERMAN_FILE = "Filiale,Datum,Menge\n12,2027-03-01,5\n"
GERMAN_COLUMNS = {"storeColumn": "Filiale", "dateColumn": "Datum", "valueColumn": "Menge"}
TWO_SHEETS = build_xlsx(
    Week9=[["Store", "Date", "Units"], ["12", "2027-03-01", 5]],
    Week10=[["Store", "Date", "Units"], ["12", "2027-03-08", 7]],
)
SALES_AND_STOCK_SHEETS = build_xlsx(
    Sales=[["Store", "Date", "Units"], ["12", "2027-03-01", 5]],
    Stock=[["Store", "Date", "Product", "Units"], ["12", "2027-03-01", "Zinc", 90]],
)
# A file, the answer to its question, and the plan's actual afterwards.
CASES = [
    ("decimal_separator", f"{HEADER}12,2027-03-01,3.000\n", {"decimalSeparator": ","}, 3000),
    ("date_order", f"{HEADER}12,02/03/2027,5\n", {"dateOrder": "month_first"}, 5),
    ("products", PRODUCT_FILE, {"includedProducts": ["Colgate Total"]}, 7),
    ("products", PRODUCT_FILE, {"includedProducts": "Zinc\r\nColgate Total"}, 12),
    ("products", PRODUCT_FILE, {"includedProducts": ["ZINC", "colgate total"]}, 12),
    ("products", PRODUCT_FILE, {"includeAllProducts": True}, 12),
    ("products", PRODUCT_FILE, {"omittedColumns": "product"}, 12),
    ("columns", GERMAN_FILE, GERMAN_COLUMNS, 5),
    (
        "columns",
        "12,2027-03-01,5\n",
        {"storeColumn": "A", "dateColumn": "B", "valueColumn": "C"},
        5,
    ),
    ("columns", "Store,Date,Net qty,Gross qty\n12,2027-03-01,5,6\n", {"valueColumn": "Net qty"}, 5),
    ("sheet", TWO_SHEETS, {"sheetName": "Week10"}, 7),
    ("sheet", SALES_AND_STOCK_SHEETS, {"sheetName": "Sales"}, 5),
]
for_each_case = pytest.mark.parametrize(
    ("question", "content", "answer", "expected_actual"), CASES, ids=[case[0] for case in CASES]
)


@pytest.fixture
def long_plan(session, chain, plan):
    return create_plan(session, chain, start_date=date(2027, 1, 1))


@for_each_case
def test_commit_is_refused_until_the_question_is_answered(
    manager, long_plan, question, content, answer, expected_actual
):
    assert preview_sales(manager, long_plan, content)["questions"] == [question]
    refusal = post_sales(manager, long_plan, content)
    assert (refusal.status_code, refusal.json()["params"]) == (422, {"question": question})

    upload_sales(manager, long_plan, content, **answer)

    assert fetch_plan(manager, long_plan)["actual"] == expected_actual


def test_question_shows_both_readings_of_a_value(manager, plan):
    preview = preview_sales(manager, plan, f"{HEADER}12,2027-03-01,3.000\n")

    assert preview["numberExample"] == {"text": "3.000", "withPoint": 3, "withComma": 3000}


def test_columns_come_with_sample_values(manager, plan):
    columns = preview_sales(manager, plan, PRODUCT_FILE)["file"]["columns"]

    assert columns[2] == {"name": "Product", "samples": ["Zinc", "Colgate Total"]}


@pytest.mark.parametrize(("currency", "expected"), [(None, "Items"), ("GBP", "Cost")])
def test_value_column_follows_the_plans_metric(session, manager, chain, currency, expected):
    plan = create_plan(session, chain, currency=currency)

    preview = preview_sales(manager, plan, "Site,Date,Unit price,Items,Cost\n1,2027-03-01,2,3,6\n")

    assert preview["valueColumn"] == expected


@pytest.mark.parametrize(("currency", "expected"), [(None, None), ("GBP", "Sales (£)")])
def test_value_column_in_another_currency_is_not_proposed(
    session, manager, chain, currency, expected
):
    plan = create_plan(session, chain, currency=currency)

    preview = preview_sales(manager, plan, "Store,Date,Sales USD,Sales (£)\n1,2027-03-01,4,3\n")

    assert preview["valueColumn"] == expected


@pytest.mark.parametrize("header", ["% of units", "Units LY", "Sales value", "Unit", "Qty ordered"])
def test_misleading_header_is_not_proposed_for_units(manager, plan, header):
    preview = preview_sales(manager, plan, f"Store,Date,{header}\n12,2027-03-01,5\n")

    assert preview["valueColumn"] is None


def test_product_description_is_preferred_to_its_code(manager, plan):
    content = "Tienda;Fecha;Cód. artículo;Descripción;Uds.\n12;2027-03-01;712345;Zinc;5\n"

    assert preview_sales(manager, plan, content)["productColumn"] == "Descripción"


def test_included_products_require_a_product_column(manager, plan):
    content = "Store,Date,Line,Units\n12,2027-03-01,Zinc,5\n12,2027-03-01,Iron,7\n"

    preview = preview_sales(manager, plan, content, includedProducts="Zinc")

    assert preview["questions"] == ["columns"]


def test_store_column_is_the_one_that_matches_the_chains_stores(manager, plan):
    content = "Store ID,Store name,Date,Units\n9001,York,2027-03-01,5\n"

    assert preview_sales(manager, plan, content)["storeColumn"] == "Store name"


def test_chosen_columns_are_remembered_for_the_chain(session, manager, chain, plan):
    upload_sales(manager, plan, GERMAN_FILE, **GERMAN_COLUMNS)

    assert preview_sales(manager, create_plan(session, chain), GERMAN_FILE)["questions"] == []


def test_chosen_columns_are_not_applied_to_another_chain(session, manager, organisation, plan):
    upload_sales(manager, plan, GERMAN_FILE, **GERMAN_COLUMNS)
    other_plan = create_plan(session, create_chain(session, organisation))

    assert preview_sales(manager, other_plan, GERMAN_FILE)["questions"] == ["columns"]


def test_unknown_column_is_refused(manager, plan):
    response = post_sales(manager, plan, PRODUCT_FILE, valueColumn="Packs")

    assert response.json()["code"] == "upload_column_invalid"


def test_total_of_other_products_is_not_counted(manager, plan):
    content = f"{PRODUCT_FILE}12,2027-03-02,Iron,9\n12,2027-03-02,Total,9\n"

    upload_sales(manager, plan, content, includedProducts="Zinc")

    assert fetch_plan(manager, plan)["actual"] == 5


def test_product_for_all_ages_is_not_a_total(manager, plan):
    content = "Store,Date,Product,Ages,Units\n12,2027-03-01,Zinc,All,5\n12,2027-03-01,Iron,18+,7\n"

    upload_sales(manager, plan, content, includeAllProducts=True)

    assert fetch_plan(manager, plan)["actual"] == 12


def test_errors_of_other_products_are_ignored(manager, plan):
    content = f"{PRODUCT_FILE}999,2027-03-01,Iron,x\n"

    preview = preview_sales(manager, plan, content, includedProducts="Zinc")

    assert get_row_errors(preview) == []
    assert preview["rows"]["ignoredCounts"] == {"other_product": 2}
