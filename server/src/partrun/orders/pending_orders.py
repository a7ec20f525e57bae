"""Pending orders with the context that an approver needs for a decision."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from partrun.orders.costs import WorkOrderKey, get_work_order_costs
from partrun.orders.models import Order
from partrun.orders.schemas import PendingOrder
from partrun.orders.stock_hints import get_stock_hints


def create_pending_orders(db_session: Session, orders: Sequence[Order]) -> list[PendingOrder]:
    work_order_keys = {
        order.id: WorkOrderKey(order.business_unit_id, order.work_order_no)
        for order in orders
        if order.work_order_no
    }
    costs = get_work_order_costs(db_session, work_order_keys.values())
    stock_hints = get_stock_hints(db_session, orders)
    return [
        PendingOrder.from_row(
            order,
            stock_hints=stock_hints[order.id],
            work_order_spend=costs[work_order_keys[order.id]] if order.work_order_no else None,
        )
        for order in orders
    ]
