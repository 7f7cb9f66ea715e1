from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.models import Base, CreatedAt, PrimaryKey


class ConversationKind(StrEnum):
    DIRECT = "direct"
    TASK = "task"


class Conversation(Base):
    """A task's conversation has the task's id, and no row until its first message."""

    __tablename__ = "conversations"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"))
    # Also the `sequence` of the latest message.
    message_count: Mapped[int] = mapped_column(default=0)


class Participant(Base):
    """Puts a conversation in a member's list and holds their read state. Grants no task access."""

    __tablename__ = "conversation_participants"
    __table_args__ = (
        UniqueConstraint("member_id", "peer_id"),
        Index("ix_conversation_participants_recent", "member_id", "listed_at", "conversation_id"),
        Index(
            "ix_conversation_participants_unread",
            "member_id",
            postgresql_where=text("unread_count > 0"),
        ),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    # The other member of a direct conversation.
    peer_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # The list's sort key. Null hides a direct conversation from a peer until its first message.
    listed_at: Mapped[datetime | None]
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"),)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Counts from 1 within the conversation, in commit order.
    sequence: Mapped[int]
    sender_uid: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    text: Mapped[str]
    attachment_ids: Mapped[list[UUID]] = mapped_column(default=list)
    sent_at: Mapped[CreatedAt]
