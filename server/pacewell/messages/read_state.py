"""Unread counts and read receipts."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.messages.changes import publish_conversation_change
from pacewell.messages.models import Message, Participant
from pacewell.messages.scope import find_conversation, lock_conversation, select_participations


def count_unread_messages(session: Session, caller: Caller) -> int:
    statement = (
        select_participations(caller)
        .where(Participant.unread_count > 0)
        .with_only_columns(func.sum(Participant.unread_count))
    )
    return session.scalar(statement) or 0


def mark_read(
    session: Session, caller: Caller, conversation_id: UUID, sequence: int | None
) -> None:
    """Advance the caller's read position to `sequence`, or to the latest message if it is None."""
    if find_conversation(session, caller, conversation_id) is None:
        return
    conversation = lock_conversation(session, caller, conversation_id)
    latest_sequence = conversation.message_count
    read_sequence = latest_sequence if sequence is None else min(sequence, latest_sequence)
    participant = session.get(Participant, (conversation.id, caller.member_id))
    if participant is None or read_sequence <= participant.last_read_sequence:
        return

    remaining_count = session.execute(
        select(func.count()).where(
            Message.conversation_id == conversation.id,
            Message.sequence > read_sequence,
            Message.sender_uid != caller.member_id,
        )
    ).scalar_one()
    participant.last_read_sequence = read_sequence
    # Messages from before the member joined a task's conversation never count as unread.
    participant.unread_count = min(participant.unread_count, remaining_count)
    publish_conversation_change(session, conversation)
