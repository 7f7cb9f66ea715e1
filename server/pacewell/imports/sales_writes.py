"""Writes and reverses an upload's entries. Both need the plan's lock."""

from collections.abc import Iterator, Sequence
from typing import cast
from uuid import UUID

import psycopg
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select, text
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.clock import get_now
from pacewell.errors import ConflictError
from pacewell.imports.models import SalesImport
from pacewell.imports.sales_changes import SalesChanges
from pacewell.imports.sales_rows import Figures
from pacewell.plans.models import Plan
from pacewell.sales.models import EntryRevision, RevisionAction, SalesEntry
from pacewell.sales.revisions import revise_entries
from pacewell.sales.totals import TotalsDelta, update_totals

_BATCH_SIZE = 10_000
_CREATE_STAGING_TABLE = text("""
    CREATE TEMPORARY TABLE uploaded_figures (store_id uuid, date date, value numeric)
    ON COMMIT DROP
""")
_INSERT_STAGED_ENTRIES = text("""
    INSERT INTO sales_entries
        (id, plan_id, store_id, date, value, entered_by, import_id, is_voided, created_at)
    SELECT gen_random_uuid(), :plan_id, store_id, date, value, :member_id, :id, false, :created_at
    FROM uploaded_figures
""")


def write_changes(
    session: Session, caller: Caller, plan: Plan, upload: SalesImport, changes: SalesChanges
) -> None:
    replaced_ids = [entry_id for overlap in changes.replaced for entry_id in overlap.entry_ids]
    for condition in _match_in_batches(replaced_ids):
        revise_entries(session, caller, plan, condition, RevisionAction.REPLACED, upload.id)
    _insert_entries(session, upload, changes.figures)
    deltas = [TotalsDelta(*key, value, 1) for key, value in changes.figures.items()]
    update_totals(session, plan, deltas)


def reverse_changes(session: Session, caller: Caller, plan: Plan, upload: SalesImport) -> None:
    """Void the entries that `upload` added, and restore those that it replaced."""
    is_own_entry = SalesEntry.import_id == upload.id
    manual_revisions = (
        select(EntryRevision)
        .join(SalesEntry)
        .where(is_own_entry, EntryRevision.import_id.is_(None))
    )
    if session.scalar(select(manual_revisions.exists())):
        message = "An entry from this upload has been changed since, so it can't be undone."
        raise ConflictError("upload_entries_changed", message)

    replaced_ids = session.scalars(
        select(EntryRevision.entry_id).filter_by(
            import_id=upload.id, action=RevisionAction.REPLACED
        )
    ).all()
    revise_entries(session, caller, plan, is_own_entry, RevisionAction.VOIDED, upload.id)
    for condition in _match_in_batches(replaced_ids):
        revise_entries(session, caller, plan, condition, RevisionAction.RESTORED, upload.id)
    upload.undone_at = get_now()


def _match_in_batches(entry_ids: Sequence[UUID]) -> Iterator[ColumnElement[bool]]:
    """Yield conditions that together match `entry_ids`. Batches bound a revision's memory."""
    for start in range(0, len(entry_ids), _BATCH_SIZE):
        yield SalesEntry.id == any_(literal(entry_ids[start : start + _BATCH_SIZE], ARRAY(Uuid)))


def _insert_entries(session: Session, upload: SalesImport, figures: Figures) -> None:
    session.execute(_CREATE_STAGING_TABLE)
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy("COPY uploaded_figures FROM STDIN") as copy:
        for (store_id, day), value in figures.items():
            copy.write_row((store_id, day, value))
    parameters = {
        "id": upload.id,
        "plan_id": upload.plan_id,
        "member_id": upload.uploaded_by,
        "created_at": upload.created_at,
    }
    session.execute(_INSERT_STAGED_ENTRIES, parameters)
