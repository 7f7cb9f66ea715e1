"""The members that a caller may see. Every query for them starts here."""

from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session, contains_eager

from pacewell.auth.caller import Caller
from pacewell.errors import NotFoundError
from pacewell.members.models import SUPPLIER_ROLES, Member, User


def select_members(caller: Caller) -> Select[Member]:
    """Select active members, joined to `User`. Chain roles see supplier staff and their chain."""
    statement = (
        select(Member).join(Member.user).where(Member.org_id == caller.org_id, Member.active)
    )
    if not caller.is_supplier_staff:
        statement = statement.where(
            or_(Member.role.in_(SUPPLIER_ROLES), Member.chain_id == caller.chain_id)
        )
    return statement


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
