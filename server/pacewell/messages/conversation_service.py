from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.orm import Session, aliased

from pacewell.auth.caller import Caller
from pacewell.chains.models import Chain, Store
from pacewell.clock import get_now
from pacewell.database import acquire_advisory_lock
from pacewell.errors import NotFoundError, RuleViolationError
from pacewell.members.models import Member, User
from pacewell.members.scope import get_contact
from pacewell.messages.models import Conversation, ConversationKind, Message, Participant
from pacewell.messages.schemas import (
    ConversationCreate,
    ConversationFilter,
    ConversationOut,
    MessagePreview,
)
from pacewell.messages.scope import select_conversations
from pacewell.pagination import Page, fetch_page
from pacewell.tasks.models import Task
from pacewell.tasks.scope import select_tasks

PREVIEW_LENGTH = 120

Sender = aliased(Member, name="sender")
SenderUser = aliased(User, name="sender_user")
AnyParticipant = aliased(Participant, name="any_participant")

CONVERSATION_COLUMNS = (
    Conversation.id,
    Conversation.org_id,
    Conversation.task_id,
    func.coalesce(Task.title, User.display_name).label("title"),
    Store.name.label("store_name"),
    Chain.name.label("chain_name"),
    select(func.array_agg(AnyParticipant.member_id))
    .where(AnyParticipant.conversation_id == Conversation.id)
    .scalar_subquery()
    .label("member_uids"),
    and_(Member.active.is_not(False), User.deletion_requested_at.is_(None)).label("can_send"),
    func.coalesce(Participant.unread_count, 0).label("unread_count"),
    Message.sent_at.label("last_message_at"),
    Message.sender_uid,
    SenderUser.display_name.label("sender_name"),
    func.left(Message.text, PREVIEW_LENGTH).label("text"),
    func.cardinality(Message.attachment_ids).label("attachment_count"),
)


def list_conversations(
    session: Session, caller: Caller, query: ConversationFilter
) -> Page[ConversationOut]:
    """List the conversations that the caller takes part in, most recent first."""
    statement = _select_conversation_rows(caller).where(Participant.listed_at.is_not(None))
    if query.kind == ConversationKind.DIRECT:
        statement = statement.where(Participant.peer_id.is_not(None))
    if query.kind == ConversationKind.TASK:
        statement = statement.where(Participant.peer_id.is_(None))
    if query.is_unread:
        statement = statement.where(Participant.unread_count > 0)
    sort_keys = [Participant.listed_at, Participant.conversation_id]
    rows, cursor = fetch_page(session, statement, query, sort_keys, is_descending=True)
    return Page(items=[_build_conversation(row) for row in rows], next_cursor=cursor)


def read_conversation(session: Session, caller: Caller, conversation_id: UUID) -> ConversationOut:
    statement = _select_conversation_rows(caller).where(Conversation.id == conversation_id)
    row = session.execute(statement).one_or_none()
    if row is None:
        return _read_empty_task_conversation(session, caller, conversation_id)
    return _build_conversation(row)


def open_direct_conversation(
    session: Session, caller: Caller, body: ConversationCreate
) -> ConversationOut:
    """Return the caller's conversation with `body.member_uid`, creating it on first use."""
    peer = get_contact(session, caller, body.member_uid)
    if peer.id == caller.member_id:
        message = "Choose someone other than yourself."
        raise RuleViolationError("recipient_is_self", message, field="memberUid")

    acquire_advisory_lock(session, f"direct-conversation:{min(caller.member_id, peer.id)}")
    conversation_id = session.scalar(
        select(Participant.conversation_id).where(
            Participant.member_id == caller.member_id, Participant.peer_id == peer.id
        )
    )
    if conversation_id is None:
        conversation_id = _create_direct_conversation(session, caller, peer.id)
    return read_conversation(session, caller, conversation_id)


def _create_direct_conversation(session: Session, caller: Caller, peer_id: UUID) -> UUID:
    conversation = Conversation(org_id=caller.org_id)
    session.add(conversation)
    session.flush()
    own_participant = Participant(
        conversation_id=conversation.id,
        member_id=caller.member_id,
        peer_id=peer_id,
        listed_at=get_now(),
    )
    peer_participant = Participant(
        conversation_id=conversation.id, member_id=peer_id, peer_id=caller.member_id
    )
    session.add_all([own_participant, peer_participant])
    return conversation.id


def _select_conversation_rows(caller: Caller) -> Select[*tuple[Any, ...]]:
    is_last_message = and_(
        Message.conversation_id == Conversation.id, Message.sequence == Conversation.message_count
    )
    return (
        select_conversations(caller)
        .outerjoin(User, User.id == Member.user_id)
        .outerjoin(Store, Store.id == Task.store_id)
        .outerjoin(Chain, Chain.id == func.coalesce(Task.chain_id, Member.chain_id))
        .outerjoin(Message, is_last_message)
        .outerjoin(Sender, Sender.id == Message.sender_uid)
        .outerjoin(SenderUser, SenderUser.id == Sender.user_id)
        .with_only_columns(*CONVERSATION_COLUMNS)
    )


def _build_conversation(row: Row[*tuple[Any, ...]]) -> ConversationOut:
    fields = row._asdict()
    return ConversationOut(
        **fields,
        kind=ConversationKind.TASK if row.task_id else ConversationKind.DIRECT,
        last_message=MessagePreview(**fields) if row.last_message_at else None,
    )


def _read_empty_task_conversation(
    session: Session, caller: Caller, task_id: UUID
) -> ConversationOut:
    row = session.execute(
        select_tasks(caller)
        .where(Task.id == task_id)
        .join(Store, Store.id == Task.store_id)
        .join(Chain, Chain.id == Task.chain_id)
        .add_columns(Store.name, Chain.name)
    ).one_or_none()
    if row is None:
        raise NotFoundError("conversation")
    task, store_name, chain_name = row
    return ConversationOut(
        id=task.id,
        org_id=task.org_id,
        kind=ConversationKind.TASK,
        task_id=task.id,
        title=task.title,
        store_name=store_name,
        chain_name=chain_name,
        member_uids=list({task.assignee_uid, task.assigned_by}),
    )
