"""The sources from which a user can order an item, in order of preference."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Bundle, Session

from partrun.catalog.models import Item
from partrun.core.models import ColumnQuery, ColumnRow
from partrun.organization.models import Store, User
from partrun.organization.stores import is_active_store_of
from partrun.stock.models import StockLevel
from partrun.stock.schemas import ItemResponse, LineSource, SourcedItem, SourceOption, SourceStock

MAX_OTHER_SITE_SOURCES = 10

# Every search and item request runs these statements, so they are built once and take named parameters.
# A row has the attributes of a StockLevel that a source needs, and loads faster.
SOURCE_LEVEL_QUERY: ColumnQuery = (
    select(
        StockLevel.item_id,
        StockLevel.store_id,
        Bundle("store", Store.id, Store.name),
        StockLevel.bin,
        StockLevel.available_qty,
        StockLevel.is_low,
        StockLevel.unit_cost,
    )
    .join(StockLevel.store)
    .join(Store.site)
    .where(is_active_store_of(bindparam("business_unit_id")))
)
NEARBY_LEVEL_QUERY = SOURCE_LEVEL_QUERY.where(
    StockLevel.item_id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
    (Store.site_id == bindparam("home_site_id")) | (Store.id == bindparam("extra_store_id")),
)
OTHER_SITE_LEVEL_QUERY = (
    SOURCE_LEVEL_QUERY.where(
        StockLevel.item_id == bindparam("item_id"),
        Store.site_id.is_distinct_from(bindparam("home_site_id")),
        StockLevel.available_qty > 0,
    )
    .order_by(StockLevel.available_qty.desc(), Store.id)
    .limit(MAX_OTHER_SITE_SOURCES)
)

LevelT = TypeVar("LevelT", StockLevel, ColumnRow)


def create_inventory_source(level: StockLevel | ColumnRow) -> SourceOption:
    return SourceOption(
        source=LineSource.INVENTORY,
        po_unit_price=level.unit_cost,
        pack_size=1,
        stock=SourceStock.from_row(level),
    )


def rank_levels(levels: Iterable[LevelT], home_store_id: UUID | None) -> list[LevelT]:
    """Order by ascending cost. The home store wins a tie."""
    return sorted(
        levels, key=lambda level: (level.unit_cost, level.store_id != home_store_id, level.store.name)
    )


def rank_sources(
    item: Item | ColumnRow, levels: Iterable[LevelT], home_store_id: UUID | None
) -> list[SourceOption]:
    """Order inventory before the catalog."""
    catalog_source = SourceOption(
        source=LineSource.CATALOG, po_unit_price=item.pack_price, pack_size=item.pack_size, stock=None
    )
    return [*map(create_inventory_source, rank_levels(levels, home_store_id)), catalog_source]


def _get_user_parameters(user: User) -> dict[str, object]:
    home_site_id = user.home_store.site_id if user.home_store else None
    return {"business_unit_id": user.business_unit_id, "home_site_id": home_site_id}


def _list_nearby_levels(
    db_session: Session, item_ids: list[UUID], *, user: User, extra_store_id: UUID | None = None
) -> Sequence[ColumnRow]:
    parameters = _get_user_parameters(user) | {"item_ids": item_ids, "extra_store_id": extra_store_id}
    return db_session.execute(NEARBY_LEVEL_QUERY, parameters).all()


def attach_sources(
    db_session: Session, items: Sequence[Item | ColumnRow], *, user: User, extra_store_id: UUID | None = None
) -> list[SourcedItem]:
    """Add the sources at the user's home site and at `extra_store_id` to `items`, in one query."""
    if not items:
        return []
    item_ids = [item.id for item in items]
    levels_by_item_id = defaultdict(list)
    for level in _list_nearby_levels(db_session, item_ids, user=user, extra_store_id=extra_store_id):
        levels_by_item_id[level.item_id].append(level)
    return [
        SourcedItem.from_row(item, sources=rank_sources(item, levels_by_item_id[item.id], user.home_store_id))
        for item in items
    ]


def create_item_response(db_session: Session, item: Item, *, user: User) -> ItemResponse:
    sources = rank_sources(item, _list_nearby_levels(db_session, [item.id], user=user), user.home_store_id)
    parameters = _get_user_parameters(user) | {"item_id": item.id}
    sources.extend(map(create_inventory_source, db_session.execute(OTHER_SITE_LEVEL_QUERY, parameters)))
    return ItemResponse.from_row(item, sources=sources)
