"""The member who makes a request. Every scoped SELECT is built from it."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from pacewell.clock import get_today
from pacewell.errors import ForbiddenError
from pacewell.members.models import SUPPLIER_ROLES, Member, Role


@dataclass(frozen=True)
class Caller:
    member_id: UUID
    org_id: UUID
    role: Role
    chain_id: UUID | None
    store_ids: tuple[UUID, ...]
    time_zone: str

    @property
    def today(self) -> date:
        """The current date in the organisation's time zone."""
        return get_today(self.time_zone)

    @property
    def is_supplier_staff(self) -> bool:
        return self.role in SUPPLIER_ROLES

    def require_role(self, *roles: Role) -> None:
        if self.role not in roles:
            raise ForbiddenError


def build_caller(member: Member) -> Caller:
    return Caller(
        member_id=member.id,
        org_id=member.org_id,
        role=member.role,
        chain_id=member.chain_id,
        store_ids=tuple(member.store_ids),
        time_zone=member.organisation.time_zone,
    )
