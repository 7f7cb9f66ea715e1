from datetime import date
from decimal import Decimal

import pytest

from pacewell.plans.models import PlanStatus
from pacewell.plans.progress import PlanFigures, compute_progress


def compute_march_progress(actual, target=1000, today=date(2027, 3, 18), **fields):
    figures = {
        "status": PlanStatus.ACTIVE,
        "target": Decimal(target),
        "currency": None,
        "start_date": date(2027, 3, 1),
        "end_date": date(2027, 3, 31),
        "actual": Decimal(actual),
        "last_entry_date": today,
        "future_value": Decimal(0),
        **fields,
    }
    return compute_progress(PlanFigures(**figures), today)


@pytest.mark.parametrize(
    ("actual", "target", "expected"),
    [(450, 1000, "45.0"), (49, 400, "12.3"), (23, 2000, "1.2"), (2605, 2500, "104.2")],
)
def test_fulfilment_rounds_half_up_to_one_decimal(actual, target, expected):
    assert compute_march_progress(actual, target).fulfilment_percent == Decimal(expected)


def test_fulfilment_that_rounds_to_100_is_not_reached():
    progress = compute_march_progress(9996, 10_000)

    assert (progress.fulfilment_percent, progress.progress_status) == (100, "on_track")


def test_equal_rounded_percentages_can_be_behind():
    progress = compute_march_progress(3225, 10_000, today=date(2027, 3, 10))

    assert progress.fulfilment_percent == progress.expected_percent == Decimal("32.3")
    assert progress.progress_status == "behind"


def test_exactly_on_pace_at_one_third_is_on_track():
    progress = compute_march_progress(100, 300, date(2027, 3, 10), end_date=date(2027, 3, 30))

    assert progress.is_on_track


@pytest.mark.parametrize(
    ("status", "actual", "today", "expected"),
    [
        (PlanStatus.DRAFT, 0, date(2027, 3, 18), None),
        (PlanStatus.CLOSED, 1000, date(2027, 4, 5), "target_reached"),
        (PlanStatus.CLOSED, 999, date(2027, 3, 18), "target_missed"),
        (PlanStatus.ACTIVE, 999, date(2027, 4, 1), "target_missed"),
        (PlanStatus.ACTIVE, 999, date(2027, 3, 31), "behind"),
        (PlanStatus.ACTIVE, 0, date(2027, 2, 28), "not_started"),
        (PlanStatus.ACTIVE, 0, date(2027, 3, 1), "behind"),
    ],
)
def test_progress_status(status, actual, today, expected):
    assert compute_march_progress(actual, today=today, status=status).progress_status == expected


@pytest.mark.parametrize(
    ("today", "expected"), [(date(2027, 2, 1), 0), (date(2027, 3, 1), 1), (date(2027, 5, 1), 31)]
)
def test_elapsed_days_include_today_and_stay_within_the_period(today, expected):
    assert compute_march_progress(0, today=today).elapsed_days == expected


def test_variance_is_the_gap_to_an_even_pace():
    assert compute_march_progress(6240, 12_000).variance_from_expected == Decimal("-727.742")


@pytest.mark.parametrize(
    ("currency", "expected"), [(None, "444"), ("EUR", "443.08"), ("JPY", "444")]
)
def test_required_daily_value_rounds_up(currency, expected):
    progress = compute_march_progress(6240, 12_000, currency=currency)

    assert progress.required_daily_value == Decimal(expected)


def test_whole_remainder_is_required_on_the_last_day():
    assert compute_march_progress(900, today=date(2027, 3, 31)).required_daily_value == 100


@pytest.mark.parametrize(("actual", "today"), [(1000, date(2027, 3, 18)), (1, date(2027, 4, 1))])
def test_nothing_is_required_once_reached_or_ended(actual, today):
    assert compute_march_progress(actual, today=today).required_daily_value is None


def test_forecast_ignores_the_days_after_the_last_entry():
    progress = compute_march_progress(210, last_entry_date=date(2027, 3, 7))

    assert progress.average_daily_value == 30
    assert (progress.forecast_value, progress.forecast_percent) == (930, 93)


def test_forecast_ignores_future_entries():
    assert compute_march_progress(680, future_value=Decimal(500)).average_daily_value == 10


@pytest.mark.parametrize("last_entry_date", [None, date(2027, 3, 2)])
def test_forecast_needs_three_days(last_entry_date):
    assert compute_march_progress(50, last_entry_date=last_entry_date).forecast_value is None


def test_extreme_amounts_do_not_overflow():
    assert compute_march_progress(10**15, target="0.001").fulfilment_percent == 10**20
