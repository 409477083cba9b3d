"""The query parameters of task lists, and their translation to SQL."""

from datetime import date
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    literal_column,
    or_,
    select,
    union_all,
)

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.conditions import build_literal, match_any_row
from tongban.projects.models import IS_NOT_ARCHIVED, Project
from tongban.schemas import RequestModel, SearchText
from tongban.tasks.models import (
    PRIORITY_ORDER_SQL,
    TODAY,
    Task,
    TaskPriority,
    TaskStatus,
    build_overdue_condition,
)
from tongban.tasks.visibility import build_member_scopes, build_task_visibility
from tongban.text_search import SEARCH_PATTERN, SEARCH_TEXT, build_search_parameters, match_ngrams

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
    status: list[TaskStatus] = Field(default=[])
    assignee_id: UUID | None = None
    priority: TaskPriority | None = None
    due: DueFilter | None = None
    query: SearchText = ""
    sort: TaskSort = TaskSort.DUE_DATE


class FilterShape(NamedTuple):
    """The part of `TaskFilters` that determines the SQL text. The rest are parameters."""

    user: ActorPlaceholder
    segment: TaskSegment | None = None
    statuses: frozenset[TaskStatus] = frozenset()
    priority: TaskPriority | None = None
    due: DueFilter | None = None
    sort: TaskSort = TaskSort.DUE_DATE
    has_project: bool = False
    has_assignee: bool = False
    has_query: bool = False
    has_trigram: bool = False

    @property
    def covers_all_visible_tasks(self) -> bool:
        return not (self.segment or self.has_project or self.has_assignee)


# A subquery, because for a join PostgreSQL may hash every project of the company.
IS_OUTSIDE_ARCHIVED_PROJECT = (
    select(IS_NOT_ARCHIVED)
    .where(Project.id == Task.project_id)
    .correlate(Task)
    .scalar_subquery()
    .is_not(False)
)

# Unlike LIKE, this avoids the title indexes, whose cost grows with the company. The subquery
# converts the text once, instead of for each row.
CONTAINS_SEARCH_TEXT = (
    func.strpos(Task.search_title, select(func.lower(SEARCH_TEXT)).scalar_subquery()) != 0
)

PRIORITY_RANK = func.array_position(literal_column(PRIORITY_ORDER_SQL), Task.priority)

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


def build_filter_shape(user: Actor, filters: TaskFilters) -> FilterShape:
    return FilterShape(
        user.placeholder,
        filters.segment,
        frozenset(filters.status),
        filters.priority,
        filters.due,
        filters.sort,
        has_project=filters.project_id is not None,
        has_assignee=filters.assignee_id is not None,
        has_query=bool(filters.query),
        has_trigram=len(filters.query) >= TRIGRAM_LENGTH,
    )


def build_filter_parameters(user: Actor, filters: TaskFilters, today: date) -> dict[str, object]:
    return user.build_parameters(
        project_id=filters.project_id,
        assignee_id=filters.assignee_id,
        today=today,
        **build_search_parameters(filters.query),
    )


def build_sort_keys(shape: FilterShape) -> list[SQLColumnExpression[Any]]:
    if shape.segment:
        # Own tasks come first in Overdue. In the other segments this key is constant, and keeps
        # PostgreSQL from scanning the whole company in sort order for one user's tasks.
        return [Task.assignee_id != shape.user.id, *SORT_KEYS[shape.sort]]
    return SORT_KEYS[shape.sort]


def build_conditions(shape: FilterShape) -> list[ColumnElement[bool]]:
    """Return the conditions on `Task`, including visibility."""
    conditions = [build_task_visibility(shape.user)]
    if shape.segment:
        conditions.append(_build_segment_condition(shape.user, shape.segment))
        conditions.append(IS_OUTSIDE_ARCHIVED_PROJECT)
    if shape.has_project:
        conditions.append(Task.project_id == bindparam("project_id"))
    if shape.statuses:
        conditions.append(Task.status.in_([build_literal(status) for status in shape.statuses]))
    if shape.has_assignee:
        conditions.append(Task.assignee_id == bindparam("assignee_id"))
    if shape.priority:
        conditions.append(Task.priority == shape.priority)
    if shape.due:
        conditions.append(_build_due_condition(shape.due))
    if shape.has_query:
        conditions.append(_build_search_condition(shape))
    return conditions


def _build_segment_condition(user: ActorPlaceholder, segment: TaskSegment) -> ColumnElement[bool]:
    is_assignee = Task.assignee_id == user.id
    if segment == TaskSegment.MINE:
        return is_assignee
    is_assigner = or_(Task.creator_id == user.id, Task.assigner_id == user.id)
    if segment == TaskSegment.ASSIGNED_BY_ME:
        return and_(is_assigner, ~is_assignee)
    return and_(or_(is_assignee, is_assigner), build_overdue_condition(TODAY))


def _build_due_condition(due: DueFilter) -> ColumnElement[bool]:
    match due:
        case DueFilter.OVERDUE:
            return build_overdue_condition(TODAY)
        case DueFilter.TODAY:
            return Task.due_date == TODAY
        case DueFilter.NEXT_7_DAYS:
            return Task.due_date.between(TODAY, TODAY + 6)
        case DueFilter.NONE:
            return Task.due_date.is_(None)


def _build_search_condition(shape: FilterShape) -> ColumnElement[bool]:
    if not shape.covers_all_visible_tasks:
        return CONTAINS_SEARCH_TEXT
    if not shape.user.is_admin:
        # Without an OR, a member's projects are searched in `ix_tasks_project_listing` alone.
        matching_ids = [
            select(Task.id).where(scope, CONTAINS_SEARCH_TEXT).correlate(None)
            for scope in build_member_scopes(shape.user)
        ]
        return match_any_row(Task.id, union_all(*matching_ids))
    if shape.has_trigram:
        return Task.search_title.like(func.lower(SEARCH_PATTERN))
    # The first condition only saves extracting n-grams from each scanned row. As a LIKE, it would
    # count the text's frequency twice, and could start a scan of the whole trigram index.
    return and_(CONTAINS_SEARCH_TEXT, match_ngrams(Task.title))
