"""No request gets a 5xx, or a response outside the schema in openapi.json.

Every request starts from the operation's valid example, so it has real ids and reaches the rules
behind validation. FUZZ_REQUEST_COUNT sets the requests per operation and test.
"""

import os
import random
from base64 import urlsafe_b64encode
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial
from itertools import product

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from dev.app import create_dev_app

REQUEST_COUNT = int(os.environ.get("FUZZ_REQUEST_COUNT", "6"))
DOCUMENT = create_dev_app().openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
DEFINITIONS = {
    definition["operationId"]: definition
    for definitions in DOCUMENT["paths"].values()
    for definition in definitions.values()
}

CURSOR_PAYLOADS = [
    "[]",
    "[" * 1000,
    "[1e999]",
    f"[{10**40}]",
    f'[1e999, "{0:032}"]',
    f'["1e999999", "{0:032}"]',
    f'[{10**40}, "{0:032}"]',
    f'["\\u0000", "{0:032}"]',
    f'["0001-01-01T00:00:00+23:59", "{0:032}"]',
    f'["9999-12-31", "9999-12-31T23:59:59-23:59", "{0:032}"]',
]
EXTREME_IDS = ["", "\x00", f"{0:032}"]
EXTREME_VALUES = [
    *(None, True, "", " ", "\x00", "a\x00b", "\ud800", "%_\\'\"\r\n", "x" * 20_000),
    *(float("nan"), float("inf"), "NaN", "1e999999", "1e-999999", -1, 1e308, 5e-324, 10**400),
    *("0001-01-01", "9999-12-31", "2000-01-01", "2100-12-31", "0001-01-01T00:00:00+23:59"),
    *(f"{0:032}", [f"{0:032}"], ["\x00"], '["\\u0000"]', '["\\ud800"]', [[]], {"\ud800": {}}),
]

every_operation = pytest.mark.parametrize("operation_id", DEFINITIONS)


def check_response(operation_id, response):
    assert response.status_code < 500, response.text
    # Schemathesis needs the request's body, and a multipart body is a stream until it is read.
    response.request.read()
    SCHEMA.find_operation_by_id(operation_id).validate_response(response)


def list_fields(operation_id):
    """Return (location, name) for each parameter and body field of the operation."""
    definition = DEFINITIONS[operation_id]
    fields = [
        (parameter["in"], parameter["name"]) for parameter in definition.get("parameters", [])
    ]
    for media_type in definition.get("requestBody", {}).get("content", {}).values():
        reference = media_type["schema"].get("anyOf", [media_type["schema"]])[0]["$ref"]
        model = DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
        fields += [("body", name) for name in model["properties"] if name != "file"]
    return fields


def get_real_ids(workspace):
    return {
        "chainId": workspace.chain_id,
        "storeId": workspace.store_id,
        "storeIds": [workspace.store_id],
        "planId": workspace.plan_id,
        "assigneeUid": workspace.peer_uid,
        "memberUid": workspace.peer_uid,
    }


def merge_fields(example_fields, generated_fields, real_ids, data):
    """Return the example's fields, some of them replaced by generated values or real ids."""
    return example_fields | {
        name: real_ids.get(name, value)
        for name, value in generated_fields.items()
        if name != "file" and data.draw(st.booleans())
    }


@every_operation
def test_example_request_succeeds(workspace, operation_id):
    response = workspace.send_request(operation_id, workspace.build_request(operation_id))

    assert response.is_success, f"Update dev/examples/requests.py: {response.text}"
    check_response(operation_id, response)


@every_operation
def test_same_request_in_parallel(workspace, operation_id):
    requests = [workspace.build_request(operation_id)] * 4

    with ThreadPoolExecutor(len(requests)) as executor:
        responses = list(executor.map(partial(workspace.send_request, operation_id), requests))

    assert any(response.is_success for response in responses)
    for response in responses:
        check_response(operation_id, response)


@every_operation
def test_extreme_value_in_one_field(workspace, operation_id):
    fields = list_fields(operation_id)
    cases = [
        ((location, name), value)
        for location, name in fields
        for value in (EXTREME_IDS if location == "path" else EXTREME_VALUES)
    ]
    if ("query", "cursor") in fields:
        cursors = [urlsafe_b64encode(payload.encode()).decode() for payload in CURSOR_PAYLOADS]
        cases += product([("query", "cursor")], cursors)
    random.Random(operation_id).shuffle(cases)

    for (location, name), value in cases[:REQUEST_COUNT]:
        example = workspace.build_request(operation_id)
        request = replace(example, **{location: getattr(example, location) | {name: value}})
        print(f"{location}.{name} = {value!a:.80}")
        check_response(operation_id, workspace.send_request(operation_id, request))


@pytest.mark.parametrize("operation_id", [name for name in DEFINITIONS if list_fields(name)])
@settings(max_examples=REQUEST_COUNT, phases=[Phase.generate], suppress_health_check=HealthCheck)
@given(data=st.data())
def test_request_generated_from_the_schema(workspace, operation_id, data):
    operation = SCHEMA.find_operation_by_id(operation_id)
    case = data.draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    example = workspace.build_request(operation_id)
    real_ids = get_real_ids(workspace)

    request = replace(example, query=merge_fields(example.query, case.query or {}, real_ids, data))
    if isinstance(case.body, dict):
        request = replace(request, body=merge_fields(example.body, case.body, real_ids, data))

    check_response(operation_id, workspace.send_request(operation_id, request))


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b'{"name":' * 100_000, b"\xff\xfe\x00", b"9" * 5000, b"null", b"[]", b""],
    ids=["nested lists", "nested objects", "not UTF-8", "long integer", "null", "list", "empty"],
)
def test_unusable_body_is_refused(workspace, content):
    headers = {"Authorization": f"Bearer {workspace.token}", "Content-Type": "application/json"}

    response = workspace.client.post("/chains", content=content, headers=headers)

    assert response.status_code in (400, 422)
    check_response("createChain", response)
