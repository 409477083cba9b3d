from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class NotificationKind(StrEnum):
    TASK_ASSIGNED = "taskAssigned"
    TASK_COMPLETED = "taskCompleted"
    MENTIONED = "mentioned"
    COMMENTED = "commented"
    PROJECT_MEMBER_ADDED = "projectMemberAdded"
    PROJECT_MANAGER_ASSIGNED = "projectManagerAssigned"
    APPROVAL_REQUIRED = "approvalRequired"
    APPROVAL_REMINDER = "approvalReminder"
    APPROVAL_REASSIGNED = "approvalReassigned"
    REQUEST_STEP_APPROVED = "requestStepApproved"
    REQUEST_APPROVED = "requestApproved"
    REQUEST_REJECTED = "requestRejected"
    REQUEST_WITHDRAWN = "requestWithdrawn"
    REQUEST_COPIED = "requestCopied"
    DAILY_REMINDER = "dailyReminder"


class NotificationCategory(StrEnum):
    """A group of kinds whose channels a user turns on or off together."""

    ASSIGNMENTS = "assignments"
    MENTIONS = "mentions"
    APPROVALS = "approvals"
    COMMENTS = "comments"
    COMPLETIONS = "completions"
    PROJECTS = "projects"
    REMINDERS = "reminders"


CATEGORY_BY_KIND = {
    NotificationKind.TASK_ASSIGNED: NotificationCategory.ASSIGNMENTS,
    NotificationKind.TASK_COMPLETED: NotificationCategory.COMPLETIONS,
    NotificationKind.MENTIONED: NotificationCategory.MENTIONS,
    NotificationKind.COMMENTED: NotificationCategory.COMMENTS,
    NotificationKind.PROJECT_MEMBER_ADDED: NotificationCategory.PROJECTS,
    NotificationKind.PROJECT_MANAGER_ASSIGNED: NotificationCategory.PROJECTS,
    NotificationKind.APPROVAL_REQUIRED: NotificationCategory.APPROVALS,
    NotificationKind.APPROVAL_REMINDER: NotificationCategory.APPROVALS,
    NotificationKind.APPROVAL_REASSIGNED: NotificationCategory.APPROVALS,
    NotificationKind.REQUEST_STEP_APPROVED: NotificationCategory.APPROVALS,
    NotificationKind.REQUEST_APPROVED: NotificationCategory.APPROVALS,
    NotificationKind.REQUEST_REJECTED: NotificationCategory.APPROVALS,
    NotificationKind.REQUEST_WITHDRAWN: NotificationCategory.APPROVALS,
    NotificationKind.REQUEST_COPIED: NotificationCategory.APPROVALS,
    NotificationKind.DAILY_REMINDER: NotificationCategory.REMINDERS,
}

DEFAULT_EMAIL_CATEGORIES = frozenset(
    {
        NotificationCategory.ASSIGNMENTS,
        NotificationCategory.MENTIONS,
        NotificationCategory.APPROVALS,
    }
)


class TargetType(StrEnum):
    TASK = "task"
    PROJECT = "project"
    REQUEST = "request"


@dataclass(frozen=True, slots=True)
class NotificationTarget:
    """The record that a notification opens."""

    type: TargetType
    id: UUID
    title: str
