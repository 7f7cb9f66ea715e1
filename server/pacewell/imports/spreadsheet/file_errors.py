"""The limits of an upload, and the errors that refuse a whole file."""

from pacewell.errors import ApiError, RuleViolationError, TooLargeError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 10 * MEGABYTE
MAX_UNZIPPED_BYTES = 100 * MEGABYTE
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 200
MAX_LINE_LENGTH = 100_000

_UNREADABLE_FILE_MESSAGES = {
    "file_empty": "This file has no rows to upload.",
    "file_damaged": "This file is damaged. Open it in your spreadsheet program and save it again.",
    "file_encrypted": "This file is protected by a password. Save a copy without one.",
    "file_old_excel": "This is an old Excel file (.xls). Save it as .xlsx or CSV.",
    "file_not_spreadsheet": "This isn't a CSV or Excel (.xlsx) file. Save it as one of those.",
    "file_dates_in_columns": "This file has a column for each day. Use a row for each day instead.",
    "file_unmatched_quote": "Row {row} has a stray quotation mark. Remove it and save the file.",
}
_LIMIT_MESSAGES = {
    "file_over_size_limit": "This file is larger than {limit} MB. Split it into smaller files.",
    "file_over_unzipped_limit": "This workbook unpacks to over {limit} MB. Save it as CSV.",
    "file_over_line_limit": "A row of this file is longer than {limit:,} characters.",
    "file_over_row_limit": "This file has more than {limit:,} rows. Split it into smaller files.",
}


def build_unreadable_error(code: str, **params: object) -> ApiError:
    return RuleViolationError(code, _UNREADABLE_FILE_MESSAGES[code].format(**params), **params)


def build_limit_error(code: str, limit: int) -> ApiError:
    return TooLargeError(code, _LIMIT_MESSAGES[code].format(limit=limit), limit=limit)
