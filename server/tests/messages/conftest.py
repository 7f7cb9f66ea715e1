import pytest

from pacewell.members.models import Role
from tests.support.factories import create_member
from tests.support.message_factories import open_conversation
from tests.support.task_factories import create_task


@pytest.fixture
def direct_id(manager, employee):
    """The id of the conversation between `manager` and `employee`."""
    return open_conversation(manager, employee)


@pytest.fixture
def task(session, store, employee, manager):
    return create_task(session, store, employee.member, manager.member)


@pytest.fixture
def other_coordinator(sign_in, session, organisation, other_chain):
    return sign_in(create_member(session, organisation, Role.CHAIN_COORDINATOR, chain=other_chain))
