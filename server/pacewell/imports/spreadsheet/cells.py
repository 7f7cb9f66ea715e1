"""The values that both file formats are read into."""

import re
import unicodedata
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

# CSV has only text. XLSX also has number and date cells. A blank cell is "".
Cell = str | Decimal | date

_INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u2060\ufeff\xad]")
_COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")


@dataclass(frozen=True)
class Sheet:
    """A worksheet, or a CSV file under one delimiter, which has no `name`."""

    name: str | None
    read_rows: Callable[[], Iterator[list[Cell]]]


def format_cell(cell: Cell) -> str:
    """Return `cell` as one line of text with single spaces."""
    if isinstance(cell, date):
        return cell.isoformat()
    if isinstance(cell, Decimal):
        return f"{cell:f}"
    text = " ".join(_INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", cell)).split())
    # Exports write ="0012" to make Excel keep the leading zeros.
    return text[2:-1] if text.startswith('="') and text.endswith('"') else text


def build_match_key(cell: Cell) -> str:
    """Return the form in which codes and names are compared."""
    return unicodedata.normalize("NFKC", format_cell(cell)).replace("’", "'").casefold()


def remove_accents(text: str) -> str:
    return _COMBINING_ACCENTS.sub("", unicodedata.normalize("NFKD", text))
