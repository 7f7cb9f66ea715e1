"""The request's transaction and its share of the connection pool."""

import threading
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from dev.loopback import LOOPBACK_HOST, find_free_port, wait_until
from pacewell.app import create_app
from pacewell.auth.code_store import PostgresCodeStore
from pacewell.chains.models import Chain
from pacewell.database import DatabaseSession, acquire_advisory_lock
from pacewell.dependencies import MailReservation, get_mailer
from pacewell.errors import MailUnavailableError
from pacewell.routes import ROUTERS
from tests.support.api_client import get_error
from tests.support.factories import generate_email


class StalledMailer:
    """Blocks every delivery until `release` is set, then fails it."""

    def __init__(self):
        self.release = threading.Event()

    def send_mail(self, mail):
        self.release.wait(30)
        raise MailUnavailableError


@pytest.fixture
def create_client(settings, mailer):
    """Return a function that gives a client of a new application with a pool of 3."""

    def create_small_pool_client(mailer=mailer, **overrides):
        small_settings = settings.model_copy(update={"database_pool_size": 3} | overrides)
        app = create_app(small_settings, mailer, PostgresCodeStore(), runs_jobs=False)
        return TestClient(app, raise_server_exceptions=False)

    return create_small_pool_client


def request_code(client, email):
    return client.post("/auth/code", json={"email": email})


def test_failed_commit_does_not_answer_200(create_client):
    with create_client() as client:

        @client.app.post("/orphan-chain")
        def add_orphan_chain(session: DatabaseSession):
            session.add(Chain(org_id=uuid4(), name="Violates a foreign key at commit"))

        assert get_error(client.post("/orphan-chain")) == (500, "server_error")


def test_more_clients_than_threads_and_connections_do_not_deadlock(create_client, manager):
    client_count = 100
    headers = {"Authorization": f"Bearer {manager.token}"}
    with create_client() as client, ThreadPoolExecutor(client_count) as executor:
        start_barrier = threading.Barrier(client_count)

        def list_chains(_index):
            start_barrier.wait()
            return client.get("/chains", headers=headers).status_code

        assert set(executor.map(list_chains, range(client_count))) == {200}


def test_lock_timeout_answers_503(create_client, session, monkeypatch):
    monkeypatch.setattr("pacewell.database.LOCK_TIMEOUT_MS", 50)
    email = generate_email()
    acquire_advisory_lock(session, f"sign-in:{email}")

    with create_client() as client:
        assert get_error(request_code(client, email)) == (503, "server_unavailable")


def test_exhausted_pool_answers_503(create_client, monkeypatch):
    monkeypatch.setattr("pacewell.database.RESERVATION_TIMEOUT_SECONDS", 0.05)

    with create_client() as client:
        for _ in range(3):
            client.portal.call(client.app.state.connection_semaphore.acquire)

        assert get_error(client.get("/health")) == (503, "server_unavailable")


def test_unreachable_database_answers_503(create_client):
    database_url = f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/pacewell"

    with create_client(database_url=database_url) as client:
        assert get_error(client.get("/health")) == (503, "server_unavailable")


def test_connection_lost_while_idle_is_replaced(create_client, session):
    with create_client() as client:
        with client.app.state.session_factory() as pooled_session:
            backend_pid = pooled_session.scalar(select(func.pg_backend_pid()))
        session.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

        assert client.get("/health").status_code == 200


def test_stalled_mail_server_leaves_connections_for_other_requests(create_client):
    mailer = StalledMailer()
    with create_client(mailer) as client, ThreadPoolExecutor(10) as executor:
        for _ in range(10):
            executor.submit(request_code, client, generate_email())
        wait_until(lambda: client.app.state.mail_semaphore.statistics().tasks_waiting == 9)

        status_code = client.get("/health").status_code
        mailer.release.set()

    assert status_code == 200


def test_mail_outage_does_not_use_up_the_hourly_codes(create_client):
    mailer = StalledMailer()
    mailer.release.set()
    email = generate_email()

    with create_client(mailer) as client:
        errors = {get_error(request_code(client, email)) for _ in range(6)}

    assert errors == {(503, "mail_unavailable")}


def test_every_route_that_sends_mail_has_a_mail_reservation():
    mail_routes = [
        route
        for router in ROUTERS
        for route in router.routes
        if isinstance(route, APIRoute)
        and any(dependency.call is get_mailer for dependency in route.dependant.dependencies)
    ]

    assert {MailReservation in route.dependencies for route in mail_routes} == {True}
