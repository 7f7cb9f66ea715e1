"""The demo supplier's tasks, as campaigns over several stores."""

from dataclasses import dataclass

from pacewell.tasks.models import TaskType


@dataclass(frozen=True)
class Campaign:
    title: str
    description: str
    type: TaskType
    chain: str
    assigner_email: str
    due_day_offset: int
    # The current status of each store's task.
    statuses: dict[str, str]
    proof_required: bool = True
    note: str | None = None
    reject_reason: str | None = None


CAMPAIGNS = [
    Campaign(
        title="Vitamin D window display",
        description="Put the poster in the left window, with the floor stand under it. "
        "Photograph the whole window from the pavement.",
        type=TaskType.DISPLAY,
        chain="North Line",
        assigner_email="manager@example.com",
        due_day_offset=-2,
        statuses={"Store 12": "rejected", "Harbour Road": "approved", "Northgate": "approved"},
        note="The stand is up and fully stocked.",
        reject_reason="The poster is hidden behind the stand. Move it up and send a new photo.",
    ),
    Campaign(
        title="Count probiotic stock",
        description="Count the shelf and the stockroom, and list packs that expire within 90 days.",
        type=TaskType.STOCK_CHECK,
        chain="North Line",
        assigner_email="rep@example.com",
        due_day_offset=-1,
        statuses={"Market Square": "in_progress", "Store 12": "approved", "Kirkgate": "approved"},
    ),
    Campaign(
        title="Allergy range training",
        description="Take the counter team through the dosing card, then send the attendance list.",
        type=TaskType.TRAINING,
        chain="CityMed",
        assigner_email="rep@example.com",
        due_day_offset=1,
        statuses={"Store 4": "submitted", "Store 1": "approved", "Store 2": "cancelled"},
        note="All five attended.",
    ),
    Campaign(
        title="Cold and flu end cap",
        description="Fill the end cap nearest the counter, three facings for each product.",
        type=TaskType.DISPLAY,
        chain="Green Cross",
        assigner_email="manager@example.com",
        due_day_offset=2,
        statuses={"Grafton Street": "submitted", "Rathmines": "new", "Selskar": "approved"},
        note="Set up this morning, next to the tills.",
    ),
    Campaign(
        title="Two-for-one shelf labels",
        description="Replace the price labels on the vitamin shelf before the store opens.",
        type=TaskType.PROMO,
        chain="North Line",
        assigner_email="manager@example.com",
        due_day_offset=4,
        statuses={"Harbour Road": "new", "Store 12": "in_progress", "Quayside": "new"},
    ),
    Campaign(
        title="Check the fridge line’s expiry dates",
        description="Move the earliest dates to the front, and remove anything expired.",
        type=TaskType.STOCK_CHECK,
        chain="North Line",
        assigner_email="coordinator@example.com",
        due_day_offset=12,
        statuses={"Store 12": "new", "Market Square": "new"},
        proof_required=False,
    ),
    Campaign(
        title="Loyalty leaflets at the till",
        description="Keep the holder by each till topped up for the whole week.",
        type=TaskType.PROMO,
        chain="Green Cross",
        assigner_email="lucia.ferrer@example.com",
        due_day_offset=-8,
        statuses={"Patrick Street": "approved", "Shop Street": "approved", "The Mall": "approved"},
        proof_required=False,
    ),
]
