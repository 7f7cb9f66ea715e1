import pytest

from pacewell.members.models import Role
from tests.support.factories import create_member, create_organisation
from tests.support.team_factories import create_non_member


@pytest.fixture
def competitor(session, organisation, other_chain):
    """The `Member` record of the other chain's coordinator."""
    return create_member(session, organisation, Role.CHAIN_COORDINATOR, chain=other_chain)


@pytest.fixture
def foreign_manager(session):
    """The `Member` record of another organisation's manager."""
    return create_member(session, create_organisation(session, "Birch Labs"), Role.MANAGER)


@pytest.fixture
def second_manager(sign_in, session, organisation):
    return sign_in(create_member(session, organisation, Role.MANAGER))


@pytest.fixture
def newcomer(sign_in, session):
    """A signed-in user with no membership."""
    return sign_in(create_non_member(session))
