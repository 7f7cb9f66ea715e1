"""The chains and stores that a caller may read. Every query for them starts here."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain, Store
from pacewell.errors import NotFoundError
from pacewell.members.models import Role


def select_chains(caller: Caller) -> Select[Chain]:
    statement = select(Chain).where(Chain.org_id == caller.org_id)
    if not caller.is_supplier_staff:
        statement = statement.where(Chain.id == caller.chain_id)
    return statement


def select_stores(caller: Caller) -> Select[Store]:
    statement = select(Store).where(Store.org_id == caller.org_id)
    if not caller.is_supplier_staff:
        statement = statement.where(Store.chain_id == caller.chain_id)
    if caller.role == Role.STORE_EMPLOYEE:
        statement = statement.where(Store.id.in_(caller.store_ids))
    return statement


def get_chain(session: Session, caller: Caller, chain_id: UUID) -> Chain:
    chain = session.scalar(select_chains(caller).where(Chain.id == chain_id))
    if chain is None:
        raise NotFoundError("chain")
    return chain


def get_store(session: Session, caller: Caller, store_id: UUID) -> Store:
    store = session.scalar(select_stores(caller).where(Store.id == store_id))
    if store is None:
        raise NotFoundError("store")
    return store
