"""Reads of tasks as API responses."""

from collections.abc import Collection
from datetime import date
from functools import partial
from uuid import UUID

from sqlalchemy import (
    ScalarSelect,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    outerjoin,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.comments.models import Comment
from tongban.errors import NotFoundError
from tongban.media.attachments import build_attachment_count, list_attachments
from tongban.media.models import Media
from tongban.pagination import AnySelect, Page, PageRequest, RowValues, fetch_page, fetch_rows
from tongban.projects.models import Project, ProjectStatus
from tongban.tasks.access import build_visibility_condition, get_allowed_actions
from tongban.tasks.assignees import build_eligibility_condition
from tongban.tasks.filters import TaskFilters, TaskSegment, build_conditions, build_sort_keys
from tongban.tasks.models import IS_TASK_OPEN, Task, TaskStatus, build_overdue_condition
from tongban.tasks.schemas import TaskCounts, TaskResponse, TaskSummary


def _select_user_name(user_id_column: SQLColumnExpression[UUID]) -> ScalarSelect[str]:
    return select(User.name).where(User.id == user_id_column).scalar_subquery()


TASKS_WITH_PROJECTS = outerjoin(Task, Project, Project.id == Task.project_id)

IS_ASSIGNEE_ELIGIBLE = (
    select(build_eligibility_condition(Task.project_id))
    .where(User.id == Task.assignee_id)
    .correlate(Task)
    .scalar_subquery()
)

# Unlike joins, the subqueries run only for the rows that remain after LIMIT.
SUMMARY_STATEMENT = select(
    Task.id,
    Task.project_id,
    Task.title,
    Task.assignee_id,
    Task.assignee_read_at,
    Task.creator_id,
    Task.due_date,
    Task.priority,
    Task.status,
    Task.checklist_item_count,
    Task.checklist_done_count,
    Task.updated_at,
    Project.name.label("project_name"),
    Project.manager_id,
    Project.status.is_not_distinct_from(ProjectStatus.ARCHIVED).label("is_project_archived"),
    and_(Task.status == TaskStatus.DONE, ~IS_ASSIGNEE_ELIGIBLE).label("reassigns_on_reopen"),
    _select_user_name(Task.assignee_id).label("assignee_name"),
    select(func.count()).where(Comment.task_id == Task.id).label("comment_count"),
    build_attachment_count(Media.task_id, Task.id).label("attachment_count"),
).select_from(TASKS_WITH_PROJECTS)

DETAIL_STATEMENT = SUMMARY_STATEMENT.add_columns(
    build_overdue_condition(bindparam("today")).label("is_overdue"),
    Task.description,
    Task.assigner_id,
    Task.checklist,
    Task.created_at,
    Task.completed_at,
    _select_user_name(Task.creator_id).label("creator_name"),
).where(Task.id == bindparam("task_id"))


async def list_tasks(
    db_session: AsyncSession,
    user: Actor,
    filters: TaskFilters,
    page_request: PageRequest,
    today: date,
) -> Page[TaskSummary]:
    statement = (
        _select_summaries(today)
        .where(*build_conditions(user, filters, today))
        .order_by(*build_sort_keys(user, filters))
    )
    build_item = partial(_build_summary, user)
    return await fetch_page(
        db_session, statement, page_request, id_column=Task.id, build_item=build_item
    )


async def count_tasks(
    db_session: AsyncSession, user: Actor, filters: TaskFilters, today: date
) -> TaskCounts:
    conditions_by_name = {
        **{status.value: Task.status == status for status in TaskStatus},
        "overdue": build_overdue_condition(today),
        "due_today": IS_TASK_OPEN & (Task.due_date == today),
        "due_later": IS_TASK_OPEN & (Task.due_date > today),
        "no_due_date": IS_TASK_OPEN & Task.due_date.is_(None),
        "assigned_to_me": Task.assignee_id == user.id,
        "assigned_to_others": Task.assignee_id != user.id,
    }
    counts = [func.count().filter(value).label(name) for name, value in conditions_by_name.items()]
    statement = select(*counts).select_from(TASKS_WITH_PROJECTS)
    (row,) = await fetch_rows(db_session, statement.where(*build_conditions(user, filters, today)))
    return TaskCounts.model_validate(row)


def select_overdue_count(user: Actor, today: date) -> Select[int]:
    """Select the number of tasks in the Overdue segment of `user`."""
    conditions = build_conditions(user, TaskFilters(segment=TaskSegment.OVERDUE), today)
    return select(func.count()).select_from(TASKS_WITH_PROJECTS).where(*conditions)


async def get_task_response(
    db_session: AsyncSession, user: Actor, task_id: UUID, today: date
) -> TaskResponse:
    statement = DETAIL_STATEMENT.where(build_visibility_condition(user))
    return await _fetch_task_response(db_session, user, statement, task_id, today)


async def get_written_task(
    db_session: AsyncSession, user: Actor, task_id: UUID, today: date
) -> TaskResponse:
    """Return a task that `user` has just written, even if that write ended its visibility."""
    return await _fetch_task_response(db_session, user, DETAIL_STATEMENT, task_id, today)


async def list_written_tasks(
    db_session: AsyncSession, user: Actor, task_ids: Collection[UUID], today: date
) -> list[TaskSummary]:
    """Return the tasks that `user` has just written, in the order of their creation."""
    statement = _select_summaries(today).where(Task.id.in_(task_ids)).order_by(Task.sequence_number)
    return [_build_summary(user, row) for row in await fetch_rows(db_session, statement)]


def _select_summaries(today: date) -> AnySelect:
    return SUMMARY_STATEMENT.add_columns(build_overdue_condition(today).label("is_overdue"))


def _add_allowed_actions(user: Actor, row: RowValues) -> RowValues:
    row["allowed_actions"] = (
        []
        if row["is_project_archived"]
        else get_allowed_actions(user, row["creator_id"], row["assignee_id"], row["manager_id"])
    )
    return row


def _build_summary(user: Actor, row: RowValues) -> TaskSummary:
    return TaskSummary.model_validate(_add_allowed_actions(user, row))


async def _fetch_task_response(
    db_session: AsyncSession, user: Actor, statement: AnySelect, task_id: UUID, today: date
) -> TaskResponse:
    result = await db_session.execute(statement, {"task_id": task_id, "today": today})
    columns = result.mappings().one_or_none()
    if columns is None:
        raise NotFoundError(f"task_id={task_id} was not found")
    row = _add_allowed_actions(user, dict(columns))
    row["attachments"] = []
    if row["attachment_count"]:
        row["attachments"] = await list_attachments(db_session, Media.task_id, task_id)
    row["attachment_keys"] = [attachment.key for attachment in row["attachments"]]
    return TaskResponse.model_validate(row)
