"""The offline catalog. Items are arrays, because field names would double what the phone stores."""

from typing import NamedTuple
from uuid import UUID

from partrun.core.money import Money
from partrun.core.schemas import ApiModel
from partrun.organization.schemas import StoreSummary


class SyncedStock(NamedTuple):
    store_index: int
    bin: str
    available_qty: int
    is_low: bool
    po_unit_price: Money


class SyncedItem(NamedTuple):
    id: UUID
    sku: str
    name: str
    category: str
    item_type: str
    unit_of_measure: str
    thumbnail_url: str | None
    unit_price: Money
    pack_size: int
    pack_price: Money
    lead_time_days: int | None
    manufacturer: str | None
    manufacturer_part_no: str | None
    supplier_part_no: str | None
    barcode: str | None
    stock: list[SyncedStock]


class CatalogPartition(ApiModel):
    """items replaces the partition's stored items. An empty partition has an empty digest."""

    index: int
    digest: str
    items: list[SyncedItem]


class CatalogSyncResponse(ApiModel):
    """partitions holds only those that changed. A SyncedStock's store index refers to stores."""

    currency: str
    stores: list[StoreSummary]
    partitions: list[CatalogPartition]
