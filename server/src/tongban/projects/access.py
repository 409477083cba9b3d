"""Loading and locking a project for a user, and the user's rights on it.

Lock order: a project before its tasks. A change of the project takes FOR UPDATE and a write
inside it takes FOR KEY SHARE, so task writes wait for the former but not for each other.
"""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.accounts.models import IS_ADMIN, Role, User
from tongban.conditions import match_any_id
from tongban.errors import ConflictError, ForbiddenError, NotFoundError
from tongban.projects.models import Project, ProjectMember, ProjectStatus
from tongban.projects.visibility import build_project_visibility

UNLOCKED_PROJECTS = select(Project)
SHARE_LOCKED_PROJECTS = select(Project).with_for_update(read=True, key_share=True)
EXCLUSIVELY_LOCKED_PROJECTS = select(Project).with_for_update()

ACTIVE_MEMBER_IDS_STATEMENT = (
    select(ProjectMember.user_id)
    .join(User, User.id == ProjectMember.user_id)
    .where(ProjectMember.project_id == bindparam("project_id"), User.active)
)

VIEWER_IDS_STATEMENT = union(
    select(ProjectMember.user_id).where(match_any_id(ProjectMember.project_id, "project_ids")),
    select(User.id).where(User.company_id == bindparam("company_id"), IS_ADMIN),
)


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
    return await _load_project(db_session, user, project_id, UNLOCKED_PROJECTS)


async def lock_writable_project(db_session: AsyncSession, user: Actor, project_id: UUID) -> Project:
    """Return an active project whose status and members are fixed until the transaction ends."""
    project = await _load_project(db_session, user, project_id, SHARE_LOCKED_PROJECTS)
    check_project_is_active(project.id, project.status)
    return project


async def lock_managed_project(
    db_session: AsyncSession, user: Actor, project_id: UUID, *, allow_archived: bool = False
) -> Project:
    """Return an exclusively locked project that `user` can manage."""
    project = await _load_project(db_session, user, project_id, EXCLUSIVELY_LOCKED_PROJECTS)
    if not can_manage_project(user, project.manager_id):
        raise ForbiddenError(
            "not_project_manager", f"user_id={user.id} cannot manage project_id={project_id}"
        )
    if not allow_archived:
        check_project_is_active(project.id, project.status)
    return project


async def get_active_member_ids(db_session: AsyncSession, project_id: UUID) -> set[UUID]:
    return set(await db_session.scalars(ACTIVE_MEMBER_IDS_STATEMENT, {"project_id": project_id}))


async def get_project_viewer_ids(
    db_session: AsyncSession, company_id: UUID, project_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return the members of `project_ids` and the admins of `company_id`."""
    parameters = {"company_id": company_id, "project_ids": list(project_ids)}
    return (await db_session.scalars(VIEWER_IDS_STATEMENT, parameters)).all()


async def _load_project(
    db_session: AsyncSession, user: Actor, project_id: UUID, statement: Select[Project]
) -> Project:
    project = await db_session.scalar(
        _select_visible_project(statement, user.placeholder),
        user.build_parameters(project_id=project_id),
    )
    if project is None:
        raise NotFoundError(f"project_id={project_id} was not found")
    return project


@cache
def _select_visible_project(statement: Select[Project], user: ActorPlaceholder) -> Select[Project]:
    return statement.where(Project.id == bindparam("project_id"), build_project_visibility(user))
