from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """A refusal sent as `{code, message, details}`.

    Each subclass's `code` is a member of the ErrorCode enum in the OpenAPI file, which the app
    translates. Keyword arguments become `details`, with camelCase keys.
    """

    code: ClassVar[str]
    status_code: ClassVar[HTTPStatus] = HTTPStatus.CONFLICT

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.details = details


class InvalidRequestError(ApiError):
    code = "invalid_request"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class NotFoundError(ApiError):
    """The row does not exist, or is outside the user's scope."""

    code = "not_found"
    status_code = HTTPStatus.NOT_FOUND


class ForbiddenError(ApiError):
    code = "forbidden"
    status_code = HTTPStatus.FORBIDDEN


class RateLimitedError(ApiError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InternalError(ApiError):
    code = "internal_error"
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
