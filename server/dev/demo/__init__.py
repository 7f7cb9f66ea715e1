"""A demo supplier, dated relative to today. Its members are those of dev/accounts.json."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from dev.demo.messages import add_messages
from dev.demo.plans import add_plans
from dev.demo.tasks import add_tasks
from dev.demo.team import add_team
from dev.demo.tenant import DemoTenant, create_tenant, has_demo_accounts
from pacewell.database import create_unpooled_engine

# One step for each feature, run in order.
DEMO_STEPS: list[Callable[[Session, DemoTenant], None]] = [
    add_plans,
    add_tasks,
    add_messages,
    add_team,
]


def add_demo_data(database_url: str) -> None:
    """Add the demo supplier in one transaction, unless one of its addresses is in use."""
    engine = create_unpooled_engine(database_url)
    with Session(engine) as session, session.begin():
        if has_demo_accounts(session):
            return
        tenant = create_tenant(session)
        for add_records in DEMO_STEPS:
            add_records(session, tenant)
