from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func
from sqlalchemy.orm import Session, contains_eager

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain
from pacewell.errors import ForbiddenError
from pacewell.invites.status import revoke_unauthorised_invites
from pacewell.members.access import (
    TEAM_READER_ROLES,
    Access,
    StoreSummary,
    can_manage,
    load_store_summaries,
    require_can_manage,
    require_grantable_access,
)
from pacewell.members.managers import lock_team, require_another_manager
from pacewell.members.member_schemas import MemberFilter, MemberOut
from pacewell.members.membership import publish_member_change
from pacewell.members.models import ROLE_RANK, Member, Role, User
from pacewell.members.scope import get_member, select_members
from pacewell.pagination import Page, fetch_page
from pacewell.text_search import build_natural_key, build_search_condition

# Supplier staff, who have no chain, come first; then each chain, with its coordinators first.
SORT_KEYS = [
    build_natural_key(func.coalesce(Chain.name, "")),
    ROLE_RANK,
    build_natural_key(User.display_name),
    Member.id,
]


def list_members(session: Session, caller: Caller, query: MemberFilter) -> Page[MemberOut]:
    caller.require_role(*TEAM_READER_ROLES)
    statement = _select_member_rows(caller)
    if query.search:
        condition = build_search_condition(query.search, User.name, User.email, Chain.name)
        statement = statement.where(condition)
    rows, cursor = fetch_page(session, statement, query, SORT_KEYS)
    return Page(items=_build_members(session, caller, rows), next_cursor=cursor)


def read_member(session: Session, caller: Caller, member_id: UUID) -> MemberOut:
    member = get_member(session, caller, member_id)
    caller.require_role(*TEAM_READER_ROLES)
    rows = session.execute(_select_member_rows(caller).where(Member.id == member.id)).all()
    return _build_members(session, caller, rows)[0]


def update_member(session: Session, caller: Caller, member_id: UUID, access: Access) -> MemberOut:
    member = _lock_member(session, caller, member_id)
    require_grantable_access(session, caller, access)
    caller.require_role(Role.MANAGER)
    if access.role != Role.MANAGER:
        require_another_manager(session, caller, member)

    # Published before and after, so that the previous and the new chain get the event.
    publish_member_change(session, member)
    member.role = access.role
    member.chain_id = access.chain_id
    member.store_ids = sorted(access.store_ids)
    publish_member_change(session, member)
    revoke_unauthorised_invites(session, member)
    return read_member(session, caller, member.id)


def remove_member(session: Session, caller: Caller, member_id: UUID) -> None:
    """Deactivate the membership. The row stays, because business records refer to it."""
    member = _lock_member(session, caller, member_id)
    require_can_manage(caller, member.role, member.chain_id)
    require_another_manager(session, caller, member)
    member.active = False
    publish_member_change(session, member)
    revoke_unauthorised_invites(session, member)


def _lock_member(session: Session, caller: Caller, member_id: UUID) -> Member:
    """Lock the team, and return the member as the previous holder of the lock left it."""
    actor = session.get_one(Member, caller.member_id)
    lock_team(session, actor)
    # Of two managers who remove or demote each other at once, the second has lost the right.
    if not actor.active or actor.role != caller.role:
        raise ForbiddenError
    return get_member(session, caller, member_id)


def _select_member_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    return (
        select_members(caller)
        .outerjoin(Chain, Chain.id == Member.chain_id)
        .add_columns(Chain.name.label("chain_name"))
        .options(contains_eager(Member.user))
    )


def _build_members(
    session: Session, caller: Caller, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[MemberOut]:
    store_lists = load_store_summaries(session, (row.Member.store_ids for row in rows))
    return [
        _build_member(caller, row.Member, row.chain_name, stores)
        for row, stores in zip(rows, store_lists, strict=True)
    ]


def _build_member(
    caller: Caller, member: Member, chain_name: str | None, stores: list[StoreSummary]
) -> MemberOut:
    user = member.user
    is_managed = can_manage(caller, member.role, member.chain_id)
    return MemberOut(
        uid=member.id,
        org_id=member.org_id,
        name=user.display_name,
        email=user.email,
        phone=user.phone,
        role=member.role,
        chain_id=member.chain_id,
        chain_name=chain_name,
        store_ids=member.store_ids,
        stores=stores,
        active=member.active,
        created_at=member.created_at,
        can_message=member.id != caller.member_id and user.deletion_requested_at is None,
        can_manage=is_managed,
        deletion_requested_at=user.deletion_requested_at if is_managed else None,
        erasure_due_at=user.erasure_due_at if is_managed else None,
    )
