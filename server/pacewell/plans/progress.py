"""A plan's progress figures. Pure: no database and no clock."""

from dataclasses import dataclass
from datetime import date
from decimal import ROUND_CEILING, Decimal
from enum import StrEnum

from pacewell.plans.amounts import compute_percent, get_decimal_places, round_amount
from pacewell.plans.models import PlanStatus

MIN_FORECAST_DAYS = 3


class ProgressStatus(StrEnum):
    TARGET_REACHED = "target_reached"
    TARGET_MISSED = "target_missed"
    NOT_STARTED = "not_started"
    ON_TRACK = "on_track"
    BEHIND = "behind"


@dataclass(frozen=True)
class PlanFigures:
    """The input of `compute_progress`. `status` is the effective status."""

    status: PlanStatus
    target: Decimal
    currency: str | None
    start_date: date
    end_date: date
    actual: Decimal
    # The latest entry date up to today, and the part of `actual` that is dated after today.
    last_entry_date: date | None
    future_value: Decimal


@dataclass(frozen=True)
class Progress:
    total_days: int
    elapsed_days: int
    remaining_days: int
    fulfilment_percent: Decimal
    expected_percent: Decimal
    is_on_track: bool
    progress_status: ProgressStatus | None
    daily_target: Decimal
    variance_from_expected: Decimal
    required_daily_value: Decimal | None
    average_daily_value: Decimal | None
    forecast_value: Decimal | None
    forecast_percent: Decimal | None


def compute_progress(plan: PlanFigures, today: date) -> Progress:
    decimal_places = get_decimal_places(plan.currency)
    total_days = count_days(plan.start_date, plan.end_date)
    elapsed_days = min(max(count_days(plan.start_date, today), 0), total_days)
    remaining_days = total_days - elapsed_days
    # Compared unrounded: a plan exactly on pace at one third must not read as behind.
    is_on_track = plan.actual * total_days >= plan.target * elapsed_days
    expected_value = plan.target * elapsed_days / total_days
    average, forecast, forecast_percent = _compute_forecast(plan, total_days, decimal_places)
    return Progress(
        total_days=total_days,
        elapsed_days=elapsed_days,
        remaining_days=remaining_days,
        fulfilment_percent=compute_percent(plan.actual, plan.target),
        expected_percent=compute_percent(elapsed_days, total_days),
        is_on_track=is_on_track,
        progress_status=_compute_status(plan, today, is_on_track),
        daily_target=round_amount(plan.target / total_days, decimal_places),
        variance_from_expected=round_amount(plan.actual - expected_value, decimal_places),
        required_daily_value=_compute_required_daily_value(plan, today, remaining_days),
        average_daily_value=average,
        forecast_value=forecast,
        forecast_percent=forecast_percent,
    )


def count_days(first_date: date, last_date: date) -> int:
    """Count the days from `first_date` to `last_date`, both included."""
    return (last_date - first_date).days + 1


def _has_finished(plan: PlanFigures, today: date) -> bool:
    return plan.status == PlanStatus.CLOSED or today > plan.end_date


def _compute_status(plan: PlanFigures, today: date, is_on_track: bool) -> ProgressStatus | None:
    if plan.status == PlanStatus.DRAFT:
        return None
    if plan.actual >= plan.target:
        return ProgressStatus.TARGET_REACHED
    if _has_finished(plan, today):
        return ProgressStatus.TARGET_MISSED
    if today < plan.start_date:
        return ProgressStatus.NOT_STARTED
    return ProgressStatus.ON_TRACK if is_on_track else ProgressStatus.BEHIND


def _compute_required_daily_value(
    plan: PlanFigures, today: date, remaining_days: int
) -> Decimal | None:
    if plan.actual >= plan.target or _has_finished(plan, today):
        return None
    decimal_places = get_decimal_places(plan.currency) if plan.currency else 0
    daily_value = (plan.target - plan.actual) / max(1, remaining_days)
    return round_amount(daily_value, decimal_places, ROUND_CEILING)


def _compute_forecast(
    plan: PlanFigures, total_days: int, decimal_places: int
) -> tuple[Decimal, Decimal, Decimal] | tuple[None, None, None]:
    """Return the daily average, the forecast value and the forecast percentage.

    Only the days through `last_entry_date` count, so that a late report is not read as no sales.
    """
    reported_days = count_days(plan.start_date, plan.last_entry_date) if plan.last_entry_date else 0
    if reported_days < MIN_FORECAST_DAYS:
        return None, None, None
    reported_value = plan.actual - plan.future_value
    return (
        round_amount(reported_value / reported_days, decimal_places),
        round_amount(reported_value * total_days / reported_days, decimal_places),
        compute_percent(reported_value * total_days, plan.target * reported_days),
    )
