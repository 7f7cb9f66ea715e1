"""The three levels of authentication that a route can require."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pacewell.auth.caller import Caller, build_caller
from pacewell.auth.sessions import Identity, authenticate_token
from pacewell.database import DatabaseSession
from pacewell.dependencies import AppSettings
from pacewell.errors import ForbiddenError, UnauthorizedError
from pacewell.events.changes import set_change_origin
from pacewell.members.models import User

bearer_scheme = HTTPBearer(auto_error=False)


def get_identity(
    session: DatabaseSession,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Identity:
    """Require a valid token."""
    if credentials is None:
        raise UnauthorizedError
    identity = authenticate_token(session, settings, credentials.credentials)
    set_change_origin(session, identity.session_id)
    return identity


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_user(identity: CurrentIdentity) -> User:
    """Also require that the user has no pending deletion request."""
    if identity.user.deletion_requested_at:
        message = "Your data is due to be deleted. Cancel the request to continue."
        raise ForbiddenError("deletion_pending", message)
    return identity.user


CurrentUser = Annotated[User, Depends(get_user)]


async def get_caller(identity: CurrentIdentity, _user: CurrentUser) -> Caller:
    """Also require an active membership."""
    if identity.member is None:
        raise ForbiddenError("no_membership", "You don't belong to an organisation.")
    return build_caller(identity.member)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
