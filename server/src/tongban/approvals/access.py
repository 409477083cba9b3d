"""Who can see a request: its participants and the company's admins."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tongban.accounts.actor import Actor
from tongban.accounts.models import Role, User
from tongban.approvals.models import ApprovalRequest, RequestParticipant
from tongban.errors import ConflictError, NotFoundError

CHAIN_LOAD_OPTIONS = (
    selectinload(ApprovalRequest.steps),
    selectinload(ApprovalRequest.participants),
)


def build_request_visibility_filter(user: Actor) -> ColumnElement[bool]:
    is_in_company = ApprovalRequest.company_id == user.company_id
    if user.is_admin:
        return is_in_company
    is_participant = exists().where(
        RequestParticipant.request_id == ApprovalRequest.id, RequestParticipant.user_id == user.id
    )
    return and_(is_in_company, is_participant)


async def get_visible_request(
    db_session: AsyncSession,
    user: Actor,
    request_id: UUID,
    *,
    for_update: bool = False,
    with_chain: bool = False,
) -> ApprovalRequest:
    """Return the request `request_id`. `with_chain` also loads its steps and participants."""
    statement = select(ApprovalRequest).where(
        ApprovalRequest.id == request_id, build_request_visibility_filter(user)
    )
    if for_update:
        statement = statement.with_for_update(key_share=True)
    if with_chain:
        statement = statement.options(*CHAIN_LOAD_OPTIONS)
    request = await db_session.scalar(statement)
    if request is None:
        raise NotFoundError(f"request_id={request_id} does not exist or is not visible")
    return request


def check_request_is_pending(request: ApprovalRequest) -> None:
    if not request.is_pending:
        raise ConflictError(
            "request_finished",
            f"request_id={request.id} has state={request.state}, expected pending",
        )


def select_admin_ids(company_id: UUID) -> Select[UUID]:
    return select(User.id).where(
        User.company_id == company_id, User.role == Role.ADMIN, User.active
    )


async def get_request_viewer_ids(db_session: AsyncSession, request: ApprovalRequest) -> set[UUID]:
    """Return the ids of the active users who can see `request`."""
    participant_ids = (
        select(User.id)
        .join(RequestParticipant, RequestParticipant.user_id == User.id)
        .where(RequestParticipant.request_id == request.id, User.active)
    )
    statement = union(participant_ids, select_admin_ids(request.company_id))
    return set(await db_session.scalars(statement))
