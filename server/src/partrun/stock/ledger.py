"""The only writer of on_hand, reserved and unit_cost. Callers lock levels with `lock_stock_levels`."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from partrun.core.money import round_unit_price
from partrun.organization.models import User
from partrun.stock.errors import InsufficientStockError, ItemNotStockedError
from partrun.stock.models import MovementKind, StockKey, StockLevel, StockMovement


def lock_stock_levels(db_session: Session, keys: Collection[StockKey]) -> dict[StockKey, StockLevel]:
    """Lock the levels in primary key order to prevent deadlocks. Call it once per transaction."""
    if not keys:
        return {}
    statement = (
        select(StockLevel)
        .where(tuple_(StockLevel.item_id, StockLevel.store_id).in_(keys))
        .order_by(StockLevel.item_id, StockLevel.store_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    levels = {level.key: level for level in db_session.scalars(statement)}
    for key in keys:
        if key not in levels:
            raise ItemNotStockedError(
                f"item_id={key.item_id} has no stock level at store_id={key.store_id}", **key._asdict()
            )
    return levels


def require_available_qty(level: StockLevel, qty: int) -> None:
    if qty > level.available_qty:
        raise InsufficientStockError(
            f"qty={qty} exceeds available_qty={level.available_qty} for item_id={level.item_id}",
            item_id=level.item_id,
            store_id=level.store_id,
            available_qty=level.available_qty,
        )


def reserve_stock(level: StockLevel, qty: int) -> None:
    require_available_qty(level, qty)
    level.reserved += qty


def release_stock(level: StockLevel, qty: int) -> None:
    level.reserved -= qty


def record_movement(
    db_session: Session,
    level: StockLevel,
    *,
    kind: MovementKind,
    qty_delta: int,
    unit_cost: Decimal,
    user: User,
    work_order_no: str | None = None,
    order_line_id: UUID | None = None,
) -> StockMovement:
    """Append a movement and apply it to `level`. Inbound stock updates the moving average cost."""
    if qty_delta > 0:
        stock_value = level.on_hand * level.unit_cost + qty_delta * unit_cost
        level.unit_cost = round_unit_price(stock_value / (level.on_hand + qty_delta))
    else:
        require_available_qty(level, -qty_delta)
    level.on_hand += qty_delta

    movement = StockMovement(
        item_id=level.item_id,
        store_id=level.store_id,
        kind=kind,
        qty_delta=qty_delta,
        unit_cost=round_unit_price(unit_cost),
        user_id=user.id,
        work_order_no=work_order_no,
        order_line_id=order_line_id,
    )
    db_session.add(movement)
    return movement
