from uuid import uuid4

import pytest

from pacewell.auth.caller import Caller
from pacewell.events.changes import Change
from pacewell.events.scope import is_change_visible
from pacewell.members.models import Role

ORG_ID, CHAIN_ID, STORE_ID = uuid4(), uuid4(), uuid4()
CALLERS = {
    "manager": Caller(uuid4(), ORG_ID, Role.MANAGER, None, (), "UTC"),
    "rep": Caller(uuid4(), ORG_ID, Role.REP, None, (), "UTC"),
    "coordinator": Caller(uuid4(), ORG_ID, Role.CHAIN_COORDINATOR, CHAIN_ID, (), "UTC"),
    "employee": Caller(uuid4(), ORG_ID, Role.STORE_EMPLOYEE, CHAIN_ID, (STORE_ID,), "UTC"),
    "other_chain": Caller(uuid4(), ORG_ID, Role.CHAIN_COORDINATOR, uuid4(), (), "UTC"),
    "other_organisation": Caller(uuid4(), uuid4(), Role.MANAGER, None, (), "UTC"),
}
REP_ID, EMPLOYEE_ID = CALLERS["rep"].member_id, CALLERS["employee"].member_id

OWN_CHAIN = {"chain_id": CHAIN_ID}
OWN_STORE = {"chain_id": CHAIN_ID, "store_id": STORE_ID}
OTHER_STORE = {"chain_id": CHAIN_ID, "store_id": uuid4()}


@pytest.mark.parametrize(
    ("resource", "fields", "expected_audience"),
    [
        ("organisation", {}, "manager rep coordinator employee other_chain"),
        ("chain", OWN_CHAIN, "manager rep coordinator employee"),
        ("store", OWN_STORE, "manager rep coordinator employee"),
        ("store", OTHER_STORE, "manager rep coordinator"),
        ("plan", OWN_STORE, "manager rep coordinator"),
        ("plan", OWN_CHAIN | {"is_draft": True}, "manager"),
        ("task", OWN_STORE, "manager rep coordinator employee"),
        ("task", OTHER_STORE, "manager rep coordinator"),
        ("task", OTHER_STORE | {"member_ids": [EMPLOYEE_ID]}, "manager rep coordinator employee"),
        ("conversation", OWN_STORE, "manager rep coordinator employee"),
        ("conversation", OTHER_STORE, "manager rep coordinator"),
        ("conversation", {"member_ids": [REP_ID, EMPLOYEE_ID]}, "rep employee"),
        ("member", {}, "manager rep coordinator employee other_chain"),
        ("member", OWN_CHAIN, "manager rep coordinator employee"),
        ("invite", {}, "manager rep"),
        ("invite", OWN_CHAIN, "manager rep coordinator"),
        ("session", {"org_id": None}, ""),
    ],
)
def test_change_is_visible_to_those_who_can_read_its_resource(resource, fields, expected_audience):
    change = Change(**{"resource": resource, "id": uuid4(), "org_id": ORG_ID} | fields)

    audience = [name for name, caller in CALLERS.items() if is_change_visible(caller, change)]

    assert audience == expected_audience.split()
