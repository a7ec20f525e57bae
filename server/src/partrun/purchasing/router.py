from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from partrun.core.database import DatabaseSession
from partrun.core.pdf.response import PdfResponse
from partrun.core.rate_limit import ClientAddress
from partrun.core.runtime import CurrentRuntime
from partrun.orders.responses import create_order_response
from partrun.orders.schemas import OrderResponse
from partrun.organization.dependencies import CurrentApprover, CurrentUser
from partrun.punchout.cart import MAX_DOCUMENT_BYTES
from partrun.purchasing import inbound, recovery
from partrun.purchasing.order_email import render_order_pdf
from partrun.purchasing.recovery import lock_visible_supplier_order

router = APIRouter(tags=["purchasing"])


class XmlResponse(Response):
    media_type = "text/xml"


@router.post("/purchase-orders/{purchase_order_id}/retry")
def retry_purchase_order(
    purchase_order_id: UUID, db_session: DatabaseSession, user: CurrentApprover
) -> OrderResponse:
    supplier_order = lock_visible_supplier_order(db_session, purchase_order_id=purchase_order_id, user=user)
    recovery.retry_purchase_order(db_session, supplier_order)
    return create_order_response(db_session, supplier_order.order, user)


@router.post("/purchase-orders/{purchase_order_id}/mark-ordered")
def mark_purchase_order_as_ordered(
    purchase_order_id: UUID, db_session: DatabaseSession, user: CurrentApprover
) -> OrderResponse:
    supplier_order = lock_visible_supplier_order(db_session, purchase_order_id=purchase_order_id, user=user)
    recovery.mark_purchase_order_as_ordered(db_session, supplier_order, user=user)
    return create_order_response(db_session, supplier_order.order, user)


@router.get("/purchase-orders/{purchase_order_id}/pdf", response_class=PdfResponse)
def download_purchase_order(
    purchase_order_id: UUID, db_session: DatabaseSession, user: CurrentUser
) -> PdfResponse:
    supplier_order = lock_visible_supplier_order(db_session, purchase_order_id=purchase_order_id, user=user)
    return PdfResponse(render_order_pdf(supplier_order), filename=supplier_order.purchase_order.po_number)


async def read_request_body(request: Request) -> bytes:
    return await request.body()


@router.post("/suppliers/{supplier_id}/cxml", response_class=XmlResponse, max_body_size=MAX_DOCUMENT_BYTES)
def receive_supplier_document(
    supplier_id: UUID,
    content: Annotated[bytes, Depends(read_request_body)],
    client_address: ClientAddress,
    runtime: CurrentRuntime,
    db_session: DatabaseSession,
) -> XmlResponse:
    """Take a ConfirmationRequest or ShipNoticeRequest. The result is Response/Status/@code, on HTTP 200."""
    response_document = inbound.receive_document(
        db_session, runtime.settings, content, supplier_id=supplier_id, client_address=client_address
    )
    return XmlResponse(response_document)
