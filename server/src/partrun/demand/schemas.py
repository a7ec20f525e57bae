from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from partrun.catalog.schemas import ItemSummary
from partrun.core.money import Money
from partrun.core.pagination import Page
from partrun.core.schemas import ApiModel
from partrun.demand.models import LeadTimeSource

MAX_SUGGESTION_COUNT = 500


class StockSuggestionResponse(ApiModel):
    """The stock-out counts and stockValueChange come from replaying historyWeekCount weeks of usage.

    currentStockoutCount is null when currentMax is 0.
    """

    store_id: UUID
    item: ItemSummary
    reorder_point: int
    max: int
    stockout_count: int
    current_reorder_point: int
    current_max: int
    current_stockout_count: int | None
    stock_value_change: Money
    history_week_count: int
    weekly_forecast: float | None
    lead_time_days: int
    lead_time_source: LeadTimeSource
    service_level_percent: int
    computed_at: datetime


class StockSuggestionPage(Page[StockSuggestionResponse]):
    total_count: int


class AcceptedSuggestion(ApiModel):
    """The values that the user saw. The request is refused when the suggestion has changed since."""

    item_id: UUID
    reorder_point: int
    max: int


class SuggestionAcceptanceRequest(ApiModel):
    suggestions: list[AcceptedSuggestion] = Field(min_length=1, max_length=MAX_SUGGESTION_COUNT)


class SuggestionDismissalRequest(ApiModel):
    item_ids: list[UUID] = Field(min_length=1, max_length=MAX_SUGGESTION_COUNT)


class WeeklyUsage(ApiModel):
    start_date: date
    qty: int


class ItemUsageResponse(ApiModel):
    """The last of weeks ends today. weeklyForecast is null while the history is too short.

    suggestion is always null for a technician.
    """

    weeks: list[WeeklyUsage]
    weekly_forecast: float | None
    days_left: int | None
    suggestion: StockSuggestionResponse | None
