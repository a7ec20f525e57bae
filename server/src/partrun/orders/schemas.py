from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from partrun.catalog.schemas import SupplierSummary
from partrun.core.money import Money, Price
from partrun.core.schemas import ApiModel, Note, Quantity, Reason, SearchText
from partrun.orders.enums import OrderAction, OrderKind, OrderStatus
from partrun.orders.supplier_schemas import PurchaseOrderResponse, ShipmentResponse
from partrun.organization.schemas import StoreSummary, UserSummary
from partrun.stock.schemas import ItemResponse, LineSource
from partrun.work_orders.schemas import WorkOrderNo

MAX_LINE_COUNT = 200


class OrderLineRequest(ApiModel):
    """poUnitPrice is the price that the user saw. The order is refused when the current price differs.

    punchoutLineId is the quote of a punchout line, whose itemId is ignored. On an inventory or catalog
    line, it is the quote that the line replaces.
    """

    source: LineSource
    item_id: UUID | None = None
    punchout_line_id: UUID | None = None
    source_store_id: UUID | None = None
    qty: Quantity
    po_unit_price: Price

    @model_validator(mode="after")
    def check_source_store(self) -> Self:
        if (self.source == LineSource.INVENTORY) != (self.source_store_id is not None):
            raise ValueError("sourceStoreId must be set if and only if source=inventory")
        return self

    @model_validator(mode="after")
    def check_item_or_quote(self) -> Self:
        if self.source == LineSource.PUNCHOUT:
            if self.punchout_line_id is None:
                raise ValueError("punchoutLineId is required when source=punchout")
            self.item_id = None
        elif self.item_id is None:
            raise ValueError(f"itemId is required when source={self.source}")
        return self


class OrderRequest(ApiModel):
    kind: OrderKind = OrderKind.WORK_ORDER
    work_order_no: WorkOrderNo | None = None
    delivery_store_id: UUID
    needed_by: date | None = None
    urgent: bool = False
    note: Note = ""
    lines: list[OrderLineRequest] = Field(min_length=1, max_length=MAX_LINE_COUNT)

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if (self.kind == OrderKind.WORK_ORDER) != (self.work_order_no is not None):
            raise ValueError("workOrderNo must be set if and only if kind=work_order")
        if self.kind == OrderKind.REPLENISHMENT and any(
            line.source != LineSource.CATALOG for line in self.lines
        ):
            raise ValueError("Every line must have source=catalog when kind=replenishment")
        return self


class PriceChange(ApiModel):
    """An entry of `details.lines` in a price_changed error."""

    line_index: int
    po_unit_price: Money
    pack_size: int


class RejectionRequest(ApiModel):
    reason: Reason


class LineClosingRequest(ApiModel):
    reason: Reason


class ReceiptLineRequest(ApiModel):
    order_line_id: UUID
    qty: Quantity


class ReceiptRequest(ApiModel):
    lines: list[ReceiptLineRequest] = Field(min_length=1, max_length=MAX_LINE_COUNT)

    @model_validator(mode="after")
    def check_unique_lines(self) -> Self:
        if len({line.order_line_id for line in self.lines}) < len(self.lines):
            raise ValueError("orderLineId must be unique within lines")
        return self


class OrderFilters(ApiModel):
    """q matches part of refOrderNo or workOrderNo. Dates are inclusive, in the business unit's time zone."""

    q: SearchText = ""
    status: list[OrderStatus] = Field(default_factory=list)
    date_from: date | None = None
    date_to: date | None = None


class OrderLineResponse(ApiModel):
    id: UUID
    ref_order_no: str
    ref_line_no: int
    status: OrderStatus
    source: LineSource
    item_id: UUID | None
    punchout_line_id: UUID | None
    source_store_id: UUID | None
    source_store: StoreSummary | None
    supplier: SupplierSummary | None
    supplier_part_no: str | None
    description: str
    thumbnail_url: str | None
    unit_of_measure: str
    pack_size: int
    qty: int
    qty_delivered: int
    qty_closed: int
    qty_outstanding: int
    qty_short: int
    po_unit_price: Money
    line_total: Money
    quoted_at: datetime | None
    replaced_unit_price: Money | None
    expected_date: date | None
    promised_date: date | None
    is_late: bool
    qty_shipped: int
    qty_on_backorder: int
    qty_rejected: int
    supplier_note: str | None
    shipments: list[ShipmentResponse]


class OrderEventResponse(ApiModel):
    id: int
    action: OrderAction
    actor: UserSummary | None
    qty: int | None
    note: str | None
    created_at: datetime


class OrderSummary(ApiModel):
    id: UUID
    ref_order_no: str
    kind: OrderKind
    status: OrderStatus
    business_unit_id: UUID
    requester: UserSummary
    work_order_no: str | None
    work_order_description: str | None
    urgent: bool
    total: Money
    currency: str
    created_at: datetime
    first_line_description: str
    line_count: int
    qty: int
    qty_delivered: int
    expected_date: date | None
    is_late: bool


class OrderPermissions(ApiModel):
    """What the caller may do with the order in its current status."""

    can_approve: bool
    can_reject: bool
    can_cancel: bool
    can_mark_ordered: bool
    can_receive: bool
    can_close_remainder: bool


class ReceiptLineResponse(ApiModel):
    order_line_id: UUID
    qty: int
    reversed_at: datetime | None


class ReceiptResponse(ApiModel):
    id: UUID
    user: UserSummary
    created_at: datetime
    lines: list[ReceiptLineResponse]
    is_reversed: bool
    can_reverse: bool


class OrderResponse(OrderSummary):
    delivery_store: StoreSummary
    needed_by: date | None
    note: str
    reject_reason: str | None
    approver: UserSummary | None
    approved_at: datetime | None
    ordered_at: datetime | None
    delivered_at: datetime | None
    lines: list[OrderLineResponse]
    events: list[OrderEventResponse]
    purchase_orders: list[PurchaseOrderResponse]
    permissions: OrderPermissions
    receipts: list[ReceiptResponse]


class ClosedShortfall(ApiModel):
    """The app adds qty of item to the cart, from the first source that covers it."""

    order: OrderResponse
    item: ItemResponse
    qty: int


class RecentWorkOrder(ApiModel):
    work_order_no: str
    description: str | None
