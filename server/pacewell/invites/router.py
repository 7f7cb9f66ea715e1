from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller, CurrentIdentity, CurrentUser
from pacewell.database import DatabaseSession
from pacewell.dependencies import AppMailer, AppSettings, MailReservation
from pacewell.invites import queries, service
from pacewell.invites.schemas import InviteCreate, InviteFilter, InviteOut, ReceivedInvitePage
from pacewell.members.profile_schemas import ProfileOut
from pacewell.members.profile_service import build_profile
from pacewell.pagination import Page, PageRequest

router = APIRouter(tags=["team"])


@router.get("/invites")
def list_invites(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[InviteFilter, Query()]
) -> Page[InviteOut]:
    """List the organisation's pending invites, newest first."""
    return queries.list_invites(session, caller, query)


@router.post("/invites", status_code=HTTPStatus.CREATED, dependencies=[MailReservation])
def create_invite(
    session: DatabaseSession,
    settings: AppSettings,
    mailer: AppMailer,
    caller: CurrentCaller,
    body: InviteCreate,
) -> InviteOut:
    return service.create_invite(session, settings, mailer, caller, body)


@router.delete("/invites/{id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> None:
    service.revoke_invite(session, caller, id)


@router.get("/me/invites")
def list_received_invites(
    session: DatabaseSession,
    identity: CurrentIdentity,
    user: CurrentUser,
    query: Annotated[PageRequest, Query()],
) -> ReceivedInvitePage:
    """List the pending invites addressed to the user, newest first."""
    return queries.list_received_invites(session, user, identity.member, query)


@router.post("/invites/{id}/accept")
def accept_invite(session: DatabaseSession, user: CurrentUser, id: UUID) -> ProfileOut:
    return build_profile(session, user, service.accept_invite(session, user, id))
