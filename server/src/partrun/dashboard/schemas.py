from partrun.core.schemas import ApiModel
from partrun.orders.schemas import OrderSummary
from partrun.organization.schemas import StoreResponse
from partrun.replenishment.schemas import ReplenishmentSummary


class DashboardResponse(ApiModel):
    """incomingOrders are the caller's own latest orders that await delivery."""

    open_order_count: int
    pending_approval_count: int
    low_stock_count: int
    incoming_orders: list[OrderSummary]


class StoreOverview(ApiModel):
    """canOperate is whether the caller may issue from, transfer from and count the store."""

    store: StoreResponse
    can_operate: bool
    low_stock_count: int
    pick_line_count: int
    pending_delivery_count: int
    has_open_count: bool
    replenishment: ReplenishmentSummary
