"""Access is a role with its scope. Invites and members both have one."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Store
from pacewell.chains.scope import get_chain, select_stores
from pacewell.errors import ForbiddenError, NotFoundError, RuleViolationError
from pacewell.members.models import SUPPLIER_ROLES, Member, Role
from pacewell.schemas import ApiModel
from pacewell.text_search import build_natural_key

MAX_STORES_PER_EMPLOYEE = 100
TEAM_READER_ROLES = (Role.MANAGER, Role.REP, Role.CHAIN_COORDINATOR)


class Access(ApiModel):
    role: Role
    chain_id: UUID | None = None
    store_ids: set[UUID] = Field(default_factory=set, max_length=MAX_STORES_PER_EMPLOYEE)


class StoreSummary(ApiModel):
    id: UUID
    name: str
    city: str


def can_manage(actor: Caller | Member, role: Role, chain_id: UUID | None) -> bool:
    """Return whether `actor` can invite and remove people with `role` in `chain_id`."""
    if actor.role == Role.CHAIN_COORDINATOR:
        return role == Role.STORE_EMPLOYEE and chain_id == actor.chain_id
    return actor.role == Role.MANAGER


def require_can_manage(caller: Caller, role: Role, chain_id: UUID | None) -> None:
    if not can_manage(caller, role, chain_id):
        raise ForbiddenError


def require_grantable_access(session: Session, caller: Caller, access: Access) -> None:
    """Raise unless `access` lies in the caller's scope, is theirs to grant, and is consistent."""
    if access.chain_id:
        get_chain(session, caller, access.chain_id)
    stores = session.scalars(select_stores(caller).where(Store.id.in_(access.store_ids))).all()
    if len(stores) < len(access.store_ids):
        raise NotFoundError("store")

    require_can_manage(caller, access.role, access.chain_id or caller.chain_id)
    _require_scope_fits_role(access)
    if any(store.chain_id != access.chain_id for store in stores):
        message = "Choose stores of the selected chain."
        raise RuleViolationError("stores_outside_chain", message, field="storeIds")


def load_store_summaries(
    session: Session, store_id_lists: Iterable[list[UUID]]
) -> list[list[StoreSummary]]:
    """Return the stores of each list in `store_id_lists`, sorted by name, with one query."""
    store_id_sets = [set(store_ids) for store_ids in store_id_lists]
    rows = session.execute(
        select(Store.id, Store.name, Store.city)
        .where(Store.id.in_(set().union(*store_id_sets)))
        .order_by(build_natural_key(Store.name))
    )
    stores = [StoreSummary.model_validate(row) for row in rows]
    return [[store for store in stores if store.id in store_ids] for store_ids in store_id_sets]


def _require_scope_fits_role(access: Access) -> None:
    is_chain_role = access.role not in SUPPLIER_ROLES
    is_employee = access.role == Role.STORE_EMPLOYEE
    if is_chain_role and not access.chain_id:
        raise RuleViolationError("chain_required", "Choose a chain.", field="chainId")
    if access.chain_id and not is_chain_role:
        message = "Supplier staff work with every chain, so they can't be limited to one."
        raise RuleViolationError("chain_not_allowed", message, field="chainId")
    if is_employee and not access.store_ids:
        raise RuleViolationError("stores_required", "Choose at least one store.", field="storeIds")
    if access.store_ids and not is_employee:
        message = "Only a store employee can be limited to stores."
        raise RuleViolationError("stores_not_allowed", message, field="storeIds")
