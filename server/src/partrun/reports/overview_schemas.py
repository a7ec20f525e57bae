from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from partrun.core.money import Money
from partrun.core.schemas import ApiModel, SearchText

ReportDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class ReportFigure(StrEnum):
    SPEND = "spend"
    SAVINGS = "savings"
    APPROVAL_TIME = "approval_time"
    ON_TIME = "on_time"
    LATE_ORDERS = "late_orders"
    STOCK_VALUE = "stock_value"
    IDLE_STOCK = "idle_stock"


class SpendDimension(StrEnum):
    MONTH = "month"
    CATEGORY = "category"
    SUPPLIER = "supplier"
    WORK_ORDER = "work_order"


class OverviewFilters(ApiModel):
    """Dates are inclusive, in the user's business unit's time zone. The default is the last six months."""

    site_id: UUID | None = None
    date_from: ReportDate | None = None
    date_to: ReportDate | None = None


class CurrencyFilters(OverviewFilters):
    """currency defaults to the first currency of the overview."""

    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")] | None = None


class FigureFilters(CurrencyFilters):
    """category, supplier and workOrder each take the key of a group, and narrow the figures that have it."""

    category: SearchText | None = None
    supplier: SearchText | None = None
    work_order: SearchText | None = None


class SpendGroup(ApiModel):
    """key and name are empty for the parts that have no category or no supplier. A month is YYYY-MM."""

    key: str
    name: str
    amount: Money


class SpendBreakdown(ApiModel):
    """The largest groups, and the sum of the rest."""

    groups: list[SpendGroup]
    other_amount: Money


class SpendSummary(ApiModel):
    """previousTotal covers the same number of days, immediately before the period."""

    total: Money
    previous_total: Money
    by_month: list[SpendGroup]
    by_category: SpendBreakdown
    by_supplier: SpendBreakdown
    by_work_order: SpendBreakdown


class FigureTotal(ApiModel):
    amount: Money
    row_count: int


class ApprovalTimeSummary(ApiModel):
    median_hours: float | None
    order_count: int


class OnTimeRate(ApiModel):
    """rate is onTimeCount / lineCount, or null without lines."""

    rate: float | None
    on_time_count: int
    line_count: int


class SupplierOnTimeRate(OnTimeRate):
    key: str
    name: str


class OnTimeSummary(OnTimeRate):
    by_supplier: list[SupplierOnTimeRate]


class CurrencyOverview(ApiModel):
    """lateOrders, stockValue and idleStock describe the present, whatever the period."""

    currency: str
    spend: SpendSummary
    savings: FigureTotal
    approval_time: ApprovalTimeSummary
    on_time: OnTimeSummary
    late_orders: FigureTotal
    stock_value: FigureTotal
    idle_stock: FigureTotal


class OverviewResponse(ApiModel):
    """currencies has one entry per currency of the sites covered, starting with the user's own."""

    date_from: date
    date_to: date
    currencies: list[CurrencyOverview]


class FigureRow(ApiModel):
    """A row behind a figure. The fields that the figure does not have are null."""

    id: str
    store_name: str
    occurred_at: datetime | None = None
    order_id: UUID | None = None
    ref_order_no: str | None = None
    work_order_no: str | None = None
    item_id: UUID | None = None
    sku: str | None = None
    description: str | None = None
    category: str | None = None
    supplier_name: str | None = None
    requester_name: str | None = None
    approver_name: str | None = None
    qty: int | None = None
    amount: Money | None = None
    approval_hours: float | None = None
    due_date: date | None = None
    received_date: date | None = None
    days_late: int | None = None
    last_used_at: datetime | None = None
