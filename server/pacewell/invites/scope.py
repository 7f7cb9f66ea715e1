"""The invites that a caller may read. Every query for them starts here."""

from sqlalchemy import Select, false, select

from pacewell.auth.caller import Caller
from pacewell.invites.models import Invite, InviteStatus
from pacewell.members.models import Member, Role, User

IS_PENDING = Invite.status == InviteStatus.PENDING


def select_invites(caller: Caller) -> Select[Invite]:
    """Select the invites that the caller's organisation sent."""
    statement = select(Invite).where(Invite.org_id == caller.org_id)
    if caller.role == Role.CHAIN_COORDINATOR:
        return statement.where(Invite.chain_id == caller.chain_id)
    return statement if caller.is_supplier_staff else statement.where(false())


def select_received_invites(user: User) -> Select[Invite]:
    """Select the pending invites addressed to `user`.

    An invite from the user's own organisation is excluded: it comes from a competing chain.
    """
    own_org_id = select(Member.org_id).where(Member.user_id == user.id, Member.active)
    return select(Invite).where(
        Invite.email == user.email, IS_PENDING, Invite.org_id.not_in(own_org_id)
    )
