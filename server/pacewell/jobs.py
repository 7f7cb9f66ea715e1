"""Scheduled jobs. Each one is idempotent and processes everything that is due, so a missed run
catches up."""

from collections.abc import Callable

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import func, select
from sqlalchemy.orm import Session, sessionmaker

from pacewell.attachments.service import delete_unclaimed_attachments
from pacewell.auth.cleanup import delete_expired_credentials
from pacewell.clock import get_now
from pacewell.deletion.erasure import erase_due_users
from pacewell.plans.closing import close_expired_plans

JOB_INTERVAL_MINUTES = 15

Job = Callable[[Session], None]

JOBS: list[Job] = [
    delete_expired_credentials,
    close_expired_plans,
    erase_due_users,
    delete_unclaimed_attachments,
]


def run_job(session_factory: sessionmaker[Session], job: Job) -> None:
    """Run `job` in one transaction, unless another worker is running it."""
    lock_key = func.hashtextextended(f"job:{job.__name__}", 0)
    with session_factory.begin() as session:
        if session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            job(session)


def create_scheduler(session_factory: sessionmaker[Session]) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone="UTC",
        executors={"default": {"type": "threadpool", "max_workers": 1}},
        job_defaults={"misfire_grace_time": None},
    )
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=[session_factory, job],
            name=job.__name__,
            minutes=JOB_INTERVAL_MINUTES,
            next_run_time=get_now(),
        )
    return scheduler
