"""A level is due when its available and on-order quantities together are at or below its reorder point."""

from decimal import Decimal

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.core.money import round_total
from partrun.organization.models import Store
from partrun.organization.stores import IS_ACTIVE_STORE, STORE_QUERY
from partrun.replenishment.schemas import (
    ReplenishmentStore,
    ReplenishmentSummary,
)
from partrun.stock.levels import IS_UNARCHIVED_ITEM
from partrun.stock.models import StockLevel
from partrun.storeroom.access import get_store_currency
from partrun.storeroom.levels import select_on_order_quantities

_on_order = select_on_order_quantities().subquery()
ON_ORDER_QTY = func.coalesce(_on_order.c.qty, 0)
NEEDED_QTY = StockLevel.max - StockLevel.available_qty - ON_ORDER_QTY
DUE_LEVEL_QUERY: Select[StockLevel] = (
    select(StockLevel)
    # PostgreSQL skips an outer join whose columns are not used.
    .outerjoin(StockLevel.item)
    .outerjoin(
        _on_order, (_on_order.c.item_id == StockLevel.item_id) & (_on_order.c.store_id == StockLevel.store_id)
    )
    .where(
        StockLevel.is_low,
        StockLevel.available_qty + ON_ORDER_QTY <= StockLevel.reorder_point,
        NEEDED_QTY > 0,
        IS_UNARCHIVED_ITEM,
    )
)


def get_replenishment_summary(db_session: Session, store: Store) -> ReplenishmentSummary:
    pack_qty = (NEEDED_QTY + Item.pack_size - 1) // Item.pack_size
    item_count, refill_cost = db_session.execute(
        DUE_LEVEL_QUERY.with_only_columns(func.count(), func.sum(Item.pack_price * pack_qty)).where(
            StockLevel.store_id == store.id
        )
    ).one()
    return ReplenishmentSummary(
        item_count=item_count,
        refill_cost=round_total(refill_cost or Decimal(0)),
        currency=get_store_currency(db_session, store),
    )


def list_due_stores(db_session: Session, site_condition: ColumnElement[bool]) -> list[ReplenishmentStore]:
    """List the active stores at the matching sites by descending number of due levels, omitting 0."""
    store_ids = select(Store.id).join(Store.site).where(IS_ACTIVE_STORE, site_condition)
    due_counts = (
        DUE_LEVEL_QUERY.with_only_columns(StockLevel.store_id, func.count().label("item_count"))
        .where(StockLevel.store_id.in_(store_ids))
        .group_by(StockLevel.store_id)
        .subquery()
    )
    rows = db_session.execute(
        STORE_QUERY.add_columns(due_counts.c.item_count)
        .join(due_counts, due_counts.c.store_id == Store.id)
        .order_by(due_counts.c.item_count.desc(), Store.name)
    )
    return [ReplenishmentStore(store=store, item_count=item_count) for store, item_count in rows]
