from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from tongban.accounts.schemas import UserSummary
from tongban.approvals.fields import DateRange, FieldType, TemplateField
from tongban.approvals.models import ActionType, RequestState, TemplateIcon
from tongban.approvals.template_schemas import MAX_FIELD_COUNT, StepOrder, TemplateStepResponse
from tongban.media.schemas import Attachment
from tongban.schemas import Remark, RequestModel, ResponseModel


class RequestSegment(StrEnum):
    TO_ME = "toMe"
    SUBMITTED = "submitted"
    CC = "cc"
    DONE = "done"
    ALL_PENDING = "allPending"
    BLOCKED = "blocked"


class RequestOperation(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    WITHDRAW = "withdraw"
    REMIND = "remind"
    REASSIGN = "reassign"
    COMMENT = "comment"
    RESUBMIT = "resubmit"


class StepStatus(StrEnum):
    APPROVED = "approved"
    REJECTED = "rejected"
    CURRENT = "current"
    UPCOMING = "upcoming"
    CANCELLED = "cancelled"


class ReaderRole(StrEnum):
    APPROVER = "approver"
    CC = "cc"


class RequestCreate(RequestModel):
    id: UUID | None = None
    template_id: UUID
    values: Annotated[dict[str, Any], Field(max_length=MAX_FIELD_COUNT)]


class ActionCreate(RequestModel):
    action: ActionType
    step: StepOrder
    comment: Remark | None = None


class ReassignmentCreate(RequestModel):
    step: StepOrder
    approver_id: UUID


class SummaryValue(ResponseModel):
    type: FieldType
    value: str | DateRange


class RequestHeader(ResponseModel):
    id: UUID
    template_id: UUID
    title: str
    icon: TemplateIcon
    state: RequestState
    current_step: int
    step_count: int
    submitter_id: UUID
    submitter: UserSummary
    current_approver: UserSummary | None
    created_at: datetime
    updated_at: datetime


class RequestSummary(RequestHeader):
    summary: list[SummaryValue]
    is_unread: bool


class RequestStepResponse(TemplateStepResponse):
    status: StepStatus
    is_self_approval: bool


class ActionResponse(ResponseModel):
    id: UUID
    request_id: UUID
    step: int
    actor_id: UUID
    action: ActionType
    comment: str
    at: datetime


class ReassignmentResponse(ResponseModel):
    id: UUID
    step: int
    actor: UserSummary
    previous_approver: UserSummary
    new_approver: UserSummary
    at: datetime


class ReadStatus(ResponseModel):
    user_id: UUID
    user: UserSummary
    role: ReaderRole
    first_read_at: datetime | None


class RequestResponse(RequestHeader):
    company_id: UUID
    fields: list[TemplateField]
    values: dict[str, str | DateRange | list[str]]
    is_leave: bool
    attachment_keys: list[str]
    attachments: list[Attachment]
    steps: list[RequestStepResponse]
    cc_ids: list[UUID]
    actions: list[ActionResponse]
    reassignments: list[ReassignmentResponse]
    read_statuses: list[ReadStatus]
    allowed_actions: list[RequestOperation]
    next_reminder_at: datetime | None


class RequestCounts(ResponseModel):
    pending_count: int
