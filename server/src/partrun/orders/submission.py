from decimal import Decimal

from sqlalchemy.orm import Session

from partrun.core.models import get_current_time
from partrun.core.money import round_total
from partrun.orders.approval import apply_approval, is_auto_approvable
from partrun.orders.enums import OrderAction, OrderKind, OrderStatus
from partrun.orders.models import Order
from partrun.orders.notifications import request_approval
from partrun.orders.numbering import allocate_order_number
from partrun.orders.pricing import create_priced_lines, require_unchanged_prices
from partrun.orders.reservations import reserve_lines
from partrun.orders.schemas import OrderRequest
from partrun.orders.transitions import transition_order
from partrun.organization.business_units import lock_business_unit
from partrun.organization.models import User
from partrun.organization.stores import get_orderable_stores
from partrun.search.indexing import increment_order_counts
from partrun.stock.ledger import lock_stock_levels
from partrun.stock.models import StockKey
from partrun.work_orders.schemas import WorkOrderCheck
from partrun.work_orders.validation import require_open_work_order


def _get_required_stock_keys(request: OrderRequest) -> set[StockKey]:
    """Return the levels that the order replenishes or reserves, each of which must exist."""
    if request.kind == OrderKind.REPLENISHMENT:
        return {StockKey(line.item_id, request.delivery_store_id) for line in request.lines if line.item_id}
    return {
        StockKey(line.item_id, line.source_store_id)
        for line in request.lines
        if line.item_id and line.source_store_id
    }


def submit_order(
    db_session: Session, request: OrderRequest, *, user: User, work_order: WorkOrderCheck | None
) -> Order:
    """Create the order. `work_order` is the lookup of request.work_order_no, or None for replenishment."""
    if work_order:
        require_open_work_order(work_order)

    lock_business_unit(db_session, user.business_unit_id)
    stock_keys = _get_required_stock_keys(request)
    store_ids = {request.delivery_store_id, *(key.store_id for key in stock_keys)}
    stores = get_orderable_stores(db_session, store_ids=store_ids, user=user)
    levels = lock_stock_levels(db_session, stock_keys)
    lines = create_priced_lines(db_session, request.lines, user=user, stores=stores, levels=levels)
    require_unchanged_prices(lines, request.lines)
    reserve_lines(lines, levels)
    increment_order_counts(db_session, {line.item.id for line in lines if line.item})

    submitted_at = get_current_time()
    order = Order(
        ref_order_no=allocate_order_number(db_session, user.business_unit, submitted_at),
        kind=request.kind,
        status=OrderStatus.DRAFT,
        requester=user,
        business_unit=user.business_unit,
        delivery_store=stores[request.delivery_store_id],
        work_order_no=work_order.work_order_no if work_order else None,
        work_order_description=work_order.description if work_order else None,
        needed_by=request.needed_by,
        urgent=request.urgent,
        note=request.note,
        total=round_total(sum((line.line_total for line in lines), Decimal(0))),
        currency=user.business_unit.currency,
        created_at=submitted_at,
        lines=lines,
        events=[],
        purchase_orders=[],
    )
    transition_order(order, OrderAction.SUBMIT, actor=user)
    db_session.add(order)
    db_session.flush()

    if is_auto_approvable(order):
        apply_approval(order, OrderAction.AUTO_APPROVE, actor=None)
    else:
        request_approval(db_session, order)
    return order
