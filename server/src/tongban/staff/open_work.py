"""The unfinished work of a user, and its transfer to a colleague."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest, ApprovalTemplate, RequestStep, TemplateStep
from tongban.approvals.reassignment import transfer_approver_steps
from tongban.errors import InvalidInputError
from tongban.projects.members import join_projects, transfer_managed_projects
from tongban.projects.models import Project, ProjectStatus
from tongban.staff.directory import build_staff_condition, get_staff_user
from tongban.staff.schemas import OpenWork, OpenWorkGroup
from tongban.tasks.models import IS_TASK_OPEN, Task
from tongban.tasks.service import reassign_open_tasks

MAX_TITLE_COUNT = 5


async def get_open_work(db_session: AsyncSession, admin: Actor, user_id: UUID) -> OpenWork:
    await get_staff_user(db_session, admin, user_id)
    projects = select(Project.name).where(
        Project.manager_id == user_id, Project.status == ProjectStatus.ACTIVE
    )
    requests = select(ApprovalRequest.title).where(
        ApprovalRequest.steps.any((RequestStep.approver_id == user_id) & RequestStep.is_pending)
    )
    templates = select(ApprovalTemplate.name).where(
        ApprovalTemplate.steps.any(TemplateStep.approver_id == user_id)
    )
    return OpenWork(
        tasks=await _fetch_group(db_session, _select_open_tasks(user_id).order_by(Task.due_date)),
        projects=await _fetch_group(db_session, projects.order_by(Project.name)),
        requests=await _fetch_group(db_session, requests.order_by(ApprovalRequest.created_at)),
        templates=await _fetch_group(db_session, templates.order_by(ApprovalTemplate.created_at)),
    )


async def transfer_open_work(
    db_session: AsyncSession, admin: Actor, *, from_user_id: UUID, to_user_id: UUID, now: datetime
) -> None:
    recipient_id = await db_session.scalar(
        select(User.id).where(User.id == to_user_id, build_staff_condition(admin), User.active)
    )
    if recipient_id in (None, from_user_id):
        raise InvalidInputError(
            "invalid_transfer_recipient",
            f"user_id={to_user_id} is not another active user of the company",
            field="transferToId",
        )
    project_ids = await db_session.scalars(
        select(Project.id)
        .where(Project.id.in_(_select_open_tasks(from_user_id).with_only_columns(Task.project_id)))
        .order_by(Project.id)
        .with_for_update()
    )
    await join_projects(db_session, admin, list(project_ids), to_user_id, now)
    await transfer_managed_projects(db_session, admin, from_user_id, to_user_id, now)
    await reassign_open_tasks(
        db_session, admin, from_user_id=from_user_id, to_user_id=to_user_id, now=now
    )
    await transfer_approver_steps(
        db_session, admin, from_user_id=from_user_id, to_user_id=to_user_id, now=now
    )


def _select_open_tasks(user_id: UUID) -> Select[str]:
    return (
        select(Task.title)
        .outerjoin(Project, Project.id == Task.project_id)
        .where(
            Task.assignee_id == user_id,
            IS_TASK_OPEN,
            Project.status.is_distinct_from(ProjectStatus.ARCHIVED),
        )
    )


async def _fetch_group(db_session: AsyncSession, titles: Select[str]) -> OpenWorkGroup:
    statement = titles.add_columns(func.count().over().label("total_count")).limit(MAX_TITLE_COUNT)
    rows = (await db_session.execute(statement)).all()
    return OpenWorkGroup(
        count=rows[0].total_count if rows else 0, titles=[title for title, _total_count in rows]
    )
