"""Compares a file's figures with a plan's entries."""

import hashlib
from collections import defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Date, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from pacewell.imports.models import ImportMode, SalesImport
from pacewell.imports.sales_file import SalesFile
from pacewell.imports.sales_rows import Figures, StoreDay
from pacewell.imports.sales_schemas import SalesOutcome, SalesSummary
from pacewell.plans.amounts import compute_percent
from pacewell.plans.models import Plan
from pacewell.sales.models import SalesEntry

_FETCH_ROW_COUNT = 5000


@dataclass(slots=True)
class Overlap:
    """The plan's entries on a store and day that the file names."""

    entry_ids: list[UUID] = field(default_factory=list)
    value_sum: Decimal = Decimal(0)
    # One of the entries is this very figure, from an earlier upload of the same sales.
    is_duplicate: bool = False


@dataclass(frozen=True)
class SalesChanges:
    """The figures to write as entries, and the overlaps whose entries they replace."""

    figures: Figures
    replaced: list[Overlap]

    def compute_actual_change(self) -> Decimal:
        replaced_sum = sum(overlap.value_sum for overlap in self.replaced)
        return sum(self.figures.values(), Decimal(0)) - replaced_sum


@dataclass(frozen=True)
class Comparison:
    figures: Figures
    overlaps: dict[StoreDay, Overlap]
    fingerprint: str

    def requires_mode(self) -> bool:
        return any(
            not overlap.is_duplicate and overlap.value_sum != self.figures[key]
            for key, overlap in self.overlaps.items()
        )

    def build_changes(self, mode: ImportMode | None) -> SalesChanges:
        """With no `mode`, only the stores and days without entries change."""
        figures = self.figures.copy()
        replaced: list[Overlap] = []
        for key, overlap in self.overlaps.items():
            if mode == ImportMode.REPLACE and overlap.value_sum != figures[key]:
                replaced.append(overlap)
            elif mode != ImportMode.ADD or overlap.is_duplicate:
                del figures[key]
        return SalesChanges(figures, replaced)


def compute_fingerprint(sales_file: SalesFile) -> str:
    """Identify what a file reports: its products if it names them, else its exact figures."""
    parts = [product.name for product in sales_file.reading.products if product.is_included]
    if not parts:
        parts = sorted(
            f"{store_id.int} {day.toordinal()} {value}"
            for (store_id, day), value in sales_file.figures.items()
        )
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()


def compare_figures(session: Session, plan: Plan, figures: Figures, fingerprint: str) -> Comparison:
    # No join with the file's keys: just after a large upload the planner's statistics are stale,
    # and it picks a quadratic nested loop.
    entries = select(
        SalesEntry.id, SalesEntry.store_id, SalesEntry.date, SalesEntry.value, SalesEntry.import_id
    ).where(
        SalesEntry.plan_id == plan.id,
        SalesEntry.store_id == any_(literal(list({key[0] for key in figures}), ARRAY(Uuid))),
        SalesEntry.date == any_(literal(list({key[1] for key in figures}), ARRAY(Date))),
        ~SalesEntry.is_voided,
    )
    overlaps: dict[StoreDay, Overlap] = defaultdict(Overlap)
    equal_overlaps: dict[UUID, list[Overlap]] = defaultdict(list)
    rows = session.execute(entries, execution_options={"yield_per": _FETCH_ROW_COUNT})
    for entry_id, store_id, day, value, import_id in rows:
        figure = figures.get((store_id, day))
        if figure is not None:
            overlap = overlaps[store_id, day]
            overlap.entry_ids.append(entry_id)
            overlap.value_sum += value
            if import_id and value == figure:
                equal_overlaps[import_id].append(overlap)
    _mark_duplicates(session, equal_overlaps, fingerprint)
    return Comparison(figures, overlaps, fingerprint)


def _mark_duplicates(
    session: Session, equal_overlaps: dict[UUID, list[Overlap]], fingerprint: str
) -> None:
    """`equal_overlaps` has, by earlier upload, the overlaps where its entry equals the figure."""
    for upload in session.scalars(select(SalesImport).where(SalesImport.id.in_(equal_overlaps))):
        overlaps = equal_overlaps[upload.id]
        # Fixing an upload's skipped rows changes the fingerprint, but none of its figures.
        is_fixed_copy = upload.skipped_row_count > 0 and len(overlaps) == upload.entry_count
        if upload.fingerprint == fingerprint or is_fixed_copy:
            for overlap in overlaps:
                overlap.is_duplicate = True


def summarise_comparison(plan: Plan, comparison: Comparison) -> SalesSummary:
    figures, overlaps = comparison.figures, comparison.overlaps
    new_count = len(figures) - len(overlaps)
    new_sum = sum(figures.values()) - sum(figures[key] for key in overlaps)
    overlap_sum = sum((overlap.value_sum for overlap in overlaps.values()), Decimal(0))

    def build_outcome(mode: ImportMode | None) -> SalesOutcome:
        changes = comparison.build_changes(mode)
        actual_change = changes.compute_actual_change()
        return SalesOutcome(
            new_count=new_count,
            replaced_count=len(changes.replaced),
            added_count=len(changes.figures) - new_count - len(changes.replaced),
            unchanged_count=len(figures) - len(changes.figures),
            overlap_sum=overlap_sum + actual_change - new_sum,
            actual=plan.actual + actual_change,
            fulfilment_percent=compute_percent(plan.actual + actual_change, plan.target),
        )

    days = {day for _, day in figures}
    return SalesSummary(
        first_date=min(days, default=None),
        last_date=max(days, default=None),
        store_count=len({store_id for store_id, _ in figures}),
        overlap_count=len(overlaps),
        overlap_sum_before=overlap_sum,
        actual_before=plan.actual,
        fulfilment_percent_before=compute_percent(plan.actual, plan.target),
        by_default=None if comparison.requires_mode() else build_outcome(None),
        if_replaced=build_outcome(ImportMode.REPLACE),
        if_added=build_outcome(ImportMode.ADD),
    )
