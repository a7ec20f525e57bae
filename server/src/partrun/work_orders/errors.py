from partrun.core.errors import ApiError


class WorkOrderClosedError(ApiError):
    code = "work_order_closed"


class WorkOrderUnknownError(ApiError):
    code = "work_order_unknown"


class WorkOrderCheckPendingError(ApiError):
    code = "work_order_check_pending"
