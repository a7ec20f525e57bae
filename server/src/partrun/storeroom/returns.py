"""Returns of unused parts, limited to what a work order received and credited at what it was charged."""

from collections.abc import Iterable
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, func, select, true, union_all
from sqlalchemy.orm import Session

from partrun.catalog.items import ITEM_SUMMARY_COLUMNS
from partrun.catalog.models import Item
from partrun.catalog.schemas import ItemSummary
from partrun.core.models import ColumnQuery
from partrun.core.money import round_unit_price
from partrun.orders.costs import WorkOrderKey
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import is_visible_order
from partrun.organization.models import Site, Store, User
from partrun.stock.ledger import lock_stock_levels, record_movement
from partrun.stock.models import MovementKind, StockMovement
from partrun.stock.schemas import LineSource
from partrun.storeroom.access import get_active_store
from partrun.storeroom.errors import QtyExceedsReturnableError
from partrun.storeroom.levels import ensure_stock_level
from partrun.storeroom.movement_schemas import ReturnableItem, StockReturnRequest

# The parameters of these conditions are the fields of a WorkOrderKey.
IS_WORK_ORDER_MOVEMENT = and_(
    StockMovement.work_order_no == bindparam("work_order_no"),
    StockMovement.store_id.in_(
        select(Store.id).join(Store.site).where(Site.business_unit_id == bindparam("business_unit_id"))
    ),
)
IS_ORDER_FOR_WORK_ORDER = and_(
    Order.work_order_no == bindparam("work_order_no"), Order.business_unit_id == bindparam("business_unit_id")
)


def lock_work_order(db_session: Session, key: WorkOrderKey) -> None:
    """Serialize what reduces a work order's returnable quantity. Lock order: order, work order, levels."""
    lock_name = f"work_order:{key.business_unit_id}:{key.work_order_no}"
    db_session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


@cache
def _select_returnable_items() -> ColumnQuery:
    movements = select(
        StockMovement.item_id,
        (-StockMovement.qty_delta).label("qty"),
        (-StockMovement.qty_delta * StockMovement.unit_cost).label("amount"),
        true().label("is_visible"),
    ).where(IS_WORK_ORDER_MOVEMENT)
    supplier_deliveries = (
        select(
            OrderLine.item_id,
            OrderLine.qty_delivered * OrderLine.pack_size,
            OrderLine.qty_delivered * OrderLine.po_unit_price,
            Order.id == any_(bindparam("visible_order_ids", type_=ARRAY(Uuid))),
        )
        .join(OrderLine.order)
        .where(IS_ORDER_FOR_WORK_ORDER, OrderLine.source != LineSource.INVENTORY, OrderLine.qty_delivered > 0)
    )
    received = union_all(movements, supplier_deliveries).subquery()
    qty = func.sum(received.c.qty)
    return (
        select(*ITEM_SUMMARY_COLUMNS, qty.label("qty"), func.sum(received.c.amount).label("amount"))
        .join(received, received.c.item_id == Item.id)
        .group_by(Item.id)
        .having(qty > 0, func.bool_or(received.c.is_visible))
        .order_by(Item.name, Item.id)
    )


def list_returnable_items(
    db_session: Session, key: WorkOrderKey, visible_order_ids: Iterable[UUID]
) -> list[ReturnableItem]:
    """List what the work order holds from stock and from suppliers, net of returns and reversals.

    An item that came only with orders outside `visible_order_ids` is omitted.
    """
    parameters = key._asdict() | {"visible_order_ids": list(visible_order_ids)}
    return [
        ReturnableItem(
            item=ItemSummary.from_row(row), qty=row.qty, unit_cost=round_unit_price(row.amount / row.qty)
        )
        for row in db_session.execute(_select_returnable_items(), parameters)
    ]


def return_stock(db_session: Session, request: StockReturnRequest, *, user: User) -> StockMovement:
    store = get_active_store(db_session, store_id=request.store_id, user=user)
    work_order_key = WorkOrderKey(store.site.business_unit_id, request.work_order_no)
    lock_work_order(db_session, work_order_key)

    visible_order_ids = db_session.scalars(
        select(Order.id).where(IS_ORDER_FOR_WORK_ORDER, is_visible_order(user)), work_order_key._asdict()
    )
    returnable_items = list_returnable_items(db_session, work_order_key, visible_order_ids)
    returnable = next((entry for entry in returnable_items if entry.item.id == request.item_id), None)
    if returnable is None or request.qty > returnable.qty:
        returnable_qty = returnable.qty if returnable else 0
        raise QtyExceedsReturnableError(
            f"qty={request.qty} exceeds returnable_qty={returnable_qty} for item_id={request.item_id}",
            work_order_no=request.work_order_no,
            returnable_qty=returnable_qty,
        )

    stock_key = ensure_stock_level(db_session, store, item_id=request.item_id, user=user)
    return record_movement(
        db_session,
        lock_stock_levels(db_session, [stock_key])[stock_key],
        kind=MovementKind.RETURN,
        qty_delta=request.qty,
        unit_cost=returnable.unit_cost,
        user=user,
        work_order_no=request.work_order_no,
    )
