"""Keeps OrderLine.qty_reserved and StockLevel.reserved equal in sum. The level's lock protects both."""

from collections.abc import Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import set_committed_value

from partrun.orders.models import OrderLine
from partrun.stock.ledger import lock_stock_levels, release_stock, reserve_stock
from partrun.stock.models import StockKey, StockLevel


def lock_line_levels(db_session: Session, lines: Sequence[OrderLine]) -> dict[StockKey, StockLevel]:
    """Lock the levels that `lines` draw on or replenish. Call it before changing any of the lines.

    qty_reserved is read again, because a count changes it without locking the order.
    """
    keys = {key for line in lines if (key := line.source_stock_key or line.delivery_stock_key)}
    levels = lock_stock_levels(db_session, keys)
    lines_by_id = {line.id: line for line in lines}
    reservations = select(OrderLine.id, OrderLine.qty_reserved).where(OrderLine.id.in_(lines_by_id))
    for line_id, qty_reserved in db_session.execute(reservations):
        set_committed_value(lines_by_id[line_id], "qty_reserved", qty_reserved)
    return levels


def reserve_lines(lines: Sequence[OrderLine], levels: Mapping[StockKey, StockLevel]) -> None:
    for line in lines:
        if line.source_stock_key:
            reserve_stock(levels[line.source_stock_key], line.qty)
            line.qty_reserved = line.qty


def extend_line_reservation(line: OrderLine, level: StockLevel) -> None:
    """Reserve as much of the line's unreserved outstanding quantity as is available."""
    qty = min(line.qty_outstanding - line.qty_reserved, level.available_qty)
    reserve_stock(level, qty)
    line.qty_reserved += qty


def release_line_reservation(line: OrderLine, level: StockLevel, qty: int) -> None:
    """Release `qty`, or the line's whole reservation when that is smaller."""
    released_qty = min(qty, line.qty_reserved)
    release_stock(level, released_qty)
    line.qty_reserved -= released_qty


def release_reservations(db_session: Session, lines: Sequence[OrderLine]) -> None:
    levels = lock_line_levels(db_session, [line for line in lines if line.source_stock_key])
    for line in lines:
        if line.source_stock_key:
            release_line_reservation(line, levels[line.source_stock_key], line.qty_reserved)
