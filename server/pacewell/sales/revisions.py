"""Changes to existing entries. Each one writes history and updates the totals."""

from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, insert, literal, select, update
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.clock import get_now
from pacewell.plans.models import Plan
from pacewell.sales.models import EntryRevision, RevisionAction, SalesEntry
from pacewell.sales.totals import TotalsDelta, update_totals


def correct_entry_value(
    session: Session, caller: Caller, plan: Plan, entry: SalesEntry, value: Decimal
) -> None:
    session.add(
        EntryRevision(
            entry_id=entry.id,
            action=RevisionAction.CORRECTED,
            previous_value=entry.value,
            changed_by=caller.member_id,
        )
    )
    delta = TotalsDelta(entry.store_id, entry.date, value - entry.value, entry_count=0)
    entry.value = value
    update_totals(session, plan, [delta])


def revise_entries(
    session: Session,
    caller: Caller,
    plan: Plan,
    condition: ColumnElement[bool],
    action: Literal[RevisionAction.VOIDED, RevisionAction.REPLACED, RevisionAction.RESTORED],
    import_id: UUID | None = None,
) -> int:
    """Void or restore the entries of the locked `plan` that match `condition`; return their count.

    Entries that are already in the requested state are left alone.
    """
    is_voiding = action != RevisionAction.RESTORED
    revised = (
        update(SalesEntry)
        .where(SalesEntry.plan_id == plan.id, SalesEntry.is_voided != is_voiding, condition)
        .values(is_voided=is_voiding)
        .returning(SalesEntry.id, SalesEntry.store_id, SalesEntry.date, SalesEntry.value)
        .cte("revised")
    )
    history = insert(EntryRevision).from_select(
        ["entry_id", "previous_value", "action", "changed_by", "import_id", "created_at"],
        select(
            revised.c.id,
            revised.c.value,
            literal(action.value),
            literal(caller.member_id),
            literal(import_id, Uuid),
            literal(get_now()),
        ),
    )
    rows = session.execute(
        select(revised.c.store_id, revised.c.date, revised.c.value).add_cte(history.cte("history"))
    )
    sign = -1 if is_voiding else 1
    deltas = [TotalsDelta(store_id, date, sign * value, sign) for store_id, date, value in rows]
    update_totals(session, plan, deltas)
    return len(deltas)
