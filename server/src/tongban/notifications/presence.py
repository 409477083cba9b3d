"""The record of open WebSockets that all workers share.

Expiry uses the database's clock, because the clocks of API hosts can differ.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy import Executable, delete, func, insert, update

from tongban.database import SessionFactory
from tongban.notifications.event_hub import EventHub, Subscription
from tongban.notifications.models import LiveConnection

RENEWAL_INTERVAL_SECONDS = 20
NEXT_EXPIRY = func.now() + timedelta(seconds=3 * RENEWAL_INTERVAL_SECONDS)

logger = logging.getLogger(__name__)


@asynccontextmanager
async def record_presence(
    session_factory: SessionFactory, subscription: Subscription
) -> AsyncIterator[None]:
    await _write_presence(
        session_factory,
        insert(LiveConnection).values(
            id=subscription.id, user_id=subscription.user_id, expires_at=NEXT_EXPIRY
        ),
    )
    try:
        yield
    finally:
        await _write_presence(
            session_factory, delete(LiveConnection).where(LiveConnection.id == subscription.id)
        )


async def renew_presence(session_factory: SessionFactory, hub: EventHub) -> None:
    """Extend the rows of this worker's WebSockets, and delete the expired rows of any worker."""
    is_own = LiveConnection.id.in_([subscription.id for subscription in hub.get_subscriptions()])
    await _write_presence(
        session_factory, update(LiveConnection).where(is_own).values(expires_at=NEXT_EXPIRY)
    )
    await _write_presence(
        session_factory, delete(LiveConnection).where(LiveConnection.expires_at <= func.now())
    )


async def renew_presence_periodically(session_factory: SessionFactory, hub: EventHub) -> None:
    while True:
        await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
        await renew_presence(session_factory, hub)


async def _write_presence(session_factory: SessionFactory, statement: Executable) -> None:
    """Commit `statement`. A failure affects only the choice of channel, so it is not raised."""
    try:
        async with session_factory.begin() as db_session:
            await db_session.execute(statement)
    except Exception as error:
        logger.warning("Writing live_connections failed: %r", error)
