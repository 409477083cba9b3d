"""The unfinished work of a user, and its transfer to a colleague."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest, ApprovalTemplate, RequestStep, TemplateStep
from tongban.approvals.reassignment import transfer_approver_steps
from tongban.errors import InvalidInputError
from tongban.pagination import AnySelect
from tongban.projects.members import join_projects, transfer_managed_projects
from tongban.projects.models import IS_NOT_ARCHIVED, Project, ProjectStatus
from tongban.staff.directory import build_staff_visibility, get_visible_user
from tongban.staff.schemas import OpenWork, OpenWorkGroup
from tongban.tasks.models import IS_TASK_OPEN, Task
from tongban.tasks.service import reassign_open_tasks

MAX_TITLE_COUNT = 5

OWNER_ID = bindparam("owner_id", type_=Uuid)
OPEN_TASK_TITLES = (
    select(Task.title)
    .outerjoin(Project, Project.id == Task.project_id)
    .where(
        Task.assignee_id == OWNER_ID,
        IS_TASK_OPEN,
        IS_NOT_ARCHIVED,
    )
    .order_by(Task.due_date)
)
PROJECT_NAMES = (
    select(Project.name)
    .where(Project.manager_id == OWNER_ID, Project.status == ProjectStatus.ACTIVE)
    .order_by(Project.name)
)
REQUEST_TITLES = (
    select(ApprovalRequest.title)
    .where(
        ApprovalRequest.steps.any((RequestStep.approver_id == OWNER_ID) & RequestStep.is_pending)
    )
    .order_by(ApprovalRequest.created_at)
)
TEMPLATE_NAMES = (
    select(ApprovalTemplate.name)
    .where(ApprovalTemplate.steps.any(TemplateStep.approver_id == OWNER_ID))
    .order_by(ApprovalTemplate.created_at)
)


async def get_open_work(db_session: AsyncSession, admin: Actor, user_id: UUID) -> OpenWork:
    await get_visible_user(db_session, admin, user_id)
    return OpenWork(
        tasks=await _fetch_group(db_session, OPEN_TASK_TITLES, user_id),
        projects=await _fetch_group(db_session, PROJECT_NAMES, user_id),
        requests=await _fetch_group(db_session, REQUEST_TITLES, user_id),
        templates=await _fetch_group(db_session, TEMPLATE_NAMES, user_id),
    )


async def transfer_open_work(
    db_session: AsyncSession, admin: Actor, *, from_user_id: UUID, to_user_id: UUID, now: datetime
) -> None:
    recipient_id = await db_session.scalar(
        select(User.id).where(User.id == to_user_id, build_staff_visibility(admin), User.active)
    )
    if recipient_id in (None, from_user_id):
        raise InvalidInputError(
            "invalid_transfer_recipient",
            f"user_id={to_user_id} is not another active user of the company",
            field="transferToId",
        )
    project_ids = await db_session.scalars(
        select(Project.id)
        .where(Project.id.in_(OPEN_TASK_TITLES.with_only_columns(Task.project_id)))
        .order_by(Project.id)
        .with_for_update(),
        {"owner_id": from_user_id},
    )
    await join_projects(db_session, admin, list(project_ids), to_user_id, now)
    await transfer_managed_projects(db_session, admin, from_user_id, to_user_id, now)
    await reassign_open_tasks(
        db_session, admin, from_user_id=from_user_id, to_user_id=to_user_id, now=now
    )
    await transfer_approver_steps(
        db_session, admin, from_user_id=from_user_id, to_user_id=to_user_id, now=now
    )


@cache
def _select_group(titles: Select[str]) -> AnySelect:
    return titles.add_columns(func.count().over().label("total_count")).limit(MAX_TITLE_COUNT)


async def _fetch_group(
    db_session: AsyncSession, titles: Select[str], user_id: UUID
) -> OpenWorkGroup:
    rows = (await db_session.execute(_select_group(titles), {"owner_id": user_id})).all()
    return OpenWorkGroup(
        count=rows[0].total_count if rows else 0, titles=[title for title, _total_count in rows]
    )
