"""Runs every row of the tables in `cases/`. A new route needs a row there."""

import json
import re
from uuid import uuid4

import pytest

from tests.authorisation.case import load_cases

CASES = load_cases()
# These name the request's own new record, or are only compared; none selects existing data.
UNSCOPED_ID_FIELDS = {"id", "eventId", "expectedSubmissionId"}
# The part of the workspace's names that must never reach each actor.
FORBIDDEN_TEXT = {
    "coordinator": "South",
    "employee": "South",
    "other_chain": "North",
    "other_organisation": "Alder",
    "removed_manager": "North",
    "deletion_pending": "North",
    "no_token": "Alder",
}

for_each_case = pytest.mark.parametrize("case", CASES, ids=lambda case: case.request)


@pytest.fixture(scope="module")
def operations(app):
    """The OpenAPI operations, keyed like `Case.operation`."""
    return {
        f"{method.upper()} {re.sub(r'{[^}]+}', '{}', path)}": operation
        for path, methods in app.openapi()["paths"].items()
        for method, operation in methods.items()
    }


def list_id_fields(app, operation):
    """Return the query parameters and body fields of `operation` that take UUIDs."""
    parameters = operation.get("parameters", [])
    fields = {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}
    for name in re.findall(r"schemas/([\w-]+)", json.dumps(operation.get("requestBody"))):
        fields |= app.openapi()["components"]["schemas"][name]["properties"]
    return {name for name, schema in fields.items() if '"uuid"' in json.dumps(schema)}


def list_foreign_ids(workspace, case):
    """Yield (actor, id name, foreign id) for each allowed actor and each id in `case`."""
    for actor in ("manager", "rep", "coordinator", "employee", "no_membership"):
        if getattr(case.outcomes, actor) >= 400:
            continue
        for name in case.get_id_names():
            yield actor, name, workspace.other_organisation_ids[name]
            other_chain_id = workspace.other_chain_ids[name]
            if actor not in ("manager", "rep") and other_chain_id != workspace.ids[name]:
                yield actor, name, other_chain_id


def test_every_operation_has_a_case(operations):
    assert {case.operation for case in CASES} == operations.keys()


def test_every_id_in_a_query_or_body_has_a_case(app, operations):
    covered = {(case.operation, name) for case in CASES for name in case.get_id_fields()}
    required = {
        (key, name)
        for key, operation in operations.items()
        for name in list_id_fields(app, operation) - UNSCOPED_ID_FIELDS
    }

    assert required - covered == set()


@for_each_case
def test_each_actor_gets_the_expected_status(send_request, case):
    statuses = {actor: send_request(case, actor).status_code for actor in case.outcomes._fields}

    assert statuses == case.outcomes._asdict()


@for_each_case
def test_no_response_names_anything_out_of_scope(send_request, case):
    for actor, text in FORBIDDEN_TEXT.items():
        assert text not in send_request(case, actor).text, actor


@pytest.mark.parametrize(
    "case", [case for case in CASES if case.get_id_names()], ids=lambda case: case.request
)
def test_foreign_id_is_answered_like_an_unknown_id(send_request, workspace, case):
    for actor, name, foreign_id in list_foreign_ids(workspace, case):
        foreign = send_request(case, actor, workspace.ids | {name: foreign_id})
        unknown = send_request(case, actor, workspace.ids | {name: uuid4()})

        assert (foreign.status_code, foreign.text) == (unknown.status_code, unknown.text), name
        assert case.method == "GET" or foreign.is_client_error, name
