"""Assembles the application from the parts that an entry point hands in."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import sessionmaker

from pacewell.auth.code_store import CodeStore
from pacewell.config import Settings
from pacewell.database import create_database_engine
from pacewell.error_handlers import ERROR_RESPONSES, add_error_handlers
from pacewell.events.hub import EventHub
from pacewell.events.listener import listen_for_changes
from pacewell.jobs import create_scheduler
from pacewell.mail import Mailer
from pacewell.middleware.body_limit import BodyLimitMiddleware
from pacewell.routes import ROUTERS


def create_app(
    settings: Settings, mailer: Mailer, code_store: CodeStore, *, runs_jobs: bool = True
) -> FastAPI:
    engine = create_database_engine(settings)
    session_factory = sessionmaker(engine, expire_on_commit=False)
    event_hub = EventHub()

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(session_factory)
        scheduler.start(paused=not runs_jobs)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(listen_for_changes, settings.database_url, event_hub)
            yield
            task_group.cancel_scope.cancel()
        scheduler.shutdown()
        engine.dispose()

    app = FastAPI(
        title="Pacewell",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive pages load scripts from a third party.
        docs=None,
        redirect_slashes=False,
    )
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.code_store = code_store
    app.state.session_factory = session_factory
    app.state.upload_semaphore = anyio.Semaphore(settings.upload_concurrency)
    app.state.connection_semaphore = anyio.Semaphore(settings.database_pool_size)
    app.state.mail_semaphore = anyio.Semaphore(max(1, settings.database_pool_size // 3))
    app.state.event_hub = event_hub

    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
