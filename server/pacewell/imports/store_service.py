"""Previews and commits a store upload."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import insert, update
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Store
from pacewell.chains.scope import get_chain
from pacewell.chains.store_service import lock_store_codes
from pacewell.database import release_connection
from pacewell.events.changes import Change, publish_change
from pacewell.imports.presets import load_preset, save_preset
from pacewell.imports.row_report import RowReport, start_report
from pacewell.imports.schemas import FileOut, Question
from pacewell.imports.spreadsheet.headers import STORE_RULES
from pacewell.imports.store_index import StoreDetails, load_store_index
from pacewell.imports.store_rows import StoreChanges, StoreRow, compare_stores, read_store_rows
from pacewell.imports.store_schemas import (
    StoreChangeOut,
    StorePreview,
    StoreSummary,
    StoreUploadForm,
)
from pacewell.imports.uploaded_file import open_upload, require_committable
from pacewell.members.models import Role

_PRESET_KIND = "stores"
_MAX_LISTED_STORE_COUNT = 200


@dataclass(frozen=True)
class StoreFile:
    description: FileOut
    columns: dict[str, str | None]
    questions: list[Question]
    rows: dict[int, StoreRow] = field(default_factory=dict)
    report: RowReport = field(default_factory=RowReport)


def preview_stores(
    session: Session, caller: Caller, chain_id: UUID, form: StoreUploadForm
) -> StorePreview:
    store_file = _read_file(session, caller, chain_id, form)
    changes = _compare_file(session, caller, chain_id, store_file)
    return StorePreview(
        file=store_file.description,
        questions=store_file.questions,
        name_column=store_file.columns["name"],
        code_column=store_file.columns["code"],
        city_column=store_file.columns["city"],
        address_column=store_file.columns["address"],
        rows=None if store_file.questions else store_file.report.build_schema(),
        summary=None if store_file.questions else _summarise_changes(changes),
        new_stores=_list_stores(changes.new_stores),
        updated_stores=_list_stores(changes.updated_stores),
    )


def commit_stores(
    session: Session, caller: Caller, chain_id: UUID, form: StoreUploadForm
) -> StoreSummary:
    store_file = _read_file(session, caller, chain_id, form)
    lock_store_codes(session, chain_id)
    changes = _compare_file(session, caller, chain_id, store_file)
    require_committable(store_file.questions, store_file.report.build_schema(), form)

    if changes.updated_stores:
        session.execute(update(Store), [store._asdict() for store in changes.updated_stores])
    if changes.new_stores:
        session.execute(
            insert(Store).values(org_id=caller.org_id, chain_id=chain_id),
            [store._asdict() for store in changes.new_stores],
        )
    save_preset(
        session, chain_id, _PRESET_KIND, store_file.columns, store_file.description.encoding
    )
    publish_change(
        session, Change(resource="chain", id=chain_id, org_id=caller.org_id, chain_id=chain_id)
    )
    return _summarise_changes(changes)


def _read_file(
    session: Session, caller: Caller, chain_id: UUID, form: StoreUploadForm
) -> StoreFile:
    get_chain(session, caller, chain_id)
    caller.require_role(Role.MANAGER)
    preset = load_preset(session, chain_id, _PRESET_KIND)
    release_connection(session)

    choices = {
        "name": form.name_column,
        "code": form.code_column,
        "city": form.city_column,
        "address": form.address_column,
    }
    upload = open_upload(form, choices, preset, STORE_RULES)
    columns = {role: next(iter(upload.candidates[role]), None) for role in StoreRow._fields}
    if upload.is_sheet_ambiguous:
        return StoreFile(upload.description, columns, [Question.SHEET])
    if columns["name"] is None:
        return StoreFile(upload.description, columns, [Question.COLUMNS])

    records = list(upload.table.read_records(list(columns.values())))
    report = start_report(upload.table, records)
    header = StoreRow(*(name or "" for name in columns.values()))
    rows = read_store_rows(records, header, report)
    return StoreFile(upload.description, columns, [], rows, report)


def _compare_file(
    session: Session, caller: Caller, chain_id: UUID, store_file: StoreFile
) -> StoreChanges:
    stores = load_store_index(session, caller, chain_id)
    return compare_stores(store_file.rows, stores, store_file.report)


def _summarise_changes(changes: StoreChanges) -> StoreSummary:
    return StoreSummary(
        new_count=len(changes.new_stores),
        updated_count=len(changes.updated_stores),
        unchanged_count=changes.unchanged_count,
    )


def _list_stores(stores: list[StoreDetails]) -> list[StoreChangeOut]:
    return [StoreChangeOut.model_validate(store) for store in stores[:_MAX_LISTED_STORE_COUNT]]
