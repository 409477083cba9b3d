"""Which requests each list segment has, and in which order. One index serves each segment."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, select

from tongban.accounts.actor import ActorPlaceholder, AnyActor
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest, RequestParticipant, RequestStep
from tongban.approvals.schemas import RequestSegment
from tongban.conditions import match_any_row

ADMIN_SEGMENTS = (RequestSegment.ALL_PENDING, RequestSegment.BLOCKED)
PARTICIPANT_SEGMENTS = (RequestSegment.CC, RequestSegment.DONE)

ALL_PENDING_IDS = (
    select(ApprovalRequest.id)
    .where(
        ApprovalRequest.company_id == ActorPlaceholder.company_id,
        ApprovalRequest.current_approver_id.is_not(None),
    )
    .order_by(ApprovalRequest.updated_at)
)


@cache
def select_segment_ids(user: ActorPlaceholder, segment: RequestSegment) -> Select[UUID]:
    request_ids = select(ApprovalRequest.id)
    participated_ids = select(RequestParticipant.request_id).filter_by(user_id=user.id)
    match segment:
        case RequestSegment.TO_ME:
            statement = request_ids.where(ApprovalRequest.current_approver_id == user.id)
            return statement.order_by(ApprovalRequest.updated_at.desc())
        case RequestSegment.SUBMITTED:
            statement = request_ids.where(ApprovalRequest.submitter_id == user.id)
            return statement.order_by(ApprovalRequest.created_at.desc())
        case RequestSegment.CC:
            statement = participated_ids.where(RequestParticipant.cc_position.is_not(None))
            return statement.order_by(RequestParticipant.submitted_at.desc())
        case RequestSegment.DONE:
            statement = participated_ids.where(RequestParticipant.done_at.is_not(None))
            return statement.order_by(RequestParticipant.done_at.desc())
        case RequestSegment.ALL_PENDING:
            return ALL_PENDING_IDS
        case RequestSegment.BLOCKED:
            is_blocked = match_any_row(ApprovalRequest.id, select_blocked_request_ids(user))
            return ALL_PENDING_IDS.where(is_blocked)


def select_blocked_request_ids(user: AnyActor) -> Select[UUID]:
    """Select the requests that have a pending step with a deactivated approver."""
    deactivated_ids = select(User.id).where(User.company_id == user.company_id, ~User.active)
    return (
        select(RequestStep.request_id)
        .where(match_any_row(RequestStep.approver_id, deactivated_ids), RequestStep.is_pending)
        .distinct()
    )
