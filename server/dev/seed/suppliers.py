"""Connections to the mock supplier, and the supplier documents of the seeded orders."""

from decimal import Decimal
from math import ceil

from sqlalchemy import update
from sqlalchemy.orm import Session

from dev.mock_supplier.connection import build_cxml_connection, build_oci_connection
from dev.mock_supplier.documents import CARRIER, TRACKING_NUMBER
from dev.mock_supplier.products import CXML_SHOP, OCI_SHOP
from dev.seed.context import SeedContext
from partrun.catalog.models import Supplier
from partrun.core.money import round_total
from partrun.core.settings import Settings
from partrun.orders.enums import OrderStatus
from partrun.orders.models import Order
from partrun.orders.pricing import record_replaced_quote
from partrun.orders.purchase_orders import finish_purchase_order
from partrun.orders.supplier_models import PurchaseOrderStatus, Shipment
from partrun.punchout.models import PunchoutLine, PunchoutSession, PunchoutStatus, TransmissionFailure

SHOP_PRICE_RATIO = Decimal("1.19")


def connect_mock_suppliers(db_session: Session, settings: Settings) -> None:
    """Also runs at each start, since the mock's address changes with the network. Keeps an HTTPS address."""
    connections = {
        CXML_SHOP.name: build_cxml_connection(settings),
        OCI_SHOP.name: build_oci_connection(settings),
    }
    for name, values in connections.items():
        is_stale = Supplier.punchout_url.startswith("http://") & (
            Supplier.punchout_url != values["punchout_url"]
        )
        db_session.execute(
            update(Supplier)
            .where(Supplier.name == name, Supplier.punchout_url.is_(None) | is_stale)
            .values(values)
        )


def _add_replaced_quotes(context: SeedContext, order: Order, supplier: Supplier) -> None:
    """Record that the order's stock lines of the supplier's items replaced lines of a punchout cart."""
    session = PunchoutSession(
        user_id=order.user_id,
        supplier_id=supplier.id,
        token_hash=order.id.hex + supplier.id.hex,
        status=PunchoutStatus.CLOSED,
        created_at=order.created_at,
        expires_at=order.created_at,
        returned_at=order.created_at,
    )
    for line in order.lines:
        if line.source_store_id and line.item and line.item.supplier_id == supplier.id:
            quote = PunchoutLine(
                session=session,
                line_no=line.ref_line_no,
                supplier_part_no=line.item.supplier_part_no,
                name=line.item.name,
                description=line.item.description,
                unit_of_measure="PK" if line.item.pack_size > 1 else "EA",
                qty=Decimal(ceil(line.qty / line.item.pack_size)),
                unit_price=round_total(line.item.pack_price * SHOP_PRICE_RATIO),
            )
            context.db_session.add(quote)
            record_replaced_quote(line, quote, [line.item])


def _add_shipments(order: Order, supplier: Supplier) -> None:
    for line in order.lines:
        if line.supplier_id == supplier.id:
            shipment = Shipment(
                supplier_id=supplier.id,
                shipment_no=f"S-{order.ref_order_no}",
                qty=line.qty,
                carrier=CARRIER,
                tracking_number=TRACKING_NUMBER,
                delivery_date=line.expected_date,
            )
            line.shipments.append(shipment)


def seed_suppliers(context: SeedContext) -> None:
    """Leave no purchase order queued. That of an order that is still `approved` awaits a retry."""
    connect_mock_suppliers(context.db_session, context.settings)
    supplier = context.suppliers[CXML_SHOP.name]
    for order in context.orders:
        for shop in (CXML_SHOP, OCI_SHOP):
            _add_replaced_quotes(context, order, context.suppliers[shop.name])
        if order.status in (OrderStatus.ORDERED, OrderStatus.DELIVERED):
            _add_shipments(order, supplier)
        for purchase_order in order.purchase_orders:
            if order.ordered_at:
                finish_purchase_order(order, purchase_order, PurchaseOrderStatus.SENT)
                purchase_order.sent_at = order.ordered_at
            else:
                purchase_order.status = PurchaseOrderStatus.FAILED
                purchase_order.failure = TransmissionFailure.UNREACHABLE
                purchase_order.next_attempt_at = None
