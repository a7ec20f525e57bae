from http import HTTPStatus

from partrun.core.errors import ApiError


class MalformedDocumentError(ApiError):
    code = "supplier_document_malformed"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class CartTooLargeError(ApiError):
    code = "supplier_cart_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class CartCurrencyError(ApiError):
    code = "supplier_cart_currency"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class BuyerCookieMismatchError(ApiError):
    code = "supplier_cart_mismatch"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class PunchoutExpiredError(ApiError):
    code = "punchout_expired"
    status_code = HTTPStatus.GONE


class PunchoutTokenUsedError(ApiError):
    code = "punchout_token_used"


class SupplierInactiveError(ApiError):
    code = "supplier_inactive"


class SupplierUnreachableError(ApiError):
    code = "supplier_unreachable"
    status_code = HTTPStatus.FAILED_DEPENDENCY


class SupplierMisconfiguredError(ApiError):
    code = "supplier_misconfigured"
    status_code = HTTPStatus.FAILED_DEPENDENCY


class SupplierNameTakenError(ApiError):
    code = "supplier_name_taken"


class SupplierAddressNotAllowedError(ApiError):
    code = "supplier_address_not_allowed"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class SupplierSecretRequiredError(ApiError):
    code = "supplier_secret_required"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
