from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.members import member_service
from pacewell.members.access import Access
from pacewell.members.member_schemas import MemberFilter, MemberOut
from pacewell.pagination import Page

router = APIRouter(prefix="/members", tags=["team"])


@router.get("")
def list_members(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[MemberFilter, Query()]
) -> Page[MemberOut]:
    """List supplier staff, then each chain's members."""
    return member_service.list_members(session, caller, query)


@router.get("/{id}")
def get_member(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> MemberOut:
    return member_service.read_member(session, caller, id)


@router.patch("/{id}")
def update_member(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: Access
) -> MemberOut:
    """Replace the member's role and scope together."""
    return member_service.update_member(session, caller, id, body)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> None:
    member_service.remove_member(session, caller, id)
