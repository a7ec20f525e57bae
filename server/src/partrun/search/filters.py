"""The filters of a catalog search, as conditions on SearchDocument."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session

from partrun.organization.models import User
from partrun.organization.stores import get_visible_store
from partrun.search.home_site import list_home_site_stores
from partrun.search.models import SearchDocument
from partrun.search.ranking import Conditions
from partrun.search.schemas import ItemFilters
from partrun.stock.models import StockLevel

STOCKED_ITEM_IDS = select(StockLevel.item_id).where(
    StockLevel.store_id == any_(bindparam("store_ids", type_=ARRAY(Uuid)))
)
IS_STOCKED = SearchDocument.item_id.in_(STOCKED_ITEM_IDS)
IS_AVAILABLE = SearchDocument.item_id.in_(STOCKED_ITEM_IDS.where(StockLevel.available_qty > 0))
HAS_CATEGORY = SearchDocument.category == bindparam("category")
HAS_ITEM_TYPE = SearchDocument.item_type == bindparam("item_type")


@dataclass(frozen=True)
class CatalogFilters:
    """None disables a filter. requires_available_stock applies to store_ids."""

    category: str | None = None
    item_type: str | None = None
    store_ids: list[UUID] | None = None
    requires_available_stock: bool = False

    def get_conditions(self) -> Conditions:
        """Return the enabled filters' conditions, whose parameters are named after the fields."""
        conditions = []
        if self.category is not None:
            conditions.append(HAS_CATEGORY)
        if self.item_type is not None:
            conditions.append(HAS_ITEM_TYPE)
        if self.store_ids is not None:
            conditions.append(IS_AVAILABLE if self.requires_available_stock else IS_STOCKED)
        return tuple(conditions)


NO_FILTERS = CatalogFilters()


def _resolve_store_ids(db_session: Session, filters: ItemFilters, user: User) -> list[UUID] | None:
    if filters.store:
        return [get_visible_store(db_session, store_id=filters.store, user=user).id]
    if filters.in_stock:
        return [store.id for store in list_home_site_stores(db_session, user)]
    return None


def resolve_filters(db_session: Session, filters: ItemFilters, user: User) -> CatalogFilters:
    return CatalogFilters(
        category=filters.category or None,
        item_type=filters.type or None,
        store_ids=_resolve_store_ids(db_session, filters, user),
        requires_available_stock=filters.in_stock,
    )
