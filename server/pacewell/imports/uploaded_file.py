"""Opens an uploaded file and decides which sheet and columns to read."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from pacewell.errors import RuleViolationError
from pacewell.imports.schemas import ColumnOut, FileOut, Question, RowsOut, UploadForm
from pacewell.imports.spreadsheet.cells import build_match_key
from pacewell.imports.spreadsheet.csv_file import DEFAULT_CODE_PAGE, CodePage
from pacewell.imports.spreadsheet.file_errors import MAX_FILE_BYTES, build_unreadable_error
from pacewell.imports.spreadsheet.headers import HeaderRules, match_headers
from pacewell.imports.spreadsheet.table import Table, find_tables

_SAMPLE_COUNT = 3
_MAX_SAMPLE_LENGTH = 60
# Store, date and value.
_COMPLETE_ROLE_COUNT = 3

_QUESTION_MESSAGES = {
    Question.SHEET: "Several sheets have a table. Choose the sheet to upload.",
    Question.COLUMNS: "Some columns weren't recognised. Choose the columns to read.",
    Question.PRODUCTS: "This file has several products. Choose those that belong to the plan.",
    Question.DATE_ORDER: "The dates can be read in two ways. Choose day first or month first.",
    Question.DECIMAL_SEPARATOR: "The figures can be read in two ways. Choose the decimal mark.",
    Question.MODE: "The plan has other figures for these stores and days. Choose Replace or Add.",
}


@dataclass(frozen=True)
class Preset:
    """The choices of the chain's last upload of this kind."""

    columns: Mapping[str, str] = field(default_factory=dict)
    encoding: CodePage | None = None


@dataclass(frozen=True)
class UploadedFile:
    table: Table
    description: FileOut
    is_sheet_ambiguous: bool
    # Each role's possible columns with their ranks, best first.
    candidates: dict[str, dict[str, int]]


def open_upload(
    form: UploadForm, choices: Mapping[str, str | None], preset: Preset, rules: HeaderRules
) -> UploadedFile:
    """A role's column is the one in `choices`, else in `preset`, else those that `rules` match."""
    encoding = form.encoding or preset.encoding or DEFAULT_CODE_PAGE
    tables = find_tables(form.file.file.read(MAX_FILE_BYTES + 1), encoding, rules)
    chosen_table = next((t for t in tables if t.sheet.name == form.sheet_name), None)
    table = chosen_table or tables[0]
    if not table.sample_rows and next(table.read_records([]), None) is None:
        raise build_unreadable_error("file_empty")

    has_rival = len(tables) > 1 and _is_comparable(tables[1], tables[0])
    description = FileOut(
        name=form.get_file_name(),
        sheet_name=table.sheet.name,
        sheet_names=[t.sheet.name for t in tables if t.sheet.name],
        encoding=None if table.sheet.name else encoding,
        columns=[_describe_column(table, name) for name in table.column_names],
    )
    candidates = _find_candidates(table, choices, preset, rules)
    candidates.update({role: {} for role in form.omitted_columns})
    return UploadedFile(table, description, has_rival and not chosen_table, candidates)


def build_question_error(question: Question) -> RuleViolationError:
    return RuleViolationError(
        "upload_question_open", _QUESTION_MESSAGES[question], question=question
    )


def require_committable(
    questions: list[Question], rows: RowsOut | None, form: UploadForm
) -> RowsOut:
    """Refuse a commit that would guess, or would drop rows without the user's consent."""
    if questions or rows is None:
        raise build_question_error(questions[0])
    if rows.errors and not form.skip_invalid_rows:
        error = rows.errors[0]
        message = f"Row {error.row}: {error.message} Fix the rows with errors, or skip them."
        raise RuleViolationError("upload_rows_invalid", message, count=rows.invalid_count)
    if rows.accepted_count == 0:
        raise RuleViolationError("upload_no_rows", "None of this file's rows can be uploaded.")
    return rows


def _is_comparable(table: Table, best_table: Table) -> bool:
    """Return whether `table` could hold data as well. A cover sheet or a summary could not."""
    role_count, _ = best_table.score
    if role_count == 0:
        return table.score == best_table.score
    return table.score[0] >= min(role_count, _COMPLETE_ROLE_COUNT)


def _find_candidates(
    table: Table, choices: Mapping[str, str | None], preset: Preset, rules: HeaderRules
) -> dict[str, dict[str, int]]:
    names_by_key = {build_match_key(name): name for name in table.column_names}
    assigned: dict[str, str] = {}
    for role, name in choices.items():
        if name is None:
            continue
        column = name if name in table.column_names else names_by_key.get(build_match_key(name))
        if column is None or column in assigned.values():
            message = f"The column {name} isn't in this file, or is chosen twice."
            raise RuleViolationError("upload_column_invalid", message, column=name)
        assigned[role] = column
    for role, name in preset.columns.items():
        column = names_by_key.get(build_match_key(name))
        if column and role not in assigned and column not in assigned.values():
            assigned[role] = column

    free_columns = [name for name in table.column_names if name not in assigned.values()]
    matches = match_headers(free_columns, rules)
    matches.update({role: {column: 0} for role, column in assigned.items()})
    return {role: matches.get(role, {}) for role in choices}


def _describe_column(table: Table, name: str) -> ColumnOut:
    samples = table.get_samples(name)[:_SAMPLE_COUNT]
    return ColumnOut(name=name, samples=[sample[:_MAX_SAMPLE_LENGTH] for sample in samples])
