"""The request lists. Each personal segment reads one index in its sort order."""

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
from tongban.pagination import AnySelect, Page, PageRequest, RowValues, fetch_page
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
    return await fetch_page(
        db_session,
        _select_requests(user.placeholder, segment, has_query=bool(search_text)),
        page_request,
        id_column=ApprovalRequest.id,
        build_item=_build_summary,
        parameters=user.build_parameters(**build_search_parameters(search_text)),
    )


def select_blocked_request_ids(user: AnyActor) -> Select[UUID]:
    """Select the requests that have a pending step with a deactivated approver."""
    deactivated_ids = select(User.id).where(User.company_id == user.company_id, ~User.active)
    return (
        select(RequestStep.request_id)
        .where(match_any_row(RequestStep.approver_id, deactivated_ids), RequestStep.is_pending)
        .distinct()
    )


@cache
def _select_requests(
    user: ActorPlaceholder, segment: RequestSegment, *, has_query: bool
) -> AnySelect:
    own_receipt = (
        select(ReadReceipt.request_id)
        .where(ReadReceipt.request_id == ApprovalRequest.id, ReadReceipt.user_id == user.id)
        .scalar_subquery()
    )
    is_unread = and_(ApprovalRequest.submitter_id != user.id, own_receipt.is_(None))
    statement = (
        _select_segment(user, segment)
        .add_columns(is_unread.label("is_unread"))
        .where(ApprovalRequest.company_id == user.company_id)
    )
    return statement.where(_build_search_condition(user, segment)) if has_query else statement


def _build_search_condition(user: ActorPlaceholder, segment: RequestSegment) -> ColumnElement[bool]:
    search_text, submitter_id = _get_search_columns(segment)
    matching_user_ids = select(User.id).where(
        User.company_id == user.company_id, match_indexed_substring(User.name)
    )
    return or_(search_text.ilike(SEARCH_PATTERN), submitter_id.in_(matching_user_ids))


def _get_search_columns(
    segment: RequestSegment,
) -> tuple[SQLColumnExpression[str | None], SQLColumnExpression[UUID]]:
    """Prefer a participant's copies, with which only the matching requests have to be read."""
    if segment not in PARTICIPANT_SEGMENTS:
        return ApprovalRequest.search_text, ApprovalRequest.submitter_id
    full_search_text = (
        select(ApprovalRequest.search_text)
        .where(ApprovalRequest.id == RequestParticipant.request_id)
        .correlate(RequestParticipant)
        .scalar_subquery()
    )
    search_text = func.coalesce(RequestParticipant.short_search_text, full_search_text)
    return search_text, RequestParticipant.submitter_id


def _select_segment(user: ActorPlaceholder, segment: RequestSegment) -> AnySelect:
    match segment:
        case RequestSegment.TO_ME:
            statement = SUMMARY_STATEMENT.where(ApprovalRequest.current_approver_id == user.id)
            return statement.order_by(ApprovalRequest.updated_at.desc())
        case RequestSegment.SUBMITTED:
            statement = SUMMARY_STATEMENT.where(ApprovalRequest.submitter_id == user.id)
            return statement.order_by(ApprovalRequest.created_at.desc())
        case RequestSegment.CC:
            statement = _select_participated(user).where(
                RequestParticipant.cc_position.is_not(None)
            )
            return statement.order_by(RequestParticipant.submitted_at.desc())
        case RequestSegment.DONE:
            statement = _select_participated(user).where(RequestParticipant.done_at.is_not(None))
            return statement.order_by(RequestParticipant.done_at.desc())
        case RequestSegment.ALL_PENDING:
            statement = SUMMARY_STATEMENT.where(ApprovalRequest.current_approver_id.is_not(None))
            return statement.order_by(ApprovalRequest.updated_at)
        case RequestSegment.BLOCKED:
            is_blocked = match_any_row(ApprovalRequest.id, select_blocked_request_ids(user))
            return _select_segment(user, RequestSegment.ALL_PENDING).where(is_blocked)


def _select_participated(user: ActorPlaceholder) -> AnySelect:
    return SUMMARY_STATEMENT.join(ApprovalRequest.participants).where(
        RequestParticipant.user_id == user.id
    )


def _build_summary(row: RowValues) -> RequestSummary:
    row["submitter"] = _extract_person(row, "submitter")
    row["current_approver"] = _extract_person(row, "approver") if row["approver_id"] else None
    return RequestSummary.model_validate(row)


def _extract_person(row: RowValues, prefix: str) -> RowValues:
    return {name: row[f"{prefix}_{name}"] for name in ("id", "name", "active")}
