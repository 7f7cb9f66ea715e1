"""Searching and sorting text the way users read it."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, or_, type_coerce

# Created by the first migration: ICU order with digits as numbers, so "Store 2" < "Store 12".
NATURAL_COLLATION = "natural_order"


def build_search_condition(search: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Match rows where any of `columns` contains `search`, ignoring case and accents."""
    search_key = func.lower(func.unaccent(search))
    column_keys = [func.lower(func.unaccent(column)) for column in columns]
    return or_(*(func.strpos(column_key, search_key) > 0 for column_key in column_keys))


def build_natural_key(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return type_coerce(column, Text).collate(NATURAL_COLLATION)
