"""An approver's actions on a purchase order whose last attempt failed."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.core.background import enqueue_task
from partrun.core.errors import NotFoundError
from partrun.core.models import get_current_time
from partrun.orders.models import Order
from partrun.orders.notifications import publish_order_change
from partrun.orders.queries import is_visible_order
from partrun.orders.supplier_models import PurchaseOrder, PurchaseOrderStatus
from partrun.organization.models import User
from partrun.purchasing.errors import PurchaseOrderStatusConflictError
from partrun.purchasing.supplier_order import SupplierOrder, lock_supplier_order
from partrun.purchasing.tasks import send_purchase_order
from partrun.purchasing.transmission import complete_supplier_order


def lock_visible_supplier_order(db_session: Session, *, purchase_order_id: UUID, user: User) -> SupplierOrder:
    statement = select(PurchaseOrder.id).join(Order).where(PurchaseOrder.id == purchase_order_id)
    if db_session.scalar(statement.where(is_visible_order(user))) is None:
        raise NotFoundError(f"purchase_order_id={purchase_order_id} not found")
    return lock_supplier_order(db_session, purchase_order_id)


def _require_failed_attempt(purchase_order: PurchaseOrder) -> None:
    if not purchase_order.needs_attention:
        raise PurchaseOrderStatusConflictError(
            f"purchase_order_id={purchase_order.id} has status={purchase_order.status} and no failure"
        )


def retry_purchase_order(db_session: Session, supplier_order: SupplierOrder) -> None:
    purchase_order = supplier_order.purchase_order
    _require_failed_attempt(purchase_order)
    if purchase_order.status == PurchaseOrderStatus.FAILED:
        purchase_order.attempt_count = 0
    purchase_order.status = PurchaseOrderStatus.QUEUED
    purchase_order.next_attempt_at = get_current_time()
    purchase_order.failure = None
    purchase_order.supplier_message = None
    enqueue_task(db_session, send_purchase_order, purchase_order.id)
    publish_order_change(db_session, supplier_order.order)


def mark_purchase_order_as_ordered(db_session: Session, supplier_order: SupplierOrder, *, user: User) -> None:
    _require_failed_attempt(supplier_order.purchase_order)
    complete_supplier_order(db_session, supplier_order, PurchaseOrderStatus.MARKED_ORDERED, actor=user)
