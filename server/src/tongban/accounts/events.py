from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.live_events import publish_event

ACCOUNT_TAG = "Me"


def publish_account_change(db_session: AsyncSession, user_ids: Iterable[UUID]) -> None:
    """Make the devices of `user_ids` reload the profile and their WebSockets re-authenticate."""
    publish_event(db_session, tags=[ACCOUNT_TAG], user_ids=user_ids)
