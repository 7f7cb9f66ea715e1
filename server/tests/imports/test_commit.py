from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from pacewell.imports import sales_service
from tests.support.api_client import get_error, get_item_values
from tests.support.factories import create_chain
from tests.support.import_factories import HEADER, post_sales, preview_sales, upload_sales
from tests.support.plan_factories import create_plan, fetch_plan, post_plan_status

FIRST_FILE = f"{HEADER}12,2027-03-01,100\n12,2027-03-02,200\n"
# One unchanged figure, one different figure and one new figure.
OVERLAPPING_FILE = f"{HEADER}12,2027-03-01,100\n12,2027-03-02,250\n12,2027-03-03,30\n"


def test_rows_of_one_store_and_day_are_summed_then_rounded(session, manager, chain, plan):
    revenue_plan = create_plan(session, chain, currency="GBP")
    rows = "12,2027-03-01,0.004\n" * 3 + "12,2027-03-01,10\n12,2027-03-01,-2.507\n"

    upload_sales(manager, revenue_plan, f"Store,Date,Revenue\n{rows}")

    assert get_item_values(manager.get(f"/plans/{revenue_plan.id}/entries"), "value") == [7.51]


def test_preview_writes_nothing(manager, plan):
    preview_sales(manager, plan, FIRST_FILE)

    assert fetch_plan(manager, plan)["actual"] == 0


def test_preview_shows_the_effect_of_each_mode(manager, plan):
    upload_sales(manager, plan, FIRST_FILE)

    summary = preview_sales(manager, plan, OVERLAPPING_FILE)["summary"]

    assert (summary["fulfilmentPercentBefore"], summary["overlapSumBefore"]) == (30, 300)
    assert summary["ifReplaced"] == {
        "newCount": 1,
        "replacedCount": 1,
        "addedCount": 0,
        "unchangedCount": 1,
        "overlapSum": 350,
        "actual": 380,
        "fulfilmentPercent": 38,
    }
    assert (summary["ifAdded"]["addedCount"], summary["ifAdded"]["actual"]) == (2, 680)


def test_different_figures_require_a_mode(manager, plan):
    upload_sales(manager, plan, FIRST_FILE)

    response = post_sales(manager, plan, OVERLAPPING_FILE)

    assert (response.status_code, response.json()["params"]) == (422, {"question": "mode"})


@pytest.mark.parametrize(("mode", "expected_actual"), [("replace", 380), ("add", 680)])
def test_mode_decides_the_overlap(manager, plan, mode, expected_actual):
    upload_sales(manager, plan, FIRST_FILE)

    upload_sales(manager, plan, OVERLAPPING_FILE, mode=mode)

    assert fetch_plan(manager, plan)["actual"] == expected_actual


@pytest.mark.parametrize("options", [{}, {"mode": "replace"}, {"mode": "add"}])
def test_same_file_twice_changes_nothing(manager, plan, options):
    content = HEADER + "0012,2027-03-01,5\n" * 2
    upload_sales(manager, plan, content, **options)

    assert upload_sales(manager, plan, content, **options) is None
    assert fetch_plan(manager, plan)["actual"] == 10


@pytest.mark.parametrize("options", [{}, {"mode": "add"}])
def test_added_file_is_not_added_again(manager, plan, options):
    upload_sales(manager, plan, FIRST_FILE)
    upload_sales(manager, plan, OVERLAPPING_FILE, mode="add")

    upload_sales(manager, plan, OVERLAPPING_FILE, **options)

    assert fetch_plan(manager, plan)["actual"] == 680


def test_fixed_copy_of_an_added_file_adds_only_its_skipped_rows(manager, plan):
    upload_sales(manager, plan, FIRST_FILE)
    content = f"{HEADER}12,2027-03-01,10\n12,2027-03-02,2O\n"
    upload_sales(manager, plan, content, mode="add", skipInvalidRows=True)

    upload_sales(manager, plan, content.replace("2O", "20"), mode="add")

    assert fetch_plan(manager, plan)["actual"] == 330


def test_another_product_with_equal_figures_is_added(manager, plan):
    upload_sales(manager, plan, "Store,Date,Product,Units\n12,2027-03-01,Zinc,5\n")

    upload_sales(manager, plan, "Store,Date,Product,Units\n12,2027-03-01,Iron,5\n", mode="add")

    assert fetch_plan(manager, plan)["actual"] == 10


def test_retry_does_not_overwrite_a_later_upload(manager, plan):
    options = {"id": str(uuid4()), "mode": "replace"}
    upload_url = upload_sales(manager, plan, FIRST_FILE, **options)
    upload_sales(manager, plan, OVERLAPPING_FILE, mode="replace")

    assert upload_sales(manager, plan, FIRST_FILE, **options) == upload_url
    assert fetch_plan(manager, plan)["actual"] == 380


def test_id_of_another_members_upload_is_refused(manager, rep, plan):
    upload_id = str(uuid4())
    upload_sales(manager, plan, FIRST_FILE, id=upload_id)

    assert get_error(post_sales(rep, plan, FIRST_FILE, id=upload_id)) == (409, "id_reused")


@pytest.mark.parametrize("mode", ["replace", "add"])
def test_simultaneous_uploads_count_once(manager, plan, mode):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: upload_sales(manager, plan, FIRST_FILE, mode=mode), range(6)))

    assert fetch_plan(manager, plan)["actual"] == 300


@pytest.fixture
def run_while_parsing(monkeypatch):
    """Return a function that registers a callback for the moment when a file is parsed."""
    read_sales_file = sales_service.read_sales_file

    def register_callback(callback):
        def read_after_callback(*arguments):
            callback()
            return read_sales_file(*arguments)

        monkeypatch.setattr(sales_service, "read_sales_file", read_after_callback)

    return register_callback


def test_parsing_holds_no_connection(session, manager, plan, run_while_parsing):
    connection_counts = []
    run_while_parsing(lambda: connection_counts.append(session.get_bind().pool.checkedout()))

    upload_sales(manager, plan, FIRST_FILE)

    assert connection_counts == [0]


def test_plan_edited_while_parsing_refuses_the_commit(session, manager, plan, run_while_parsing):
    def shorten_period():
        plan.start_date = plan.end_date
        session.commit()

    run_while_parsing(shorten_period)

    assert get_error(post_sales(manager, plan, FIRST_FILE)) == (409, "upload_plan_changed")


def test_closed_plan_takes_no_upload(manager, plan):
    post_plan_status(manager, plan, "closed")

    assert get_error(post_sales(manager, plan, FIRST_FILE)) == (409, "plan_closed")


def test_coordinator_uploads_to_their_chain(coordinator, plan):
    assert post_sales(coordinator, plan, FIRST_FILE).status_code == 201


def test_coordinator_cannot_upload_to_another_chain(session, organisation, coordinator):
    other_plan = create_plan(session, create_chain(session, organisation))

    assert post_sales(coordinator, other_plan, FIRST_FILE).status_code == 404


def test_store_employee_cannot_upload(employee, plan):
    assert post_sales(employee, plan, FIRST_FILE).status_code == 404
