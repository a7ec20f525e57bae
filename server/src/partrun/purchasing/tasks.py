from datetime import timedelta
from uuid import UUID

from sqlalchemy import event, select
from sqlalchemy.orm import Session

from partrun.core.background import enqueue_task, register_task
from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.orders.supplier_models import PurchaseOrder, PurchaseOrderStatus
from partrun.punchout.client import TransmissionError
from partrun.purchasing import transmission
from partrun.purchasing.supplier_order import lock_supplier_order

SWEEP_BATCH_SIZE = 200


@register_task()
def send_purchase_order(runtime: Runtime, purchase_order_id: UUID) -> None:
    with runtime.session_factory.begin() as db_session:
        claimed_order = transmission.claim_purchase_order(db_session, runtime.settings, purchase_order_id)
    if claimed_order is None:
        return

    try:
        transmission.transmit_purchase_order(runtime, claimed_order)
    except TransmissionError as error:
        with runtime.session_factory.begin() as db_session:
            transmission.record_failure(db_session, lock_supplier_order(db_session, purchase_order_id), error)
    else:
        with runtime.session_factory.begin() as db_session:
            supplier_order = lock_supplier_order(db_session, purchase_order_id)
            transmission.complete_supplier_order(db_session, supplier_order, PurchaseOrderStatus.SENT)


@register_task(interval=timedelta(seconds=30))
def enqueue_due_purchase_orders(runtime: Runtime) -> list[UUID]:
    """Enqueue the retries that are due, and the first attempts whose task message was lost."""
    statement = (
        select(PurchaseOrder.id)
        .where(
            PurchaseOrder.status == PurchaseOrderStatus.QUEUED,
            PurchaseOrder.next_attempt_at <= get_current_time(),
        )
        .order_by(PurchaseOrder.next_attempt_at)
        .limit(SWEEP_BATCH_SIZE)
    )
    with runtime.session_factory.begin() as db_session:
        purchase_order_ids = list(db_session.scalars(statement))
        for purchase_order_id in purchase_order_ids:
            enqueue_task(db_session, send_purchase_order, purchase_order_id)
    return purchase_order_ids


# The orders package inserts the row, and cannot import this higher layer to enqueue its task.
@event.listens_for(Session, "pending_to_persistent")
def enqueue_new_purchase_order(db_session: Session, row: object) -> None:
    if isinstance(row, PurchaseOrder):
        enqueue_task(db_session, send_purchase_order, row.id)
