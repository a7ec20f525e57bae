from partrun.core.schemas import ApiModel
from partrun.orders.schemas import OrderSummary


class DashboardResponse(ApiModel):
    """incomingOrders are the caller's own latest orders that await delivery."""

    open_order_count: int
    pending_approval_count: int
    low_stock_count: int
    incoming_orders: list[OrderSummary]
