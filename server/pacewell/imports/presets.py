"""Remembers how each chain's files are read."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pacewell.imports.models import ImportPreset
from pacewell.imports.spreadsheet.csv_file import CodePage
from pacewell.imports.uploaded_file import Preset


def load_preset(session: Session, chain_id: UUID, kind: str) -> Preset:
    stored = session.get(ImportPreset, (chain_id, kind))
    return Preset(stored.columns, stored.encoding) if stored else Preset()


def save_preset(
    session: Session,
    chain_id: UUID,
    kind: str,
    columns: Mapping[str, str | None],
    encoding: CodePage | None,
) -> None:
    named_columns = {role: name for role, name in columns.items() if name}
    values = {"columns": named_columns, "encoding": encoding}
    session.execute(
        insert(ImportPreset)
        .values(chain_id=chain_id, kind=kind, **values)
        .on_conflict_do_update(index_elements=["chain_id", "kind"], set_=values)
    )
