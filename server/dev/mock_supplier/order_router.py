from functools import partial
from http import HTTPStatus
from typing import Literal

import httpx2
from fastapi import APIRouter, HTTPException, Request, Response
from fastapi.responses import RedirectResponse
from lxml.builder import E

from dev.mock_supplier import documents
from dev.mock_supplier.connection import PUBLIC_ORIGIN, SUPPLIER_CREDENTIALS
from dev.mock_supplier.products import CXML_SHOP
from dev.mock_supplier.state import TEMPLATES, CurrentState, ShopSession, SupplierState
from partrun.punchout.cxml.reading import Element, get_text, parse_document
from partrun.punchout.cxml.responses import parse_response

DOCUMENT_BUILDERS = {
    "confirmation": partial(documents.build_confirmation, status_type="accept", delivery_days=3),
    "backorder": partial(documents.build_confirmation, status_type="backordered", delivery_days=21),
    "ship-notice": partial(documents.build_ship_notice),
}

router = APIRouter()


def _handle_cxml_request(root: Element, state: SupplierState) -> bytes:
    if get_text(root, "Header/Sender/Credential/SharedSecret") != SUPPLIER_CREDENTIALS.shared_secret:
        return documents.build_response(HTTPStatus.UNAUTHORIZED)
    if (setup := root.find("Request/PunchOutSetupRequest")) is not None:
        session = ShopSession(
            CXML_SHOP, get_text(setup, "BrowserFormPost/URL"), get_text(setup, "BuyerCookie")
        )
        start_url = PUBLIC_ORIGIN + state.add_session(session)
        return documents.build_response(HTTPStatus.OK, E.PunchOutSetupResponse(E.StartPage(E.URL(start_url))))
    if root.find("Request/OrderRequest") is not None:
        order = documents.parse_order(root)
        state.orders.setdefault(order.po_number, order)
    return documents.build_response(HTTPStatus.OK)


@router.post("/cxml")
async def receive_cxml_request(request: Request, state: CurrentState) -> Response:
    content = await request.body()
    state.received_documents.append(content)
    if not state.is_available:
        raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE)
    return Response(_handle_cxml_request(parse_document(content), state), media_type="text/xml")


@router.get("/")
async def render_orders(request: Request, state: CurrentState) -> Response:
    context = {"shop": CXML_SHOP, "orders": reversed(state.orders.values())}
    return TEMPLATES.TemplateResponse(request, "orders.html", context)


@router.get("/orders")
async def list_orders(state: CurrentState) -> list[documents.ReceivedOrder]:
    return list(state.orders.values())


@router.post("/orders/{po_number}/{document_kind}")
async def send_order_document(
    po_number: str, document_kind: Literal["confirmation", "backorder", "ship-notice"], state: CurrentState
) -> Response:
    order = state.orders.get(po_number)
    if order is None:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    async with httpx2.AsyncClient(transport=state.buyer_transport, trust_env=False) as http_client:
        http_response = await http_client.post(
            order.inbound_url,
            content=DOCUMENT_BUILDERS[document_kind](order),
            headers={"Content-Type": "text/xml"},
        )
    order.history.append(f"Sent {document_kind}: {parse_response(http_response.content).message}")
    return RedirectResponse("/", HTTPStatus.SEE_OTHER)
