"""A user's one active membership."""

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError
from pacewell.members.models import Member, User


def find_membership(session: Session, user: User) -> Member | None:
    return session.scalar(
        select(Member)
        .where(Member.user_id == user.id, Member.active)
        .options(joinedload(Member.organisation))
    )


def require_no_membership(session: Session, user: User) -> None:
    """Refuse a second membership, also against a concurrent request of the same user."""
    acquire_advisory_lock(session, f"membership:{user.id}")
    member = find_membership(session, user)
    if member:
        name = member.organisation.name
        message = f"You already belong to {name}. An account belongs to one organisation."
        raise ConflictError("already_member", message, organisation=name)
