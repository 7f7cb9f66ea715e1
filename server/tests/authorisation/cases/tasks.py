"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes, allow_members
from tests.authorisation.workspace import TODAY

READ = Outcomes(200, 200, 200, 200, 404, 404)
CREATE = Outcomes(201, 201, 201, 403, 404, 404)
FILTER = "assigneeUid=$employee&chainId=$chain&storeId=$store"
TASK = {"title": "Count stock", "type": "stock_check", "dueDate": str(TODAY)}

# The manager assigned both tasks to the employee.
CASES = [
    Case("GET /tasks", allow_members(200)),
    Case(f"GET /tasks?{FILTER}", READ),
    Case("GET /tasks/counts", allow_members(200)),
    Case(f"GET /tasks/counts?{FILTER}", READ),
    Case("POST /tasks", CREATE, TASK | {"storeIds": ["$store"], "assigneeUid": "$employee"}),
    Case("POST /tasks", CREATE, TASK | {"chainId": "$chain"}),
    Case("GET /tasks/$task", READ),
    Case("PATCH /tasks/$task", Outcomes(200, 403, 403, 403, 404, 404), {"title": "Recount"}),
    Case(
        "PATCH /tasks/$task",
        Outcomes(200, 403, 200, 403, 404, 404),
        {"assigneeUid": "$coordinator"},
    ),
    Case(
        "POST /tasks/$task/status",
        Outcomes(403, 403, 403, 200, 404, 404),
        {"status": "submitted", "attachmentIds": ["$employees_proof_upload"]},
    ),
    Case(
        "POST /tasks/$submitted_task/status",
        Outcomes(200, 403, 403, 403, 404, 404),
        {"status": "approved"},
    ),
]
