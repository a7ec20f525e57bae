from http import HTTPStatus

from partrun.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status_code = HTTPStatus.UNAUTHORIZED


class AccountExistsError(ApiError):
    code = "account_exists"


class AccessRequestDecidedError(ApiError):
    code = "access_request_decided"


class RequestedBusinessUnitInactiveError(ApiError):
    code = "requested_business_unit_inactive"


class PasswordCodeInvalidError(ApiError):
    code = "password_code_invalid"
    status_code = HTTPStatus.BAD_REQUEST


class CurrentPasswordIncorrectError(ApiError):
    code = "current_password_incorrect"
    status_code = HTTPStatus.BAD_REQUEST


class SsoUnavailableError(ApiError):
    code = "sso_unavailable"


class SsoCancelledError(ApiError):
    code = "sso_cancelled"


class SsoFailedError(ApiError):
    code = "sso_failed"


class SsoEmailUnverifiedError(ApiError):
    code = "sso_email_unverified"


class SsoAccountUnknownError(ApiError):
    code = "sso_account_unknown"


class SsoIdentityMismatchError(ApiError):
    code = "sso_identity_mismatch"


class SsoCodeInvalidError(ApiError):
    code = "sso_code_invalid"
    status_code = HTTPStatus.BAD_REQUEST
