"""The request lists. Each selects its page's ids from one index, and reads only those requests."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tongban.accounts.actor import Actor, ActorPlaceholder, AnyActor
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest, ReadReceipt, RequestParticipant, RequestStep
from tongban.approvals.schemas import RequestSegment, RequestSummary
from tongban.conditions import match_any_row
from tongban.errors import ForbiddenError
from tongban.pagination import (
    AnySelect,
    Page,
    PageRequest,
    RowValues,
    execute_paginated_statement,
    paginate_statement,
)
from tongban.text_search import SEARCH_PATTERN, build_search_parameters, match_indexed_substring

ADMIN_SEGMENTS = (RequestSegment.ALL_PENDING, RequestSegment.BLOCKED)
PARTICIPANT_SEGMENTS = (RequestSegment.CC, RequestSegment.DONE)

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
    statement = _select_page(user.placeholder, segment, has_query=bool(search_text))
    parameters = user.build_parameters(**build_search_parameters(search_text.lower()))
    rows, next_offset = await execute_paginated_statement(
        db_session, statement, page_request, parameters
    )
    return Page(items=[_build_summary(row) for row in rows], next_offset=next_offset)


def select_blocked_request_ids(user: AnyActor) -> Select[UUID]:
    """Select the requests that have a pending step with a deactivated approver."""
    deactivated_ids = select(User.id).where(User.company_id == user.company_id, ~User.active)
    return (
        select(RequestStep.request_id)
        .where(match_any_row(RequestStep.approver_id, deactivated_ids), RequestStep.is_pending)
        .distinct()
    )


@cache
def _select_page(user: ActorPlaceholder, segment: RequestSegment, *, has_query: bool) -> AnySelect:
    ids = _select_segment_ids(user, segment).correlate(None)
    (id_column,) = ids.selected_columns
    if has_query:
        ids = ids.where(_build_search_condition(user, segment, id_column))
    page_ids = func.array(paginate_statement(ids, id_column).scalar_subquery())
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


def _select_segment_ids(user: ActorPlaceholder, segment: RequestSegment) -> Select[UUID]:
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
            statement = request_ids.where(
                ApprovalRequest.company_id == user.company_id,
                ApprovalRequest.current_approver_id.is_not(None),
            )
            return statement.order_by(ApprovalRequest.updated_at)
        case RequestSegment.BLOCKED:
            is_blocked = match_any_row(ApprovalRequest.id, select_blocked_request_ids(user))
            return _select_segment_ids(user, RequestSegment.ALL_PENDING).where(is_blocked)


def _build_search_condition(
    user: ActorPlaceholder, segment: RequestSegment, id_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match the columns that the segment's index includes. Only a long text needs its row."""
    model = RequestParticipant if segment in PARTICIPANT_SEGMENTS else ApprovalRequest
    request = aliased(ApprovalRequest)
    full_text = select(request.search_text).where(request.id == id_column).scalar_subquery()
    matching_user_ids = select(User.id).where(
        User.company_id == user.company_id, match_indexed_substring(User.name)
    )
    return or_(
        func.coalesce(model.short_search_text, full_text).like(SEARCH_PATTERN),
        model.submitter_id.in_(matching_user_ids),
    )


def _build_summary(row: RowValues) -> RequestSummary:
    row["submitter"] = _extract_person(row, "submitter")
    row["current_approver"] = _extract_person(row, "approver") if row["approver_id"] else None
    return RequestSummary.model_validate(row)


def _extract_person(row: RowValues, prefix: str) -> RowValues:
    return {name: row[f"{prefix}_{name}"] for name in ("id", "name", "active")}
