"""The pure rules that decide whether a usage history supports a forecast and a change of policy."""

from collections.abc import Sequence
from typing import NamedTuple

from partrun.demand.policy import Forecast, StockPolicy, forecast_demand
from partrun.demand.replay import ReplayResult, replay_policies
from partrun.stock.models import DAYS_PER_WEEK

MIN_HISTORY_WEEK_COUNT = 8
MIN_USAGE_WEEK_COUNT = 3
# A policy that prevents no stock-out is suggested only if it holds at most this share of the current stock.
MAX_STOCK_RATIO = 0.8


class Evidence(NamedTuple):
    current_stockout_count: int | None
    stockout_count: int
    mean_on_hand_change: float


def forecast_weekly_usage(weekly_usage: Sequence[int]) -> Forecast | None:
    """Return None when `weekly_usage` is too short or has too few weeks with usage."""
    usage_week_count = sum(qty > 0 for qty in weekly_usage)
    if len(weekly_usage) < MIN_HISTORY_WEEK_COUNT or usage_week_count < MIN_USAGE_WEEK_COUNT:
        return None
    return forecast_demand(weekly_usage, period_days=DAYS_PER_WEEK)


def compare_policies(
    daily_usage: Sequence[int],
    *,
    current_policy: StockPolicy,
    suggested_policy: StockPolicy,
    lead_time_days: int,
    pack_size: int,
) -> Evidence | None:
    """Replay `daily_usage` under both policies. Return None when the suggested one is no improvement."""

    def replay_policy(policy: StockPolicy) -> ReplayResult:
        return replay_policies(
            daily_usage, [policy] * len(daily_usage), lead_time_periods=lead_time_days, pack_size=pack_size
        )

    suggested = replay_policy(suggested_policy)
    if current_policy.max == 0:
        return Evidence(None, suggested.stockout_count, suggested.mean_on_hand)

    current = replay_policy(current_policy)
    prevents_stockouts = suggested.stockout_count < current.stockout_count
    reduces_stock = suggested.mean_on_hand <= current.mean_on_hand * MAX_STOCK_RATIO
    if not (prevents_stockouts or reduces_stock):
        return None
    return Evidence(
        current.stockout_count, suggested.stockout_count, suggested.mean_on_hand - current.mean_on_hand
    )
