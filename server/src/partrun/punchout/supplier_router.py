from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from partrun.catalog.models import Supplier
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.runtime import CurrentRuntime, Runtime
from partrun.organization.dependencies import CurrentAdmin, DetachedUser
from partrun.organization.models import User
from partrun.punchout import suppliers
from partrun.punchout.connection_check import check_connection
from partrun.punchout.supplier_schemas import (
    ConnectionTestResponse,
    SupplierCreateRequest,
    SupplierFilters,
    SupplierListEntry,
    SupplierResponse,
    SupplierUpdateRequest,
)

router = APIRouter(tags=["suppliers"])


def _create_supplier_response(runtime: Runtime, supplier: Supplier, user: User) -> SupplierResponse:
    return SupplierResponse.from_row(
        supplier,
        has_shared_secret=supplier.encrypted_shared_secret is not None,
        has_oci_login=supplier.encrypted_oci_login is not None,
        inbound_url=suppliers.build_inbound_url(runtime.settings, supplier.id),
        can_edit=suppliers.can_edit_suppliers(user),
    )


@router.get("/admin/suppliers")
def list_suppliers(
    filters: Annotated[SupplierFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentAdmin,
) -> Page[SupplierListEntry]:
    supplier_page = suppliers.list_suppliers(db_session, user=user, filters=filters, page=page)
    return Page[SupplierListEntry].model_validate(supplier_page)


@router.post("/admin/suppliers", status_code=HTTPStatus.CREATED)
def create_supplier(
    body: SupplierCreateRequest, runtime: CurrentRuntime, db_session: DatabaseSession, user: CurrentAdmin
) -> SupplierResponse:
    supplier = suppliers.create_supplier(db_session, runtime, body, user=user)
    return _create_supplier_response(runtime, supplier, user)


@router.get("/admin/suppliers/{supplier_id}")
def get_supplier(
    supplier_id: UUID, runtime: CurrentRuntime, db_session: DatabaseSession, user: CurrentAdmin
) -> SupplierResponse:
    supplier = suppliers.get_visible_supplier(db_session, supplier_id=supplier_id, user=user)
    return _create_supplier_response(runtime, supplier, user)


@router.put("/admin/suppliers/{supplier_id}")
def update_supplier(
    supplier_id: UUID,
    body: SupplierUpdateRequest,
    runtime: CurrentRuntime,
    db_session: DatabaseSession,
    user: CurrentAdmin,
) -> SupplierResponse:
    supplier = suppliers.update_supplier(db_session, runtime, body, supplier_id=supplier_id, user=user)
    return _create_supplier_response(runtime, supplier, user)


def get_detached_supplier(supplier_id: UUID, runtime: CurrentRuntime, user: DetachedUser) -> Supplier:
    suppliers.require_supplier_editor(user)
    with runtime.session_factory.begin() as db_session:
        return suppliers.get_visible_supplier(db_session, supplier_id=supplier_id, user=user)


@router.post("/admin/suppliers/{supplier_id}/test-connection")
async def check_supplier_connection(
    supplier: Annotated[Supplier, Depends(get_detached_supplier)], runtime: CurrentRuntime, user: DetachedUser
) -> ConnectionTestResponse:
    return ConnectionTestResponse(checks=await check_connection(runtime, supplier, user))
