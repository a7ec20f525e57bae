from datetime import date, datetime
from uuid import UUID

from partrun.catalog.schemas import SupplierSummary
from partrun.core.money import Money
from partrun.core.schemas import ApiModel
from partrun.organization.schemas import StoreSummary, UserSummary
from partrun.stock.schemas import SourceStock


class PendingOrderLine(ApiModel):
    id: UUID
    description: str
    supplier: SupplierSummary | None
    unit_of_measure: str
    pack_size: int
    qty: int
    po_unit_price: Money
    line_total: Money
    quoted_at: datetime | None


class StockHint(ApiModel):
    """Stock at the delivery site that covers a purchased line. amountSaved is negative if it costs more."""

    order_line_id: UUID
    stock: SourceStock
    unit_cost: Money
    amount_saved: Money


class PendingOrder(ApiModel):
    """workOrderSpend is the work order's cost so far, without pending orders. Null for replenishment."""

    id: UUID
    ref_order_no: str
    requester: UserSummary
    delivery_store: StoreSummary
    work_order_no: str | None
    work_order_description: str | None
    work_order_spend: Money | None
    needed_by: date | None
    urgent: bool
    note: str
    total: Money
    currency: str
    created_at: datetime
    line_count: int
    lines: list[PendingOrderLine]
    stock_hints: list[StockHint]
