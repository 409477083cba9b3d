"""The query parameters of task lists, and their translation to SQL."""

from datetime import date, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func, or_
from sqlalchemy.dialects.postgresql import array

from tongban.accounts.actor import Actor
from tongban.projects.models import Project, ProjectStatus
from tongban.schemas import RequestModel, SearchText
from tongban.tasks.access import build_visibility_condition
from tongban.tasks.models import Task, TaskPriority, TaskStatus, build_overdue_condition
from tongban.text_search import match_substring

TRIGRAM_LENGTH = 3


class TaskSegment(StrEnum):
    MINE = "mine"
    ASSIGNED_BY_ME = "assignedByMe"
    OVERDUE = "overdue"


class DueFilter(StrEnum):
    OVERDUE = "overdue"
    TODAY = "today"
    NEXT_7_DAYS = "next7Days"
    NONE = "none"


class TaskSort(StrEnum):
    DUE_DATE = "dueDate"
    PRIORITY = "priority"
    NEWEST = "newest"


class TaskFilters(RequestModel):
    segment: TaskSegment | None = None
    project_id: UUID | None = None
    status: list[TaskStatus] = Field(default_factory=list)
    assignee_id: UUID | None = None
    priority: TaskPriority | None = None
    due: DueFilter | None = None
    query: SearchText = ""
    sort: TaskSort = TaskSort.DUE_DATE


PRIORITY_RANK = case({TaskPriority.HIGH: 0, TaskPriority.NORMAL: 1}, value=Task.priority, else_=2)

# In PostgreSQL, NULL is first in descending order and last in ascending order. Open tasks thus
# precede done ones, and tasks without a due date follow those with one.
SORT_KEYS: dict[TaskSort, list[SQLColumnExpression[Any]]] = {
    TaskSort.DUE_DATE: [
        Task.completed_at.desc(),
        Task.due_date,
        PRIORITY_RANK,
        Task.sequence_number,
    ],
    TaskSort.PRIORITY: [
        Task.status == TaskStatus.DONE,
        PRIORITY_RANK,
        Task.due_date,
        Task.sequence_number,
    ],
    TaskSort.NEWEST: [Task.sequence_number.desc()],
}


def build_sort_keys(user: Actor, filters: TaskFilters) -> list[SQLColumnExpression[Any]]:
    if filters.segment == TaskSegment.OVERDUE:
        return [Task.assignee_id != user.id, *SORT_KEYS[filters.sort]]
    return SORT_KEYS[filters.sort]


def build_conditions(user: Actor, filters: TaskFilters, today: date) -> list[ColumnElement[bool]]:
    """Return the conditions on `Task`, outer-joined to `Project`, including visibility."""
    conditions = [build_visibility_condition(user)]
    if filters.segment:
        conditions.append(_build_segment_condition(user, filters.segment, today))
        conditions.append(Project.status.is_distinct_from(ProjectStatus.ARCHIVED))
    if filters.project_id:
        conditions.append(Task.project_id == filters.project_id)
    if filters.status:
        conditions.append(Task.status.in_(set(filters.status)))
    if filters.assignee_id:
        conditions.append(Task.assignee_id == filters.assignee_id)
    if filters.priority:
        conditions.append(Task.priority == filters.priority)
    if filters.due:
        conditions.append(_build_due_condition(filters.due, today))
    if filters.query:
        conditions.append(_build_search_condition(user, filters))
    return conditions


def _build_segment_condition(user: Actor, segment: TaskSegment, today: date) -> ColumnElement[bool]:
    is_assignee = Task.assignee_id == user.id
    if segment == TaskSegment.MINE:
        return is_assignee
    is_assigner = or_(Task.creator_id == user.id, Task.assigner_id == user.id)
    if segment == TaskSegment.ASSIGNED_BY_ME:
        return and_(is_assigner, ~is_assignee)
    return and_(or_(is_assignee, is_assigner), build_overdue_condition(today))


def _build_due_condition(due: DueFilter, today: date) -> ColumnElement[bool]:
    match due:
        case DueFilter.OVERDUE:
            return build_overdue_condition(today)
        case DueFilter.TODAY:
            return Task.due_date == today
        case DueFilter.NEXT_7_DAYS:
            return Task.due_date.between(today, today + timedelta(days=6))
        case DueFilter.NONE:
            return Task.due_date.is_(None)


def _build_search_condition(user: Actor, filters: TaskFilters) -> ColumnElement[bool]:
    has_substring = match_substring(Task.title, filters.query)
    is_company_wide = user.is_admin and not (filters.project_id or filters.segment)
    if len(filters.query) >= TRIGRAM_LENGTH or not is_company_wide:
        return has_substring
    # Implied by `has_substring`, but can use the index `ix_tasks_title_short_ngrams`.
    title_ngrams = func.extract_short_ngrams(Task.title)
    return and_(has_substring, title_ngrams.bool_op("@>")(array([func.lower(filters.query)])))
