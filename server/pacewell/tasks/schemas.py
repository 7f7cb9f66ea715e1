from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from pacewell.attachments.schemas import AttachmentIds, AttachmentOut
from pacewell.pagination import PageRequest
from pacewell.schemas import ApiModel, CalendarDate, LongText, Name, UpdateModel, declare_omittable
from pacewell.tasks.models import TaskStatus, TaskType

MAX_STORES_PER_REQUEST = 2000


class TaskGroup(StrEnum):
    OPEN = "open"
    OVERDUE = "overdue"
    # Submitted tasks that the caller may approve or reject.
    TO_REVIEW = "to_review"
    DONE = "done"


class TaskCreate(ApiModel):
    """Creates one task per store. Give either `storeIds` or `chainId`."""

    store_ids: list[UUID] = Field(default=[], max_length=MAX_STORES_PER_REQUEST)
    chain_id: UUID | None = Field(default=None, description="Every active store of this chain.")
    title: Name
    description: LongText = ""
    type: TaskType
    assignee_uid: UUID | None = Field(
        default=None, description="Null assigns each store's employee, else the coordinator."
    )
    due_date: CalendarDate
    proof_required: bool = False

    @model_validator(mode="after")
    def require_one_store_selection(self) -> Self:
        if bool(self.store_ids) == bool(self.chain_id):
            raise ValueError("give either storeIds or chainId")
        return self


class TaskUpdate(UpdateModel):
    title: Name = declare_omittable()
    description: LongText = declare_omittable()
    type: TaskType = declare_omittable()
    assignee_uid: UUID = declare_omittable()
    due_date: CalendarDate = declare_omittable()
    proof_required: bool = declare_omittable()


class TaskStatusChange(ApiModel):
    event_id: UUID = Field(default_factory=uuid4, description="Makes a replay harmless.")
    status: TaskStatus
    expected_status: TaskStatus | None = Field(
        default=None, description="409 unless the task is in this status."
    )
    expected_submission_id: UUID | None = Field(
        default=None, description="409 unless this event is the task's latest submission."
    )
    reason: LongText | None = None
    note: LongText | None = None
    attachment_ids: AttachmentIds = Field(default=[])


class TaskCountFilter(ApiModel):
    assignee_uid: UUID | None = None
    chain_id: UUID | None = None
    store_id: UUID | None = None


class TaskFilter(PageRequest, TaskCountFilter):
    status: TaskStatus | TaskGroup | None = None


class TaskCounts(ApiModel):
    open_count: int
    overdue_count: int
    to_review_count: int


class TaskOut(ApiModel):
    id: UUID
    org_id: UUID
    chain_id: UUID
    chain_name: str
    store_id: UUID
    store_name: str
    title: str
    description: str
    type: TaskType
    assignee_uid: UUID
    assignee_name: str
    assigned_by: UUID
    assigner_name: str
    due_date: date
    proof_required: bool
    status: TaskStatus
    reject_reason: str | None
    is_overdue: bool
    needs_reassignment: bool
    allowed_transitions: dict[TaskStatus, list[TaskStatus]] = Field(
        description="For each status, the next statuses that the caller may set from it."
    )
    can_edit: bool
    can_reassign: bool
    created_at: datetime
    updated_at: datetime


class TaskEventOut(ApiModel):
    id: UUID
    status: TaskStatus
    actor_uid: UUID
    actor_name: str
    reason: str | None
    note: str | None
    attachments: list[AttachmentOut]
    created_at: datetime


class TaskDetail(TaskOut):
    events: list[TaskEventOut] = Field(description="Status transitions, oldest first.")


class CreatedTasks(ApiModel):
    items: list[TaskOut]
