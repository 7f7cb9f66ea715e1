from base64 import b64encode
from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session, undefer

from pacewell.attachments.content import build_safe_name, decode_data, detect_mime
from pacewell.attachments.models import Attachment, ParentType
from pacewell.attachments.schemas import AttachmentCreate, AttachmentOut, AttachmentWithData
from pacewell.attachments.scope import select_attachments
from pacewell.auth.caller import Caller
from pacewell.clock import get_now
from pacewell.database import acquire_advisory_lock
from pacewell.errors import ConflictError, IdReusedError, NotFoundError, RuleViolationError

UNCLAIMED_RETENTION = timedelta(days=30)
# Bounds the storage that one member can fill without sending anything.
MAX_UNCLAIMED_COUNT = 200


def create_attachment(session: Session, caller: Caller, body: AttachmentCreate) -> AttachmentOut:
    """Store an upload. A replay with the same `body.id` and payload returns the stored one."""
    data = decode_data(body.data)
    mime = detect_mime(data, body.name, body.mime)
    values = {
        "parent_type": body.parent_type,
        "name": build_safe_name(body.name, mime),
        "mime": mime,
        "data": data,
        "uploaded_by": caller.member_id,
    }

    acquire_advisory_lock(session, f"attachment:{body.id}")
    attachment = session.get(Attachment, body.id, options=[undefer(Attachment.data)])
    if attachment is None:
        _require_upload_quota(session, caller)
        attachment = Attachment(id=body.id, size_bytes=len(data), **values)
        session.add(attachment)
        session.flush()
    elif any(getattr(attachment, name) != value for name, value in values.items()):
        raise IdReusedError
    return AttachmentOut.model_validate(attachment)


def read_attachment(session: Session, caller: Caller, attachment_id: UUID) -> AttachmentWithData:
    statement = select_attachments(caller).where(Attachment.id == attachment_id)
    attachment = session.scalar(statement.options(undefer(Attachment.data)))
    if attachment is None:
        raise NotFoundError("attachment")
    metadata = AttachmentOut.model_validate(attachment).model_dump()
    return AttachmentWithData(**metadata, data=b64encode(attachment.data).decode())


def claim_attachments(
    session: Session,
    caller: Caller,
    attachment_ids: Collection[UUID],
    parent_type: ParentType,
    parent_id: UUID,
) -> None:
    """Link `attachment_ids` to a parent. Each must be the caller's own unclaimed upload."""
    if not attachment_ids:
        return
    claimed_ids = session.scalars(
        update(Attachment)
        .where(
            Attachment.id.in_(attachment_ids),
            Attachment.uploaded_by == caller.member_id,
            Attachment.parent_type == parent_type,
            Attachment.parent_id.is_(None),
        )
        .values(parent_id=parent_id)
        .returning(Attachment.id)
    ).all()
    if len(claimed_ids) != len(attachment_ids):
        message = "A file is missing or was already sent. Attach it again."
        raise RuleViolationError("attachment_unavailable", message, field="attachmentIds")


def get_attachments_by_id(
    session: Session, attachment_ids: Iterable[UUID]
) -> dict[UUID, AttachmentOut]:
    """Return the metadata of `attachment_ids`, which must come from a parent within scope."""
    ids = list(attachment_ids)
    if not ids:
        return {}
    attachments = session.scalars(select(Attachment).where(Attachment.id.in_(ids)))
    return {attachment.id: AttachmentOut.model_validate(attachment) for attachment in attachments}


def delete_unclaimed_attachments(session: Session) -> None:
    session.execute(
        delete(Attachment).where(
            Attachment.parent_id.is_(None), Attachment.created_at < get_now() - UNCLAIMED_RETENTION
        )
    )


def _require_upload_quota(session: Session, caller: Caller) -> None:
    unclaimed_count = session.execute(
        select(func.count()).where(
            Attachment.uploaded_by == caller.member_id, Attachment.parent_id.is_(None)
        )
    ).scalar_one()
    if unclaimed_count >= MAX_UNCLAIMED_COUNT:
        message = f"You have {MAX_UNCLAIMED_COUNT} unsent files. They are removed after 30 days."
        raise ConflictError("attachment_quota_reached", message, limit=MAX_UNCLAIMED_COUNT)
