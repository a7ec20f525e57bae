from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, CreatedAt, PrimaryKey
from partrun.organization.models import User
from partrun.stock.models import StockMovement


class Receipt(Base):
    __tablename__ = "receipts"

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="raise_on_sql")
    lines: Mapped[list["ReceiptLine"]] = relationship(lazy="raise_on_sql")


class ReceiptLine(Base):
    __tablename__ = "receipt_lines"

    receipt_id: Mapped[UUID] = mapped_column(ForeignKey("receipts.id"), primary_key=True)
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"), primary_key=True, index=True)
    qty: Mapped[int]
    # Null when a supplier delivers directly to a work order, which changes no stock.
    movement_id: Mapped[UUID | None] = mapped_column(ForeignKey("stock_movements.id"), index=True)
    reversed_at: Mapped[datetime | None]

    movement: Mapped[StockMovement | None] = relationship(lazy="raise_on_sql")
