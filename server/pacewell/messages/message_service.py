from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pacewell.attachments.models import ParentType
from pacewell.attachments.service import claim_attachments, get_attachments_by_id
from pacewell.auth.caller import Caller
from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError, IdReusedError, RuleViolationError
from pacewell.members.models import Member, User
from pacewell.messages.changes import publish_conversation_change
from pacewell.messages.conversation_service import read_conversation
from pacewell.messages.models import Conversation, Message, Participant
from pacewell.messages.schemas import MessageCreate, MessageOut
from pacewell.messages.scope import find_conversation, lock_conversation
from pacewell.pagination import Page, PageRequest, fetch_page
from pacewell.tasks.models import Task

MESSAGE_ROWS = (
    select(*Message.__table__.columns, User.display_name.label("sender_name"))
    .join_from(Message, Member, Member.id == Message.sender_uid)
    .join(User, User.id == Member.user_id)
)


def list_messages(
    session: Session, caller: Caller, conversation_id: UUID, query: PageRequest
) -> Page[MessageOut]:
    """List the conversation's messages, newest first."""
    if find_conversation(session, caller, conversation_id) is None:
        return Page(items=[], next_cursor=None)
    statement = MESSAGE_ROWS.where(Message.conversation_id == conversation_id)
    rows, cursor = fetch_page(session, statement, query, [Message.sequence], is_descending=True)
    return Page(items=_build_messages(session, conversation_id, rows), next_cursor=cursor)


def send_message(
    session: Session, caller: Caller, conversation_id: UUID, body: MessageCreate
) -> MessageOut:
    """Store a message. A replay returns the stored one, even if the caller has lost access."""
    acquire_advisory_lock(session, f"message:{body.id}")
    stored_message = session.get(Message, body.id)
    if stored_message is None:
        _create_message(session, caller, conversation_id, body)
    elif not _is_replay(stored_message, caller, conversation_id, body):
        raise IdReusedError
    rows = session.execute(MESSAGE_ROWS.where(Message.id == body.id)).all()
    return _build_messages(session, conversation_id, rows)[0]


def _is_replay(
    message: Message, caller: Caller, conversation_id: UUID, body: MessageCreate
) -> bool:
    return (
        message.sender_uid == caller.member_id
        and message.conversation_id == conversation_id
        and message.text == body.text
        and message.attachment_ids == body.attachment_ids
    )


def _create_message(
    session: Session, caller: Caller, conversation_id: UUID, body: MessageCreate
) -> None:
    summary = read_conversation(session, caller, conversation_id)
    if not summary.can_send:
        raise ConflictError("recipient_left", "This person has left, so they can't be messaged.")
    if not body.text and not body.attachment_ids:
        raise RuleViolationError("message_empty", "Write a message or attach a file.", field="text")
    if summary.task_id:
        _join_task_conversation(session, caller, session.get_one(Task, summary.task_id))

    conversation = lock_conversation(session, caller, conversation_id)
    claim_attachments(session, caller, body.attachment_ids, ParentType.MESSAGE, body.id)
    conversation.message_count += 1
    message = Message(
        conversation_id=conversation.id,
        sequence=conversation.message_count,
        sender_uid=caller.member_id,
        **body.model_dump(),
    )
    session.add(message)
    session.flush()
    _update_participants(session, message)
    publish_conversation_change(session, conversation)


def _join_task_conversation(session: Session, caller: Caller, task: Task) -> None:
    """Create the conversation if needed, with the caller, assignee and assigner taking part."""
    session.execute(
        insert(Conversation)
        .values(id=task.id, org_id=task.org_id, task_id=task.id)
        .on_conflict_do_nothing()
    )
    conversation = lock_conversation(session, caller, task.id)
    participants = [
        {"conversation_id": conversation.id, "member_id": member_id}
        for member_id in {caller.member_id, task.assignee_uid, task.assigned_by}
    ]
    session.execute(insert(Participant).values(participants).on_conflict_do_nothing())


def _update_participants(session: Session, message: Message) -> None:
    """Move the conversation to the top of each list, and count `message` for its recipients.

    The sender's read position stays: a queued message can arrive after others that they never saw.
    """
    increment = case((Participant.member_id == message.sender_uid, 0), else_=1)
    session.execute(
        update(Participant)
        .where(Participant.conversation_id == message.conversation_id)
        .values(listed_at=message.sent_at, unread_count=Participant.unread_count + increment)
    )


def _build_messages(
    session: Session, conversation_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[MessageOut]:
    attachments = get_attachments_by_id(session, (id for row in rows for id in row.attachment_ids))
    read_positions = session.execute(
        select(Participant.member_id, Participant.last_read_sequence).where(
            Participant.conversation_id == conversation_id
        )
    ).all()
    return [
        MessageOut(
            **row._asdict(),
            attachments=[attachments[id] for id in row.attachment_ids],
            read_by=[
                member_id
                for member_id, read_sequence in read_positions
                if read_sequence >= row.sequence and member_id != row.sender_uid
            ],
        )
        for row in rows
    ]
