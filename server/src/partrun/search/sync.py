"""Synchronization of the home site's parts to the phone.

Items are divided by id into fixed partitions, and a partition is sent when the digest of its content
differs from the client's. Digests and content come from one statement, so no writer has to record its
changes and no order of commits can hide one.
"""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Numeric, Subquery, Text, Uuid, any_, case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.organization.models import User
from partrun.organization.schemas import StoreSummary
from partrun.search.home_site import list_home_site_stores
from partrun.search.sync_schemas import CatalogPartition, CatalogSyncResponse, SyncedItem
from partrun.stock.models import StockLevel

MAX_SYNCED_ITEM_COUNT = 10_000
# A thumbnail URL is an item's longest field, and offline it only serves an image that is already cached.
MAX_THUMBNAIL_COUNT = 1000
# An item's partition is the last byte of its id.
PARTITION_COUNT = 256
DIGEST_LENGTH = 12

SYNCED_ITEMS_ADAPTER = TypeAdapter(list[SyncedItem])


def _select_item_stock(store_ids: Sequence[UUID]) -> Subquery:
    """Select each item's SyncedStock arrays, in the order of `partrun.stock.sourcing.rank_sources`."""
    store_index = func.array_position(literal(store_ids, ARRAY(Uuid)), StockLevel.store_id) - 1
    stock = func.json_build_array(
        store_index,
        StockLevel.bin,
        StockLevel.available_qty,
        StockLevel.is_low,
        cast(StockLevel.unit_cost, Text),
    )
    return (
        select(
            StockLevel.item_id,
            func.min(store_index).label("first_store_index"),
            func.json_agg(aggregate_order_by(stock, StockLevel.unit_cost, store_index)).label("stock"),
        )
        .where(StockLevel.store_id.in_(store_ids))
        .group_by(StockLevel.item_id)
        .subquery()
    )


def _select_partitions(store_ids: Sequence[UUID]) -> Subquery:
    """Select the index of each non-empty partition, and its SyncedItem arrays as JSON text."""
    item_stock = _select_item_stock(store_ids)
    priority = (item_stock.c.first_store_index, Item.id)
    item_values: dict[str, object] = {
        column.name: cast(column, Text) if isinstance(column.type, Numeric) else column
        for column in Item.__table__.c[SyncedItem._fields[:-1]]
    }
    has_thumbnail = func.row_number().over(order_by=priority) <= MAX_THUMBNAIL_COUNT
    item_values["thumbnail_url"] = case((has_thumbnail, Item.thumbnail_url))
    items = (
        select(
            Item.id,
            func.get_byte(func.uuid_send(Item.id), 15).label("partition_index"),
            func.json_build_array(*item_values.values(), item_stock.c.stock).label("content"),
        )
        .join(item_stock, item_stock.c.item_id == Item.id)
        .where(~Item.archived)
        .order_by(*priority)
        .limit(MAX_SYNCED_ITEM_COUNT)
        .subquery()
    )
    content = cast(func.json_agg(aggregate_order_by(items.c.content, items.c.id)), Text)
    return (
        select(items.c.partition_index, content.label("content")).group_by(items.c.partition_index).subquery()
    )


def _find_changed_partitions(
    db_session: Session, store_ids: Sequence[UUID], client_digests: Sequence[str]
) -> list[CatalogPartition]:
    partitions = _select_partitions(store_ids)
    content_digest = func.left(func.md5(partitions.c.content), DIGEST_LENGTH)
    # Content includes item ids, so a digest identifies its partition as well.
    is_unchanged = content_digest == any_(literal(client_digests, ARRAY(Text)))
    changed_content = case((is_unchanged, None), else_=partitions.c.content)
    rows = db_session.execute(select(partitions.c.partition_index, content_digest, changed_content)).all()

    changed_partitions = [
        CatalogPartition(index=index, digest=digest, items=SYNCED_ITEMS_ADAPTER.validate_json(content))
        for index, digest, content in rows
        if content
    ]
    non_empty_indexes = {row.partition_index for row in rows}
    emptied_partitions = [
        CatalogPartition(index=index, digest="", items=[])
        for index, digest in enumerate(client_digests)
        if digest and index not in non_empty_indexes
    ]
    return changed_partitions + emptied_partitions


def sync_catalog(db_session: Session, *, user: User, client_digests: Sequence[str]) -> CatalogSyncResponse:
    """Return what differs from `client_digests`, which lists the client's digests by partition index."""
    stores = list_home_site_stores(db_session, user)
    store_ids = [store.id for store in stores]
    return CatalogSyncResponse(
        currency=user.business_unit.currency,
        stores=[StoreSummary.model_validate(store) for store in stores],
        partitions=_find_changed_partitions(db_session, store_ids, client_digests[:PARTITION_COUNT]),
    )
