from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.approvals.fields import get_leave_field, parse_fields
from tongban.approvals.models import ApprovalRequest, ApprovalTemplate, TemplateCcUser, TemplateStep
from tongban.approvals.people import check_users_are_active
from tongban.approvals.template_schemas import StepInput, TemplateCreate, TemplateUpdate
from tongban.errors import ConflictError, InvalidInputError, NotFoundError
from tongban.idempotency import is_repeated_create
from tongban.live_events import publish_event

TEMPLATE_STATEMENT = select(ApprovalTemplate).where(
    ApprovalTemplate.id == bindparam("template_id"),
    ApprovalTemplate.company_id == ActorPlaceholder.company_id,
)
LOCK_STATEMENTS = {
    shared: TEMPLATE_STATEMENT.with_only_columns(ApprovalTemplate.id).with_for_update(read=shared)
    for shared in (False, True)
}


async def lock_template(
    db_session: AsyncSession, user: Actor, template_id: UUID, *, shared: bool = False
) -> ApprovalTemplate:
    parameters = user.build_parameters(template_id=template_id)
    # The lock is a statement of its own, so that the steps are read after any wait for it.
    if await db_session.scalar(LOCK_STATEMENTS[shared], parameters) is None:
        raise NotFoundError(f"template_id={template_id} was not found")
    return (await db_session.scalars(TEMPLATE_STATEMENT, parameters)).unique().one()


async def create_template(
    db_session: AsyncSession, user: Actor, body: TemplateCreate, now: datetime
) -> UUID:
    template_id = body.id or uuid4()
    if await is_repeated_create(db_session, body.id, ApprovalTemplate.creator_id, user.id):
        return template_id
    template = ApprovalTemplate(
        **body.model_dump(include={"name", "icon", "fields", "is_leave"}),
        id=template_id,
        company_id=user.company_id,
        creator_id=user.id,
        active=True,
        created_at=now,
        steps=await _build_steps(db_session, user, body.steps),
        cc_users=await _build_cc_users(db_session, user, body.cc_ids),
    )
    _check_leave_field(template)
    db_session.add(template)
    publish_template_change(db_session, user)
    return template_id


async def update_template(
    db_session: AsyncSession, user: Actor, template_id: UUID, body: TemplateUpdate
) -> None:
    template = await lock_template(db_session, user, template_id)
    changes = body.model_dump(include=body.model_fields_set - {"steps", "cc_ids"})
    for name, value in changes.items():
        setattr(template, name, value)
    if "steps" in body.model_fields_set:
        template.steps = await _build_steps(db_session, user, body.steps)
    if "cc_ids" in body.model_fields_set:
        template.cc_users = await _build_cc_users(db_session, user, body.cc_ids)
    _check_leave_field(template)
    publish_template_change(db_session, user)


async def delete_template(db_session: AsyncSession, user: Actor, template_id: UUID) -> None:
    template = await lock_template(db_session, user, template_id)
    if await db_session.scalar(select(exists().where(ApprovalRequest.template_id == template_id))):
        raise ConflictError("template_in_use", f"A request refers to template_id={template_id}")
    await db_session.delete(template)
    publish_template_change(db_session, user)


def publish_template_change(db_session: AsyncSession, user: Actor) -> None:
    publish_event(db_session, tags=["Template"], company_id=user.company_id)


async def _build_steps(
    db_session: AsyncSession, user: Actor, steps: Sequence[StepInput]
) -> list[TemplateStep]:
    approver_ids_by_field = {f"steps.{index}": step.approver_id for index, step in enumerate(steps)}
    await check_users_are_active(db_session, user.company_id, approver_ids_by_field)
    return [TemplateStep(**step.model_dump(), company_id=user.company_id) for step in steps]


async def _build_cc_users(
    db_session: AsyncSession, user: Actor, cc_ids: Sequence[UUID]
) -> list[TemplateCcUser]:
    cc_ids_by_field = {f"ccIds.{index}": cc_id for index, cc_id in enumerate(cc_ids)}
    await check_users_are_active(db_session, user.company_id, cc_ids_by_field)
    return [
        TemplateCcUser(user_id=cc_id, company_id=user.company_id, position=position)
        for position, cc_id in enumerate(dict.fromkeys(cc_ids))
    ]


def _check_leave_field(template: ApprovalTemplate) -> None:
    if template.is_leave and get_leave_field(parse_fields(template.fields)) is None:
        raise InvalidInputError(
            "leave_range_required",
            "isLeave=true needs exactly one required dateRange field",
            field="isLeave",
        )
