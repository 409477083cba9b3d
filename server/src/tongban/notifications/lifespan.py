import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from tongban.app_context import AppContext
from tongban.notifications.event_hub import EventHub
from tongban.notifications.listener import listen_for_events
from tongban.notifications.presence import renew_presence_periodically


@asynccontextmanager
async def run_live_updates(app: FastAPI, context: AppContext) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub()
    background_tasks = [
        asyncio.create_task(listen_for_events(hub, context.settings.database_url)),
        asyncio.create_task(renew_presence_periodically(context.session_factory, hub)),
    ]
    try:
        yield
    finally:
        for background_task in background_tasks:
            background_task.cancel()
        await asyncio.wait(background_tasks)
