"""The attachments that a caller may read."""

from sqlalchemy import Select, select

from pacewell.attachments.models import Attachment
from pacewell.auth.caller import Caller


def select_attachments(caller: Caller) -> Select[Attachment]:
    return select(Attachment).where(
        Attachment.parent_id.is_(None), Attachment.uploaded_by == caller.member_id
    )
