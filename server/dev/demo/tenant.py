"""The demo organisation with its chains, stores and members."""

import json
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from pathlib import Path
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.demo.chains import CHAINS, ChainSpec
from pacewell.chains.models import Chain, Store, StoreStatus
from pacewell.clock import get_now, get_today
from pacewell.members.models import Member, Role, User
from pacewell.organisations.models import Organisation

TIME_ZONE = "Europe/London"
ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


@dataclass
class DemoTenant:
    organisation: Organisation
    today: date
    random: Random
    # By chain name; by chain name, then store name; by e-mail address.
    chains: dict[str, Chain] = field(default_factory=dict)
    stores: dict[str, dict[str, Store]] = field(default_factory=dict)
    members: dict[str, Member] = field(default_factory=dict)

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def get_time(self, day: date, hour: int, minute: int = 0) -> datetime:
        """Return the local time on `day`, or now if that time is still to come."""
        return min(datetime.combine(day, time(hour, minute), ZoneInfo(TIME_ZONE)), get_now())

    def find_member(self, role: Role, chain: Chain | None = None) -> Member | None:
        chain_id = chain.id if chain else None
        matches = (m for m in self.members.values() if (m.role, m.chain_id) == (role, chain_id))
        return next(matches, None)


def has_demo_accounts(session: Session) -> bool:
    """Return whether a user has a demo address, as the benchmark tenant's members also do."""
    emails = [account["email"] for account in _load_accounts()]
    return bool(session.scalar(select(func.count()).where(User.email.in_(emails))))


def create_tenant(session: Session) -> DemoTenant:
    organisation = Organisation(name="Alder Pharma", country="GB", time_zone=TIME_ZONE)
    session.add(organisation)
    session.flush()
    tenant = DemoTenant(organisation, get_today(TIME_ZONE), Random(1))
    for spec in CHAINS:
        _add_chain(session, tenant, spec)
    for account in _load_accounts():
        _add_member(session, tenant, account)
    return tenant


def _load_accounts() -> list[dict]:
    return json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))


def _add_chain(session: Session, tenant: DemoTenant, spec: ChainSpec) -> None:
    org_id = tenant.organisation.id
    chain = Chain(org_id=org_id, name=spec.name, contact_note=spec.note, archived=spec.is_archived)
    session.add(chain)
    session.flush()
    stores = {
        name: Store(
            org_id=org_id,
            chain_id=chain.id,
            name=name,
            city=city,
            address=address,
            external_code=f"{spec.first_code + index:04d}",
            status=StoreStatus.CLOSED if name in spec.closed_stores else StoreStatus.ACTIVE,
        )
        for index, (name, city, address) in enumerate(spec.stores)
    }
    session.add_all(stores.values())
    session.flush()
    tenant.chains[spec.name] = chain
    tenant.stores[spec.name] = stores


def _add_member(session: Session, tenant: DemoTenant, account: dict) -> None:
    chain_name = account.get("chain")
    member = Member(
        user=User(email=account["email"], name=account["name"]),
        organisation=tenant.organisation,
        role=Role(account["role"]),
        chain_id=tenant.chains[chain_name].id if chain_name else None,
        store_ids=[tenant.stores[chain_name][name].id for name in account.get("stores", [])],
    )
    session.add(member)
    session.flush()
    tenant.members[account["email"]] = member
