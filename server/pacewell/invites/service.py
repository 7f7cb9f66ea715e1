from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.clock import get_now
from pacewell.config import Settings
from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError, NotFoundError, RateLimitError
from pacewell.invites.mail import build_invite_mail
from pacewell.invites.models import Invite, InviteStatus
from pacewell.invites.queries import read_invite
from pacewell.invites.schemas import InviteCreate, InviteOut
from pacewell.invites.scope import IS_PENDING, select_invites, select_received_invites
from pacewell.invites.status import publish_invite_change, revoke_pending_invites, set_invite_status
from pacewell.mail import Mail, Mailer
from pacewell.members.access import require_can_manage, require_grantable_access
from pacewell.members.membership import (
    find_membership,
    lock_membership,
    publish_member_change,
    require_no_membership,
)
from pacewell.members.models import Member, User
from pacewell.members.scope import get_member, select_members
from pacewell.organisations.models import Organisation

RATE_LIMIT_WINDOW = timedelta(hours=1)


def create_invite(
    session: Session, settings: Settings, mailer: Mailer, caller: Caller, body: InviteCreate
) -> InviteOut:
    """Save and mail an invite. If the mail fails, the error rolls the invite back."""
    require_grantable_access(session, caller, body)
    _require_below_hourly_limit(session, settings, caller)
    _require_new_address(session, caller, body.email)
    invite = Invite(
        org_id=caller.org_id,
        email=body.email,
        role=body.role,
        chain_id=body.chain_id,
        store_ids=sorted(body.store_ids),
        created_by=caller.member_id,
    )
    session.add(invite)
    session.flush()
    publish_invite_change(session, invite)

    result = read_invite(session, caller, invite)
    mailer.send_mail(_build_mail(session, caller, body.email, result))
    return result


def revoke_invite(session: Session, caller: Caller, invite_id: UUID) -> None:
    invite = session.scalar(select_invites(caller).where(Invite.id == invite_id).with_for_update())
    if invite is None:
        raise NotFoundError("invite")
    require_can_manage(caller, invite.role, invite.chain_id)
    if invite.status == InviteStatus.ACCEPTED:
        message = "This invite has already been accepted. Remove the member instead."
        raise ConflictError("invite_accepted", message)
    set_invite_status(session, invite, InviteStatus.REVOKED)


def accept_invite(session: Session, user: User, invite_id: UUID) -> Member:
    lock_membership(session, user)
    invite = session.scalar(
        select_received_invites(user).where(Invite.id == invite_id).with_for_update()
    )
    if invite is None:
        raise NotFoundError("invite")
    require_no_membership(session, user)

    member = Member(
        user=user,
        organisation=session.get_one(Organisation, invite.org_id),
        role=invite.role,
        chain_id=invite.chain_id,
        store_ids=invite.store_ids,
    )
    session.add(member)
    session.flush()
    set_invite_status(session, invite, InviteStatus.ACCEPTED)
    publish_member_change(session, member)
    # A second invite left pending would let the member rejoin after a removal.
    revoke_pending_invites(session, Invite.org_id == invite.org_id, Invite.email == user.email)
    return member


def _build_mail(session: Session, caller: Caller, email: str, invite: InviteOut) -> Mail:
    sender = get_member(session, caller, caller.member_id).user
    recipient = session.scalar(select(User).where(User.email == email))
    membership = find_membership(session, recipient) if recipient else None
    is_member = membership is not None and membership.org_id == caller.org_id
    return build_invite_mail(email, invite, (recipient or sender).language, is_member=is_member)


def _require_below_hourly_limit(session: Session, settings: Settings, caller: Caller) -> None:
    sent_count = session.execute(
        select(func.count()).where(
            Invite.created_by == caller.member_id, Invite.created_at > get_now() - RATE_LIMIT_WINDOW
        )
    ).scalar_one()
    limit = settings.invite_hourly_limit_per_member
    if sent_count >= limit:
        message = f"You can send {limit} invites an hour. Try again later."
        raise RateLimitError("too_many_invites", message, limit=limit)


def _require_new_address(session: Session, caller: Caller, email: str) -> None:
    """Look only in the caller's scope, so that a refusal reveals nothing of another chain."""
    acquire_advisory_lock(session, f"invite:{caller.org_id}:{email}")
    if session.scalar(select_members(caller).where(User.email == email)):
        raise ConflictError(
            "invitee_is_member", "This person is already in your team.", field="email"
        )
    if session.scalar(select_invites(caller).where(Invite.email == email, IS_PENDING)):
        message = "This address already has a pending invite. Revoke it to send another."
        raise ConflictError("invite_pending", message, field="email")
