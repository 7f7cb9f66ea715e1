"""Invites, and users who have no membership yet."""

from types import SimpleNamespace

from pacewell.invites.models import Invite
from pacewell.members.models import Role, User
from tests.support.factories import generate_email, save_record


def create_invite(session, sender, email=None, role=Role.REP, chain=None, stores=()):
    """Commit a pending invite from the `Member` record `sender`."""
    invite = Invite(
        org_id=sender.org_id,
        email=email or generate_email(),
        role=role,
        chain_id=chain.id if chain else None,
        store_ids=[store.id for store in stores],
        created_by=sender.id,
    )
    return save_record(session, invite)


def create_non_member(session, **fields):
    """Commit a user, wrapped like a member so that the `sign_in` fixture accepts it."""
    user = save_record(session, User(email=generate_email(), **fields))
    return SimpleNamespace(id=None, user=user)


def build_access(role, chain=None, stores=()):
    """Return the role and scope fields of a request body."""
    return {
        "role": role,
        "chainId": str(chain.id) if chain else None,
        "storeIds": [str(store.id) for store in stores],
    }
