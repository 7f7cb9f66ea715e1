"""Fixtures. Tests commit real transactions to one temporary database.

Each test works in an organisation of its own, so none needs the tables emptied.
"""

from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev.app import build_dev_settings
from dev.databases import create_temporary_database
from dev.production_server import run_production_server
from dev.stand_ins import LoggingMailer
from pacewell.app import create_app
from pacewell.auth.code_store import PostgresCodeStore
from pacewell.members.models import Role
from tests.support.api_client import ApiClient
from tests.support.factories import create_chain, create_member, create_organisation, create_store

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return build_dev_settings(database_url).model_copy(update={"sign_in_hourly_limit_per_email": 5})


@pytest.fixture(scope="session")
def mailer():
    return LoggingMailer()


@pytest.fixture(scope="session")
def app(settings, mailer):
    return create_app(settings, mailer, PostgresCodeStore(), runs_jobs=False)


@pytest.fixture(scope="session")
def client(app):
    """A client with no token."""
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def session(app):
    with app.state.session_factory() as database_session:
        yield database_session


@pytest.fixture
def organisation(session):
    return create_organisation(session)


@pytest.fixture
def chain(session, organisation):
    return create_chain(session, organisation, name="North Line")


@pytest.fixture
def other_chain(session, organisation):
    return create_chain(session, organisation, name="Green Cross")


@pytest.fixture
def store(session, chain):
    return create_store(session, chain, name="Store 12")


@pytest.fixture
def sign_in(client, session, settings):
    """Return a function that gives a signed-in `ApiClient` for a member."""
    return lambda member: ApiClient(client, session, settings, member)


@pytest.fixture
def manager(sign_in, session, organisation):
    return sign_in(create_member(session, organisation, Role.MANAGER))


@pytest.fixture
def rep(sign_in, session, organisation):
    return sign_in(create_member(session, organisation, Role.REP))


@pytest.fixture
def coordinator(sign_in, session, organisation, chain):
    return sign_in(create_member(session, organisation, Role.CHAIN_COORDINATOR, chain=chain))


@pytest.fixture
def employee(sign_in, session, organisation, chain, store):
    member = create_member(session, organisation, Role.STORE_EMPLOYEE, chain=chain, stores=[store])
    return sign_in(member)


@pytest.fixture(scope="session")
def server(database_url):
    """The production entry point, as a process that serves TLS."""
    with run_production_server(database_url) as production_server:
        yield production_server


@pytest.fixture(scope="session")
def second_server(database_url):
    """Another process of the same deployment."""
    with run_production_server(database_url) as production_server:
        yield production_server


@pytest.fixture
def march_clock(time_machine):
    """Move to 18 March 2027, day 18 of a `create_plan` plan. Request it before any sign-in."""
    time_machine.move_to(datetime(2027, 3, 18, 12, tzinfo=UTC))
    return time_machine
