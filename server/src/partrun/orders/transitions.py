"""The order state machine, and the only writer of Order.status."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy.orm import object_session

from partrun.core.models import get_current_time
from partrun.orders.enums import OPEN_STATUSES, RECEIVABLE_STATUSES, OrderAction, OrderStatus
from partrun.orders.errors import OrderStatusConflictError
from partrun.orders.models import Order, OrderEvent
from partrun.orders.notifications import report_transition
from partrun.organization.models import User


class Transition(NamedTuple):
    from_statuses: Collection[OrderStatus]
    # None when the quantities of the lines determine the status.
    to_status: OrderStatus | None


TRANSITIONS = {
    OrderAction.SUBMIT: Transition([OrderStatus.DRAFT], OrderStatus.PENDING_APPROVAL),
    OrderAction.APPROVE: Transition([OrderStatus.PENDING_APPROVAL], OrderStatus.APPROVED),
    OrderAction.AUTO_APPROVE: Transition([OrderStatus.PENDING_APPROVAL], OrderStatus.APPROVED),
    OrderAction.SELF_APPROVE: Transition([OrderStatus.PENDING_APPROVAL], OrderStatus.APPROVED),
    OrderAction.REJECT: Transition([OrderStatus.PENDING_APPROVAL], OrderStatus.REJECTED),
    OrderAction.CANCEL: Transition([OrderStatus.PENDING_APPROVAL], OrderStatus.CANCELLED),
    OrderAction.MARK_ORDERED: Transition([OrderStatus.APPROVED, OrderStatus.PARTIALLY_DELIVERED], None),
    OrderAction.RECEIVE_PART: Transition(RECEIVABLE_STATUSES, OrderStatus.PARTIALLY_DELIVERED),
    OrderAction.RECEIVE_ALL: Transition(RECEIVABLE_STATUSES, OrderStatus.DELIVERED),
    OrderAction.REVERSE_RECEIPT: Transition([OrderStatus.PARTIALLY_DELIVERED, OrderStatus.DELIVERED], None),
    OrderAction.CLOSE_REMAINDER: Transition(RECEIVABLE_STATUSES, None),
    OrderAction.CLOSE_SHORTFALL: Transition(OPEN_STATUSES, None),
}


def can_transition(order: Order, action: OrderAction) -> bool:
    if action == OrderAction.MARK_ORDERED and order.ordered_at:
        return False
    return order.status in TRANSITIONS[action].from_statuses


def require_transition(order: Order, action: OrderAction) -> None:
    if not can_transition(order, action):
        last_actor = next((event.actor for event in reversed(order.events) if event.actor), order.requester)
        raise OrderStatusConflictError(
            f"action={action} is not allowed from status={order.status} for order_id={order.id}",
            status=order.status,
            actor_name=last_actor.full_name,
        )


def _derive_status(order: Order) -> OrderStatus:
    if not any(line.qty_outstanding for line in order.lines):
        return OrderStatus.DELIVERED if order.qty_delivered else OrderStatus.CANCELLED
    if order.qty_delivered:
        return OrderStatus.PARTIALLY_DELIVERED
    if order.ordered_at:
        return OrderStatus.ORDERED
    return OrderStatus.APPROVED if order.approved_at else OrderStatus.PENDING_APPROVAL


def transition_order(
    order: Order, action: OrderAction, *, actor: User | None, qty: int | None = None, note: str | None = None
) -> None:
    """Apply `action` to a locked order and append its timeline event. `actor=None` is the system."""
    require_transition(order, action)
    now = get_current_time()
    previous_status = order.status
    if action == OrderAction.MARK_ORDERED:
        order.ordered_at = now
    order.status = TRANSITIONS[action].to_status or _derive_status(order)
    order.events.append(OrderEvent(action=action, actor=actor, qty=qty, note=note, created_at=now))

    if order.status == OrderStatus.APPROVED and order.approved_at is None:
        order.approver = actor
        order.approved_at = now
    order.delivered_at = now if order.status == OrderStatus.DELIVERED else None

    # An order that is being submitted has no session yet; submit_order reports it after the insert.
    if db_session := object_session(order):
        report_transition(db_session, order, previous_status=previous_status)
