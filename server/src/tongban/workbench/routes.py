from fastapi import APIRouter

from tongban.dependencies import CompanyUser, CurrentTime, DatabaseSession
from tongban.workbench import service
from tongban.workbench.schemas import Workbench

router = APIRouter(tags=["workbench"])


@router.get("/workbench")
async def get_workbench(
    db_session: DatabaseSession, user: CompanyUser, now: CurrentTime
) -> Workbench:
    return await service.get_workbench(db_session, user, now)
