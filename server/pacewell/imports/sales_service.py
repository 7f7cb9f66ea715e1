"""Previews and commits a sales upload."""

from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.database import release_connection
from pacewell.errors import ConflictError, IdReusedError
from pacewell.imports.history import read_import
from pacewell.imports.models import ImportMode, SalesImport
from pacewell.imports.presets import load_preset, save_preset
from pacewell.imports.sales_changes import (
    Comparison,
    compare_figures,
    compute_fingerprint,
    summarise_comparison,
)
from pacewell.imports.sales_file import SalesFile, read_sales_file
from pacewell.imports.sales_rows import build_plan_rules
from pacewell.imports.sales_schemas import SalesImportResult, SalesPreview, SalesUploadForm
from pacewell.imports.sales_writes import write_changes
from pacewell.imports.schemas import Question
from pacewell.imports.store_index import load_store_index
from pacewell.imports.uploaded_file import build_question_error, require_committable
from pacewell.plans.models import Plan
from pacewell.plans.rules import require_open_plan
from pacewell.plans.scope import get_plan, lock_plan


def preview_sales(
    session: Session, caller: Caller, plan_id: UUID, form: SalesUploadForm
) -> SalesPreview:
    plan = get_plan(session, caller, plan_id)
    sales_file = _read_file(session, caller, plan, form)
    questions, summary = sales_file.questions, None
    if not questions:
        fingerprint = compute_fingerprint(sales_file)
        session.refresh(plan)
        comparison = compare_figures(session, plan, sales_file.figures, fingerprint)
        summary = summarise_comparison(plan, comparison)
        if form.mode is None and comparison.requires_mode():
            questions = [Question.MODE]
    return SalesPreview(
        **dict(sales_file.reading),
        file=sales_file.description,
        questions=questions,
        rows=sales_file.rows,
        summary=summary,
    )


def commit_sales(
    session: Session, caller: Caller, plan_id: UUID, form: SalesUploadForm
) -> SalesImportResult:
    """A replay of `form.id` returns the stored upload, even if the plan has closed since."""
    plan = get_plan(session, caller, plan_id)
    if replay := _find_replay(session, caller, plan, form):
        return replay
    rules = build_plan_rules(plan)
    sales_file = _read_file(session, caller, plan, form)
    rows = require_committable(sales_file.questions, sales_file.rows, form)
    fingerprint = compute_fingerprint(sales_file)

    plan = lock_plan(session, caller, plan_id)
    if replay := _find_replay(session, caller, plan, form):
        return replay
    require_open_plan(plan, caller.today)
    if build_plan_rules(plan) != rules:
        raise ConflictError("upload_plan_changed", "This plan has just changed. Upload again.")
    comparison = compare_figures(session, plan, sales_file.figures, fingerprint)
    if form.mode is None and comparison.requires_mode():
        raise build_question_error(Question.MODE)

    upload = _apply_comparison(session, caller, plan, form, comparison, rows.skipped_count)
    columns = sales_file.reading.get_columns()
    save_preset(session, plan.chain_id, plan.metric, columns, sales_file.description.encoding)
    return SalesImportResult(upload=upload and read_import(session, plan, upload.id))


def _read_file(session: Session, caller: Caller, plan: Plan, form: SalesUploadForm) -> SalesFile:
    require_open_plan(plan, caller.today)
    stores = load_store_index(session, caller, plan.chain_id)
    preset = load_preset(session, plan.chain_id, plan.metric)
    release_connection(session)
    return read_sales_file(form, build_plan_rules(plan), stores, preset)


def _find_replay(
    session: Session, caller: Caller, plan: Plan, form: SalesUploadForm
) -> SalesImportResult | None:
    upload = session.get(SalesImport, form.id) if form.id else None
    if upload is None:
        return None
    request = (plan.id, caller.member_id, form.get_file_name())
    if (upload.plan_id, upload.uploaded_by, upload.file_name) != request:
        raise IdReusedError
    return SalesImportResult(upload=read_import(session, plan, upload.id))


def _apply_comparison(
    session: Session,
    caller: Caller,
    plan: Plan,
    form: SalesUploadForm,
    comparison: Comparison,
    skipped_row_count: int,
) -> SalesImport | None:
    """Record the upload and write its entries. Return None if it would change nothing."""
    changes = comparison.build_changes(form.mode)
    if not changes.figures:
        return None
    days = {day for _, day in changes.figures}
    upload = SalesImport(
        id=form.id or uuid4(),
        plan_id=plan.id,
        file_name=form.get_file_name(),
        fingerprint=comparison.fingerprint,
        mode=form.mode or ImportMode.REPLACE,
        first_date=min(days),
        last_date=max(days),
        store_count=len({store_id for store_id, _ in changes.figures}),
        entry_count=len(changes.figures),
        replaced_count=len(changes.replaced),
        skipped_row_count=skipped_row_count,
        actual_change=changes.compute_actual_change(),
        uploaded_by=caller.member_id,
    )
    session.add(upload)
    try:
        session.flush()
    # The plan's lock does not exclude a concurrent use of the id in another plan.
    except IntegrityError as cause:
        raise IdReusedError from cause
    write_changes(session, caller, plan, upload, changes)
    return upload
