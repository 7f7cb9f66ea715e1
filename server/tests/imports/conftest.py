import pytest

from tests.support.factories import create_store
from tests.support.plan_factories import create_plan


@pytest.fixture(autouse=True)
def use_march_clock(march_clock):
    """Run every upload test on day 18 of `plan`."""


@pytest.fixture
def plan(session, chain):
    """A units plan for March 2027, in a chain with the store codes 0012, 12 and L7."""
    create_store(session, chain, name="Leeds", external_code="0012")
    create_store(session, chain, name="York", external_code="12")
    create_store(session, chain, name="Logroño", external_code="L7")
    return create_plan(session, chain)
