"""The data of a project's Overview tab."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, SQLColumnExpression, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.accounts.schemas import UserSummary
from tongban.pagination import RowValues, fetch_rows
from tongban.projects.access import get_visible_project
from tongban.projects.progress import CountsByDate, build_burn_up, calculate_forecast
from tongban.projects.schemas import MemberWorkload, ProjectOverview
from tongban.tasks.models import IS_TASK_OPEN, Task, TaskStatus, build_overdue_condition


async def get_project_overview(
    db_session: AsyncSession, user: Actor, project_id: UUID, today: date
) -> ProjectOverview:
    project = await get_visible_project(db_session, user, project_id)
    assignee_rows = await _count_tasks_by_assignee(db_session, project_id, today)
    created_counts = await _count_tasks_by_date(db_session, user, project_id, Task.created_at)
    completed_counts = await _count_tasks_by_date(db_session, user, project_id, Task.completed_at)
    return ProjectOverview(
        todo_count=sum(row["todo_count"] for row in assignee_rows),
        doing_count=sum(row["doing_count"] for row in assignee_rows),
        done_count=sum(row["done_count"] for row in assignee_rows),
        overdue_count=sum(row["overdue_count"] for row in assignee_rows),
        burn_up=build_burn_up(created_counts, completed_counts, today),
        forecast=calculate_forecast(created_counts, completed_counts, today, project.due_date),
        workload=[
            MemberWorkload(
                user=UserSummary.model_validate(row),
                open_count=row["open_count"],
                overdue_count=row["overdue_count"],
            )
            for row in assignee_rows
            if row["open_count"]
        ],
    )


async def _count_tasks_by_assignee(
    db_session: AsyncSession, project_id: UUID, today: date
) -> list[RowValues]:
    """Return a row of counts for each assignee, with the most open tasks first."""
    open_count = func.count().filter(IS_TASK_OPEN).label("open_count")
    status_counts = [
        func.count().filter(Task.status == status).label(f"{status}_count") for status in TaskStatus
    ]
    overdue_count = func.count().filter(build_overdue_condition(today)).label("overdue_count")
    statement = (
        select(User.id, User.name, User.active, open_count, overdue_count, *status_counts)
        .join(Task, Task.assignee_id == User.id)
        .where(Task.project_id == project_id)
        .group_by(User.id)
        .order_by(open_count.desc(), User.name, User.id)
    )
    return await fetch_rows(db_session, statement)


async def _count_tasks_by_date(
    db_session: AsyncSession,
    user: Actor,
    project_id: UUID,
    instant_column: SQLColumnExpression[datetime | None],
) -> CountsByDate:
    """Count tasks by the date of `instant_column` in the company's timezone."""
    local_date = cast(func.timezone(user.timezone, instant_column), Date).label("local_date")
    rows = await db_session.execute(
        select(local_date, func.count())
        .where(Task.project_id == project_id, instant_column.is_not(None))
        .group_by(local_date)
    )
    return dict(rows.all())
