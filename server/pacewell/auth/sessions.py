"""Session rows, and the tokens that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import BindParameter, ColumnElement, Select, and_, bindparam, delete, select, update
from sqlalchemy.orm import Session, joinedload

from pacewell.auth.models import AuthSession
from pacewell.clock import get_now
from pacewell.config import Settings
from pacewell.errors import UnauthorizedError
from pacewell.events.changes import Change, publish_change
from pacewell.members.models import Member, User

IDLE_TIMEOUT = timedelta(days=30)
MAX_SESSION_AGE = timedelta(days=180)
# `last_used_at` is written at most this often, so that reads stay reads.
LAST_USED_RESOLUTION = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    """The owner of a valid token. `member` is None without an active membership."""

    session_id: UUID
    user: User
    member: Member | None


def start_session(session: Session, settings: Settings, user: User) -> str:
    """Create a session for `user` and return its token."""
    auth_session = AuthSession(user_id=user.id, last_used_at=get_now())
    session.add(auth_session)
    session.flush()
    claims = {"sid": str(auth_session.id), "exp": auth_session.created_at + MAX_SESSION_AGE}
    return jwt.encode(claims, _load_signing_key(settings), TOKEN_ALGORITHM)


def authenticate_token(session: Session, settings: Settings, token: str) -> Identity:
    session_id = decode_session_id(settings, token)
    now = get_now()
    row = session.execute(_select_identity(), {"session_id": session_id, "now": now}).one_or_none()
    if row is None:
        raise UnauthorizedError
    last_used_at, user, member = row
    if now - last_used_at > LAST_USED_RESOLUTION:
        _record_session_use(session, session_id)
    return Identity(session_id, user, member)


def end_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    """Revoke the sessions that match `condition`, and close their event sockets."""
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    for session_id in session.scalars(statement).all():
        publish_change(session, Change(resource="session", id=session_id))


def build_unexpired_condition(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return and_(
        AuthSession.last_used_at > now - IDLE_TIMEOUT,
        AuthSession.created_at > now - MAX_SESSION_AGE,
    )


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sid"])


@cache
def _select_identity() -> Select[datetime, User, Member]:
    """Build the statement once, because every request runs it."""
    now = bindparam("now", type_=AuthSession.last_used_at.type)
    return (
        select(AuthSession.last_used_at, User, Member)
        .join(User, User.id == AuthSession.user_id)
        .outerjoin(Member, and_(Member.user_id == User.id, Member.active))
        .where(AuthSession.id == bindparam("session_id"), build_unexpired_condition(now))
        .options(joinedload(Member.organisation))
    )


def _record_session_use(session: Session, session_id: UUID) -> None:
    # SKIP LOCKED: a phone's parallel requests must not wait for the first one to commit.
    unlocked_row = (
        select(AuthSession.id).where(AuthSession.id == session_id).with_for_update(skip_locked=True)
    )
    session.execute(
        update(AuthSession).where(AuthSession.id.in_(unlocked_row)).values(last_used_at=get_now())
    )


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)
