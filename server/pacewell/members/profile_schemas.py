from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from pacewell.members.models import Role
from pacewell.organisations.schemas import OrganisationOut
from pacewell.schemas import ApiModel, Language, Name, UpdateModel, declare_omittable

Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^[0-9+() .-]{5,30}$")
]


class MembershipOut(ApiModel):
    uid: UUID
    org_id: UUID
    role: Role
    chain_id: UUID | None
    store_ids: list[UUID]
    organisation: OrganisationOut


class ProfileUpdate(UpdateModel):
    name: Name = declare_omittable()
    phone: Phone | None = declare_omittable()
    language: Language = declare_omittable()


class ProfileOut(ApiModel):
    id: UUID
    email: str | None
    name: str | None
    phone: str | None
    language: Language
    deletion_requested_at: datetime | None
    erasure_due_at: datetime | None
    pending_invite_count: int
    membership: MembershipOut | None
