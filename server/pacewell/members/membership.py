"""A user's one active membership."""

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError
from pacewell.events.changes import Change, publish_change
from pacewell.members.models import Member, User


def find_membership(session: Session, user: User) -> Member | None:
    return session.scalar(
        select(Member)
        .where(Member.user_id == user.id, Member.active)
        .options(joinedload(Member.organisation))
    )


def lock_membership(session: Session, user: User) -> None:
    """Serialise the requests that can give `user` a membership."""
    acquire_advisory_lock(session, f"membership:{user.id}")


def require_no_membership(session: Session, user: User) -> None:
    """Refuse a second membership, also against a concurrent request of the same user."""
    lock_membership(session, user)
    member = find_membership(session, user)
    if member:
        name = member.organisation.name
        message = f"You already belong to {name}. An account belongs to one organisation."
        raise ConflictError("already_member", message, organisation=name)


def publish_member_change(session: Session, member: Member) -> None:
    change = Change(
        resource="member",
        id=member.id,
        org_id=member.org_id,
        chain_id=member.chain_id,
        member_ids=(member.id,),
    )
    publish_change(session, change)
