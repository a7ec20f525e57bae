"""A level is due when its available and on-order quantities together are at or below its reorder point."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session, contains_eager

from partrun.catalog.models import Item
from partrun.core.bulk import is_any_of
from partrun.core.money import round_total
from partrun.core.schemas import MAX_QTY
from partrun.orders.schemas import MAX_LINE_COUNT
from partrun.organization.models import Site, Store, User
from partrun.organization.stores import IS_ACTIVE_STORE, STORE_QUERY
from partrun.replenishment.schemas import (
    ReplenishmentReview,
    ReplenishmentStore,
    ReplenishmentSuggestion,
    ReplenishmentSummary,
    SuggestedTransfer,
)
from partrun.stock.levels import IS_UNARCHIVED_ITEM, STOCK_LEVEL_QUERY
from partrun.stock.models import DAYS_LEFT_SORT_KEY, StockLevel
from partrun.storeroom.access import can_operate_store, get_store_currency
from partrun.storeroom.levels import create_stock_response, select_on_order_quantities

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


def _get_surplus_qty(level: StockLevel) -> int:
    return level.available_qty - level.max


def _list_surplus_levels(
    db_session: Session, store: Store, *, item_ids: Sequence[UUID], user: User
) -> dict[UUID, list[StockLevel]]:
    """Group by item the levels above their max from which `user` may transfer to `store`."""
    statement = STOCK_LEVEL_QUERY.where(
        is_any_of(StockLevel.item_id, item_ids),
        StockLevel.available_qty > StockLevel.max,
        IS_ACTIVE_STORE,
        Site.business_unit_id == store.site.business_unit_id,
    ).order_by(Store.name, Store.id)
    levels_by_item_id = defaultdict(list)
    for level in db_session.scalars(statement):
        if can_operate_store(user, level.store):
            levels_by_item_id[level.item_id].append(level)
    return levels_by_item_id


def _suggest_transfer(
    store: Store, surplus_levels: Sequence[StockLevel], needed_qty: int
) -> SuggestedTransfer | None:
    """Prefer a store at the same site, then the largest surplus."""
    if not surplus_levels:
        return None
    source = max(
        surplus_levels, key=lambda level: (level.store.site_id == store.site_id, _get_surplus_qty(level))
    )
    surplus_qty = _get_surplus_qty(source)
    return SuggestedTransfer(
        from_store=source.store,
        bin=source.bin,
        qty=min(needed_qty, surplus_qty, MAX_QTY),
        surplus_qty=surplus_qty,
    )


def _count_packs(qty: int, item: Item) -> int:
    return min(ceil(qty / item.pack_size), MAX_QTY)


def get_replenishment_review(db_session: Session, store: Store, user: User) -> ReplenishmentReview:
    rows = db_session.execute(
        DUE_LEVEL_QUERY.add_columns(ON_ORDER_QTY, NEEDED_QTY)
        .where(StockLevel.store_id == store.id)
        .options(contains_eager(StockLevel.item))
        .order_by(DAYS_LEFT_SORT_KEY, StockLevel.bin, StockLevel.item_id)
        .limit(MAX_LINE_COUNT)
    ).all()
    item_ids = [level.item_id for level, _, _ in rows]
    surplus_levels = _list_surplus_levels(db_session, store, item_ids=item_ids, user=user)

    suggestions = []
    for level, on_order_qty, needed_qty in rows:
        transfer = _suggest_transfer(store, surplus_levels[level.item_id], needed_qty)
        transfer_qty = transfer.qty if transfer else 0
        suggestions.append(
            ReplenishmentSuggestion(
                stock=create_stock_response(level, on_order_qty),
                needed_qty=needed_qty,
                transfer=transfer,
                pack_qty=_count_packs(needed_qty - transfer_qty, level.item),
                pack_qty_without_transfer=_count_packs(needed_qty, level.item),
            )
        )
    return ReplenishmentReview(
        **dict(get_replenishment_summary(db_session, store)),
        can_order=store.site.business_unit_id == user.business_unit_id,
        suggestions=suggestions,
    )
