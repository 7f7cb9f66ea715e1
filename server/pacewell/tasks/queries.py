"""Reads of tasks: lists, counts and one task with its history."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from pacewell.attachments.service import get_attachments_by_id
from pacewell.auth.caller import Caller
from pacewell.chains.scope import get_chain, get_store
from pacewell.errors import NotFoundError
from pacewell.members.models import Member, Role, User
from pacewell.pagination import Page, fetch_page
from pacewell.tasks.models import DONE_STATUSES, Task, TaskEvent, TaskStatus
from pacewell.tasks.rows import build_task_out, select_task_rows
from pacewell.tasks.schemas import (
    TaskCountFilter,
    TaskCounts,
    TaskDetail,
    TaskEventOut,
    TaskFilter,
    TaskGroup,
    TaskOut,
)
from pacewell.tasks.scope import select_tasks


def list_tasks(session: Session, caller: Caller, query: TaskFilter) -> Page[TaskOut]:
    """List open tasks by due date, so overdue first. A list of done tasks is latest first."""
    statement = select_task_rows(caller).where(*_build_filter_conditions(session, caller, query))
    sort_keys: list[Any] = [Task.due_date, Task.id]
    if query.status:
        statement = statement.where(_build_status_condition(caller, query.status))
    else:
        sort_keys.insert(0, Task.is_done)
    is_descending = query.status in (TaskGroup.DONE, *DONE_STATUSES)
    rows, cursor = fetch_page(session, statement, query, sort_keys, is_descending=is_descending)
    today = caller.today
    return Page(items=[build_task_out(row, caller, today) for row in rows], next_cursor=cursor)


def count_tasks(session: Session, caller: Caller, query: TaskCountFilter) -> TaskCounts:
    def count_group(group: TaskGroup) -> ColumnElement[int]:
        return func.count().filter(_build_status_condition(caller, group))

    statement = (
        select_tasks(caller)
        .with_only_columns(
            func.count().label("open_count"),
            count_group(TaskGroup.OVERDUE).label("overdue_count"),
            count_group(TaskGroup.TO_REVIEW).label("to_review_count"),
        )
        .where(~Task.is_done, *_build_filter_conditions(session, caller, query))
    )
    return TaskCounts.model_validate(session.execute(statement).one())


def read_task(session: Session, caller: Caller, task_id: UUID) -> TaskOut:
    row = session.execute(select_task_rows(caller).where(Task.id == task_id)).one_or_none()
    if row is None:
        raise NotFoundError("task")
    return build_task_out(row, caller, caller.today)


def read_task_detail(session: Session, caller: Caller, task_id: UUID) -> TaskDetail:
    task = read_task(session, caller, task_id)
    return TaskDetail(**dict(task), events=_list_events(session, task.id))


def _list_events(session: Session, task_id: UUID) -> list[TaskEventOut]:
    rows = session.execute(
        select(*TaskEvent.__table__.columns, User.display_name.label("actor_name"))
        .join_from(TaskEvent, Member, Member.id == TaskEvent.actor_uid)
        .join(Member.user)
        .where(TaskEvent.task_id == task_id)
        .order_by(TaskEvent.sequence_number)
    ).all()
    attachments = get_attachments_by_id(session, [id for row in rows for id in row.attachment_ids])
    return [
        TaskEventOut(**row._asdict(), attachments=[attachments[id] for id in row.attachment_ids])
        for row in rows
    ]


def _build_filter_conditions(
    session: Session, caller: Caller, query: TaskCountFilter
) -> list[ColumnElement[bool]]:
    conditions = []
    if query.assignee_uid:
        conditions.append(Task.assignee_uid == query.assignee_uid)
    if query.chain_id:
        conditions.append(Task.chain_id == get_chain(session, caller, query.chain_id).id)
    if query.store_id:
        conditions.append(Task.store_id == get_store(session, caller, query.store_id).id)
    return conditions


def _build_status_condition(caller: Caller, status: TaskStatus | TaskGroup) -> ColumnElement[bool]:
    """Match `status`. Every condition names `is_done`, which selects the index range."""
    match status:
        case TaskGroup.OPEN:
            return ~Task.is_done
        case TaskGroup.DONE:
            return Task.is_done.expression
        case TaskGroup.OVERDUE:
            return and_(~Task.is_done, Task.due_date < caller.today)
        case TaskGroup.TO_REVIEW:
            is_submitted = _build_status_condition(caller, TaskStatus.SUBMITTED)
            if caller.role == Role.MANAGER:
                return is_submitted
            return and_(is_submitted, Task.assigned_by == caller.member_id)
        case _:
            return and_(Task.is_done == (status in DONE_STATUSES), Task.status == status)
