from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.catalog.models import Supplier
from partrun.orders.models import OrderLine
from partrun.orders.supplier_models import PurchaseOrder, PurchaseOrderStatus, Shipment
from partrun.purchasing.fulfillment import (
    find_purchase_order_id,
    get_referenced_line,
    update_expected_date,
)
from partrun.purchasing.fulfillment_documents import ShipNotice, ShipNoticePortion
from partrun.purchasing.notifications import report_shipment
from partrun.purchasing.supplier_order import SupplierOrder, lock_supplier_order
from partrun.purchasing.transmission import complete_supplier_order


def _find_previous_purchase_order_ids(db_session: Session, supplier: Supplier, shipment_no: str) -> set[UUID]:
    statement = (
        select(PurchaseOrder.id)
        .join(OrderLine, OrderLine.order_id == PurchaseOrder.order_id)
        .join(OrderLine.shipments)
        .where(
            PurchaseOrder.supplier_id == supplier.id,
            Shipment.supplier_id == supplier.id,
            Shipment.shipment_no == shipment_no,
        )
    )
    return set(db_session.scalars(statement))


def _add_shipments(supplier_order: SupplierOrder, notice: ShipNotice, portion: ShipNoticePortion) -> None:
    listed_quantities = [
        (get_referenced_line(supplier_order, line_no), qty) for line_no, qty in portion.line_quantities
    ]
    for line, qty in listed_quantities or [(line, line.qty_unshipped) for line in supplier_order.lines]:
        if qty:
            shipment = Shipment(
                supplier_id=supplier_order.purchase_order.supplier_id,
                shipment_no=notice.shipment_no,
                qty=min(qty, line.qty),
                carrier=notice.carrier,
                tracking_number=notice.tracking_number,
                delivery_date=notice.delivery_date,
            )
            line.shipments.append(shipment)


def _replace_shipments(
    supplier_order: SupplierOrder, notice: ShipNotice, portions: list[ShipNoticePortion]
) -> None:
    for line in supplier_order.lines:
        line.shipments = [
            shipment for shipment in line.shipments if shipment.shipment_no != notice.shipment_no
        ]
    for portion in portions:
        _add_shipments(supplier_order, notice, portion)
    for line in supplier_order.lines:
        update_expected_date(line)


def apply_ship_notice(db_session: Session, supplier: Supplier, notice: ShipNotice) -> None:
    """Add a shipment, replace it (operation=update) or withdraw it (operation=delete)."""
    portions_by_id: dict[UUID, list[ShipNoticePortion]] = {}
    if notice.operation != "new":
        for purchase_order_id in _find_previous_purchase_order_ids(db_session, supplier, notice.shipment_no):
            portions_by_id[purchase_order_id] = []
    if notice.operation != "delete":
        for portion in notice.portions:
            purchase_order_id = find_purchase_order_id(db_session, supplier, portion.reference)
            portions_by_id.setdefault(purchase_order_id, []).append(portion)

    # Lock in order_id order to prevent deadlocks.
    sorted_ids = (
        select(PurchaseOrder.id).where(PurchaseOrder.id.in_(portions_by_id)).order_by(PurchaseOrder.order_id)
    )
    for purchase_order_id in db_session.scalars(sorted_ids).all():
        supplier_order = lock_supplier_order(db_session, purchase_order_id)
        _replace_shipments(supplier_order, notice, portions_by_id[purchase_order_id])
        complete_supplier_order(db_session, supplier_order, PurchaseOrderStatus.SENT)
        if notice.operation == "new":
            report_shipment(db_session, supplier_order, notice)
