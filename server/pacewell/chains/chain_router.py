from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.chains import chain_service
from pacewell.chains.schemas import ChainCreate, ChainFilter, ChainOut, ChainUpdate
from pacewell.database import DatabaseSession
from pacewell.pagination import Page

router = APIRouter(prefix="/chains", tags=["chains"])


@router.get("")
def list_chains(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[ChainFilter, Query()]
) -> Page[ChainOut]:
    return chain_service.list_chains(session, caller, query)


@router.post("", status_code=HTTPStatus.CREATED)
def create_chain(session: DatabaseSession, caller: CurrentCaller, body: ChainCreate) -> ChainOut:
    return chain_service.create_chain(session, caller, body)


@router.get("/{id}")
def get_chain(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> ChainOut:
    return chain_service.read_chain(session, caller, id)


@router.patch("/{id}")
def update_chain(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: ChainUpdate
) -> ChainOut:
    return chain_service.update_chain(session, caller, id, body)
