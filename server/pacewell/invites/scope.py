"""The invites that a caller may read. Every query for them starts here."""

from sqlalchemy import Select, false, select

from pacewell.auth.caller import Caller
from pacewell.invites.models import Invite, InviteStatus
from pacewell.members.models import Role, User

IS_PENDING = Invite.status == InviteStatus.PENDING


def select_invites(caller: Caller) -> Select[Invite]:
    """Select the invites that the caller's organisation sent."""
    statement = select(Invite).where(Invite.org_id == caller.org_id)
    if caller.role == Role.CHAIN_COORDINATOR:
        return statement.where(Invite.chain_id == caller.chain_id)
    return statement if caller.is_supplier_staff else statement.where(false())


def select_received_invites(user: User) -> Select[Invite]:
    """Select the pending invites addressed to `user`, from every organisation."""
    return select(Invite).where(Invite.email == user.email, IS_PENDING)
