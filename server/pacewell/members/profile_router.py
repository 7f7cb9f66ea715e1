from fastapi import APIRouter

from pacewell.auth.dependencies import CurrentIdentity, CurrentUser
from pacewell.database import DatabaseSession
from pacewell.members import profile_service
from pacewell.members.profile_schemas import ProfileOut, ProfileUpdate

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
def get_profile(session: DatabaseSession, identity: CurrentIdentity) -> ProfileOut:
    return profile_service.build_profile(session, identity.user, identity.member)


@router.patch("")
def update_profile(
    session: DatabaseSession, identity: CurrentIdentity, user: CurrentUser, body: ProfileUpdate
) -> ProfileOut:
    return profile_service.update_profile(session, user, identity.member, body)
