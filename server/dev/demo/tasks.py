"""Adds the demo tasks with their history and proof."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from dev.demo.shelf_picture import draw_shelf_png
from dev.demo.task_campaigns import CAMPAIGNS, Campaign
from dev.demo.tenant import DemoTenant
from pacewell.attachments.models import Attachment, ParentType
from pacewell.auth.caller import build_caller
from pacewell.tasks.assignment import choose_store_assignees
from pacewell.tasks.models import Task, TaskEvent, TaskStatus, TaskType

# The transitions that lead to each status.
HISTORIES = {
    "new": [],
    "in_progress": ["in_progress"],
    "submitted": ["in_progress", "submitted"],
    "approved": ["in_progress", "submitted", "approved"],
    "rejected": ["in_progress", "submitted", "rejected"],
    "cancelled": ["cancelled"],
}
CSV_FILES = {
    TaskType.TRAINING: ("attendance.csv", b"Role,Attended\nPharmacist,2\nCounter assistant,3\n"),
    TaskType.STOCK_CHECK: ("stock count.csv", b"Location,Packs\nShelf,18\nStockroom,42\n"),
}


def add_tasks(session: Session, tenant: DemoTenant) -> None:
    for campaign in CAMPAIGNS:
        assigner = tenant.members[campaign.assigner_email]
        stores = [tenant.stores[campaign.chain][name] for name in campaign.statuses]
        assignees = choose_store_assignees(session, build_caller(assigner), stores)
        due_date = tenant.get_date(campaign.due_day_offset)
        for store in stores:
            # Some tasks start late enough to be submitted after their due date.
            lead_time = timedelta(days=tenant.random.randint(1, 4))
            start_date = min(due_date - lead_time, tenant.get_date(-4))
            task = Task(
                org_id=store.org_id,
                chain_id=store.chain_id,
                store_id=store.id,
                title=campaign.title,
                description=campaign.description,
                type=campaign.type,
                assignee_uid=assignees[store.id],
                assigned_by=assigner.id,
                due_date=due_date,
                proof_required=campaign.proof_required,
                status=TaskStatus(campaign.statuses[store.name]),
                created_at=tenant.get_time(start_date, 8, 30),
            )
            session.add(task)
            session.flush()
            _add_history(session, tenant, campaign, task, start_date)


def _add_history(
    session: Session, tenant: DemoTenant, campaign: Campaign, task: Task, start_date: date
) -> None:
    for day_count, status in enumerate(map(TaskStatus, HISTORIES[task.status]), start=1):
        event_date = start_date + timedelta(days=day_count)
        is_assignees = status in (TaskStatus.IN_PROGRESS, TaskStatus.SUBMITTED)
        event = TaskEvent(
            task_id=task.id,
            actor_uid=task.assignee_uid if is_assignees else task.assigned_by,
            status=status,
            created_at=tenant.get_time(event_date, 9, tenant.random.randrange(60)),
        )
        if status == TaskStatus.SUBMITTED:
            task.last_submitted_date = event_date
            event.note = campaign.note
            event.attachment_ids = _add_proof(session, tenant, task, event)
        if status == TaskStatus.REJECTED:
            task.reject_reason = event.reason = campaign.reject_reason
        task.updated_at = event.created_at
        session.add(event)
        session.flush()


def _add_proof(session: Session, tenant: DemoTenant, task: Task, event: TaskEvent) -> list[UUID]:
    if not task.proof_required:
        return []
    if task.type in CSV_FILES:
        files = [(*CSV_FILES[task.type], "text/csv")]
    else:
        files = [(f"shelf {n}.png", draw_shelf_png(tenant.random), "image/png") for n in (1, 2)]
    attachments = [
        Attachment(
            parent_type=ParentType.TASK,
            parent_id=task.id,
            name=name,
            mime=mime,
            size_bytes=len(data),
            data=data,
            uploaded_by=event.actor_uid,
            created_at=event.created_at,
        )
        for name, data, mime in files
    ]
    session.add_all(attachments)
    session.flush()
    return [attachment.id for attachment in attachments]
