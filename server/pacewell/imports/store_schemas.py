from pydantic import Field

from pacewell.imports.schemas import ColumnChoice, FileOut, Question, RowsOut, UploadForm
from pacewell.schemas import ApiModel


class StoreUploadForm(UploadForm):
    name_column: ColumnChoice = None
    code_column: ColumnChoice = None
    city_column: ColumnChoice = None
    address_column: ColumnChoice = None


class StoreSummary(ApiModel):
    new_count: int
    updated_count: int
    unchanged_count: int


class StoreChangeOut(ApiModel):
    name: str
    external_code: str | None
    city: str
    address: str


class StorePreview(ApiModel):
    file: FileOut
    questions: list[Question]
    name_column: str | None
    code_column: str | None
    city_column: str | None
    address_column: str | None
    # Null until the questions are answered.
    rows: RowsOut | None
    summary: StoreSummary | None
    new_stores: list[StoreChangeOut] = Field(description="The first 200")
    updated_stores: list[StoreChangeOut] = Field(description="The first 200")
