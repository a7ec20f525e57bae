from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.catalog.models import Item
from partrun.core.models import Base
from partrun.organization.daily_runs import DailyRun
from partrun.stock.models import StockLevel


class LeadTimeSource(StrEnum):
    MEASURED = "measured"
    CONFIGURED = "configured"
    DEFAULT = "default"


class StockSuggestion(Base):
    """A suggested reorder point and max for a stock level, with the result of replaying its usage."""

    __tablename__ = "stock_suggestions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["item_id", "store_id"], ["stock_levels.item_id", "stock_levels.store_id"], ondelete="CASCADE"
        ),
    )

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    reorder_point: Mapped[int]
    max: Mapped[int]
    stockout_count: Mapped[int]
    # The level's settings at computed_at, with which the replay compares the suggestion.
    current_reorder_point: Mapped[int]
    current_max: Mapped[int]
    # Null when current_max=0, since the level then has no policy to replay.
    current_stockout_count: Mapped[int | None]
    # The change in the mean value of the stock on hand.
    stock_value_change: Mapped[Decimal] = mapped_column(Numeric(20, 2))
    history_week_count: Mapped[int]
    lead_time_days: Mapped[int]
    lead_time_source: Mapped[LeadTimeSource]
    service_level_percent: Mapped[int]
    computed_at: Mapped[datetime]
    dismissed_until: Mapped[datetime | None]

    level: Mapped[StockLevel] = relationship(lazy="raise_on_sql")

    @property
    def item(self) -> Item:
        return self.level.item

    @property
    def weekly_forecast(self) -> float | None:
        return self.level.weekly_forecast


class ForecastRun(DailyRun):
    """The latest local date on which the nightly forecast completed for a business unit."""

    __tablename__ = "forecast_runs"
