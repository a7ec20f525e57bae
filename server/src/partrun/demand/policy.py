"""Forecasting and stock policy for intermittent demand. Pure functions of their arguments.

The demand rate follows the Poisson-gamma model of Harvey and Fernandes (1989): a mean in which each
earlier period has a lower weight. Demand until the next delivery is negative binomial, with a variance
that grows with the history's dispersion and with the uncertainty of the rate.
"""

from collections.abc import Sequence
from math import ceil, exp, log
from statistics import fmean
from typing import NamedTuple

DAYS_PER_MONTH = 365.25 / 12
# Equivalent to the customary smoothing constant of 0.1. Every period length has the same decay per day.
MONTHLY_DISCOUNT = 0.9
# The Jeffreys prior of a Poisson rate. It keeps the rate above 0 after a run of periods without demand.
# A dispersion of d is the variance of Poisson events of d units each, so one event counts as d units.
PRIOR_EVENT_COUNT = 0.5
# The variance-to-mean ratio assumed without data. It has the weight of one period with demand.
PRIOR_DISPERSION = 2
# The time allowed for noticing a low level and approving its order.
REVIEW_PERIOD_DAYS = 7
# The usage that one replenishment order covers.
ORDER_CYCLE_DAYS = 28


class Forecast(NamedTuple):
    # The expected demand in one period of period_days.
    mean: float
    period_days: float
    # The variance-to-mean ratio, which is 1 for Poisson demand.
    dispersion: float
    # The discounted number of periods from which mean is estimated.
    sample_size: float


class StockPolicy(NamedTuple):
    """Order up to max when available plus on-order stock is at or below reorder_point."""

    reorder_point: int
    max: int

    def raise_levels(self, qty: int) -> "StockPolicy":
        return StockPolicy(self.reorder_point + qty, self.max + qty)


def _estimate_dispersion(demands: Sequence[int]) -> float:
    demand_period_count = sum(demand > 0 for demand in demands)
    if demand_period_count == 0:
        return PRIOR_DISPERSION
    mean = fmean(demands)
    dispersion = max(fmean([(demand - mean) ** 2 for demand in demands]) / mean, 1)
    return (demand_period_count * dispersion + PRIOR_DISPERSION) / (demand_period_count + 1)


def forecast_demand(demands: Sequence[int], *, period_days: float) -> Forecast:
    """Forecast the period that follows `demands`, which holds at least one quantity, oldest first."""
    discount = MONTHLY_DISCOUNT ** (period_days / DAYS_PER_MONTH)
    demand_sum = sample_size = 0.0
    for demand in demands:
        demand_sum = discount * demand_sum + demand
        sample_size = discount * sample_size + 1
    dispersion = _estimate_dispersion(demands)
    return Forecast(
        mean=(demand_sum + PRIOR_EVENT_COUNT * dispersion) / sample_size,
        period_days=period_days,
        dispersion=dispersion,
        sample_size=sample_size,
    )


def compute_negative_binomial_quantile(*, mean: float, variance: float, probability: float) -> int:
    """Return the smallest count whose cumulative probability reaches `probability`, which is below 1."""
    success_probability = mean / variance
    shape = mean**2 / (variance - mean)
    # The mass is kept as a logarithm because it underflows at count=0 for a large mean.
    log_mass = shape * log(success_probability)
    cumulative_probability = exp(log_mass)
    count = 0
    while cumulative_probability < probability:
        log_mass += log((count + shape) / (count + 1) * (1 - success_probability))
        cumulative_probability += exp(log_mass)
        count += 1
    return count


def compute_target_level(forecast: Forecast, *, horizon_days: float, service_level: float) -> int:
    """Return the stock that covers the demand of `horizon_days` with probability `service_level`."""
    period_count = horizon_days / forecast.period_days
    mean = forecast.mean * period_count
    variance = mean * forecast.dispersion * (1 + period_count / forecast.sample_size)
    return compute_negative_binomial_quantile(mean=mean, variance=variance, probability=service_level)


def round_up_to_packs(qty: int, pack_size: int) -> int:
    return ceil(qty / pack_size) * pack_size


def suggest_policy(
    forecast: Forecast, *, lead_time_days: int, service_level: float, pack_size: int
) -> StockPolicy:
    """Reorder as soon as stock is below the target level, in whole packs that cover one order cycle."""
    target_level = compute_target_level(
        forecast, horizon_days=lead_time_days + REVIEW_PERIOD_DAYS, service_level=service_level
    )
    reorder_point = max(target_level - 1, 0)
    cycle_qty = max(round(forecast.mean * ORDER_CYCLE_DAYS / forecast.period_days), 1)
    return StockPolicy(reorder_point, max=reorder_point + round_up_to_packs(cycle_qty, pack_size))
