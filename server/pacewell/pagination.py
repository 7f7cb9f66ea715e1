"""Keyset pagination: a page costs the same wherever it lies in the list."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.orm import Session

from pacewell.errors import RuleViolationError
from pacewell.schemas import ApiModel

Item = TypeVar("Item")


class InvalidCursorError(RuleViolationError):
    def __init__(self) -> None:
        super().__init__("invalid_cursor", "This list has changed. Load it again.")


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageRequest(ApiModel):
    """The query parameters of every list. A list with filters extends it."""

    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=200)


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    is_descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement`'s rows, and the cursor of the next page.

    `sort_keys` must be typed, non-null and unique together. They are appended to each row.
    """
    keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    if page_request.cursor:
        values = _decode_cursor(page_request.cursor, [key.type.python_type for key in keys])
        position = tuple_(*(literal(v, key.type) for v, key in zip(values, keys, strict=True)))
        row_key = tuple_(*sort_keys)
        statement = statement.where(row_key < position if is_descending else row_key > position)

    ordering = [key.desc() if is_descending else key.asc() for key in keys]
    statement = statement.add_columns(*keys).order_by(*ordering).limit(page_request.limit + 1)
    try:
        rows = session.execute(statement).all()
    except DataError as cause:
        # The cursor holds a value that its column cannot: NUL, or a number out of range.
        if page_request.cursor:
            raise InvalidCursorError from cause
        raise
    if len(rows) <= page_request.limit:
        return rows, None
    last_row = rows[page_request.limit - 1]
    return rows[:-1], urlsafe_b64encode(to_json(last_row[-len(keys) :])).decode()


def _decode_cursor(cursor: str, key_types: list[type]) -> list[object]:
    try:
        pairs = zip(key_types, from_json(urlsafe_b64decode(cursor)), strict=True)
        return [TypeAdapter(kind).validate_python(value) for kind, value in pairs]
    except (ValueError, TypeError) as cause:
        raise InvalidCursorError from cause
