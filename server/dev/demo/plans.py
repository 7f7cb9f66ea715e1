"""Demo plans in every status and progress state."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from functools import partial

from sqlalchemy.orm import Session

from dev.demo.sales import SalesPattern, add_sales
from dev.demo.tenant import DemoTenant
from pacewell.plans.models import Metric, Plan, PlanStatus

# A late store and a forecast need this many days of a running plan.
MIN_ELAPSED_DAYS = 10


@dataclass(frozen=True)
class PlanSpec:
    product: str
    chain: str
    target: int
    period: tuple[date, date]
    sales: SalesPattern | None = None
    currency: str | None = None
    store: str | None = None
    status: PlanStatus = PlanStatus.ACTIVE
    close_date: date | None = None


def add_plans(session: Session, tenant: DemoTenant) -> None:
    for spec in _build_current_specs(tenant) + _build_past_specs(tenant):
        start_date, end_date = spec.period
        plan = Plan(
            org_id=tenant.organisation.id,
            chain_id=tenant.chains[spec.chain].id,
            store_id=tenant.stores[spec.chain][spec.store].id if spec.store else None,
            product=spec.product,
            metric=Metric.REVENUE if spec.currency else Metric.UNITS,
            target=Decimal(spec.target),
            currency=spec.currency,
            start_date=start_date,
            end_date=end_date,
            close_date=spec.close_date or end_date,
            status=spec.status,
        )
        session.add(plan)
        session.flush()
        if spec.sales:
            add_sales(session, tenant, plan, spec.chain, spec.sales)


def _build_current_specs(tenant: DemoTenant) -> list[PlanSpec]:
    today = tenant.today
    build_months = partial(_build_month_period, today)
    # Early in a month, the monthly plans also cover the month before, so that they have figures.
    month_count = 1 if today.day >= MIN_ELAPSED_DAYS else 2
    first_month = 1 - month_count
    monday = tenant.get_date(-today.weekday())
    late_stores = {"Market Square": 9, "Flowergate": 8, "Old Infirmary": 6, "Harbour Road": 1}
    return [
        PlanSpec(
            "Vitamin D3 2000 IU",
            "North Line",
            12_000 * month_count,
            build_months(first_month, 0),
            SalesPattern(0.896, late_stores),
        ),
        PlanSpec(
            "Cold and flu range",
            "Green Cross",
            180_000,
            build_months(-2, 0),
            SalesPattern(1.031),
            currency="EUR",
        ),
        PlanSpec(
            "Allergy relief 10 mg",
            "CityMed",
            800,
            build_months(first_month, 1),
            SalesPattern(1.237),
            store="Store 4",
        ),
        PlanSpec("Probiotic sachets", "North Line", 7500, build_months(-3, 0), SalesPattern(1.34)),
        PlanSpec(
            "Dermacalm skin care",
            "CityMed",
            96_000,
            build_months(-1, 1),
            SalesPattern(0.801, {"Store 8": 45}, report_delay_days=5),
            currency="GBP",
        ),
        PlanSpec("Ibuprofen gel 5%", "CityMed", 60_000, build_months(-6, 5), SalesPattern(1.04)),
        PlanSpec("Saline nasal spray", "Green Cross", 3000, (monday, monday + timedelta(days=83))),
        PlanSpec("Omega-3 capsules", "North Line", 42_000, build_months(1, 1), currency="GBP"),
        PlanSpec(
            "Magnesium 375 mg",
            "Green Cross",
            4000,
            build_months(-1, -1),
            SalesPattern(0.855, report_delay_days=today.day + 4),
            close_date=tenant.get_date(5),
        ),
        PlanSpec(
            "Vitamin D3 2000 IU", "North Line", 12_500, build_months(1, 1), status=PlanStatus.DRAFT
        ),
        PlanSpec(
            "Sun care SPF 50",
            "Green Cross",
            75_000,
            build_months(2, 4),
            currency="EUR",
            status=PlanStatus.DRAFT,
        ),
    ]


def _build_past_specs(tenant: DemoTenant) -> list[PlanSpec]:
    # Product, chain, month offset, target, pace, currency.
    results = [
        ("Throat lozenges", "North Line", -1, 9000, 1.068, None),
        ("Electrolyte tablets", "CityMed", -1, 5000, 0.827, None),
        ("Baby care range", "Green Cross", -1, 38_000, 0.954, "EUR"),
        ("Vitamin D3 2000 IU", "North Line", -2, 11_000, 1.035, None),
        ("Omega-3 capsules", "North Line", -2, 40_000, 0.898, "GBP"),
        ("Probiotic sachets", "Green Cross", -3, 2000, 1.074, None),
        ("Throat lozenges", "Wellway Chemists", -4, 1500, 0.728, None),
    ]
    return [
        PlanSpec(
            product,
            chain,
            target,
            _build_month_period(tenant.today, month_offset, month_offset),
            SalesPattern(pace),
            currency=currency,
            status=PlanStatus.CLOSED,
        )
        for product, chain, month_offset, target, pace, currency in results
    ]


def _build_month_period(today: date, first_offset: int, last_offset: int) -> tuple[date, date]:
    """Return whole calendar months. An offset of 0 is the month of `today`."""

    def get_month_start(offset: int) -> date:
        year_offset, month_index = divmod(today.month - 1 + offset, 12)
        return date(today.year + year_offset, month_index + 1, 1)

    return get_month_start(first_offset), get_month_start(last_offset + 1) - timedelta(days=1)
