"""The payload of each kind of notification. The app and the email templates turn it into text."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from partrun.core.money import Money
from partrun.core.schemas import ApiModel


class OrderContent(ApiModel):
    order_id: UUID
    ref_order_no: str


class OrderSubmittedContent(OrderContent):
    kind: Literal["order_submitted"] = "order_submitted"
    requester_name: str
    work_order_no: str | None
    first_line_description: str
    line_count: int
    total: Money
    currency: str
    urgent: bool


class OrderApprovedContent(OrderContent):
    kind: Literal["order_approved"] = "order_approved"
    approver_name: str


class OrderRejectedContent(OrderContent):
    kind: Literal["order_rejected"] = "order_rejected"
    approver_name: str
    reason: str


class OrderShippedContent(OrderContent):
    kind: Literal["order_shipped"] = "order_shipped"
    supplier_name: str
    carrier: str | None = None
    tracking_no: str | None = None


class OrderPartiallyDeliveredContent(OrderContent):
    kind: Literal["order_partially_delivered"] = "order_partially_delivered"
    store_name: str
    qty: int
    qty_delivered: int


class OrderDeliveredContent(OrderContent):
    kind: Literal["order_delivered"] = "order_delivered"
    store_name: str


class ReservationShortfallContent(OrderContent):
    kind: Literal["reservation_shortfall"] = "reservation_shortfall"
    order_line_id: UUID
    item_name: str
    store_name: str
    shortfall_qty: int


class PurchaseOrderFailedContent(OrderContent):
    kind: Literal["purchase_order_failed"] = "purchase_order_failed"
    supplier_name: str


class SupplierRejectedContent(OrderContent):
    kind: Literal["supplier_rejected"] = "supplier_rejected"
    supplier_name: str


class LowStockContent(ApiModel):
    """The store is null when the count covers several stores."""

    kind: Literal["low_stock"] = "low_stock"
    item_count: int
    store_id: UUID | None = None
    store_name: str | None = None


class AccessRequestedContent(ApiModel):
    kind: Literal["access_requested"] = "access_requested"
    access_request_id: UUID
    full_name: str
    email: str
    business_unit_name: str
    reason: str


class AccessRejectedContent(ApiModel):
    kind: Literal["access_rejected"] = "access_rejected"
    business_unit_name: str
    reason: str


class PasswordCodeContent(ApiModel):
    encrypted_code: str
    expires_at: datetime


class InvitationContent(PasswordCodeContent):
    kind: Literal["invitation"] = "invitation"
    lifetime_days: int
    inviter_name: str


class PasswordResetContent(PasswordCodeContent):
    kind: Literal["password_reset"] = "password_reset"
    lifetime_minutes: int


InboxContent = Annotated[
    OrderSubmittedContent
    | OrderApprovedContent
    | OrderRejectedContent
    | OrderShippedContent
    | OrderPartiallyDeliveredContent
    | OrderDeliveredContent
    | ReservationShortfallContent
    | PurchaseOrderFailedContent
    | SupplierRejectedContent
    | LowStockContent
    | AccessRequestedContent,
    Field(discriminator="kind"),
]

EmailContent = Annotated[
    OrderSubmittedContent
    | OrderApprovedContent
    | OrderRejectedContent
    | OrderPartiallyDeliveredContent
    | ReservationShortfallContent
    | PurchaseOrderFailedContent
    | SupplierRejectedContent
    | LowStockContent
    | AccessRequestedContent
    | AccessRejectedContent
    | InvitationContent
    | PasswordResetContent,
    Field(discriminator="kind"),
]
