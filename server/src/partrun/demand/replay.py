"""A pure simulation of a stock policy over a demand history. Unmet demand is lost."""

from collections.abc import Sequence
from typing import NamedTuple

from partrun.demand.policy import StockPolicy, round_up_to_packs


class ReplayResult(NamedTuple):
    # The number of periods whose demand exceeded the stock on hand.
    stockout_count: int
    filled_qty: int
    # Measured at the end of each period.
    mean_on_hand: float


def replay_policies(
    demands: Sequence[int], policies: Sequence[StockPolicy], *, lead_time_periods: int, pack_size: int = 1
) -> ReplayResult:
    """Simulate one policy per period, starting at the first policy's max.

    Each period reviews the stock, receives the order placed `lead_time_periods` earlier, then serves demand.
    """
    on_hand = policies[0].max
    arrivals = [0] * (len(demands) + lead_time_periods)
    on_order = stockout_count = filled_qty = on_hand_sum = 0
    for period, (demand, policy) in enumerate(zip(demands, policies, strict=True)):
        if on_hand + on_order <= policy.reorder_point:
            order_qty = round_up_to_packs(max(policy.max - on_hand - on_order, 0), pack_size)
            arrivals[period + lead_time_periods] = order_qty
            on_order += order_qty
        on_hand += arrivals[period]
        on_order -= arrivals[period]
        if demand:
            served_qty = min(demand, on_hand)
            stockout_count += served_qty < demand
            filled_qty += served_qty
            on_hand -= served_qty
        on_hand_sum += on_hand
    return ReplayResult(stockout_count, filled_qty, mean_on_hand=on_hand_sum / len(demands))
