"""Who can see and change a project.

Lock order: a project before its tasks. A change of the project takes FOR UPDATE and a write
inside it takes FOR KEY SHARE, so task writes wait for the former but not for each other.
"""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import Role, User
from tongban.errors import ConflictError, ForbiddenError, NotFoundError
from tongban.live_events import publish_event
from tongban.projects.models import Project, ProjectMember, ProjectStatus


def build_project_membership(
    user_id: UUID | BindParameter[UUID], project_id_column: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    return project_id_column.in_(
        select(ProjectMember.project_id).where(ProjectMember.user_id == user_id)
    )


def build_project_visibility(
    user: Actor, project_id_column: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Return the condition that `user` sees a project. The caller filters by company."""
    return true() if user.is_admin else build_project_membership(user.id, project_id_column)


def can_create_project(user: Actor) -> bool:
    return user.role in (Role.MANAGER, Role.ADMIN)


def can_manage_project(user: Actor, manager_id: UUID | None) -> bool:
    return user.is_admin or user.id == manager_id


def check_project_is_active(project_id: UUID | None, status: ProjectStatus | None) -> None:
    if status == ProjectStatus.ARCHIVED:
        raise ConflictError(
            "project_archived", f"project_id={project_id} has status=archived, expected active"
        )


async def get_visible_project(db_session: AsyncSession, user: Actor, project_id: UUID) -> Project:
    return await _load_project(db_session, user, project_id, select(Project))


async def get_writable_project(db_session: AsyncSession, user: Actor, project_id: UUID) -> Project:
    """Return an active project whose status and members are fixed until the transaction ends."""
    statement = select(Project).with_for_update(read=True, key_share=True)
    project = await _load_project(db_session, user, project_id, statement)
    check_project_is_active(project.id, project.status)
    return project


async def get_managed_project(
    db_session: AsyncSession, user: Actor, project_id: UUID, *, allow_archived: bool = False
) -> Project:
    """Return an exclusively locked project that `user` can manage."""
    project = await _load_project(db_session, user, project_id, select(Project).with_for_update())
    if not can_manage_project(user, project.manager_id):
        raise ForbiddenError(
            "not_project_manager", f"user_id={user.id} cannot manage project_id={project_id}"
        )
    if not allow_archived:
        check_project_is_active(project.id, project.status)
    return project


async def get_active_member_ids(db_session: AsyncSession, project_id: UUID) -> set[UUID]:
    statement = (
        select(ProjectMember.user_id)
        .join(User, User.id == ProjectMember.user_id)
        .where(ProjectMember.project_id == project_id, User.active)
    )
    return set(await db_session.scalars(statement))


def select_project_viewer_ids(
    company_id: UUID | BindParameter[UUID], project_ids: Collection[UUID] | BindParameter[Any]
) -> CompoundSelect[UUID]:
    """Select the members of `project_ids` and the admins of `company_id`."""
    member_ids = select(ProjectMember.user_id).where(ProjectMember.project_id.in_(project_ids))
    admin_ids = select(User.id).where(User.company_id == company_id, User.role == Role.ADMIN)
    return member_ids.union(admin_ids)


async def publish_project_event(
    db_session: AsyncSession,
    company_id: UUID,
    project_ids: Collection[UUID],
    tags: Iterable[str] = (),
) -> None:
    """Tell the viewers of `project_ids` that those projects, their history and `tags` are stale."""
    viewer_ids = await db_session.scalars(select_project_viewer_ids(company_id, project_ids))
    project_tags = [f"Project:{project_id}" for project_id in project_ids]
    await publish_event(db_session, tags=[*project_tags, "Activity", *tags], user_ids=viewer_ids)


async def _load_project(
    db_session: AsyncSession, user: Actor, project_id: UUID, statement: Select[Project]
) -> Project:
    project = await db_session.scalar(
        statement.where(
            Project.id == project_id,
            Project.company_id == user.company_id,
            build_project_visibility(user, Project.id),
        )
    )
    if project is None:
        raise NotFoundError(f"project_id={project_id} was not found")
    return project
