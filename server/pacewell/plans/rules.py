"""The rules that a plan and its entries must satisfy."""

from datetime import date

from pacewell.chains.models import Store
from pacewell.errors import ConflictError, RuleViolationError
from pacewell.plans.models import Plan, PlanStatus

MAX_PERIOD_YEARS = 3


def require_valid_period(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        message = "The end date must be on or after the start date."
        raise RuleViolationError("end_before_start", message, field="endDate")
    # Compared as tuples, because 29 February has no anniversary in most years.
    anniversary = (start_date.year + MAX_PERIOD_YEARS, start_date.month, start_date.day)
    if (end_date.year, end_date.month, end_date.day) >= anniversary:
        message = f"A period can last at most {MAX_PERIOD_YEARS} years."
        raise RuleViolationError(
            "period_too_long", message, field="endDate", max_years=MAX_PERIOD_YEARS
        )


def require_date_in_period(plan: Plan, entry_date: date) -> None:
    if not plan.start_date <= entry_date <= plan.end_date:
        raise RuleViolationError(
            "date_outside_period",
            f"The date {format_date(entry_date)} is outside this plan, which runs from "
            f"{format_date(plan.start_date)} to {format_date(plan.end_date)}.",
            field="date",
            date=entry_date,
            start_date=plan.start_date,
            end_date=plan.end_date,
        )


def require_open_plan(plan: Plan, today: date) -> None:
    """Refuse a change to the entries of a draft or a closed plan."""
    if plan.status == PlanStatus.DRAFT:
        raise ConflictError("plan_not_published", "This plan is a draft. Publish it first.")
    require_unclosed_plan(plan, today)


def require_unclosed_plan(plan: Plan, today: date) -> None:
    if plan.get_status(today) == PlanStatus.CLOSED:
        raise ConflictError("plan_closed", "This plan is closed. A manager can reopen it.")


def require_store_in_plan(plan: Plan, store: Store) -> None:
    if store.chain_id != plan.chain_id or plan.store_id not in (None, store.id):
        message = f"{store.name} isn't part of this plan."
        raise RuleViolationError("store_not_in_plan", message, field="storeId", store=store.name)


def format_date(value: date) -> str:
    return f"{value.day} {value:%B %Y}"
