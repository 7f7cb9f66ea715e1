from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.pagination import Page
from pacewell.sales import daily_totals, entry_reads, entry_service, store_totals
from pacewell.sales.schemas import (
    DailyTotalFilter,
    DailyTotalsOut,
    EntryCorrection,
    EntryCreate,
    EntryDetailOut,
    EntryFilter,
    EntryOut,
    PlanEntryFilter,
    StoreTotalFilter,
    StoreTotalPage,
)

router = APIRouter(tags=["sales"])

EntryId = Annotated[UUID, Path(alias="entryId")]


@router.get("/plans/{id}/daily-totals")
def list_daily_totals(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    query: Annotated[DailyTotalFilter, Query()],
) -> DailyTotalsOut:
    return daily_totals.list_daily_totals(session, caller, id, query)


@router.get("/plans/{id}/store-totals")
def list_store_totals(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    query: Annotated[StoreTotalFilter, Query()],
) -> StoreTotalPage:
    return store_totals.list_store_totals(session, caller, id, query)


@router.get("/plans/{id}/entries")
def list_plan_entries(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    query: Annotated[PlanEntryFilter, Query()],
) -> Page[EntryOut]:
    return entry_reads.list_plan_entries(session, caller, id, query)


@router.post("/plans/{id}/entries", status_code=HTTPStatus.CREATED)
def add_entry(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: EntryCreate
) -> EntryOut:
    return entry_service.add_entry(session, caller, id, body)


@router.get("/plans/{id}/entries/{entryId}")
def get_entry(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, entry_id: EntryId
) -> EntryDetailOut:
    return entry_reads.read_entry_detail(session, caller, id, entry_id)


@router.patch("/plans/{id}/entries/{entryId}")
def correct_entry(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    entry_id: EntryId,
    body: EntryCorrection,
) -> EntryDetailOut:
    return entry_service.correct_entry(session, caller, id, entry_id, body)


@router.delete("/plans/{id}/entries/{entryId}")
def void_entry(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, entry_id: EntryId
) -> EntryDetailOut:
    return entry_service.void_entry(session, caller, id, entry_id)


@router.get("/stores/{id}/entries")
def list_store_entries(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    query: Annotated[EntryFilter, Query()],
) -> Page[EntryOut]:
    return entry_reads.list_store_entries(session, caller, id, query)
