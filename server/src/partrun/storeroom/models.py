from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, CreatedAt, PrimaryKey
from partrun.organization.models import Store, User
from partrun.stock.models import StockMovement


class StockCountStatus(StrEnum):
    OPEN = "open"
    POSTED = "posted"
    DISCARDED = "discarded"


class StockCount(Base):
    """A count of a store's bins. An empty bin_from or bin_to leaves that end of the range unbounded."""

    __tablename__ = "stock_counts"
    __table_args__ = (Index(None, "store_id", "status", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    bin_from: Mapped[str]
    bin_to: Mapped[str]
    status: Mapped[StockCountStatus] = mapped_column(default=StockCountStatus.OPEN)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]

    store: Mapped[Store] = relationship(lazy="raise_on_sql")
    user: Mapped[User] = relationship(lazy="raise_on_sql")


class StockCountEntry(Base):
    """The quantity observed at counted_at. It changes no stock until its count is posted."""

    __tablename__ = "stock_count_entries"
    __table_args__ = (CheckConstraint("counted_qty >= 0", name="counted_qty_not_negative"),)

    stock_count_id: Mapped[UUID] = mapped_column(ForeignKey("stock_counts.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    counted_qty: Mapped[int]
    counted_at: Mapped[datetime]
    # Set by posting, unless a more recent count superseded the entry.
    movement_id: Mapped[UUID | None] = mapped_column(ForeignKey("stock_movements.id"))

    movement: Mapped[StockMovement | None] = relationship(lazy="raise_on_sql")
