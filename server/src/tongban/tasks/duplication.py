"""Copying of a project's tasks, in one statement for any number of tasks."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import DateTime, Integer, Uuid, bindparam, case, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.pagination import AnySelect
from tongban.tasks.assignees import select_assignee_eligibility
from tongban.tasks.events import notify_assignees
from tongban.tasks.models import Task, TaskStatus

TARGET_PROJECT_ID = bindparam("target_project_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))


async def copy_project_tasks(
    db_session: AsyncSession,
    user: Actor,
    *,
    source_project_id: UUID,
    target_project_id: UUID,
    shift_days: int,
    now: datetime,
) -> int:
    """Copy tasks into a new project that `user` manages, with statuses and checklists reset.

    Returns the number of copies that went to `user` because their assignee is not eligible.
    """
    parameters = user.build_parameters(
        source_project_id=source_project_id,
        target_project_id=target_project_id,
        shift_days=shift_days,
        now=now,
    )
    copies = (await db_session.execute(_build_copy_statement(), parameters)).all()
    await notify_assignees(db_session, user, copies, now)
    return sum(copy.assignee_id != copy.original_assignee_id for copy in copies)


@cache
def _build_copy_statement() -> AnySelect:
    """Insert the copies, and select their ids, titles, and new and original assignees."""
    values = _select_copy_values()
    column_names = values.selected_columns.keys()
    copies = values.add_columns(Task.assignee_id.label("original_assignee_id")).cte()
    insertion = insert(Task).from_select(column_names, select(*copies.c[*column_names]))
    return select(*copies.c["id", "title", "assignee_id", "original_assignee_id"]).add_cte(
        insertion.cte()
    )


def _select_copy_values() -> AnySelect:
    is_eligible = select_assignee_eligibility(TARGET_PROJECT_ID)
    item = func.jsonb_array_elements(Task.checklist, type_=JSONB).column_valued()
    unchecked_items = select(item.concat({"is_done": False})).scalar_subquery()
    return (
        select(
            func.gen_random_uuid().label("id"),
            Task.company_id,
            TARGET_PROJECT_ID.label("project_id"),
            Task.title,
            Task.description,
            case((is_eligible, Task.assignee_id), else_=ActorPlaceholder.id).label("assignee_id"),
            ActorPlaceholder.id.label("creator_id"),
            ActorPlaceholder.id.label("assigner_id"),
            (Task.due_date + bindparam("shift_days", type_=Integer)).label("due_date"),
            Task.priority,
            literal(TaskStatus.TODO).label("status"),
            func.to_jsonb(func.array(unchecked_items)).label("checklist"),
            NOW.label("created_at"),
            NOW.label("updated_at"),
        )
        .where(Task.project_id == bindparam("source_project_id"))
        .order_by(Task.sequence_number)
    )
