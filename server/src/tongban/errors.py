"""The API's error format and the exceptions that services raise.

`code` is a snake_case literal that the app translates. `message` is for developers.
"""

from collections.abc import Sequence
from http import HTTPStatus
from typing import ClassVar

from tongban.schemas import CamelCaseModel


class FieldError(CamelCaseModel):
    """An error of one input. `field` is a dotted camelCase path, such as `titles.3`."""

    field: str
    code: str
    message: str


class ErrorResponse(CamelCaseModel):
    code: str
    message: str
    field_errors: list[FieldError] | None = None


class ApiError(Exception):
    """An error response. `field` repeats `code` and `message` as an error of that input."""

    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field: str | None = None,
        field_errors: Sequence[FieldError] = (),
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = list(field_errors)
        if field is not None:
            self.field_errors.append(FieldError(field=field, code=code, message=message))


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The record does not exist or is not visible to the user; the two are indistinguishable."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
