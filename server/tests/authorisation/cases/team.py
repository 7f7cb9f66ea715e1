"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes, allow_members

EMPLOYEE_ACCESS = {"role": "store_employee", "chainId": "$chain", "storeIds": ["$store"]}
INVITEE = {"email": "invitee@example.com"}

CASES = [
    Case("GET /contacts", allow_members(200)),
    Case("GET /contacts?chainId=$chain&storeId=$store", Outcomes(200, 200, 200, 200, 404, 404)),
    Case("GET /members", Outcomes(200, 200, 200, 403, 200, 200)),
    Case("GET /members/$employee", Outcomes(200, 200, 200, 403, 404, 404)),
    Case("PATCH /members/$employee", Outcomes(200, 403, 403, 403, 404, 404), EMPLOYEE_ACCESS),
    Case(
        "PATCH /members/$coordinator", Outcomes(200, 403, 403, 403, 404, 404), {"role": "manager"}
    ),
    Case("DELETE /members/$employee", Outcomes(204, 403, 204, 403, 404, 404)),
    Case("DELETE /members/$coordinator", Outcomes(204, 403, 403, 403, 404, 404)),
    Case("DELETE /members/$rep", Outcomes(204, 403, 403, 403, 403, 404)),
    Case("GET /invites", Outcomes(200, 200, 200, 403, 200, 200)),
    Case("POST /invites", Outcomes(201, 403, 201, 403, 404, 404), INVITEE | EMPLOYEE_ACCESS),
    Case("POST /invites", Outcomes(201, 403, 403, 403, 403, 201), INVITEE | {"role": "manager"}),
    Case("DELETE /invites/$invite", Outcomes(204, 403, 204, 404, 404, 404)),
    # The invite is addressed to the user who has no membership.
    Case(
        "POST /invites/$invite/accept",
        Outcomes(404, 404, 404, 404, 404, 404, no_membership=200, removed_manager=404),
    ),
]
