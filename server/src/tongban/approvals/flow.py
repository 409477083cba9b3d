"""The state transitions of a request, on an entity whose steps and participants are loaded."""

from datetime import datetime, timedelta
from uuid import UUID

from tongban.accounts.actor import Actor
from tongban.approvals.access import check_request_is_pending
from tongban.approvals.models import (
    ActionType,
    ApprovalRequest,
    RequestParticipant,
    RequestState,
    RequestStep,
)
from tongban.approvals.schemas import RequestOperation
from tongban.errors import ConflictError, ForbiddenError

FIRST_STEP = 1
REMINDER_INTERVAL = timedelta(hours=1)
RESUBMITTABLE_STATES = (RequestState.REJECTED, RequestState.WITHDRAWN)
FINAL_STATES_BY_ACTION = {
    ActionType.APPROVE: RequestState.APPROVED,
    ActionType.REJECT: RequestState.REJECTED,
    ActionType.WITHDRAW: RequestState.WITHDRAWN,
}


def get_allowed_operations(user: Actor, request: ApprovalRequest) -> list[RequestOperation]:
    is_submitter = user.id == request.submitter_id
    is_current_approver = user.id == request.current_approver_id
    is_own_pending = is_submitter and request.is_pending
    is_allowed_by_operation = {
        RequestOperation.APPROVE: is_current_approver,
        RequestOperation.REJECT: is_current_approver,
        RequestOperation.WITHDRAW: is_own_pending and request.current_step == FIRST_STEP,
        RequestOperation.REMIND: is_own_pending and not is_current_approver,
        RequestOperation.REASSIGN: user.is_admin and request.is_pending,
        RequestOperation.COMMENT: request.is_pending,
        RequestOperation.RESUBMIT: is_submitter and request.state in RESUBMITTABLE_STATES,
    }
    return [operation for operation, is_allowed in is_allowed_by_operation.items() if is_allowed]


def get_next_reminder_time(request: ApprovalRequest) -> datetime | None:
    return None if request.reminded_at is None else request.reminded_at + REMINDER_INTERVAL


def check_is_submitter(user: Actor, request: ApprovalRequest) -> None:
    if user.id != request.submitter_id:
        raise ForbiddenError(
            "not_submitter", f"user_id={user.id} did not submit request_id={request.id}"
        )


def check_action(user: Actor, request: ApprovalRequest, action: ActionType, step: int) -> None:
    # Staleness comes before rights, so that the loser of a race gets 409 and not 403.
    check_request_is_pending(request)
    if step != request.current_step:
        raise ConflictError("stale_step", f"step={step}, expected {request.current_step}")
    if RequestOperation(action) in get_allowed_operations(user, request):
        return
    if action != ActionType.WITHDRAW:
        raise ForbiddenError(
            "not_current_approver", f"user_id={user.id} is not the approver of step={step}"
        )
    check_is_submitter(user, request)
    raise ConflictError("withdrawal_not_allowed", f"request_id={request.id} has an approved step")


def apply_action(
    request: ApprovalRequest, actor_id: UUID, action: ActionType, now: datetime
) -> None:
    if action == ActionType.APPROVE and request.current_step < request.step_count:
        request.current_step += 1
        _set_current_approver(request, request.get_current_step().approver_id, now)
    else:
        request.state = FINAL_STATES_BY_ACTION[action]
        _set_current_approver(request, None, now)
    for step in request.steps:
        step.is_pending = request.is_pending and step.order >= request.current_step
    for participant in request.participants:
        is_newly_finished = not request.is_pending and participant.done_at is None
        if participant.user_id == actor_id or is_newly_finished:
            participant.done_at = now


def replace_approver(
    request: ApprovalRequest, step: RequestStep, approver_id: UUID, now: datetime
) -> None:
    step.approver_id = approver_id
    if step.order == request.current_step:
        _set_current_approver(request, approver_id, now)
    update_participants(request, request.cc_ids)


def update_participants(request: ApprovalRequest, cc_ids: list[UUID]) -> None:
    """Make the participants exactly the submitter, the approvers and `cc_ids`."""
    user_ids = {request.submitter_id, *(step.approver_id for step in request.steps), *cc_ids}
    existing_participants = {
        participant.user_id: participant for participant in request.participants
    }
    request.participants = [
        existing_participants.get(user_id)
        or RequestParticipant(
            user_id=user_id,
            company_id=request.company_id,
            cc_position=cc_ids.index(user_id) if user_id in cc_ids else None,
            submitted_at=request.created_at,
            submitter_id=request.submitter_id,
            short_search_text=request.short_search_text,
        )
        for user_id in user_ids
    ]


def _set_current_approver(
    request: ApprovalRequest, approver_id: UUID | None, now: datetime
) -> None:
    if approver_id != request.current_approver_id:
        request.reminded_at = None
    request.current_approver_id = approver_id
    request.updated_at = now
