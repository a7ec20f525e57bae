from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from partrun.core.models import get_current_time
from partrun.organization.models import User
from partrun.stock.ledger import lock_stock_levels
from partrun.stock.models import MovementKind, StockKey, StockMovement
from partrun.storeroom.access import get_operable_store
from partrun.storeroom.backdating import append_backdated_movement
from partrun.storeroom.movement_schemas import StockIssueRequest
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus
from partrun.work_orders.validation import require_open_work_order

# An issue that arrives with a longer delay was queued offline, so its work order can have closed since.
MAX_ONLINE_DELAY = timedelta(minutes=1)


def _is_accepted_with_flag(work_order: WorkOrderCheck, occurred_at: datetime) -> bool:
    if work_order.status == WorkOrderStatus.CLOSED:
        return get_current_time() - occurred_at > MAX_ONLINE_DELAY
    return work_order.status == WorkOrderStatus.PENDING


def issue_stock(
    db_session: Session, request: StockIssueRequest, *, user: User, work_order: WorkOrderCheck
) -> StockMovement:
    """Charge stock to a work order. `work_order` is the lookup of request.work_order_no."""
    store = get_operable_store(db_session, store_id=request.store_id, user=user)
    key = StockKey(request.item_id, store.id)
    level = lock_stock_levels(db_session, [key])[key]
    occurred_at = request.get_occurrence_time()
    if not _is_accepted_with_flag(work_order, occurred_at):
        require_open_work_order(work_order)

    movement = StockMovement(
        kind=MovementKind.ISSUE,
        qty_delta=-request.qty,
        unit_cost=level.unit_cost,
        user_id=user.id,
        work_order_no=work_order.work_order_no,
        work_order_description=work_order.description,
        work_order_status=work_order.status,
        occurred_at=occurred_at,
    )
    append_backdated_movement(db_session, level, movement)
    return movement
