import re
import unicodedata
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints, model_validator

from partrun.catalog.schemas import ItemDetails
from partrun.core.money import CurrencyCode, Price
from partrun.core.schemas import ApiModel, SearchText, constrain_text
from partrun.organization.schemas import StoreResponse
from partrun.stock.schemas import StockLevelResponse

MAX_ITEM_TEXT_LENGTH = 200
MAX_STOCK_QTY = 9_999_999
IRREGULAR_WHITESPACE_PATTERN = re.compile(r"[^\S ]+")
# Zero-width and direction marks, which text copied from a web page often has at its ends.
INVISIBLE_CHARACTERS = "\u200b\u200e\u200f\ufeff"


def normalize_line(text: str) -> str:
    """Compose accents, and replace line breaks, tabs and no-break spaces with a space."""
    return IRREGULAR_WHITESPACE_PATTERN.sub(" ", unicodedata.normalize("NFC", text))


def _normalize_part_number(text: str) -> str:
    part_number = normalize_line(text).strip(f" {INVISIBLE_CHARACTERS}")
    if not part_number:
        raise ValueError("The part number has no visible character")
    return part_number


PartNumber = Annotated[
    str, constrain_text(min_length=1, max_length=100), AfterValidator(_normalize_part_number)
]
ItemText = Annotated[
    str, constrain_text(min_length=1, max_length=MAX_ITEM_TEXT_LENGTH), AfterValidator(normalize_line)
]
Description = Annotated[str, constrain_text(max_length=5000)]
Bin = Annotated[str, constrain_text(max_length=100), AfterValidator(normalize_line)]
ImageUrl = Annotated[str, StringConstraints(max_length=2000, pattern=r"^https?://[^\s\x00]+$")]
PackSize = Annotated[int, Field(ge=1, le=100_000)]
LeadTimeDays = Annotated[int, Field(ge=0, le=999)]
StockQty = Annotated[int, Field(ge=0, le=MAX_STOCK_QTY)]


class OptionalItemFields(ApiModel):
    """With a packSize above 1, packPrice is required and unitPrice is derived from it."""

    description: Description = ""
    unit_price: Price | None = None
    pack_size: PackSize = 1
    pack_price: Price | None = None
    supplier_id: UUID | None = None
    supplier_part_no: PartNumber | None = None
    manufacturer: ItemText | None = None
    manufacturer_part_no: PartNumber | None = None
    barcode: PartNumber | None = None
    lead_time_days: LeadTimeDays | None = None


class ItemCreateRequest(OptionalItemFields):
    """unitPrice or packPrice is required. currency defaults to that of the caller's business unit."""

    sku: PartNumber
    name: ItemText
    category: ItemText
    item_type: ItemText
    unit_of_measure: ItemText
    image_url: ImageUrl | None = None
    currency: CurrencyCode | None = None

    @model_validator(mode="after")
    def require_price(self) -> Self:
        if self.unit_price is None and self.pack_price is None:
            raise ValueError("unitPrice or packPrice is required")
        return self


class ItemUpdateRequest(OptionalItemFields):
    """Omitted fields keep their value. null clears a field that an item may lack, and keeps any other."""

    model_config = ConfigDict(extra="forbid")

    sku: PartNumber | None = None
    name: ItemText | None = None
    category: ItemText | None = None
    item_type: ItemText | None = None
    unit_of_measure: ItemText | None = None


class AdminItemFilters(ApiModel):
    """currency defaults to that of the caller's business unit."""

    q: SearchText = ""
    currency: CurrencyCode | None = None
    archived: bool = False


class AdminItemResponse(ItemDetails):
    """canEdit is false for an item whose owner is outside the caller's scope."""

    can_edit: bool = True


class StockSettingsRequest(ApiModel):
    """Omitted fields keep their value. openingQty and unitCost apply until the level has a movement."""

    model_config = ConfigDict(extra="forbid")

    bin: Bin = ""
    min: StockQty = 0
    max: StockQty = 0
    reorder_point: StockQty = 0
    lead_time_days: LeadTimeDays = 0
    opening_qty: StockQty | None = None
    unit_cost: Price | None = None


class StoreStockSettings(ApiModel):
    """level is null while the store does not stock the item."""

    store: StoreResponse
    level: StockLevelResponse | None
    can_set_opening_stock: bool
