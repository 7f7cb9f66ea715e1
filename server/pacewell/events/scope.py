"""Which changes a caller may hear of. Mirrors the scoped SELECT of each resource."""

from pacewell.auth.caller import Caller
from pacewell.events.changes import Change
from pacewell.members.models import Role


def is_change_visible(caller: Caller, change: Change) -> bool:
    if change.org_id != caller.org_id:
        return False
    if change.resource == "conversation" and change.chain_id is None:
        # A direct conversation: only its two members read it.
        return caller.member_id in change.member_ids
    if change.is_draft:
        return caller.role == Role.MANAGER
    if caller.is_supplier_staff:
        return True
    if change.chain_id is None:
        # Of the supplier's own resources, a chain reads the organisation and its staff.
        return change.resource in ("organisation", "member")
    if change.chain_id != caller.chain_id:
        return False
    return caller.role == Role.CHAIN_COORDINATOR or _is_visible_to_store_employee(caller, change)


def _is_visible_to_store_employee(caller: Caller, change: Change) -> bool:
    match change.resource:
        case "chain" | "member":
            return True
        case "store" | "task" | "conversation":
            return change.store_id in caller.store_ids or caller.member_id in change.member_ids
        case _:
            return False
