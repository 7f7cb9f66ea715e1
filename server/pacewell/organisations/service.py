from uuid import UUID

from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.errors import NotFoundError
from pacewell.events.changes import Change, publish_change
from pacewell.members.membership import require_no_membership
from pacewell.members.models import Member, Role, User
from pacewell.organisations.models import Organisation
from pacewell.organisations.schemas import OrganisationCreate, OrganisationUpdate


def create_organisation(session: Session, user: User, body: OrganisationCreate) -> Organisation:
    """Create an organisation with `user` as its first manager."""
    require_no_membership(session, user)
    organisation = Organisation(**body.model_dump())
    session.add(Member(user=user, organisation=organisation, role=Role.MANAGER))
    session.flush()
    return organisation


def update_organisation(
    session: Session, caller: Caller, org_id: UUID, body: OrganisationUpdate
) -> Organisation:
    if org_id != caller.org_id:
        raise NotFoundError("organisation")
    caller.require_role(Role.MANAGER)
    organisation = session.get_one(Organisation, org_id)
    body.apply_changes(organisation)
    publish_change(session, Change(resource="organisation", id=org_id, org_id=org_id))
    return organisation
