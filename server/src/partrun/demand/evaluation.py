"""The pure rules that decide whether a usage history supports a forecast and a change of policy."""

from bisect import bisect_left
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from partrun.demand.policy import Forecast, StockPolicy, forecast_demand
from partrun.demand.replay import ReplayResult, replay_policies
from partrun.stock.models import DAYS_PER_WEEK

MIN_HISTORY_WEEK_COUNT = 8
MIN_USAGE_WEEK_COUNT = 3
# A policy that prevents no stock-out is suggested only if it holds under this share of the current stock.
MAX_STOCK_RATIO = 0.8


class Evaluation(NamedTuple):
    policy: StockPolicy
    stockout_count: int
    current_stockout_count: int | None
    mean_on_hand_change: float


def forecast_weekly_usage(weekly_usage: Sequence[int]) -> Forecast | None:
    """Return None when `weekly_usage` is too short or has too few weeks with usage."""
    usage_week_count = sum(qty > 0 for qty in weekly_usage)
    if len(weekly_usage) < MIN_HISTORY_WEEK_COUNT or usage_week_count < MIN_USAGE_WEEK_COUNT:
        return None
    return forecast_demand(weekly_usage, period_days=DAYS_PER_WEEK)


def evaluate_policy(
    daily_usage: Sequence[int],
    *,
    current_policy: StockPolicy,
    forecast_policy: StockPolicy,
    lead_time_days: int,
    pack_size: int,
    service_level_percent: int,
) -> Evaluation | None:
    """Replay `daily_usage` under both policies. Return None when there is no improvement to suggest.

    `forecast_policy` is first raised until its replay either meets the service level or has no more
    stock-outs than `current_policy`, which protects a part that is used rarely but several at a time.
    """

    @cache
    def replay_policy(policy: StockPolicy) -> ReplayResult:
        return replay_policies(
            daily_usage, [policy] * len(daily_usage), lead_time_periods=lead_time_days, pack_size=pack_size
        )

    current = replay_policy(current_policy) if current_policy.max > 0 else None
    usage_day_count = len(daily_usage) - daily_usage.count(0)
    max_stockout_count = max(
        usage_day_count * (100 - service_level_percent) // 100, current.stockout_count if current else 0
    )

    def is_sufficient(increase: int) -> bool:
        return replay_policy(forecast_policy.raise_levels(increase)).stockout_count <= max_stockout_count

    increase = 0 if is_sufficient(0) else bisect_left(range(sum(daily_usage)), True, key=is_sufficient)
    policy = forecast_policy.raise_levels(increase)
    result = replay_policy(policy)
    if current is None:
        return Evaluation(policy, result.stockout_count, None, result.mean_on_hand)

    prevents_stockouts = result.stockout_count < current.stockout_count
    reduces_stock = result.mean_on_hand < current.mean_on_hand * MAX_STOCK_RATIO
    if not (prevents_stockouts or reduces_stock):
        return None
    return Evaluation(
        policy, result.stockout_count, current.stockout_count, result.mean_on_hand - current.mean_on_hand
    )
