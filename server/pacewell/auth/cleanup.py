from sqlalchemy import delete
from sqlalchemy.orm import Session

from pacewell.auth.models import SignInCode
from pacewell.auth.sessions import build_unexpired_condition, end_sessions
from pacewell.auth.sign_in import RATE_LIMIT_WINDOW
from pacewell.clock import get_now


def delete_expired_credentials(session: Session) -> None:
    """Delete expired sessions, and codes that no longer count towards a limit."""
    end_sessions(session, ~build_unexpired_condition(get_now()))
    session.execute(delete(SignInCode).where(SignInCode.created_at < get_now() - RATE_LIMIT_WINDOW))
