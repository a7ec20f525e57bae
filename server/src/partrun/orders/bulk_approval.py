from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.orders.approval import approve_locked_order
from partrun.orders.approval_schemas import ApprovalOutcome, ApprovalResult, BulkApprovalResponse
from partrun.orders.errors import OrderStatusConflictError, SelfApprovalError
from partrun.orders.models import Order
from partrun.orders.queries import lock_visible_orders
from partrun.organization.models import User


def _attempt_approval(db_session: Session, order: Order, user: User) -> ApprovalResult:
    try:
        approve_locked_order(db_session, order, user)
    # approve_locked_order raises these before its first write, so there is nothing to roll back.
    except (SelfApprovalError, OrderStatusConflictError) as error:
        return ApprovalResult.model_validate({**error.details, "order_id": order.id, "outcome": error.code})
    return ApprovalResult(order_id=order.id, outcome=ApprovalOutcome.APPROVED, status=order.status)


def approve_orders(db_session: Session, *, order_ids: Sequence[UUID], user: User) -> BulkApprovalResponse:
    """Approve each order that `user` may approve. Results follow the order of `order_ids`."""
    orders = lock_visible_orders(db_session, order_ids=order_ids, user=user)
    results = [
        _attempt_approval(db_session, orders[order_id], user)
        if order_id in orders
        else ApprovalResult(order_id=order_id, outcome=ApprovalOutcome.NOT_FOUND)
        for order_id in dict.fromkeys(order_ids)
    ]
    return BulkApprovalResponse(results=results)
