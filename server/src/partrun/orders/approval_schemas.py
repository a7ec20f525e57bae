from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from partrun.catalog.schemas import SupplierSummary
from partrun.core.errors import NotFoundError
from partrun.core.money import Money
from partrun.core.pagination import MAX_PAGE_SIZE
from partrun.core.schemas import ApiModel
from partrun.orders.enums import OrderStatus
from partrun.orders.errors import OrderStatusConflictError, SelfApprovalError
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


class ApprovalOutcome(StrEnum):
    """Each refusal has the value of the error code with which the single approval is refused."""

    APPROVED = "approved"
    NOT_FOUND = NotFoundError.code
    SELF_APPROVAL = SelfApprovalError.code
    ORDER_STATUS_CONFLICT = OrderStatusConflictError.code


class BulkApprovalRequest(ApiModel):
    order_ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_SIZE)


class ApprovalResult(ApiModel):
    """With order_status_conflict, actorName is the user who moved the order to status first."""

    order_id: UUID
    outcome: ApprovalOutcome
    status: OrderStatus | None = None
    actor_name: str | None = None


class BulkApprovalResponse(ApiModel):
    results: list[ApprovalResult]
