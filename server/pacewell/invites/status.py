"""Changes the status of invites, on request or because they have lost their basis."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from pacewell.events.changes import Change, publish_change
from pacewell.invites.models import Invite, InviteStatus
from pacewell.invites.scope import IS_PENDING
from pacewell.members.access import can_manage
from pacewell.members.models import Member


def set_invite_status(session: Session, invite: Invite, status: InviteStatus) -> None:
    invite.status = status
    publish_invite_change(session, invite)


def publish_invite_change(session: Session, invite: Invite) -> None:
    change = Change(resource="invite", id=invite.id, org_id=invite.org_id, chain_id=invite.chain_id)
    publish_change(session, change)


def revoke_pending_invites(session: Session, *conditions: ColumnElement[bool]) -> None:
    for invite in _lock_pending_invites(session, *conditions):
        set_invite_status(session, invite, InviteStatus.REVOKED)


def revoke_unauthorised_invites(session: Session, sender: Member) -> None:
    """Revoke the invites that `sender` could no longer send, so none can restore their access."""
    for invite in _lock_pending_invites(session, Invite.created_by == sender.id):
        if not (sender.active and can_manage(sender, invite.role, invite.chain_id)):
            set_invite_status(session, invite, InviteStatus.REVOKED)


def _lock_pending_invites(session: Session, *conditions: ColumnElement[bool]) -> list[Invite]:
    return list(session.scalars(select(Invite).where(IS_PENDING, *conditions).with_for_update()))
