"""Changes to a project's members and manager."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.active_users import get_active_user_ids
from tongban.accounts.actor import Actor
from tongban.activity.models import ActivityKind
from tongban.activity.service import ActivityEntry, build_change_entries, record_activities
from tongban.errors import ConflictError, InvalidInputError, NotFoundError
from tongban.notifications.kinds import NotificationKind
from tongban.notifications.service import notify_users_in_bulk
from tongban.projects.access import get_active_member_ids, lock_managed_project
from tongban.projects.events import (
    build_notification_target,
    notify_project_users,
    publish_project_change,
)
from tongban.projects.models import MAX_MEMBER_COUNT, Project, ProjectMember, ProjectStatus
from tongban.tasks.models import IS_TASK_OPEN, Task

# The subquery does not see the inserted rows.
INSERT_MEMBERSHIPS_STATEMENT = text("""
    WITH new_members AS (
        INSERT INTO project_members (company_id, project_id, user_id)
        SELECT :company_id, project_id, user_id
        FROM unnest(CAST(:project_ids AS uuid[])) AS project_id,
            unnest(CAST(:user_ids AS uuid[])) AS user_id
        ON CONFLICT DO NOTHING
        RETURNING project_id, user_id
    )
    SELECT
        project_id,
        array_agg(user_id) AS new_user_ids,
        count(*) + (SELECT count(*) FROM project_members WHERE project_id = new_members.project_id)
            AS member_count
    FROM new_members
    GROUP BY project_id
""")


async def add_members(
    db_session: AsyncSession, user: Actor, project_id: UUID, user_ids: list[UUID], now: datetime
) -> None:
    project = await lock_managed_project(db_session, user, project_id)
    await _add_and_notify_members(db_session, user, project, user_ids, now, field="userIds")


async def replace_members(
    db_session: AsyncSession, user: Actor, project: Project, member_ids: list[UUID], now: datetime
) -> None:
    """Make `member_ids` and the manager the members of `project`, which the caller has locked."""
    statement = select(ProjectMember.user_id).where(ProjectMember.project_id == project.id)
    current_ids = set(await db_session.scalars(statement))
    new_ids = set(member_ids) - current_ids
    await _add_and_notify_members(db_session, user, project, new_ids, now, field="memberIds")
    for member_id in current_ids - {project.manager_id, *member_ids}:
        await remove_member(
            db_session, user, project.id, member_id=member_id, reassign_to_id=None, now=now
        )


async def join_projects(
    db_session: AsyncSession,
    user: Actor,
    project_ids: Collection[UUID],
    member_id: UUID,
    now: datetime,
) -> None:
    """Add `member_id` to `project_ids`. The caller has authorized `user` and validated the ids."""
    if project_ids:
        await _add_memberships(db_session, user, project_ids, [member_id], now)


async def remove_member(
    db_session: AsyncSession,
    user: Actor,
    project_id: UUID,
    *,
    member_id: UUID,
    reassign_to_id: UUID | None,
    now: datetime,
) -> None:
    """Remove `member_id` and validate `reassign_to_id`. The caller reassigns the open tasks."""
    project = await lock_managed_project(db_session, user, project_id)
    if member_id == project.manager_id:
        raise ConflictError(
            "manager_not_removable", f"user_id={member_id} manages project_id={project_id}"
        )
    # Precedes the delete, so that the removed member is among the recipients.
    await publish_project_change(
        db_session, user.company_id, [project_id], ["Task", "Notification"]
    )
    removed_id = await db_session.scalar(
        delete(ProjectMember)
        .where(ProjectMember.project_id == project_id, ProjectMember.user_id == member_id)
        .returning(ProjectMember.user_id)
    )
    if removed_id is None:
        raise NotFoundError(f"user_id={member_id} is not a member of project_id={project_id}")
    if reassign_to_id is None:
        await _check_no_open_tasks(db_session, project_id, member_id)
    else:
        await check_is_active_member(db_session, project_id, reassign_to_id, field="reassignToId")
    entry = ActivityEntry(ActivityKind.MEMBER_REMOVED, project_id, old_value=member_id)
    await record_activities(db_session, user, [entry], now)


async def transfer_managed_projects(
    db_session: AsyncSession, user: Actor, from_user_id: UUID, to_user_id: UUID, now: datetime
) -> None:
    """Make `to_user_id` the manager of the active projects of `from_user_id`."""
    statement = (
        select(Project)
        .where(
            Project.company_id == user.company_id,
            Project.manager_id == from_user_id,
            Project.status == ProjectStatus.ACTIVE,
        )
        .order_by(Project.id)
        .with_for_update()
    )
    projects = list(await db_session.scalars(statement))
    await join_projects(db_session, user, [project.id for project in projects], to_user_id, now)
    entries = []
    for project in projects:
        entries += build_change_entries(
            ActivityKind.PROJECT_UPDATED, project, {"manager_id": to_user_id}, project_id=project.id
        )
        project.manager_id = to_user_id
    await record_activities(db_session, user, entries, now)
    await notify_users_in_bulk(
        db_session,
        user,
        kind=NotificationKind.PROJECT_MANAGER_ASSIGNED,
        targets_by_user_id={
            to_user_id: [build_notification_target(project) for project in projects]
        },
        now=now,
    )


async def insert_memberships(
    db_session: AsyncSession,
    company_id: UUID,
    project_ids: Collection[UUID],
    user_ids: Collection[UUID],
) -> list[tuple[UUID, UUID]]:
    """Add each of `user_ids` to each of `project_ids`. Return the new (project, user) id pairs."""
    parameters = {
        "company_id": company_id,
        "project_ids": list(project_ids),
        "user_ids": list(user_ids),
    }
    rows = (await db_session.execute(INSERT_MEMBERSHIPS_STATEMENT, parameters)).all()
    for row in rows:
        if row.member_count > MAX_MEMBER_COUNT:
            raise InvalidInputError(
                "too_many_members",
                f"project_id={row.project_id} would exceed {MAX_MEMBER_COUNT} members",
            )
    return [(row.project_id, user_id) for row in rows for user_id in row.new_user_ids]


async def check_users_are_active(
    db_session: AsyncSession, company_id: UUID, user_ids: Collection[UUID], *, field: str
) -> None:
    active_ids = await get_active_user_ids(db_session, company_id, user_ids)
    invalid_ids = set(user_ids).difference(active_ids)
    if invalid_ids:
        raise InvalidInputError(
            "invalid_member",
            f"user_id={min(invalid_ids)} is not an active user of the company",
            field=field,
        )


async def check_is_active_member(
    db_session: AsyncSession, project_id: UUID, user_id: UUID, *, field: str
) -> None:
    if user_id not in await get_active_member_ids(db_session, project_id):
        raise InvalidInputError(
            "not_project_member",
            f"user_id={user_id} is not an active member of project_id={project_id}",
            field=field,
        )


async def _add_and_notify_members(
    db_session: AsyncSession,
    user: Actor,
    project: Project,
    user_ids: Collection[UUID],
    now: datetime,
    *,
    field: str,
) -> None:
    await check_users_are_active(db_session, user.company_id, user_ids, field=field)
    added_ids = await _add_memberships(db_session, user, [project.id], user_ids, now)
    await notify_project_users(
        db_session, user, project, NotificationKind.PROJECT_MEMBER_ADDED, added_ids, now
    )


async def _add_memberships(
    db_session: AsyncSession,
    user: Actor,
    project_ids: Collection[UUID],
    user_ids: Collection[UUID],
    now: datetime,
) -> list[UUID]:
    """Insert, record and publish memberships. Return the user id of each new one."""
    memberships = await insert_memberships(db_session, user.company_id, project_ids, user_ids)
    entries = [
        ActivityEntry(ActivityKind.MEMBER_ADDED, project_id, new_value=user_id)
        for project_id, user_id in memberships
    ]
    await record_activities(db_session, user, entries, now)
    await publish_project_change(db_session, user.company_id, project_ids, ["Task"])
    return [user_id for _project_id, user_id in memberships]


async def _check_no_open_tasks(db_session: AsyncSession, project_id: UUID, user_id: UUID) -> None:
    open_task_exists = exists().where(
        Task.project_id == project_id, Task.assignee_id == user_id, IS_TASK_OPEN
    )
    if await db_session.scalar(select(open_task_exists)):
        raise ConflictError(
            "member_has_open_tasks",
            f"user_id={user_id} has open tasks in project_id={project_id}; pass reassignToId",
        )
