from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.pagination import Page
from pacewell.plans import reads, service
from pacewell.plans.schemas import (
    PlanCreate,
    PlanFilter,
    PlanOut,
    PlanStatusChange,
    PlanUpdate,
    ProductFilter,
    ProductOut,
)

router = APIRouter(tags=["plans"])


@router.get("/plans")
def list_plans(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[PlanFilter, Query()]
) -> Page[PlanOut]:
    return reads.list_plans(session, caller, query)


@router.post("/plans", status_code=HTTPStatus.CREATED)
def create_plan(session: DatabaseSession, caller: CurrentCaller, body: PlanCreate) -> PlanOut:
    return service.create_plan(session, caller, body)


@router.get("/plans/{id}")
def get_plan(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> PlanOut:
    return reads.read_plan(session, caller, id)


@router.patch("/plans/{id}")
def update_plan(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: PlanUpdate
) -> PlanOut:
    return service.update_plan(session, caller, id, body)


@router.delete("/plans/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_plan(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> None:
    service.delete_plan(session, caller, id)


@router.post("/plans/{id}/status")
def change_plan_status(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: PlanStatusChange
) -> PlanOut:
    return service.change_plan_status(session, caller, id, body.status)


@router.get("/products")
def list_products(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[ProductFilter, Query()]
) -> Page[ProductOut]:
    return reads.list_products(session, caller, query)
