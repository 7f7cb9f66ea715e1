"""Recognises the words with which exports mark a row as a total or a return."""

import re

from pacewell.imports.spreadsheet.cells import Cell

_TOTAL_WORD = r"(?:grand? |sub-? ?)?(?:total|totals|totales|sum|suma)"
_SUBJECT = "store|branch|day|daily|general|total|tienda|farmacia|d[ií]a|diario"
_TOTAL_LABEL = re.compile(
    rf"[\s*]*(?:(?:(?:{_SUBJECT}) )?{_TOTAL_WORD}(?: (?:del? )?(?:{_SUBJECT}))?"
    r"|all(?: products| items)?|todos(?: los productos)?)[\s*:]*",
    re.IGNORECASE,
)
_SUBTOTAL_LABEL = re.compile(rf"\b{_TOTAL_WORD}\b(?: (?:for|of|del?)\b)?", re.IGNORECASE)
_RETURN_LABEL = re.compile(
    r"\s*(?:return(?:s|ed)?|refund(?:s|ed)?|credit note|devoluci[oó]n(?:es)?)\s*", re.IGNORECASE
)


def is_total_label(cell: Cell) -> bool:
    return isinstance(cell, str) and _TOTAL_LABEL.fullmatch(cell) is not None


def contains_total_label(cell: Cell) -> bool:
    """Also accept a label such as "Leeds total", and so a product such as "Colgate Total"."""
    return isinstance(cell, str) and bool(_SUBTOTAL_LABEL.search(cell) or is_total_label(cell))


def extract_total_subject(label: str) -> str:
    """Return "Leeds" for "Leeds total" or "Total for Leeds", and "" for a label of no total."""
    subject, match_count = _SUBTOTAL_LABEL.subn("", label, count=1)
    return subject.strip(" :-*") if match_count else ""


def is_return_label(cell: Cell) -> bool:
    return isinstance(cell, str) and _RETURN_LABEL.fullmatch(cell) is not None
