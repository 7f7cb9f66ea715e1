from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from pacewell.attachments.models import ParentType
from pacewell.attachments.service import (
    claim_attachments,
    delete_unclaimed_attachments,
    get_attachments_by_id,
)
from pacewell.auth.caller import build_caller
from pacewell.clock import get_now
from pacewell.errors import RuleViolationError
from tests.support.attachment_factories import upload_attachment


@pytest.fixture
def attachment_id(employee):
    return UUID(upload_attachment(employee, parent_type="task"))


def claim_attachment(session, client, attachment_id, parent_type=ParentType.TASK):
    claim_attachments(session, build_caller(client.member), [attachment_id], parent_type, uuid4())


def run_cleanup(session, day_count):
    with time_machine.travel(get_now() + timedelta(days=day_count)):
        delete_unclaimed_attachments(session)


def test_upload_cannot_be_claimed_twice(session, employee, attachment_id):
    claim_attachment(session, employee, attachment_id)

    with pytest.raises(RuleViolationError):
        claim_attachment(session, employee, attachment_id)


def test_upload_cannot_be_claimed_by_another_member(session, manager, attachment_id):
    with pytest.raises(RuleViolationError):
        claim_attachment(session, manager, attachment_id)


def test_upload_cannot_be_claimed_for_another_parent_type(session, employee, attachment_id):
    with pytest.raises(RuleViolationError):
        claim_attachment(session, employee, attachment_id, ParentType.MESSAGE)


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_unclaimed_upload_is_kept_for_30_days(session, attachment_id, day_count, expected_count):
    run_cleanup(session, day_count)

    assert len(get_attachments_by_id(session, [attachment_id])) == expected_count


def test_cleanup_keeps_a_claimed_upload(session, employee, attachment_id):
    claim_attachment(session, employee, attachment_id)

    run_cleanup(session, 31)

    assert attachment_id in get_attachments_by_id(session, [attachment_id])
