from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.pagination import PageRequest
from tongban.projects.queries import list_projects
from tongban.projects.schemas import ProjectFilters
from tongban.search.schemas import SearchResults
from tongban.tasks.filters import TaskFilters, TaskSort
from tongban.tasks.queries import list_tasks

PROJECT_PAGE = PageRequest(limit=3)
TASK_PAGE = PageRequest(limit=10)


async def search_records(
    db_session: AsyncSession, user: Actor, query: str, today: date
) -> SearchResults:
    project_filters = ProjectFilters(query=query)
    task_filters = TaskFilters(query=query, sort=TaskSort.NEWEST)
    return SearchResults(
        projects=await list_projects(db_session, user, project_filters, PROJECT_PAGE, today),
        tasks=await list_tasks(db_session, user, task_filters, TASK_PAGE, today),
    )
