from datetime import date, timedelta

import psycopg
import time_machine
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from dev.production_server import run_production_server
from pacewell.auth.cleanup import delete_expired_credentials
from pacewell.auth.models import AuthSession
from pacewell.auth.sessions import decode_session_id
from pacewell.clock import get_now
from pacewell.database import create_unpooled_engine
from pacewell.events.changes import CHANNEL
from pacewell.jobs import run_job
from tests.support.factories import create_chain, create_organisation
from tests.support.plan_factories import create_plan


def test_job_is_skipped_while_another_worker_runs_it(app):
    run_count = 0

    def start_second_run(_session):
        nonlocal run_count
        run_count += 1
        run_job(app.state.session_factory, start_second_run)

    run_job(app.state.session_factory, start_second_run)

    assert run_count == 1


def test_two_workers_close_an_expired_plan_once():
    with (
        create_temporary_database() as database_url,
        psycopg.connect(database_url, autocommit=True) as listener,
    ):
        with Session(create_unpooled_engine(database_url)) as session:
            chain = create_chain(session, create_organisation(session))
            create_plan(session, chain, start_date=date(2020, 3, 1), end_date=date(2020, 3, 31))
        listener.execute(f"LISTEN {CHANNEL}")

        with run_production_server(database_url, worker_count=2):
            notifications = list(listener.notifies(timeout=30, stop_after=1))
        notifications += listener.notifies(timeout=0.1)

    assert len(notifications) == 1


def test_cleanup_deletes_an_expired_session(session, settings, manager):
    session_id = decode_session_id(settings, manager.token)

    with time_machine.travel(get_now() + timedelta(days=31)):
        delete_expired_credentials(session)

    assert session.scalar(select(AuthSession).where(AuthSession.id == session_id)) is None
