from datetime import date, datetime
from uuid import UUID

from partrun.catalog.schemas import SupplierSummary
from partrun.core.schemas import ApiModel
from partrun.orders.supplier_models import PurchaseOrderStatus
from partrun.punchout.models import TransmissionFailure


class PurchaseOrderResponse(ApiModel):
    """needsAttention: the last attempt failed, and an approver can retry it or mark it as ordered."""

    id: UUID
    po_number: str
    supplier: SupplierSummary
    status: PurchaseOrderStatus
    needs_attention: bool
    failure: TransmissionFailure | None
    supplier_message: str | None
    next_attempt_at: datetime | None
    sent_at: datetime | None


class ShipmentResponse(ApiModel):
    shipment_no: str
    qty: int
    carrier: str | None
    tracking_number: str | None
    delivery_date: date | None
