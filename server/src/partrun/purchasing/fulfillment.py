"""The steps that applying a confirmation and applying a ship notice have in common."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.catalog.models import Supplier
from partrun.core.errors import NotFoundError
from partrun.orders.models import OrderLine
from partrun.orders.supplier_models import PurchaseOrder
from partrun.purchasing.fulfillment_documents import OrderReference
from partrun.purchasing.supplier_order import SupplierOrder


def find_purchase_order_id(db_session: Session, supplier: Supplier, reference: OrderReference) -> UUID:
    own_ids = select(PurchaseOrder.id).where(PurchaseOrder.supplier_id == supplier.id)
    for condition in (
        PurchaseOrder.payload_id == reference.payload_id,
        PurchaseOrder.po_number == reference.po_number,
    ):
        if purchase_order_id := db_session.scalar(own_ids.where(condition)):
            return purchase_order_id
    raise NotFoundError(f"orderID={reference.po_number!r} is not a purchase order of this supplier")


def get_referenced_line(supplier_order: SupplierOrder, line_no: int) -> OrderLine:
    for line in supplier_order.lines:
        if line.ref_line_no == line_no:
            return line
    raise NotFoundError(
        f"lineNumber={line_no} not found in orderID={supplier_order.purchase_order.po_number}"
    )


def update_expected_date(line: OrderLine) -> None:
    """Set the date on which the last of the line arrives."""
    estimate = line.confirmed_date or line.promised_date
    dates = [shipment.delivery_date or estimate for shipment in line.shipments]
    if line.qty_unshipped:
        dates.append(estimate)
    line.expected_date = max(filter(None, dates), default=None)
