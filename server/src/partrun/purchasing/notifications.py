from collections.abc import Sequence

from sqlalchemy.orm import Session

from partrun.notifications.contents import (
    OrderShippedContent,
    PurchaseOrderFailedContent,
    SupplierRejectedContent,
)
from partrun.notifications.inbox import add_inbox_entries
from partrun.notifications.outbox import queue_emails
from partrun.notifications.recipients import find_nearest_admins
from partrun.orders.notifications import find_order_approvers
from partrun.organization.models import User
from partrun.punchout.models import TransmissionFailure
from partrun.purchasing.fulfillment_documents import ShipNotice
from partrun.purchasing.supplier_order import SupplierOrder


def _report_problem(
    db_session: Session,
    supplier_order: SupplierOrder,
    content_type: type[PurchaseOrderFailedContent | SupplierRejectedContent],
    admins: Sequence[User] = (),
) -> None:
    """Notify the approvers, who can act on the problem, the requester and `admins`, once each."""
    order = supplier_order.order
    content = content_type(
        order_id=order.id,
        ref_order_no=order.ref_order_no,
        supplier_name=supplier_order.purchase_order.supplier.name,
    )
    users = [*find_order_approvers(db_session, order), order.requester, *admins]
    recipients = [user for user in dict.fromkeys(users) if user.active]
    add_inbox_entries(db_session, recipients, content)
    queue_emails(db_session, recipients, content)


def report_failure(db_session: Session, supplier_order: SupplierOrder) -> None:
    """A delivery address is editable only by the site's administrators, so they are notified of it too."""
    admins = []
    if supplier_order.purchase_order.failure == TransmissionFailure.DELIVERY_ADDRESS_INCOMPLETE:
        admins = find_nearest_admins(db_session, supplier_order.delivery_site.business_unit_id)
    _report_problem(db_session, supplier_order, PurchaseOrderFailedContent, admins)


def report_rejection(db_session: Session, supplier_order: SupplierOrder) -> None:
    _report_problem(db_session, supplier_order, SupplierRejectedContent)


def report_shipment(db_session: Session, supplier_order: SupplierOrder, notice: ShipNotice) -> None:
    order = supplier_order.order
    if not order.requester.active:
        return
    content = OrderShippedContent(
        order_id=order.id,
        ref_order_no=order.ref_order_no,
        supplier_name=supplier_order.purchase_order.supplier.name,
        carrier=notice.carrier,
        tracking_no=notice.tracking_number,
    )
    add_inbox_entries(db_session, [order.requester], content)
