import pytest

from tests.support.api_client import fetch_all_items, get_item_values
from tests.support.factories import create_store
from tests.support.plan_factories import add_entry, create_plan
from tests.support.query_count import count_queries


@pytest.fixture
def sales(session, manager, chain, plan, store):
    add_entry(manager, plan, store, 1, "2027-03-03")
    add_entry(manager, plan, store, 2, "2027-03-01")
    add_entry(manager, plan, create_store(session, chain), 4, "2027-03-01")


@pytest.mark.usefixtures("sales")
def test_daily_totals_leave_out_days_with_no_entries(manager, plan):
    assert manager.get(f"/plans/{plan.id}/daily-totals").json()["items"] == [
        {"date": "2027-03-01", "value": 6, "entryCount": 2},
        {"date": "2027-03-03", "value": 1, "entryCount": 1},
    ]


@pytest.mark.usefixtures("sales")
def test_daily_totals_of_one_store(manager, plan, store):
    response = manager.get(f"/plans/{plan.id}/daily-totals?storeId={store.id}")

    assert get_item_values(response, "value") == [2, 1]


@pytest.mark.usefixtures("sales")
def test_entry_pages_run_from_the_newest_to_the_oldest(manager, plan):
    entries = fetch_all_items(manager, f"/plans/{plan.id}/entries", limit=1)

    assert [entry["value"] for entry in entries] == [1, 4, 2]


@pytest.mark.usefixtures("sales")
def test_entries_filter_by_store_and_date(manager, plan, store):
    query = {"storeId": str(store.id), "startDate": "2027-03-01", "endDate": "2027-03-02"}

    assert get_item_values(manager.get(f"/plans/{plan.id}/entries", params=query), "value") == [2]


def test_entry_names_its_store_author_and_source(manager, plan, store):
    entry = manager.get(add_entry(manager, plan, store, 5)).json()

    assert (entry["storeName"], entry["authorName"]) == ("Store 12", "Sam Ellis")
    assert entry["source"] == "manual"


def test_stores_entries_span_its_plans(session, manager, chain, plan, store):
    add_entry(manager, plan, store, 5, "2027-03-01")
    add_entry(manager, create_plan(session, chain, product="Zinc"), store, 5, "2027-03-02")

    response = manager.get(f"/stores/{store.id}/entries")

    assert get_item_values(response, "product") == ["Zinc", "Vitamin D3"]


@pytest.mark.usefixtures("sales")
def test_store_employee_reads_no_entries_of_their_store(employee, store):
    assert employee.get(f"/stores/{store.id}/entries").json()["items"] == []


@pytest.mark.parametrize(
    "url_template",
    [
        "/dashboard",
        "/plans",
        "/plans/{plan.id}",
        "/plans/{plan.id}/daily-totals",
        "/plans/{plan.id}/store-totals",
        "/plans/{plan.id}/entries",
        "/stores/{store.id}/entries",
    ],
)
def test_query_count_does_not_depend_on_the_row_count(
    session, manager, rep, chain, plan, store, url_template
):
    url = url_template.format(plan=plan, store=store)
    add_entry(manager, plan, store, 1)
    initial_count = count_queries(session, lambda: manager.get(url).raise_for_status())

    for day in range(1, 4):
        add_entry(rep, plan, create_store(session, chain), 1, f"2027-03-0{day}")
        add_entry(rep, create_plan(session, chain), store, 1)

    assert count_queries(session, lambda: manager.get(url)) == initial_count
