from tests.support.api_client import get_error
from tests.support.import_factories import build_xlsx, post_sales, replace_xlsx_markup


def test_workbook_that_declares_an_entity_is_refused(manager, plan):
    """Fails if defusedxml is not installed, which nothing else would notice."""
    workbook = build_xlsx(Sales=[["Store", "Date", "Units"], ["12", "2027-03-01", 5]])
    declaration = b'<!DOCTYPE worksheet [<!ENTITY code "12">]>'
    content = replace_xlsx_markup(workbook, b"<worksheet", declaration + b"<worksheet")

    assert get_error(post_sales(manager, plan, content)) == (422, "file_damaged")
