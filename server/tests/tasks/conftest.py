from functools import partial

import pytest

from tests.support.task_factories import create_task


@pytest.fixture
def add_task(session, store, employee, rep):
    """Return a function that commits a task, by default from `rep` to `employee`."""
    return partial(create_task, session, store=store, assignee=employee.member, assigner=rep.member)
