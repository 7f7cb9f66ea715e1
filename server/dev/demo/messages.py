"""Adds the demo conversations through the services, then moves their times into the past."""

from base64 import b64encode
from datetime import time
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.demo.message_threads import THREADS, Line, Thread
from dev.demo.shelf_picture import draw_shelf_png
from dev.demo.tenant import DemoTenant
from pacewell.attachments.models import ParentType
from pacewell.attachments.schemas import AttachmentCreate
from pacewell.attachments.service import create_attachment
from pacewell.auth.caller import Caller, build_caller
from pacewell.chains.models import Store
from pacewell.messages.conversation_service import open_direct_conversation
from pacewell.messages.message_service import send_message
from pacewell.messages.models import Message, Participant
from pacewell.messages.read_state import mark_read
from pacewell.messages.schemas import ConversationCreate, MessageCreate
from pacewell.tasks.models import Task

CSV_DATA = b"Store,Units\nStore 12,214\nHarbour Road,168\nMarket Square,131\n"


def add_messages(session: Session, tenant: DemoTenant) -> None:
    for thread in THREADS:
        conversation_id = _get_conversation_id(session, tenant, thread)
        for line in thread.lines:
            _send_line(session, tenant, conversation_id, line)


def _get_caller(tenant: DemoTenant, sender: str) -> Caller:
    return build_caller(tenant.members[f"{sender}@example.com"])


def _get_conversation_id(session: Session, tenant: DemoTenant, thread: Thread) -> UUID:
    if thread.task:
        title, store_name = thread.task
        return session.scalars(
            select(Task.id)
            .join(Store, Store.id == Task.store_id)
            .where(Task.org_id == tenant.organisation.id, Task.title == title)
            .where(Store.name == store_name)
        ).one()
    caller, peer = (_get_caller(tenant, name) for name in {line.sender for line in thread.lines})
    body = ConversationCreate(member_uid=peer.member_id)
    return open_direct_conversation(session, caller, body).id


def _send_line(session: Session, tenant: DemoTenant, conversation_id: UUID, line: Line) -> None:
    caller = _get_caller(tenant, line.sender)
    body = MessageCreate(text=line.text)
    if line.file_name:
        data = draw_shelf_png(tenant.random) if line.file_name.endswith(".png") else CSV_DATA
        upload = AttachmentCreate(
            parent_type=ParentType.MESSAGE, name=line.file_name, data=b64encode(data).decode()
        )
        body.attachment_ids = [create_attachment(session, caller, upload).id]
    send_message(session, caller, conversation_id, body)
    mark_read(session, caller, conversation_id, None)

    local_time = time.fromisoformat(line.time)
    sent_at = tenant.get_time(tenant.get_date(line.day_offset), local_time.hour, local_time.minute)
    session.get_one(Message, body.id).sent_at = sent_at
    session.execute(
        update(Participant)
        .where(Participant.conversation_id == conversation_id)
        .values(listed_at=sent_at)
    )
