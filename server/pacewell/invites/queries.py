"""Reads invites together with the names that describe them."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller, build_caller
from pacewell.chains.models import Chain
from pacewell.invites.models import Invite
from pacewell.invites.schemas import InviteFilter, InviteOut, ReceivedInvitePage
from pacewell.invites.scope import IS_PENDING, select_invites, select_received_invites
from pacewell.members.access import TEAM_READER_ROLES, load_store_summaries
from pacewell.members.models import Member, User
from pacewell.organisations.leaving import can_leave_organisation
from pacewell.organisations.models import Organisation
from pacewell.pagination import Page, PageRequest, fetch_page
from pacewell.text_search import build_search_condition


def list_invites(session: Session, caller: Caller, query: InviteFilter) -> Page[InviteOut]:
    caller.require_role(*TEAM_READER_ROLES)
    invites = select_invites(caller).where(IS_PENDING)
    if query.search:
        invites = invites.where(build_search_condition(query.search, Invite.email, Chain.name))
    return _fetch_invite_page(session, invites, query)


def list_received_invites(
    session: Session, user: User, member: Member | None, query: PageRequest
) -> ReceivedInvitePage:
    page = _fetch_invite_page(session, select_received_invites(user), query)
    can_leave = member is not None and can_leave_organisation(session, build_caller(member))
    return ReceivedInvitePage(**dict(page), can_leave_organisation=can_leave)


def read_invite(session: Session, caller: Caller, invite: Invite) -> InviteOut:
    rows = session.execute(_add_names(select_invites(caller).where(Invite.id == invite.id))).all()
    return _build_invites(session, rows)[0]


def _fetch_invite_page(
    session: Session, invites: Select[Invite], query: PageRequest
) -> Page[InviteOut]:
    sort_keys = (Invite.created_at, Invite.id)
    rows, cursor = fetch_page(session, _add_names(invites), query, sort_keys, is_descending=True)
    return Page(items=_build_invites(session, rows), next_cursor=cursor)


def _add_names(invites: Select[Invite]) -> Select[*tuple[Any, ...]]:
    return (
        invites.join(Organisation, Organisation.id == Invite.org_id)
        .join(Member, Member.id == Invite.created_by)
        .join(Member.user)
        .outerjoin(Chain, Chain.id == Invite.chain_id)
        .with_only_columns(
            *Invite.__table__.columns,
            Organisation.name.label("organisation_name"),
            Chain.name.label("chain_name"),
            User.display_name.label("created_by_name"),
        )
    )


def _build_invites(session: Session, rows: Sequence[Row[*tuple[Any, ...]]]) -> list[InviteOut]:
    store_lists = load_store_summaries(session, (row.store_ids for row in rows))
    return [
        InviteOut(**row._asdict(), stores=stores)
        for row, stores in zip(rows, store_lists, strict=True)
    ]
