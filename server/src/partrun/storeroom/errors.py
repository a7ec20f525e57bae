from http import HTTPStatus

from partrun.core.errors import ApiError


class StoreNotSelfServiceError(ApiError):
    code = "store_not_self_service"
    status_code = HTTPStatus.FORBIDDEN


class ItemCodeUnknownError(ApiError):
    code = "item_code_unknown"
    status_code = HTTPStatus.NOT_FOUND


class ItemCodeAmbiguousError(ApiError):
    code = "item_code_ambiguous"


class ItemCodeInUseError(ApiError):
    code = "item_code_in_use"


class QtyExceedsReturnableError(ApiError):
    code = "qty_exceeds_returnable"


class TransferAcrossBusinessUnitsError(ApiError):
    code = "transfer_across_business_units"


class AlreadyReversedError(ApiError):
    code = "already_reversed"


class MovementNotReversibleError(ApiError):
    code = "movement_not_reversible"


class ReversalForbiddenError(ApiError):
    code = "reversal_forbidden"
    status_code = HTTPStatus.FORBIDDEN


class ReversalStockUnavailableError(ApiError):
    code = "reversal_stock_unavailable"


class ReversalBlockedByReturnError(ApiError):
    code = "reversal_blocked_by_return"


class StockCountClosedError(ApiError):
    code = "stock_count_closed"


class ItemOutsideBinRangeError(ApiError):
    code = "item_outside_bin_range"


class BinRangeEmptyError(ApiError):
    code = "bin_range_empty"


class TooManyLabelsError(ApiError):
    code = "too_many_labels"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
