from sqlalchemy.orm import Session

from partrun.dashboard.schemas import DashboardResponse
from partrun.orders.enums import OPEN_STATUSES, RECEIVABLE_STATUSES, OrderStatus
from partrun.orders.models import Order
from partrun.orders.pending_orders import is_awaiting_decision
from partrun.orders.queries import ORDER_SUMMARY_QUERY, count_orders, is_visible_order
from partrun.orders.schemas import OrderSummary
from partrun.organization.models import User
from partrun.stock.levels import count_low_stock_levels

INCOMING_ORDER_COUNT = 3


def _count_pending_approvals(db_session: Session, user: User) -> int:
    """Count the orders that await an approver's decision, or a technician's own pending orders."""
    if user.can_approve:
        return count_orders(db_session, is_awaiting_decision(db_session, user))
    return count_orders(db_session, is_visible_order(user), Order.status == OrderStatus.PENDING_APPROVAL)


def get_dashboard(db_session: Session, user: User) -> DashboardResponse:
    incoming_orders = db_session.scalars(
        ORDER_SUMMARY_QUERY.where(Order.user_id == user.id, Order.status.in_(RECEIVABLE_STATUSES))
        .order_by(Order.created_at.desc())
        .limit(INCOMING_ORDER_COUNT)
    ).all()
    return DashboardResponse(
        open_order_count=count_orders(db_session, is_visible_order(user), Order.status.in_(OPEN_STATUSES)),
        pending_approval_count=_count_pending_approvals(db_session, user),
        low_stock_count=count_low_stock_levels(db_session, user.home_store_id) if user.home_store_id else 0,
        incoming_orders=[OrderSummary.model_validate(order) for order in incoming_orders],
    )
