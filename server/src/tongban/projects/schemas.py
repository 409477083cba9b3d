from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tongban.accounts.schemas import UserSummary
from tongban.projects.models import MAX_MEMBER_COUNT, ProjectStatus
from tongban.schemas import (
    OMITTED,
    BoundedDate,
    Description,
    Name,
    RequestModel,
    ResponseModel,
    SearchText,
)

MAX_SHIFT_DAYS = 3650

MemberIds = Annotated[list[UUID], Field(max_length=MAX_MEMBER_COUNT)]


class ProjectSort(StrEnum):
    RECENT = "recent"
    DUE_DATE = "dueDate"
    NAME = "name"


class ProjectAction(StrEnum):
    EDIT = "edit"
    MANAGE_MEMBERS = "manageMembers"
    CREATE_TASK = "createTask"
    DUPLICATE = "duplicate"
    ARCHIVE = "archive"
    UNARCHIVE = "unarchive"
    DELETE = "delete"


class ProjectFilters(RequestModel):
    status: ProjectStatus | None = None
    query: SearchText = ""
    sort: ProjectSort = ProjectSort.RECENT


class ProjectCreate(RequestModel):
    id: UUID | None = None
    name: Name
    description: Description = ""
    member_ids: MemberIds = Field(default_factory=list)
    due_date: BoundedDate | None = None


class ProjectValues(RequestModel):
    name: Name = OMITTED
    description: Description = OMITTED
    manager_id: UUID = OMITTED
    due_date: BoundedDate | None = None


class ProjectUpdate(ProjectValues):
    """`memberIds` replaces the members, except that the current manager always remains."""

    member_ids: MemberIds = OMITTED
    expected_values: ProjectValues | None = None


class ProjectDuplicate(RequestModel):
    id: UUID | None = None
    name: Name
    shift_days: Annotated[int, Field(ge=-MAX_SHIFT_DAYS, le=MAX_SHIFT_DAYS)] = 0


class ProjectMembersAdd(RequestModel):
    user_ids: Annotated[MemberIds, Field(min_length=1)]


class ProjectSummary(ResponseModel):
    """A project in a list. `member_preview` is the manager and at most two other members."""

    id: UUID
    name: str
    status: ProjectStatus
    due_date: date | None
    days_until_due: int | None
    manager_id: UUID
    manager: UserSummary
    member_count: int
    member_preview: list[UserSummary]
    task_count: int
    done_count: int
    overdue_count: int
    progress_percent: int


class ProjectMemberResponse(UserSummary):
    email: str
    department_name: str | None
    open_task_count: int


class ProjectResponse(ProjectSummary):
    company_id: UUID
    description: str
    created_at: datetime
    member_ids: list[UUID]
    members: list[ProjectMemberResponse]
    allowed_actions: list[ProjectAction]


class DuplicatedProject(ProjectResponse):
    """`reassigned_task_count` tasks went to the manager, because their assignee is not eligible."""

    reassigned_task_count: int


class BurnUpPoint(ResponseModel):
    date: date
    task_count: int
    done_count: int


class ForecastStatus(StrEnum):
    INSUFFICIENT_HISTORY = "insufficientHistory"
    COMPLETE = "complete"
    NO_DUE_DATE = "noDueDate"
    ON_TRACK = "onTrack"
    AT_RISK = "atRisk"


class Forecast(ResponseModel):
    status: ForecastStatus
    completion_date: date | None = None
    delay_days: int | None = None


class MemberWorkload(ResponseModel):
    user: UserSummary
    open_count: int
    overdue_count: int


class ProjectOverview(ResponseModel):
    todo_count: int
    doing_count: int
    done_count: int
    overdue_count: int
    burn_up: list[BurnUpPoint]
    forecast: Forecast
    workload: list[MemberWorkload]
