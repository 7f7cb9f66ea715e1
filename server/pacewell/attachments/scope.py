"""The attachments that a caller may read: their own unclaimed ones, and those of a parent in
scope."""

from sqlalchemy import Select, and_, case, select

from pacewell.attachments.models import Attachment, ParentType
from pacewell.auth.caller import Caller
from pacewell.messages.models import Conversation, Message
from pacewell.messages.scope import select_conversations
from pacewell.tasks.models import Task
from pacewell.tasks.scope import select_tasks


def select_attachments(caller: Caller) -> Select[Attachment]:
    parent_task = select_tasks(caller).where(Task.id == Attachment.parent_id)
    parent_conversation = select_conversations(caller).join(
        Message,
        and_(Message.conversation_id == Conversation.id, Message.id == Attachment.parent_id),
    )
    is_readable = case(
        (Attachment.parent_id.is_(None), Attachment.uploaded_by == caller.member_id),
        (Attachment.parent_type == ParentType.TASK, parent_task.exists()),
        else_=parent_conversation.correlate(Attachment).exists(),
    )
    return select(Attachment).where(is_readable)
