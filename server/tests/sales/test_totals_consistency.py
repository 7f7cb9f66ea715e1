"""The totals tables, the plan's actual and a plain sum of the entries are always equal."""

from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select, text

from dev.loopback import wait_until
from pacewell.plans.models import Plan, PlanStatus
from pacewell.sales.models import DailyTotal, SalesEntry, StoreTotal
from tests.support.api_client import get_error
from tests.support.factories import create_store
from tests.support.plan_factories import add_entry, create_plan, post_entry

OPERATIONS = st.lists(
    st.tuples(
        st.sampled_from(["add", "add", "correct", "void"]),
        st.integers(0, 50),
        st.integers(1, 3),
        st.decimals(0, 10**12, places=3),
    ),
    min_size=4,
    max_size=14,
)


def assert_totals_equal(session, plan, expected_actual):
    def fetch_rows(statement):
        return set(session.execute(statement).all())

    aggregates = (func.sum(SalesEntry.value), func.count())
    entries = select().where(SalesEntry.plan_id == plan.id, ~SalesEntry.is_voided)
    by_date = entries.add_columns(SalesEntry.date, *aggregates).group_by(SalesEntry.date)
    by_store = entries.add_columns(SalesEntry.store_id, *aggregates, func.max(SalesEntry.date))
    daily_totals = select(DailyTotal.date, DailyTotal.value_sum, DailyTotal.entry_count)
    store_totals = select(
        StoreTotal.store_id,
        StoreTotal.value_sum,
        StoreTotal.entry_count,
        StoreTotal.last_entry_date,
    )

    assert fetch_rows(daily_totals.filter_by(plan_id=plan.id)) == fetch_rows(by_date)
    assert fetch_rows(store_totals.filter_by(plan_id=plan.id)) == fetch_rows(
        by_store.group_by(SalesEntry.store_id)
    )
    assert sum(session.scalars(entries.add_columns(SalesEntry.value))) == expected_actual
    assert session.scalar(select(Plan.actual).filter_by(id=plan.id)) == expected_actual


def wait_until_blocking(session):
    """Return once another transaction waits for a lock that `session` holds."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    wait_until(lambda: session.scalar(statement))


# Each example has a plan of its own, so the fixtures can be shared.
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(operations=OPERATIONS)
def test_random_adds_corrections_and_voids(session, manager, chain, operations):
    plan = create_plan(session, chain)
    stores = [create_store(session, chain) for _ in range(2)]
    values_by_url = {}

    for kind, index, day, value in operations:
        if kind == "add" or not values_by_url:
            url = add_entry(manager, plan, stores[index % 2], str(value), f"2027-03-0{day}")
            values_by_url[url] = value
            continue
        url = list(values_by_url)[index % len(values_by_url)]
        if kind == "correct":
            manager.patch(url, json={"value": str(value)}).raise_for_status()
            values_by_url[url] = value
        else:
            manager.delete(url).raise_for_status()
            del values_by_url[url]

    assert_totals_equal(session, plan, sum(values_by_url.values()))


def test_concurrent_adds_corrections_and_voids(session, manager, plan, store):
    def add_and_revise(index):
        url = add_entry(manager, plan, store, 7, f"2027-03-0{index % 3 + 1}")
        response = manager.patch(url, json={"value": 1.5}) if index % 2 else manager.delete(url)
        response.raise_for_status()

    with ThreadPoolExecutor(8) as pool:
        list(pool.map(add_and_revise, range(32)))

    assert_totals_equal(session, plan, 16 * Decimal("1.5"))


def test_double_tap_adds_one_entry(session, manager, plan, store):
    entry_id = str(uuid4())

    with ThreadPoolExecutor(4) as pool:
        futures = [
            pool.submit(post_entry, manager, plan, store, 300, id=entry_id) for _ in range(4)
        ]

    assert [future.result().status_code for future in futures] == [201] * 4
    assert_totals_equal(session, plan, 300)


def test_no_entry_slips_into_a_plan_as_it_closes(session, manager, plan, store):
    plan.status = PlanStatus.CLOSED
    session.flush()

    with ThreadPoolExecutor(1) as pool:
        future = pool.submit(post_entry, manager, plan, store, 300)
        wait_until_blocking(session)
        session.commit()

    assert get_error(future.result()) == (409, "plan_closed")
    assert_totals_equal(session, plan, 0)
