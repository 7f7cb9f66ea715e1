from fastapi import APIRouter

from pacewell.auth.dependencies import CurrentIdentity, CurrentUser
from pacewell.members.profile_schemas import ProfileOut, ProfileUpdate, build_profile

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
def get_profile(identity: CurrentIdentity) -> ProfileOut:
    return build_profile(identity.user, identity.member)


@router.patch("")
def update_profile(identity: CurrentIdentity, user: CurrentUser, body: ProfileUpdate) -> ProfileOut:
    body.apply_changes(user)
    return build_profile(user, identity.member)
