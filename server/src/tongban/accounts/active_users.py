from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.models import User
from tongban.conditions import match_any_id

ACTIVE_IDS_STATEMENT = select(User.id).where(
    match_any_id(User.id, "user_ids"), User.company_id == bindparam("company_id"), User.active
)
LOCKED_ACTIVE_IDS_STATEMENT = ACTIVE_IDS_STATEMENT.with_for_update(read=True)


async def get_active_user_ids(
    db_session: AsyncSession, company_id: UUID, user_ids: Iterable[UUID], *, for_share: bool = False
) -> set[UUID]:
    """Return those of `user_ids` that are active users of `company_id`."""
    statement = LOCKED_ACTIVE_IDS_STATEMENT if for_share else ACTIVE_IDS_STATEMENT
    parameters = {"user_ids": list(user_ids), "company_id": company_id}
    return set(await db_session.scalars(statement, parameters))
