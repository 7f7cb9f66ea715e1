from base64 import b64decode
from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from pacewell.chains.models import StoreStatus
from tests.support.factories import create_store
from tests.support.import_factories import post_file, save_workbook, upload_sales
from tests.support.plan_factories import create_plan, fetch_plan


def fetch_template(api_client, url, language="en"):
    data = api_client.get(url, params={"language": language}).json()["data"]
    return load_workbook(BytesIO(b64decode(data)))


def test_template_lists_the_plans_active_stores(session, manager, chain, plan):
    create_store(session, chain, name="Bath", status=StoreStatus.CLOSED)

    sheet = fetch_template(manager, f"/plans/{plan.id}/import-template").active

    assert [cell.value for cell in sheet["A"]] == ["Store code", "0012", "L7", "12"]


def test_store_name_that_looks_like_a_formula_stays_text(session, manager, chain):
    create_store(session, chain, name="=1+1")
    plan = create_plan(session, chain)

    cell = fetch_template(manager, f"/plans/{plan.id}/import-template").active["B2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("language", ["en", "es"])
def test_partly_filled_template_uploads(manager, plan, language):
    workbook = fetch_template(manager, f"/plans/{plan.id}/import-template", language)
    workbook.active["C2"], workbook.active["D2"] = date(2027, 3, 1), 5

    upload_sales(manager, plan, save_workbook(workbook))

    assert fetch_plan(manager, plan)["actual"] == 5


@pytest.mark.parametrize("language", ["en", "es"])
def test_store_template_uploads_unchanged(manager, chain, plan, language):
    workbook = fetch_template(manager, f"/chains/{chain.id}/store-import-template", language)

    response = post_file(manager, f"/chains/{chain.id}/store-imports", save_workbook(workbook))

    assert response.json() == {"newCount": 0, "updatedCount": 0, "unchangedCount": 3}
