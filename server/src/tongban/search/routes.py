from typing import Annotated

from fastapi import APIRouter, Query

from tongban.dependencies import CompanyUser, CurrentTime, DatabaseSession
from tongban.schemas import SearchText
from tongban.search import service
from tongban.search.schemas import SearchResults

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    query: Annotated[SearchText, Query(min_length=1)],
    db_session: DatabaseSession,
    user: CompanyUser,
    now: CurrentTime,
) -> SearchResults:
    """Search the names of projects and the titles of tasks, archived and done ones included."""
    return await service.search_records(db_session, user, query, user.get_today(now))
