"""Movements that are recorded after they occurred: queued issues, and reversals."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select
from sqlalchemy.orm import Session

from partrun.stock.ledger import append_movement
from partrun.stock.models import IS_EFFECTIVE_MOVEMENT, MovementKind, StockLevel, StockMovement

# Matches a count that observed the physical quantity, as opposed to an offset.
IS_EFFECTIVE_COUNT = (
    (StockMovement.kind == MovementKind.COUNT)
    & StockMovement.parent_movement_id.is_(None)
    & IS_EFFECTIVE_MOVEMENT
)


def is_later_movement(
    item_id: UUID | SQLColumnExpression[UUID],
    store_id: UUID | SQLColumnExpression[UUID],
    timestamp: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    return (
        (StockMovement.item_id == item_id)
        & (StockMovement.store_id == store_id)
        & (StockMovement.occurred_at > timestamp)
    )


def append_backdated_movement(db_session: Session, level: StockLevel, movement: StockMovement) -> None:
    """Append `movement`, with an offset when a later count already includes its quantity in on_hand."""
    next_count = db_session.scalar(
        select(StockMovement)
        .where(is_later_movement(*level.key, movement.occurred_at), IS_EFFECTIVE_COUNT)
        .order_by(StockMovement.occurred_at)
        .limit(1)
    )
    if next_count is None or movement.qty_delta == 0:
        append_movement(db_session, level, movement)
        return

    offset = StockMovement(
        kind=MovementKind.COUNT,
        qty_delta=-movement.qty_delta,
        unit_cost=level.unit_cost,
        user_id=movement.user_id,
        parent_movement_id=next_count.id,
        occurred_at=next_count.occurred_at,
    )
    # The inbound movement goes first, so that the pair requires no available stock.
    inbound, outbound = (movement, offset) if movement.qty_delta > 0 else (offset, movement)
    append_movement(db_session, level, inbound)
    append_movement(db_session, level, outbound)
