from typing import Literal
from uuid import UUID

from pydantic import Field

from pacewell.members.models import Role
from pacewell.pagination import PageRequest
from pacewell.schemas import ApiModel, ShortText


class ContactFilter(PageRequest):
    search: ShortText = ""
    chain_id: UUID | None = Field(default=None, description="Supplier staff and this chain's.")
    store_id: UUID | None = Field(
        default=None, description="Supplier staff, and this store's coordinators and employees."
    )
    role: Role | None = None
    exclude_supplier_staff: bool = False
    exclude_self: bool = False
    sort_by: Literal["name", "role"] = "name"


class ContactOut(ApiModel):
    uid: UUID
    name: str
    email: str | None
    phone: str | None
    role: Role
    chain_id: UUID | None
    chain_name: str | None
