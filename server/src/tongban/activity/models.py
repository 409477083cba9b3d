from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from tongban.database import Base, CompanyId, PrimaryKey, build_enum_type


class ActivityKind(StrEnum):
    PROJECT_CREATED = "projectCreated"
    PROJECT_DUPLICATED = "projectDuplicated"
    PROJECT_UPDATED = "projectUpdated"
    PROJECT_ARCHIVED = "projectArchived"
    PROJECT_UNARCHIVED = "projectUnarchived"
    MEMBER_ADDED = "memberAdded"
    MEMBER_REMOVED = "memberRemoved"
    TASK_CREATED = "taskCreated"
    TASK_UPDATED = "taskUpdated"
    TASK_DELETED = "taskDeleted"
    TASK_MOVED_OUT = "taskMovedOut"
    CHECKLIST_ITEM_ADDED = "checklistItemAdded"
    CHECKLIST_ITEM_RENAMED = "checklistItemRenamed"
    CHECKLIST_ITEM_CHECKED = "checklistItemChecked"
    CHECKLIST_ITEM_UNCHECKED = "checklistItemUnchecked"
    CHECKLIST_ITEM_REMOVED = "checklistItemRemoved"
    ATTACHMENT_ADDED = "attachmentAdded"
    ATTACHMENT_REMOVED = "attachmentRemoved"


class Activity(Base):
    """One change in the history of a project, of a task, or of both."""

    __tablename__ = "activities"
    __table_args__ = (
        CheckConstraint("project_id IS NOT NULL OR task_id IS NOT NULL", name="has_parent"),
        Index(None, "project_id", "at", "sequence_number"),
        Index(None, "task_id"),
    )

    id: Mapped[PrimaryKey]
    # Orders the entries of one transaction, which share `at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    company_id: Mapped[CompanyId]
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[ActivityKind] = mapped_column(build_enum_type(ActivityKind))
    field: Mapped[str | None]
    # A value is either text or the id of a user or project, whose current name is shown.
    old_text: Mapped[str | None]
    old_record_id: Mapped[UUID | None]
    new_text: Mapped[str | None]
    new_record_id: Mapped[UUID | None]
    at: Mapped[datetime]
