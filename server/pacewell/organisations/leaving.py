"""Lets a user leave an organisation that they created by mistake, to accept an invite."""

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.errors import ConflictError
from pacewell.invites.models import Invite
from pacewell.invites.status import revoke_pending_invites
from pacewell.members.membership import publish_member_change
from pacewell.members.models import Member, Role
from pacewell.members.scope import select_members
from pacewell.plans.scope import select_plans


def can_leave_organisation(session: Session, caller: Caller) -> bool:
    """Return whether `caller` manages an organisation that has no other member and no plan."""
    if caller.role != Role.MANAGER:
        return False
    other_members = select_members(caller).where(Member.id != caller.member_id)
    return not session.scalar(select(or_(other_members.exists(), select_plans(caller).exists())))


def leave_organisation(session: Session, caller: Caller) -> None:
    caller.require_role(Role.MANAGER)
    # Before the check: the row locks wait for a concurrent acceptance, which adds a member.
    revoke_pending_invites(session, Invite.org_id == caller.org_id)
    if not can_leave_organisation(session, caller):
        message = "You can leave only an organisation that has no other members and no plans."
        raise ConflictError("organisation_in_use", message)
    member = session.get_one(Member, caller.member_id)
    member.active = False
    publish_member_change(session, member)
