"""One attempt to send a purchase order: claim it, send it outside any transaction, record the result."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.core.settings import Settings
from partrun.notifications.smtp import EmailDeliveryError, send_email
from partrun.orders.notifications import publish_order_change
from partrun.orders.purchase_orders import finish_purchase_order, mark_ordered_if_all_sent
from partrun.orders.supplier_models import PurchaseOrderStatus
from partrun.organization.models import User
from partrun.punchout.client import TransmissionError, send_cxml_request
from partrun.punchout.cxml.writing import format_payload_id
from partrun.punchout.models import TransmissionFailure
from partrun.punchout.suppliers import build_inbound_url
from partrun.purchasing.addresses import parse_address
from partrun.purchasing.notifications import report_failure
from partrun.purchasing.order_email import build_order_email
from partrun.purchasing.order_request import build_order_request
from partrun.purchasing.supplier_order import SupplierOrder, lock_supplier_order

# Three early retries for a short outage, then the ten hourly ones that the cXML guide prescribes.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 15, *[60] * 10)]
REQUEST_TIMEOUT_SECONDS = 30
# The attempt of a worker that terminated is repeated after this time.
LEASE_DURATION = timedelta(minutes=2)


def claim_purchase_order(
    db_session: Session, settings: Settings, purchase_order_id: UUID
) -> SupplierOrder | None:
    """Lease the purchase order if it is due, so that a duplicate task finds nothing to send."""
    supplier_order = lock_supplier_order(db_session, purchase_order_id)
    purchase_order = supplier_order.purchase_order
    now = get_current_time()
    if purchase_order.next_attempt_at is None or purchase_order.next_attempt_at > now:
        return None
    if not any(line.qty_outstanding for line in supplier_order.lines):
        complete_supplier_order(db_session, supplier_order, PurchaseOrderStatus.CANCELLED)
        return None

    purchase_order.attempt_count += 1
    purchase_order.next_attempt_at = now + LEASE_DURATION
    purchase_order.payload_id = purchase_order.payload_id or format_payload_id(settings, purchase_order.id)
    return supplier_order


def _send_as_cxml(runtime: Runtime, supplier_order: SupplierOrder, url: str) -> None:
    if not parse_address(supplier_order.delivery_site.delivery_address):
        raise TransmissionError(TransmissionFailure.DELIVERY_ADDRESS_INCOMPLETE)
    purchase_order = supplier_order.purchase_order
    inbound_url = build_inbound_url(runtime.settings, purchase_order.supplier_id)
    request = send_cxml_request(
        runtime,
        purchase_order.supplier,
        build_order_request(supplier_order, inbound_url=inbound_url),
        url=url,
        payload_id=purchase_order.payload_id,
        timestamp=purchase_order.created_at,
        timeout_seconds=REQUEST_TIMEOUT_SECONDS,
    )
    asyncio.run(request)


def _send_by_email(settings: Settings, supplier_order: SupplierOrder, recipient: str) -> None:
    if not supplier_order.delivery_site.delivery_address.strip():
        raise TransmissionError(TransmissionFailure.DELIVERY_ADDRESS_INCOMPLETE)
    try:
        send_email(settings, build_order_email(supplier_order, recipient=recipient))
    except EmailDeliveryError as error:
        failure = TransmissionFailure.REFUSED if error.is_permanent else TransmissionFailure.UNREACHABLE
        raise TransmissionError(failure) from error


def transmit_purchase_order(runtime: Runtime, supplier_order: SupplierOrder) -> None:
    supplier = supplier_order.purchase_order.supplier
    if not supplier.active:
        raise TransmissionError(TransmissionFailure.SUPPLIER_INACTIVE)
    if supplier.order_url:
        _send_as_cxml(runtime, supplier_order, supplier.order_url)
    elif supplier.order_email:
        _send_by_email(runtime.settings, supplier_order, supplier.order_email)
    else:
        raise TransmissionError(TransmissionFailure.NO_ADDRESS)


def complete_supplier_order(
    db_session: Session,
    supplier_order: SupplierOrder,
    status: PurchaseOrderStatus,
    *,
    actor: User | None = None,
) -> None:
    """Set the final `status`, unless a concurrent action already set one."""
    if supplier_order.purchase_order.is_unsent:
        finish_purchase_order(supplier_order.order, supplier_order.purchase_order, status)
        mark_ordered_if_all_sent(supplier_order.order, actor=actor)
    publish_order_change(db_session, supplier_order.order)


def record_failure(db_session: Session, supplier_order: SupplierOrder, error: TransmissionError) -> None:
    purchase_order = supplier_order.purchase_order
    if purchase_order.status != PurchaseOrderStatus.QUEUED:
        return
    purchase_order.failure = error.failure
    purchase_order.supplier_message = error.supplier_message
    if error.is_transient and purchase_order.attempt_count <= len(RETRY_DELAYS):
        purchase_order.next_attempt_at = get_current_time() + RETRY_DELAYS[purchase_order.attempt_count - 1]
    else:
        purchase_order.status = PurchaseOrderStatus.FAILED
        purchase_order.next_attempt_at = None
        report_failure(db_session, supplier_order)
    publish_order_change(db_session, supplier_order.order)
