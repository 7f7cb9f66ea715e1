"""Columns: manager, rep, coordinator, employee, other chain, other organisation."""

from tests.authorisation.case import Case, Outcomes
from tests.authorisation.workspace import TODAY

SALES_FILE = {"file": ("sales.csv", f"Store,Date,Units\n12,{TODAY},9\n".encode())}
STORE_FILE = {"file": ("stores.csv", b"Name,Code\nYork,7\n")}
REPLACE = {"mode": "replace"}


def allow_plan_readers(status):
    return Outcomes(status, status, status, 404, 404, 404)


def allow_manager(status):
    return Outcomes(status, 403, 403, 403, 404, 404)


CASES = [
    Case("POST /plans/$plan/imports/preview", allow_plan_readers(200), REPLACE, SALES_FILE),
    Case("POST /plans/$plan/imports", allow_plan_readers(201), REPLACE, SALES_FILE),
    Case("GET /plans/$plan/imports", allow_plan_readers(200)),
    Case("DELETE /plans/$plan/imports/$upload", allow_plan_readers(204)),
    Case("GET /plans/$plan/import-template", allow_plan_readers(200)),
    Case("POST /chains/$chain/store-imports/preview", allow_manager(200), files=STORE_FILE),
    Case("POST /chains/$chain/store-imports", allow_manager(201), files=STORE_FILE),
    Case("GET /chains/$chain/store-import-template", allow_manager(200)),
]
