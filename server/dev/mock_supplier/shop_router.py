from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from fastapi.responses import RedirectResponse

from dev.mock_supplier.connection import OCI_LOGIN
from dev.mock_supplier.documents import build_cxml_cart_form, build_oci_cart_form
from dev.mock_supplier.products import OCI_SHOP
from dev.mock_supplier.state import TEMPLATES, CurrentState, ShopSession
from partrun.catalog.models import PunchoutProtocol

router = APIRouter()


async def get_shop_session(session_id: str, state: CurrentState) -> ShopSession:
    if not state.is_available:
        raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE)
    if session_id not in state.sessions:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    return state.sessions[session_id]


CurrentShopSession = Annotated[ShopSession, Depends(get_shop_session)]


@router.post("/oci")
async def open_oci_catalog(request: Request, state: CurrentState) -> Response:
    form = await request.form()
    if any(form.get(name) != value for name, value in OCI_LOGIN.items()):
        raise HTTPException(HTTPStatus.UNAUTHORIZED)
    shop_path = state.add_session(ShopSession(OCI_SHOP, return_url=str(form["HOOK_URL"])))
    return RedirectResponse(shop_path, HTTPStatus.SEE_OTHER)


@router.get("/shop/{session_id}")
async def render_shop(request: Request, session: CurrentShopSession) -> Response:
    return TEMPLATES.TemplateResponse(request, "shop.html", {"shop": session.shop})


@router.post("/shop/{session_id}")
async def check_out_cart(request: Request, session: CurrentShopSession) -> Response:
    """Take a quantity for each part number, and render the form that posts the cart to Partrun."""
    form = await request.form()
    quantities = {
        product: qty for product in session.shop.products if (qty := int(str(form.get(product.part_no) or 0)))
    }
    if session.shop.protocol == PunchoutProtocol.CXML:
        fields = build_cxml_cart_form(quantities, buyer_cookie=session.buyer_cookie)
    else:
        fields = build_oci_cart_form(quantities)
    context = {"shop": session.shop, "return_url": session.return_url, "fields": fields}
    return TEMPLATES.TemplateResponse(request, "checkout.html", context)
