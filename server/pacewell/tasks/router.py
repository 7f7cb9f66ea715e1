from fastapi import APIRouter

import pacewell.tasks.scope  # noqa: F401 - registers the models until the routes use them

router = APIRouter(prefix="/tasks", tags=["tasks"])
