from http import HTTPStatus

from partrun.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status_code = HTTPStatus.UNAUTHORIZED


class AccountExistsError(ApiError):
    code = "account_exists"
