from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from partrun.catalog.models import PunchoutProtocol
from partrun.catalog.schemas import SupplierSummary
from partrun.core.database import DatabaseSession
from partrun.core.errors import ApiError
from partrun.core.pagination import Page, RequestedPage
from partrun.core.runtime import CurrentRuntime
from partrun.organization.dependencies import CurrentUser, DetachedUser
from partrun.punchout import cart_return, review, sessions
from partrun.punchout.cart import FormFields
from partrun.punchout.cart_form import MAX_FORM_BYTES, read_cart_form
from partrun.punchout.client import read_secret
from partrun.punchout.errors import PunchoutExpiredError
from partrun.punchout.oci import build_launch_fields
from partrun.punchout.pages import render_launch_page, render_return_page
from partrun.punchout.schemas import (
    PunchoutLineUpdateRequest,
    PunchoutReview,
    PunchoutStartRequest,
    PunchoutStartResponse,
    PunchoutSummary,
)

router = APIRouter(tags=["punchout"])


@router.get("/punchout/suppliers")
def list_punchout_suppliers(
    page: RequestedPage, db_session: DatabaseSession, user: CurrentUser
) -> Page[SupplierSummary]:
    supplier_page = sessions.list_punchout_suppliers(db_session, user=user, page=page)
    return Page[SupplierSummary].model_validate(supplier_page)


@router.post("/punchout/sessions", status_code=HTTPStatus.CREATED)
async def start_punchout(
    body: PunchoutStartRequest, runtime: CurrentRuntime, user: DetachedUser
) -> PunchoutStartResponse:
    return await sessions.start_session(runtime, supplier_id=body.supplier_id, user=user)


@router.get("/punchout/sessions")
def list_unreviewed_punchouts(
    page: RequestedPage, db_session: DatabaseSession, user: CurrentUser
) -> Page[PunchoutSummary]:
    session_page = sessions.list_unreviewed_sessions(db_session, user=user, page=page)
    return Page[PunchoutSummary].model_validate(session_page)


@router.get("/punchout/sessions/{punchout_id}")
def get_punchout(punchout_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> PunchoutReview:
    session = sessions.get_own_session(db_session, session_id=punchout_id, user=user)
    return review.create_review(db_session, session, user)


@router.patch("/punchout/sessions/{punchout_id}/lines/{line_id}")
def update_punchout_line(
    punchout_id: UUID,
    line_id: UUID,
    body: PunchoutLineUpdateRequest,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> PunchoutReview:
    session = sessions.get_own_session(db_session, session_id=punchout_id, user=user)
    review.update_line_quantity(session, line_id=line_id, qty=body.qty)
    return review.create_review(db_session, session, user)


@router.post("/punchout/sessions/{punchout_id}/close", status_code=HTTPStatus.NO_CONTENT)
def close_punchout(punchout_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> None:
    sessions.close_session(db_session, session_id=punchout_id, user=user)


@router.get("/punchout/launch/{token}", response_class=HTMLResponse)
def launch_oci_catalog(token: str, runtime: CurrentRuntime, db_session: DatabaseSession) -> HTMLResponse:
    session = cart_return.lock_session_by_token(db_session, token)
    if session is None or session.supplier.punchout_protocol != PunchoutProtocol.OCI:
        return render_return_page(None, PunchoutExpiredError("No OCI punchout has this token"))
    if error := cart_return.get_token_error(session):
        return render_return_page(session, error)
    login = read_secret(runtime.settings, session.supplier.encrypted_oci_login)
    return_url = sessions.build_return_url(runtime.settings, token)
    return render_launch_page(session, build_launch_fields(login, return_url=return_url))


@router.post("/punchout/return/{token}", response_class=HTMLResponse, max_body_size=MAX_FORM_BYTES)
def return_punchout_cart(
    token: str,
    form: Annotated[FormFields | ApiError, Depends(read_cart_form)],
    db_session: DatabaseSession,
) -> HTMLResponse:
    session = cart_return.lock_session_by_token(db_session, token)
    if session is None:
        return render_return_page(None, PunchoutExpiredError("No punchout has this token"))
    return render_return_page(session, cart_return.store_cart(db_session, session, form))
