"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes, allow_members

READ = Outcomes(200, 200, 200, 200, 404, 404)
EDIT = Outcomes(200, 403, 403, 403, 404, 404)

CASES = [
    Case("GET /chains", allow_members(200)),
    Case("POST /chains", Outcomes(201, 403, 403, 403, 403, 201), {"name": "West"}),
    Case("GET /chains/$chain", READ),
    Case("PATCH /chains/$chain", EDIT, {"archived": True}),
    Case("GET /stores", allow_members(200)),
    Case("GET /stores?chainId=$chain", READ),
    Case("POST /stores", EDIT._replace(manager=201), {"chainId": "$chain", "name": "Store 2"}),
    Case("GET /stores/$store", READ),
    Case("PATCH /stores/$store", EDIT, {"status": "closed"}),
]
