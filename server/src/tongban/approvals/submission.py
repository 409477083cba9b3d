"""Creation of a request from a template."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.approvals.events import publish_transition
from tongban.approvals.fields import (
    DateRange,
    FieldType,
    FieldValues,
    get_leave_field,
    parse_fields,
    select_values,
    validate_values,
)
from tongban.approvals.flow import FIRST_STEP, update_participants
from tongban.approvals.models import ApprovalRequest, ApprovalTemplate, RequestState, RequestStep
from tongban.approvals.people import lock_active_user_ids
from tongban.approvals.schemas import RequestCreate
from tongban.approvals.summaries import build_search_text, build_summary
from tongban.approvals.templates import lock_template
from tongban.errors import InvalidInputError
from tongban.idempotency import is_repeated_create
from tongban.media.attachments import set_attachments
from tongban.media.models import Media

# An index entry holds at most 2,704 bytes.
MAX_SHORT_SEARCH_TEXT_LENGTH = 300


async def submit_request(
    db_session: AsyncSession, user: Actor, body: RequestCreate, now: datetime
) -> UUID:
    request_id = body.id or uuid4()
    if await is_repeated_create(db_session, body.id, ApprovalRequest.submitter_id, user.id):
        return request_id
    template = await lock_template(db_session, user, body.template_id, shared=True)
    active_user_ids = await lock_active_user_ids(
        db_session, user.company_id, template.approver_ids + template.cc_ids
    )
    _check_template_is_submittable(template, active_user_ids)

    request = _build_request(request_id, user, template, now)
    attachment_keys_by_field = _set_values(request, template, body.values)
    update_participants(request, [cc_id for cc_id in template.cc_ids if cc_id in active_user_ids])
    db_session.add(request)
    await db_session.flush()
    await _attach_files(db_session, user, request, attachment_keys_by_field)
    await publish_transition(db_session, user, request, now)
    return request_id


def _check_template_is_submittable(template: ApprovalTemplate, active_user_ids: set[UUID]) -> None:
    if not template.active:
        raise InvalidInputError(
            "template_deactivated", f"template_id={template.id} is deactivated", field="templateId"
        )
    for index, step in enumerate(template.steps):
        if step.approver_id not in active_user_ids:
            raise InvalidInputError(
                "approver_deactivated",
                f"The approver of step {step.order} is deactivated",
                field=f"steps.{index}",
            )


def _build_request(
    request_id: UUID, user: Actor, template: ApprovalTemplate, now: datetime
) -> ApprovalRequest:
    steps = [
        RequestStep(
            order=step.order,
            company_id=user.company_id,
            approver_id=step.approver_id,
            is_pending=True,
        )
        for step in template.steps
    ]
    return ApprovalRequest(
        id=request_id,
        company_id=user.company_id,
        template_id=template.id,
        submitter_id=user.id,
        title=template.name,
        icon=template.icon,
        fields=template.fields,
        state=RequestState.PENDING,
        steps=steps,
        step_count=len(steps),
        current_step=FIRST_STEP,
        current_approver_id=steps[0].approver_id,
        created_at=now,
        updated_at=now,
    )


def _set_values(
    request: ApprovalRequest, template: ApprovalTemplate, raw_values: FieldValues
) -> FieldValues:
    """Set `values` and the columns derived from it, and return the attachment fields' values."""
    fields = parse_fields(template.fields)
    request.values = validate_values(fields, raw_values)
    request.summary = build_summary(fields, request.values)
    request.search_text = build_search_text(request.title, fields, request.values)
    if len(request.search_text) <= MAX_SHORT_SEARCH_TEXT_LENGTH:
        request.short_search_text = request.search_text
    leave_field = get_leave_field(fields)
    if template.is_leave and leave_field is not None:
        leave_range = DateRange.model_validate(request.values[leave_field.key])
        request.leave_start, request.leave_end = leave_range.start, leave_range.end
    return select_values(fields, request.values, FieldType.ATTACHMENT)


async def _attach_files(
    db_session: AsyncSession, user: Actor, request: ApprovalRequest, keys_by_field: FieldValues
) -> None:
    # The list grows by one field a call, so that an error names the field that caused it.
    attachment_keys: list[str] = []
    for field_key, keys in keys_by_field.items():
        attachment_keys.extend(keys)
        await set_attachments(
            db_session,
            user,
            attachment_keys,
            record_column=Media.request_id,
            record_id=request.id,
            now=request.created_at,
            field=f"values.{field_key}",
        )
