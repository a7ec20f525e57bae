from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.core.money import round_total
from partrun.orders.models import Order, OrderLine
from partrun.orders.supplier_models import PurchaseOrder
from partrun.organization.models import Site
from partrun.purchasing.queries import lock_order


def get_ordered_qty(line: OrderLine) -> int:
    """Return the purchase order's quantity. Closing a remainder reduces it only before it is sent."""
    return line.qty - line.qty_closed if line.qty_purchased is None else line.qty_purchased


def get_part_no(line: OrderLine) -> str:
    """Return the supplier's part number, or the item's SKU when none is recorded."""
    return line.supplier_part_no or (line.item.sku if line.item else "")


@dataclass(frozen=True)
class SupplierOrder:
    """A purchase order together with the loaded order that it is a part of."""

    order: Order
    purchase_order: PurchaseOrder

    @property
    def delivery_site(self) -> Site:
        return self.order.delivery_store.site

    @property
    def lines(self) -> list[OrderLine]:
        return [line for line in self.order.lines if line.supplier_id == self.purchase_order.supplier_id]

    @property
    def ordered_lines(self) -> list[OrderLine]:
        return [line for line in self.lines if get_ordered_qty(line)]

    @property
    def total(self) -> Decimal:
        return round_total(
            sum((get_ordered_qty(line) * line.po_unit_price for line in self.lines), Decimal(0))
        )


def lock_supplier_order(db_session: Session, purchase_order_id: UUID) -> SupplierOrder:
    statement = select(PurchaseOrder.order_id).where(PurchaseOrder.id == purchase_order_id)
    order = lock_order(db_session, db_session.scalars(statement).one())
    return SupplierOrder(order, db_session.get_one(PurchaseOrder, purchase_order_id))
