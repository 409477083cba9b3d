"""The live events and notifications that task writes cause."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.activity.service import ActivityEntry, record_activities
from tongban.live_events import publish_event
from tongban.notifications.kinds import NotificationKind, NotificationTarget, TargetType
from tongban.notifications.service import notify_users_in_bulk
from tongban.projects.access import get_project_viewer_ids
from tongban.tasks.models import Task

# An entity, or a row with its `id`, `title` and `assignee_id`.
AnyTask = Task | Row[*tuple[Any, ...]]


class TaskEvent:
    """Collects the records that a write makes stale, and the users who see them.

    Add a task both before and after a change of its project or assignee, so that users who lose
    access to it also receive the event.
    """

    def __init__(self, tasks: Iterable[Task]) -> None:
        self.task_ids: set[UUID] = set()
        self.project_ids: set[UUID] = set()
        self.participant_ids: set[UUID] = set()
        self.add_tasks(tasks)

    def add_tasks(self, tasks: Iterable[Task]) -> None:
        for task in tasks:
            self.task_ids.add(task.id)
            if task.project_id is None:
                self.participant_ids.update((task.creator_id, task.assignee_id))
            else:
                self.project_ids.add(task.project_id)

    async def publish_to_viewers(self, db_session: AsyncSession, company_id: UUID) -> None:
        if not self.task_ids:
            return
        is_bulk = len(self.task_ids) > 1
        task_tags = ["Task"] if is_bulk else [f"Task:{task_id}" for task_id in self.task_ids]
        project_tags = [f"Project:{project_id}" for project_id in self.project_ids]
        viewer_ids = await get_project_viewer_ids(db_session, company_id, self.project_ids)
        publish_event(
            db_session,
            tags=[*task_tags, *project_tags, "Activity"],
            user_ids=[*viewer_ids, *self.participant_ids],
        )


async def record_task_change(
    db_session: AsyncSession, user: Actor, task: Task, entries: list[ActivityEntry], now: datetime
) -> None:
    """Record and publish a change of the checklist or the attachments of `task`."""
    task.updated_at = now
    await record_activities(db_session, user, entries, now)
    await TaskEvent([task]).publish_to_viewers(db_session, user.company_id)


async def notify_assignees(
    db_session: AsyncSession, user: Actor, tasks: Iterable[AnyTask], now: datetime
) -> None:
    recipients = [(task.assignee_id, task) for task in tasks]
    await _notify_recipients(db_session, user, NotificationKind.TASK_ASSIGNED, recipients, now)


async def notify_completions(
    db_session: AsyncSession, user: Actor, tasks: Iterable[Task], now: datetime
) -> None:
    recipients = [
        (user_id, task) for task in tasks for user_id in {task.creator_id, task.assigner_id}
    ]
    await _notify_recipients(db_session, user, NotificationKind.TASK_COMPLETED, recipients, now)


async def _notify_recipients(
    db_session: AsyncSession,
    user: Actor,
    kind: NotificationKind,
    recipients: Iterable[tuple[UUID, AnyTask]],
    now: datetime,
) -> None:
    targets_by_user_id: dict[UUID, list[NotificationTarget]] = defaultdict(list)
    for user_id, task in recipients:
        targets_by_user_id[user_id].append(NotificationTarget(TargetType.TASK, task.id, task.title))
    await notify_users_in_bulk(
        db_session, user, kind=kind, targets_by_user_id=targets_by_user_id, now=now
    )
