"""A project's tasks as a spreadsheet, in the user's language."""

from collections.abc import AsyncIterator
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.locales import Label
from tongban.pagination import AnySelect, fetch_rows
from tongban.spreadsheets import CellValue, Column, Sheet
from tongban.tasks.models import Task, build_overdue_condition

SHEET_LABEL = Label("Tasks", "任务")
OVERDUE_LABELS = {True: Label("Yes", "是"), False: Label("No", "否")}
STATUS_LABELS = {
    "todo": Label("To do", "待办"),
    "doing": Label("Doing", "进行中"),
    "done": Label("Done", "已完成"),
}
PRIORITY_LABELS = {
    "low": Label("Low", "低"),
    "normal": Label("Normal", "中"),
    "high": Label("High", "高"),
}
COLUMN_WIDTHS = {
    Label("Title", "标题"): 44,
    Label("Status", "状态"): 10,
    Label("Assignee", "负责人"): 18,
    Label("Priority", "优先级"): 10,
    Label("Due date", "截止日期"): 12,
    Label("Overdue", "是否逾期"): 12,
    Label("Checklist items done", "已完成检查项"): 22,
    Label("Checklist items", "检查项总数"): 16,
    Label("Creator", "创建人"): 18,
    Label("Created", "创建时间"): 18,
    Label("Completed", "完成时间"): 18,
    Label("Description", "描述"): 60,
}


def build_task_sheets(
    db_session: AsyncSession, *, user: Actor, project_id: UUID, today: date
) -> list[Sheet]:
    """Return the tasks of `project_id`, which the caller has loaded for `user`, oldest first."""
    columns = [Column(label.get_text(user.locale), width) for label, width in COLUMN_WIDTHS.items()]
    rows = _iterate_rows(db_session, user, _select_tasks(project_id, today))
    return [Sheet(SHEET_LABEL.get_text(user.locale), columns, rows)]


def _select_tasks(project_id: UUID, today: date) -> AnySelect:
    assignee, creator = aliased(User), aliased(User)
    return (
        select(
            Task.title,
            Task.status,
            assignee.name.label("assignee_name"),
            Task.priority,
            Task.due_date,
            build_overdue_condition(today).label("is_overdue"),
            Task.checklist_done_count,
            Task.checklist_item_count,
            creator.name.label("creator_name"),
            Task.created_at,
            Task.completed_at,
            Task.description,
        )
        .join(assignee, assignee.id == Task.assignee_id)
        .join(creator, creator.id == Task.creator_id)
        .where(Task.project_id == project_id)
        .order_by(Task.sequence_number)
    )


async def _iterate_rows(
    db_session: AsyncSession, user: Actor, statement: AnySelect
) -> AsyncIterator[list[CellValue]]:
    timezone = ZoneInfo(user.timezone)
    for task in await fetch_rows(db_session, statement):
        yield [
            task["title"],
            STATUS_LABELS[task["status"]].get_text(user.locale),
            task["assignee_name"],
            PRIORITY_LABELS[task["priority"]].get_text(user.locale),
            task["due_date"],
            OVERDUE_LABELS[task["is_overdue"]].get_text(user.locale),
            task["checklist_done_count"],
            task["checklist_item_count"],
            task["creator_name"],
            task["created_at"].astimezone(timezone),
            task["completed_at"] and task["completed_at"].astimezone(timezone),
            task["description"] or None,
        ]
