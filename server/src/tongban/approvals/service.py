"""Actions, reminders and read receipts on an existing request."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.approvals import flow
from tongban.approvals.access import check_request_is_pending, get_visible_request
from tongban.approvals.events import (
    build_notification_target,
    publish_request_change,
    publish_transition,
)
from tongban.approvals.models import ApprovalAction, ReadReceipt
from tongban.approvals.schemas import ActionCreate
from tongban.errors import ConflictError, RateLimitError
from tongban.live_events import publish_event
from tongban.notifications.kinds import NotificationKind
from tongban.notifications.service import notify_users


async def record_action(
    db_session: AsyncSession, user: Actor, request_id: UUID, body: ActionCreate, now: datetime
) -> None:
    request = await get_visible_request(
        db_session, user, request_id, for_update=True, with_chain=True
    )
    flow.check_action(user, request, body.action, body.step)
    flow.apply_action(request, user.id, body.action, now)
    db_session.add(
        ApprovalAction(
            company_id=user.company_id,
            request_id=request_id,
            step=body.step,
            actor_id=user.id,
            action=body.action,
            comment=body.comment or "",
            at=now,
        )
    )
    await publish_transition(db_session, user, request, now, body.comment or None)


async def remind_approver(
    db_session: AsyncSession, user: Actor, request_id: UUID, now: datetime
) -> None:
    request = await get_visible_request(
        db_session, user, request_id, for_update=True, with_chain=True
    )
    flow.check_is_submitter(user, request)
    check_request_is_pending(request)
    approver_id = request.get_current_step().approver_id
    is_approver_active = await db_session.scalar(select(User.active).where(User.id == approver_id))
    if approver_id == user.id or not is_approver_active:
        raise ConflictError(
            "no_reminder_recipient", "The current approver is the submitter or is deactivated"
        )
    next_reminder_at = flow.get_next_reminder_time(request)
    if next_reminder_at is not None and now < next_reminder_at:
        raise RateLimitError(
            "reminder_rate_limited", f"The next reminder is allowed at {next_reminder_at}"
        )
    request.reminded_at = now
    await notify_users(
        db_session,
        user,
        kind=NotificationKind.APPROVAL_REMINDER,
        user_ids=[approver_id],
        target=build_notification_target(request),
        now=now,
    )
    publish_event(db_session, tags=[f"Request:{request_id}"], user_ids=[user.id])


async def mark_request_read(
    db_session: AsyncSession, user: Actor, request_id: UUID, now: datetime
) -> None:
    request = await get_visible_request(db_session, user, request_id)
    statement = (
        insert(ReadReceipt)
        .values(
            request_id=request_id, user_id=user.id, company_id=user.company_id, first_read_at=now
        )
        .on_conflict_do_nothing()
        .returning(ReadReceipt.user_id)
    )
    if await db_session.scalar(statement) is not None:
        await publish_request_change(db_session, request)
