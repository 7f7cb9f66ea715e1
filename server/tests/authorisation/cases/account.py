"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes, allow_anyone, allow_signed_in
from tests.support.factories import generate_email

ORGANISATION = {"name": "Cedar Labs", "country": "GB", "timeZone": "UTC"}

CASES = [
    Case("GET /health", allow_anyone(200)),
    Case("POST /auth/code", allow_anyone(200), {"email": generate_email()}),
    Case("POST /auth/verify", allow_anyone(422), {"email": generate_email(), "code": "000000"}),
    Case("DELETE /auth/session", allow_signed_in(204)),
    Case("GET /me", allow_signed_in(200)),
    Case("PATCH /me", allow_signed_in(200)._replace(deletion_pending=403), {"name": "Noor"}),
    Case("GET /me/invites", allow_signed_in(200)._replace(deletion_pending=403)),
    Case("DELETE /me/membership", Outcomes(409, 403, 403, 403, 403, 409)),
    Case("GET /me/deletion/preview", allow_signed_in(200)),
    Case("POST /me/deletion", allow_signed_in(204)),
    Case(
        "POST /me/deletion",
        allow_signed_in(204)._replace(
            other_organisation=404, no_membership=404, removed_manager=404
        ),
        {"successorUid": "$rep"},
    ),
    Case("DELETE /me/deletion", allow_signed_in(200)),
    Case(
        "POST /organisations",
        Outcomes(409, 409, 409, 409, 409, 409, no_membership=201, removed_manager=201),
        ORGANISATION,
    ),
    Case(
        "PATCH /organisations/$organisation",
        Outcomes(200, 403, 403, 403, 403, 404),
        {"timeZone": "Europe/Madrid"},
    ),
]
