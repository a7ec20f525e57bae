"""The sources from which a user can order an item, in order of preference."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, false
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.organization.models import Store, User
from partrun.organization.stores import is_active_store_of, is_orderable_store
from partrun.stock.levels import STOCK_LEVEL_QUERY
from partrun.stock.models import StockLevel
from partrun.stock.schemas import ItemResponse, LineSource, SourcedItem, SourceOption, SourceStock

MAX_OTHER_SITE_SOURCES = 10

# Every search runs this statement, so it is built once and takes named parameters.
NEARBY_LEVEL_QUERY = STOCK_LEVEL_QUERY.where(
    StockLevel.item_id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
    is_active_store_of(bindparam("business_unit_id")),
    (Store.site_id == bindparam("home_site_id")) | (Store.id == bindparam("extra_store_id")),
)


def _is_at_home_site(user: User) -> ColumnElement[bool]:
    return Store.site_id == user.home_store.site_id if user.home_store else false()


def create_inventory_source(level: StockLevel) -> SourceOption:
    return SourceOption(
        source=LineSource.INVENTORY,
        po_unit_price=level.unit_cost,
        pack_size=1,
        stock=SourceStock.model_validate(level),
    )


def rank_levels(levels: Iterable[StockLevel], home_store_id: UUID | None) -> list[StockLevel]:
    """Order by ascending cost. The home store wins a tie."""
    return sorted(
        levels, key=lambda level: (level.unit_cost, level.store_id != home_store_id, level.store.name)
    )


def rank_sources(item: Item, levels: Iterable[StockLevel], home_store_id: UUID | None) -> list[SourceOption]:
    """Order inventory before the catalog."""
    catalog_source = SourceOption(
        source=LineSource.CATALOG, po_unit_price=item.pack_price, pack_size=item.pack_size, stock=None
    )
    return [*map(create_inventory_source, rank_levels(levels, home_store_id)), catalog_source]


def attach_sources(
    db_session: Session, items: Sequence[Item], *, user: User, extra_store_id: UUID | None = None
) -> list[SourcedItem]:
    """Add the sources at the user's home site and at `extra_store_id` to `items`, in one query."""
    if not items:
        return []
    parameters = {
        "item_ids": [item.id for item in items],
        "business_unit_id": user.business_unit_id,
        "home_site_id": user.home_store.site_id if user.home_store else None,
        "extra_store_id": extra_store_id,
    }
    levels_by_item_id = defaultdict(list)
    for level in db_session.scalars(NEARBY_LEVEL_QUERY, parameters):
        levels_by_item_id[level.item_id].append(level)
    return [
        SourcedItem.from_row(item, sources=rank_sources(item, levels_by_item_id[item.id], user.home_store_id))
        for item in items
    ]


def create_item_response(db_session: Session, item: Item, *, user: User) -> ItemResponse:
    item_levels = STOCK_LEVEL_QUERY.where(StockLevel.item_id == item.id, is_orderable_store(user))
    home_site_levels = db_session.scalars(item_levels.where(_is_at_home_site(user))).all()
    other_site_levels = db_session.scalars(
        item_levels.where(~_is_at_home_site(user), StockLevel.available_qty > 0)
        .order_by(StockLevel.available_qty.desc(), Store.id)
        .limit(MAX_OTHER_SITE_SOURCES)
    )
    sources = rank_sources(item, home_site_levels, user.home_store_id)
    sources.extend(map(create_inventory_source, other_site_levels))
    return ItemResponse.from_row(item, sources=sources)
