"""Adds plans up by chain. Pure: no database and no clock."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from pacewell.plans.amounts import compute_percent
from pacewell.plans.models import PlanStatus
from pacewell.plans.progress import ProgressStatus
from pacewell.statistics.schemas import ChainStatistics, PlanStatistics

# A units plan has no currency, so the currency also tells the metric.
ChainKey = tuple[UUID, str | None]


def build_chain_rows(plans: Sequence[PlanStatistics], today: date) -> list[ChainStatistics]:
    """Add up the plans that no chain plan covers, in the order of `plans`."""
    groups: dict[ChainKey, list[PlanStatistics]] = defaultdict(list)
    for plan in plans:
        if not plan.is_covered_by_chain_plan:
            groups[plan.chain_id, plan.currency].append(plan)
    return [_build_chain_row(group, today) for group in groups.values()]


def mark_covered_plans(plans: Sequence[PlanStatistics]) -> None:
    """Flag the store plans whose sales a chain plan for the same product already counts."""

    def build_key(plan: PlanStatistics) -> tuple[UUID, str | None, str]:
        return plan.chain_id, plan.currency, plan.product.casefold()

    chain_plans = defaultdict(list)
    for plan in plans:
        if plan.store_id is None:
            chain_plans[build_key(plan)].append(plan)
    for plan in plans:
        if plan.store_id:
            plan.is_covered_by_chain_plan = any(
                other.start_date <= plan.start_date and plan.end_date <= other.end_date
                for other in chain_plans[build_key(plan)]
            )


def _build_chain_row(plans: Sequence[PlanStatistics], today: date) -> ChainStatistics:
    period_values = [plan.period_value for plan in plans if plan.period_value is not None]
    target = sum((plan.target for plan in plans), Decimal(0))
    actual = sum((plan.actual for plan in plans), Decimal(0))
    expected = sum((_compute_expected_value(plan) for plan in plans), Fraction(0))
    return ChainStatistics(
        chain_id=plans[0].chain_id,
        chain_name=plans[0].chain_name,
        metric=plans[0].metric,
        currency=plans[0].currency,
        plan_count=len(plans),
        target=target,
        actual=actual,
        period_value=sum(period_values, Decimal(0)) if period_values else None,
        fulfilment_percent=compute_percent(actual, target),
        expected_percent=compute_percent(expected.numerator, expected.denominator * target),
        progress_status=_compute_chain_status(plans, today, actual >= target, actual >= expected),
    )


def _compute_expected_value(plan: PlanStatistics) -> Fraction:
    """Return the unrounded sales at an even pace. A closed plan has no days left to catch up."""
    if plan.status == PlanStatus.CLOSED:
        return Fraction(plan.target)
    return Fraction(plan.target * plan.elapsed_days) / plan.total_days


def _compute_chain_status(
    plans: Sequence[PlanStatistics], today: date, is_reached: bool, is_on_track: bool
) -> ProgressStatus:
    if is_reached:
        return ProgressStatus.TARGET_REACHED
    if all(plan.status == PlanStatus.CLOSED or today > plan.end_date for plan in plans):
        return ProgressStatus.TARGET_MISSED
    if all(today < plan.start_date for plan in plans):
        return ProgressStatus.NOT_STARTED
    return ProgressStatus.ON_TRACK if is_on_track else ProgressStatus.BEHIND
