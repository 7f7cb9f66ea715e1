from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.pagination import Page
from pacewell.tasks import queries, service, status_service
from pacewell.tasks.schemas import (
    CreatedTasks,
    TaskCountFilter,
    TaskCounts,
    TaskCreate,
    TaskDetail,
    TaskFilter,
    TaskOut,
    TaskStatusChange,
    TaskUpdate,
)

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
def list_tasks(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[TaskFilter, Query()]
) -> Page[TaskOut]:
    return queries.list_tasks(session, caller, query)


@router.post("", status_code=HTTPStatus.CREATED)
def create_tasks(session: DatabaseSession, caller: CurrentCaller, body: TaskCreate) -> CreatedTasks:
    return service.create_tasks(session, caller, body)


@router.get("/counts")
def count_tasks(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[TaskCountFilter, Query()]
) -> TaskCounts:
    return queries.count_tasks(session, caller, query)


@router.get("/{id}")
def get_task(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> TaskDetail:
    return queries.read_task_detail(session, caller, id)


@router.patch("/{id}")
def update_task(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: TaskUpdate
) -> TaskDetail:
    return service.update_task(session, caller, id, body)


@router.post(
    "/{id}/status",
    response_model=TaskDetail,
    responses={204: {"description": "A replay, for a task that has left the caller's scope"}},
)
def change_task_status(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: TaskStatusChange
) -> TaskDetail | Response:
    task = status_service.change_task_status(session, caller, id, body)
    return task or Response(status_code=HTTPStatus.NO_CONTENT)
