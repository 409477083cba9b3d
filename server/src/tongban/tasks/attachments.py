from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.activity.models import ActivityKind
from tongban.activity.service import ActivityEntry
from tongban.media.attachments import list_attachments, set_attachments
from tongban.media.models import Media
from tongban.tasks.access import lock_task
from tongban.tasks.events import record_task_change
from tongban.tasks.models import Task, TaskAction


async def get_attachment_keys(db_session: AsyncSession, task_id: UUID) -> list[str]:
    attachments = await list_attachments(db_session, Media.task_id, task_id)
    return [attachment.key for attachment in attachments]


async def set_task_attachments(
    db_session: AsyncSession, user: Actor, task: Task, keys: list[str], now: datetime
) -> None:
    """Replace the attachments of `task`, which the caller has locked or just created."""
    changes = await set_attachments(
        db_session, user, keys, record_column=Media.task_id, record_id=task.id, now=now
    )
    removals = [
        ActivityEntry(
            ActivityKind.ATTACHMENT_REMOVED, task.project_id, task.id, old_value=file.name
        )
        for file in changes.removed
    ]
    additions = [
        ActivityEntry(ActivityKind.ATTACHMENT_ADDED, task.project_id, task.id, new_value=file.name)
        for file in changes.added
    ]
    await record_task_change(db_session, user, task, [*removals, *additions], now)


async def add_task_attachment(
    db_session: AsyncSession, user: Actor, task_id: UUID, key: str, now: datetime
) -> None:
    task = await lock_task(db_session, user, task_id, TaskAction.EDIT)
    keys = await get_attachment_keys(db_session, task_id)
    if key not in keys:
        await set_task_attachments(db_session, user, task, [*keys, key], now)
