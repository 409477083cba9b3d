"""The live events and notifications that project writes cause."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.live_events import publish_event
from tongban.notifications.kinds import NotificationKind, NotificationTarget, TargetType
from tongban.notifications.service import notify_users
from tongban.projects.access import get_project_viewer_ids
from tongban.projects.models import Project


async def publish_project_change(
    db_session: AsyncSession,
    company_id: UUID,
    project_ids: Collection[UUID],
    tags: Iterable[str] = (),
) -> None:
    """Tell the viewers of `project_ids` that those projects, their history and `tags` are stale."""
    viewer_ids = await get_project_viewer_ids(db_session, company_id, project_ids)
    project_tags = [f"Project:{project_id}" for project_id in project_ids]
    publish_event(db_session, tags=[*project_tags, "Activity", *tags], user_ids=viewer_ids)


def build_notification_target(project: Project) -> NotificationTarget:
    return NotificationTarget(TargetType.PROJECT, project.id, project.name)


async def notify_project_users(
    db_session: AsyncSession,
    user: Actor,
    project: Project,
    kind: NotificationKind,
    user_ids: list[UUID],
    now: datetime,
) -> None:
    target = build_notification_target(project)
    await notify_users(db_session, user, kind=kind, user_ids=user_ids, target=target, now=now)
