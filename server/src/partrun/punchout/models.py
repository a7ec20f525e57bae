from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.catalog.models import Supplier
from partrun.core.models import Base, CreatedAt, PrimaryKey, get_current_time
from partrun.core.money import round_total
from partrun.core.schemas import MAX_QTY
from partrun.organization.models import User

MAX_DISPLAY_NAME_LENGTH = 255


class PunchoutStatus(StrEnum):
    OPEN = "open"
    # Never stored: PunchoutSession.current_status derives it from expires_at.
    EXPIRED = "expired"
    EMPTY = "empty"
    REFUSED = "refused"
    RETURNED = "returned"
    CLOSED = "closed"


class LineProblem(StrEnum):
    UNIDENTIFIED = "unidentified"
    ZERO_QTY = "zero_qty"
    FRACTIONAL_QTY = "fractional_qty"
    QTY_TOO_LARGE = "qty_too_large"


class TransmissionFailure(StrEnum):
    NO_ADDRESS = "no_address"
    DELIVERY_ADDRESS_INCOMPLETE = "delivery_address_incomplete"
    ADDRESS_NOT_ALLOWED = "address_not_allowed"
    SECRET_UNREADABLE = "secret_unreadable"
    SUPPLIER_INACTIVE = "supplier_inactive"
    UNREACHABLE = "unreachable"
    REFUSED = "refused"


class PunchoutSession(Base):
    """One visit to a supplier's shop. Its id is the cXML BuyerCookie."""

    __tablename__ = "punchout_sessions"
    __table_args__ = (Index(None, "user_id", "status", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    token_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[PunchoutStatus] = mapped_column(default=PunchoutStatus.OPEN)
    # The ApiError code and message of a refused cart.
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    returned_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise_on_sql")
    supplier: Mapped[Supplier] = relationship(lazy="raise_on_sql")
    lines: Mapped[list["PunchoutLine"]] = relationship(
        back_populates="session", order_by="PunchoutLine.line_no", lazy="raise_on_sql"
    )

    @property
    def current_status(self) -> PunchoutStatus:
        awaits_cart = self.status in (PunchoutStatus.OPEN, PunchoutStatus.REFUSED)
        if awaits_cart and self.expires_at <= get_current_time():
            return PunchoutStatus.EXPIRED
        return self.status

    @property
    def currency(self) -> str:
        return self.supplier.currency

    @property
    def line_count(self) -> int:
        return len(self.lines)

    @property
    def supplier_total(self) -> Decimal:
        return round_total(sum((line.line_total for line in self.lines if not line.problem), Decimal(0)))


class PunchoutLine(Base):
    """A supplier's quote for one part. Order lines and favorites refer to it by id."""

    __tablename__ = "punchout_lines"
    __table_args__ = (UniqueConstraint("session_id", "line_no"),)

    id: Mapped[PrimaryKey]
    session_id: Mapped[UUID] = mapped_column(ForeignKey("punchout_sessions.id"))
    line_no: Mapped[int]
    supplier_part_no: Mapped[str | None]
    auxiliary_id: Mapped[str | None]
    buyer_part_no: Mapped[str | None]
    manufacturer_part_no: Mapped[str | None]
    name: Mapped[str]
    description: Mapped[str]
    unit_of_measure: Mapped[str]
    classification_domain: Mapped[str | None]
    classification: Mapped[str | None]
    # Unbounded scale, so that a fractional quantity is never rounded.
    qty: Mapped[Decimal] = mapped_column(Numeric)
    unit_price: Mapped[Decimal]
    lead_time_days: Mapped[int | None]

    session: Mapped[PunchoutSession] = relationship(back_populates="lines", lazy="raise_on_sql")

    @property
    def display_name(self) -> str:
        return self.name[:MAX_DISPLAY_NAME_LENGTH] or self.supplier_part_no or self.buyer_part_no or ""

    @property
    def line_total(self) -> Decimal:
        return self.qty * self.unit_price

    @property
    def problem(self) -> LineProblem | None:
        if not self.display_name:
            return LineProblem.UNIDENTIFIED
        if self.qty == 0:
            return LineProblem.ZERO_QTY
        if self.qty != int(self.qty):
            return LineProblem.FRACTIONAL_QTY
        return LineProblem.QTY_TOO_LARGE if self.qty > MAX_QTY else None
