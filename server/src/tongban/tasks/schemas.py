from datetime import date, datetime
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from tongban.media.schemas import Attachment, AttachmentKeys, MediaKey
from tongban.schemas import OMITTED, BoundedDate, Description, Name, RequestModel, ResponseModel
from tongban.tasks.models import MAX_TITLE_LENGTH, TaskAction, TaskPriority, TaskStatus

MAX_BULK_TASK_COUNT = 200

TaskTitle = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
]


class NewTask(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    title: TaskTitle
    description: Description = ""


class SharedTaskValues(RequestModel):
    """The values that all tasks of one create call have in common."""

    assignee_id: UUID
    project_id: UUID | None = None
    due_date: BoundedDate | None = None
    priority: TaskPriority = TaskPriority.NORMAL
    status: TaskStatus = TaskStatus.TODO


class TaskCreate(NewTask, SharedTaskValues):
    attachment_keys: AttachmentKeys = Field(default_factory=list)


class TaskValues(RequestModel):
    title: TaskTitle = OMITTED
    description: Description = OMITTED
    assignee_id: UUID = OMITTED
    project_id: UUID | None = None
    due_date: BoundedDate | None = None
    priority: TaskPriority = OMITTED
    status: TaskStatus = OMITTED


class TaskValuesWithAttachments(TaskValues):
    attachment_keys: AttachmentKeys = OMITTED


class TaskUpdate(TaskValuesWithAttachments):
    expected_values: TaskValuesWithAttachments | None = None


class BulkTaskChange(TaskValues):
    id: UUID
    expected_values: TaskValues | None = None


BulkItemT = TypeVar("BulkItemT", NewTask, BulkTaskChange)


def check_ids_are_distinct(items: list[BulkItemT]) -> list[BulkItemT]:
    if len({item.id for item in items}) != len(items):
        raise PydanticCustomError("duplicate_task_id", "Each task id should appear once")
    return items


BULK_LENGTH = Field(min_length=1, max_length=MAX_BULK_TASK_COUNT)


class BulkTaskCreate(SharedTaskValues):
    tasks: Annotated[list[NewTask], BULK_LENGTH, AfterValidator(check_ids_are_distinct)]


class BulkTaskUpdate(RequestModel):
    tasks: Annotated[list[BulkTaskChange], BULK_LENGTH, AfterValidator(check_ids_are_distinct)]


class BulkTaskDelete(RequestModel):
    task_ids: Annotated[list[UUID], BULK_LENGTH]


class TaskAttachmentCreate(RequestModel):
    key: MediaKey


class ChecklistItemCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    text: Name


class ChecklistItemUpdate(RequestModel):
    text: Name = OMITTED
    is_done: bool = OMITTED


class ChecklistItem(ResponseModel):
    id: UUID
    text: str
    is_done: bool


class TaskSummary(ResponseModel):
    """A list row. `reassigns_on_reopen` marks a done task whose assignee is no longer eligible."""

    id: UUID
    project_id: UUID | None
    project_name: str | None
    title: str
    assignee_id: UUID
    assignee_name: str
    assignee_read_at: datetime | None
    creator_id: UUID
    due_date: date | None
    priority: TaskPriority
    status: TaskStatus
    is_overdue: bool
    reassigns_on_reopen: bool
    checklist_item_count: int
    checklist_done_count: int
    comment_count: int
    attachment_count: int
    updated_at: datetime
    allowed_actions: list[TaskAction]


class TaskResponse(TaskSummary):
    description: str
    creator_name: str
    assigner_id: UUID
    is_project_archived: bool
    checklist: list[ChecklistItem]
    attachments: list[Attachment]
    attachment_keys: list[str]
    created_at: datetime
    completed_at: datetime | None


class BulkTaskResponse(ResponseModel):
    items: list[TaskSummary]


class TaskCounts(ResponseModel):
    """Counts by status, by due date (open tasks only) and by assignee."""

    todo: int
    doing: int
    done: int
    overdue: int
    due_today: int
    due_later: int
    no_due_date: int
    assigned_to_me: int
    assigned_to_others: int
