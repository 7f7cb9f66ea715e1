"""Functions that commit one task record each, with valid defaults."""

from datetime import date

from pacewell.tasks.models import Task, TaskType
from tests.support.factories import save_record


def create_task(session, store, assignee, assigner, **fields):
    """Commit a task at `store`. `assignee` and `assigner` are `Member` records."""
    defaults = {
        "title": "Spring window display",
        "type": TaskType.DISPLAY,
        "due_date": date(2099, 3, 31),
    }
    task = Task(
        org_id=store.org_id,
        chain_id=store.chain_id,
        store_id=store.id,
        assignee_uid=assignee.id,
        assigned_by=assigner.id,
        **defaults | fields,
    )
    return save_record(session, task)
