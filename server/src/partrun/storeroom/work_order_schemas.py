from uuid import UUID

from partrun.catalog.schemas import ItemSummary
from partrun.core.money import Money
from partrun.core.schemas import ApiModel
from partrun.orders.schemas import OrderLineResponse
from partrun.storeroom.movement_schemas import ReturnableItem


class WorkOrderScope(ApiModel):
    """businessUnitId defaults to the caller's business unit."""

    business_unit_id: UUID | None = None


class WorkOrderLine(OrderLineResponse):
    order_id: UUID


class WorkOrderStockItem(ApiModel):
    """An item's issues without an order, and its returns. cost is negative for a net credit."""

    item: ItemSummary
    issued_qty: int
    returned_qty: int
    cost: Money
    is_flagged: bool


class WorkOrderResponse(ApiModel):
    """A part is an order line or an item issued from stock. Late parts are also counted as outstanding."""

    work_order_no: str
    description: str | None
    cost: Money
    currency: str
    received_part_count: int
    outstanding_part_count: int
    late_part_count: int
    order_lines: list[WorkOrderLine]
    stock_items: list[WorkOrderStockItem]
    returnable_items: list[ReturnableItem]
