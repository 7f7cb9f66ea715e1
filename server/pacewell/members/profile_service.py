from sqlalchemy import func
from sqlalchemy.orm import Session

from pacewell.invites.scope import select_received_invites
from pacewell.members.membership import publish_member_change
from pacewell.members.models import Member, User
from pacewell.members.profile_schemas import MembershipOut, ProfileOut, ProfileUpdate
from pacewell.organisations.schemas import OrganisationOut


def build_profile(session: Session, user: User, member: Member | None) -> ProfileOut:
    invite_count = select_received_invites(user).with_only_columns(func.count())
    return ProfileOut(
        id=user.id,
        email=user.email,
        name=user.name,
        phone=user.phone,
        language=user.language,
        deletion_requested_at=user.deletion_requested_at,
        erasure_due_at=user.erasure_due_at,
        pending_invite_count=session.execute(invite_count).scalar_one(),
        membership=_build_membership(member) if member else None,
    )


def update_profile(
    session: Session, user: User, member: Member | None, body: ProfileUpdate
) -> ProfileOut:
    body.apply_changes(user)
    if member:
        publish_member_change(session, member)
    return build_profile(session, user, member)


def _build_membership(member: Member) -> MembershipOut:
    return MembershipOut(
        uid=member.id,
        org_id=member.org_id,
        role=member.role,
        chain_id=member.chain_id,
        store_ids=member.store_ids,
        organisation=OrganisationOut.model_validate(member.organisation),
    )
