"""The notifications and cache invalidations that follow a change to a request."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.approvals.access import get_request_viewer_ids
from tongban.approvals.flow import FIRST_STEP
from tongban.approvals.models import ApprovalRequest, RequestState
from tongban.live_events import publish_event
from tongban.notifications.kinds import NotificationKind, NotificationTarget, TargetType
from tongban.notifications.service import notify_users

RecipientsByKind = dict[NotificationKind, set[UUID]]


def build_notification_target(request: ApprovalRequest) -> NotificationTarget:
    return NotificationTarget(TargetType.REQUEST, request.id, request.title)


async def publish_request_change(db_session: AsyncSession, request: ApprovalRequest) -> None:
    viewer_ids = await get_request_viewer_ids(db_session, request)
    publish_event(db_session, tags=[f"Request:{request.id}"], user_ids=viewer_ids)


async def publish_transition(
    db_session: AsyncSession,
    user: Actor,
    request: ApprovalRequest,
    now: datetime,
    comment: str | None = None,
) -> None:
    """Notify each person concerned, once, of the state and step that `request` has reached."""
    for kind, user_ids in _get_transition_recipients(request).items():
        await notify_users(
            db_session,
            user,
            kind=kind,
            user_ids=user_ids,
            target=build_notification_target(request),
            now=now,
            excerpt=comment,
        )
    await publish_request_change(db_session, request)


def _get_transition_recipients(request: ApprovalRequest) -> RecipientsByKind:
    approver_ids = {request.get_current_step().approver_id}
    outcome_recipient_ids = {request.submitter_id, *request.cc_ids}
    match request.state:
        case RequestState.PENDING if request.current_step == FIRST_STEP:
            return {
                NotificationKind.APPROVAL_REQUIRED: approver_ids,
                NotificationKind.REQUEST_COPIED: set(request.cc_ids) - approver_ids,
            }
        case RequestState.PENDING:
            return {
                NotificationKind.APPROVAL_REQUIRED: approver_ids,
                NotificationKind.REQUEST_STEP_APPROVED: {request.submitter_id} - approver_ids,
            }
        case RequestState.APPROVED:
            return {NotificationKind.REQUEST_APPROVED: outcome_recipient_ids}
        case RequestState.REJECTED:
            return {NotificationKind.REQUEST_REJECTED: outcome_recipient_ids}
        case RequestState.WITHDRAWN:
            return {NotificationKind.REQUEST_WITHDRAWN: outcome_recipient_ids | approver_ids}
