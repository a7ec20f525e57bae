"""The suggestions for one store: its most urgent due levels, each with a source of surplus stock."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.core.models import ColumnQuery, JsonObject
from partrun.core.schemas import MAX_QTY
from partrun.orders.schemas import MAX_LINE_COUNT
from partrun.organization.models import Store, User
from partrun.organization.stores import is_active_store_of
from partrun.replenishment.due_levels import DUE_LEVEL_QUERY, NEEDED_QTY, ON_ORDER_QTY
from partrun.replenishment.schemas import (
    ReplenishmentReview,
    ReplenishmentSuggestion,
    SuggestedTransfer,
)
from partrun.stock.levels import STOCK_LEVEL_QUERY
from partrun.stock.models import DAYS_LEFT_SORT_KEY, StockLevel
from partrun.storeroom.access import can_operate_store, get_store_currency

# A review has eight times the rows of a page, so it selects only the columns of its response.
REVIEW_QUERY: ColumnQuery = (
    DUE_LEVEL_QUERY.with_only_columns(
        StockLevel.item_id,
        StockLevel.bin,
        StockLevel.reserved,
        StockLevel.available_qty,
        StockLevel.is_low,
        StockLevel.max,
        Item.id,
        Item.name,
        Item.thumbnail_url,
        Item.pack_size,
        Item.pack_price,
        Item.currency,
        ON_ORDER_QTY.label("on_order_qty"),
        NEEDED_QTY.label("needed_qty"),
        func.count().over().label("item_count"),
    )
    .where(StockLevel.store_id == bindparam("store_id"))
    .order_by(DAYS_LEFT_SORT_KEY, StockLevel.bin, StockLevel.item_id)
    .limit(MAX_LINE_COUNT)
)
SURPLUS_LEVEL_QUERY = STOCK_LEVEL_QUERY.where(
    StockLevel.item_id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
    StockLevel.available_qty > StockLevel.max,
    is_active_store_of(bindparam("business_unit_id")),
).order_by(Store.name, Store.id)


def _get_surplus_qty(level: StockLevel) -> int:
    return level.available_qty - level.max


def _list_surplus_levels(
    db_session: Session, store: Store, *, item_ids: Sequence[UUID], user: User
) -> dict[UUID, list[StockLevel]]:
    """Group by item the levels above their max from which `user` may transfer to `store`."""
    parameters = {"item_ids": item_ids, "business_unit_id": store.site.business_unit_id}
    levels_by_item_id = defaultdict(list)
    for level in db_session.scalars(SURPLUS_LEVEL_QUERY, parameters):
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


def _create_suggestion(row: JsonObject, transfer: SuggestedTransfer | None) -> ReplenishmentSuggestion:
    """DueStock and DueItem each read their own fields from `row`."""
    return ReplenishmentSuggestion(
        stock={**row, "item": row}, needed_qty=row["needed_qty"], transfer=transfer
    )


def get_replenishment_review(db_session: Session, store: Store, user: User) -> ReplenishmentReview:
    result = db_session.execute(REVIEW_QUERY, {"store_id": store.id})
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result]
    surplus_levels = _list_surplus_levels(
        db_session, store, item_ids=[row["item_id"] for row in rows], user=user
    )
    return ReplenishmentReview(
        item_count=rows[0]["item_count"] if rows else 0,
        currency=get_store_currency(db_session, store),
        can_order=store.site.business_unit_id == user.business_unit_id,
        suggestions=[
            _create_suggestion(
                row, _suggest_transfer(store, surplus_levels[row["item_id"]], row["needed_qty"])
            )
            for row in rows
        ],
    )
