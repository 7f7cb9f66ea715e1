from datetime import date, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select, text

from pacewell.clock import get_now
from pacewell.deletion.erasure import erase_due_users
from pacewell.deletion.service import cancel_deletion
from pacewell.errors import UnauthorizedError
from pacewell.jobs import JOBS, run_job
from pacewell.members.models import Member, User
from tests.support.api_client import get_item_values
from tests.support.attachment_factories import upload_attachment
from tests.support.message_factories import open_conversation, send_message
from tests.support.plan_factories import add_entry, create_plan, fetch_plan
from tests.support.team_factories import create_invite


@pytest.fixture
def run_erasure(app):
    """Return a function that runs the job `days` from now."""

    def run(days):
        with time_machine.travel(get_now() + timedelta(days=days)):
            run_job(app.state.session_factory, erase_due_users)

    return run


@pytest.fixture
def plan(session, chain):
    return create_plan(session, chain, close_date=date(2099, 1, 1))


def create_business_records(author, colleague, plan, store):
    """Have `author` add a sales entry, assign a task and send a message with a file."""
    add_entry(author, plan, store, 300)
    task = {"title": "Count stock", "type": "stock_check", "dueDate": "2099-01-01"}
    assignment = {"storeIds": [str(store.id)], "assigneeUid": colleague.uid}
    author.post("/tasks", json=task | assignment).raise_for_status()
    file_id = upload_attachment(author, parent_type="message")
    send_message(author, open_conversation(author, colleague), attachmentIds=[file_id])


def read_display_name(session, member):
    return session.scalar(select(User.display_name).join(Member).where(Member.id == member.id))


def find_tables_containing(session, value):
    """Search the text of every column of every table for `value`."""
    tables = session.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
    query = 'SELECT 1 FROM "{}" AS record WHERE strpos(lower(record::text), lower(:value)) > 0'
    return {
        table
        for table in tables.all()
        if session.scalar(text(query.format(table)), {"value": value})
    }


def test_job_is_scheduled():
    assert erase_due_users in JOBS


def test_nothing_is_erased_before_day_28(session, run_erasure, rep):
    rep.post("/me/deletion")

    run_erasure(days=27.9)

    assert read_display_name(session, rep.member) == "Sam Ellis"


@pytest.mark.parametrize("days", [28, 45], ids=["on_time", "after_missed_runs"])
def test_user_is_erased_from_day_28(session, run_erasure, rep, days):
    rep.post("/me/deletion")

    run_erasure(days)

    assert read_display_name(session, rep.member) == "Former member"


def test_erased_member_leaves_the_team(run_erasure, manager, rep):
    rep.post("/me/deletion")

    run_erasure(days=28)

    assert get_item_values(manager.get("/members"), "uid") == [manager.uid]


def test_no_column_keeps_the_name_address_or_phone(
    session, client, run_erasure, manager, rep, store, plan
):
    email = rep.member.user.email
    details = {"name": f"Noor {uuid4().hex}", "phone": "+44 113 496 0917"}
    rep.patch("/me", json=details).raise_for_status()
    create_business_records(rep, manager, plan, store)
    create_invite(session, manager.member, email)
    client.post("/auth/code", json={"email": email})
    rep.post("/me/deletion")
    assert find_tables_containing(session, email) == {"users", "invites", "sign_in_codes"}

    run_erasure(days=28)

    for value in (email, *details.values()):
        assert find_tables_containing(session, value) == set()


def test_plan_totals_are_unchanged(run_erasure, manager, rep, store, plan):
    add_entry(rep, plan, store, 300)
    rep.post("/me/deletion")

    run_erasure(days=28)

    assert fetch_plan(manager, plan)["actual"] == 300
    assert get_item_values(manager.get(f"/plans/{plan.id}/store-totals"), "actual") == [300]


def test_business_records_read_as_former_member(run_erasure, manager, rep, store, plan):
    create_business_records(rep, manager, plan, store)
    rep.post("/me/deletion")

    run_erasure(days=28)

    assert [
        *get_item_values(manager.get(f"/plans/{plan.id}/entries"), "authorName"),
        *get_item_values(manager.get("/tasks"), "assignerName"),
        *get_item_values(manager.get("/conversations"), "title"),
    ] == ["Former member"] * 3


def test_erased_address_signs_in_as_a_new_user(client, mailer, run_erasure, rep):
    email = rep.member.user.email
    rep.post("/me/deletion")
    run_erasure(days=28)

    client.post("/auth/code", json={"email": email})
    verification = {"email": email, "code": mailer.find_latest_code(email)}
    profile = client.post("/auth/verify", json=verification).json()["profile"]

    assert (profile["name"], profile["membership"]) == (None, None)


def test_user_who_cancelled_is_not_erased(session, sign_in, run_erasure, rep):
    rep.post("/me/deletion")
    sign_in(rep.member).delete("/me/deletion")

    run_erasure(days=28)

    assert read_display_name(session, rep.member) == "Sam Ellis"


def test_user_whose_cancellation_is_uncommitted_is_not_erased(session, run_erasure, rep):
    rep.post("/me/deletion")
    cancel_deletion(session, rep.member.user, rep.member)

    run_erasure(days=28)
    session.commit()

    assert read_display_name(session, rep.member) == "Sam Ellis"


def test_cancellation_that_loses_to_the_job_is_refused(session, run_erasure, rep):
    rep.post("/me/deletion")
    stale_user = rep.member.user

    run_erasure(days=28)

    with pytest.raises(UnauthorizedError):
        cancel_deletion(session, stale_user, rep.member)
