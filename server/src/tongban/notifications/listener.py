"""The one PostgreSQL connection on which a worker receives the events of all workers."""

import asyncio
import logging
from contextlib import suppress

import asyncpg

from tongban.database import CONNECT_TIMEOUT_SECONDS, build_dsn
from tongban.live_events import LIVE_EVENT_CHANNEL, LiveEvent
from tongban.notifications.event_hub import EventHub

APPLICATION_NAME = "tongban-listener"
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


async def listen_for_events(hub: EventHub, database_url: str) -> None:
    """Pass events to `hub` until cancelled, reconnecting after any failure."""
    while True:
        try:
            await _listen_until_disconnected(hub, database_url)
        except Exception as error:
            logger.warning("LISTEN %s failed: %r", LIVE_EVENT_CHANNEL, error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnected(hub: EventHub, database_url: str) -> None:
    def dispatch_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.dispatch_event(LiveEvent.model_validate_json(str(payload)))

    disconnected = asyncio.Event()
    connection = await asyncpg.connect(
        build_dsn(database_url),
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        connection.add_termination_listener(lambda _connection: disconnected.set())
        await connection.add_listener(LIVE_EVENT_CHANNEL, dispatch_payload)
        hub.is_listening.set()
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                    await disconnected.wait()
            # Raises on a closed connection, and on one that the network dropped silently.
            await connection.execute("SELECT 1")
    finally:
        hub.interrupt_subscriptions()
        connection.terminate()
