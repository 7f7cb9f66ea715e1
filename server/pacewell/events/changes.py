"""Announces changes to every worker through PostgreSQL NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "pacewell_changes"
ORIGIN_KEY = "change_origin"

Resource = Literal[
    "session", "organisation", "member", "invite", "chain", "store", "plan", "task", "conversation"
]


class Change(BaseModel, frozen=True):
    """A changed resource, with the ids that decide who may hear of it."""

    resource: Resource
    id: UUID
    org_id: UUID | None = None
    chain_id: UUID | None = None
    store_id: UUID | None = None
    # A task's current and previous assignee, or the members of a direct conversation.
    member_ids: tuple[UUID, ...] = ()
    is_draft: bool = False
    # The sign-in session whose request made the change. None for a scheduled job.
    origin_session_id: UUID | None = None


def set_change_origin(session: Session, auth_session_id: UUID) -> None:
    """Attribute the changes that `session` publishes to the sign-in session `auth_session_id`."""
    session.info[ORIGIN_KEY] = auth_session_id


def publish_change(session: Session, change: Change) -> None:
    """Deliver `change` when the transaction commits. PostgreSQL merges identical changes."""
    change = change.model_copy(update={"origin_session_id": session.info.get(ORIGIN_KEY)})
    session.execute(select(func.pg_notify(CHANNEL, change.model_dump_json(exclude_defaults=True))))
