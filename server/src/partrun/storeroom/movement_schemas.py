from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from partrun.catalog.schemas import ItemSummary
from partrun.core.models import get_current_time
from partrun.core.money import Money
from partrun.core.schemas import ApiModel, Quantity, Reason
from partrun.organization.schemas import StoreSummary, UserSummary
from partrun.stock.models import MovementKind
from partrun.storeroom.schemas import StoreStockResponse
from partrun.work_orders.schemas import WorkOrderNo, WorkOrderStatus

# An earlier timestamp comes from a device whose clock was reset.
MIN_OCCURRED_AT = datetime(2020, 1, 1, tzinfo=UTC)


class OutboxRequest(ApiModel):
    """A request that the app can queue offline. occurredAt defaults to the time of arrival."""

    occurred_at: Annotated[AwareDatetime, Field(ge=MIN_OCCURRED_AT)] | None = None

    def get_occurrence_time(self) -> datetime:
        """Return occurred_at, limited to the current time because a device's clock can be ahead."""
        now = get_current_time()
        return min(self.occurred_at or now, now)


class StockIssueRequest(OutboxRequest):
    store_id: UUID
    item_id: UUID
    qty: Quantity
    work_order_no: WorkOrderNo


class StockReturnRequest(ApiModel):
    store_id: UUID
    item_id: UUID
    qty: Quantity
    work_order_no: WorkOrderNo


class StockTransferRequest(ApiModel):
    from_store_id: UUID
    to_store_id: UUID
    item_id: UUID
    qty: Quantity

    @model_validator(mode="after")
    def check_distinct_stores(self) -> Self:
        if self.from_store_id == self.to_store_id:
            raise ValueError("toStoreId must differ from fromStoreId")
        return self


class ReversalRequest(ApiModel):
    reason: Reason


class StockMovementFilters(ApiModel):
    """flagged=true lists the unreversed issues whose work order was closed or could not be checked."""

    item_id: UUID | None = None
    flagged: bool = False


class MovementOrder(ApiModel):
    id: UUID
    ref_order_no: str


class StockMovementResponse(ApiModel):
    """otherStore is the other end of a transfer. order is null when the caller cannot open it."""

    id: UUID
    kind: MovementKind
    item: ItemSummary
    store_id: UUID
    qty_delta: int
    unit_cost: Money
    user: UserSummary
    work_order_no: str | None
    work_order_status: WorkOrderStatus | None
    is_count_offset: bool
    reversed_movement_id: UUID | None
    reason: str | None
    occurred_at: datetime
    created_at: datetime
    other_store: StoreSummary | None
    order: MovementOrder | None
    reversed_kind: MovementKind | None
    is_reversed: bool
    can_reverse: bool


class StockMovementResult(ApiModel):
    """A new movement, and its stock level afterwards."""

    movement: StockMovementResponse
    stock: StoreStockResponse


class ReturnableItem(ApiModel):
    """qty counts units, and unitCost is the credit for each."""

    item: ItemSummary
    qty: int
    unit_cost: Money
