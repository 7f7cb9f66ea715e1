from datetime import datetime
from uuid import UUID

from pydantic import Field

from pacewell.members.access import StoreSummary
from pacewell.members.contact_schemas import ContactOut
from pacewell.pagination import PageRequest
from pacewell.schemas import ShortText


class MemberFilter(PageRequest):
    search: ShortText = ""


class MemberOut(ContactOut):
    org_id: UUID
    store_ids: list[UUID]
    stores: list[StoreSummary]
    active: bool
    created_at: datetime
    can_message: bool
    can_manage: bool = Field(description="Whether the caller's role can remove this member.")
    deletion_requested_at: datetime | None = Field(description="Null unless `canManage`.")
    erasure_due_at: datetime | None = Field(description="Null unless `canManage`.")
