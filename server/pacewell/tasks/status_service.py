"""Applies one status transition and records it as an event."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pacewell.attachments.models import ParentType
from pacewell.attachments.service import claim_attachments
from pacewell.auth.caller import Caller
from pacewell.clock import get_now
from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError, ForbiddenError, IdReusedError, RuleViolationError
from pacewell.tasks.models import Task, TaskEvent, TaskStatus
from pacewell.tasks.queries import read_task, read_task_detail
from pacewell.tasks.schemas import TaskDetail, TaskStatusChange
from pacewell.tasks.scope import lock_task, select_tasks
from pacewell.tasks.service import publish_task_change
from pacewell.tasks.state_machine import TRANSITIONS


def change_task_status(
    session: Session, caller: Caller, task_id: UUID, body: TaskStatusChange
) -> TaskDetail | None:
    """Apply `body`. A replay changes nothing, and returns None if the task is now out of scope."""
    event_fields = {
        "task_id": task_id,
        "actor_uid": caller.member_id,
        "status": body.status,
        "reason": body.reason or None,
        "note": body.note or None,
        "attachment_ids": body.attachment_ids,
    }
    if _is_replay(session, body.event_id, event_fields):
        is_in_scope = session.scalar(select_tasks(caller).where(Task.id == task_id)) is not None
        return read_task_detail(session, caller, task_id) if is_in_scope else None

    task = lock_task(session, caller, task_id)
    _require_current_state(session, task, body)
    allowed_transitions = read_task(session, caller, task.id).allowed_transitions
    if body.status not in allowed_transitions.get(task.status, []):
        raise ForbiddenError("task_action_forbidden", "You can't make this change to the task.")
    _require_reason_and_proof(task, body)

    claim_attachments(session, caller, body.attachment_ids, ParentType.TASK, task.id)
    session.add(TaskEvent(id=body.event_id, **event_fields))
    task.status = body.status
    task.updated_at = get_now()
    if body.status == TaskStatus.REJECTED:
        task.reject_reason = body.reason
    if body.status == TaskStatus.SUBMITTED:
        task.reject_reason = None
        task.last_submitted_date = caller.today
    publish_task_change(session, task)
    return read_task_detail(session, caller, task.id)


def _is_replay(session: Session, event_id: UUID, event_fields: dict[str, object]) -> bool:
    """Return whether `event_id` is stored with `event_fields`; raise if with other values."""
    acquire_advisory_lock(session, f"task-event:{event_id}")
    event = session.get(TaskEvent, event_id)
    if event and any(getattr(event, name) != value for name, value in event_fields.items()):
        raise IdReusedError
    return event is not None


def _require_current_state(session: Session, task: Task, body: TaskStatusChange) -> None:
    is_status_stale = body.expected_status not in (None, task.status)
    # After a rejection and a resubmission the status is the same, but the proof is not.
    is_submission_stale = (
        body.expected_submission_id is not None
        and body.expected_submission_id != _get_latest_submission_id(session, task)
    )
    if is_status_stale or is_submission_stale or (task.status, body.status) not in TRANSITIONS:
        message = "This task has changed, or its status doesn't allow that. Check it and try again."
        raise ConflictError("task_status_conflict", message, status=task.status)


def _get_latest_submission_id(session: Session, task: Task) -> UUID | None:
    return session.scalar(
        select(TaskEvent.id)
        .where(TaskEvent.task_id == task.id, TaskEvent.status == TaskStatus.SUBMITTED)
        .order_by(TaskEvent.sequence_number.desc())
        .limit(1)
    )


def _require_reason_and_proof(task: Task, body: TaskStatusChange) -> None:
    if body.status == TaskStatus.REJECTED and not body.reason:
        message = "Give a reason, so that the assignee knows what to fix."
        raise RuleViolationError("reason_required", message, field="reason")
    if body.status == TaskStatus.SUBMITTED and task.proof_required and not body.attachment_ids:
        message = "This task needs proof. Add a photo or a file."
        raise RuleViolationError("proof_required", message, field="attachmentIds")
    if body.status != TaskStatus.SUBMITTED and body.attachment_ids:
        message = "Proof can be attached only when the task is submitted."
        raise RuleViolationError("proof_not_expected", message, field="attachmentIds")
