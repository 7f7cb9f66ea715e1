"""Entries with their store, author and history."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Store
from pacewell.chains.scope import get_store
from pacewell.errors import NotFoundError
from pacewell.members.models import Member, User
from pacewell.pagination import Page, fetch_page
from pacewell.plans.models import Plan, PlanStatus, build_status_expression
from pacewell.plans.scope import get_plan
from pacewell.sales.models import EntryRevision, RevisionAction, SalesEntry
from pacewell.sales.schemas import (
    EntryDetailOut,
    EntryFilter,
    EntryOut,
    PlanEntryFilter,
    RevisionOut,
)
from pacewell.sales.scope import can_revise_entry, select_entries

MAX_HISTORY_LENGTH = 200


def list_plan_entries(
    session: Session, caller: Caller, plan_id: UUID, query: PlanEntryFilter
) -> Page[EntryOut]:
    plan = get_plan(session, caller, plan_id)
    statement = _select_entry_rows(caller).where(SalesEntry.plan_id == plan.id)
    if query.store_id:
        store = get_store(session, caller, query.store_id)
        statement = statement.where(SalesEntry.store_id == store.id)
    return _fetch_entry_page(session, caller, statement, query)


def list_store_entries(
    session: Session, caller: Caller, store_id: UUID, query: EntryFilter
) -> Page[EntryOut]:
    store = get_store(session, caller, store_id)
    statement = _select_entry_rows(caller).where(SalesEntry.store_id == store.id)
    return _fetch_entry_page(session, caller, statement, query)


def read_entry(session: Session, caller: Caller, plan_id: UUID, entry_id: UUID) -> EntryOut:
    row = session.execute(
        _select_entry_rows(caller).where(SalesEntry.plan_id == plan_id, SalesEntry.id == entry_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError("entry")
    return _build_entry_out(caller, row)


def read_entry_detail(
    session: Session, caller: Caller, plan_id: UUID, entry_id: UUID
) -> EntryDetailOut:
    entry = read_entry(session, caller, plan_id, entry_id)
    revisions = session.execute(
        select(*EntryRevision.__table__.columns, User.display_name.label("author_name"))
        .join(Member, Member.id == EntryRevision.changed_by)
        .join(User, User.id == Member.user_id)
        .where(EntryRevision.entry_id == entry.id)
        .order_by(EntryRevision.id.desc())
        .limit(MAX_HISTORY_LENGTH)
    )
    history = [RevisionOut.model_validate(row) for row in revisions]
    return EntryDetailOut(**entry.model_dump(), history=history)


def _fetch_entry_page(
    session: Session, caller: Caller, statement: Select[*tuple[Any, ...]], query: EntryFilter
) -> Page[EntryOut]:
    if query.start_date:
        statement = statement.where(SalesEntry.date >= query.start_date)
    if query.end_date:
        statement = statement.where(SalesEntry.date <= query.end_date)
    if not query.include_voided:
        statement = statement.where(~SalesEntry.is_voided)
    sort_keys = (SalesEntry.date, SalesEntry.created_at, SalesEntry.id)
    rows, cursor = fetch_page(session, statement, query, sort_keys, is_descending=True)
    return Page(items=[_build_entry_out(caller, row) for row in rows], next_cursor=cursor)


def _select_entry_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    is_corrected = exists().where(
        EntryRevision.entry_id == SalesEntry.id, EntryRevision.action == RevisionAction.CORRECTED
    )
    return (
        select_entries(caller)
        .with_only_columns(
            *SalesEntry.__table__.columns,
            Plan.product,
            Plan.metric,
            Plan.currency,
            build_status_expression(caller.today).label("plan_status"),
            Store.name.label("store_name"),
            User.display_name.label("author_name"),
            is_corrected.label("is_corrected"),
        )
        .join(Store, Store.id == SalesEntry.store_id)
        .join(Member, Member.id == SalesEntry.entered_by)
        .join(User, User.id == Member.user_id)
    )


def _build_entry_out(caller: Caller, row: Row[*tuple[Any, ...]]) -> EntryOut:
    is_changeable = row.plan_status == PlanStatus.ACTIVE and not row.is_voided
    return EntryOut(
        **row._asdict(),
        source="upload" if row.import_id else "manual",
        can_edit=is_changeable and can_revise_entry(caller, row.entered_by),
    )
