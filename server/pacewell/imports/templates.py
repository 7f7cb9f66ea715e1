"""Builds the workbooks that users fill in and upload."""

from base64 import b64encode
from collections.abc import Iterable, Sequence
from io import BytesIO
from uuid import UUID

from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import Select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Store, StoreStatus
from pacewell.chains.scope import get_chain, select_stores
from pacewell.imports.schemas import TemplateOut
from pacewell.members.models import Role
from pacewell.plans.models import Metric
from pacewell.plans.scope import get_plan
from pacewell.schemas import Language
from pacewell.text_search import build_natural_key

_XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
_TEXT_FORMAT = "@"
_COLUMN_WIDTH = 26
_SALES_HEADERS = {
    "en": ["Store code", "Store name", "Date"],
    "es": ["Código de farmacia", "Nombre de farmacia", "Fecha"],
}
_VALUE_HEADERS = {
    "en": {Metric.UNITS: "Units", Metric.REVENUE: "Revenue"},
    "es": {Metric.UNITS: "Unidades", Metric.REVENUE: "Importe"},
}
_STORE_HEADERS = {
    "en": ["Code", "Name", "City", "Address"],
    "es": ["Código", "Nombre", "Ciudad", "Dirección"],
}


def build_sales_template(
    session: Session, caller: Caller, plan_id: UUID, language: Language
) -> TemplateOut:
    plan = get_plan(session, caller, plan_id)
    statement = _select_chain_stores(caller, plan.chain_id)
    if plan.store_id:
        statement = statement.where(Store.id == plan.store_id)
    else:
        statement = statement.where(Store.status == StoreStatus.ACTIVE)
    # The first column is the one read, so a store without a code has its name there.
    rows = [[code or name, name] for code, name, *_ in session.execute(statement)]
    headers = [*_SALES_HEADERS[language], _VALUE_HEADERS[language][plan.metric]]
    return _build_template(headers, rows, text_column_count=2)


def build_store_template(
    session: Session, caller: Caller, chain_id: UUID, language: Language
) -> TemplateOut:
    chain = get_chain(session, caller, chain_id)
    caller.require_role(Role.MANAGER)
    stores = session.execute(_select_chain_stores(caller, chain.id))
    rows = [[code or "", name, city, address] for code, name, city, address in stores]
    return _build_template(_STORE_HEADERS[language], rows, text_column_count=4)


def _select_chain_stores(caller: Caller, chain_id: UUID) -> Select[str | None, str, str, str]:
    return (
        select_stores(caller)
        .with_only_columns(Store.external_code, Store.name, Store.city, Store.address)
        .where(Store.chain_id == chain_id)
        .order_by(build_natural_key(Store.name), Store.id)
    )


def _build_template(
    headers: Sequence[str], rows: Iterable[Sequence[str]], text_column_count: int
) -> TemplateOut:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Pacewell"
    sheet.freeze_panes = "A2"
    for column, header in enumerate(headers, start=1):
        sheet.cell(1, column, header).font = Font(bold=True)
        dimension = sheet.column_dimensions[get_column_letter(column)]
        dimension.width = _COLUMN_WIDTH
        if column <= text_column_count:
            # Keeps the leading zeros of codes typed into new rows.
            dimension.number_format = _TEXT_FORMAT
    for row_number, row in enumerate(rows, start=2):
        for column, text in enumerate(row, start=1):
            cell = sheet.cell(row_number, column, ILLEGAL_CHARACTERS_RE.sub(" ", text))
            # openpyxl would store text that starts with "=" as a formula.
            cell.data_type = "s"
            cell.number_format = _TEXT_FORMAT

    content = BytesIO()
    workbook.save(content)
    return TemplateOut(mime=_XLSX_MIME, data=b64encode(content.getvalue()).decode())
