from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from partrun.administration import sites
from partrun.administration.schemas import (
    AdminSiteFilters,
    AdminSiteResponse,
    AdminStoreFilters,
    AdminStoreResponse,
    SiteCreateRequest,
    SiteUpdateRequest,
    StoreCreateRequest,
    StoreUpdateRequest,
)
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.organization.business_units import get_visible_site
from partrun.organization.dependencies import CurrentAdmin
from partrun.organization.stores import get_visible_store

router = APIRouter()


@router.get("/admin/sites")
def list_admin_sites(
    filters: Annotated[AdminSiteFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    admin: CurrentAdmin,
) -> Page[AdminSiteResponse]:
    return sites.list_sites(db_session, admin=admin, filters=filters, page=page)


@router.post("/admin/sites", status_code=HTTPStatus.CREATED)
def create_site(
    body: SiteCreateRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> AdminSiteResponse:
    return sites.create_site_response(db_session, sites.create_site(db_session, body, admin=admin))


@router.get("/admin/sites/{site_id}")
def get_admin_site(site_id: UUID, db_session: DatabaseSession, admin: CurrentAdmin) -> AdminSiteResponse:
    return sites.create_site_response(db_session, get_visible_site(db_session, site_id=site_id, user=admin))


@router.patch("/admin/sites/{site_id}")
def update_site(
    site_id: UUID, body: SiteUpdateRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> AdminSiteResponse:
    site = sites.update_site(db_session, body, site_id=site_id, admin=admin)
    return sites.create_site_response(db_session, site)


@router.get("/admin/stores")
def list_admin_stores(
    filters: Annotated[AdminStoreFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    admin: CurrentAdmin,
) -> Page[AdminStoreResponse]:
    store_page = sites.list_stores(db_session, admin=admin, filters=filters, page=page)
    return Page[AdminStoreResponse].model_validate(store_page)


@router.post("/admin/stores", status_code=HTTPStatus.CREATED)
def create_store(
    body: StoreCreateRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> AdminStoreResponse:
    return AdminStoreResponse.model_validate(sites.create_store(db_session, body, admin=admin))


@router.get("/admin/stores/{store_id}")
def get_admin_store(store_id: UUID, db_session: DatabaseSession, admin: CurrentAdmin) -> AdminStoreResponse:
    return AdminStoreResponse.model_validate(get_visible_store(db_session, store_id=store_id, user=admin))


@router.patch("/admin/stores/{store_id}")
def update_store(
    store_id: UUID, body: StoreUpdateRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> AdminStoreResponse:
    return AdminStoreResponse.model_validate(
        sites.update_store(db_session, body, store_id=store_id, admin=admin)
    )
