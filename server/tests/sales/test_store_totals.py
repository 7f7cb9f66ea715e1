from datetime import date

import pytest

from pacewell.chains.models import StoreStatus
from tests.support.api_client import fetch_all_items, get_item_values
from tests.support.factories import create_store
from tests.support.plan_factories import add_entry, create_plan


@pytest.fixture
def url(plan):
    return f"/plans/{plan.id}/store-totals"


@pytest.fixture
def five_stores(session, manager, chain, plan):
    """Stores 2 and 10 have no figures; stores 3 and 4 tie."""
    for number, value, day in [(1, 0, 18), (3, 50, 11), (4, 50, 12)]:
        store = create_store(session, chain, name=f"Store {number}")
        add_entry(manager, plan, store, value, f"2027-03-{day}")
    create_store(session, chain, name="Store 10", city="León")
    create_store(session, chain, name="Store 2")


@pytest.mark.usefixtures("five_stores")
@pytest.mark.parametrize(
    ("column", "order", "expected_numbers"),
    [
        ("storeName", "asc", [1, 2, 3, 4, 10]),
        ("storeName", "desc", [10, 4, 3, 2, 1]),
        ("actual", "asc", [1, 3, 4, 2, 10]),
        ("actual", "desc", [3, 4, 1, 2, 10]),
        ("sharePercent", "asc", [1, 3, 4, 2, 10]),
        ("sharePercent", "desc", [3, 4, 1, 2, 10]),
        ("lastEntryDate", "asc", [3, 4, 1, 2, 10]),
        ("lastEntryDate", "desc", [1, 4, 3, 2, 10]),
    ],
)
def test_sort_is_stable_with_missing_values_last(manager, url, column, order, expected_numbers):
    rows = fetch_all_items(manager, url, sortBy=column, sortOrder=order, limit=1)

    assert [row["storeName"] for row in rows] == [f"Store {n}" for n in expected_numbers]


@pytest.mark.usefixtures("five_stores")
def test_no_figures_differs_from_zero(manager, url):
    response = manager.get(url)

    assert get_item_values(response, "actual") == [50, 50, 0, None, None]
    assert get_item_values(response, "sharePercent") == [50, 50, 0, None, None]


@pytest.mark.usefixtures("five_stores")
def test_filter_lists_stores_with_no_entry_in_the_last_seven_days(manager, url):
    response = manager.get(f"{url}?hasNoRecentFigures=true")

    assert get_item_values(response, "storeName") == ["Store 3", "Store 2", "Store 10"]


@pytest.mark.usefixtures("five_stores")
def test_search_narrows_the_rows_but_not_the_counts(manager, url):
    page = manager.get(f"{url}?search=leon").json()

    assert [row["storeName"] for row in page["items"]] == ["Store 10"]
    assert (page["storeCount"], page["noRecentFiguresCount"]) == (5, 3)


@pytest.mark.usefixtures("store")
@pytest.mark.parametrize(
    ("period", "expected_count"),
    [
        ({"start_date": date(2027, 3, 12)}, 1),
        ({"start_date": date(2027, 3, 13)}, 0),
        ({"end_date": date(2027, 3, 17)}, 0),
    ],
)
def test_stores_are_flagged_from_day_seven_until_the_end(
    session, manager, chain, period, expected_count
):
    page = manager.get(f"/plans/{create_plan(session, chain, **period).id}/store-totals").json()

    assert page["noRecentFiguresCount"] == expected_count


def test_closed_store_is_listed_only_with_entries(session, manager, chain, plan, url):
    create_store(session, chain, name="Without", status=StoreStatus.CLOSED)
    add_entry(manager, plan, create_store(session, chain, "With", status=StoreStatus.CLOSED), 5)

    assert get_item_values(manager.get(url), "storeName") == ["With"]


def test_store_plan_lists_its_one_store(session, manager, chain, store):
    create_store(session, chain)
    plan = create_plan(session, chain, store_id=store.id)

    response = manager.get(f"/plans/{plan.id}/store-totals")

    assert get_item_values(response, "storeName") == ["Store 12"]


def test_future_entry_is_not_the_last_entry(manager, plan, store, url):
    add_entry(manager, plan, store, 5, "2027-03-02")
    add_entry(manager, plan, store, 5, "2027-03-30")

    assert get_item_values(manager.get(url), "lastEntryDate") == ["2027-03-02"]
