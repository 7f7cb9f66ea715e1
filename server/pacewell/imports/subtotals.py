"""Removes the subtotals of a sales file that would double its figures."""

from collections import defaultdict
from functools import cache, partial

from pacewell.imports.sales_rows import PRODUCT_INDEX, STORE_INDEX
from pacewell.imports.spreadsheet.cells import Cell, build_match_key, format_cell
from pacewell.imports.spreadsheet.dates import DATE_ORDERS, parse_date
from pacewell.imports.spreadsheet.row_labels import extract_total_subject, is_total_label
from pacewell.imports.spreadsheet.table import Record
from pacewell.imports.store_index import StoreIndex


def remove_subtotals(records: list[Record], stores: StoreIndex) -> list[Record]:
    """Drop the rows that are labelled as totals outside the store and date columns.

    A labelled row stays if its store and product have no other kind of row, as in a report that
    has "All" for the till throughout.
    """
    is_label = cache(partial(_is_subtotal_label, stores=stores))
    labelled_numbers = {
        record.number
        for record in records
        if is_label(record.total_label) or is_label(record.cells[PRODUCT_INDEX])
    }
    if not labelled_numbers:
        return records

    pairs = {
        (record.cells[STORE_INDEX], record.cells[PRODUCT_INDEX])
        for record in records
        if record.number not in labelled_numbers
    }
    itemised_products: dict[str, set[str]] = defaultdict(set)
    for store, product in pairs:
        itemised_products[build_match_key(store)] |= {format_cell(product), ""}

    def is_subtotal(record: Record) -> bool:
        store, day, _, product = record.cells
        if not format_cell(store) or not any(map(str.isdigit, format_cell(day))):
            return True
        product_name = "" if is_label(product) else format_cell(product)
        return product_name in itemised_products[build_match_key(store)]

    return [r for r in records if not (r.number in labelled_numbers and is_subtotal(r))]


def _is_subtotal_label(cell: Cell, stores: StoreIndex) -> bool:
    """Accept the total of a store or a day, such as "Total Leeds", but not "Colgate Total"."""
    subject = extract_total_subject(format_cell(cell))
    is_day = any(parse_date(subject, order) for order in DATE_ORDERS)
    return is_total_label(cell) or is_day or bool(stores.find_stores(subject))
