from http import HTTPStatus

from fastapi import APIRouter

from pacewell.auth.dependencies import CurrentIdentity
from pacewell.database import DatabaseSession
from pacewell.deletion import service
from pacewell.deletion.schemas import DeletionPreview, DeletionRequest
from pacewell.members.profile_schemas import ProfileOut
from pacewell.members.profile_service import build_profile

router = APIRouter(prefix="/me/deletion", tags=["profile"])


@router.get("/preview")
def preview_deletion(session: DatabaseSession, identity: CurrentIdentity) -> DeletionPreview:
    return service.preview_deletion(session, identity.member)


@router.post("", status_code=HTTPStatus.NO_CONTENT)
def request_deletion(
    session: DatabaseSession, identity: CurrentIdentity, body: DeletionRequest | None = None
) -> None:
    """Schedule the erasure of the user's personal fields, and end all of their sessions."""
    successor_id = body.successor_uid if body else None
    service.request_deletion(session, identity.user, identity.member, successor_id)


@router.delete("")
def cancel_deletion(session: DatabaseSession, identity: CurrentIdentity) -> ProfileOut:
    service.cancel_deletion(session, identity.user, identity.member)
    return build_profile(session, identity.user, identity.member)
