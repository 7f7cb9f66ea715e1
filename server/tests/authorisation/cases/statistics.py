"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes

CASES = [
    Case("GET /statistics", Outcomes(200, 200, 200, 403, 200, 200)),
    Case("GET /statistics?chainId=$chain", Outcomes(200, 200, 200, 403, 404, 404)),
    Case("GET /statistics?planId=$plan", Outcomes(200, 200, 200, 404, 404, 404)),
]
