from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from partrun.core.money import Money
from partrun.core.schemas import ApiModel, constrain_text
from partrun.orders.schemas import MAX_LINE_COUNT, OrderLineRequest
from partrun.punchout.schemas import PricedLine
from partrun.stock.schemas import LineSource, SourcedItem

FavoriteName = Annotated[str, constrain_text(min_length=1, max_length=60)]


class SavedLine(ApiModel):
    """A line of a favorite or of a past order, at the price that it had then."""

    source: LineSource
    item_id: UUID | None
    source_store_id: UUID | None
    punchout_line_id: UUID | None
    supplier_part_no: str | None
    description: str
    pack_size: int
    qty: int
    po_unit_price: Money


class FavoriteRenameRequest(ApiModel):
    name: FavoriteName


class FavoriteCreateRequest(FavoriteRenameRequest):
    lines: list[OrderLineRequest] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class FavoriteResponse(ApiModel):
    """total is the current price of the lines that can still be ordered."""

    id: UUID
    name: str
    line_count: int
    first_line_description: str
    total: Money
    currency: str
    thumbnail_url: str | None
    created_at: datetime


class LineChange(StrEnum):
    PRICE = "price"
    PACK_SIZE = "pack_size"
    # The store is unavailable or no longer stocks the item, so the line comes from the catalog.
    SOURCE = "source"
    INSUFFICIENT_STOCK = "insufficient_stock"


class ReorderLine(PricedLine):
    item: SourcedItem | None
    previous_unit_price: Money
    changes: list[LineChange]


class UnavailableReason(StrEnum):
    ARCHIVED = "archived"
    SUPPLIER_INACTIVE = "supplier_inactive"
    NOT_IN_CATALOG = "not_in_catalog"


class UnavailableLine(ApiModel):
    description: str
    qty: int
    reason: UnavailableReason


class ReorderResponse(ApiModel):
    lines: list[ReorderLine]
    unavailable_lines: list[UnavailableLine]
    total: Money
    currency: str
