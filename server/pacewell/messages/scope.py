"""The conversations that a caller may read. Every query for them or their messages starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import Session

from pacewell.auth.caller import Caller
from pacewell.errors import NotFoundError
from pacewell.members.models import Member
from pacewell.members.scope import build_member_scope
from pacewell.messages.models import Conversation, Participant
from pacewell.tasks.models import Task
from pacewell.tasks.scope import build_task_scope, select_tasks


def select_conversations(caller: Caller) -> Select[Conversation]:
    """Select the conversations whose task, or whose other member, is in the caller's scope now.

    The statement is outer-joined to the caller's `Participant`, the `Task` and the peer `Member`.
    """
    is_own_participant = and_(
        Participant.conversation_id == Conversation.id, Participant.member_id == caller.member_id
    )
    return (
        select(Conversation)
        .outerjoin(Participant, is_own_participant)
        .outerjoin(Task, Task.id == Conversation.task_id)
        .outerjoin(Member, Member.id == Participant.peer_id)
        .where(_build_conversation_scope(caller))
    )


def select_participations(caller: Caller) -> Select[Participant]:
    """Select the caller's `Participant` rows in scope, without reading `Conversation`."""
    return (
        select(Participant)
        .outerjoin(Task, Task.id == Participant.conversation_id)
        .outerjoin(Member, Member.id == Participant.peer_id)
        .where(Participant.member_id == caller.member_id, _build_conversation_scope(caller))
    )


def find_conversation(
    session: Session, caller: Caller, conversation_id: UUID
) -> Conversation | None:
    """Return the conversation, or None if it is a readable task's and has no messages yet."""
    conversation = session.scalar(
        select_conversations(caller).where(Conversation.id == conversation_id)
    )
    if conversation or session.scalar(select_tasks(caller).where(Task.id == conversation_id)):
        return conversation
    raise NotFoundError("conversation")


def lock_conversation(session: Session, caller: Caller, conversation_id: UUID) -> Conversation:
    """Return the conversation with its row locked, which serialises sends and read receipts."""
    conversation = session.scalar(
        select_conversations(caller)
        .where(Conversation.id == conversation_id)
        .with_for_update(of=Conversation, key_share=True)
        .execution_options(populate_existing=True)
    )
    if conversation is None:
        raise NotFoundError("conversation")
    return conversation


def _build_conversation_scope(caller: Caller) -> ColumnElement[bool]:
    return or_(build_task_scope(caller), build_member_scope(caller))
