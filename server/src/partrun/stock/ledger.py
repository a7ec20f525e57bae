"""The only writer of on_hand, reserved and unit_cost. Callers lock levels with `lock_stock_levels`."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, func, literal, select, tuple_
from sqlalchemy.orm import Session

from partrun.core.money import round_unit_price
from partrun.organization.models import User
from partrun.stock.errors import InsufficientStockError, ItemNotStockedError
from partrun.stock.events import LEVEL_BUSINESS_UNIT_ID, publish_stock_changes
from partrun.stock.models import MovementKind, StockKey, StockLevel, StockMovement


def lock_stock_levels(db_session: Session, keys: Collection[StockKey]) -> dict[StockKey, StockLevel]:
    """Lock the levels in primary key order to prevent deadlocks. Call it once per transaction.

    Every write takes this lock, so the live stock event is published from here.
    """
    if not keys:
        return {}
    # Two array parameters, unlike a list of tuples, have no limit on the number of keys.
    key_rows = select(
        func.unnest(literal([key.item_id for key in keys], ARRAY(Uuid))),
        func.unnest(literal([key.store_id for key in keys], ARRAY(Uuid))),
    )
    statement = (
        select(StockLevel, LEVEL_BUSINESS_UNIT_ID)
        .where(tuple_(StockLevel.item_id, StockLevel.store_id).in_(key_rows))
        .order_by(StockLevel.item_id, StockLevel.store_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    rows = db_session.execute(statement).all()
    publish_stock_changes(db_session, rows)
    levels = {level.key: level for level, _ in rows}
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


def compute_average_cost(on_hand: int, unit_cost: Decimal, movement: StockMovement) -> Decimal:
    """Return the moving average after `movement` is applied to `on_hand` units at `unit_cost`."""
    stock_value = on_hand * unit_cost + movement.qty_delta * movement.unit_cost
    return round_unit_price(stock_value / (on_hand + movement.qty_delta))


def append_movement(db_session: Session, level: StockLevel, movement: StockMovement) -> StockMovement:
    """Apply a new `movement` to `level`. Inbound stock updates the moving average cost."""
    movement.id = uuid4()
    movement.item_id, movement.store_id = level.key
    movement.unit_cost = round_unit_price(movement.unit_cost)
    movement.previous_unit_cost = level.unit_cost
    if movement.qty_delta > 0:
        level.unit_cost = compute_average_cost(level.on_hand, level.unit_cost, movement)
    else:
        require_available_qty(level, -movement.qty_delta)
    level.on_hand += movement.qty_delta
    db_session.add(movement)
    return movement


def restore_average_cost(level: StockLevel, *, original: StockMovement, reversal: StockMovement) -> None:
    """Remove the inbound `original` from the moving average, after `reversal` removed its quantity."""
    previous_unit_cost = (
        level.unit_cost if original.previous_unit_cost is None else original.previous_unit_cost
    )
    # While no other cost has entered the average, the stored value is the inverse without rounding error.
    if (
        level.on_hand == 0
        or compute_average_cost(level.on_hand, previous_unit_cost, original) == level.unit_cost
    ):
        level.unit_cost = previous_unit_cost
        return
    unit_cost = compute_average_cost(level.on_hand + original.qty_delta, level.unit_cost, reversal)
    # The issues since `original` can have consumed more than the value of the remaining units.
    level.unit_cost = unit_cost if unit_cost > 0 else previous_unit_cost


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
    """Append a movement that occurs now, and apply it to `level`."""
    movement = StockMovement(
        kind=kind,
        qty_delta=qty_delta,
        unit_cost=unit_cost,
        user_id=user.id,
        work_order_no=work_order_no,
        order_line_id=order_line_id,
    )
    return append_movement(db_session, level, movement)
