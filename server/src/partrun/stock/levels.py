"""Read access to stock levels."""

from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session, contains_eager

from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.organization.models import Site, Store, User
from partrun.organization.scope import is_in_scope
from partrun.organization.stores import IS_ACTIVE_STORE
from partrun.stock.models import StockLevel

STOCK_LEVEL_QUERY = (
    select(StockLevel)
    .join(StockLevel.store)
    .join(Store.site)
    .options(contains_eager(StockLevel.store).contains_eager(Store.site))
)
# An anti-join reads the index of archived items once, where a join looks up the item of every level.
IS_UNARCHIVED_ITEM = ~StockLevel.item.has(archived=True)


def list_item_stock_levels(
    db_session: Session, *, item_id: UUID, user: User, page: PageRequest
) -> RowPage[StockLevel]:
    """List the item's levels in scope: the home store, the rest of the home site, then other sites."""
    home_site_id = user.home_store.site_id if user.home_store else None
    proximity_rank = case((Store.id == user.home_store_id, 0), (Site.id == home_site_id, 1), else_=2)
    statement = STOCK_LEVEL_QUERY.where(
        StockLevel.item_id == item_id, IS_ACTIVE_STORE, is_in_scope(Site.business_unit_id, user)
    )
    return paginate_rows(
        db_session, statement, sort_columns=[proximity_rank, Store.name, Store.id], page=page
    )


def count_low_stock_levels(db_session: Session, store_id: UUID) -> int:
    statement = (
        select(func.count())
        .select_from(StockLevel)
        .where(StockLevel.store_id == store_id, StockLevel.is_low, IS_UNARCHIVED_ITEM)
    )
    return db_session.scalars(statement).one()
