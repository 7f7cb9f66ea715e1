"""Creating, editing and deleting plans, and changing their status."""

from datetime import timedelta
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.scope import get_chain, get_store
from pacewell.clock import get_now
from pacewell.errors import ConflictError, IdReusedError, RuleViolationError
from pacewell.members.models import Role
from pacewell.plans import rules
from pacewell.plans.amounts import require_valid_precision
from pacewell.plans.changes import publish_plan_change
from pacewell.plans.models import Metric, Plan, PlanStatus
from pacewell.plans.reads import read_plan
from pacewell.plans.schemas import PlanCreate, PlanOut, PlanUpdate
from pacewell.plans.scope import lock_plan
from pacewell.sales.models import DailyTotal

REOPEN_DURATION = timedelta(days=7)
FIELDS_LOCKED_BY_ENTRIES = ("chain_id", "store_id", "metric", "currency")


def create_plan(session: Session, caller: Caller, body: PlanCreate) -> PlanOut:
    """Create a draft. A retry with the same `body.id` overwrites that draft."""
    get_chain(session, caller, body.chain_id)
    caller.require_role(Role.MANAGER)
    fields = body.model_dump() | {"org_id": caller.org_id, "close_date": body.end_date}
    # Never added to the session, so that unvalidated values cannot be flushed.
    candidate = Plan(**fields)
    _validate_plan(session, caller, candidate)
    fields["currency"] = candidate.currency

    is_own_draft = and_(Plan.org_id == caller.org_id, Plan.status == PlanStatus.DRAFT)
    plan = session.scalar(
        insert(Plan)
        .values(fields)
        .on_conflict_do_update(index_elements=[Plan.id], set_=fields, where=is_own_draft)
        .returning(Plan)
    )
    if plan is None:
        raise IdReusedError
    return _save_plan(session, caller, plan)


def update_plan(session: Session, caller: Caller, plan_id: UUID, body: PlanUpdate) -> PlanOut:
    plan = lock_plan(session, caller, plan_id)
    caller.require_role(Role.MANAGER)
    if body.expected_updated_at not in (None, plan.updated_at):
        message = "Someone else has changed this plan. Check their changes, then edit it again."
        raise ConflictError("plan_changed", message)
    rules.require_unclosed_plan(plan, caller.today)
    if plan.has_entries:
        _require_locked_fields_unchanged(plan, body)

    # Announced under the current chain too, in case the edit moves the plan to another.
    publish_plan_change(session, plan)
    is_reopened = plan.close_date > plan.end_date
    # Unvalidated values must not reach the table's constraints.
    with session.no_autoflush:
        body.apply_changes(plan)
        get_chain(session, caller, plan.chain_id)
        _validate_plan(session, caller, plan)
        _require_entries_in_period(session, plan)
    plan.close_date = max(plan.close_date, plan.end_date) if is_reopened else plan.end_date
    return _save_plan(session, caller, plan)


def change_plan_status(
    session: Session, caller: Caller, plan_id: UUID, status: PlanStatus
) -> PlanOut:
    """Publish, close or reopen the plan. Asking for its current status changes nothing."""
    plan = lock_plan(session, caller, plan_id)
    caller.require_role(Role.MANAGER)
    current_status = plan.get_status(caller.today)
    if status == current_status:
        return read_plan(session, caller, plan.id)
    if status == PlanStatus.CLOSED:
        rules.require_open_plan(plan, caller.today)
    if current_status == PlanStatus.CLOSED:
        plan.close_date = max(plan.end_date, caller.today + REOPEN_DURATION)
    plan.status = status
    return _save_plan(session, caller, plan)


def delete_plan(session: Session, caller: Caller, plan_id: UUID) -> None:
    plan = lock_plan(session, caller, plan_id)
    caller.require_role(Role.MANAGER)
    if plan.status != PlanStatus.DRAFT:
        raise ConflictError(
            "plan_not_draft", "Only a draft can be deleted. Close the plan instead."
        )
    publish_plan_change(session, plan)
    session.delete(plan)


def _save_plan(session: Session, caller: Caller, plan: Plan) -> PlanOut:
    plan.updated_at = get_now()
    session.flush()
    publish_plan_change(session, plan)
    return read_plan(session, caller, plan.id)


def _validate_plan(session: Session, caller: Caller, plan: Plan) -> None:
    """Check the rules that span several fields, and clear the currency of a units plan."""
    if plan.store_id:
        rules.require_store_in_plan(plan, get_store(session, caller, plan.store_id))
    if plan.metric == Metric.UNITS:
        plan.currency = None
    elif plan.currency is None:
        message = "Choose a currency for a revenue plan."
        raise RuleViolationError("currency_required", message, field="currency")
    require_valid_precision(plan.target, plan.currency, field="target")
    rules.require_valid_period(plan.start_date, plan.end_date)


def _require_locked_fields_unchanged(plan: Plan, body: PlanUpdate) -> None:
    for name, value in body.get_changes().items():
        if name in FIELDS_LOCKED_BY_ENTRIES and value != getattr(plan, name):
            message = "The chain, store, metric and currency can't change once a plan has sales."
            raise ConflictError("plan_has_entries", message, field=to_camel(name))


def _require_entries_in_period(session: Session, plan: Plan) -> None:
    first_date, last_date = session.execute(
        select(func.min(DailyTotal.date), func.max(DailyTotal.date)).where(
            DailyTotal.plan_id == plan.id
        )
    ).one()
    if first_date and (first_date < plan.start_date or last_date > plan.end_date):
        raise RuleViolationError(
            "period_excludes_entries",
            f"This plan has sales from {rules.format_date(first_date)} to "
            f"{rules.format_date(last_date)}. The period must include them.",
            field="startDate" if first_date < plan.start_date else "endDate",
            start_date=first_date,
            end_date=last_date,
        )
