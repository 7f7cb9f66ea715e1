"""Requesting and cancelling data deletion."""

from uuid import UUID

from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller, build_caller
from pacewell.auth.models import AuthSession
from pacewell.auth.sessions import end_sessions
from pacewell.clock import get_now
from pacewell.deletion.schemas import DeletionPreview
from pacewell.errors import NotFoundError, RuleViolationError, UnauthorizedError
from pacewell.members.managers import is_last_manager, lock_team
from pacewell.members.membership import publish_member_change
from pacewell.members.models import ERASURE_DELAY, Member, Role, User
from pacewell.members.scope import get_contact, select_contacts


def preview_deletion(session: Session, member: Member | None) -> DeletionPreview:
    preview = DeletionPreview(
        erasure_due_at=get_now() + ERASURE_DELAY, is_last_manager=False, needs_successor=False
    )
    if member:
        caller = build_caller(member)
        if is_last_manager(session, caller, member):
            preview.is_last_manager = True
            preview.needs_successor = _find_longest_serving_rep(session, caller) is not None
    return preview


def request_deletion(
    session: Session, user: User, member: Member | None, successor_id: UUID | None
) -> None:
    """Schedule the erasure and end every session. A repeated request keeps the first date."""
    if member:
        lock_team(session, member)
        _appoint_successor(session, member, successor_id)
        publish_member_change(session, member)
    elif successor_id:
        raise NotFoundError("member")
    user.deletion_requested_at = user.deletion_requested_at or get_now()
    end_sessions(session, AuthSession.user_id == user.id)


def cancel_deletion(session: Session, user: User, member: Member | None) -> None:
    # The erasure job takes the same row lock, so exactly one of the two takes effect.
    session.refresh(user, with_for_update=True)
    if user.email is None:
        raise UnauthorizedError
    user.deletion_requested_at = None
    if member:
        publish_member_change(session, member)


def _appoint_successor(session: Session, member: Member, successor_id: UUID | None) -> None:
    """Promote a rep if `member` is the last manager."""
    caller = build_caller(member)
    nominee = get_contact(session, caller, successor_id) if successor_id else None
    if not (member.active and is_last_manager(session, caller, member)):
        return
    if nominee and nominee.role != Role.REP:
        message = "Choose a field representative as the new manager."
        raise RuleViolationError("successor_not_rep", message, field="successorUid")
    successor = nominee or _find_longest_serving_rep(session, caller)
    if successor:
        successor.role = Role.MANAGER
        publish_member_change(session, successor)


def _find_longest_serving_rep(session: Session, caller: Caller) -> Member | None:
    reps = select_contacts(caller).where(Member.role == Role.REP)
    return session.scalar(reps.order_by(Member.created_at).limit(1))
