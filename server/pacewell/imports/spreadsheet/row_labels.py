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
_SUBTOTAL_LABEL = re.compile(rf"\b{_TOTAL_WORD}\b", re.IGNORECASE)
_RETURN_LABEL = re.compile(
    r"\s*(?:return(?:s|ed)?|refund(?:s|ed)?|credit note|devoluci[oó]n(?:es)?)\s*", re.IGNORECASE
)


def is_total_label(cell: Cell) -> bool:
    return isinstance(cell, str) and _TOTAL_LABEL.fullmatch(cell) is not None


def contains_total_label(cell: Cell) -> bool:
    """Also accept a subtotal's label, such as "Leeds total"."""
    return isinstance(cell, str) and _SUBTOTAL_LABEL.search(cell) is not None


def is_return_label(cell: Cell) -> bool:
    return isinstance(cell, str) and _RETURN_LABEL.fullmatch(cell) is not None
