"""Log configuration and an access log, both with a request id on every record."""

import logging
import secrets
import time
from contextvars import ContextVar
from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"
LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"

logger = logging.getLogger("tongban.access")
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(level=level, format=LOG_FORMAT, handlers=[handler])
    # uvicorn logs the traceback of an unhandled exception, which needs the request id too.
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn").propagate = False
    logging.getLogger("uvicorn.access").disabled = True


def get_route_path(scope: Scope) -> str:
    """Return the matched route's path template, so that a media key is never logged."""
    route = scope.get("route")
    return str(route.path) if route else "(unmatched)"


class RequestLoggingMiddleware:
    """Logs each request's method, route and status, and never its query, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "%s %s status=%d duration_ms=%.1f",
                scope["method"],
                get_route_path(scope),
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )
