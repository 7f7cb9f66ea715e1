"""Announces changes to every worker through PostgreSQL NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "pacewell_changes"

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


def publish_change(session: Session, change: Change) -> None:
    """Deliver `change` when the transaction commits. PostgreSQL merges identical changes."""
    session.execute(select(func.pg_notify(CHANNEL, change.model_dump_json(exclude_defaults=True))))
