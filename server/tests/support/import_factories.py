"""Builds spreadsheet files and sends them."""

from io import BytesIO
from zipfile import ZipFile

from openpyxl import Workbook

HEADER = "Store,Date,Units\n"


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def replace_xlsx_markup(content, old_markup, new_markup):
    source, output = ZipFile(BytesIO(content)), BytesIO()
    assert old_markup in source.read("xl/worksheets/sheet1.xml")
    with ZipFile(output, "w") as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(old_markup, new_markup))
    return output.getvalue()


def post_file(api_client, url, content, **options):
    data = content.encode() if isinstance(content, str) else content
    return api_client.post(url, files={"file": ("sales.csv", data)}, data=options)


def post_sales(api_client, plan, content, **options):
    return post_file(api_client, f"/plans/{plan.id}/imports", content, **options)


def preview_sales(api_client, plan, content, **options):
    response = post_file(api_client, f"/plans/{plan.id}/imports/preview", content, **options)
    assert response.status_code == 200, response.text
    return response.json()


def upload_sales(api_client, plan, content, **options):
    """Commit a file that must be accepted. Return the upload's URL, or None if nothing changed."""
    response = post_sales(api_client, plan, content, **options)
    assert response.status_code == 201, response.text
    upload = response.json()["upload"]
    return upload and f"/plans/{plan.id}/imports/{upload['id']}"


def get_row_errors(preview):
    return [(error["row"], error["code"]) for error in preview["rows"]["errors"]]
