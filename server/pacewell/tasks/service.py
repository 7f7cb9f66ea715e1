"""Creating, editing and reassigning tasks."""

from uuid import UUID

from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.chains.models import Store
from pacewell.clock import get_now
from pacewell.errors import ConflictError, ForbiddenError
from pacewell.events.changes import Change, publish_change
from pacewell.members.models import Role
from pacewell.tasks import assignment
from pacewell.tasks.models import Task
from pacewell.tasks.queries import read_task, read_task_detail
from pacewell.tasks.rows import build_task_out, select_task_rows
from pacewell.tasks.schemas import CreatedTasks, TaskCreate, TaskDetail, TaskUpdate
from pacewell.tasks.scope import lock_task
from pacewell.text_search import build_natural_key


def create_tasks(session: Session, caller: Caller, body: TaskCreate) -> CreatedTasks:
    if body.chain_id:
        stores = assignment.load_chain_stores(session, caller, body.chain_id)
    else:
        stores = assignment.load_stores(session, caller, body.store_ids)
    caller.require_role(Role.MANAGER, Role.REP, Role.CHAIN_COORDINATOR)
    assignment.require_assignable_stores(session, stores)

    if body.assignee_uid:
        chain_ids = {store.chain_id for store in stores}
        assignment.require_assignee(session, caller, body.assignee_uid, chain_ids)
        assignees = {store.id: body.assignee_uid for store in stores}
    else:
        assignees = assignment.choose_store_assignees(session, caller, stores)

    fields = body.model_dump(exclude={"store_ids", "chain_id", "assignee_uid"})
    tasks = [
        Task(
            org_id=caller.org_id,
            chain_id=store.chain_id,
            store_id=store.id,
            assignee_uid=assignees[store.id],
            assigned_by=caller.member_id,
            **fields,
        )
        for store in stores
    ]
    session.add_all(tasks)
    session.flush()
    for task in tasks:
        publish_task_change(session, task)

    rows = session.execute(
        select_task_rows(caller)
        .where(Task.id.in_(task.id for task in tasks))
        .order_by(build_natural_key(Store.name))
    )
    today = caller.today
    return CreatedTasks(items=[build_task_out(row, caller, today) for row in rows])


def update_task(session: Session, caller: Caller, task_id: UUID, body: TaskUpdate) -> TaskDetail:
    task = lock_task(session, caller, task_id)
    if task.is_done:
        message = "This task is approved or cancelled, so it can't be changed."
        raise ConflictError("task_done", message)
    permissions = read_task(session, caller, task_id)
    is_reassignment_only = body.model_fields_set == {"assignee_uid"}
    if not (permissions.can_reassign if is_reassignment_only else permissions.can_edit):
        raise ForbiddenError

    previous_assignee_uid = task.assignee_uid
    if body.assignee_uid and body.assignee_uid != previous_assignee_uid:
        assignment.require_assignee(session, caller, body.assignee_uid, {task.chain_id})
    body.apply_changes(task)
    task.updated_at = get_now()
    publish_task_change(session, task, previous_assignee_uid)
    return read_task_detail(session, caller, task_id)


def publish_task_change(session: Session, task: Task, *previous_assignee_uids: UUID) -> None:
    publish_change(
        session,
        Change(
            resource="task",
            id=task.id,
            org_id=task.org_id,
            chain_id=task.chain_id,
            store_id=task.store_id,
            member_ids=(task.assignee_uid, *previous_assignee_uids),
        ),
    )
