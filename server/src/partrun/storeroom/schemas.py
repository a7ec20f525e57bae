from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from partrun.catalog.schemas import ItemSummary
from partrun.core.schemas import ApiModel, SearchText, constrain_text
from partrun.organization.schemas import StoreSummary, UserSummary
from partrun.stock.schemas import StockLevelResponse

BinBound = Annotated[str, constrain_text(max_length=120)]


class BinRange(ApiModel):
    """Both bounds are inclusive and optional. binTo=A-03 also includes A-03-2."""

    bin_from: BinBound = ""
    bin_to: BinBound = ""


class StoreStockView(StrEnum):
    LOW = "low"
    ALL = "all"


class StoreStockFilters(ApiModel):
    """view=low is ordered by days of stock left, view=all by bin. q matches the part or its bin."""

    view: StoreStockView = StoreStockView.ALL
    q: SearchText = ""


class StoreStockResponse(StockLevelResponse):
    item: ItemSummary
    on_order_qty: int


class ItemLookupQuery(ApiModel):
    """storeId selects the catalog of that store's currency instead of the caller's."""

    code: Annotated[str, constrain_text(min_length=1, max_length=500)]
    store_id: UUID | None = None


class ItemCodeRequest(ApiModel):
    code: Annotated[str, constrain_text(min_length=1, max_length=64)]


class PickListOrder(ApiModel):
    id: UUID
    ref_order_no: str
    work_order_no: str | None
    requester: UserSummary
    delivery_store: StoreSummary
    urgent: bool
    needed_by: date | None


class PickListLine(ApiModel):
    """qty is reserved in the bin. qtyShort is the rest of the line, which a count found missing."""

    order_line_id: UUID
    order: PickListOrder
    item: ItemSummary
    bin: str
    qty: int
    qty_short: int


class LabelSheetFormat(StrEnum):
    """The paper size and the number of labels on a sheet."""

    LETTER_30 = "letter_30"
    LETTER_10 = "letter_10"
    A4_21 = "a4_21"
    A4_14 = "a4_14"


class BinLabelOptions(BinRange):
    """itemId restricts the labels to those items. skipCount leaves a sheet's first positions blank."""

    sheet_format: LabelSheetFormat = LabelSheetFormat.LETTER_30
    item_id: list[UUID] = Field(default_factory=list, max_length=100)
    skip_count: int = Field(default=0, ge=0, le=29)
