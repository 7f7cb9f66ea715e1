"""Reads delimited text."""

import csv
from collections.abc import Iterator
from functools import partial
from io import StringIO
from typing import Literal, cast

from bs4 import UnicodeDammit

from pacewell.imports.spreadsheet.cells import Cell, Sheet
from pacewell.imports.spreadsheet.file_errors import build_unreadable_error

CodePage = Literal[
    "windows-1250",
    "windows-1251",
    "windows-1252",
    "windows-1253",
    "windows-1254",
    "windows-1255",
    "windows-1256",
    "windows-1257",
    "cp850",
    "macintosh",
    "cp932",
    "gb18030",
]
DEFAULT_CODE_PAGE: CodePage = "windows-1252"

# In order of preference: a comma is the likeliest to occur inside a value.
_DELIMITERS = "\t;|,"


def open_csv(content: bytes, code_page: CodePage) -> list[Sheet]:
    """Return the file under each delimiter. The header row shows which one is right."""
    text = UnicodeDammit(content, user_encodings=["utf-8", code_page]).unicode_markup or ""
    if "\x00" in text or text.lstrip().startswith(("%PDF", "<", "{")):
        raise build_unreadable_error("file_not_spreadsheet")
    return [Sheet(None, partial(_read_rows, text, delimiter)) for delimiter in _DELIMITERS]


def _read_rows(text: str, delimiter: str) -> Iterator[list[Cell]]:
    # Without `strict`, an unclosed quote would merge all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for row in reader:
            yield cast(list[Cell], row)
            row_number += 1
    except csv.Error as cause:
        raise build_unreadable_error("file_unmatched_quote", row=row_number) from cause
