"""The rows behind stock value and idle stock. Labels are FigureRow fields."""

from datetime import timedelta

from sqlalchemy import Subquery, Text, exists, func, select

from partrun.catalog.models import Item
from partrun.core.models import get_current_time
from partrun.demand.usage import IS_USAGE_KIND
from partrun.organization.models import Store
from partrun.reports.overview_scope import ReportScope
from partrun.stock.models import IS_EFFECTIVE_MOVEMENT, StockLevel, StockMovement

IDLE_DURATION = timedelta(days=180)

STOCK_ROW_QUERY = (
    select(
        func.concat(StockLevel.store_id, ":", StockLevel.item_id, type_=Text).label("id"),
        Store.name.label("store_name"),
        StockLevel.item_id,
        Item.sku,
        Item.name.label("description"),
        Item.category,
        StockLevel.on_hand.label("qty"),
        (StockLevel.on_hand * StockLevel.unit_cost).label("amount"),
    )
    .select_from(StockLevel)
    .outerjoin(StockLevel.store)
    .outerjoin(StockLevel.item)
    .where(StockLevel.on_hand > 0)
)


def select_stock_value_rows(scope: ReportScope) -> Subquery:
    return STOCK_ROW_QUERY.where(StockLevel.store_id.in_(scope.store_ids)).subquery()


def select_idle_stock_rows(scope: ReportScope) -> Subquery:
    """Select the levels whose last usage, or first movement if never used, is older than IDLE_DURATION."""
    idle_since = get_current_time() - IDLE_DURATION
    movement_times = (
        select(StockMovement.occurred_at)
        .where(StockMovement.item_id == StockLevel.item_id, StockMovement.store_id == StockLevel.store_id)
        .correlate(StockLevel, Store)
    )
    usage_times = movement_times.where(IS_USAGE_KIND, IS_EFFECTIVE_MOVEMENT)
    last_used_at = usage_times.order_by(StockMovement.occurred_at.desc()).limit(1).scalar_subquery()
    # With DISTINCT, PostgreSQL reads the stores' recent movements once instead of once per level.
    recently_used = (
        select(StockMovement.store_id, StockMovement.item_id)
        .join(StockMovement.store)
        .where(
            StockMovement.store_id.in_(scope.store_ids),
            StockMovement.occurred_at >= idle_since,
            IS_USAGE_KIND,
            IS_EFFECTIVE_MOVEMENT,
        )
        .distinct()
        .subquery()
    )
    is_recently_used = exists().where(
        recently_used.c.store_id == StockLevel.store_id, recently_used.c.item_id == StockLevel.item_id
    )
    return (
        STOCK_ROW_QUERY.add_columns(last_used_at.label("last_used_at"))
        .where(
            StockLevel.store_id.in_(scope.store_ids),
            ~is_recently_used,
            movement_times.where(StockMovement.occurred_at < idle_since).exists(),
        )
        .subquery()
    )
