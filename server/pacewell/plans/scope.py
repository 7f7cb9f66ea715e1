"""The plans that a caller may read. Every query for plans or their sales starts here."""

from uuid import UUID

from sqlalchemy import Select, false, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.errors import NotFoundError
from pacewell.members.models import Role
from pacewell.plans.models import Plan, PlanStatus


def select_plans(caller: Caller) -> Select[Plan]:
    statement = select(Plan).where(Plan.org_id == caller.org_id)
    if caller.role == Role.STORE_EMPLOYEE:
        return statement.where(false())
    if caller.role != Role.MANAGER:
        statement = statement.where(Plan.status != PlanStatus.DRAFT)
    if caller.role == Role.CHAIN_COORDINATOR:
        statement = statement.where(Plan.chain_id == caller.chain_id)
    return statement


def get_plan(session: Session, caller: Caller, plan_id: UUID) -> Plan:
    return _fetch_plan(session, select_plans(caller).where(Plan.id == plan_id))


def lock_plan(session: Session, caller: Caller, plan_id: UUID) -> Plan:
    """Return the plan with its row locked. Every write to a plan or its sales starts here."""
    statement = select_plans(caller).where(Plan.id == plan_id).with_for_update(key_share=True)
    return _fetch_plan(session, statement.execution_options(populate_existing=True))


def _fetch_plan(session: Session, statement: Select[Plan]) -> Plan:
    plan = session.scalar(statement)
    if plan is None:
        raise NotFoundError("plan")
    return plan
