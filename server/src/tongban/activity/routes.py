from uuid import UUID

from fastapi import APIRouter

from tongban.activity.models import Activity
from tongban.activity.queries import list_activities
from tongban.activity.schemas import ActivityResponse
from tongban.dependencies import CompanyUser, DatabaseSession
from tongban.pagination import Page, Pagination
from tongban.projects.access import get_visible_project
from tongban.tasks.access import get_visible_task

router = APIRouter(tags=["activity"])


@router.get("/projects/{project_id}/activity")
async def list_project_activity(
    project_id: UUID, page_request: Pagination, db_session: DatabaseSession, user: CompanyUser
) -> Page[ActivityResponse]:
    """List the changes to a project and to its tasks, newest first."""
    project = await get_visible_project(db_session, user, project_id)
    return await list_activities(db_session, user, Activity.project_id == project.id, page_request)


@router.get("/tasks/{task_id}/activity")
async def list_task_activity(
    task_id: UUID, page_request: Pagination, db_session: DatabaseSession, user: CompanyUser
) -> Page[ActivityResponse]:
    task = await get_visible_task(db_session, user, task_id)
    return await list_activities(db_session, user, Activity.task_id == task.id, page_request)
