"""What the sales upload and the store upload share."""

from enum import StrEnum
from typing import Annotated, Any, Literal

from fastapi import UploadFile
from pydantic import BeforeValidator, Field

from pacewell.imports.spreadsheet.cells import format_cell
from pacewell.imports.spreadsheet.csv_file import CodePage, resolve_code_page
from pacewell.schemas import MAX_SHORT_TEXT_LENGTH, ApiModel

# None leaves the choice to the server.
ColumnChoice = Annotated[str | None, Field(max_length=200)]
OptionalRole = Literal["product", "code", "city", "address"]


class Question(StrEnum):
    """What the user must decide before the commit."""

    SHEET = "sheet"
    COLUMNS = "columns"
    PRODUCTS = "products"
    DATE_ORDER = "date_order"
    DECIMAL_SEPARATOR = "decimal_separator"
    MODE = "mode"


class UploadForm(ApiModel):
    file: UploadFile
    sheet_name: str | None = Field(default=None, max_length=200)
    encoding: Annotated[CodePage | None, BeforeValidator(resolve_code_page)] = Field(
        default=None, description="For CSV that is not Unicode"
    )
    omitted_columns: list[OptionalRole] = Field(
        default_factory=list, max_length=4, description="Roles for which no column is read"
    )
    skip_invalid_rows: bool = False

    def get_file_name(self) -> str:
        # PostgreSQL cannot store NUL in text.
        return format_cell((self.file.filename or "").replace("\x00", ""))[:MAX_SHORT_TEXT_LENGTH]


class ColumnOut(ApiModel):
    name: str
    samples: list[str]


class FileOut(ApiModel):
    """How the file was read."""

    name: str
    sheet_name: str | None
    sheet_names: list[str]
    encoding: CodePage | None = Field(description="Null for a workbook")
    columns: list[ColumnOut]


class RowErrorOut(ApiModel):
    row: int
    code: str
    message: str
    params: dict[str, Any]


class RowsOut(ApiModel):
    """Every row but the header is accepted, ignored or skipped."""

    accepted_count: int
    ignored_counts: dict[str, int] = Field(description="By reason")
    invalid_count: int
    skipped_count: int = Field(description="Invalid rows, and the rest of their store and day")
    errors: list[RowErrorOut] = Field(description="The first 200")


class TemplateOut(ApiModel):
    mime: str
    data: str = Field(description="The workbook in base64")
