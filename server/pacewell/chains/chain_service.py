from typing import Any
from uuid import UUID

from sqlalchemy import Select, func
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain, Store, StoreStatus
from pacewell.chains.schemas import ChainCreate, ChainFilter, ChainOut, ChainUpdate
from pacewell.chains.scope import get_chain, select_chains, select_stores
from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError, NotFoundError
from pacewell.events.changes import Change, publish_change
from pacewell.members.models import Role
from pacewell.pagination import Page, fetch_page
from pacewell.text_search import build_natural_key, build_search_condition


def list_chains(session: Session, caller: Caller, query: ChainFilter) -> Page[ChainOut]:
    statement = _select_chain_rows(caller).where(Chain.archived == query.archived)
    if query.search:
        statement = statement.where(build_search_condition(query.search, Chain.name))
    rows, cursor = fetch_page(session, statement, query, [build_natural_key(Chain.name), Chain.id])
    return Page(items=[ChainOut.model_validate(row) for row in rows], next_cursor=cursor)


def read_chain(session: Session, caller: Caller, chain_id: UUID) -> ChainOut:
    row = session.execute(_select_chain_rows(caller).where(Chain.id == chain_id)).one_or_none()
    if row is None:
        raise NotFoundError("chain")
    return ChainOut.model_validate(row)


def create_chain(session: Session, caller: Caller, body: ChainCreate) -> ChainOut:
    caller.require_role(Role.MANAGER)
    _require_unused_name(session, caller, body.name)
    chain = Chain(org_id=caller.org_id, **body.model_dump())
    session.add(chain)
    session.flush()
    publish_chain_change(session, chain)
    return read_chain(session, caller, chain.id)


def update_chain(session: Session, caller: Caller, chain_id: UUID, body: ChainUpdate) -> ChainOut:
    chain = get_chain(session, caller, chain_id)
    caller.require_role(Role.MANAGER)
    if body.name:
        _require_unused_name(session, caller, body.name, except_chain_id=chain.id)
    body.apply_changes(chain)
    publish_chain_change(session, chain)
    return read_chain(session, caller, chain.id)


def publish_chain_change(session: Session, chain: Chain) -> None:
    change = Change(resource="chain", id=chain.id, org_id=chain.org_id, chain_id=chain.id)
    publish_change(session, change)


def _select_chain_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    active_store_count = (
        select_stores(caller)
        .with_only_columns(func.count())
        .where(Store.chain_id == Chain.id, Store.status == StoreStatus.ACTIVE)
        .scalar_subquery()
    )
    return select_chains(caller).with_only_columns(
        *Chain.__table__.columns, active_store_count.label("active_store_count")
    )


def _require_unused_name(
    session: Session, caller: Caller, name: str, except_chain_id: UUID | None = None
) -> None:
    acquire_advisory_lock(session, f"chain-names:{caller.org_id}")
    namesake = session.scalar(
        select_chains(caller).where(
            func.lower(Chain.name) == func.lower(name), Chain.id != except_chain_id
        )
    )
    if namesake:
        message = f"You already have a chain named {namesake.name}. It may be archived."
        raise ConflictError("chain_name_taken", message, field="name", name=namesake.name)
