from sqlalchemy import select
from sqlalchemy.orm import Session

from pacewell.events.changes import Change, publish_change
from pacewell.messages.models import Conversation, Participant
from pacewell.tasks.models import Task


def publish_conversation_change(session: Session, conversation: Conversation) -> None:
    """Announce `conversation` to its task's readers, or to its two members if it is direct."""
    task = session.get(Task, conversation.task_id) if conversation.task_id else None
    participant_ids = select(Participant.member_id).where(
        Participant.conversation_id == conversation.id
    )
    change = Change(
        resource="conversation",
        id=conversation.id,
        org_id=conversation.org_id,
        chain_id=task.chain_id if task else None,
        store_id=task.store_id if task else None,
        member_ids=(task.assignee_uid,) if task else tuple(session.scalars(participant_ids)),
    )
    publish_change(session, change)
