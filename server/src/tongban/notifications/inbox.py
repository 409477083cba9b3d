from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder, AnyActor
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest
from tongban.approvals.visibility import build_request_visibility
from tongban.errors import NotFoundError
from tongban.live_events import publish_event
from tongban.notifications.kinds import TargetType
from tongban.notifications.models import Notification
from tongban.notifications.schemas import MAX_UNREAD_COUNT, NotificationResponse, UnreadCount
from tongban.pagination import AnySelect, Page, PageRequest, fetch_page
from tongban.projects.models import Project
from tongban.projects.visibility import build_project_visibility
from tongban.tasks.models import Task
from tongban.tasks.visibility import build_task_visibility

IS_UNREAD = Notification.read_at.is_(None)


def build_target_visibility(user: AnyActor) -> ColumnElement[bool]:
    """Return whether `user` can see a notification's target now; NULL if it is deleted."""
    task = select(build_task_visibility(user)).where(Task.id == Notification.target_id)
    project = select(build_project_visibility(user)).where(Project.id == Notification.target_id)
    request = select(build_request_visibility(user)).where(
        ApprovalRequest.id == Notification.target_id
    )
    return case(
        (Notification.target_type == TargetType.TASK, task.scalar_subquery()),
        (Notification.target_type == TargetType.PROJECT, project.scalar_subquery()),
        (Notification.target_type == TargetType.REQUEST, request.scalar_subquery()),
        else_=True,
    )


def select_notifications() -> AnySelect:
    """Select the fields of `NotificationResponse`."""
    submitter_name = (
        select(User.name)
        .join(ApprovalRequest, ApprovalRequest.submitter_id == User.id)
        .where(ApprovalRequest.id == Notification.target_id)
        .correlate(Notification)
    )
    return select(
        Notification.id,
        Notification.kind,
        Notification.actor_id,
        User.name.label("actor_name"),
        Notification.target_type,
        Notification.target_id,
        Notification.target_title,
        submitter_name.label("submitter_name"),
        Notification.record_count,
        Notification.overdue_count,
        Notification.excerpt,
        Notification.should_alert,
        Notification.created_at,
        Notification.read_at,
    ).outerjoin_from(Notification, User, User.id == Notification.actor_id)


@cache
def select_unread_count(user: ActorPlaceholder) -> Select[int]:
    """Select the number on the badge, which stops counting at `MAX_UNREAD_COUNT`."""
    unread_ids = select(Notification.id).where(_build_inbox_condition(user), IS_UNREAD)
    return select(func.count()).select_from(unread_ids.limit(MAX_UNREAD_COUNT).subquery())


async def count_unread_notifications(db_session: AsyncSession, user: Actor) -> UnreadCount:
    counts = await db_session.scalars(
        select_unread_count(user.placeholder), user.build_parameters()
    )
    return UnreadCount(count=counts.one())


async def list_notifications(
    db_session: AsyncSession, user: Actor, page_request: PageRequest, *, unread_only: bool
) -> Page[NotificationResponse]:
    return await fetch_page(
        db_session,
        _select_inbox(user.placeholder, unread_only=unread_only),
        page_request,
        id_column=Notification.id,
        build_item=NotificationResponse.model_validate,
        parameters=user.build_parameters(),
    )


async def mark_notification_read(
    db_session: AsyncSession, user: Actor, notification_id: UUID, now: datetime
) -> None:
    updated_id = await db_session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user.id)
        .values(read_at=func.coalesce(Notification.read_at, now))
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"notification_id={notification_id} was not found")
    publish_event(db_session, tags=["Notification"], user_ids=[user.id])


async def mark_all_notifications_read(
    db_session: AsyncSession, user: Actor, target_id: UUID | None, now: datetime
) -> None:
    statement = update(Notification).where(Notification.user_id == user.id, IS_UNREAD)
    if target_id is not None:
        statement = statement.where(Notification.target_id == target_id)
    user_ids = await db_session.scalars(
        statement.values(read_at=now).returning(Notification.user_id)
    )
    publish_event(db_session, tags=["Notification"], user_ids=user_ids)


@cache
def _select_inbox(user: ActorPlaceholder, *, unread_only: bool) -> AnySelect:
    statement = select_notifications().where(_build_inbox_condition(user))
    if unread_only:
        statement = statement.where(IS_UNREAD)
    return statement.order_by(Notification.created_at.desc())


def _build_inbox_condition(user: ActorPlaceholder) -> ColumnElement[bool]:
    # The notification of a deleted record stays, and opens the "no longer available" state.
    return (Notification.user_id == user.id) & build_target_visibility(user).is_not(False)
