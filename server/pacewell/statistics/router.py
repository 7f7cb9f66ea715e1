from typing import Annotated

from fastapi import APIRouter, Query

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.statistics.schemas import StatisticsFilter, StatisticsOut
from pacewell.statistics.service import read_statistics

router = APIRouter(tags=["statistics"])


@router.get("/statistics")
def get_statistics(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[StatisticsFilter, Query()]
) -> StatisticsOut:
    return read_statistics(session, caller, query)
