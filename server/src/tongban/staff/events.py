from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.events import publish_account_change
from tongban.live_events import publish_event


def publish_staff_change(
    db_session: AsyncSession, company_id: UUID, user_ids: Iterable[UUID]
) -> None:
    publish_account_change(db_session, user_ids)
    publish_event(db_session, tags=["User", "Department"], company_id=company_id)
