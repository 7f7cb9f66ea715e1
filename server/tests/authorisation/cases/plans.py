"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes, allow_members
from tests.authorisation.workspace import TODAY

READ = Outcomes(200, 200, 200, 404, 404, 404)
EDIT = Outcomes(200, 403, 403, 404, 404, 404)
EDIT_DRAFT = Outcomes(200, 404, 404, 404, 404, 404)
CORRECT = Outcomes(200, 403, 200, 404, 404, 404)
SCOPE = {"chainId": "$chain", "storeId": "$store"}
PERIOD = {"startDate": str(TODAY), "endDate": str(TODAY)}
PLAN = {"product": "Zinc", "metric": "units", "target": 10} | PERIOD | SCOPE
ENTRY = {"storeId": "$store", "date": str(TODAY), "value": 3}

CASES = [
    Case("GET /dashboard", allow_members(200)),
    Case("GET /products", allow_members(200)),
    Case("GET /plans", allow_members(200)),
    Case("GET /plans?chainId=$chain&storeId=$store", Outcomes(200, 200, 200, 200, 404, 404)),
    Case("POST /plans", Outcomes(201, 403, 403, 403, 404, 404), PLAN),
    Case("GET /plans/$plan", READ),
    Case("GET /plans/$draft", EDIT_DRAFT),
    Case("PATCH /plans/$plan", EDIT, {"target": 20}),
    Case("PATCH /plans/$draft", EDIT_DRAFT, SCOPE),
    Case("DELETE /plans/$draft", EDIT_DRAFT._replace(manager=204)),
    Case("POST /plans/$plan/status", EDIT, {"status": "closed"}),
    Case("GET /plans/$plan/daily-totals?storeId=$store", READ),
    Case("GET /plans/$plan/store-totals", READ),
    Case("GET /plans/$plan/entries?storeId=$store", READ),
    Case("POST /plans/$plan/entries", Outcomes(201, 201, 201, 404, 404, 404), ENTRY),
    Case("GET /plans/$plan/entries/$entry", READ),
    Case("PATCH /plans/$plan/entries/$entry", CORRECT, {"value": 4}),
    Case("DELETE /plans/$plan/entries/$entry", CORRECT),
    Case("GET /stores/$store/entries", Outcomes(200, 200, 200, 200, 404, 404)),
]
