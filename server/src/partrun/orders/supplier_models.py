"""The documents that an order exchanges with its suppliers."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.catalog.models import Supplier
from partrun.core.models import Base, CreatedAt, PrimaryKey
from partrun.punchout.models import TransmissionFailure


class PurchaseOrderStatus(StrEnum):
    QUEUED = "queued"
    FAILED = "failed"
    SENT = "sent"
    MARKED_ORDERED = "marked_ordered"
    # No quantity was outstanding when the transmission became due.
    CANCELLED = "cancelled"


class PurchaseOrder(Base):
    """One supplier's lines of an order. id and created_at identify the document in every attempt."""

    __tablename__ = "purchase_orders"
    __table_args__ = (
        UniqueConstraint("order_id", "supplier_id"),
        Index(None, "next_attempt_at", postgresql_where=text("status = 'queued'")),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    po_number: Mapped[str] = mapped_column(unique=True)
    status: Mapped[PurchaseOrderStatus]
    # The cXML payloadID and the email Message-ID, stored before the first attempt.
    payload_id: Mapped[str | None] = mapped_column(unique=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
    # The cause of the last failed attempt, and the supplier's own explanation.
    failure: Mapped[TransmissionFailure | None]
    supplier_message: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    sent_at: Mapped[datetime | None]

    supplier: Mapped[Supplier] = relationship(lazy="raise_on_sql")

    @property
    def is_unsent(self) -> bool:
        return self.status in (PurchaseOrderStatus.QUEUED, PurchaseOrderStatus.FAILED)

    @property
    def needs_attention(self) -> bool:
        return self.is_unsent and self.failure is not None


class Shipment(Base):
    """The quantity of one order line in one ship notice."""

    __tablename__ = "shipments"
    __table_args__ = (Index(None, "supplier_id", "shipment_no"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"), index=True)
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    shipment_no: Mapped[str]
    qty: Mapped[int]
    carrier: Mapped[str | None]
    tracking_number: Mapped[str | None]
    delivery_date: Mapped[date | None]


class ReceivedDocument(Base):
    """A confirmation or ship notice that was applied, so that a supplier's retry changes nothing."""

    __tablename__ = "received_documents"

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"), primary_key=True)
    payload_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
