"""A column has one date order and one decimal separator. Its values are the evidence."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar

from pacewell.imports.spreadsheet.cells import Cell

Format = TypeVar("Format")


@dataclass(frozen=True)
class ColumnFormat(Generic[Format]):
    """The detected format, or None. `example` is a cell that depends on it, if there is one."""

    value: Format | None
    example: Cell = ""


def find_proven_formats(
    cells: Iterable[Cell], formats: tuple[Format, ...], parse: Callable[[Cell, Format], object]
) -> tuple[dict[Format, Cell], list[Cell]]:
    """Parse each distinct cell under both `formats`.

    Return each format that some cell requires, with that cell, and the cells that have a
    different value under each format.
    """
    first_format, second_format = formats
    proven: dict[Format, Cell] = {}
    ambiguous: list[Cell] = []
    for cell in dict.fromkeys(cells):
        first_value, second_value = parse(cell, first_format), parse(cell, second_format)
        if first_value == second_value:
            continue
        if second_value is None:
            proven.setdefault(first_format, cell)
        elif first_value is None:
            proven.setdefault(second_format, cell)
        else:
            ambiguous.append(cell)
    return proven, ambiguous
