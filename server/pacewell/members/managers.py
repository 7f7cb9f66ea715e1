"""Keeps a manager in every organisation."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError
from pacewell.members.models import Member, Role
from pacewell.members.scope import select_contacts


def lock_team(session: Session, member: Member) -> None:
    """Serialise role changes, removals and deletion requests in `member`'s organisation.

    `member` is reloaded, because the previous holder of the lock may have changed it.
    """
    acquire_advisory_lock(session, f"team:{member.org_id}")
    session.refresh(member, ["role", "chain_id", "store_ids", "active"])


def is_last_manager(session: Session, caller: Caller, member: Member) -> bool:
    """A manager whose deletion is pending cannot act, and so does not count as another."""
    others = select_contacts(caller).where(Member.role == Role.MANAGER, Member.id != member.id)
    return member.role == Role.MANAGER and not session.scalar(select(others.exists()))


def require_another_manager(session: Session, caller: Caller, member: Member) -> None:
    if is_last_manager(session, caller, member):
        message = "An organisation needs a manager. Make someone else a manager first."
        raise ConflictError("last_manager", message)
