"""Moving approval steps from one approver to another."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.approvals.access import (
    CHAIN_LOAD_OPTIONS,
    check_request_is_pending,
    get_visible_request,
)
from tongban.approvals.events import build_notification_target, publish_request_change
from tongban.approvals.flow import replace_approver
from tongban.approvals.models import ApprovalRequest, RequestStep, StepReassignment, TemplateStep
from tongban.approvals.people import check_users_are_active
from tongban.approvals.schemas import ReassignmentCreate
from tongban.errors import ConflictError
from tongban.live_events import publish_event
from tongban.notifications.kinds import NotificationKind
from tongban.notifications.service import notify_users_in_bulk


async def reassign_step(
    db_session: AsyncSession, user: Actor, request_id: UUID, body: ReassignmentCreate, now: datetime
) -> None:
    # A deactivation also locks the user before the request, so the two cannot deadlock.
    await check_users_are_active(db_session, user.company_id, {"approverId": body.approver_id})
    request = await get_visible_request(
        db_session, user, request_id, for_update=True, with_chain=True
    )
    check_request_is_pending(request)
    step = {step.order: step for step in request.steps if step.is_pending}.get(body.step)
    if step is None:
        raise ConflictError("stale_step", f"step={body.step} is not a pending step")
    previous_approver_id = step.approver_id
    if previous_approver_id != body.approver_id:
        await _reassign_steps(db_session, user, {request: [step]}, body.approver_id, now)
        await publish_request_change(db_session, request)
        # The previous approver may no longer be a viewer, which also hides their notifications.
        stale_tags = [f"Request:{request_id}", "Notification"]
        publish_event(db_session, tags=stale_tags, user_ids=[previous_approver_id])


async def transfer_approver_steps(
    db_session: AsyncSession, user: Actor, *, from_user_id: UUID, to_user_id: UUID, now: datetime
) -> None:
    """Move the pending steps and the template steps of `from_user_id` to `to_user_id`.

    The caller has verified that `to_user_id` is another active user of the company.
    """
    await db_session.execute(
        update(TemplateStep)
        .where(TemplateStep.company_id == user.company_id, TemplateStep.approver_id == from_user_id)
        .values(approver_id=to_user_id)
    )
    request_ids = select(RequestStep.request_id).where(
        RequestStep.company_id == user.company_id,
        RequestStep.approver_id == from_user_id,
        RequestStep.is_pending,
    )
    requests = await db_session.scalars(
        select(ApprovalRequest)
        .where(ApprovalRequest.id.in_(request_ids))
        .order_by(ApprovalRequest.id)
        .options(*CHAIN_LOAD_OPTIONS)
        .with_for_update(key_share=True)
    )
    steps_by_request: dict[ApprovalRequest, list[RequestStep]] = {}
    for request in requests:
        for step in request.steps:
            if step.is_pending and step.approver_id == from_user_id:
                steps_by_request.setdefault(request, []).append(step)
    if steps_by_request:
        await _reassign_steps(db_session, user, steps_by_request, to_user_id, now)
    publish_event(db_session, tags=["Request", "Template"], company_id=user.company_id)


async def _reassign_steps(
    db_session: AsyncSession,
    user: Actor,
    steps_by_request: dict[ApprovalRequest, list[RequestStep]],
    approver_id: UUID,
    now: datetime,
) -> None:
    for request, steps in steps_by_request.items():
        for step in steps:
            db_session.add(
                StepReassignment(
                    company_id=user.company_id,
                    request_id=request.id,
                    step=step.order,
                    actor_id=user.id,
                    previous_approver_id=step.approver_id,
                    new_approver_id=approver_id,
                    at=now,
                )
            )
            replace_approver(request, step, approver_id, now)
    targets = [build_notification_target(request) for request in steps_by_request]
    await notify_users_in_bulk(
        db_session,
        user,
        kind=NotificationKind.APPROVAL_REASSIGNED,
        targets_by_user_id={approver_id: targets},
        now=now,
    )
