from typing import Annotated

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.members import contact_service
from pacewell.members.contact_schemas import ContactFilter, ContactOut
from pacewell.pagination import Page

router = APIRouter(prefix="/contacts", tags=["team"])


@router.get("")
def list_contacts(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[ContactFilter, Query()]
) -> Page[ContactOut]:
    """List the people whom the caller can contact, by name. Open to every role."""
    return contact_service.list_contacts(session, caller, query)
