from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from pacewell.attachments.schemas import AttachmentIds, AttachmentOut
from pacewell.messages.models import ConversationKind
from pacewell.pagination import PageRequest
from pacewell.schemas import ApiModel, LongText


class ConversationCreate(ApiModel):
    member_uid: UUID


class ConversationFilter(PageRequest):
    kind: ConversationKind | None = None
    is_unread: bool = False


class MessagePreview(ApiModel):
    sender_uid: UUID
    sender_name: str
    text: str
    attachment_count: int


class ConversationOut(ApiModel):
    id: UUID
    org_id: UUID
    kind: ConversationKind
    task_id: UUID | None
    title: str = Field(description="The task's title, or the other member's name")
    store_name: str | None = Field(description="The task's store")
    chain_name: str | None = Field(description="The chain of the task or of the other member")
    member_uids: list[UUID]
    can_send: bool = Field(default=True, description="False once the other member has left")
    unread_count: int = 0
    last_message_at: datetime | None = None
    last_message: MessagePreview | None = None


class UnreadCount(ApiModel):
    unread_count: int


class ReadReceipt(ApiModel):
    sequence: int | None = Field(
        default=None, ge=0, description="The last message read; defaults to the latest"
    )


class MessageCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    text: LongText = ""
    attachment_ids: AttachmentIds = Field(default_factory=list)


class MessageOut(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender_uid: UUID
    sender_name: str
    text: str
    attachment_ids: list[UUID]
    attachments: list[AttachmentOut]
    sent_at: datetime
    read_by: list[UUID] = Field(description="The participants who have read it, except its sender")
