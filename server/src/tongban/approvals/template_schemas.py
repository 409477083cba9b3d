from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from tongban.accounts.schemas import UserSummary
from tongban.approvals.fields import TemplateField
from tongban.approvals.models import TemplateIcon
from tongban.schemas import OMITTED, Name, RequestModel, ResponseModel

MAX_FIELD_COUNT = 30
MAX_STEP_COUNT = 10
MAX_CC_COUNT = 50

StepOrder = Annotated[int, Field(ge=1, le=MAX_STEP_COUNT)]


class StepInput(RequestModel):
    order: StepOrder
    approver_id: UUID


def check_field_keys(fields: list[TemplateField]) -> list[TemplateField]:
    if len({field.key for field in fields}) < len(fields):
        raise PydanticCustomError("duplicate_field_key", "Field keys should be unique")
    return fields


def sort_steps(steps: list[StepInput]) -> list[StepInput]:
    sorted_steps = sorted(steps, key=lambda step: step.order)
    if [step.order for step in sorted_steps] != list(range(1, len(steps) + 1)):
        raise PydanticCustomError("invalid_step_order", "Step orders should be consecutive from 1")
    return sorted_steps


FieldList = Annotated[
    list[TemplateField], Field(max_length=MAX_FIELD_COUNT), AfterValidator(check_field_keys)
]
StepList = Annotated[
    list[StepInput], Field(min_length=1, max_length=MAX_STEP_COUNT), AfterValidator(sort_steps)
]
CcIdList = Annotated[list[UUID], Field(max_length=MAX_CC_COUNT)]


class TemplateCreate(RequestModel):
    id: UUID | None = None
    name: Name
    icon: TemplateIcon = TemplateIcon.GENERAL
    fields: FieldList
    steps: StepList
    cc_ids: CcIdList = Field(default_factory=list)
    is_leave: bool = False


class TemplateUpdate(RequestModel):
    name: Name = OMITTED
    icon: TemplateIcon = OMITTED
    fields: FieldList = OMITTED
    steps: StepList = OMITTED
    cc_ids: CcIdList = OMITTED
    is_leave: bool = OMITTED
    active: bool = OMITTED


class Approver(UserSummary):
    department_name: str | None


class TemplateStepResponse(ResponseModel):
    order: int
    approver_id: UUID
    approver: Approver


class TemplateResponse(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
    icon: TemplateIcon
    fields: list[TemplateField]
    steps: list[TemplateStepResponse]
    cc_ids: list[UUID]
    cc_users: list[UserSummary]
    is_leave: bool
    active: bool
    is_in_use: bool
    needs_approver: bool


class TemplateCounts(ResponseModel):
    """The active templates, and the records that have a step with a deactivated approver."""

    active_template_count: int
    blocked_template_count: int
    blocked_request_count: int
