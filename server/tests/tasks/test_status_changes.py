from concurrent.futures import ThreadPoolExecutor
from datetime import date
from threading import Barrier
from uuid import uuid4

import pytest
import time_machine

from tests.support.api_client import get_error
from tests.support.attachment_factories import build_pdf, upload_attachment
from tests.support.task_factories import post_status


def get_event_values(client, task, field):
    return [event[field] for event in client.get(f"/tasks/{task.id}").json()["events"]]


def reject_and_restart(task, reviewer, assignee):
    post_status(reviewer, task, "rejected", reason="Blurred").raise_for_status()
    post_status(assignee, task, "in_progress").raise_for_status()


def test_submission_without_required_proof_is_refused(add_task, employee):
    task = add_task(status="in_progress", proof_required=True)

    assert get_error(post_status(employee, task, "submitted")) == (422, "proof_required")


def test_submission_keeps_its_note_and_proof(add_task, employee):
    task = add_task(status="in_progress", proof_required=True)
    attachment_id = upload_attachment(employee, data=build_pdf(716_800))

    response = post_status(employee, task, "submitted", note="Done", attachmentIds=[attachment_id])

    [event] = response.json()["events"]
    assert (event["status"], event["note"]) == ("submitted", "Done")
    assert [attachment["sizeBytes"] for attachment in event["attachments"]] == [716_800]


@pytest.mark.parametrize(("attachment_count", "expected_code"), [(5, 200), (6, 422)])
def test_submission_takes_at_most_five_attachments(
    add_task, employee, attachment_count, expected_code
):
    task = add_task(status="in_progress")
    attachment_ids = [upload_attachment(employee) for _ in range(attachment_count)]

    response = post_status(employee, task, "submitted", attachmentIds=attachment_ids)

    assert response.status_code == expected_code


def test_resubmission_cannot_reuse_earlier_proof(add_task, employee, rep):
    task = add_task(status="in_progress", proof_required=True)
    attachment_ids = [upload_attachment(employee)]
    post_status(employee, task, "submitted", attachmentIds=attachment_ids)
    reject_and_restart(task, rep, employee)

    response = post_status(employee, task, "submitted", attachmentIds=attachment_ids)

    assert get_error(response) == (422, "attachment_unavailable")


def test_proof_is_refused_on_other_transitions(add_task, employee):
    attachment_ids = [upload_attachment(employee)]

    response = post_status(employee, add_task(), "in_progress", attachmentIds=attachment_ids)

    assert get_error(response) == (422, "proof_not_expected")


@pytest.mark.parametrize("reason", [None, "", "  \n"])
def test_rejection_needs_a_reason(add_task, manager, reason):
    response = post_status(manager, add_task(status="submitted"), "rejected", reason=reason)

    assert get_error(response) == (422, "reason_required")


def test_rejection_reason_stays_while_the_task_is_redone(add_task, employee, rep):
    task = add_task(status="submitted")

    reject_and_restart(task, rep, employee)

    assert employee.get(f"/tasks/{task.id}").json()["rejectReason"] == "Blurred"


def test_resubmission_clears_the_rejection_reason(add_task, employee):
    task = add_task(status="in_progress", reject_reason="Blurred")

    assert post_status(employee, task, "submitted").json()["rejectReason"] is None


def test_history_names_who_made_each_transition(add_task, employee, manager):
    task = add_task(status="in_progress")

    post_status(employee, task, "submitted")
    post_status(manager, task, "approved")

    assert get_event_values(manager, task, "actorUid") == [employee.uid, manager.uid]


def test_stale_expected_status_is_a_conflict(add_task, rep):
    response = post_status(rep, add_task(status="submitted"), "cancelled", expectedStatus="new")

    assert get_error(response) == (409, "task_status_conflict")


def test_review_of_a_replaced_submission_is_a_conflict(add_task, employee, rep, manager):
    task = add_task(status="in_progress")
    first_submission_id = str(uuid4())
    post_status(employee, task, "submitted", eventId=first_submission_id)
    reject_and_restart(task, rep, employee)
    post_status(employee, task, "submitted")

    response = post_status(manager, task, "approved", expectedSubmissionId=first_submission_id)

    assert get_error(response) == (409, "task_status_conflict")


def test_only_one_of_two_simultaneous_reviewers_succeeds(add_task, manager, rep):
    barrier = Barrier(2)

    def review_task(task, reviewer, status):
        barrier.wait()
        return post_status(reviewer, task, status, reason="Why", expectedStatus="submitted")

    for _ in range(10):
        task = add_task(status="submitted")
        with ThreadPoolExecutor(2) as executor:
            responses = executor.map(
                review_task, [task, task], [manager, rep], ["approved", "rejected"]
            )

        assert sorted(response.status_code for response in responses) == [200, 409]
        assert len(get_event_values(manager, task, "id")) == 1


def test_replay_after_the_task_moved_on_has_no_second_effect(add_task, employee, manager):
    task = add_task(status="in_progress")
    fields = {
        "eventId": str(uuid4()),
        "expectedStatus": "in_progress",
        "attachmentIds": [upload_attachment(employee)],
    }
    post_status(employee, task, "submitted", **fields)
    post_status(manager, task, "approved")

    response = post_status(employee, task, "submitted", **fields)

    assert response.status_code == 200
    assert get_event_values(employee, task, "status") == ["submitted", "approved"]


def test_replay_after_the_task_left_the_senders_scope_succeeds_without_data(
    session, add_task, employee, rep
):
    task = add_task()
    event_id = str(uuid4())
    post_status(employee, task, "in_progress", eventId=event_id)
    task.assignee_uid = rep.member.id
    employee.member.store_ids = []
    session.commit()

    response = post_status(employee, task, "in_progress", eventId=event_id)

    assert (response.status_code, response.content) == (204, b"")


def test_event_id_of_another_write_is_refused(add_task, employee):
    event_id = str(uuid4())
    post_status(employee, add_task(), "in_progress", eventId=event_id)

    response = post_status(employee, add_task(), "in_progress", eventId=event_id)

    assert get_error(response) == (409, "id_reused")


def test_submission_date_is_in_the_organisations_time_zone(
    session, organisation, add_task, employee, sign_in
):
    organisation.time_zone = "Asia/Tashkent"
    task = add_task(status="in_progress")

    with time_machine.travel("2027-03-31T21:30Z"):
        post_status(sign_in(employee.member), task, "submitted")

    session.refresh(task)
    assert task.last_submitted_date == date(2027, 4, 1)
