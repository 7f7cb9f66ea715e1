from collections import Counter
from random import Random

from sqlalchemy import select

from pacewell.sales.models import DailyTotal, SalesEntry, StoreTotal
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_store
from tests.support.import_factories import HEADER, upload_sales
from tests.support.plan_factories import add_entry, fetch_plan, post_plan_status

FIRST_FILE = f"{HEADER}12,2027-03-01,100\n"
SECOND_FILE = f"{HEADER}12,2027-03-01,150\n12,2027-03-02,30\n"


def test_undo_restores_a_replaced_entry(session, manager, chain, plan):
    add_entry(manager, plan, create_store(session, chain, name="Hull"), 40, "2027-03-01")
    upload_url = upload_sales(manager, plan, f"{HEADER}Hull,2027-03-01,90\n", mode="replace")

    manager.delete(upload_url)

    assert fetch_plan(manager, plan)["actual"] == 40


def test_repeated_undo_has_no_further_effect(manager, plan):
    upload_sales(manager, plan, FIRST_FILE)
    upload_url = upload_sales(manager, plan, SECOND_FILE, mode="replace")
    manager.delete(upload_url)

    assert manager.delete(upload_url).status_code == 204
    assert fetch_plan(manager, plan)["actual"] == 100


def test_only_the_latest_upload_can_be_undone(manager, plan):
    upload_url = upload_sales(manager, plan, FIRST_FILE)
    upload_sales(manager, plan, SECOND_FILE, mode="replace")

    assert get_error(manager.delete(upload_url)) == (409, "upload_not_latest")


def test_corrected_entry_blocks_the_undo(manager, plan):
    upload_url = upload_sales(manager, plan, FIRST_FILE)
    [entry_id] = get_item_values(manager.get(f"/plans/{plan.id}/entries"), "id")
    manager.patch(f"/plans/{plan.id}/entries/{entry_id}", json={"value": 90})

    assert get_error(manager.delete(upload_url)) == (409, "upload_entries_changed")


def test_closed_plan_blocks_the_undo(manager, plan):
    upload_url = upload_sales(manager, plan, FIRST_FILE)
    post_plan_status(manager, plan, "closed")

    assert get_error(manager.delete(upload_url)) == (409, "plan_closed")


def test_undone_file_can_be_uploaded_again(manager, plan):
    manager.delete(upload_sales(manager, plan, FIRST_FILE))

    upload_sales(manager, plan, FIRST_FILE)

    assert fetch_plan(manager, plan)["actual"] == 100


def test_list_is_newest_first_and_marks_the_latest_in_effect(manager, plan):
    upload_sales(manager, plan, FIRST_FILE)
    manager.delete(upload_sales(manager, plan, SECOND_FILE, mode="replace"))

    response = manager.get(f"/plans/{plan.id}/imports")

    assert get_item_values(response, "actualChange") == [80, 100]
    assert get_item_values(response, "isLatest") == [False, True]


def sum_by(session, key_column, value_column, *conditions):
    sums = Counter()
    for key, value in session.execute(select(key_column, value_column).where(*conditions)):
        sums[key] += value
    return dict(sums)


def test_totals_equal_the_entries_after_any_uploads_and_undos(session, manager, plan):
    random = Random(4)
    is_counted = (SalesEntry.plan_id == plan.id, ~SalesEntry.is_voided)
    history = []
    for _ in range(30):
        actual_before = fetch_plan(manager, plan)["actual"]
        if history and random.random() < 0.4:
            upload_url, expected_actual = history.pop()
            manager.delete(upload_url)
            assert fetch_plan(manager, plan)["actual"] == expected_actual
        else:
            choices = (["12", "L7"], ["2027-03-01", "2027-03-02", "2027-03-03"], "0123")
            rows = [",".join(map(random.choice, choices)) for _ in range(4)]
            mode = random.choice(["replace", "add"])
            if upload_url := upload_sales(manager, plan, HEADER + "\n".join(rows), mode=mode):
                history.append((upload_url, actual_before))

        for model, key in ((DailyTotal, "date"), (StoreTotal, "store_id")):
            totals = sum_by(session, getattr(model, key), model.value_sum, model.plan_id == plan.id)
            sums = sum_by(session, getattr(SalesEntry, key), SalesEntry.value, *is_counted)
            assert totals == sums
            assert fetch_plan(manager, plan)["actual"] == sum(sums.values())
