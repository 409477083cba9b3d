"""Demo tasks from `tasks.csv`, whose `*_day` columns are offsets in days from today."""

import csv
from datetime import datetime, time, timedelta
from pathlib import Path
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.server.demo.context import DemoContext
from tongban.projects.models import Project, ProjectStatus
from tongban.tasks.checklist import add_checklist_item, update_checklist_item
from tongban.tasks.creation import create_task
from tongban.tasks.schemas import ChecklistItemCreate, ChecklistItemUpdate, TaskCreate, TaskUpdate
from tongban.tasks.service import mark_task_read
from tongban.tasks.updates import update_task

TASKS_CSV = Path(__file__).with_suffix(".csv").read_text(encoding="utf-8")

# The assignee has opened each task that is due within this many days.
READ_TASK_MAX_DUE_DAY = 7

DESCRIPTIONS = {
    "cabling": "Agree on the floor boxes before the carpet arrives.",
    "fire": "The building manager needs five working days' notice.",
    "chairs": "Twelve for the large room and six for the small one.",
    "contract": "The auditor asked for the signed copy with both appendices.",
    "decoration": "每周五到现场检查一次，拍照记录进度。",
}

# The text of each item, and whether it is checked.
CHECKLISTS = {
    "cabling": {"Count the desks": True, "Get two quotes": True, "Sign off the drawing": False},
    "decoration": {"水电改造": True, "吊顶和墙面": True, "地板铺装": False, "灯光调试": False},
}


def get_event_time(context: DemoContext, row: dict[str, str], day_column: str) -> datetime:
    """Return a reproducible time between 09:30 and 17:00 on the day in `day_column`."""
    event_date = context.today + timedelta(days=int(row[day_column]))
    earliest_time = datetime.combine(event_date, time(9, 30), ZoneInfo(context.company.timezone))
    return earliest_time + timedelta(minutes=Random(row["title"] + day_column).randrange(450))


async def seed_tasks(context: DemoContext) -> None:
    # An archived project rejects writes, so it is active while its tasks are created.
    archived_project = await context.db_session.get_one(Project, context.record_ids["project:fair"])
    archived_project.status = ProjectStatus.ACTIVE
    for row in csv.DictReader(TASKS_CSV.splitlines()):
        task_id = await seed_task(context, row)
        if row["key"]:
            context.record_ids[f"task:{row['key']}"] = task_id
        if row["key"] in CHECKLISTS:
            await seed_checklist(context, task_id, row)
    archived_project.status = ProjectStatus.ARCHIVED


async def seed_task(context: DemoContext, row: dict[str, str]) -> UUID:
    creator, assignee = context.get_actor(row["creator"]), context.get_actor(row["assignee"])
    due_day = int(row["due_day"]) if row["due_day"] else None
    body = TaskCreate(
        title=row["title"],
        description=DESCRIPTIONS.get(row["key"], ""),
        project_id=context.record_ids[f"project:{row['project']}"] if row["project"] else None,
        assignee_id=assignee.id,
        due_date=None if due_day is None else context.today + timedelta(days=due_day),
        priority=row["priority"],
    )
    created_at = get_event_time(context, row, "created_day")
    await create_task(context.db_session, creator, body, created_at)
    if row["status_day"] or (due_day is not None and due_day <= READ_TASK_MAX_DUE_DAY):
        await mark_task_read(context.db_session, assignee, body.id, created_at + timedelta(hours=1))
    if row["status_day"]:
        changed_at = get_event_time(context, row, "status_day")
        change = TaskUpdate(status=row["status"])
        await update_task(context.db_session, assignee, body.id, change, changed_at)
    return body.id


async def seed_checklist(context: DemoContext, task_id: UUID, row: dict[str, str]) -> None:
    user = context.get_actor(row["assignee"])
    changed_at = get_event_time(context, row, "status_day")
    for text, is_done in CHECKLISTS[row["key"]].items():
        item = ChecklistItemCreate(text=text)
        await add_checklist_item(context.db_session, user, task_id, item, changed_at)
        change = ChecklistItemUpdate(is_done=is_done)
        await update_checklist_item(context.db_session, user, task_id, item.id, change, changed_at)
