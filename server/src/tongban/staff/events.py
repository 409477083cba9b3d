from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.live_events import publish_event


async def publish_staff_change(
    db_session: AsyncSession, company_id: UUID, user_ids: Iterable[UUID]
) -> None:
    """Publish a change of `user_ids`. The "Me" tag also revalidates their open WebSockets."""
    await publish_event(db_session, tags=["Me"], user_ids=user_ids)
    await publish_event(db_session, tags=["User", "Department"], company_id=company_id)
