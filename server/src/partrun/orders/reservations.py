"""Keeps OrderLine.qty_reserved and StockLevel.reserved equal in sum."""

from collections.abc import Mapping, Sequence

from sqlalchemy.orm import Session

from partrun.orders.models import OrderLine
from partrun.stock.ledger import lock_stock_levels, release_stock, reserve_stock
from partrun.stock.models import StockKey, StockLevel


def reserve_lines(lines: Sequence[OrderLine], levels: Mapping[StockKey, StockLevel]) -> None:
    for line in lines:
        if line.source_stock_key:
            reserve_stock(levels[line.source_stock_key], line.qty)
            line.qty_reserved = line.qty


def release_line_reservation(line: OrderLine, level: StockLevel, qty: int) -> None:
    """Release `qty`, or the line's whole reservation when that is smaller."""
    released_qty = min(qty, line.qty_reserved)
    release_stock(level, released_qty)
    line.qty_reserved -= released_qty


def release_reservations(db_session: Session, lines: Sequence[OrderLine]) -> None:
    levels = lock_stock_levels(db_session, {line.source_stock_key for line in lines if line.source_stock_key})
    for line in lines:
        if line.source_stock_key:
            release_line_reservation(line, levels[line.source_stock_key], line.qty_reserved)
