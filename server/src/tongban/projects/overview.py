"""The data of a project's Overview tab."""

from datetime import date, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Date, Select, SQLColumnExpression, Text, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.accounts.schemas import UserSummary
from tongban.pagination import AnySelect, fetch_rows
from tongban.projects.access import get_visible_project
from tongban.projects.progress import build_burn_up, compute_forecast
from tongban.projects.schemas import MemberWorkload, ProjectOverview
from tongban.tasks.models import IS_TASK_OPEN, TODAY, Task, TaskStatus, build_overdue_condition


async def get_project_overview(
    db_session: AsyncSession, user: Actor, project_id: UUID, today: date
) -> ProjectOverview:
    project = await get_visible_project(db_session, user, project_id)
    parameters = {"project_id": project_id, "today": today, "timezone": user.timezone}
    assignee_rows = await fetch_rows(db_session, _select_counts_by_assignee(), parameters)
    created_counts, completed_counts = [
        dict((await db_session.execute(_select_counts_by_date(column), parameters)).all())
        for column in (Task.created_at, Task.completed_at)
    ]
    return ProjectOverview(
        todo_count=sum(row["todo_count"] for row in assignee_rows),
        doing_count=sum(row["doing_count"] for row in assignee_rows),
        done_count=sum(row["done_count"] for row in assignee_rows),
        overdue_count=sum(row["overdue_count"] for row in assignee_rows),
        burn_up=build_burn_up(created_counts, completed_counts, today),
        forecast=compute_forecast(created_counts, completed_counts, today, project.due_date),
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


@cache
def _select_counts_by_assignee() -> AnySelect:
    """Select a row of counts for each assignee, with the most open tasks first."""
    open_count = func.count().filter(IS_TASK_OPEN).label("open_count")
    status_counts = [
        func.count().filter(Task.status == status).label(f"{status}_count") for status in TaskStatus
    ]
    overdue_count = func.count().filter(build_overdue_condition(TODAY)).label("overdue_count")
    counts = (
        select(Task.assignee_id, open_count, overdue_count, *status_counts)
        .where(Task.project_id == bindparam("project_id"))
        .group_by(Task.assignee_id)
        .subquery()
    )
    return (
        select(User.id, User.name, User.active, counts)
        .join(counts, counts.c.assignee_id == User.id)
        .order_by(counts.c.open_count.desc(), User.name, User.id)
    )


@cache
def _select_counts_by_date(
    instant_column: SQLColumnExpression[datetime | None],
) -> Select[date, int]:
    """Count tasks by the date of `instant_column` in the company's timezone."""
    local_time = func.timezone(bindparam("timezone", type_=Text), instant_column)
    local_date = cast(local_time, Date).label("local_date")
    return (
        select(local_date, func.count())
        .where(Task.project_id == bindparam("project_id"), instant_column.is_not(None))
        .group_by(local_date)
    )
