from sqlalchemy.orm import Session

from partrun.catalog.models import Supplier
from partrun.orders.models import OrderLine
from partrun.orders.supplier_models import PurchaseOrderStatus
from partrun.purchasing.fulfillment import find_purchase_order_id, get_referenced_line, update_expected_date
from partrun.purchasing.fulfillment_documents import MAX_TEXT_LENGTH, Confirmation, ConfirmedQuantity
from partrun.purchasing.notifications import report_rejection
from partrun.purchasing.supplier_order import SupplierOrder, get_ordered_qty, lock_supplier_order
from partrun.purchasing.transmission import complete_supplier_order

# The status of unlisted lines, by header type. The other header types change only the listed lines.
IMPLIED_STATUS_TYPES = {
    "accept": "accept",
    "except": "accept",
    "reject": "reject",
    "backordered": "backordered",
}


def _sum_quantities(line: OrderLine, quantities: list[ConfirmedQuantity], status_type: str) -> int:
    return min(line.qty, sum(quantity.qty for quantity in quantities if quantity.status_type == status_type))


def _confirm_line(line: OrderLine, quantities: list[ConfirmedQuantity]) -> None:
    line.qty_rejected = _sum_quantities(line, quantities, "reject")
    line.qty_backordered = _sum_quantities(line, quantities, "backordered")
    comments = " ".join(quantity.comments for quantity in quantities if quantity.comments)
    line.supplier_note = comments[:MAX_TEXT_LENGTH] or None

    if dates := [quantity.delivery_date for quantity in quantities if quantity.delivery_date]:
        if line.confirmed_date is None:
            line.promised_date = max(dates)
        line.confirmed_date = max(dates)
    update_expected_date(line)


def _get_line_quantities(
    supplier_order: SupplierOrder, confirmation: Confirmation
) -> dict[OrderLine, list[ConfirmedQuantity]]:
    line_quantities = {}
    if status_type := IMPLIED_STATUS_TYPES.get(confirmation.confirmation_type):
        for line in supplier_order.ordered_lines:
            quantity = ConfirmedQuantity(status_type, get_ordered_qty(line), None, confirmation.comments)
            line_quantities[line] = [quantity]
    for line_no, quantities in confirmation.quantities_by_line_no.items():
        line_quantities[get_referenced_line(supplier_order, line_no)] = quantities
    return line_quantities


def apply_confirmation(db_session: Session, supplier: Supplier, confirmation: Confirmation) -> None:
    """Record dates, backorders and rejections. Approved prices and parts are never changed."""
    purchase_order_id = find_purchase_order_id(db_session, supplier, confirmation.reference)
    supplier_order = lock_supplier_order(db_session, purchase_order_id)
    previous_rejected_qty = sum(line.qty_rejected for line in supplier_order.lines)
    for line, quantities in _get_line_quantities(supplier_order, confirmation).items():
        _confirm_line(line, quantities)
    if sum(line.qty_rejected for line in supplier_order.lines) > previous_rejected_qty:
        report_rejection(db_session, supplier_order)
    # The confirmation proves receipt, even when the response to the OrderRequest was lost.
    complete_supplier_order(db_session, supplier_order, PurchaseOrderStatus.SENT)
