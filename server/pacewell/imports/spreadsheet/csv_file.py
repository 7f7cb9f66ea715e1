"""Reads delimited text."""

import codecs
import csv
import re
from collections.abc import Iterator
from functools import partial
from io import StringIO
from typing import Literal, cast, get_args

from bs4 import UnicodeDammit

from pacewell.imports.spreadsheet.cells import Cell, Sheet
from pacewell.imports.spreadsheet.file_errors import (
    MAX_LINE_LENGTH,
    build_limit_error,
    build_unreadable_error,
)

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
_LONG_LINE_PATTERN = re.compile(rf"(?<![^\r\n])[^\r\n]{{{MAX_LINE_LENGTH + 1}}}")
_CODE_PAGES_BY_CODEC = {
    # Unicode is recognised under every code page, and Windows-1252 extends Latin-1.
    **dict.fromkeys(["utf-8", "utf-8-sig", "utf-16", "iso8859-1"], DEFAULT_CODE_PAGE),
    **{codecs.lookup(code_page).name: code_page for code_page in get_args(CodePage)},
}


def resolve_code_page(name: object) -> object:
    """Return the `CodePage` for an alias such as "cp1251" or "UTF-8", else `name` itself."""
    try:
        return _CODE_PAGES_BY_CODEC[codecs.lookup(str(name)).name]
    except (LookupError, ValueError):
        return name


def open_csv(content: bytes, code_page: CodePage) -> list[Sheet]:
    """Return the file under each delimiter. The header row shows which one is right."""
    text = UnicodeDammit(content, user_encodings=["utf-8", code_page]).unicode_markup or ""
    if "\x00" in text or text.lstrip().startswith(("%PDF", "<", "{")):
        raise build_unreadable_error("file_not_spreadsheet")
    if _LONG_LINE_PATTERN.search(text):
        raise build_limit_error("file_over_line_limit", MAX_LINE_LENGTH)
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
