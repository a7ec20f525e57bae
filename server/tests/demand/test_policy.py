import pytest
from hypothesis import given
from hypothesis import strategies as st

from partrun.demand.evaluation import evaluate_policy, forecast_weekly_usage
from partrun.demand.policy import (
    DAYS_PER_MONTH,
    StockPolicy,
    compute_negative_binomial_quantile,
    compute_target_level,
    forecast_demand,
    suggest_policy,
)
from partrun.demand.replay import ReplayResult, replay_policies

demand_histories = st.lists(st.integers(0, 200), min_size=1, max_size=52)


def test_forecast_discounts_earlier_months():
    forecast = forecast_demand([10, 0, 2], period_days=DAYS_PER_MONTH)

    prior_qty = 0.5 * forecast.dispersion
    assert forecast.mean == pytest.approx((10 * 0.81 + 0 * 0.9 + 2 + prior_qty) / (0.81 + 0.9 + 1))


def test_dispersion_averages_measured_ratio_with_prior():
    forecast = forecast_demand([0, 0, 0, 8], period_days=7)

    # The mean is 2 and the variance 12. The one period with demand has the same weight as the prior of 2.
    assert forecast.dispersion == (12 / 2 + 2) / 2


def test_forecast_falls_while_a_part_is_unused():
    active_forecast = forecast_demand([4] * 12, period_days=7)
    unused_forecast = forecast_demand([4] * 12 + [0] * 40, period_days=7)

    assert (round(active_forecast.mean, 1), round(unused_forecast.mean, 1)) == (4.1, 0.6)


def test_lumpy_demand_needs_more_stock_than_steady_demand():
    steady_forecast = forecast_demand([2] * 48, period_days=7)
    lumpy_forecast = forecast_demand([0, 0, 12, 0, 0, 0] * 8, period_days=7)

    steady_level = compute_target_level(steady_forecast, horizon_days=14, service_level=0.95)
    lumpy_level = compute_target_level(lumpy_forecast, horizon_days=14, service_level=0.95)

    assert lumpy_level > steady_level


# mean=1 and variance=2 is the geometric distribution with cumulative probabilities 1/2, 3/4, 7/8, ...
@pytest.mark.parametrize(("probability", "expected"), [(0.49, 0), (0.51, 1), (0.76, 2), (0.95, 4)])
def test_quantile_matches_geometric_distribution(probability, expected):
    assert compute_negative_binomial_quantile(mean=1, variance=2, probability=probability) == expected


def test_quantile_of_large_mean_is_near_normal_quantile():
    quantile = compute_negative_binomial_quantile(mean=20_000, variance=200**2, probability=0.95)

    assert quantile == pytest.approx(20_000 + 1.645 * 200, abs=3)


def test_policy_orders_whole_packs():
    forecast = forecast_demand([4] * 12, period_days=7)

    policy = suggest_policy(forecast, lead_time_days=7, service_level=0.95, pack_size=12)

    assert policy.max - policy.reorder_point == 24


@given(demand_histories, st.integers(0, 90))
def test_higher_service_level_never_lowers_reorder_point(demands, lead_time_days):
    forecast = forecast_demand(demands, period_days=7)

    low_policy = suggest_policy(forecast, lead_time_days=lead_time_days, service_level=0.5, pack_size=1)
    high_policy = suggest_policy(forecast, lead_time_days=lead_time_days, service_level=0.99, pack_size=1)

    assert 0 <= low_policy.reorder_point <= high_policy.reorder_point < high_policy.max


def test_replay_loses_demand_until_order_arrives():
    policies = [StockPolicy(reorder_point=1, max=4)] * 5

    result = replay_policies([3, 2, 1, 1, 0], policies, lead_time_periods=2)

    # On hand after each period: 1, 0, 0, 2, 2. The order of 3 from period 1 arrives in period 3.
    assert result == ReplayResult(stockout_count=2, filled_qty=5, mean_on_hand=1.0)


@pytest.mark.parametrize("weekly_usage", [[4] * 7, [0] * 50 + [9, 9]])
def test_short_or_sparse_history_has_no_forecast(weekly_usage):
    assert forecast_weekly_usage(weekly_usage) is None


def test_more_stock_without_fewer_stockouts_is_not_suggested():
    evaluation = evaluate_policy(
        [1, 0, 0] * 20,
        current_policy=StockPolicy(reorder_point=2, max=4),
        service_level_percent=95,
        forecast_policy=StockPolicy(reorder_point=5, max=10),
        lead_time_days=2,
        pack_size=1,
    )

    assert evaluation is None


def test_policy_is_raised_until_it_adds_no_stockouts():
    evaluation = evaluate_policy(
        ([3] + [0] * 99) * 3,
        current_policy=StockPolicy(reorder_point=6, max=30),
        service_level_percent=95,
        forecast_policy=StockPolicy(reorder_point=0, max=1),
        lead_time_days=2,
        pack_size=1,
    )

    assert (evaluation.policy, evaluation.stockout_count) == (StockPolicy(reorder_point=2, max=3), 0)
