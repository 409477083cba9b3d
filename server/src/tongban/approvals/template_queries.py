from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest, ApprovalTemplate, TemplateStep
from tongban.approvals.people import get_people_by_id
from tongban.approvals.segments import select_blocked_request_ids
from tongban.approvals.template_schemas import (
    Approver,
    TemplateCounts,
    TemplateResponse,
    TemplateStepResponse,
)
from tongban.errors import NotFoundError
from tongban.pagination import Page, PageRequest, paginate_statement


async def list_templates(
    db_session: AsyncSession, user: Actor, page_request: PageRequest, *, active: bool | None
) -> Page[TemplateResponse]:
    """Return the company's templates. Only an admin's list includes deactivated ones."""
    conditions = []
    if active is not None:
        conditions.append(ApprovalTemplate.active.is_(active))
    if not user.is_admin:
        conditions.append(ApprovalTemplate.active.is_(True))
    return await _fetch_template_page(db_session, user, page_request, *conditions)


async def get_template_response(
    db_session: AsyncSession, user: Actor, template_id: UUID
) -> TemplateResponse:
    page = await _fetch_template_page(
        db_session, user, PageRequest(), ApprovalTemplate.id == template_id
    )
    if not page.items:
        raise NotFoundError(f"template_id={template_id} was not found")
    return page.items[0]


async def count_templates(db_session: AsyncSession, user: Actor) -> TemplateCounts:
    has_deactivated_approver = exists().where(
        TemplateStep.template_id == ApprovalTemplate.id,
        TemplateStep.approver_id == User.id,
        ~User.active,
    )
    blocked_request_count = select(func.count()).select_from(
        select_blocked_request_ids(user).subquery()
    )
    statement = select(
        func.count(ApprovalTemplate.id).label("active_template_count"),
        func.count().filter(has_deactivated_approver).label("blocked_template_count"),
        blocked_request_count.label("blocked_request_count"),
    ).where(ApprovalTemplate.company_id == user.company_id, ApprovalTemplate.active)
    return TemplateCounts.model_validate((await db_session.execute(statement)).one())


async def _fetch_template_page(
    db_session: AsyncSession,
    user: Actor,
    page_request: PageRequest,
    *conditions: ColumnElement[bool],
) -> Page[TemplateResponse]:
    is_in_use = exists().where(ApprovalRequest.template_id == ApprovalTemplate.id)
    statement = (
        select(ApprovalTemplate, is_in_use.label("is_in_use"))
        .where(ApprovalTemplate.company_id == user.company_id, *conditions)
        .order_by(ApprovalTemplate.active.desc(), ApprovalTemplate.created_at)
    )
    result = await db_session.execute(
        paginate_statement(statement, ApprovalTemplate.id), page_request.build_parameters()
    )
    rows, next_offset = page_request.split_rows([row._asdict() for row in result.unique()])
    templates: list[ApprovalTemplate] = [row["ApprovalTemplate"] for row in rows]
    people_by_id = await get_people_by_id(
        db_session,
        (user_id for template in templates for user_id in template.approver_ids + template.cc_ids),
    )
    items = [
        _build_template_response(template, people_by_id, is_in_use=row["is_in_use"])
        for template, row in zip(templates, rows, strict=True)
    ]
    return Page(items=items, next_offset=next_offset)


def _build_template_response(
    template: ApprovalTemplate, people_by_id: dict[UUID, Approver], *, is_in_use: bool
) -> TemplateResponse:
    steps = [
        TemplateStepResponse(
            order=step.order, approver_id=step.approver_id, approver=people_by_id[step.approver_id]
        )
        for step in template.steps
    ]
    return TemplateResponse(
        id=template.id,
        company_id=template.company_id,
        name=template.name,
        icon=template.icon,
        fields=template.fields,
        steps=steps,
        cc_ids=template.cc_ids,
        cc_users=[people_by_id[cc_id] for cc_id in template.cc_ids],
        is_leave=template.is_leave,
        active=template.active,
        is_in_use=is_in_use,
        needs_approver=any(not step.approver.active for step in steps),
    )
