from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from partrun.core.models import Base


class LowStockCheck(Base):
    """The local date of a business unit's latest daily low-stock check."""

    __tablename__ = "low_stock_checks"

    business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"), primary_key=True)
    local_date: Mapped[date]
