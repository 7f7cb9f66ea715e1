from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from pacewell.imports.spreadsheet.file_errors import (
    MAX_FILE_BYTES,
    MAX_LINE_LENGTH,
    MAX_ROW_COUNT,
    MAX_UNZIPPED_BYTES,
)
from tests.support.api_client import get_error
from tests.support.import_factories import HEADER, build_xlsx, post_sales, replace_xlsx_markup
from tests.support.plan_factories import fetch_plan

ROW = "12,2027-03-01,5\n"
OLE_HEADER = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504)


def build_zip(member_name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(member_name, content)
    return output.getvalue()


def build_long_xlsx(cell_xml):
    """Return a one-row table that is followed by `MAX_ROW_COUNT` rows of `cell_xml`."""
    content = build_xlsx(Sales=[["Store", "Date", "Units"], ["12", "2027-03-01", 5]])
    rows = f"<row>{cell_xml}</row>".encode() * MAX_ROW_COUNT
    return replace_xlsx_markup(content, b"</sheetData>", rows + b"</sheetData>")


def test_formatted_empty_rows_do_not_count_towards_the_limit(manager, plan):
    assert post_sales(manager, plan, build_long_xlsx('<c s="0"/>')).status_code == 201


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: "", (422, "file_empty")),
        (lambda: HEADER, (422, "file_empty")),
        (lambda: build_xlsx(Sales=[]), (422, "file_empty")),
        (lambda: build_xlsx(Sales=[["Store"]])[:-100], (422, "file_damaged")),
        (lambda: build_zip("xl/workbook.xml", "<workbook"), (422, "file_damaged")),
        (lambda: OLE_HEADER + "EncryptedPackage".encode("utf-16-le"), (422, "file_encrypted")),
        (lambda: OLE_HEADER, (422, "file_old_excel")),
        (lambda: b"%PDF-1.7\n", (422, "file_not_spreadsheet")),
        (lambda: build_zip("content.xml", "<office/>"), (422, "file_not_spreadsheet")),
        (lambda: f'{HEADER}{ROW}"{ROW}{ROW}', (422, "file_unmatched_quote")),
        (lambda: f'{HEADER}"{ROW}', (422, "file_unmatched_quote")),
        (lambda: "Store,1/3/27,2/3/27,3/3/27\n12,5,6,7\n", (422, "file_dates_in_columns")),
        (lambda: "Store,01-Mar,02-Mar,03-Mar\n12,5,6,7\n", (422, "file_dates_in_columns")),
        (lambda: "," * (MAX_LINE_LENGTH + 1), (413, "file_over_line_limit")),
        (lambda: build_long_xlsx("<c><v>5</v></c>"), (413, "file_over_row_limit")),
        (lambda: "x" * (MAX_FILE_BYTES + 1), (413, "file_over_size_limit")),
        (lambda: HEADER + ROW * (MAX_ROW_COUNT + 1), (413, "file_over_row_limit")),
        (
            lambda: build_zip("xl/workbook.xml", bytes(MAX_UNZIPPED_BYTES + 1)),
            (413, "file_over_unzipped_limit"),
        ),
    ],
)
def test_refusal_names_the_cause_and_changes_nothing(manager, plan, build_content, expected_error):
    response = post_sales(manager, plan, build_content(), skipInvalidRows=True)

    assert get_error(response) == expected_error
    assert fetch_plan(manager, plan)["actual"] == 0
