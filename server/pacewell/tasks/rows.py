"""A task with its names and the caller's permissions, as the API returns it."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, and_, or_
from sqlalchemy.orm import aliased

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain, Store
from pacewell.members.models import Member, User
from pacewell.tasks.models import Task
from pacewell.tasks.schemas import TaskOut
from pacewell.tasks.scope import select_tasks
from pacewell.tasks.state_machine import EDITORS, REASSIGNERS, get_actor, get_allowed_transitions

Assignee, AssigneeUser = aliased(Member, name="assignee"), aliased(User, name="assignee_user")
Assigner, AssignerUser = aliased(Member, name="assigner"), aliased(User, name="assigner_user")


def _build_has_left(member: type[Member], user: type[User]) -> ColumnElement[bool]:
    """Match a member who was removed, asked for deletion or moved out of the task's chain."""
    return or_(
        ~member.active,
        user.deletion_requested_at.is_not(None),
        and_(member.chain_id.is_not(None), member.chain_id != Task.chain_id),
    )


_COLUMNS = (
    *Task.__table__.columns,
    Chain.name.label("chain_name"),
    Store.name.label("store_name"),
    AssigneeUser.display_name.label("assignee_name"),
    AssignerUser.display_name.label("assigner_name"),
    _build_has_left(Assignee, AssigneeUser).label("has_assignee_left"),
    _build_has_left(Assigner, AssignerUser).label("has_assigner_left"),
)


def select_task_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    return (
        select_tasks(caller)
        .with_only_columns(*_COLUMNS)
        .join_from(Task, Chain, Chain.id == Task.chain_id)
        .join(Store, Store.id == Task.store_id)
        .join(Assignee, Assignee.id == Task.assignee_uid)
        .join(AssigneeUser, AssigneeUser.id == Assignee.user_id)
        .join(Assigner, Assigner.id == Task.assigned_by)
        .join(AssignerUser, AssignerUser.id == Assigner.user_id)
    )


def build_task_out(row: Row[*tuple[Any, ...]], caller: Caller, today: date) -> TaskOut:
    """Convert one row of `select_task_rows(caller)`."""
    actor = get_actor(
        caller,
        assignee_uid=row.assignee_uid,
        assigned_by=row.assigned_by,
        has_assigner_left=row.has_assigner_left,
    )
    is_open = not row.is_done
    return TaskOut(
        **row._asdict(),
        is_overdue=is_open and row.due_date < today,
        needs_reassignment=is_open and row.has_assignee_left,
        allowed_transitions=get_allowed_transitions(actor),
        can_edit=is_open and bool(actor & EDITORS),
        can_reassign=is_open and bool(actor & REASSIGNERS),
    )
