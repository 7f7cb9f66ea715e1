"""A valid request for each operation in openapi.json. Fuzzing and benchmarks start from these.

Each builder first creates what its request consumes, so it can be called repeatedly. An operation
that needs no parameter has no builder.
"""

from base64 import b64encode
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from typing import TYPE_CHECKING, Any
from uuid import uuid4

if TYPE_CHECKING:
    from dev.examples.workspace import Workspace

PDF_BASE64 = b64encode(b"%PDF-1.4\n".ljust(2000)).decode()


@dataclass(frozen=True)
class ExampleRequest:
    path: dict[str, Any] = field(default_factory=dict)
    query: dict[str, Any] = field(default_factory=dict)
    # JSON, or the other form fields if there is a `file`.
    body: Any = None
    file: bytes | None = None
    # Defaults to the workspace's manager.
    token: str | None = None


def generate_email() -> str:
    return f"user-{uuid4().hex[:12]}@example.com"


def _generate_name() -> str:
    return f"Name {uuid4().hex[:12]}"


def _build_id_request(id: str, **fields: object) -> ExampleRequest:
    return ExampleRequest(path={"id": id}, **fields)


def _build_verification(workspace: "Workspace") -> ExampleRequest:
    email = generate_email()
    workspace.perform_operation("requestCode", email=email)
    return ExampleRequest(body={"email": email, "code": workspace.read_code(email)})


def _build_acceptance(workspace: "Workspace") -> ExampleRequest:
    invite = workspace.perform_operation("createInvite")
    return _build_id_request(invite["id"], token=workspace.sign_in(invite["email"]))


def _build_new_user_request(workspace: "Workspace", **fields: object) -> ExampleRequest:
    return ExampleRequest(token=workspace.sign_in(generate_email()), **fields)


def _build_organisation(workspace: "Workspace") -> ExampleRequest:
    body = {"name": "Alder Pharma", "country": "GB", "timeZone": "UTC"}
    return _build_new_user_request(workspace, body=body)


def _build_only_member_request(workspace: "Workspace") -> ExampleRequest:
    creation = _build_organisation(workspace)
    workspace.send_request("createOrganisation", creation)
    return ExampleRequest(token=creation.token)


def _build_deletion_cancellation(workspace: "Workspace") -> ExampleRequest:
    email = generate_email()
    workspace.send_request("requestDeletion", ExampleRequest(token=workspace.sign_in(email)))
    return ExampleRequest(token=workspace.sign_in(email))


def _build_plan(workspace: "Workspace") -> ExampleRequest:
    body = {
        "chainId": workspace.chain_id,
        "product": _generate_name(),
        "metric": "units",
        "target": 1000,
        "startDate": str(workspace.entry_date - timedelta(days=15)),
        "endDate": str(workspace.entry_date + timedelta(days=15)),
    }
    return ExampleRequest(body=body)


def _build_entry(workspace: "Workspace") -> ExampleRequest:
    body = {"id": str(uuid4()), "storeId": workspace.store_id, "date": str(workspace.entry_date)}
    return _build_id_request(workspace.plan_id, body=body | {"value": 3})


def _build_entry_request(workspace: "Workspace", **fields: object) -> ExampleRequest:
    path = {"id": workspace.plan_id, "entryId": workspace.create_record("addEntry")}
    return ExampleRequest(path=path, **fields)


def _build_sales_upload(workspace: "Workspace") -> ExampleRequest:
    value = uuid4().int % 1_000_000
    file = f"Store,Date,Value\n{workspace.store_code},{workspace.entry_date},{value}\n"
    return _build_id_request(workspace.plan_id, body={"mode": "replace"}, file=file.encode())


def _build_upload_undo(workspace: "Workspace") -> ExampleRequest:
    upload = workspace.perform_operation("createSalesImport")["upload"]
    return ExampleRequest(path={"id": workspace.plan_id, "importId": upload["id"]})


def _build_store_upload(workspace: "Workspace") -> ExampleRequest:
    file = f"Name,City,Code\n{_generate_name()},Leeds,{uuid4().hex[:12]}\n"
    return _build_id_request(workspace.chain_id, body={}, file=file.encode())


def _build_task(workspace: "Workspace") -> ExampleRequest:
    body = {
        "storeIds": [workspace.store_id],
        "title": "Window display",
        "type": "display",
        "assigneeUid": workspace.manager_uid,
        "dueDate": str(workspace.entry_date + timedelta(days=7)),
    }
    return ExampleRequest(body=body)


def _build_statistics_filter(workspace: "Workspace") -> ExampleRequest:
    start_date = workspace.entry_date - timedelta(days=30)
    return ExampleRequest(query={"startDate": start_date, "endDate": workspace.entry_date})


def _build_chain_request(workspace: "Workspace") -> ExampleRequest:
    return _build_id_request(workspace.chain_id)


def _build_store_request(workspace: "Workspace") -> ExampleRequest:
    return _build_id_request(workspace.store_id)


def _build_plan_request(workspace: "Workspace") -> ExampleRequest:
    return _build_id_request(workspace.plan_id)


def _build_conversation_request(workspace: "Workspace") -> ExampleRequest:
    return _build_id_request(workspace.conversation_id)


REQUEST_BUILDERS: dict[str, Callable[["Workspace"], ExampleRequest]] = {
    "requestCode": lambda _: ExampleRequest(body={"email": generate_email()}),
    "verifyCode": _build_verification,
    "endSession": _build_new_user_request,
    "updateProfile": lambda _: ExampleRequest(body={"name": _generate_name()}),
    "requestDeletion": lambda w: _build_new_user_request(w, body={}),
    "cancelDeletion": _build_deletion_cancellation,
    "createOrganisation": _build_organisation,
    "leaveOrganisation": _build_only_member_request,
    "updateOrganisation": lambda w: _build_id_request(w.org_id, body={"name": _generate_name()}),
    "getMember": lambda w: _build_id_request(w.peer_uid),
    "updateMember": lambda w: _build_id_request(
        w.add_member(), body={"role": "chain_coordinator", "chainId": w.chain_id}
    ),
    "removeMember": lambda w: _build_id_request(w.add_member()),
    "createInvite": lambda _: ExampleRequest(body={"email": generate_email(), "role": "rep"}),
    "revokeInvite": lambda w: _build_id_request(w.create_record("createInvite")),
    "acceptInvite": _build_acceptance,
    "createChain": lambda _: ExampleRequest(body={"name": _generate_name()}),
    "getChain": _build_chain_request,
    "updateChain": lambda w: _build_id_request(
        w.create_record("createChain"), body={"name": _generate_name()}
    ),
    "createStore": lambda w: ExampleRequest(
        body={"chainId": w.chain_id, "name": _generate_name(), "externalCode": uuid4().hex[:12]}
    ),
    "getStore": _build_store_request,
    "updateStore": lambda w: _build_id_request(
        w.create_record("createStore"), body={"city": "York"}
    ),
    "createPlan": _build_plan,
    "getPlan": _build_plan_request,
    "updatePlan": lambda w: _build_id_request(w.create_record("createPlan"), body={"target": 2000}),
    "deletePlan": lambda w: _build_id_request(w.create_record("createPlan")),
    "changePlanStatus": lambda w: _build_id_request(
        w.create_record("createPlan"), body={"status": "active"}
    ),
    "listDailyTotals": _build_plan_request,
    "listStoreTotals": _build_plan_request,
    "listPlanEntries": _build_plan_request,
    "listStoreEntries": _build_store_request,
    "addEntry": _build_entry,
    "getEntry": _build_entry_request,
    "correctEntry": lambda w: _build_entry_request(w, body={"value": 4}),
    "voidEntry": _build_entry_request,
    "previewSalesImport": _build_sales_upload,
    "createSalesImport": _build_sales_upload,
    "listSalesImports": _build_plan_request,
    "getSalesTemplate": _build_plan_request,
    "undoSalesImport": _build_upload_undo,
    "previewStoreImport": _build_store_upload,
    "createStoreImport": _build_store_upload,
    "getStoreTemplate": _build_chain_request,
    "createTasks": _build_task,
    "getTask": lambda w: _build_id_request(w.create_task()),
    "updateTask": lambda w: _build_id_request(w.create_task(), body={"title": _generate_name()}),
    "changeTaskStatus": lambda w: _build_id_request(
        w.create_task(), body={"eventId": str(uuid4()), "status": "in_progress"}
    ),
    "createAttachment": lambda _: ExampleRequest(
        body={"id": str(uuid4()), "parentType": "task", "name": "proof.pdf", "data": PDF_BASE64}
    ),
    "getAttachment": lambda w: _build_id_request(w.create_record("createAttachment")),
    "openDirectConversation": lambda w: ExampleRequest(body={"memberUid": w.peer_uid}),
    "getConversation": _build_conversation_request,
    "listMessages": _build_conversation_request,
    "sendMessage": lambda w: _build_id_request(
        w.conversation_id, body={"id": str(uuid4()), "text": "Hi"}
    ),
    "markConversationRead": lambda w: _build_id_request(w.conversation_id, body={}),
    "getStatistics": _build_statistics_filter,
}
