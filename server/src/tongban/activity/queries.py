from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.activity.models import Activity
from tongban.activity.schemas import ActivityResponse
from tongban.pagination import Page, PageRequest, fetch_page
from tongban.projects.models import Project
from tongban.projects.visibility import build_project_visibility
from tongban.tasks.models import Task


async def list_activities(
    db_session: AsyncSession,
    user: Actor,
    parent_condition: ColumnElement[bool],
    page_request: PageRequest,
) -> Page[ActivityResponse]:
    """Return the entries that match `parent_condition`, newest first.

    A value that refers to a project has its name only if `user` can see that project.
    """

    def select_value(
        text_column: SQLColumnExpression[str | None], id_column: SQLColumnExpression[UUID | None]
    ) -> ColumnElement[str | None]:
        return func.coalesce(
            text_column,
            select(User.name).where(User.id == id_column).scalar_subquery(),
            select(Project.name)
            .where(Project.id == id_column, build_project_visibility(user))
            .scalar_subquery(),
        )

    statement = (
        select(
            Activity.id,
            Activity.kind,
            Activity.actor_id,
            select(User.name).where(User.id == Activity.actor_id).label("actor_name"),
            Activity.task_id,
            select(Task.title).where(Task.id == Activity.task_id).label("task_title"),
            Activity.field,
            select_value(Activity.old_text, Activity.old_record_id).label("old_value"),
            Activity.old_record_id,
            select_value(Activity.new_text, Activity.new_record_id).label("new_value"),
            Activity.new_record_id,
            Activity.at,
        )
        .where(parent_condition)
        .order_by(Activity.at.desc(), Activity.sequence_number.desc())
    )
    return await fetch_page(
        db_session,
        statement,
        page_request,
        id_column=Activity.id,
        build_item=ActivityResponse.model_validate,
    )
