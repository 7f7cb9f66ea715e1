"""Lists a plan's uploads, and undoes the latest."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.errors import ConflictError, NotFoundError
from pacewell.imports.models import SalesImport
from pacewell.imports.sales_schemas import SalesImportOut
from pacewell.imports.sales_writes import reverse_changes
from pacewell.members.models import Member, User
from pacewell.pagination import Page, PageRequest, fetch_page
from pacewell.plans.models import Plan
from pacewell.plans.rules import require_open_plan
from pacewell.plans.scope import get_plan, lock_plan


def list_imports(
    session: Session, caller: Caller, plan_id: UUID, query: PageRequest
) -> Page[SalesImportOut]:
    statement = _select_import_rows(get_plan(session, caller, plan_id))
    sort_keys = [SalesImport.sequence_number]
    rows, cursor = fetch_page(session, statement, query, sort_keys, is_descending=True)
    return Page(items=[SalesImportOut.model_validate(row) for row in rows], next_cursor=cursor)


def read_import(session: Session, plan: Plan, import_id: UUID) -> SalesImportOut:
    statement = _select_import_rows(plan).where(SalesImport.id == import_id)
    return SalesImportOut.model_validate(session.execute(statement).one())


def undo_import(session: Session, caller: Caller, plan_id: UUID, import_id: UUID) -> None:
    """Undoing an upload again has no further effect."""
    plan = lock_plan(session, caller, plan_id)
    upload = session.scalar(select(SalesImport).filter_by(id=import_id, plan_id=plan.id))
    if upload is None:
        raise NotFoundError("upload")
    if upload.undone_at:
        return
    require_open_plan(plan, caller.today)
    if upload.id != session.scalar(_select_latest_id(plan)):
        raise ConflictError("upload_not_latest", "Only the plan's latest upload can be undone.")
    reverse_changes(session, caller, plan, upload)


def _select_latest_id(plan: Plan) -> Select[UUID]:
    return (
        select(SalesImport.id)
        .where(SalesImport.plan_id == plan.id, SalesImport.undone_at.is_(None))
        .order_by(SalesImport.sequence_number.desc())
        .limit(1)
    )


def _select_import_rows(plan: Plan) -> Select[*tuple[Any, ...]]:
    latest_id = _select_latest_id(plan).correlate(None).scalar_subquery()
    return (
        select(
            *SalesImport.__table__.columns,
            User.display_name.label("uploaded_by_name"),
            SalesImport.id.is_not_distinct_from(latest_id).label("is_latest"),
        )
        .join(Member, Member.id == SalesImport.uploaded_by)
        .join(User, User.id == Member.user_id)
        .where(SalesImport.plan_id == plan.id)
    )
