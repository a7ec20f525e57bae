from sqlalchemy import func, select

from partrun.orders.enums import OPEN_STATUSES
from partrun.orders.models import Order, OrderLine
from partrun.stock.models import StockLevel, StockMovement

MOVEMENT_SUM = select(func.coalesce(func.sum(StockMovement.qty_delta), 0)).where(
    StockMovement.item_id == StockLevel.item_id, StockMovement.store_id == StockLevel.store_id
)
OPEN_RESERVATION_SUM = (
    select(func.coalesce(func.sum(OrderLine.qty_reserved), 0))
    .join(OrderLine.order)
    .where(
        OrderLine.item_id == StockLevel.item_id,
        OrderLine.source_store_id == StockLevel.store_id,
        Order.status.in_(OPEN_STATUSES),
    )
)


def assert_stock_invariants(db_session, stores):
    levels = db_session.execute(
        select(
            StockLevel.on_hand,
            StockLevel.reserved,
            StockLevel.unit_cost,
            MOVEMENT_SUM.label("movement_sum"),
            OPEN_RESERVATION_SUM.label("open_reservation_sum"),
        ).where(StockLevel.store_id.in_([store.id for store in stores]))
    ).all()
    db_session.commit()

    assert levels
    for level in levels:
        assert level.on_hand == level.movement_sum
        assert level.reserved == level.open_reservation_sum
        assert 0 <= level.reserved <= level.on_hand
        assert level.unit_cost >= 0
