"""Every feature's router."""

from fastapi import APIRouter

from pacewell import health
from pacewell.attachments.router import router as attachment_router
from pacewell.auth.router import router as auth_router
from pacewell.chains.chain_router import router as chain_router
from pacewell.chains.store_router import router as store_router
from pacewell.dashboard.router import router as dashboard_router
from pacewell.deletion.router import router as deletion_router
from pacewell.events.router import router as event_router
from pacewell.imports.router import router as import_router
from pacewell.invites.router import router as invite_router
from pacewell.members.contact_router import router as contact_router
from pacewell.members.member_router import router as member_router
from pacewell.members.profile_router import router as profile_router
from pacewell.messages.router import router as message_router
from pacewell.organisations.router import router as organisation_router
from pacewell.plans.router import router as plan_router
from pacewell.sales.router import router as sales_router
from pacewell.statistics.router import router as statistics_router
from pacewell.tasks.router import router as task_router

ROUTERS: list[APIRouter] = [
    health.router,
    auth_router,
    event_router,
    profile_router,
    deletion_router,
    contact_router,
    member_router,
    invite_router,
    organisation_router,
    chain_router,
    store_router,
    plan_router,
    sales_router,
    import_router,
    dashboard_router,
    statistics_router,
    task_router,
    attachment_router,
    message_router,
]
