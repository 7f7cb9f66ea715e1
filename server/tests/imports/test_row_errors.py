import pytest
from sqlalchemy import select

from pacewell.chains.models import Store
from tests.support.api_client import get_error
from tests.support.factories import create_chain, create_store
from tests.support.import_factories import (
    HEADER,
    get_row_errors,
    post_sales,
    preview_sales,
    upload_sales,
)
from tests.support.plan_factories import create_plan, fetch_plan

VALID_FILE = f"{HEADER}12,2027-03-01,5\n"


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("0931,2027-03-02,5", "unknown_store"),
        ("Total Pharmacy,2027-03-02,5", "unknown_store"),
        (",2027-03-02,5", "missing_store"),
        ("12,,5", "missing_date"),
        ("12,soon,5", "invalid_date"),
        ("12,n/a,n/a", "invalid_date"),
        ("12,2027-04-02,5", "date_outside_plan"),
        ("12,2027-03-02,", "missing_value"),
        ("12,2027-03-02,five", "invalid_value"),
        ("12,2027-03-02,£5", "money_for_units"),
        ("12,2027-03-02,-5", "negative_sum"),
        ("12,2027-03-02,1e99", "value_too_large"),
        ("12,2027-03-02,12,5", "extra_cells"),
    ],
)
def test_error_has_its_row_number_and_cause(manager, plan, row, expected_code):
    preview = preview_sales(manager, plan, f"{VALID_FILE}\n{row}\n")

    assert get_row_errors(preview) == [(4, expected_code)]


def test_amount_in_another_currency_is_an_error(session, manager, chain, plan):
    content = "Store,Date,Revenue\n12,2027-03-01,£5\n12,2027-03-02,$5\n"

    preview = preview_sales(manager, create_plan(session, chain, currency="GBP"), content)

    assert get_row_errors(preview) == [(3, "other_currency")]


def test_return_without_a_minus_sign_is_an_error(manager, plan):
    rows = "12,2027-03-01,Sale,9\n12,2027-03-01,Return,-1\n12,2027-03-01,Return,2\n"

    preview = preview_sales(manager, plan, f"Store,Date,Type,Units\n{rows}")

    assert get_row_errors(preview) == [(4, "unsigned_return")]


def test_unlabelled_subtotal_among_products_is_an_error(manager, plan):
    content = "Store,Date,Product,Units\n12,2027-03-01,Zinc,5\n12,2027-03-01,,5\n"

    assert get_row_errors(preview_sales(manager, plan, content)) == [(3, "missing_product")]


def test_second_table_does_not_hide_the_first(manager, plan):
    content = f"{VALID_FILE}Store,Date,Product,Units\n12,2027-03-02,Zinc,4\n"

    rows = preview_sales(manager, plan, content)["rows"]

    assert (rows["acceptedCount"], rows["invalidCount"]) == (1, 1)


def test_shift_into_a_blank_last_column_is_an_error(manager, plan):
    content = "Store,Date,Units,Notes\n12,2027-03-01,5,\n12,2027-03-02,1,234,\n"

    assert get_row_errors(preview_sales(manager, plan, content)) == [(3, "extra_cells")]


def test_name_shared_by_two_stores_is_an_error(session, manager, chain, plan):
    create_store(session, chain, name="york")

    preview = preview_sales(manager, plan, f"{HEADER}York,2027-03-01,5\n")

    assert get_row_errors(preview) == [(2, "ambiguous_store")]


def test_store_of_another_chain_is_unknown(session, manager, organisation, plan):
    create_store(session, create_chain(session, organisation), external_code="77")

    preview = preview_sales(manager, plan, f"{HEADER}77,2027-03-01,5\n")

    assert get_row_errors(preview) == [(2, "unknown_store")]


def test_store_plan_takes_only_its_store(session, manager, chain, plan):
    store_id = session.scalar(select(Store.id).filter_by(chain_id=chain.id, name="Leeds"))

    preview = preview_sales(manager, create_plan(session, chain, store_id=store_id), VALID_FILE)

    assert get_row_errors(preview) == [(2, "other_store")]


def test_rows_with_errors_block_the_commit(manager, plan):
    response = post_sales(manager, plan, f"{VALID_FILE}0931,2027-03-01,5\n")

    assert get_error(response) == (422, "upload_rows_invalid")


def test_skipped_row_takes_the_rest_of_its_store_and_day(manager, plan):
    content = f"{VALID_FILE}12,2027-03-02,7\n12,2027-03-02,x\n"

    upload_sales(manager, plan, content, skipInvalidRows=True)

    assert fetch_plan(manager, plan)["actual"] == 5


def test_file_with_no_valid_row_is_refused(manager, plan):
    response = post_sales(manager, plan, f"{HEADER}0931,2027-03-01,5\n", skipInvalidRows=True)

    assert get_error(response) == (422, "upload_no_rows")


def test_every_row_is_accounted_for(manager, plan):
    content = f"Report\n{VALID_FILE}\n12,2027-03-02,7\n12,2027-03-02,x\n0012,,\nTotal,,12\n"

    rows = preview_sales(manager, plan, content)["rows"]

    assert (rows["acceptedCount"], rows["invalidCount"], rows["skippedCount"]) == (1, 1, 2)
    assert rows["ignoredCounts"] == {"title": 1, "empty": 2, "total": 1}
