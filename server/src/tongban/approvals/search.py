"""Search of request lists by a request's text or its submitter's name.

A user's own segments are short, and are scanned in sort order. All pending grows with the
company, so it is scanned only for a frequent text, which fills a page early.
"""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    func,
    literal_column,
    or_,
    select,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tongban.accounts.actor import ActorPlaceholder
from tongban.accounts.models import User
from tongban.approvals.models import ApprovalRequest, RequestParticipant
from tongban.approvals.schemas import RequestSegment
from tongban.approvals.segments import ALL_PENDING_IDS, PARTICIPANT_SEGMENTS, select_segment_ids
from tongban.conditions import match_any_row
from tongban.pagination import Parameters
from tongban.text_search import SEARCH_PATTERN, match_indexed_substring, match_ngrams

# A text is frequent if this many of the first `SAMPLE_SIZE` pending requests contain it.
MIN_FREQUENT_MATCH_COUNT = 15
SAMPLE_SIZE = 500

MATCHING_USER_IDS = select(User.id).where(
    User.company_id == ActorPlaceholder.company_id, match_indexed_substring(User.name)
)

# `SAMPLE_SIZE` is a literal, because a LIMIT parameter makes PostgreSQL plan each execution.
PENDING_SAMPLE = (
    ALL_PENDING_IDS.add_columns(ApprovalRequest.short_search_text)
    .limit(literal_column(str(SAMPLE_SIZE)))
    .subquery()
)
IS_RARE_TEXT_STATEMENT = select(func.count() < MIN_FREQUENT_MATCH_COUNT).where(
    PENDING_SAMPLE.c.short_search_text.like(SEARCH_PATTERN)
)


async def choose_search_statement(
    db_session: AsyncSession,
    user: ActorPlaceholder,
    segment: RequestSegment,
    parameters: Parameters,
) -> Select[UUID]:
    """Return the fastest statement for the ids in `segment` that match `parameters`."""
    is_company_wide = segment == RequestSegment.ALL_PENDING
    if is_company_wide and await db_session.scalar(IS_RARE_TEXT_STATEMENT, parameters):
        return _select_indexed_pending_matches()
    return _select_scanned_matches(user, segment)


@cache
def _select_scanned_matches(user: ActorPlaceholder, segment: RequestSegment) -> Select[UUID]:
    """Filter `segment` by the columns that its index includes."""
    model = RequestParticipant if segment in PARTICIPANT_SEGMENTS else ApprovalRequest
    ids = select_segment_ids(user, segment)
    (id_column,) = ids.selected_columns
    return ids.where(or_(_match_text(id_column, model), model.submitter_id.in_(MATCHING_USER_IDS)))


@cache
def _select_indexed_pending_matches() -> Select[UUID]:
    """Select the same rows as a scan of `ALL_PENDING_IDS`, by index lookups and a sort."""
    pending_rows = ALL_PENDING_IDS.add_columns(ApprovalRequest.updated_at).order_by(None)
    short_text = ApprovalRequest.short_search_text
    is_candidate = or_(match_ngrams(short_text), short_text.is_(None))
    matches = union(
        pending_rows.where(is_candidate, _match_text(ApprovalRequest.id, ApprovalRequest)),
        pending_rows.where(match_any_row(ApprovalRequest.submitter_id, MATCHING_USER_IDS)),
    ).subquery()
    return select(matches.c.id).order_by(matches.c.updated_at)


def _match_text(
    id_column: SQLColumnExpression[UUID], model: type[ApprovalRequest | RequestParticipant]
) -> ColumnElement[bool]:
    """Match `short_search_text` or, where it is NULL, `search_text` of the request `id_column`."""
    request = aliased(ApprovalRequest)
    full_text = select(request.search_text).where(request.id == id_column).scalar_subquery()
    return func.coalesce(model.short_search_text, full_text).like(SEARCH_PATTERN)
