from enum import StrEnum
from uuid import UUID

from partrun.catalog.schemas import ItemDetails, ItemSummary
from partrun.core.money import Money
from partrun.core.schemas import ApiModel
from partrun.organization.schemas import StoreResponse, StoreSummary


class LineSource(StrEnum):
    INVENTORY = "inventory"
    CATALOG = "catalog"
    PUNCHOUT = "punchout"


class SourceStock(ApiModel):
    store: StoreSummary
    bin: str
    available_qty: int
    is_low: bool


class SourceOption(ApiModel):
    """One way to order an item. poUnitPrice buys packSize units. stock is null for the catalog."""

    source: LineSource
    po_unit_price: Money
    pack_size: int
    stock: SourceStock | None


class SourcedItem(ItemSummary):
    """An item with its sources in order of preference. The first that covers a quantity is the default."""

    sources: list[SourceOption]


class ItemResponse(ItemDetails, SourcedItem):
    """A full item. Its sources end with the stores at other sites that have it available."""


class StockLevelResponse(ApiModel):
    item_id: UUID
    store_id: UUID
    store: StoreResponse
    bin: str
    on_hand: int
    reserved: int
    available_qty: int
    is_low: bool
    unit_cost: Money
    min: int
    max: int
    reorder_point: int
    lead_time_days: int
    weekly_forecast: float | None
    days_left: int | None
