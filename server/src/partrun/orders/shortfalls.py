"""The effect of counts on reservations. The caller holds the level's lock, and no order is locked."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from partrun.core.models import get_current_time
from partrun.notifications.contents import ReservationShortfallContent
from partrun.notifications.inbox import add_inbox_entries
from partrun.orders.enums import OPEN_STATUSES
from partrun.orders.models import Order, OrderLine
from partrun.orders.notifications import publish_order_change
from partrun.orders.reservations import extend_line_reservation, release_line_reservation
from partrun.organization.models import Store, User
from partrun.stock.ledger import append_movement
from partrun.stock.models import MovementKind, StockLevel, StockMovement


def _list_inventory_lines(
    db_session: Session, level: StockLevel, condition: ColumnElement[bool]
) -> Sequence[OrderLine]:
    """List the matching lines that draw on `level`, oldest order first."""
    statement = (
        select(OrderLine)
        .join(OrderLine.order)
        .where(OrderLine.source_store_id == level.store_id, OrderLine.item_id == level.item_id, condition)
        .order_by(Order.created_at, Order.ref_order_no, OrderLine.ref_line_no)
        .options(contains_eager(OrderLine.order).options(joinedload(Order.requester)))
    )
    return db_session.scalars(statement).all()


def _notify_requester(db_session: Session, line: OrderLine) -> None:
    content = ReservationShortfallContent(
        order_id=line.order_id,
        ref_order_no=line.ref_order_no,
        order_line_id=line.id,
        item_name=line.description,
        store_name=db_session.get_one(Store, line.source_store_id).name,
        shortfall_qty=line.qty_short,
    )
    add_inbox_entries(db_session, [line.order.requester], content)
    publish_order_change(db_session, line.order)


def _shrink_reservations(db_session: Session, level: StockLevel, *, max_reserved: int) -> None:
    for line in reversed(_list_inventory_lines(db_session, level, OrderLine.qty_reserved > 0)):
        if level.reserved <= max_reserved:
            return
        release_line_reservation(line, level, level.reserved - max_reserved)
        _notify_requester(db_session, line)


def apply_count(
    db_session: Session, level: StockLevel, *, qty_delta: int, user: User, counted_at: datetime | None = None
) -> StockMovement:
    """Record a count. Below the reserved quantity, it shrinks the newest reservations."""
    counted_on_hand = level.on_hand + qty_delta
    if counted_on_hand < level.reserved:
        _shrink_reservations(db_session, level, max_reserved=counted_on_hand)
    movement = StockMovement(
        kind=MovementKind.COUNT,
        qty_delta=qty_delta,
        unit_cost=level.unit_cost,
        user_id=user.id,
        occurred_at=counted_at or get_current_time(),
    )
    return append_movement(db_session, level, movement)


def restore_reservations(db_session: Session, level: StockLevel) -> None:
    """Reserve available stock for the lines that a count left short, oldest order first."""
    is_short = Order.status.in_(OPEN_STATUSES) & (OrderLine.qty_outstanding > OrderLine.qty_reserved)
    for line in _list_inventory_lines(db_session, level, is_short):
        extend_line_reservation(line, level)
        publish_order_change(db_session, line.order)
