from sqlalchemy.orm import Session

from pacewell.events.changes import Change, publish_change
from pacewell.plans.models import Plan, PlanStatus


def publish_plan_change(session: Session, plan: Plan) -> None:
    """Announce a change to `plan` or to its sales."""
    change = Change(
        resource="plan",
        id=plan.id,
        org_id=plan.org_id,
        chain_id=plan.chain_id,
        is_draft=plan.status == PlanStatus.DRAFT,
    )
    publish_change(session, change)
