from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from partrun.core.money import Money, Price
from partrun.core.schemas import ApiModel, Note, Quantity
from partrun.orders.schemas import MAX_LINE_COUNT, OrderResponse
from partrun.organization.schemas import StoreResponse
from partrun.storeroom.movement_schemas import StockMovementResponse


class SuggestedTransfer(ApiModel):
    """surplusQty is what fromStore has available above its own max."""

    from_store: StoreResponse
    bin: str
    qty: int
    surplus_qty: int


class DueItem(ApiModel):
    id: UUID
    name: str
    thumbnail_url: str | None
    pack_size: int
    pack_price: Money
    currency: str


class DueStock(ApiModel):
    item_id: UUID
    item: DueItem
    bin: str
    reserved: int
    available_qty: int
    on_order_qty: int
    is_low: bool
    max: int


class ReplenishmentSuggestion(ApiModel):
    """neededQty counts the units up to max. The app buys in whole packs what the transfer leaves."""

    stock: DueStock
    needed_qty: int
    transfer: SuggestedTransfer | None


class ReplenishmentSummary(ApiModel):
    """refillCost is the price of buying every due item up to max, with no transfer."""

    item_count: int
    refill_cost: Money
    currency: str


class ReplenishmentReview(ApiModel):
    """suggestions holds the 200 most urgent of the itemCount due items.

    canOrder is false outside the caller's business unit.
    """

    item_count: int
    currency: str
    can_order: bool
    suggestions: list[ReplenishmentSuggestion]


class ReplenishmentStore(ApiModel):
    store: StoreResponse
    item_count: int


class ReplenishmentTransferRequest(ApiModel):
    item_id: UUID
    from_store_id: UUID
    qty: Quantity


class ReplenishmentPurchaseRequest(ApiModel):
    """qty counts packs, and poUnitPrice is the pack price that the user saw."""

    item_id: UUID
    qty: Quantity
    po_unit_price: Price


class ReplenishmentRequest(ApiModel):
    transfers: list[ReplenishmentTransferRequest] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    purchases: list[ReplenishmentPurchaseRequest] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    note: Note = ""

    @model_validator(mode="after")
    def check_not_empty(self) -> Self:
        if not self.transfers and not self.purchases:
            raise ValueError("transfers and purchases must not both be empty")
        return self


class ReplenishmentResult(ApiModel):
    """transfers holds each transfer_out movement."""

    transfers: list[StockMovementResponse]
    order: OrderResponse | None
