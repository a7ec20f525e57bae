from partrun.core.errors import ApiError


class InsufficientStockError(ApiError):
    code = "insufficient_stock"


class ItemNotStockedError(ApiError):
    code = "item_not_stocked"
