"""Phone numbers, pending invites, and a member whose deletion is pending."""

from sqlalchemy.orm import Session

from dev.demo.tenant import DemoTenant
from pacewell.invites.models import Invite
from pacewell.members.models import Member, Role, User

# (address, role, chain, stores, sender, day offset)
INVITES = [
    ("invited@example.com", Role.STORE_EMPLOYEE, "North Line", ["Store 12"], "coordinator", -1),
    ("ewan.fraser@example.com", Role.CHAIN_COORDINATOR, "Green Cross", [], "manager", -4),
]


def add_team(session: Session, tenant: DemoTenant) -> None:
    # The UK reserves 07700 900000 to 900999 for fiction.
    for index, member in enumerate(tenant.members.values()):
        member.user.phone = f"+44 7700 900{101 + index * 37:03}"
        member.created_at = tenant.get_time(tenant.get_date(index * 3 - 200), 9)

    for email, role, chain_name, store_names, sender, day_offset in INVITES:
        invite = Invite(
            org_id=tenant.organisation.id,
            email=email,
            role=role,
            chain_id=tenant.chains[chain_name].id,
            store_ids=[tenant.stores[chain_name][name].id for name in store_names],
            created_by=tenant.members[f"{sender}@example.com"].id,
            created_at=tenant.get_time(tenant.get_date(day_offset), 10),
        )
        session.add(invite)

    leaver = User(
        email="leaving@example.com",
        name="Colin Reed",
        deletion_requested_at=tenant.get_time(tenant.get_date(-3), 17),
    )
    joined_at = tenant.get_time(tenant.get_date(-150), 9)
    session.add(
        Member(user=leaver, organisation=tenant.organisation, role=Role.REP, created_at=joined_at)
    )
