"""The detail response of one request."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.approvals.access import REQUEST_ID, get_visible_request
from tongban.approvals.fields import FieldType
from tongban.approvals.flow import get_allowed_operations, get_next_reminder_time
from tongban.approvals.lists import HEADER_COLUMNS
from tongban.approvals.models import (
    ApprovalAction,
    ApprovalRequest,
    ReadReceipt,
    RequestState,
    RequestStep,
    StepReassignment,
)
from tongban.approvals.people import get_people_by_id
from tongban.approvals.schemas import (
    ReaderRole,
    ReadStatus,
    ReassignmentResponse,
    RequestResponse,
    RequestStepResponse,
    StepStatus,
)
from tongban.approvals.template_schemas import Approver
from tongban.media.attachments import list_attachments
from tongban.media.models import Media

CURRENT_STEP_STATUSES_BY_STATE = {
    RequestState.PENDING: StepStatus.CURRENT,
    RequestState.APPROVED: StepStatus.APPROVED,
    RequestState.REJECTED: StepStatus.REJECTED,
    RequestState.WITHDRAWN: StepStatus.CANCELLED,
}

PeopleById = Mapping[UUID, Approver]

ACTIONS_STATEMENT = (
    select(ApprovalAction).filter_by(request_id=REQUEST_ID).order_by(ApprovalAction.step)
)
REASSIGNMENTS_STATEMENT = (
    select(StepReassignment)
    .filter_by(request_id=REQUEST_ID)
    .order_by(StepReassignment.sequence_number)
)
READ_TIMES_STATEMENT = select(ReadReceipt.user_id, ReadReceipt.first_read_at).filter_by(
    request_id=REQUEST_ID
)


async def get_request_response(
    db_session: AsyncSession, user: Actor, request_id: UUID
) -> RequestResponse:
    request = await get_visible_request(db_session, user, request_id, with_chain=True)
    parameters = {"request_id": request_id}
    actions = await db_session.scalars(ACTIONS_STATEMENT, parameters)
    reassignments = (await db_session.scalars(REASSIGNMENTS_STATEMENT, parameters)).all()
    read_times = dict((await db_session.execute(READ_TIMES_STATEMENT, parameters)).all())
    attachments = []
    if any(
        field["type"] == FieldType.ATTACHMENT and field["key"] in request.values
        for field in request.fields
    ):
        attachments = await list_attachments(db_session, Media.request_id, request_id)
    people = await get_people_by_id(db_session, _collect_user_ids(request, reassignments))
    approver_id = request.current_approver_id
    return RequestResponse(
        **{column.key: getattr(request, column.key) for column in HEADER_COLUMNS},
        company_id=request.company_id,
        submitter=people[request.submitter_id],
        current_approver=people[approver_id] if approver_id else None,
        fields=request.fields,
        values=request.values,
        is_leave=request.leave_start is not None,
        attachment_keys=[attachment.key for attachment in attachments],
        attachments=attachments,
        steps=[_build_step(request, step, people) for step in request.steps],
        cc_ids=request.cc_ids,
        actions=actions.all(),
        reassignments=[_build_reassignment(reassignment, people) for reassignment in reassignments],
        read_statuses=_build_read_statuses(request, read_times, people),
        allowed_actions=get_allowed_operations(user, request),
        next_reminder_at=get_next_reminder_time(request),
    )


def _collect_user_ids(
    request: ApprovalRequest, reassignments: Sequence[StepReassignment]
) -> set[UUID]:
    # Not only the participants: a reassignment can commit between the statements that load these.
    user_ids = {request.submitter_id, *request.cc_ids}
    user_ids.update(step.approver_id for step in request.steps)
    if request.current_approver_id is not None:
        user_ids.add(request.current_approver_id)
    for reassignment in reassignments:
        user_ids.add(reassignment.actor_id)
        user_ids.update([reassignment.previous_approver_id, reassignment.new_approver_id])
    return user_ids


def _get_step_status(request: ApprovalRequest, step: RequestStep) -> StepStatus:
    if step.order < request.current_step:
        return StepStatus.APPROVED
    if step.order == request.current_step:
        return CURRENT_STEP_STATUSES_BY_STATE[request.state]
    return StepStatus.UPCOMING if request.is_pending else StepStatus.CANCELLED


def _build_step(
    request: ApprovalRequest, step: RequestStep, people: PeopleById
) -> RequestStepResponse:
    return RequestStepResponse(
        order=step.order,
        approver_id=step.approver_id,
        approver=people[step.approver_id],
        status=_get_step_status(request, step),
        is_self_approval=step.approver_id == request.submitter_id,
    )


def _build_reassignment(reassignment: StepReassignment, people: PeopleById) -> ReassignmentResponse:
    return ReassignmentResponse(
        id=reassignment.id,
        step=reassignment.step,
        actor=people[reassignment.actor_id],
        previous_approver=people[reassignment.previous_approver_id],
        new_approver=people[reassignment.new_approver_id],
        at=reassignment.at,
    )


def _build_read_statuses(
    request: ApprovalRequest, read_times: Mapping[UUID, datetime], people: PeopleById
) -> list[ReadStatus]:
    """Return one status a person: the approvers in step order, then the other CC users."""
    roles_by_user_id = {step.approver_id: ReaderRole.APPROVER for step in request.steps}
    for cc_id in request.cc_ids:
        roles_by_user_id.setdefault(cc_id, ReaderRole.CC)
    return [
        ReadStatus(
            user_id=user_id, user=people[user_id], role=role, first_read_at=read_times.get(user_id)
        )
        for user_id, role in roles_by_user_id.items()
    ]
