from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.imports.spreadsheet.csv_file import CodePage
from pacewell.models import Base, CreatedAt, PrimaryKey


class ImportMode(StrEnum):
    REPLACE = "replace"
    ADD = "add"


class SalesImport(Base):
    """An upload that changed a plan. Its entries and revisions carry its id as `import_id`."""

    __tablename__ = "sales_imports"
    __table_args__ = (Index(None, "plan_id", "sequence_number"),)

    id: Mapped[PrimaryKey]
    # Assigned under the plan's lock, so it is the order of the plan's commits.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id"))
    file_name: Mapped[str]
    # Equal for uploads that report the same sales; see `compute_fingerprint`.
    fingerprint: Mapped[str]
    mode: Mapped[ImportMode]
    first_date: Mapped[date]
    last_date: Mapped[date]
    store_count: Mapped[int]
    entry_count: Mapped[int]
    replaced_count: Mapped[int]
    skipped_row_count: Mapped[int]
    actual_change: Mapped[Decimal]
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[CreatedAt]
    undone_at: Mapped[datetime | None]


class ImportPreset(Base):
    """The columns and code page of a chain's last upload of one kind."""

    __tablename__ = "import_presets"

    chain_id: Mapped[UUID] = mapped_column(ForeignKey("chains.id"), primary_key=True)
    # "units", "revenue" or "stores".
    kind: Mapped[str] = mapped_column(primary_key=True)
    # Column names by role.
    columns: Mapped[dict[str, str]] = mapped_column(JSONB)
    encoding: Mapped[CodePage | None] = mapped_column(Text)
