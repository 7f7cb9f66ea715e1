"""Spreads a demo plan's sales over its stores and days."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from itertools import accumulate, pairwise
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from dev.demo.tenant import DemoTenant
from pacewell.chains.models import StoreStatus
from pacewell.members.models import Role
from pacewell.plans.models import Plan
from pacewell.plans.progress import count_days
from pacewell.sales.models import SalesEntry
from pacewell.sales.totals import TotalsDelta, update_totals

# Monday to Sunday.
WEEKDAY_WEIGHTS = (1.05, 1.1, 1.0, 1.1, 1.25, 0.75, 0.45)
# Each store sells this share of the next busier store.
STORE_WEIGHT_RATIO = 0.92
REP_ENTRY_SHARE = 0.2


@dataclass(frozen=True)
class SalesPattern:
    # Sales as a share of what the target asks for by today: 1 is exactly on pace.
    pace: float
    # Days since the last entry, by store name.
    store_delay_days: dict[str, int] = field(default_factory=dict)
    # The same for every other store.
    report_delay_days: int = 0


def add_sales(
    session: Session, tenant: DemoTenant, plan: Plan, chain_name: str, pattern: SalesPattern
) -> None:
    weights = _build_weights(tenant, plan, chain_name, pattern)
    elapsed_days = count_days(plan.start_date, min(tenant.today, plan.end_date))
    expected_value = int(plan.target) * elapsed_days / count_days(plan.start_date, plan.end_date)
    actual = round(expected_value * pattern.pace)
    values = _distribute_amount(actual, list(weights.values()), 2 if plan.currency else 0)
    deltas = [TotalsDelta(*key, value, 1) for key, value in zip(weights, values, strict=True)]

    rep = tenant.find_member(Role.REP)
    coordinator = tenant.find_member(Role.CHAIN_COORDINATOR, tenant.chains[chain_name]) or rep
    rows = [
        {
            "plan_id": plan.id,
            "store_id": delta.store_id,
            "date": delta.date,
            "value": delta.value,
            "entered_by": (rep if tenant.random.random() < REP_ENTRY_SHARE else coordinator).id,
            "created_at": tenant.get_time(delta.date, 18, tenant.random.randrange(60)),
        }
        for delta in deltas
    ]
    session.execute(insert(SalesEntry), rows)
    update_totals(session, plan, deltas)


def _build_weights(
    tenant: DemoTenant, plan: Plan, chain_name: str, pattern: SalesPattern
) -> dict[tuple[UUID, date], float]:
    day_count = count_days(plan.start_date, plan.end_date)
    days = [plan.start_date + timedelta(days=offset) for offset in range(day_count)]
    day_weights = {
        day: WEEKDAY_WEIGHTS[day.weekday()] * tenant.random.uniform(0.88, 1.12) for day in days
    }
    weights = {}
    for rank, (name, store) in enumerate(tenant.stores[chain_name].items()):
        is_trading = store.status == StoreStatus.ACTIVE or name in pattern.store_delay_days
        if not is_trading or plan.store_id not in (None, store.id):
            continue
        last_day = tenant.get_date(-pattern.store_delay_days.get(name, pattern.report_delay_days))
        for day in days:
            if day <= last_day:
                noise = tenant.random.uniform(0.7, 1.3)
                weights[store.id, day] = STORE_WEIGHT_RATIO**rank * day_weights[day] * noise
    return weights


def _distribute_amount(amount: int, weights: list[float], decimal_places: int) -> list[Decimal]:
    """Split `amount` in proportion to `weights`. Rounding the running sum keeps the total exact."""
    scale = amount * 10**decimal_places / sum(weights)
    running_sums = [round(weight * scale) for weight in accumulate(weights, initial=0)]
    return [Decimal(end - start).scaleb(-decimal_places) for start, end in pairwise(running_sums)]
