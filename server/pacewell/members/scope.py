"""The members that a caller may see. Every query for them starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import Session, contains_eager

from pacewell.auth.caller import Caller
from pacewell.errors import NotFoundError
from pacewell.members.models import SUPPLIER_ROLES, Member, User


def build_member_scope(caller: Caller) -> ColumnElement[bool]:
    """Match current and former members. Chain roles see supplier staff and their own chain."""
    is_in_organisation = Member.org_id == caller.org_id
    if caller.is_supplier_staff:
        return is_in_organisation
    return is_in_organisation & or_(
        Member.role.in_(SUPPLIER_ROLES), Member.chain_id == caller.chain_id
    )


def select_members(caller: Caller) -> Select[Member]:
    """Select the active members in scope, joined to `User`."""
    return select(Member).join(Member.user).where(build_member_scope(caller), Member.active)


def select_contacts(caller: Caller) -> Select[Member]:
    """Select the members who can be given a task or a message: no deletion request is pending."""
    return select_members(caller).where(User.deletion_requested_at.is_(None))


def get_member(session: Session, caller: Caller, member_id: UUID) -> Member:
    return _get_one(session, select_members(caller), member_id)


def get_contact(session: Session, caller: Caller, member_id: UUID) -> Member:
    return _get_one(session, select_contacts(caller), member_id)


def _get_one(session: Session, statement: Select[Member], member_id: UUID) -> Member:
    member = session.scalar(
        statement.where(Member.id == member_id).options(contains_eager(Member.user))
    )
    if member is None:
        raise NotFoundError("member")
    return member
