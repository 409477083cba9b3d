"""Loading and locking a request for a user."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.accounts.models import IS_ADMIN, User
from tongban.approvals.models import ApprovalRequest, RequestParticipant
from tongban.approvals.visibility import build_request_visibility
from tongban.errors import ConflictError, NotFoundError

CHAIN_LOAD_OPTIONS = (
    selectinload(ApprovalRequest.steps),
    selectinload(ApprovalRequest.participants),
)

REQUEST_ID = bindparam("request_id", type_=Uuid)

VIEWER_IDS_STATEMENT = union(
    select(User.id)
    .join(RequestParticipant, RequestParticipant.user_id == User.id)
    .where(RequestParticipant.request_id == REQUEST_ID, User.active),
    select(User.id).where(User.company_id == bindparam("company_id"), IS_ADMIN, User.active),
)


async def get_visible_request(
    db_session: AsyncSession,
    user: Actor,
    request_id: UUID,
    *,
    for_update: bool = False,
    with_chain: bool = False,
) -> ApprovalRequest:
    """Return the request `request_id`. `with_chain` also loads its steps and participants."""
    parameters = user.build_parameters(request_id=request_id)
    request = None
    # The lock is a statement of its own, so that the chain is read after any wait for it.
    if not for_update or await db_session.scalar(_select_locked_id(user.placeholder), parameters):
        statement = _select_visible_request(user.placeholder, with_chain=with_chain)
        request = (await db_session.scalars(statement, parameters)).unique().one_or_none()
    if request is None:
        raise NotFoundError(f"request_id={request_id} was not found")
    return request


def check_request_is_pending(request: ApprovalRequest) -> None:
    if not request.is_pending:
        raise ConflictError(
            "request_finished",
            f"request_id={request.id} has state={request.state}, expected pending",
        )


async def get_request_viewer_ids(db_session: AsyncSession, request: ApprovalRequest) -> set[UUID]:
    """Return the ids of the active users who can see `request`."""
    parameters = {"request_id": request.id, "company_id": request.company_id}
    return set(await db_session.scalars(VIEWER_IDS_STATEMENT, parameters))


@cache
def _select_visible_request(user: ActorPlaceholder, *, with_chain: bool) -> Select[ApprovalRequest]:
    statement = select(ApprovalRequest).where(
        ApprovalRequest.id == REQUEST_ID, build_request_visibility(user)
    )
    if not with_chain:
        return statement
    return statement.options(
        joinedload(ApprovalRequest.steps), joinedload(ApprovalRequest.participants)
    )


@cache
def _select_locked_id(user: ActorPlaceholder) -> Select[UUID]:
    statement = _select_visible_request(user, with_chain=False)
    return statement.with_only_columns(ApprovalRequest.id).with_for_update(key_share=True)
