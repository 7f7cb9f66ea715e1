"""Chooses and checks the stores and assignees of tasks."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain, Store, StoreStatus
from pacewell.chains.scope import get_chain, select_stores
from pacewell.errors import NotFoundError, RuleViolationError
from pacewell.members.models import SUPPLIER_ROLES, Member, Role
from pacewell.members.scope import get_contact, select_contacts
from pacewell.tasks.schemas import MAX_STORES_PER_REQUEST


def load_chain_stores(session: Session, caller: Caller, chain_id: UUID) -> Sequence[Store]:
    """Return the active stores of `chain_id`."""
    chain = get_chain(session, caller, chain_id)
    statement = select_stores(caller).where(
        Store.chain_id == chain.id, Store.status == StoreStatus.ACTIVE
    )
    return session.scalars(statement.limit(MAX_STORES_PER_REQUEST + 1)).all()


def load_stores(session: Session, caller: Caller, store_ids: list[UUID]) -> Sequence[Store]:
    stores = session.scalars(select_stores(caller).where(Store.id.in_(store_ids))).all()
    if len(stores) != len(set(store_ids)):
        raise NotFoundError("store")
    return stores


def require_assignable_stores(session: Session, stores: Sequence[Store]) -> None:
    if not stores:
        message = "This chain has no active stores. Add a store first."
        raise RuleViolationError("chain_has_no_stores", message)
    if len(stores) > MAX_STORES_PER_REQUEST:
        message = f"Choose at most {MAX_STORES_PER_REQUEST:,} stores at a time."
        raise RuleViolationError("too_many_task_stores", message, limit=MAX_STORES_PER_REQUEST)
    chains = {id: session.get_one(Chain, id) for id in {store.chain_id for store in stores}}
    for store in stores:
        if store.status == StoreStatus.CLOSED or chains[store.chain_id].archived:
            message = f"{store.name} is closed or its chain is archived, so it takes no new tasks."
            raise RuleViolationError("store_takes_no_tasks", message, store=store.name)


def require_assignee(
    session: Session, caller: Caller, assignee_uid: UUID, chain_ids: set[UUID]
) -> None:
    """Require that `assignee_uid` is supplier staff or belongs to the only chain in `chain_ids`."""
    assignee = get_contact(session, caller, assignee_uid)
    if assignee.role not in SUPPLIER_ROLES and chain_ids != {assignee.chain_id}:
        message = "Choose someone from the store's chain, or from the supplier's staff."
        raise RuleViolationError("assignee_outside_chain", message, field="assigneeUid")


def choose_store_assignees(
    session: Session, caller: Caller, stores: Sequence[Store]
) -> dict[UUID, UUID]:
    """Map each store id to its longest-serving employee, else to its chain's coordinator."""
    members = session.execute(
        select_contacts(caller)
        .with_only_columns(Member.id, Member.role, Member.chain_id, Member.store_ids)
        .where(Member.chain_id.in_({store.chain_id for store in stores}))
        .order_by(Member.created_at, Member.id)
    )
    employee_by_store: dict[UUID, UUID] = {}
    coordinator_by_chain: dict[UUID | None, UUID] = {}
    for uid, role, chain_id, store_ids in members:
        if role == Role.CHAIN_COORDINATOR:
            coordinator_by_chain.setdefault(chain_id, uid)
        else:
            for store_id in store_ids:
                employee_by_store.setdefault(store_id, uid)

    assignees = {}
    for store in stores:
        assignee_uid = employee_by_store.get(store.id) or coordinator_by_chain.get(store.chain_id)
        if assignee_uid is None:
            message = f"{store.name} has no employee or coordinator yet. Choose an assignee."
            raise RuleViolationError(
                "store_has_no_staff", message, field="assigneeUid", store=store.name
            )
        assignees[store.id] = assignee_uid
    return assignees
