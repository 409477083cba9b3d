"""A clock that a request shifts for itself, so that parallel tests do not affect each other."""

from contextvars import ContextVar
from datetime import UTC, datetime, timedelta

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

CLOCK_OFFSET_HEADER = "X-Dev-Clock-Offset"

offset_seconds: ContextVar[float] = ContextVar("offset_seconds", default=0)


class FakeClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=offset_seconds.get())


class ClockOffsetMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            offset_seconds.set(float(Headers(scope=scope).get(CLOCK_OFFSET_HEADER, 0)))
        await self.app(scope, receive, send)
