"""The directory from which every role picks an assignee or a recipient."""

from typing import Any

from sqlalchemy import Select, and_, any_, or_
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain
from pacewell.chains.scope import get_chain, get_store
from pacewell.members.contact_schemas import ContactFilter, ContactOut
from pacewell.members.models import ROLE_RANK, SUPPLIER_ROLES, Member, Role, User
from pacewell.members.scope import select_contacts
from pacewell.pagination import Page, fetch_page
from pacewell.text_search import build_natural_key, build_search_condition


def list_contacts(session: Session, caller: Caller, query: ContactFilter) -> Page[ContactOut]:
    statement = _select_contact_rows(caller)
    is_supplier_staff = Member.role.in_(SUPPLIER_ROLES)
    if query.search:
        condition = build_search_condition(query.search, User.name, User.email, Chain.name)
        statement = statement.where(condition)
    if query.role:
        statement = statement.where(Member.role == query.role)
    if query.chain_id:
        chain = get_chain(session, caller, query.chain_id)
        statement = statement.where(or_(is_supplier_staff, Member.chain_id == chain.id))
    if query.store_id:
        store = get_store(session, caller, query.store_id)
        is_coordinator = and_(
            Member.role == Role.CHAIN_COORDINATOR, Member.chain_id == store.chain_id
        )
        is_employee = any_(Member.store_ids) == store.id
        statement = statement.where(or_(is_supplier_staff, is_coordinator, is_employee))
    if query.exclude_supplier_staff:
        statement = statement.where(~is_supplier_staff)
    if query.exclude_self:
        statement = statement.where(Member.id != caller.member_id)

    name_keys = (build_natural_key(User.display_name), Member.id)
    sort_keys = (ROLE_RANK, *name_keys) if query.sort_by == "role" else name_keys
    rows, cursor = fetch_page(session, statement, query, sort_keys)
    return Page(items=[ContactOut.model_validate(row) for row in rows], next_cursor=cursor)


def _select_contact_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    return (
        select_contacts(caller)
        .outerjoin(Chain, Chain.id == Member.chain_id)
        .with_only_columns(
            Member.id.label("uid"),
            User.display_name.label("name"),
            User.email,
            User.phone,
            Member.role,
            Member.chain_id,
            Chain.name.label("chain_name"),
        )
    )
