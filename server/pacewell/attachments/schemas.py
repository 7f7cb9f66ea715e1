from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from pacewell.attachments.content import MAX_BASE64_LENGTH
from pacewell.attachments.models import ParentType
from pacewell.schemas import ApiModel, ShortText

MAX_ATTACHMENT_COUNT = 5


def _require_unique_ids(ids: list[UUID]) -> list[UUID]:
    if len(set(ids)) != len(ids):
        raise ValueError("an attachment is listed twice")
    return ids


AttachmentIds = Annotated[
    list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT), AfterValidator(_require_unique_ids)
]
FileName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=255)]


class AttachmentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    parent_type: ParentType
    name: FileName
    mime: ShortText = Field(default="", description="Only tells CSV from plain text")
    # `decode_data` enforces the length, so that an oversized file gets its own error.
    data: str = Field(
        description="Base64 of at most 716,800 bytes",
        json_schema_extra={"maxLength": MAX_BASE64_LENGTH},
    )


class AttachmentOut(ApiModel):
    id: UUID
    parent_type: ParentType
    parent_id: UUID | None
    name: str
    mime: str
    size_bytes: int
    uploaded_by: UUID
    created_at: datetime


class AttachmentWithData(AttachmentOut):
    data: str = Field(description="Base64")
