"""The records that the cases refer to: two competing chains, and another organisation."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from pacewell.clock import get_now, get_today
from pacewell.members.models import Role
from pacewell.plans.models import PlanStatus
from pacewell.tasks.models import TaskStatus
from tests.support.attachment_factories import upload_attachment
from tests.support.factories import create_chain, create_member, create_organisation, create_store
from tests.support.import_factories import HEADER, post_sales
from tests.support.message_factories import open_conversation, send_message
from tests.support.plan_factories import create_plan, post_entry
from tests.support.task_factories import create_task
from tests.support.team_factories import create_invite, create_non_member

TODAY = get_today("UTC")


@dataclass(frozen=True)
class ChainFixture:
    """A chain, with its supplier's staff. Every record of the chain has its name in its text."""

    actors: dict[str, Any]
    ids: dict[str, str]


@dataclass(frozen=True)
class Workspace:
    """`actors` has a client for each field of `Outcomes`. The three id maps have the same keys."""

    actors: dict[str, Any]
    ids: dict[str, str]
    other_chain_ids: dict[str, str]
    other_organisation_ids: dict[str, str]


def create_workspace(client, session, sign_in):
    alder, birch = (_create_supplier(session, sign_in, name) for name in ("Alder", "Birch"))
    own = _create_chain_fixture(session, sign_in, alder, "North")
    other_chain = _create_chain_fixture(session, sign_in, alder, "South")
    other_organisation = _create_chain_fixture(session, sign_in, birch, "East")
    actors = {
        **own.actors,
        **_create_inactive_managers(session, sign_in, alder["manager"].member.organisation),
        "other_chain": other_chain.actors["coordinator"],
        "other_organisation": other_organisation.actors["manager"],
        "no_token": client,
    }
    return Workspace(actors, own.ids, other_chain.ids, other_organisation.ids)


def _create_supplier(session, sign_in, name):
    organisation = create_organisation(session, name)
    manager, rep = (
        sign_in(create_member(session, organisation, role, name=f"{name} {role}"))
        for role in (Role.MANAGER, Role.REP)
    )
    return {"manager": manager, "rep": rep}


def _create_inactive_managers(session, sign_in, organisation):
    removed, leaving = (create_member(session, organisation, Role.MANAGER) for _ in range(2))
    removed.active = False
    leaving.user.deletion_requested_at = get_now()
    return {"removed_manager": sign_in(removed), "deletion_pending": sign_in(leaving)}


def _create_chain_fixture(session, sign_in, supplier, chain_name):
    manager, rep = supplier["manager"], supplier["rep"]
    organisation = manager.member.organisation
    name = f"{organisation.name} {chain_name}"
    chain = create_chain(session, organisation, name)
    store = create_store(session, chain, name, external_code="12")
    coordinator, employee = (
        sign_in(create_member(session, organisation, role, chain, stores, name))
        for role, stores in ((Role.CHAIN_COORDINATOR, []), (Role.STORE_EMPLOYEE, [store]))
    )
    invitee = sign_in(create_non_member(session))
    invite_fields = {"role": Role.STORE_EMPLOYEE, "chain": chain, "stores": [store]}
    invite = create_invite(session, manager.member, invitee.member.user.email, **invite_fields)

    ids = {
        "organisation": organisation.id,
        "rep": rep.uid,
        "chain": chain.id,
        "store": store.id,
        "coordinator": coordinator.uid,
        "employee": employee.uid,
        "invite": invite.id,
        **_create_plans(session, manager, chain, store),
        **_create_tasks(session, manager, employee, store),
        **_create_conversation(manager, coordinator, name),
    }
    actors = {"coordinator": coordinator, "employee": employee, "no_membership": invitee}
    return ChainFixture(supplier | actors, {key: str(value) for key, value in ids.items()})


def _create_plans(session, manager, chain, store):
    fields = {
        "product": chain.name,
        "start_date": TODAY - timedelta(days=10),
        "end_date": TODAY + timedelta(days=10),
    }
    plan = create_plan(session, chain, **fields)
    upload = post_sales(manager, plan, f"{HEADER}12,{plan.start_date},5\n").json()["upload"]
    return {
        "plan": plan.id,
        "upload": upload["id"],
        "draft": create_plan(session, chain, status=PlanStatus.DRAFT, **fields).id,
        "entry": post_entry(manager, plan, store, 5, str(TODAY)).raise_for_status().json()["id"],
    }


def _create_tasks(session, manager, employee, store):
    fields = {"title": store.name, "due_date": TODAY, "status": TaskStatus.IN_PROGRESS}
    task, submitted_task = (
        create_task(session, store, employee.member, manager.member, **fields) for _ in range(2)
    )
    proof_id = upload_attachment(employee)
    submission = {"status": "submitted", "attachmentIds": [proof_id]}
    employee.post(f"/tasks/{submitted_task.id}/status", json=submission).raise_for_status()
    send_message(employee, task.id, store.name)
    return {
        "task": task.id,
        "submitted_task": submitted_task.id,
        "proof": proof_id,
        "employees_proof_upload": upload_attachment(employee),
        "employees_message_upload": upload_attachment(employee, parent_type="message"),
    }


def _create_conversation(manager, coordinator, text):
    conversation_id = open_conversation(manager, coordinator)
    file_id = upload_attachment(coordinator, parent_type="message")
    send_message(coordinator, conversation_id, text, attachmentIds=[file_id])
    return {"conversation": conversation_id, "message_file": file_id}
