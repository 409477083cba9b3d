"""The `/events` WebSocket.

The client sends one message, `{"token": ...}`. The server answers `{"type": "ready"}`, then sends
`{"type": "stale", "tags": [...]}` after changes and `{"type": "heartbeat"}` when idle.
"""

import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from tongban.accounts.events import ACCOUNT_TAG
from tongban.accounts.sessions import SessionUser, authenticate_token
from tongban.app_context import AppContext, get_app_context
from tongban.errors import ForbiddenError, UnauthorizedError
from tongban.notifications.event_hub import EventHub, EventStreamInterruptedError, Subscription
from tongban.notifications.presence import record_presence

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_SESSION = 4401
    USER_DEACTIVATED = 4403


class TokenMessage(BaseModel):
    token: str


async def serve_event_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _stream_events(websocket)
        except UnauthorizedError as error:
            await websocket.close(CloseCode.INVALID_SESSION, error.code)
        except ForbiddenError as error:
            await websocket.close(CloseCode.USER_DEACTIVATED, error.code)
        except (EventStreamInterruptedError, TimeoutError):
            await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def _stream_events(websocket: WebSocket) -> None:
    context = get_app_context(websocket)
    hub: EventHub = websocket.app.state.event_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = await _receive_token(websocket)
        await hub.is_listening.wait()
    user = await _authenticate_socket(context, token)

    with hub.open_subscription(user.id) as subscription:
        async with record_presence(context.session_factory, subscription):
            tasks = [
                asyncio.create_task(_wait_for_disconnect(websocket)),
                asyncio.create_task(_send_events(websocket, subscription, token)),
            ]
            try:
                await next(asyncio.as_completed(tasks))
            finally:
                for task in tasks:
                    task.cancel()


async def _receive_token(websocket: WebSocket) -> str:
    try:
        return TokenMessage.model_validate_json(await websocket.receive_text()).token
    # `receive_text` raises KeyError for a binary frame.
    except (ValidationError, KeyError) as error:
        raise UnauthorizedError("invalid_session", "The first message has no token") from error


async def _authenticate_socket(context: AppContext, token: str) -> SessionUser:
    """Use a session of its own, so that an open socket holds no database connection."""
    async with context.session_factory() as db_session:
        return await authenticate_token(
            db_session,
            token,
            secret_key=context.settings.secret_key,
            now=context.adapters.clock.get_current_time(),
        )


async def _send_events(websocket: WebSocket, subscription: Subscription, token: str) -> None:
    async def revalidate_session() -> None:
        user = await _authenticate_socket(get_app_context(websocket), token)
        subscription.company_id = user.actor.company_id if user.actor else None

    # The session may have ended between the first check and the start of the subscription.
    await revalidate_session()
    await websocket.send_json({"type": "ready"})
    while True:
        tags = await subscription.wait_for_tags(HEARTBEAT_INTERVAL_SECONDS)
        # Sign-out, deactivation and joining a company all publish this tag.
        if ACCOUNT_TAG in tags:
            await revalidate_session()
        message = {"type": "stale", "tags": sorted(tags)} if tags else {"type": "heartbeat"}
        await websocket.send_json(message)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
