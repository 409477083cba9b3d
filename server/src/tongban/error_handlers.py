"""Conversion of every exception to an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tongban.errors import (
    ApiError,
    ErrorResponse,
    FieldError,
    InvalidInputError,
    ServiceUnavailableError,
    UnauthorizedError,
)

ERROR_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
}

OPENAPI_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "Client error"},
    "5XX": {"model": ErrorResponse, "description": "Server error"},
}

logger = logging.getLogger(__name__)


def build_json_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=error.message, field_errors=error.field_errors or None
    )
    headers = {"WWW-Authenticate": "Bearer"} if isinstance(error, UnauthorizedError) else None
    return build_json_response(error.status_code, body, headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # The first element of `loc` is "body", "query" or "path". The input is never echoed.
    field_errors = [
        FieldError(
            field=".".join(str(segment) for segment in detail["loc"][1:]),
            code=detail["type"],
            message=detail["msg"],
        )
        for detail in error.errors()
    ]
    return await handle_api_error(
        request,
        InvalidInputError("invalid_input", "Request validation failed", field_errors=field_errors),
    )


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, "invalid_input")
    body = ErrorResponse(code=code, message=error.detail)
    return build_json_response(error.status_code, body, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    is_statement_error = isinstance(error, DBAPIError) and not error.connection_invalidated
    if is_statement_error or request.scope["type"] != "http":
        raise error
    logger.error("The database is unavailable: %r", error)
    return await handle_api_error(
        request, ServiceUnavailableError("database_unavailable", "The database does not answer")
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(code="internal_error", message="Internal server error")
    return build_json_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


EXCEPTION_HANDLERS: dict[Any, Any] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_exception,
    ConnectionError: handle_database_outage,
    DBAPIError: handle_database_outage,
    PoolTimeoutError: handle_database_outage,
    Exception: handle_unexpected_error,
}
