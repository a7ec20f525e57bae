from sqlalchemy import func, select

from dev.seed.context import SeedContext
from dev.seed.stock import FIXED_SKUS
from partrun.catalog.models import Item
from partrun.demand.forecasting import iterate_batches, refresh_forecasts
from partrun.stock.models import StockMovement

UNDERSTOCKED_STORE_NAME = "North Plant Crib"
UNDERSTOCKED_LEVEL_COUNT = 4


def _lower_stock_settings(context: SeedContext) -> None:
    """Make the settings of a few frequently used parts too low, so that suggestions prevent stock-outs."""
    skus = context.db_session.scalars(
        select(Item.sku)
        .join_from(StockMovement, Item)
        .where(StockMovement.store == context.stores[UNDERSTOCKED_STORE_NAME], Item.sku.not_in(FIXED_SKUS))
        .group_by(Item.sku)
        .order_by(func.count().desc(), Item.sku)
        .limit(UNDERSTOCKED_LEVEL_COUNT)
    )
    for sku in skus:
        level = context.stock_levels[UNDERSTOCKED_STORE_NAME, sku]
        level.max = level.min
        level.min = level.reorder_point = 0


def seed_forecasts(context: SeedContext) -> None:
    _lower_stock_settings(context)
    for business_unit in context.business_units.values():
        for batch in iterate_batches(context.db_session, business_unit):
            refresh_forecasts(context.db_session, batch)
