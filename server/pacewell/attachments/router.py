from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pacewell.attachments import service
from pacewell.attachments.schemas import AttachmentCreate, AttachmentOut, AttachmentWithData
from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession

router = APIRouter(prefix="/attachments", tags=["attachments"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_attachment(
    session: DatabaseSession, caller: CurrentCaller, body: AttachmentCreate
) -> AttachmentOut:
    return service.create_attachment(session, caller, body)


@router.get("/{id}")
def get_attachment(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> AttachmentWithData:
    return service.read_attachment(session, caller, id)
