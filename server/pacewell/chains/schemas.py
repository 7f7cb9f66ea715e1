from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from pacewell.chains.models import StoreStatus
from pacewell.pagination import PageRequest
from pacewell.schemas import ApiModel, LongText, Name, ShortText, UpdateModel, declare_omittable

# A blank code is no code, so that several stores can lack one.
ExternalCode = Annotated[ShortText | None, AfterValidator(lambda code: code or None)]


class ChainCreate(ApiModel):
    name: Name
    contact_note: LongText | None = None


class ChainUpdate(UpdateModel):
    name: Name = declare_omittable()
    contact_note: LongText | None = declare_omittable()
    archived: bool = declare_omittable()


class ChainFilter(PageRequest):
    search: ShortText = ""
    archived: bool = False


class ChainOut(ApiModel):
    id: UUID
    org_id: UUID
    name: str
    contact_note: str | None
    archived: bool
    active_store_count: int


class StoreCreate(ApiModel):
    chain_id: UUID
    name: Name
    city: ShortText = ""
    address: ShortText = ""
    external_code: ExternalCode = None
    status: StoreStatus = StoreStatus.ACTIVE


class StoreUpdate(UpdateModel):
    name: Name = declare_omittable()
    city: ShortText = declare_omittable()
    address: ShortText = declare_omittable()
    external_code: ExternalCode = declare_omittable()
    status: StoreStatus = declare_omittable()


class StoreFilter(PageRequest):
    search: ShortText = ""
    chain_id: UUID | None = None
    status: StoreStatus | None = None


class StoreOut(ApiModel):
    id: UUID
    org_id: UUID
    chain_id: UUID
    chain_name: str
    name: str
    city: str
    address: str
    external_code: str | None
    status: StoreStatus
