from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from partrun.auth import access_requests
from partrun.auth.models import AccessRequestStatus
from partrun.auth.schemas import (
    AccessApprovalRequest,
    AccessRejectionRequest,
    AccessRequestResponse,
    AccessRequestSubmission,
    BusinessUnitOption,
)
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.rate_limit import ClientAddress
from partrun.core.runtime import CurrentRuntime
from partrun.core.schemas import SearchText
from partrun.organization.dependencies import CurrentAdmin

router = APIRouter(tags=["access requests"])


@router.get("/access-requests/business-units")
def list_business_unit_options(
    page: RequestedPage, db_session: DatabaseSession, client_address: ClientAddress, q: SearchText = ""
) -> Page[BusinessUnitOption]:
    option_page = access_requests.list_business_unit_options(
        db_session, search_text=q, page=page, client_address=client_address
    )
    return Page[BusinessUnitOption].model_validate(option_page)


@router.post("/access-requests", status_code=HTTPStatus.NO_CONTENT)
def submit_access_request(
    body: AccessRequestSubmission, db_session: DatabaseSession, client_address: ClientAddress
) -> None:
    access_requests.submit_access_request(db_session, body, client_address=client_address)


@router.get("/admin/access-requests")
def list_access_requests(
    page: RequestedPage,
    db_session: DatabaseSession,
    admin: CurrentAdmin,
    status: AccessRequestStatus = AccessRequestStatus.PENDING,
) -> Page[AccessRequestResponse]:
    request_page = access_requests.list_access_requests(db_session, admin=admin, status=status, page=page)
    return Page[AccessRequestResponse].model_validate(request_page)


@router.post("/admin/access-requests/{access_request_id}/approve")
def approve_access_request(
    access_request_id: UUID,
    body: AccessApprovalRequest,
    db_session: DatabaseSession,
    runtime: CurrentRuntime,
    admin: CurrentAdmin,
) -> AccessRequestResponse:
    access_request = access_requests.approve_access_request(
        db_session, runtime.settings, body, access_request_id=access_request_id, admin=admin
    )
    return AccessRequestResponse.model_validate(access_request)


@router.post("/admin/access-requests/{access_request_id}/reject")
def reject_access_request(
    access_request_id: UUID, body: AccessRejectionRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> AccessRequestResponse:
    access_request = access_requests.reject_access_request(
        db_session, access_request_id=access_request_id, admin=admin, reason=body.reason
    )
    return AccessRequestResponse.model_validate(access_request)
