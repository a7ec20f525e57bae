from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from partrun.catalog.schemas import SupplierSummary
from partrun.core.money import Money
from partrun.core.schemas import ApiModel, Quantity
from partrun.punchout.cart import QuotedQuantity
from partrun.punchout.models import LineProblem, PunchoutStatus
from partrun.stock.schemas import SourcedItem, SourceOption


class PunchoutStartRequest(ApiModel):
    supplier_id: UUID


class PunchoutStartResponse(ApiModel):
    """The web view opens startUrl with GET, for either protocol."""

    id: UUID
    start_url: str
    expires_at: datetime


class PunchoutLineUpdateRequest(ApiModel):
    qty: Quantity


class PricedLine(SourceOption):
    """A line ready for the cart: the fields of OrderLineRequest, and those that the cart shows."""

    item_id: UUID | None
    source_store_id: UUID | None
    punchout_line_id: UUID | None
    qty: int
    description: str
    thumbnail_url: str | None
    unit_of_measure: str
    lead_time_days: int | None
    # Set only when source=punchout.
    supplier: SupplierSummary | None = None
    supplier_part_no: str | None = None
    quoted_at: datetime | None = None

    @property
    def line_total(self) -> Decimal:
        return self.qty * self.po_unit_price


class ReviewOptionKind(StrEnum):
    INVENTORY = "inventory"
    CATALOG = "catalog"
    SPLIT = "split"
    SUPPLIER = "supplier"


class ReviewOption(ApiModel):
    """One way to fill a supplier line. amountSaved is negative when it costs more than that line."""

    kind: ReviewOptionKind
    lines: list[PricedLine]
    total: Money
    amount_saved: Money


class PunchoutLineDetails(ApiModel):
    id: UUID
    supplier_part_no: str | None
    display_name: str
    description: str
    unit_of_measure: str
    qty: QuotedQuantity
    unit_price: Money
    line_total: Money
    problem: LineProblem | None


class ReviewLine(PunchoutLineDetails):
    """options[0] is preselected, and the last keeps the supplier line. A line with a problem has none."""

    matched_items: list[SourcedItem]
    options: list[ReviewOption]


class PunchoutSummary(ApiModel):
    """supplierTotal covers the lines without a problem. errorCode is an ErrorCode when status=refused."""

    id: UUID
    supplier: SupplierSummary
    status: PunchoutStatus
    error_code: str | None
    error_message: str | None
    expires_at: datetime
    returned_at: datetime | None
    currency: str
    line_count: int
    supplier_total: Money


class PunchoutReview(PunchoutSummary):
    """total and amountSaved apply to the preselected options."""

    lines: list[ReviewLine]
    total: Money
    amount_saved: Money
