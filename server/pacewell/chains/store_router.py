from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.chains import store_service
from pacewell.chains.schemas import StoreCreate, StoreFilter, StoreOut, StoreUpdate
from pacewell.database import DatabaseSession
from pacewell.pagination import Page

router = APIRouter(prefix="/stores", tags=["stores"])


@router.get("")
def list_stores(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[StoreFilter, Query()]
) -> Page[StoreOut]:
    return store_service.list_stores(session, caller, query)


@router.post("", status_code=HTTPStatus.CREATED)
def create_store(session: DatabaseSession, caller: CurrentCaller, body: StoreCreate) -> StoreOut:
    return store_service.create_store(session, caller, body)


@router.get("/{id}")
def get_store(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> StoreOut:
    return store_service.read_store(session, caller, id)


@router.patch("/{id}")
def update_store(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: StoreUpdate
) -> StoreOut:
    return store_service.update_store(session, caller, id, body)
