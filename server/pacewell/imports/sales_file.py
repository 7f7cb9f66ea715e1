"""Reads a sales file into figures, or into the questions that must be answered first."""

from collections import Counter
from dataclasses import dataclass, field
from functools import cache

from pacewell.imports.row_report import RowReport, start_report
from pacewell.imports.sales_rows import (
    DATE_INDEX,
    PRODUCT_INDEX,
    VALUE_INDEX,
    Figures,
    PlanRules,
    SalesRowReader,
)
from pacewell.imports.sales_schemas import (
    DateExample,
    NumberExample,
    ProductOut,
    SalesReading,
    SalesUploadForm,
)
from pacewell.imports.schemas import FileOut, Question, RowsOut
from pacewell.imports.spreadsheet.cells import build_match_key, format_cell
from pacewell.imports.spreadsheet.currencies import header_contradicts_currency
from pacewell.imports.spreadsheet.dates import detect_date_order, parse_date
from pacewell.imports.spreadsheet.file_errors import build_unreadable_error
from pacewell.imports.spreadsheet.headers import REVENUE_RULES, UNITS_RULES
from pacewell.imports.spreadsheet.numbers import detect_decimal_separator, parse_number
from pacewell.imports.spreadsheet.table import Record
from pacewell.imports.store_index import StoreIndex
from pacewell.imports.subtotals import remove_subtotals
from pacewell.imports.uploaded_file import Preset, UploadedFile, open_upload
from pacewell.plans.models import Metric


@dataclass(frozen=True)
class SalesFile:
    description: FileOut
    reading: SalesReading
    questions: list[Question]
    # None while a question is open.
    rows: RowsOut | None = None
    figures: Figures = field(default_factory=dict)


def read_sales_file(
    form: SalesUploadForm, plan: PlanRules, stores: StoreIndex, preset: Preset
) -> SalesFile:
    choices = {
        "store": form.store_column,
        "date": form.date_column,
        "value": form.value_column,
        "product": form.product_column,
    }
    rules = UNITS_RULES if plan.metric == Metric.UNITS else REVENUE_RULES
    upload = open_upload(form, choices, preset, rules)
    reading = _choose_columns(upload, form, plan, stores)
    required_columns = [reading.store_column, reading.date_column, reading.value_column]
    if upload.is_sheet_ambiguous:
        return SalesFile(upload.description, reading, [Question.SHEET])
    if not reading.date_column and upload.table.has_dates_as_headers():
        raise build_unreadable_error("file_dates_in_columns")
    if not all(required_columns) or (form.included_products and not reading.product_column):
        return SalesFile(upload.description, reading, [Question.COLUMNS])

    records = list(upload.table.read_records([*required_columns, reading.product_column]))
    report = start_report(upload.table, records)
    _choose_date_order(reading, form, records, plan)
    _choose_decimal_separator(reading, form, records)
    record_count = len(records)
    records = remove_subtotals(records, stores)
    report.ignored_counts["total"] = record_count - len(records)
    if reading.product_column:
        records = _filter_products(reading, form, records, report)

    questions = _find_questions(reading)
    if questions:
        return SalesFile(upload.description, reading, questions)
    figures = SalesRowReader(plan, stores, reading, report).read_figures(records)
    return SalesFile(upload.description, reading, [], report.build_schema(), figures)


def _choose_columns(
    upload: UploadedFile, form: SalesUploadForm, plan: PlanRules, stores: StoreIndex
) -> SalesReading:
    def count_known_stores(column: str) -> int:
        return sum(len(stores.find_stores(text)) == 1 for text in upload.table.get_samples(column))

    value_ranks = {
        column: rank
        for column, rank in upload.candidates["value"].items()
        if form.value_column or not header_contradicts_currency(column, plan.currency)
    }
    return SalesReading(
        # A file often has both a code and a name, and the chain's stores may lack either.
        store_column=max(upload.candidates["store"], key=count_known_stores, default=None),
        date_column=_find_sole_best(upload.candidates["date"]),
        value_column=_find_sole_best(value_ranks),
        product_column=next(iter(upload.candidates["product"]), None),
    )


def _find_sole_best(ranks: dict[str, int]) -> str | None:
    """Return None on a tie, such as that of "Gross revenue" and "Net revenue"."""
    best_columns = [column for column, rank in ranks.items() if rank == min(ranks.values())]
    return best_columns[0] if len(best_columns) == 1 else None


def _choose_date_order(
    reading: SalesReading, form: SalesUploadForm, records: list[Record], plan: PlanRules
) -> None:
    cells = (record.cells[DATE_INDEX] for record in records)
    detected = detect_date_order(cells, plan.start_date, plan.end_date)
    reading.date_order = form.date_order or detected.value
    if detected.example:
        reading.date_example = DateExample(
            text=format_cell(detected.example),
            day_first=parse_date(detected.example, "day_first"),
            month_first=parse_date(detected.example, "month_first"),
        )


def _choose_decimal_separator(
    reading: SalesReading, form: SalesUploadForm, records: list[Record]
) -> None:
    detected = detect_decimal_separator(record.cells[VALUE_INDEX] for record in records)
    reading.decimal_separator = form.decimal_separator or detected.value
    if detected.example:
        reading.number_example = NumberExample(
            text=format_cell(detected.example),
            with_point=parse_number(detected.example, "."),
            with_comma=parse_number(detected.example, ","),
        )


def _filter_products(
    reading: SalesReading, form: SalesUploadForm, records: list[Record], report: RowReport
) -> list[Record]:
    """List the file's products in `reading`, and return the records that are not ruled out."""
    format_product = cache(format_cell)
    row_counts = Counter(format_product(record.cells[PRODUCT_INDEX]) for record in records)
    # A row with no product is kept, so that it is reported as a total, a title or an error.
    names = sorted(row_counts.keys() - {"", reading.product_column}, key=str.lower)
    if form.include_all_products or (form.included_products is None and len(names) == 1):
        included = set(names)
    else:
        keys = set(map(build_match_key, "\n".join(form.included_products or []).splitlines()))
        included = {name for name in names if build_match_key(name) in keys}
    reading.products = [
        ProductOut(name=name, row_count=row_counts[name], is_included=name in included)
        for name in names
    ]

    excluded = set(names) - included
    report.ignored_counts["other_product"] = sum(row_counts[name] for name in excluded)
    return [r for r in records if format_product(r.cells[PRODUCT_INDEX]) not in excluded]


def _find_questions(reading: SalesReading) -> list[Question]:
    has_included_product = any(product.is_included for product in reading.products)
    is_open = {
        Question.PRODUCTS: bool(reading.products) and not has_included_product,
        Question.DATE_ORDER: reading.date_order is None,
        Question.DECIMAL_SEPARATOR: reading.decimal_separator is None,
    }
    return [question for question in is_open if is_open[question]]
