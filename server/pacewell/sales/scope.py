"""The entries that a caller may read: those of the plans in their scope."""

from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.errors import NotFoundError
from pacewell.members.models import Role
from pacewell.plans.models import Plan
from pacewell.plans.scope import select_plans
from pacewell.sales.models import SalesEntry


def select_entries(caller: Caller) -> Select[SalesEntry]:
    return (
        select_plans(caller)
        .with_only_columns(SalesEntry)
        .join_from(SalesEntry, Plan, Plan.id == SalesEntry.plan_id)
    )


def get_entry(session: Session, caller: Caller, plan_id: UUID, entry_id: UUID) -> SalesEntry:
    entry = session.scalar(
        select_entries(caller).where(SalesEntry.plan_id == plan_id, SalesEntry.id == entry_id)
    )
    if entry is None:
        raise NotFoundError("entry")
    return entry


def can_revise_entry(caller: Caller, author_id: UUID) -> bool:
    """Tell whether `caller` may correct or void an entry in their scope."""
    return caller.role in (Role.MANAGER, Role.CHAIN_COORDINATOR) or caller.member_id == author_id
