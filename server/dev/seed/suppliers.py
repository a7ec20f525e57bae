"""Connections to the mock supplier, and the purchase orders of the seeded orders."""

from sqlalchemy import update
from sqlalchemy.orm import Session

from dev.mock_supplier.connection import build_cxml_connection, build_oci_connection
from dev.mock_supplier.products import CXML_SHOP, OCI_SHOP
from dev.seed.context import SeedContext
from partrun.catalog.models import Supplier
from partrun.core.settings import Settings
from partrun.orders.purchase_orders import finish_purchase_order
from partrun.orders.supplier_models import PurchaseOrderStatus
from partrun.punchout.models import TransmissionFailure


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


def seed_suppliers(context: SeedContext) -> None:
    """Leave no purchase order queued. That of an order that is still `approved` awaits a retry."""
    connect_mock_suppliers(context.db_session, context.settings)
    for order in context.orders:
        for purchase_order in order.purchase_orders:
            if order.ordered_at:
                finish_purchase_order(purchase_order, PurchaseOrderStatus.SENT)
                purchase_order.sent_at = order.ordered_at
            else:
                purchase_order.status = PurchaseOrderStatus.FAILED
                purchase_order.failure = TransmissionFailure.UNREACHABLE
                purchase_order.next_attempt_at = None
