from http import HTTPStatus

from partrun.core.errors import ApiError


class OrderStatusConflictError(ApiError):
    code = "order_status_conflict"


class PriceChangedError(ApiError):
    code = "price_changed"


class SelfApprovalError(ApiError):
    code = "self_approval"
    status_code = HTTPStatus.FORBIDDEN


class QtyExceedsOutstandingError(ApiError):
    code = "qty_exceeds_outstanding"


class NothingToCloseError(ApiError):
    code = "nothing_to_close"
