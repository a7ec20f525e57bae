"""Finds the purchased lines of pending orders that stock at the delivery site could have filled."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlalchemy.orm import Session, aliased

from partrun.core.money import round_total
from partrun.orders.approval_schemas import StockHint
from partrun.orders.enums import OrderKind
from partrun.orders.models import Order, OrderLine
from partrun.organization.models import Store
from partrun.organization.stores import IS_ACTIVE_STORE
from partrun.stock.levels import STOCK_LEVEL_QUERY
from partrun.stock.models import StockKey, StockLevel
from partrun.stock.schemas import LineSource, SourceStock
from partrun.stock.sourcing import rank_levels


class PurchasedLine(NamedTuple):
    id: UUID
    order_id: UUID
    delivery_store_id: UUID
    unit_count: int
    line_total: Decimal


_delivery_store = aliased(Store)
# Each purchased line with each level at its delivery site that covers it.
COVERING_LEVEL_QUERY = (
    STOCK_LEVEL_QUERY.join(OrderLine, OrderLine.item_id == StockLevel.item_id)
    .join(OrderLine.order)
    .join(_delivery_store, Order.delivery_store)
    .add_columns(OrderLine.id, Order.id, Order.delivery_store_id, OrderLine.unit_count, OrderLine.line_total)
    .where(
        Order.id == any_(bindparam("order_ids", type_=ARRAY(Uuid))),
        Order.kind == OrderKind.WORK_ORDER,
        OrderLine.source != LineSource.INVENTORY,
        Store.site_id == _delivery_store.site_id,
        StockLevel.available_qty >= OrderLine.unit_count,
        IS_ACTIVE_STORE,
    )
    .order_by(OrderLine.ref_line_no)
)


def _create_hint(line: PurchasedLine, level: StockLevel) -> StockHint:
    return StockHint(
        order_line_id=line.id,
        stock=SourceStock.from_row(level),
        unit_cost=level.unit_cost,
        amount_saved=round_total(line.line_total - line.unit_count * level.unit_cost),
    )


def get_stock_hints(db_session: Session, order_ids: Sequence[UUID]) -> dict[UUID, list[StockHint]]:
    """Return the hints by order id, in one query. The lines of one order share a level's available_qty."""
    levels_by_line = defaultdict(list)
    for level, *line_values in db_session.execute(COVERING_LEVEL_QUERY, {"order_ids": order_ids}):
        levels_by_line[PurchasedLine(*line_values)].append(level)

    hints: dict[UUID, list[StockHint]] = {order_id: [] for order_id in order_ids}
    allocations: Counter[tuple[UUID, StockKey]] = Counter()
    for line, levels in levels_by_line.items():
        for level in rank_levels(levels, line.delivery_store_id):
            if level.available_qty - allocations[line.order_id, level.key] >= line.unit_count:
                allocations[line.order_id, level.key] += line.unit_count
                hints[line.order_id].append(_create_hint(line, level))
                break
    return hints
