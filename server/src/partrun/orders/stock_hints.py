"""Finds the purchased lines of pending orders that stock at the delivery site could have filled."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.core.bulk import is_any_of
from partrun.core.money import round_total
from partrun.orders.enums import OrderKind
from partrun.orders.models import Order, OrderLine
from partrun.orders.supplier_schemas import StockHint
from partrun.organization.models import Store
from partrun.organization.stores import IS_ACTIVE_STORE
from partrun.stock.levels import STOCK_LEVEL_QUERY
from partrun.stock.models import StockKey, StockLevel
from partrun.stock.schemas import LineSource
from partrun.stock.sourcing import rank_levels


def _get_purchased_lines(order: Order) -> list[OrderLine]:
    if order.kind == OrderKind.REPLENISHMENT:
        return []
    return [line for line in order.lines if line.source != LineSource.INVENTORY]


def _find_hints(order: Order, site_levels: Mapping[tuple[UUID, UUID], list[StockLevel]]) -> list[StockHint]:
    hints = []
    allocations: Counter[StockKey] = Counter()
    for line in _get_purchased_lines(order):
        if line.item_id is None:
            continue
        unit_count = line.qty * line.pack_size
        covering_levels = [
            level
            for level in site_levels.get((order.delivery_store.site_id, line.item_id), [])
            if level.available_qty - allocations[level.key] >= unit_count
        ]
        if covering_levels:
            best_level = rank_levels(covering_levels, order.delivery_store_id)[0]
            allocations[best_level.key] += unit_count
            hints.append(
                StockHint(
                    order_line_id=line.id,
                    stock=best_level,
                    unit_cost=best_level.unit_cost,
                    amount_saved=round_total(line.line_total - unit_count * best_level.unit_cost),
                )
            )
    return hints


def get_stock_hints(db_session: Session, orders: Sequence[Order]) -> dict[UUID, list[StockHint]]:
    """Return the hints by order id, in one query."""
    item_ids = {line.item_id for order in orders for line in _get_purchased_lines(order) if line.item_id}
    statement = STOCK_LEVEL_QUERY.where(
        is_any_of(StockLevel.item_id, item_ids),
        Store.site_id.in_({order.delivery_store.site_id for order in orders}),
        StockLevel.available_qty > 0,
        IS_ACTIVE_STORE,
    )
    site_levels = defaultdict(list)
    for level in db_session.scalars(statement):
        site_levels[level.store.site_id, level.item_id].append(level)
    return {order.id: _find_hints(order, site_levels) for order in orders}
