from partrun.core.errors import ApiError


class PurchaseOrderStatusConflictError(ApiError):
    code = "purchase_order_status_conflict"
