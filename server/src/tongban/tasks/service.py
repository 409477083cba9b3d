"""Deletion, read receipts, and the reassignment of a user's open tasks."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.activity.models import ActivityKind
from tongban.activity.service import ActivityEntry, record_activities
from tongban.projects.models import Project, ProjectStatus
from tongban.tasks.access import get_visible_task, lock_tasks
from tongban.tasks.events import TaskEvent
from tongban.tasks.models import IS_TASK_OPEN, Task, TaskAction
from tongban.tasks.updates import TaskChange, apply_changes


async def delete_tasks(
    db_session: AsyncSession, user: Actor, task_ids: Collection[UUID], now: datetime
) -> None:
    tasks = await lock_tasks(db_session, user, task_ids, TaskAction.DELETE)
    entries = [
        ActivityEntry(ActivityKind.TASK_DELETED, task.project_id, old_value=task.title)
        for task in tasks
    ]
    await record_activities(db_session, user, entries, now)
    await TaskEvent(tasks).publish_to_viewers(db_session, user.company_id)
    await db_session.execute(delete(Task).where(Task.id.in_(task_ids)))


async def mark_task_read(
    db_session: AsyncSession, user: Actor, task_id: UUID, now: datetime
) -> None:
    """Store the time of the assignee's first view. For any other viewer, do nothing."""
    task = await get_visible_task(db_session, user, task_id)
    updated_id = await db_session.scalar(
        update(Task)
        .where(Task.id == task_id, Task.assignee_id == user.id, Task.assignee_read_at.is_(None))
        .values(assignee_read_at=now)
        .returning(Task.id)
    )
    if updated_id is not None:
        await TaskEvent([task]).publish_to_viewers(db_session, user.company_id)


async def reassign_open_tasks(
    db_session: AsyncSession,
    user: Actor,
    *,
    from_user_id: UUID,
    to_user_id: UUID,
    project_id: UUID | None = None,
    now: datetime,
) -> int:
    """Reassign open tasks and return their number. The caller has authorized `user`.

    Without `project_id`, this covers every task outside archived projects, and `to_user_id` must
    already be a member of the projects concerned.
    """
    if project_id is None:
        is_project_active = select(Project.id).where(
            Project.id == Task.project_id, Project.status == ProjectStatus.ACTIVE
        )
        is_in_scope = or_(Task.project_id.is_(None), is_project_active.exists())
    else:
        is_in_scope = Task.project_id == project_id
    tasks = await db_session.scalars(
        select(Task)
        .where(Task.company_id == user.company_id, Task.assignee_id == from_user_id)
        .where(IS_TASK_OPEN, is_in_scope)
        .order_by(Task.id)
        .with_for_update(key_share=True)
    )
    changes = [TaskChange(task, {"assignee_id": to_user_id}) for task in tasks]
    await apply_changes(db_session, user, changes, now)
    return len(changes)
