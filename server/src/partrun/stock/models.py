from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from math import floor
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Double,
    ForeignKey,
    Index,
    Text,
    case,
    cast,
    exists,
    func,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.catalog.models import Item
from partrun.core.models import Base, CreatedAt, PrimaryKey, get_current_time
from partrun.organization.models import Store, User
from partrun.work_orders.schemas import WorkOrderStatus

DAYS_PER_WEEK = 7
UNKNOWN_DAYS_LEFT = 2**53


class MovementKind(StrEnum):
    RECEIPT = "receipt"
    ISSUE = "issue"
    RETURN = "return"
    TRANSFER_OUT = "transfer_out"
    TRANSFER_IN = "transfer_in"
    COUNT = "count"
    REVERSAL = "reversal"


class StockKey(NamedTuple):
    item_id: UUID
    store_id: UUID


class StockLevel(Base):
    """An item at a store. Only `partrun.stock.ledger` writes on_hand, reserved and unit_cost."""

    __tablename__ = "stock_levels"
    __table_args__ = (
        CheckConstraint("0 <= reserved AND reserved <= on_hand", name="reserved_within_on_hand"),
        Index(None, "store_id", "bin", "item_id"),
        Index(
            "ix_stock_levels_low",
            "store_id",
            postgresql_where=text("max > 0 AND on_hand - reserved <= reorder_point"),
        ),
        Index("ix_stock_levels_surplus", "store_id", postgresql_where=text("on_hand - reserved > max")),
    )

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    # The collation compares digit sequences as numbers, so that A-2 precedes A-10.
    bin: Mapped[str] = mapped_column(Text(collation="natural_order"), default="")
    on_hand: Mapped[int] = mapped_column(default=0)
    reserved: Mapped[int] = mapped_column(default=0)
    # Moving average cost, which is the price of an inventory line.
    unit_cost: Mapped[Decimal]
    min: Mapped[int] = mapped_column(default=0)
    # max=0 means that the store does not replenish the item.
    max: Mapped[int] = mapped_column(default=0)
    reorder_point: Mapped[int] = mapped_column(default=0)
    lead_time_days: Mapped[int] = mapped_column(default=0)
    # Units per week, written by the nightly forecast. Null while the usage history is too short.
    weekly_forecast: Mapped[float | None]

    item: Mapped[Item] = relationship(lazy="raise_on_sql")
    store: Mapped[Store] = relationship(lazy="raise_on_sql")

    @property
    def key(self) -> StockKey:
        return StockKey(self.item_id, self.store_id)

    @hybrid_property
    def available_qty(self) -> int:
        return self.on_hand - self.reserved

    @hybrid_property
    def is_low(self) -> bool:
        return (self.max > 0) & (self.available_qty <= self.reorder_point)

    @property
    def days_left(self) -> int | None:
        """The whole days that available_qty lasts at the forecast rate, or None without a rate."""
        if self.available_qty == 0:
            return 0
        if not self.weekly_forecast:
            return None
        return floor(self.available_qty * DAYS_PER_WEEK / self.weekly_forecast)


# StockLevel.days_left as a non-null SQL expression, in which None sorts last.
DAYS_LEFT_SORT_KEY = case(
    (StockLevel.available_qty == 0, 0),
    (
        StockLevel.weekly_forecast > 0,
        func.floor(cast(StockLevel.available_qty, Double) * DAYS_PER_WEEK / StockLevel.weekly_forecast),
    ),
    else_=UNKNOWN_DAYS_LEFT,
).cast(BigInteger)


class StockMovement(Base):
    """An append-only ledger entry. A level's on_hand is the sum of its qty_delta values."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        Index(None, "store_id", "created_at", "id"),
        Index(None, "item_id", "store_id", "occurred_at"),
        Index(None, "store_id", "occurred_at"),
        Index(
            "ix_stock_movements_flagged",
            "store_id",
            "created_at",
            postgresql_where=text("work_order_status IN ('closed', 'pending')"),
        ),
        Index(None, "parent_movement_id", postgresql_where=text("parent_movement_id IS NOT NULL")),
        Index(
            None,
            "reversed_movement_id",
            unique=True,
            postgresql_where=text("reversed_movement_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    kind: Mapped[MovementKind]
    qty_delta: Mapped[int]
    unit_cost: Mapped[Decimal]
    # The level's moving average before this movement, from which a reversal restores it exactly.
    previous_unit_cost: Mapped[Decimal | None]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    work_order_no: Mapped[str | None] = mapped_column(index=True)
    work_order_description: Mapped[str | None]
    # The result of a direct issue's work order check. The statuses closed and pending flag the issue.
    work_order_status: Mapped[WorkOrderStatus | None]
    order_line_id: Mapped[UUID | None] = mapped_column(ForeignKey("order_lines.id"))
    # The transfer_out of a transfer_in, or the count that an offset corrects. They are reversed together.
    parent_movement_id: Mapped[UUID | None] = mapped_column(ForeignKey("stock_movements.id"))
    # The original of a reversal, whose unit_cost, work_order_no and occurred_at the reversal repeats.
    reversed_movement_id: Mapped[UUID | None] = mapped_column(ForeignKey("stock_movements.id"))
    reason: Mapped[str | None]
    occurred_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreatedAt]

    item: Mapped[Item] = relationship(lazy="raise_on_sql")
    store: Mapped[Store] = relationship(lazy="raise_on_sql")
    user: Mapped[User] = relationship(lazy="raise_on_sql")

    @property
    def key(self) -> StockKey:
        return StockKey(self.item_id, self.store_id)

    @property
    def is_count_offset(self) -> bool:
        return self.kind == MovementKind.COUNT and self.parent_movement_id is not None


_reversals = StockMovement.__table__.alias("reversals")
# Matches a movement that is neither a reversal nor reversed.
IS_EFFECTIVE_MOVEMENT = (StockMovement.kind != MovementKind.REVERSAL) & ~exists().where(
    _reversals.c.reversed_movement_id == StockMovement.id
)
