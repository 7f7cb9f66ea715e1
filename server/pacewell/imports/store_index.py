"""Finds a chain's stores by the text that a file uses for them."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Store
from pacewell.chains.scope import select_stores
from pacewell.imports.spreadsheet.cells import Cell, build_match_key


class StoreDetails(NamedTuple):
    id: UUID
    name: str
    external_code: str | None
    city: str
    address: str


class StoreIndex:
    def __init__(self, stores: Iterable[StoreDetails]) -> None:
        self._stores_by_code: dict[str, StoreDetails] = {}
        self._stores_by_name: dict[str, list[StoreDetails]] = defaultdict(list)
        for store in stores:
            self._stores_by_name[build_match_key(store.name)].append(store)
            if store.external_code:
                self._stores_by_code[build_match_key(store.external_code)] = store

    def find_by_code(self, code: Cell) -> StoreDetails | None:
        key = build_match_key(code)
        # Some exports write the code 12 as the number 12.0.
        return self._stores_by_code.get(key) or self._stores_by_code.get(key.removesuffix(".0"))

    def find_by_name(self, name: Cell) -> list[StoreDetails]:
        return self._stores_by_name.get(build_match_key(name), [])

    def find_stores(self, code_or_name: Cell) -> list[StoreDetails]:
        store = self.find_by_code(code_or_name)
        return [store] if store else self.find_by_name(code_or_name)


def load_store_index(session: Session, caller: Caller, chain_id: UUID) -> StoreIndex:
    """Closed stores are included, since their late figures are accepted."""
    statement = (
        select_stores(caller)
        .where(Store.chain_id == chain_id)
        .with_only_columns(Store.id, Store.name, Store.external_code, Store.city, Store.address)
    )
    return StoreIndex(StoreDetails(*row) for row in session.execute(statement))
