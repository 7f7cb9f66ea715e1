"""Adding, correcting and voiding one entry."""

from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.scope import get_store
from pacewell.errors import ConflictError, ForbiddenError, IdReusedError
from pacewell.plans import rules
from pacewell.plans.amounts import require_valid_precision
from pacewell.plans.models import Plan
from pacewell.plans.scope import lock_plan
from pacewell.sales.entry_reads import read_entry, read_entry_detail
from pacewell.sales.models import EntryRevision, RevisionAction, SalesEntry
from pacewell.sales.revisions import correct_entry_value, revise_entries
from pacewell.sales.schemas import EntryCorrection, EntryCreate, EntryDetailOut, EntryOut
from pacewell.sales.scope import can_revise_entry, get_entry
from pacewell.sales.totals import TotalsDelta, update_totals


def add_entry(session: Session, caller: Caller, plan_id: UUID, body: EntryCreate) -> EntryOut:
    """Add an entry. A replay returns the stored entry, even if the plan has closed since."""
    plan = lock_plan(session, caller, plan_id)
    entry_id = body.id or uuid4()
    stored_entry = session.get(SalesEntry, entry_id)
    if stored_entry:
        _require_replay(session, caller, plan, stored_entry, body)
    else:
        rules.require_store_in_plan(plan, get_store(session, caller, body.store_id))
        rules.require_date_in_period(plan, body.date)
        require_valid_precision(body.value, plan.currency, field="value")
        rules.require_open_plan(plan, caller.today)
        _insert_entry(session, caller, plan, entry_id, body)
    return read_entry(session, caller, plan.id, entry_id)


def correct_entry(
    session: Session, caller: Caller, plan_id: UUID, entry_id: UUID, body: EntryCorrection
) -> EntryDetailOut:
    plan, entry = _lock_entry(session, caller, plan_id, entry_id)
    if entry.is_voided:
        raise ConflictError("entry_voided", "This entry has been voided. Add a new one instead.")
    require_valid_precision(body.value, plan.currency, field="value")
    if body.value != entry.value:
        if body.expected_value not in (None, entry.value):
            message = "Someone else has corrected this entry. Check it, then try again."
            raise ConflictError("entry_changed", message)
        correct_entry_value(session, caller, plan, entry, body.value)
    return read_entry_detail(session, caller, plan.id, entry.id)


def void_entry(session: Session, caller: Caller, plan_id: UUID, entry_id: UUID) -> EntryDetailOut:
    plan, entry = _lock_entry(session, caller, plan_id, entry_id)
    revise_entries(session, caller, plan, SalesEntry.id == entry.id, RevisionAction.VOIDED)
    return read_entry_detail(session, caller, plan.id, entry.id)


def _lock_entry(
    session: Session, caller: Caller, plan_id: UUID, entry_id: UUID
) -> tuple[Plan, SalesEntry]:
    """Return the locked plan and its entry, if `caller` may change that entry now."""
    plan = lock_plan(session, caller, plan_id)
    entry = get_entry(session, caller, plan.id, entry_id)
    if not can_revise_entry(caller, entry.entered_by):
        raise ForbiddenError
    rules.require_open_plan(plan, caller.today)
    return plan, entry


def _insert_entry(
    session: Session, caller: Caller, plan: Plan, entry_id: UUID, body: EntryCreate
) -> None:
    statement = insert(SalesEntry).values(
        id=entry_id,
        plan_id=plan.id,
        store_id=body.store_id,
        date=body.date,
        value=body.value,
        entered_by=caller.member_id,
    )
    # The plan's lock does not exclude a concurrent use of the id in another plan.
    if session.scalar(statement.on_conflict_do_nothing().returning(SalesEntry.id)) is None:
        raise IdReusedError
    update_totals(session, plan, [TotalsDelta(body.store_id, body.date, body.value, 1)])


def _require_replay(
    session: Session, caller: Caller, plan: Plan, entry: SalesEntry, body: EntryCreate
) -> None:
    """Refuse `body` unless it is the request with which `caller` created `entry`."""
    first_revised_value = (
        select(EntryRevision.previous_value)
        .where(EntryRevision.entry_id == entry.id)
        .order_by(EntryRevision.id)
        .limit(1)
        .scalar_subquery()
    )
    original_value = session.scalar(select(func.coalesce(first_revised_value, entry.value)))
    original = (entry.entered_by, entry.plan_id, entry.store_id, entry.date, original_value)
    if original != (caller.member_id, plan.id, body.store_id, body.date, body.value):
        raise IdReusedError
