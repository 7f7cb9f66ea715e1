from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.messages import conversation_service, message_service, read_state
from pacewell.messages.schemas import (
    ConversationCreate,
    ConversationFilter,
    ConversationOut,
    MessageCreate,
    MessageOut,
    ReadReceipt,
    UnreadCount,
)
from pacewell.pagination import Page, PageRequest

router = APIRouter(prefix="/conversations", tags=["messages"])


@router.get("")
def list_conversations(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[ConversationFilter, Query()]
) -> Page[ConversationOut]:
    return conversation_service.list_conversations(session, caller, query)


@router.post("", status_code=HTTPStatus.CREATED)
def open_direct_conversation(
    session: DatabaseSession, caller: CurrentCaller, body: ConversationCreate
) -> ConversationOut:
    return conversation_service.open_direct_conversation(session, caller, body)


@router.get("/unread-count")
def get_unread_count(session: DatabaseSession, caller: CurrentCaller) -> UnreadCount:
    return UnreadCount(unread_count=read_state.count_unread_messages(session, caller))


@router.get("/{id}")
def get_conversation(session: DatabaseSession, caller: CurrentCaller, id: UUID) -> ConversationOut:
    return conversation_service.read_conversation(session, caller, id)


@router.get("/{id}/messages")
def list_messages(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    query: Annotated[PageRequest, Query()],
) -> Page[MessageOut]:
    return message_service.list_messages(session, caller, id, query)


@router.post("/{id}/messages", status_code=HTTPStatus.CREATED)
def send_message(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: MessageCreate
) -> MessageOut:
    return message_service.send_message(session, caller, id, body)


@router.post("/{id}/read", status_code=HTTPStatus.NO_CONTENT)
def mark_conversation_read(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, body: ReadReceipt | None = None
) -> None:
    read_state.mark_read(session, caller, id, body.sequence if body else None)
