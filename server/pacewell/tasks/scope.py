"""The tasks that a caller may read. Every query for tasks, their proof or comments starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.errors import NotFoundError
from pacewell.members.models import Role
from pacewell.tasks.models import Task


def build_task_scope(caller: Caller) -> ColumnElement[bool]:
    condition = Task.org_id == caller.org_id
    if not caller.is_supplier_staff:
        condition &= Task.chain_id == caller.chain_id
    if caller.role == Role.STORE_EMPLOYEE:
        condition &= or_(Task.assignee_uid == caller.member_id, Task.store_id.in_(caller.store_ids))
    return condition


def select_tasks(caller: Caller) -> Select[Task]:
    return select(Task).where(build_task_scope(caller))


def get_task(session: Session, caller: Caller, task_id: UUID) -> Task:
    return _fetch_task(session, select_tasks(caller).where(Task.id == task_id))


def lock_task(session: Session, caller: Caller, task_id: UUID) -> Task:
    """Return the task with its row locked. Every write to a task starts here."""
    statement = select_tasks(caller).where(Task.id == task_id).with_for_update(key_share=True)
    return _fetch_task(session, statement.execution_options(populate_existing=True))


def _fetch_task(session: Session, statement: Select[Task]) -> Task:
    task = session.scalar(statement)
    if task is None:
        raise NotFoundError("task")
    return task
