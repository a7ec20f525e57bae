from sqlalchemy.orm import Session

from partrun.notifications.contents import (
    OrderShippedContent,
    PurchaseOrderFailedContent,
    SupplierRejectedContent,
)
from partrun.notifications.inbox import add_inbox_entries
from partrun.notifications.outbox import queue_email
from partrun.notifications.recipients import find_nearest_approvers
from partrun.purchasing.fulfillment_documents import ShipNotice
from partrun.purchasing.supplier_order import SupplierOrder


def report_problem(
    db_session: Session,
    supplier_order: SupplierOrder,
    content_type: type[PurchaseOrderFailedContent | SupplierRejectedContent],
) -> None:
    """Tell the approvers, who can act on the problem, and the requester, who is waiting for the parts."""
    order = supplier_order.order
    content = content_type(
        order_id=order.id,
        ref_order_no=order.ref_order_no,
        supplier_name=supplier_order.purchase_order.supplier.name,
    )
    recipients = find_nearest_approvers(db_session, order.requester)
    if order.requester.active:
        recipients.append(order.requester)
    add_inbox_entries(db_session, recipients, content)
    for recipient in recipients:
        queue_email(db_session, recipient, content)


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
