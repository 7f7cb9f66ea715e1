"""Files as people save them give the clean file's result."""

from datetime import date, datetime

import pytest
from openpyxl import Workbook
from openpyxl.utils.datetime import MAC_EPOCH

from tests.support.factories import create_store
from tests.support.import_factories import (
    build_xlsx,
    preview_sales,
    replace_xlsx_markup,
    save_workbook,
    upload_sales,
)
from tests.support.plan_factories import fetch_plan

CLEAN_FILE = "Store,Date,Units\n0012,2027-03-01,1234.5\nLogroño,2027-03-15,20\n"
SHEET_ROWS = [
    ["Store", "Date", "Units"],
    ["0012", date(2027, 3, 1), 1234.5],
    ["Logroño", datetime.fromisoformat("2027-03-15T23:59:59"), 20],
]
FORMS = {
    "clean": CLEAN_FILE,
    "utf-8 with a BOM": CLEAN_FILE.encode("utf-8-sig"),
    "windows-1252": CLEAN_FILE.encode("windows-1252"),
    "utf-16 with tabs": CLEAN_FILE.replace(",", "\t").encode("utf-16"),
    "carriage returns": CLEAN_FILE.replace("\n", "\r"),
    "sep line": "sep=|\n" + CLEAN_FILE.replace(",", "|"),
    "spaces": CLEAN_FILE.replace(",", " , "),
    "header case": CLEAN_FILE.replace("Store,Date,Units", "STORE_CODE,saleDate,Qty sold"),
    "spanish": "Tienda;Fecha;Unidades\n0012;01/03/2027;1.234,5\nLOGROÑO;15/03/2027;20\n",
    "month first": 'Date,Units,Store\n3/1/27,"1,234.50",="0012"\n3/15/27,20,l7\n',
    "title and total rows": f"Sales report, March\n\n{CLEAN_FILE},,\nTotal,,1254.5\nBy Ana,,\n",
    "unlabelled total": f"{CLEAN_FILE},,1254.5\n",
    "subtotal": CLEAN_FILE.replace("Logroño", "0012 Total,,1234.5\nLogroño"),
    "subtotal with its store and date": (
        "Store,Date,Till,Units\n0012,2027-03-01,Day total,1234.5\n0012,2027-03-01,1,1000\n"
        "0012,2027-03-01,2,234.5\nL7,2027-03-15,1,20\nL7,2027-03-15,TOTAL,20\n,,Total,1254.5\n"
    ),
    "subtotal named after its store": (
        "Store,Name,Date,Units\n0012,Leeds,2027-03-01,1234.5\n0012,Leeds Total,2027-03-01,1234.5\n"
        "L7,Logroño,2027-03-15,20\n,Total for Logroño,,20\n"
    ),
    "subtotal in the product column": (
        "Store,Date,Product,Units\n0012,2027-03-01,Zinc,1234.5\n"
        "0012,2027-03-07,Total Leeds,1234.5\nL7,2027-03-15,Zinc,20\n"
    ),
    "only all products": (
        "Store,Date,Product,Units\n0012,2027-03-01,All products,1234.5\n"
        "L7,2027-03-15,All products,20\n"
    ),
    "brand called Total": (
        "Store,Date,Brand,Units\n0012,2027-03-01,Colgate Total,1000\n"
        "0012,2027-03-01,Zinc,234.5\nL7,2027-03-15,Zinc,20\n"
    ),
    "report parameters": f"Store: All,Product: Zinc,Date range: March,Sales\n{CLEAN_FILE}",
    "unlabelled total above a note": f"{CLEAN_FILE},,1254.5\nPrinted by Ana\n",
    "only totals": "Store,Date,Till,Units\n0012,2027-03-01,All,1234.5\nL7,2027-03-15,All,20\n",
    "running total": "Store,Date,Units MTD,Sold\n0012,2027-03-01,9,1234.5\nL7,2027-03-15,9,20\n",
    "trailing delimiters": "Store,Date,Units,Note\n0012,2027-03-01,1234.5,,\nL7,2027-03-15,20,,\n",
    "repeated header": CLEAN_FILE.replace("Logroño", "Store,Date,Units\nLogroño"),
    "workbook": build_xlsx(Sales=SHEET_ROWS),
    "cover sheet": build_xlsx(Cover=[["Sales report"], ["Date", "18 March"]], Sales=SHEET_ROWS),
}


def fetch_figures(api_client, plan):
    entries = api_client.get(f"/plans/{plan.id}/entries").json()["items"]
    return {(entry["storeName"], entry["date"], entry["value"]) for entry in entries}


@pytest.mark.parametrize("form", FORMS)
def test_form_gives_the_clean_result(manager, plan, form):
    upload_sales(manager, plan, FORMS[form])

    expected = {("Leeds", "2027-03-01", 1234.5), ("Logroño", "2027-03-15", 20)}
    assert fetch_figures(manager, plan) == expected


def test_codes_that_differ_in_leading_zeros_are_different_stores(manager, plan):
    upload_sales(manager, plan, "Store,Date,Units\n0012,2027-03-01,5\n12,2027-03-01,7\n")

    assert fetch_figures(manager, plan) == {("Leeds", "2027-03-01", 5), ("York", "2027-03-01", 7)}


def test_one_value_decides_the_columns_decimal_separator(manager, plan):
    upload_sales(manager, plan, "Store;Date;Units\n12;2027-03-01;3.000\n12;2027-03-02;1.234,50\n")

    assert {value for _, _, value in fetch_figures(manager, plan)} == {3000, 1234.5}


def test_one_value_decides_the_columns_date_order(manager, plan):
    upload_sales(manager, plan, "Store,Date,Units\n12,02-03-2027,1\n12,15-03-2027,1\n")

    assert {day for _, day, _ in fetch_figures(manager, plan)} == {"2027-03-02", "2027-03-15"}


@pytest.mark.parametrize("encoding", ["windows-1251", "cp1251", "UTF-8"])
def test_chosen_encoding_is_used(session, manager, chain, plan, encoding):
    create_store(session, chain, name="Аптека")
    content = "Store,Date,Units\nАптека,2027-03-01,5\n".encode(encoding)  # noqa: RUF001

    upload_sales(manager, plan, content, encoding=encoding)

    assert fetch_figures(manager, plan) == {("Аптека", "2027-03-01", 5)}


def test_number_cell_with_zero_padding_is_a_code(manager, plan):
    workbook = Workbook()
    workbook.active.append(["Store", "Date", "Units"])
    workbook.active.append([12, date(2027, 3, 1), 5])
    workbook.active["A2"].number_format = "0000"

    upload_sales(manager, plan, save_workbook(workbook))

    assert fetch_figures(manager, plan) == {("Leeds", "2027-03-01", 5)}


def test_workbook_with_the_1904_epoch_keeps_its_dates(manager, plan):
    workbook = Workbook()
    workbook.epoch = MAC_EPOCH
    for row in SHEET_ROWS[:2]:
        workbook.active.append(row)

    upload_sales(manager, plan, save_workbook(workbook))

    assert fetch_figures(manager, plan) == {("Leeds", "2027-03-01", 1234.5)}


def test_number_cell_raises_no_separator_question(manager, plan):
    content = build_xlsx(Sales=[SHEET_ROWS[0], ["12", date(2027, 3, 1), 1.234]])

    assert preview_sales(manager, plan, content)["questions"] == []


def test_every_row_is_read_despite_a_declared_dimension_of_a1(manager, plan):
    content = build_xlsx(Sales=[SHEET_ROWS[0], *[["12", "2027-03-01", 1]] * 300])

    upload_sales(manager, plan, replace_xlsx_markup(content, b'ref="A1:C301"', b'ref="A1"'))

    assert fetch_plan(manager, plan)["actual"] == 300
