"""Changes of task fields. A single edit and a bulk edit follow the same rules."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.activity.models import ActivityKind
from tongban.activity.service import (
    ActivityEntry,
    build_change_entries,
    move_task_activities,
    record_activities,
)
from tongban.projects.access import lock_writable_project
from tongban.stale_edits import check_expected_values
from tongban.tasks.access import lock_task, lock_tasks
from tongban.tasks.assignees import get_eligible_assignees
from tongban.tasks.attachments import get_attachment_keys, set_task_attachments
from tongban.tasks.events import TaskEvent, notify_assignees, notify_completions
from tongban.tasks.models import Task, TaskAction, TaskStatus
from tongban.tasks.schemas import BulkTaskChange, TaskUpdate, TaskValues


@dataclass(frozen=True, slots=True)
class TaskChange:
    """New `values`, by attribute name, that differ from those of the locked `task`."""

    task: Task
    values: dict[str, Any]

    def get_new_value(self, name: str) -> Any:
        return self.values.get(name, getattr(self.task, name))

    @property
    def affects_eligibility(self) -> bool:
        is_reopened = "status" in self.values and self.task.status == TaskStatus.DONE
        return is_reopened or "assignee_id" in self.values or "project_id" in self.values


async def update_task(
    db_session: AsyncSession, user: Actor, task_id: UUID, body: TaskUpdate, now: datetime
) -> None:
    task = await lock_task(db_session, user, task_id, TaskAction.EDIT)
    stored_values = _get_stored_values(task)
    if body.expected_values and "attachment_keys" in body.expected_values.model_fields_set:
        stored_values["attachment_keys"] = await get_attachment_keys(db_session, task_id)
    await apply_changes(db_session, user, [_build_change(task, stored_values, body)], now)
    if "attachment_keys" in body.model_fields_set:
        await set_task_attachments(db_session, user, task, body.attachment_keys, now)


async def update_tasks(
    db_session: AsyncSession, user: Actor, items: Sequence[BulkTaskChange], now: datetime
) -> None:
    tasks = await lock_tasks(db_session, user, [item.id for item in items], TaskAction.EDIT)
    changes = [
        _build_change(task, _get_stored_values(task), item)
        for task, item in zip(tasks, items, strict=True)
    ]
    await apply_changes(db_session, user, changes, now)


async def apply_changes(
    db_session: AsyncSession, user: Actor, changes: Sequence[TaskChange], now: datetime
) -> None:
    """Write `changes` with their history, notifications and live event."""
    changes = [change for change in changes if change.values]
    await _resolve_assignees(db_session, user, changes)

    tasks = [change.task for change in changes]
    event = TaskEvent(tasks)
    entries = [entry for change in changes for entry in _build_activity_entries(change)]
    for change in changes:
        if "project_id" in change.values:
            await move_task_activities(db_session, change.task.id, change.values["project_id"])
        _set_values(user, change, now)
    event.add_tasks(tasks)

    assigned_tasks = [change.task for change in changes if "assignee_id" in change.values]
    completed_tasks = [
        change.task for change in changes if change.values.get("status") == TaskStatus.DONE
    ]
    await record_activities(db_session, user, entries, now)
    await notify_assignees(db_session, user, assigned_tasks, now)
    await notify_completions(db_session, user, completed_tasks, now)
    await event.publish_to_viewers(db_session, user.company_id)


def _get_stored_values(task: Task) -> dict[str, Any]:
    return {name: getattr(task, name) for name in TaskValues.model_fields}


def _build_change(
    task: Task, stored_values: dict[str, Any], body: TaskUpdate | BulkTaskChange
) -> TaskChange:
    requested_values = body.get_changes()
    check_expected_values(SimpleNamespace(**stored_values), requested_values, body.expected_values)
    values = {
        name: value
        for name, value in requested_values.items()
        if name in TaskValues.model_fields and value != stored_values[name]
    }
    return TaskChange(task, values)


async def _resolve_assignees(
    db_session: AsyncSession, user: Actor, changes: Sequence[TaskChange]
) -> None:
    """Check each target project and chosen assignee, and replace ineligible current assignees."""
    changes_by_project_id: dict[UUID | None, list[TaskChange]] = defaultdict(list)
    for change in changes:
        if change.affects_eligibility:
            changes_by_project_id[change.get_new_value("project_id")].append(change)

    for project_id, project_changes in changes_by_project_id.items():
        project = await lock_writable_project(db_session, user, project_id) if project_id else None
        candidate_ids = [change.get_new_value("assignee_id") for change in project_changes]
        assignees = await get_eligible_assignees(db_session, user, project, candidate_ids)
        for change in project_changes:
            if "assignee_id" in change.values:
                assignees.check_assignee(change.values["assignee_id"])
            elif change.task.assignee_id not in assignees.user_ids:
                change.values["assignee_id"] = assignees.resolve_assignee(change.task.assignee_id)


def _set_values(user: Actor, change: TaskChange, now: datetime) -> None:
    task = change.task
    for name, value in change.values.items():
        setattr(task, name, value)
    task.updated_at = now
    if "status" in change.values:
        task.completed_at = now if task.status == TaskStatus.DONE else None
    if "assignee_id" in change.values:
        task.assigner_id = user.id
        task.assignee_read_at = now if task.assignee_id == user.id else None


def _build_activity_entries(change: TaskChange) -> list[ActivityEntry]:
    task = change.task
    entries = build_change_entries(
        ActivityKind.TASK_UPDATED,
        task,
        change.values,
        project_id=change.get_new_value("project_id"),
        task_id=task.id,
    )
    if "project_id" in change.values:
        entries.append(
            ActivityEntry(ActivityKind.TASK_MOVED_OUT, task.project_id, old_value=task.title)
        )
    return entries
