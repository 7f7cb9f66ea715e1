from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pacewell.auth.dependencies import CurrentCaller, CurrentUser
from pacewell.database import DatabaseSession
from pacewell.organisations import service
from pacewell.organisations.schemas import OrganisationCreate, OrganisationOut, OrganisationUpdate

router = APIRouter(prefix="/organisations", tags=["organisations"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_organisation(
    session: DatabaseSession, user: CurrentUser, body: OrganisationCreate
) -> OrganisationOut:
    return OrganisationOut.model_validate(service.create_organisation(session, user, body))


@router.patch("/{id}")
def update_organisation(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: OrganisationUpdate
) -> OrganisationOut:
    return OrganisationOut.model_validate(service.update_organisation(session, caller, id, body))
