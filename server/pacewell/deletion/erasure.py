"""The scheduled job that erases personal fields."""

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from pacewell.auth.models import AuthSession, SignInCode
from pacewell.auth.sessions import end_sessions
from pacewell.clock import get_now
from pacewell.invites.models import Invite
from pacewell.invites.status import revoke_pending_invites
from pacewell.members.membership import find_membership, publish_member_change
from pacewell.members.models import ERASURE_DELAY, User


def erase_due_users(session: Session) -> None:
    """Erase every user whose request is `ERASURE_DELAY` old.

    A locked row is skipped, because its user may be cancelling. The next run reads it again.
    """
    due_users = session.scalars(
        select(User)
        .where(User.deletion_requested_at <= get_now() - ERASURE_DELAY, User.email.is_not(None))
        .with_for_update(skip_locked=True)
    ).all()
    for user in due_users:
        _erase_user(session, user)


def _erase_user(session: Session, user: User) -> None:
    member = find_membership(session, user)
    if member:
        member.active = False
        publish_member_change(session, member)
    end_sessions(session, AuthSession.user_id == user.id)

    revoke_pending_invites(session, Invite.email == user.email)
    session.execute(update(Invite).where(Invite.email == user.email).values(email=None))
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    user.email = user.name = user.phone = None
