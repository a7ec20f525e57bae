from http import HTTPStatus

from partrun.core.errors import ApiError


class SkuTakenError(ApiError):
    code = "sku_taken"


class ItemNotEditableError(ApiError):
    code = "item_not_editable"
    status_code = HTTPStatus.FORBIDDEN


class CatalogUnavailableError(ApiError):
    code = "catalog_unavailable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class PackPriceRequiredError(ApiError):
    code = "pack_price_required"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class StockLimitsInvalidError(ApiError):
    code = "stock_limits_invalid"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class OpeningStockRecordedError(ApiError):
    code = "opening_stock_recorded"


class PhotoTooLargeError(ApiError):
    code = "photo_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class PhotoUnreadableError(ApiError):
    code = "photo_unreadable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
