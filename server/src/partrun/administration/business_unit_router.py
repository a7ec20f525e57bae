from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from partrun.administration import business_unit_queries, business_units, regions
from partrun.administration.business_unit_queries import create_business_unit_response
from partrun.administration.schemas import (
    BusinessUnitCreateRequest,
    BusinessUnitNode,
    BusinessUnitResponse,
    BusinessUnitUpdateRequest,
)
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page
from partrun.organization.business_units import get_visible_business_unit
from partrun.organization.dependencies import CurrentAdmin

router = APIRouter()


@router.get("/admin/region-options")
def get_region_options(admin: CurrentAdmin) -> regions.RegionOptions:
    return regions.get_region_options(admin.language)


@router.get("/admin/business-units")
def list_admin_business_units(db_session: DatabaseSession, admin: CurrentAdmin) -> Page[BusinessUnitNode]:
    """Return the whole tree as one page, in depth-first order."""
    return Page(items=business_unit_queries.list_business_units(db_session, admin), next_cursor=None)


@router.post("/admin/business-units", status_code=HTTPStatus.CREATED)
def create_business_unit(
    body: BusinessUnitCreateRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> BusinessUnitResponse:
    business_unit = business_units.create_business_unit(db_session, body, admin=admin)
    return create_business_unit_response(db_session, business_unit.id)


@router.get("/admin/business-units/{business_unit_id}")
def get_business_unit(
    business_unit_id: UUID, db_session: DatabaseSession, admin: CurrentAdmin
) -> BusinessUnitResponse:
    business_unit = get_visible_business_unit(db_session, business_unit_id=business_unit_id, user=admin)
    return create_business_unit_response(db_session, business_unit.id)


@router.patch("/admin/business-units/{business_unit_id}")
def update_business_unit(
    business_unit_id: UUID, body: BusinessUnitUpdateRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> BusinessUnitResponse:
    business_units.update_business_unit(db_session, body, business_unit_id=business_unit_id, admin=admin)
    return create_business_unit_response(db_session, business_unit_id)
