from datetime import datetime
from uuid import UUID

from pacewell.members.models import Member, Role, User
from pacewell.organisations.schemas import OrganisationOut
from pacewell.schemas import ApiModel, Language, Name, ShortText, UpdateModel, declare_omittable


class MembershipOut(ApiModel):
    uid: UUID
    org_id: UUID
    role: Role
    chain_id: UUID | None
    store_ids: list[UUID]
    organisation: OrganisationOut


class ProfileUpdate(UpdateModel):
    name: Name = declare_omittable()
    phone: ShortText | None = declare_omittable()
    language: Language = declare_omittable()


class ProfileOut(ApiModel):
    id: UUID
    email: str | None
    name: str | None
    phone: str | None
    language: Language
    deletion_requested_at: datetime | None
    membership: MembershipOut | None


def build_membership(member: Member) -> MembershipOut:
    return MembershipOut(
        uid=member.id,
        org_id=member.org_id,
        role=member.role,
        chain_id=member.chain_id,
        store_ids=member.store_ids,
        organisation=OrganisationOut.model_validate(member.organisation),
    )


def build_profile(user: User, member: Member | None) -> ProfileOut:
    return ProfileOut(
        id=user.id,
        email=user.email,
        name=user.name,
        phone=user.phone,
        language=user.language,
        deletion_requested_at=user.deletion_requested_at,
        membership=build_membership(member) if member else None,
    )
