from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    CHAR,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.catalog.models import Item, Supplier
from partrun.core.models import Base, CreatedAt, PrimaryKey, get_current_time
from partrun.orders.enums import OPEN_STATUSES, RECEIVABLE_STATUSES, OrderAction, OrderKind, OrderStatus
from partrun.orders.supplier_models import PurchaseOrder, Shipment
from partrun.organization.models import BusinessUnit, Store, User
from partrun.punchout.models import PunchoutLine
from partrun.stock.models import StockKey
from partrun.stock.schemas import LineSource


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "business_unit_id", "created_at", "id"),
        Index(None, "business_unit_id", "status", "created_at", "id"),
        Index(None, "business_unit_id", "user_id", postgresql_where=text("status = 'pending_approval'")),
        Index(
            "ix_orders_open",
            "business_unit_id",
            postgresql_where=text(
                "status IN ('pending_approval', 'approved', 'ordered', 'partially_delivered')"
            ),
        ),
        Index(None, "work_order_no", "business_unit_id"),
        Index(None, "delivery_store_id", "approved_at"),
        Index(None, "delivery_store_id", "status", "kind"),
        Index(
            "ix_orders_numbers_trigram",
            "ref_order_no",
            "work_order_no",
            postgresql_using="gin",
            postgresql_ops={"ref_order_no": "gin_trgm_ops", "work_order_no": "gin_trgm_ops"},
        ),
        CheckConstraint(
            "(kind = 'work_order') = (work_order_no IS NOT NULL)", name="work_order_matches_kind"
        ),
    )

    id: Mapped[PrimaryKey]
    ref_order_no: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[OrderKind]
    status: Mapped[OrderStatus]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"))
    delivery_store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    work_order_no: Mapped[str | None]
    work_order_description: Mapped[str | None]
    needed_by: Mapped[date | None]
    urgent: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str] = mapped_column(default="")
    reject_reason: Mapped[str | None]
    total: Mapped[Decimal] = mapped_column(Numeric(20, 2))
    currency: Mapped[str] = mapped_column(CHAR(3))
    created_at: Mapped[CreatedAt]
    # Null for an order that was approved automatically.
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    approved_at: Mapped[datetime | None]
    ordered_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]

    requester: Mapped[User] = relationship(foreign_keys=[user_id], lazy="raise_on_sql")
    approver: Mapped[User | None] = relationship(foreign_keys=[approver_id], lazy="raise_on_sql")
    business_unit: Mapped[BusinessUnit] = relationship(lazy="raise_on_sql")
    delivery_store: Mapped[Store] = relationship(lazy="raise_on_sql")
    lines: Mapped[list["OrderLine"]] = relationship(
        back_populates="order", order_by="OrderLine.ref_line_no", lazy="raise_on_sql"
    )
    events: Mapped[list["OrderEvent"]] = relationship(order_by="OrderEvent.id", lazy="raise_on_sql")
    purchase_orders: Mapped[list[PurchaseOrder]] = relationship(
        order_by=PurchaseOrder.po_number, lazy="raise_on_sql"
    )

    @property
    def is_late(self) -> bool:
        return any(line.is_late for line in self.lines)

    @property
    def line_count(self) -> int:
        return len(self.lines)

    @property
    def first_line_description(self) -> str:
        return self.lines[0].description

    @property
    def qty(self) -> int:
        return sum(line.qty - line.qty_closed for line in self.lines)

    @property
    def qty_delivered(self) -> int:
        return sum(line.qty_delivered for line in self.lines)

    @property
    def expected_date(self) -> date | None:
        """The latest expected date among the outstanding lines."""
        dates = [line.expected_date for line in self.lines if line.expected_date and line.qty_outstanding]
        return max(dates, default=None)


class OrderLine(Base):
    """Quantities count packs of pack_size units, at po_unit_price a pack."""

    __tablename__ = "order_lines"
    __table_args__ = (
        UniqueConstraint("order_id", "ref_line_no"),
        Index(
            "ix_order_lines_replacements",
            "order_id",
            postgresql_where=text("replaced_unit_price IS NOT NULL"),
        ),
        Index(None, "source_store_id", "item_id", postgresql_where=text("qty_reserved > 0")),
        CheckConstraint("qty BETWEEN 1 AND 9999", name="qty_range"),
        CheckConstraint(
            "LEAST(qty_delivered, qty_closed, qty_reserved) >= 0", name="quantities_not_negative"
        ),
        CheckConstraint("qty_delivered + qty_closed + qty_reserved <= qty", name="quantities_within_qty"),
        CheckConstraint(
            "(source = 'inventory') = (source_store_id IS NOT NULL)", name="store_matches_source"
        ),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    ref_line_no: Mapped[int]
    source: Mapped[LineSource]
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id"), index=True)
    source_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    supplier_part_no: Mapped[str | None]
    description: Mapped[str]
    unit_of_measure: Mapped[str]
    pack_size: Mapped[int] = mapped_column(default=1)
    qty: Mapped[int]
    qty_delivered: Mapped[int] = mapped_column(default=0)
    # The remainder that will not be delivered.
    qty_closed: Mapped[int] = mapped_column(default=0)
    # The time at which the remainder was last closed.
    closed_at: Mapped[datetime | None]
    # This line's share of StockLevel.reserved at source_store_id.
    qty_reserved: Mapped[int] = mapped_column(default=0)
    # The quantity on the purchase order, set when that is sent or marked as ordered.
    qty_purchased: Mapped[int | None]
    po_unit_price: Mapped[Decimal]
    # The quote of a punchout line, or the quote that an inventory or catalog line replaced.
    punchout_line_id: Mapped[UUID | None] = mapped_column(ForeignKey("punchout_lines.id"))
    quoted_at: Mapped[datetime | None]
    # The replaced quote's price for pack_size units, comparable with po_unit_price.
    replaced_unit_price: Mapped[Decimal | None]
    # The current estimate, from ship notices, else the confirmation, else the lead time.
    expected_date: Mapped[date | None]
    # The lead time date until the supplier first confirms a date. Later delays do not change it.
    promised_date: Mapped[date | None]
    # The values of the supplier's latest confirmation.
    confirmed_date: Mapped[date | None]
    qty_backordered: Mapped[int] = mapped_column(default=0, server_default="0")
    qty_rejected: Mapped[int] = mapped_column(default=0, server_default="0")
    supplier_note: Mapped[str | None]

    order: Mapped[Order] = relationship(back_populates="lines", lazy="raise_on_sql")
    item: Mapped[Item | None] = relationship(lazy="raise_on_sql")
    source_store: Mapped[Store | None] = relationship(lazy="raise_on_sql")
    supplier: Mapped[Supplier | None] = relationship(lazy="raise_on_sql")
    punchout_line: Mapped[PunchoutLine | None] = relationship(lazy="raise_on_sql")
    shipments: Mapped[list[Shipment]] = relationship(
        order_by=Shipment.id, cascade="all, delete-orphan", lazy="raise_on_sql"
    )

    @hybrid_property
    def qty_outstanding(self) -> int:
        return self.qty - self.qty_delivered - self.qty_closed

    @hybrid_property
    def unit_count(self) -> int:
        return self.qty * self.pack_size

    @property
    def qty_short(self) -> int:
        """The outstanding quantity of an open inventory line whose reservation a count removed."""
        if self.source_store_id is None or self.order.status not in OPEN_STATUSES:
            return 0
        return self.qty_outstanding - self.qty_reserved

    @property
    def ref_order_no(self) -> str:
        return self.order.ref_order_no

    @hybrid_property
    def line_total(self) -> Decimal:
        return self.qty * self.po_unit_price

    @property
    def is_late(self) -> bool:
        if not (self.expected_date and self.qty_outstanding and self.order.status in RECEIVABLE_STATUSES):
            return False
        return self.expected_date < self.order.business_unit.get_local_date(get_current_time())

    @property
    def quote(self) -> PunchoutLine | None:
        """The quote that this line buys, as opposed to one that it replaced."""
        return self.punchout_line if self.source == LineSource.PUNCHOUT else None

    @property
    def qty_shipped(self) -> int:
        return min(self.qty, sum(shipment.qty for shipment in self.shipments))

    @property
    def qty_unshipped(self) -> int:
        # An approver closes the quantity that the supplier rejected, so the two overlap.
        return max(0, self.qty - max(self.qty_closed, self.qty_rejected) - self.qty_shipped)

    @property
    def qty_on_backorder(self) -> int:
        return min(self.qty_backordered, self.qty_unshipped, self.qty_outstanding)

    @property
    def thumbnail_url(self) -> str | None:
        return self.item.thumbnail_url if self.item else None

    @property
    def source_stock_key(self) -> StockKey | None:
        """The stock level that an inventory line reserves."""
        if self.item_id is None or self.source_store_id is None:
            return None
        return StockKey(self.item_id, self.source_store_id)

    @property
    def delivery_stock_key(self) -> StockKey | None:
        """The stock level that a replenishment line adds to."""
        if self.item_id is None or self.order.kind != OrderKind.REPLENISHMENT:
            return None
        return StockKey(self.item_id, self.order.delivery_store_id)

    @property
    def status(self) -> OrderStatus:
        if self.qty_outstanding == 0:
            return OrderStatus.DELIVERED if self.qty_delivered else OrderStatus.CANCELLED
        if self.qty_delivered:
            return OrderStatus.PARTIALLY_DELIVERED
        if self.order.status == OrderStatus.PARTIALLY_DELIVERED:
            return OrderStatus.ORDERED if self.order.ordered_at else OrderStatus.APPROVED
        return self.order.status


class OrderEvent(Base):
    __tablename__ = "order_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    action: Mapped[OrderAction]
    # Null for an action of the system.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    qty: Mapped[int | None]
    note: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    actor: Mapped[User | None] = relationship(lazy="raise_on_sql")
