"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes, allow_members
from tests.support.attachment_factories import build_upload_body

READ_TASK = Outcomes(200, 200, 200, 200, 404, 404)
# The direct conversation is between the manager and the coordinator.
READ_DIRECT = Outcomes(200, 404, 200, 404, 404, 404)
TEXT = {"text": "Hello"}

CASES = [
    Case("POST /attachments", allow_members(201), build_upload_body()),
    Case("GET /attachments/$proof", READ_TASK),
    Case("GET /attachments/$message_file", READ_DIRECT),
    Case("GET /attachments/$employees_proof_upload", Outcomes(404, 404, 404, 200, 404, 404)),
    Case("GET /conversations", allow_members(200)),
    Case("GET /conversations/unread-count", allow_members(200)),
    Case("POST /conversations", Outcomes(201, 201, 201, 422, 404, 404), {"memberUid": "$employee"}),
    Case("GET /conversations/$conversation", READ_DIRECT),
    Case("GET /conversations/$task", READ_TASK),
    Case("GET /conversations/$conversation/messages", READ_DIRECT),
    Case("GET /conversations/$task/messages", READ_TASK),
    Case(
        "POST /conversations/$conversation/messages", Outcomes(201, 404, 201, 404, 404, 404), TEXT
    ),
    Case("POST /conversations/$task/messages", Outcomes(201, 201, 201, 201, 404, 404), TEXT),
    Case(
        "POST /conversations/$task/messages",
        Outcomes(422, 422, 422, 201, 404, 404),
        {"attachmentIds": ["$employees_message_upload"]},
    ),
    Case("POST /conversations/$conversation/read", Outcomes(204, 404, 204, 404, 404, 404), {}),
]
