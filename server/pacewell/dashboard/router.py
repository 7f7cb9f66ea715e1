from fastapi import APIRouter

from pacewell.auth.dependencies import CurrentCaller
from pacewell.dashboard.schemas import DashboardOut
from pacewell.dashboard.service import read_dashboard
from pacewell.database import DatabaseSession

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(session: DatabaseSession, caller: CurrentCaller) -> DashboardOut:
    return read_dashboard(session, caller)
