import pytest

from tests.support.plan_factories import create_plan


@pytest.fixture(autouse=True)
def use_march_clock(march_clock):
    """Run every sales test on day 18 of `plan`."""


@pytest.fixture
def plan(session, chain):
    return create_plan(session, chain)
