from datetime import timedelta

import time_machine
from sqlalchemy import select

from pacewell.auth.cleanup import delete_expired_credentials
from pacewell.auth.models import AuthSession
from pacewell.auth.sessions import decode_session_id
from pacewell.clock import get_now
from pacewell.jobs import run_job


def test_job_is_skipped_while_another_worker_runs_it(app):
    run_count = 0

    def start_second_run(_session):
        nonlocal run_count
        run_count += 1
        run_job(app.state.session_factory, start_second_run)

    run_job(app.state.session_factory, start_second_run)

    assert run_count == 1


def test_cleanup_deletes_an_expired_session(session, settings, manager):
    session_id = decode_session_id(settings, manager.token)

    with time_machine.travel(get_now() + timedelta(days=31)):
        delete_expired_credentials(session)

    assert session.scalar(select(AuthSession).where(AuthSession.id == session_id)) is None
