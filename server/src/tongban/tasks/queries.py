"""Reads of tasks as API responses."""

from collections.abc import Collection
from datetime import date
from functools import cache, lru_cache
from uuid import UUID

from sqlalchemy import (
    ScalarSelect,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.accounts.models import User
from tongban.comments.models import Comment
from tongban.conditions import match_any_row
from tongban.errors import NotFoundError
from tongban.media.attachments import list_attachments, select_attachment_count
from tongban.media.models import Media
from tongban.pagination import (
    AnySelect,
    Page,
    PageRequest,
    RowValues,
    execute_paginated_statement,
    fetch_rows,
    paginate_statement,
)
from tongban.projects.models import Project, ProjectStatus
from tongban.tasks.access import IS_REQUESTED_TASK, get_allowed_actions
from tongban.tasks.assignees import select_assignee_eligibility
from tongban.tasks.filters import (
    FilterShape,
    TaskFilters,
    TaskSegment,
    build_conditions,
    build_filter_parameters,
    build_filter_shape,
    build_sort_keys,
)
from tongban.tasks.models import IS_TASK_OPEN, TODAY, Task, TaskStatus, build_overdue_condition
from tongban.tasks.schemas import TaskCounts, TaskResponse, TaskSummary
from tongban.tasks.visibility import build_task_visibility
from tongban.text_search import disable_plan_cache


def _select_user_name(user_id_column: SQLColumnExpression[UUID]) -> ScalarSelect[str]:
    return select(User.name).where(User.id == user_id_column).scalar_subquery()


IS_ASSIGNEE_ELIGIBLE = select_assignee_eligibility(Task.project_id)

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
    build_overdue_condition(TODAY).label("is_overdue"),
    Project.name.label("project_name"),
    Project.manager_id,
    Project.status.is_not_distinct_from(ProjectStatus.ARCHIVED).label("is_project_archived"),
    and_(Task.status == TaskStatus.DONE, ~IS_ASSIGNEE_ELIGIBLE).label("reassigns_on_reopen"),
    _select_user_name(Task.assignee_id).label("assignee_name"),
    select(func.count()).where(Comment.task_id == Task.id).label("comment_count"),
    select_attachment_count(Media.task_id, Task.id).label("attachment_count"),
).outerjoin_from(Task, Project, Project.id == Task.project_id)

DETAIL_STATEMENT = SUMMARY_STATEMENT.add_columns(
    Task.description,
    Task.assigner_id,
    Task.checklist,
    Task.created_at,
    Task.completed_at,
    _select_user_name(Task.creator_id).label("creator_name"),
).where(Task.id == bindparam("task_id"))

WRITTEN_TASKS_STATEMENT = SUMMARY_STATEMENT.where(IS_REQUESTED_TASK).order_by(Task.sequence_number)


async def list_tasks(
    db_session: AsyncSession,
    user: Actor,
    filters: TaskFilters,
    page_request: PageRequest,
    today: date,
) -> Page[TaskSummary]:
    shape = build_filter_shape(user, filters)
    if user.is_admin and shape.has_query and shape.covers_all_visible_tasks:
        await disable_plan_cache(db_session)
    parameters = build_filter_parameters(user, filters, today)
    rows, next_offset = await execute_paginated_statement(
        db_session, _select_page(shape), page_request, parameters
    )
    return Page(items=[_build_summary(user, row) for row in rows], next_offset=next_offset)


async def count_tasks(
    db_session: AsyncSession, user: Actor, filters: TaskFilters, today: date
) -> TaskCounts:
    statement = _select_counts(build_filter_shape(user, filters))
    (row,) = await fetch_rows(db_session, statement, build_filter_parameters(user, filters, today))
    return TaskCounts.model_validate(row)


def select_overdue_count(user: ActorPlaceholder) -> Select[int]:
    """Select the size of the Overdue segment of `user`, with the parameter `today`."""
    conditions = build_conditions(FilterShape(user, TaskSegment.OVERDUE))
    return select(func.count()).select_from(Task).where(*conditions)


async def get_task_response(
    db_session: AsyncSession, user: Actor, task_id: UUID, today: date
) -> TaskResponse:
    statement = _select_visible_detail(user.placeholder)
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
    parameters = {"task_ids": list(task_ids), "today": today}
    rows = await fetch_rows(db_session, WRITTEN_TASKS_STATEMENT, parameters)
    return [_build_summary(user, row) for row in rows]


@lru_cache
def _select_page(shape: FilterShape) -> AnySelect:
    """Select the page's ids first, so that only their rows are read and aggregated."""
    sort_keys = build_sort_keys(shape)
    ids = select(Task.id).where(*build_conditions(shape))
    page_ids = paginate_statement(ids.order_by(*sort_keys).correlate(None), Task.id)
    return SUMMARY_STATEMENT.where(match_any_row(Task.id, page_ids)).order_by(*sort_keys, Task.id)


@lru_cache
def _select_counts(shape: FilterShape) -> AnySelect:
    conditions_by_name = {
        **{status.value: Task.status == status for status in TaskStatus},
        "overdue": build_overdue_condition(TODAY),
        "due_today": IS_TASK_OPEN & (Task.due_date == TODAY),
        "due_later": IS_TASK_OPEN & (Task.due_date > TODAY),
        "no_due_date": IS_TASK_OPEN & Task.due_date.is_(None),
        "assigned_to_me": Task.assignee_id == shape.user.id,
        "assigned_to_others": Task.assignee_id != shape.user.id,
    }
    counts = [func.count().filter(value).label(name) for name, value in conditions_by_name.items()]
    return select(*counts).select_from(Task).where(*build_conditions(shape))


@cache
def _select_visible_detail(user: ActorPlaceholder) -> AnySelect:
    return DETAIL_STATEMENT.where(build_task_visibility(user))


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
    result = await db_session.execute(
        statement, user.build_parameters(task_id=task_id, today=today)
    )
    columns = result.mappings().one_or_none()
    if columns is None:
        raise NotFoundError(f"task_id={task_id} was not found")
    row = _add_allowed_actions(user, dict(columns))
    row["attachments"] = []
    if row["attachment_count"]:
        row["attachments"] = await list_attachments(db_session, Media.task_id, task_id)
    row["attachment_keys"] = [attachment.key for attachment in row["attachments"]]
    return TaskResponse.model_validate(row)
