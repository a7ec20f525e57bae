from http import HTTPStatus

from partrun.core.errors import ApiError


class UnauthenticatedError(ApiError):
    code = "unauthenticated"
    status_code = HTTPStatus.UNAUTHORIZED


class UserInactiveError(ApiError):
    code = "user_inactive"
    status_code = HTTPStatus.FORBIDDEN


class BusinessUnitInactiveError(ApiError):
    code = "business_unit_inactive"
    status_code = HTTPStatus.FORBIDDEN


class StoreUnavailableError(ApiError):
    code = "store_unavailable"
    status_code = HTTPStatus.NOT_FOUND
