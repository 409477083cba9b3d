from datetime import date, datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    Computed,
    Date,
    ForeignKey,
    Identity,
    Index,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tongban.conditions import build_literal
from tongban.database import Base, CompanyId, PrimaryKey, build_enum_type
from tongban.text_search import build_ngram_index

MAX_TITLE_LENGTH = 100
MAX_CHECKLIST_ITEM_COUNT = 50


class TaskStatus(StrEnum):
    TODO = "todo"
    DOING = "doing"
    DONE = "done"


class TaskPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class TaskAction(StrEnum):
    """A right on a task. `EDIT` includes the status, the checklist and the attachments."""

    EDIT = "edit"
    DELETE = "delete"
    COMMENT = "comment"


PRIORITY_ORDER_SQL = "ARRAY['high', 'normal', 'low']"
OPEN_STATUSES = [TaskStatus.TODO, TaskStatus.DOING]


class StoredChecklistItem(TypedDict):
    """An element of `Task.checklist`. `id` is unique within its task."""

    id: str
    text: str
    is_done: bool


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint(
            f"char_length(title) BETWEEN 1 AND {MAX_TITLE_LENGTH}", name="title_length"
        ),
        CheckConstraint(
            f"jsonb_array_length(checklist) <= {MAX_CHECKLIST_ITEM_COUNT}", name="checklist_length"
        ),
        CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)", name="completed_at_matches_status"
        ),
        # Stores each repeated key once, so that a count reads few pages.
        Index(None, "project_id", "status"),
        # A project's rows are scattered over the table. This index alone suffices to sort, count
        # and search them.
        Index(
            "ix_tasks_project_listing",
            "project_id",
            text("completed_at DESC"),
            "due_date",
            postgresql_include=[
                *("id", "company_id", "assignee_id", "creator_id", "sequence_number"),
                *("created_at", "status", "priority", "search_title"),
            ],
        ),
        *(
            Index(None, name, "status", "due_date")
            for name in ("assignee_id", "creator_id", "assigner_id")
        ),
        *(
            Index(f"ix_tasks_personal_{name}", name, postgresql_where=text("project_id IS NULL"))
            for name in ("assignee_id", "creator_id")
        ),
        Index(None, "company_id", "sequence_number", postgresql_include=["id", "search_title"]),
        Index(
            "ix_tasks_default_order",
            "company_id",
            text("completed_at DESC"),
            "due_date",
            text(f"array_position({PRIORITY_ORDER_SQL}, priority)"),
            "sequence_number",
        ),
        Index(
            "ix_tasks_title_trigrams",
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
        build_ngram_index("tasks", "title"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    # Insertion order, which `created_at` does not give for the tasks of one bulk call.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    title: Mapped[str]
    # Converting the case of each row would take most of a search's time.
    search_title: Mapped[str] = mapped_column(Computed("lower(title)", persisted=True))
    description: Mapped[str] = mapped_column(server_default="")
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The user who last set `assignee_id`.
    assigner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    due_date: Mapped[date | None]
    priority: Mapped[TaskPriority] = mapped_column(
        build_enum_type(TaskPriority), default=TaskPriority.NORMAL
    )
    status: Mapped[TaskStatus] = mapped_column(build_enum_type(TaskStatus), default=TaskStatus.TODO)
    checklist: Mapped[list[StoredChecklistItem]] = mapped_column(JSONB, server_default="[]")
    checklist_item_count: Mapped[int] = mapped_column(
        Computed("jsonb_array_length(checklist)", persisted=True)
    )
    checklist_done_count: Mapped[int] = mapped_column(
        Computed(
            "jsonb_array_length(jsonb_path_query_array(checklist, '$[*] ? (@.is_done == true)'))",
            persisted=True,
        )
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    completed_at: Mapped[datetime | None]
    # When the current assignee first opened the task; a reassignment clears it.
    assignee_read_at: Mapped[datetime | None]


TODAY = bindparam("today", type_=Date)
IS_TASK_OPEN = Task.status.in_([build_literal(status) for status in OPEN_STATUSES])


def build_overdue_condition(today: date | SQLColumnExpression[date]) -> ColumnElement[bool]:
    """Return a condition that is false, never NULL, for a task without a due date."""
    return and_(IS_TASK_OPEN, Task.due_date.is_not(None), Task.due_date < today)
