from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pacewell.clock import get_today
from pacewell.organisations.models import Organisation
from pacewell.plans.changes import publish_plan_change
from pacewell.plans.models import Plan, PlanStatus


def close_expired_plans(session: Session) -> None:
    """Store the closed status of plans past their `close_date`, and tell connected apps."""
    for time_zone in session.scalars(select(Organisation.time_zone).distinct()).all():
        organisation_ids = select(Organisation.id).where(Organisation.time_zone == time_zone)
        statement = (
            update(Plan)
            .where(
                Plan.org_id.in_(organisation_ids),
                Plan.status == PlanStatus.ACTIVE,
                Plan.close_date < get_today(time_zone),
            )
            .values(status=PlanStatus.CLOSED)
            .returning(Plan)
        )
        for plan in session.scalars(statement).all():
            publish_plan_change(session, plan)
