from sqlalchemy.orm import Session

from partrun.dashboard.schemas import DashboardResponse
from partrun.orders.enums import RECEIVABLE_STATUSES
from partrun.orders.models import Order
from partrun.orders.pending_orders import is_awaiting_decision
from partrun.orders.queries import IS_OPEN_ORDER, IS_PENDING_ORDER, ORDER_SUMMARY_QUERY, count_visible_orders
from partrun.orders.schemas import OrderSummary
from partrun.organization.models import User
from partrun.stock.levels import count_low_stock_levels

INCOMING_ORDER_COUNT = 3


def _count_pending_approvals(db_session: Session, user: User) -> int:
    """Count the orders that await an approver's decision, or a technician's own pending orders."""
    condition = is_awaiting_decision(db_session, user) if user.can_approve else IS_PENDING_ORDER
    return count_visible_orders(db_session, user, condition)


def get_dashboard(db_session: Session, user: User) -> DashboardResponse:
    incoming_orders = db_session.scalars(
        ORDER_SUMMARY_QUERY.where(Order.user_id == user.id, Order.status.in_(RECEIVABLE_STATUSES))
        .order_by(Order.created_at.desc())
        .limit(INCOMING_ORDER_COUNT)
    ).all()
    return DashboardResponse(
        open_order_count=count_visible_orders(db_session, user, IS_OPEN_ORDER),
        pending_approval_count=_count_pending_approvals(db_session, user),
        low_stock_count=count_low_stock_levels(db_session, user.home_store_id) if user.home_store_id else 0,
        incoming_orders=[OrderSummary.from_row(order) for order in incoming_orders],
    )
