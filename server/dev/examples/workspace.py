"""An organisation that example requests act on, built through the API alone."""

import json
from collections.abc import Callable
from dataclasses import replace
from datetime import timedelta
from typing import Any, Self
from urllib.parse import quote

import httpx2

from dev.examples.requests import REQUEST_BUILDERS, ExampleRequest
from pacewell.clock import get_today


class Workspace:
    """Call `create_organisation` or `open_plan` first; they set the ids."""

    org_id: str
    manager_uid: str
    peer_uid: str
    chain_id: str
    store_id: str
    store_code: str
    plan_id: str
    conversation_id: str

    def __init__(self, client: httpx2.Client, read_code: Callable[[str], str]) -> None:
        """`read_code` returns the latest sign-in code that was mailed to an address."""
        self.client = client
        self.read_code = read_code
        self.token = ""
        self.entry_date = get_today("UTC") - timedelta(days=1)
        self.routes = {
            operation["operationId"]: (method.upper(), path)
            for path, operations in client.get("/openapi.json").json()["paths"].items()
            for method, operation in operations.items()
        }

    def create_organisation(self) -> Self:
        """Use a new organisation with one chain, one store and one active plan."""
        request = self.build_request("createOrganisation")
        self.send_request("createOrganisation", request).raise_for_status()
        self.token = request.token
        self.chain_id = self.create_record("createChain")
        self.perform_operation("createStore")
        return self.open_plan(self.token, self.create_record("changePlanStatus"))

    def open_plan(self, manager_token: str, plan_id: str) -> Self:
        """Use an existing active plan of a whole chain, and that chain's first store."""
        self.token = manager_token
        self.plan_id = plan_id
        membership = self.perform_operation("getProfile")["membership"]
        self.org_id, self.manager_uid = membership["orgId"], membership["uid"]
        self.chain_id = self.perform_operation("getPlan")["chainId"]
        stores = self.send_request("listStores", ExampleRequest(query={"chainId": self.chain_id}))
        store = stores.json()["items"][0]
        self.store_id, self.store_code = store["id"], store["externalCode"]
        self.peer_uid = self.add_member()
        self.conversation_id = self.create_record("openDirectConversation")
        return self

    def build_request(self, operation_id: str) -> ExampleRequest:
        builder = REQUEST_BUILDERS.get(operation_id)
        return builder(self) if builder else ExampleRequest()

    def send_request(self, operation_id: str, request: ExampleRequest) -> httpx2.Response:
        """Send `request` as it is, even with values that JSON or UTF-8 does not allow."""
        method, path_template = self.routes[operation_id]
        path = {name: quote(_encode_value(value), safe="") for name, value in request.path.items()}
        query = "&".join(
            f"{quote(_encode_value(name))}={quote(_encode_value(value))}"
            for name, value in request.query.items()
        )
        url = path_template.format(**path) + (f"?{query}" if query else "")
        token = request.token or self.token
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        if request.file is not None:
            data = {name: _encode_value(value) for name, value in request.body.items()}
            files = {"file": ("figures.csv", request.file)}
            return self.client.request(method, url, headers=headers, data=data, files=files)
        content = None if request.body is None else json.dumps(request.body)
        headers["Content-Type"] = "application/json"
        return self.client.request(method, url, headers=headers, content=content)

    def perform_operation(self, operation_id: str, **body_fields: object) -> dict[str, Any]:
        """Send the operation's example, changed by `body_fields`, and return the response body."""
        request = self.build_request(operation_id)
        if body_fields:
            request = replace(request, body=request.body | body_fields)
        return self.send_request(operation_id, request).raise_for_status().json()

    def create_record(self, operation_id: str) -> str:
        return self.perform_operation(operation_id)["id"]

    def create_task(self) -> str:
        return self.perform_operation("createTasks")["items"][0]["id"]

    def add_member(self) -> str:
        return self.perform_operation("acceptInvite")["membership"]["uid"]

    def sign_in(self, email: str) -> str:
        self.perform_operation("requestCode", email=email)
        request = ExampleRequest(body={"email": email, "code": self.read_code(email)})
        return self.send_request("verifyCode", request).raise_for_status().json()["token"]


def _encode_value(value: object) -> bytes:
    return str(value).encode(errors="surrogatepass")
