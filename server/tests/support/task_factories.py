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


def build_task_body(store, assignee, **fields):
    """Return a `POST /tasks` body for `store`. `assignee` is an `ApiClient`."""
    return {
        "storeIds": [str(store.id)],
        "title": "Spring window display",
        "type": "display",
        "assigneeUid": assignee.uid,
        "dueDate": "2099-03-31",
    } | fields


def post_status(client, task, status, **fields):
    return client.post(f"/tasks/{task.id}/status", json={"status": status} | fields)
