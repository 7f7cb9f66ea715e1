"""Demo plans in every status and progress state."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy.orm import Session

from dev.demo.sales import SalesPattern, add_sales
from dev.demo.tenant import DemoTenant
from pacewell.plans.models import Metric, Plan, PlanStatus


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
    def build_period(start_offset: int, end_offset: int) -> tuple[date, date]:
        return tenant.get_date(start_offset), tenant.get_date(end_offset)

    # Today is always day 18 of 31, so that the demo is mid-period on any date.
    running = build_period(-17, 13)
    upcoming = build_period(14, 44)
    late_stores = {"Market Square": 9, "Flowergate": 12, "Old Infirmary": 14, "Harbour Road": 1}
    return [
        PlanSpec(
            "Vitamin D3 2000 IU", "North Line", 12_000, running, SalesPattern(6240, late_stores)
        ),
        PlanSpec(
            "Cold and flu range",
            "Green Cross",
            180_000,
            build_period(-77, 13),
            SalesPattern(159_120),
            currency="EUR",
        ),
        PlanSpec(
            "Allergy relief 10 mg",
            "CityMed",
            800,
            build_period(-17, 43),
            SalesPattern(292),
            store="Store 4",
        ),
        PlanSpec("Probiotic sachets", "North Line", 2500, running, SalesPattern(2605)),
        PlanSpec(
            "Dermacalm skin care",
            "CityMed",
            96_000,
            build_period(-44, 45),
            SalesPattern(38_450, {"Store 8": 45}, report_delay_days=5),
            currency="GBP",
        ),
        PlanSpec(
            "Ibuprofen gel 5%", "CityMed", 60_000, build_period(-199, 165), SalesPattern(34_180)
        ),
        PlanSpec("Saline nasal spray", "Green Cross", 3000, build_period(-1, 28)),
        PlanSpec("Omega-3 capsules", "North Line", 42_000, upcoming, currency="GBP"),
        PlanSpec(
            "Magnesium 375 mg",
            "Green Cross",
            4000,
            build_period(-33, -3),
            SalesPattern(3420, report_delay_days=7),
            close_date=tenant.get_date(5),
        ),
        PlanSpec("Vitamin D3 2000 IU", "North Line", 12_500, upcoming, status=PlanStatus.DRAFT),
        PlanSpec(
            "Sun care SPF 50",
            "Green Cross",
            75_000,
            build_period(45, 135),
            currency="EUR",
            status=PlanStatus.DRAFT,
        ),
    ]


def _build_past_specs(tenant: DemoTenant) -> list[PlanSpec]:
    # Product, chain, months ago, target, actual, currency.
    results = [
        ("Throat lozenges", "North Line", 1, 9000, 9612, None),
        ("Electrolyte tablets", "CityMed", 1, 5000, 4135, None),
        ("Baby care range", "Green Cross", 1, 38_000, 36_270, "EUR"),
        ("Vitamin D3 2000 IU", "North Line", 2, 11_000, 11_384, None),
        ("Omega-3 capsules", "North Line", 2, 40_000, 35_910, "GBP"),
        ("Probiotic sachets", "Green Cross", 3, 2000, 2148, None),
        ("Throat lozenges", "Wellway Chemists", 4, 1500, 1092, None),
    ]
    return [
        PlanSpec(
            product,
            chain,
            target,
            _get_past_month(tenant.today, months_ago),
            SalesPattern(actual),
            currency=currency,
            status=PlanStatus.CLOSED,
        )
        for product, chain, months_ago, target, actual, currency in results
    ]


def _get_past_month(today: date, months_ago: int) -> tuple[date, date]:
    last_day = today
    for _ in range(months_ago):
        last_day = last_day.replace(day=1) - timedelta(days=1)
    return last_day.replace(day=1), last_day
