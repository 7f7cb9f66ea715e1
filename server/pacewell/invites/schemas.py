from datetime import datetime
from uuid import UUID

from pydantic import Field

from pacewell.invites.models import InviteStatus
from pacewell.members.access import Access, StoreSummary
from pacewell.members.models import Role
from pacewell.pagination import Page, PageRequest
from pacewell.schemas import ApiModel, Email, ShortText


class InviteCreate(Access):
    email: Email


class InviteFilter(PageRequest):
    search: ShortText = ""


class InviteOut(ApiModel):
    id: UUID
    org_id: UUID
    organisation_name: str
    email: str | None
    role: Role
    chain_id: UUID | None
    chain_name: str | None
    store_ids: list[UUID]
    stores: list[StoreSummary]
    status: InviteStatus
    created_by: UUID
    created_by_name: str
    created_at: datetime


class ReceivedInvitePage(Page[InviteOut]):
    can_leave_organisation: bool = Field(
        description="Whether the user has a membership that `DELETE /me/membership` can end."
    )
