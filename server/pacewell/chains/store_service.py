from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain, Store
from pacewell.chains.schemas import StoreCreate, StoreFilter, StoreOut, StoreUpdate
from pacewell.chains.scope import get_chain, get_store, select_stores
from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError, NotFoundError
from pacewell.events.changes import Change, publish_change
from pacewell.members.models import Role
from pacewell.pagination import Page, fetch_page
from pacewell.text_search import build_natural_key, build_search_condition


def list_stores(session: Session, caller: Caller, query: StoreFilter) -> Page[StoreOut]:
    statement = _select_store_rows(caller)
    if query.chain_id:
        statement = statement.where(Store.chain_id == get_chain(session, caller, query.chain_id).id)
    if query.status:
        statement = statement.where(Store.status == query.status)
    if query.search:
        statement = statement.where(
            build_search_condition(query.search, Store.name, Store.city, Store.external_code)
        )
    rows, cursor = fetch_page(session, statement, query, [build_natural_key(Store.name), Store.id])
    return Page(items=[StoreOut.model_validate(row) for row in rows], next_cursor=cursor)


def read_store(session: Session, caller: Caller, store_id: UUID) -> StoreOut:
    row = session.execute(_select_store_rows(caller).where(Store.id == store_id)).one_or_none()
    if row is None:
        raise NotFoundError("store")
    return StoreOut.model_validate(row)


def create_store(session: Session, caller: Caller, body: StoreCreate) -> StoreOut:
    chain = get_chain(session, caller, body.chain_id)
    caller.require_role(Role.MANAGER)
    if body.external_code:
        _require_unused_code(session, chain.id, body.external_code)
    store = Store(org_id=caller.org_id, **body.model_dump())
    session.add(store)
    session.flush()
    _publish_store_change(session, store)
    return read_store(session, caller, store.id)


def update_store(session: Session, caller: Caller, store_id: UUID, body: StoreUpdate) -> StoreOut:
    store = get_store(session, caller, store_id)
    caller.require_role(Role.MANAGER)
    if body.external_code:
        _require_unused_code(session, store.chain_id, body.external_code, except_store_id=store.id)
    body.apply_changes(store)
    _publish_store_change(session, store)
    return read_store(session, caller, store.id)


def lock_store_codes(session: Session, chain_id: UUID) -> None:
    """Serialise the transactions that assign external codes within `chain_id`."""
    acquire_advisory_lock(session, f"store-codes:{chain_id}")


def _select_store_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    return (
        select_stores(caller)
        .with_only_columns(*Store.__table__.columns, Chain.name.label("chain_name"))
        .join(Chain, Chain.id == Store.chain_id)
    )


def _require_unused_code(
    session: Session, chain_id: UUID, code: str, except_store_id: UUID | None = None
) -> None:
    lock_store_codes(session, chain_id)
    store_name = session.scalar(
        select(Store.name).where(
            Store.chain_id == chain_id,
            func.lower(Store.external_code) == func.lower(code),
            Store.id != except_store_id,
        )
    )
    if store_name:
        message = f"{store_name} already has the code {code}."
        raise ConflictError("store_code_taken", message, field="externalCode", store=store_name)


def _publish_store_change(session: Session, store: Store) -> None:
    publish_change(
        session,
        Change(
            resource="store",
            id=store.id,
            org_id=store.org_id,
            chain_id=store.chain_id,
            store_id=store.id,
        ),
    )
