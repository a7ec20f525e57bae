from uuid import UUID

from partrun.core.money import Money
from partrun.core.schemas import ApiModel


class SupplierSummary(ApiModel):
    id: UUID
    name: str


class ItemSummary(ApiModel):
    id: UUID
    sku: str
    name: str
    category: str
    item_type: str
    unit_of_measure: str
    image_url: str | None
    thumbnail_url: str | None
    currency: str
    unit_price: Money
    pack_size: int
    pack_price: Money
    lead_time_days: int | None
    archived: bool


class ItemDetails(ItemSummary):
    description: str
    supplier: SupplierSummary | None
    supplier_part_no: str | None
    manufacturer: str | None
    manufacturer_part_no: str | None
    barcode: str | None
