"""A task's checklist. Each call changes one item under the task's lock, so edits merge."""

from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.activity.models import ActivityKind
from tongban.activity.service import ActivityEntry
from tongban.errors import InvalidInputError, NotFoundError
from tongban.tasks.access import lock_task
from tongban.tasks.events import record_task_change
from tongban.tasks.models import MAX_CHECKLIST_ITEM_COUNT, StoredChecklistItem, Task, TaskAction
from tongban.tasks.schemas import ChecklistItemCreate, ChecklistItemUpdate


async def add_checklist_item(
    db_session: AsyncSession, user: Actor, task_id: UUID, body: ChecklistItemCreate, now: datetime
) -> None:
    task = await lock_task(db_session, user, task_id, TaskAction.EDIT)
    if _find_item(task, body.id) is not None:
        return
    if len(task.checklist) >= MAX_CHECKLIST_ITEM_COUNT:
        raise InvalidInputError(
            "too_many_checklist_items",
            f"task_id={task_id} already has {MAX_CHECKLIST_ITEM_COUNT} checklist items",
            field="text",
        )
    task.checklist = [*task.checklist, {"id": str(body.id), "text": body.text, "is_done": False}]
    entry = ActivityEntry(
        ActivityKind.CHECKLIST_ITEM_ADDED, task.project_id, task.id, new_value=body.text
    )
    await record_task_change(db_session, user, task, [entry], now)


async def update_checklist_item(
    db_session: AsyncSession,
    user: Actor,
    task_id: UUID,
    item_id: UUID,
    body: ChecklistItemUpdate,
    now: datetime,
) -> None:
    task = await lock_task(db_session, user, task_id, TaskAction.EDIT)
    old_item = _get_item(task, item_id)
    changes = body.get_changes()
    text = changes.get("text", old_item["text"])
    is_done = changes.get("is_done", old_item["is_done"])
    new_item = StoredChecklistItem(id=old_item["id"], text=text, is_done=is_done)
    task.checklist = [new_item if item is old_item else item for item in task.checklist]

    build_entry = partial(
        ActivityEntry, project_id=task.project_id, task_id=task.id, new_value=text
    )
    entries = []
    if text != old_item["text"]:
        entries.append(build_entry(ActivityKind.CHECKLIST_ITEM_RENAMED, old_value=old_item["text"]))
    if is_done and not old_item["is_done"]:
        entries.append(build_entry(ActivityKind.CHECKLIST_ITEM_CHECKED))
    if old_item["is_done"] and not is_done:
        entries.append(build_entry(ActivityKind.CHECKLIST_ITEM_UNCHECKED))
    if entries:
        await record_task_change(db_session, user, task, entries, now)


async def delete_checklist_item(
    db_session: AsyncSession, user: Actor, task_id: UUID, item_id: UUID, now: datetime
) -> None:
    task = await lock_task(db_session, user, task_id, TaskAction.EDIT)
    old_item = _get_item(task, item_id)
    task.checklist = [item for item in task.checklist if item is not old_item]
    entry = ActivityEntry(
        ActivityKind.CHECKLIST_ITEM_REMOVED, task.project_id, task.id, old_value=old_item["text"]
    )
    await record_task_change(db_session, user, task, [entry], now)


def _find_item(task: Task, item_id: UUID) -> StoredChecklistItem | None:
    return next((item for item in task.checklist if item["id"] == str(item_id)), None)


def _get_item(task: Task, item_id: UUID) -> StoredChecklistItem:
    item = _find_item(task, item_id)
    if item is None:
        raise NotFoundError(f"item_id={item_id} was not found in task_id={task.id}")
    return item
