"""Plans for March 2027, and requests that add sales to them."""

from datetime import date
from decimal import Decimal

from pacewell.plans.models import Metric, Plan, PlanStatus
from tests.support.factories import save_record


def create_plan(session, chain, **fields):
    """Commit an active plan for 1,000 units in March 2027."""
    values = {
        "product": "Vitamin D3",
        "metric": Metric.REVENUE if fields.get("currency") else Metric.UNITS,
        "target": Decimal(1000),
        "start_date": date(2027, 3, 1),
        "end_date": date(2027, 3, 31),
        "status": PlanStatus.ACTIVE,
        **fields,
    }
    values.setdefault("close_date", values["end_date"])
    return save_record(session, Plan(org_id=chain.org_id, chain_id=chain.id, **values))


def post_entry(api_client, plan, store, value, date="2027-03-10", **fields):
    body = {"storeId": str(store.id), "date": date, "value": value, **fields}
    return api_client.post(f"/plans/{plan.id}/entries", json=body)


def add_entry(api_client, plan, store, value, date="2027-03-10"):
    """Add an entry that must be accepted, and return its URL."""
    response = post_entry(api_client, plan, store, value, date)
    assert response.status_code == 201, response.text
    return f"/plans/{plan.id}/entries/{response.json()['id']}"


def fetch_plan(api_client, plan):
    return api_client.get(f"/plans/{plan.id}").json()


def post_plan_status(api_client, plan, status):
    return api_client.post(f"/plans/{plan.id}/status", json={"status": status})
