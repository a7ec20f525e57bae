"""The state of an order's purchase orders. The purchasing package transmits them."""

from datetime import timedelta

from partrun.core.models import get_current_time
from partrun.orders.enums import OrderAction
from partrun.orders.models import Order, OrderLine
from partrun.orders.supplier_models import PurchaseOrder, PurchaseOrderStatus
from partrun.orders.transitions import can_transition, transition_order
from partrun.organization.models import User
from partrun.stock.schemas import LineSource


def _get_supplier_lines(order: Order) -> list[OrderLine]:
    return [line for line in order.lines if line.source != LineSource.INVENTORY and line.qty_outstanding]


def _get_lead_time_days(line: OrderLine) -> int | None:
    quote = line.quote
    if quote and quote.lead_time_days is not None:
        return quote.lead_time_days
    return line.item.lead_time_days if line.item else None


def create_purchase_orders(order: Order) -> None:
    """Queue one purchase order for each supplier of an approved order, and estimate its lines' dates."""
    now = get_current_time()
    lines = _get_supplier_lines(order)
    for line in lines:
        if (lead_time_days := _get_lead_time_days(line)) is not None:
            line.expected_date = order.business_unit.get_local_date(now) + timedelta(days=lead_time_days)
            line.promised_date = line.expected_date

    suppliers = dict.fromkeys(line.supplier for line in lines if line.supplier)
    order.purchase_orders = [
        PurchaseOrder(
            supplier=supplier,
            po_number=f"{order.ref_order_no}-{sequence}",
            status=PurchaseOrderStatus.QUEUED,
            next_attempt_at=now,
        )
        for sequence, supplier in enumerate(suppliers, start=1)
    ]


def mark_ordered_if_all_sent(order: Order, *, actor: User | None) -> None:
    """Lines without a supplier keep the order waiting until an approver marks it as ordered."""
    has_unsent = any(purchase_order.is_unsent for purchase_order in order.purchase_orders)
    has_manual_line = any(line.supplier is None for line in _get_supplier_lines(order))
    if not has_unsent and not has_manual_line and can_transition(order, OrderAction.MARK_ORDERED):
        transition_order(order, OrderAction.MARK_ORDERED, actor=actor)


def requeue_cancelled_purchase_orders(order: Order) -> None:
    """Queue the purchase orders that were never sent, and whose lines a reversal has reopened."""
    supplier_ids = {line.supplier_id for line in _get_supplier_lines(order)}
    for purchase_order in order.purchase_orders:
        if (
            purchase_order.status == PurchaseOrderStatus.CANCELLED
            and purchase_order.supplier_id in supplier_ids
        ):
            purchase_order.status = PurchaseOrderStatus.QUEUED
            purchase_order.next_attempt_at = get_current_time()


def finish_purchase_order(order: Order, purchase_order: PurchaseOrder, status: PurchaseOrderStatus) -> None:
    """Set a final status, after which no attempt is made."""
    purchase_order.status = status
    purchase_order.next_attempt_at = None
    purchase_order.failure = None
    purchase_order.supplier_message = None
    if status == PurchaseOrderStatus.CANCELLED:
        return
    purchase_order.sent_at = get_current_time()
    for line in order.lines:
        if line.supplier_id == purchase_order.supplier_id:
            line.qty_purchased = line.qty - line.qty_closed
