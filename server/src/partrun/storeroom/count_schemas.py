from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from partrun.catalog.schemas import ItemSummary
from partrun.core.money import Money
from partrun.core.schemas import ApiModel
from partrun.organization.schemas import StoreSummary, UserSummary
from partrun.storeroom.models import StockCountStatus
from partrun.storeroom.movement_schemas import OutboxRequest, StockMovementResponse
from partrun.storeroom.schemas import BinRange, StoreStockResponse

MAX_COUNTED_QTY = 999_999


class StockCountRequest(BinRange):
    """The app generates `id`, so that it can queue a count and its entries offline."""

    id: UUID
    store_id: UUID


class StockCountEntryRequest(OutboxRequest):
    item_id: UUID
    counted_qty: Annotated[int, Field(ge=0, le=MAX_COUNTED_QTY, strict=True)]


class SpotCountRequest(StockCountEntryRequest):
    store_id: UUID


class SpotCountResult(ApiModel):
    """movement is null when a more recent count superseded this one."""

    movement: StockMovementResponse | None
    stock: StoreStockResponse


class StockCountDetails(ApiModel):
    id: UUID
    store: StoreSummary
    bin_from: str
    bin_to: str
    status: StockCountStatus
    user: UserSummary
    created_at: datetime


class StockCountResponse(StockCountDetails):
    """gainValue and lossValue are not negative, and netValue is their difference."""

    line_count: int
    counted_line_count: int
    difference_line_count: int
    gain_value: Money
    loss_value: Money
    net_value: Money
    currency: str


class StockCountLineView(StrEnum):
    ALL = "all"
    UNCOUNTED = "uncounted"
    DIFFERENCES = "differences"


class StockCountLineFilters(ApiModel):
    view: StockCountLineView = StockCountLineView.ALL
    item_id: UUID | None = None


class StockCountLine(ApiModel):
    """expectedQty is the recorded quantity at countedAt, or the current one for an uncounted line."""

    item: ItemSummary
    bin: str
    expected_qty: int
    counted_qty: int | None
    counted_at: datetime | None
    difference_qty: int
    difference_value: Money
