from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.activity.models import ActivityKind
from tongban.activity.service import ActivityEntry, record_activities
from tongban.errors import ConflictError
from tongban.idempotency import acquire_advisory_lock
from tongban.projects.access import lock_writable_project
from tongban.tasks.access import IS_REQUESTED_TASK
from tongban.tasks.assignees import get_eligible_assignees
from tongban.tasks.attachments import set_task_attachments
from tongban.tasks.events import TaskEvent, notify_assignees
from tongban.tasks.models import Task, TaskStatus
from tongban.tasks.schemas import NewTask, SharedTaskValues, TaskCreate
from tongban.tasks.visibility import build_task_visibility


async def create_task(
    db_session: AsyncSession, user: Actor, body: TaskCreate, now: datetime
) -> None:
    created_tasks = await create_tasks(db_session, user, [body], body, now)
    if created_tasks and body.attachment_keys:
        await set_task_attachments(db_session, user, created_tasks[0], body.attachment_keys, now)


async def create_tasks(
    db_session: AsyncSession,
    user: Actor,
    new_tasks: Sequence[NewTask],
    values: SharedTaskValues,
    now: datetime,
) -> list[Task]:
    """Create and return those of `new_tasks` that `user` has not created in an earlier call."""
    existing_ids = await _get_existing_task_ids(db_session, user, new_tasks)
    tasks = [
        _build_task(user, new_task, values, now)
        for new_task in new_tasks
        if new_task.id not in existing_ids
    ]
    if not tasks:
        return []

    project = None
    if values.project_id is not None:
        project = await lock_writable_project(db_session, user, values.project_id)
    assignees = await get_eligible_assignees(db_session, user, project, [values.assignee_id])
    assignees.check_assignee(values.assignee_id)

    db_session.add_all(tasks)
    entries = [ActivityEntry(ActivityKind.TASK_CREATED, task.project_id, task.id) for task in tasks]
    await record_activities(db_session, user, entries, now)
    await notify_assignees(db_session, user, tasks, now)
    await TaskEvent(tasks).publish_to_viewers(db_session, user.company_id)
    return tasks


async def _get_existing_task_ids(
    db_session: AsyncSession, user: Actor, new_tasks: Sequence[NewTask]
) -> set[UUID]:
    """Return the existing ids; raise 409 unless `user` created and sees it."""
    client_ids = [new_task.id for new_task in new_tasks if "id" in new_task.model_fields_set]
    if not client_ids:
        return set()
    # One lock a user, not one an id, serializes a call and its concurrent repetition.
    await acquire_advisory_lock(db_session, user.id)
    parameters = user.build_parameters(task_ids=client_ids)
    rows = (await db_session.execute(_select_existing_tasks(user.placeholder), parameters)).all()
    for task_id, is_repetition in rows:
        if not is_repetition:
            raise ConflictError("id_conflict", f"id={task_id} is already in use")
    return {row.id for row in rows}


@cache
def _select_existing_tasks(user: ActorPlaceholder) -> Select[UUID, bool]:
    is_own_task = and_(Task.creator_id == user.id, build_task_visibility(user))
    return select(Task.id, is_own_task).where(IS_REQUESTED_TASK)


def _build_task(user: Actor, new_task: NewTask, values: SharedTaskValues, now: datetime) -> Task:
    return Task(
        id=new_task.id,
        company_id=user.company_id,
        project_id=values.project_id,
        title=new_task.title,
        description=new_task.description,
        assignee_id=values.assignee_id,
        creator_id=user.id,
        assigner_id=user.id,
        due_date=values.due_date,
        priority=values.priority,
        status=values.status,
        created_at=now,
        updated_at=now,
        completed_at=now if values.status == TaskStatus.DONE else None,
        assignee_read_at=now if values.assignee_id == user.id else None,
    )
