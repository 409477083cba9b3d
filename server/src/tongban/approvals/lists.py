"""The request lists. Each selects its page's ids first, and reads only those requests."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest, ReadReceipt
from tongban.approvals.schemas import RequestSegment, RequestSummary
from tongban.approvals.search import choose_search_statement
from tongban.approvals.segments import ADMIN_SEGMENTS, select_segment_ids
from tongban.errors import ForbiddenError
from tongban.pagination import (
    AnySelect,
    Page,
    PageRequest,
    RowValues,
    execute_paginated_statement,
    paginate_statement,
)
from tongban.text_search import build_search_parameters

HEADER_COLUMNS = (
    ApprovalRequest.id,
    ApprovalRequest.template_id,
    ApprovalRequest.title,
    ApprovalRequest.icon,
    ApprovalRequest.state,
    ApprovalRequest.current_step,
    ApprovalRequest.step_count,
    ApprovalRequest.submitter_id,
    ApprovalRequest.created_at,
    ApprovalRequest.updated_at,
)

Submitter = aliased(User, name="submitter")
CurrentApprover = aliased(User, name="current_approver")

SUMMARY_STATEMENT: AnySelect = (
    select(
        *HEADER_COLUMNS,
        ApprovalRequest.summary,
        Submitter.name.label("submitter_name"),
        Submitter.active.label("submitter_active"),
        CurrentApprover.id.label("approver_id"),
        CurrentApprover.name.label("approver_name"),
        CurrentApprover.active.label("approver_active"),
    )
    .join(Submitter, Submitter.id == ApprovalRequest.submitter_id)
    .outerjoin(CurrentApprover, CurrentApprover.id == ApprovalRequest.current_approver_id)
)

# The number of requests whose current approver is the actor.
PENDING_COUNT_STATEMENT = select(func.count()).where(
    ApprovalRequest.current_approver_id == ActorPlaceholder.id
)


async def list_requests(
    db_session: AsyncSession,
    user: Actor,
    segment: RequestSegment,
    search_text: str,
    page_request: PageRequest,
) -> Page[RequestSummary]:
    if segment in ADMIN_SEGMENTS and not user.is_admin:
        raise ForbiddenError("admin_required", f"segment={segment} requires role=admin")
    parameters = user.build_parameters(**build_search_parameters(search_text.lower()))
    if search_text:
        ids = await choose_search_statement(db_session, user.placeholder, segment, parameters)
    else:
        ids = select_segment_ids(user.placeholder, segment)
    rows, next_offset = await execute_paginated_statement(
        db_session, _select_page(user.placeholder, ids), page_request, parameters
    )
    return Page(items=[_build_summary(row) for row in rows], next_offset=next_offset)


@cache
def _select_page(user: ActorPlaceholder, ids: Select[UUID]) -> AnySelect:
    """`ids` must be a cached statement, because its identity is part of the cache key."""
    (id_column,) = ids.selected_columns
    page_ids = func.array(paginate_statement(ids.correlate(None), id_column).scalar_subquery())
    page = func.unnest(page_ids).table_valued("id", with_ordinality="position").render_derived()

    own_receipt = (
        select(ReadReceipt.request_id)
        .where(ReadReceipt.request_id == ApprovalRequest.id, ReadReceipt.user_id == user.id)
        .scalar_subquery()
    )
    is_unread = and_(ApprovalRequest.submitter_id != user.id, own_receipt.is_(None))
    return (
        SUMMARY_STATEMENT.add_columns(is_unread.label("is_unread"))
        .join(page, page.c.id == ApprovalRequest.id)
        .where(ApprovalRequest.company_id == user.company_id)
        .order_by(page.c.position)
    )


def _build_summary(row: RowValues) -> RequestSummary:
    row["submitter"] = _extract_person(row, "submitter")
    row["current_approver"] = _extract_person(row, "approver") if row["approver_id"] else None
    return RequestSummary.model_validate(row)


def _extract_person(row: RowValues, prefix: str) -> RowValues:
    return {name: row[f"{prefix}_{name}"] for name in ("id", "name", "active")}
