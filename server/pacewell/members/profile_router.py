from fastapi import APIRouter

from pacewell.auth.dependencies import CurrentCaller, CurrentIdentity, CurrentUser
from pacewell.database import DatabaseSession
from pacewell.members import profile_service
from pacewell.members.profile_schemas import ProfileOut, ProfileUpdate
from pacewell.organisations import leaving

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
def get_profile(session: DatabaseSession, identity: CurrentIdentity) -> ProfileOut:
    return profile_service.build_profile(session, identity.user, identity.member)


@router.patch("")
def update_profile(
    session: DatabaseSession, identity: CurrentIdentity, user: CurrentUser, body: ProfileUpdate
) -> ProfileOut:
    return profile_service.update_profile(session, user, identity.member, body)


@router.delete("/membership")
def leave_organisation(
    session: DatabaseSession, user: CurrentUser, caller: CurrentCaller
) -> ProfileOut:
    """Leave an organisation that has no other member and no plan."""
    leaving.leave_organisation(session, caller)
    return profile_service.build_profile(session, user, None)
