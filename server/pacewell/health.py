from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pacewell.database import DatabaseSession
from pacewell.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthOut(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthOut:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    return HealthOut(status="ok")
