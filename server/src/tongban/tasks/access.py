"""Loading and locking tasks for a user, and the user's rights on them."""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.active_users import get_active_user_ids
from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.conditions import match_any_id
from tongban.errors import ForbiddenError, NotFoundError
from tongban.projects.access import (
    can_manage_project,
    check_project_is_active,
    get_project_viewer_ids,
    lock_writable_project,
)
from tongban.projects.models import Project
from tongban.tasks.models import Task, TaskAction
from tongban.tasks.visibility import build_task_visibility

OWNER_ACTIONS = [TaskAction.EDIT, TaskAction.DELETE, TaskAction.COMMENT]
ASSIGNEE_ACTIONS = [TaskAction.EDIT, TaskAction.COMMENT]
VIEWER_ACTIONS = [TaskAction.COMMENT]

IS_REQUESTED_TASK = match_any_id(Task.id, "task_ids")

PROJECT_LOCK_STATEMENT = (
    select(Project)
    .where(Project.id.in_(select(Task.project_id).where(IS_REQUESTED_TASK)))
    .where(Project.company_id == ActorPlaceholder.company_id)
    .order_by(Project.id)
    .with_for_update(read=True, key_share=True)
)


def get_allowed_actions(
    user: Actor, creator_id: UUID, assignee_id: UUID, manager_id: UUID | None
) -> list[TaskAction]:
    """Return the rights of `user` on a visible task that is not in an archived project."""
    if user.id == creator_id or can_manage_project(user, manager_id):
        return OWNER_ACTIONS
    return ASSIGNEE_ACTIONS if user.id == assignee_id else VIEWER_ACTIONS


async def get_visible_task(db_session: AsyncSession, user: Actor, task_id: UUID) -> Task:
    task = await db_session.scalar(
        _select_visible_tasks(user.placeholder), user.build_parameters(task_ids=[task_id])
    )
    if task is None:
        raise NotFoundError(f"task_id={task_id} was not found")
    return task


async def lock_tasks(
    db_session: AsyncSession, user: Actor, task_ids: Collection[UUID], action: TaskAction
) -> list[Task]:
    """Lock `task_ids` for `action` and return them in the same order.

    Raises 404, 409 or 403 for the first task that is not visible, is in an archived project,
    or does not allow `action`.
    """
    parameters = user.build_parameters(task_ids=list(task_ids))
    locked_projects = await db_session.scalars(PROJECT_LOCK_STATEMENT, parameters)
    projects: dict[UUID | None, Project] = {project.id: project for project in locked_projects}
    locked_tasks = await db_session.scalars(_select_locked_tasks(user.placeholder), parameters)
    tasks = {task.id: task for task in locked_tasks}
    for task_id in task_ids:
        task = tasks.get(task_id)
        if task is None:
            raise NotFoundError(f"task_id={task_id} was not found")
        if task.project_id is not None and task.project_id not in projects:
            # A concurrent transaction moved the task between the two statements.
            projects[task.project_id] = await lock_writable_project(
                db_session, user, task.project_id
            )
        _check_action_is_allowed(user, task, projects.get(task.project_id), action)
    return [tasks[task_id] for task_id in task_ids]


async def lock_task(
    db_session: AsyncSession, user: Actor, task_id: UUID, action: TaskAction
) -> Task:
    (task,) = await lock_tasks(db_session, user, [task_id], action)
    return task


async def get_task_viewer_ids(db_session: AsyncSession, task: Task) -> set[UUID]:
    """Return the active users who can see `task`."""
    project_ids = [task.project_id] if task.project_id else []
    participant_ids = [] if task.project_id else [task.creator_id, task.assignee_id]
    viewer_ids = await get_project_viewer_ids(db_session, task.company_id, project_ids)
    return await get_active_user_ids(db_session, task.company_id, [*viewer_ids, *participant_ids])


@cache
def _select_visible_tasks(user: ActorPlaceholder) -> Select[Task]:
    return select(Task).where(IS_REQUESTED_TASK, build_task_visibility(user))


@cache
def _select_locked_tasks(user: ActorPlaceholder) -> Select[Task]:
    # A fixed lock order prevents deadlocks between bulk calls.
    return _select_visible_tasks(user).order_by(Task.id).with_for_update(key_share=True)


def _check_action_is_allowed(
    user: Actor, task: Task, project: Project | None, action: TaskAction
) -> None:
    if project is not None:
        check_project_is_active(project.id, project.status)
    manager_id = project.manager_id if project else None
    if action not in get_allowed_actions(user, task.creator_id, task.assignee_id, manager_id):
        raise ForbiddenError(
            "task_action_forbidden", f"user_id={user.id} cannot {action} task_id={task.id}"
        )
