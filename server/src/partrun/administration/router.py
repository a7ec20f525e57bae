from typing import Annotated

from fastapi import APIRouter, Query

from partrun.administration import (
    audit,
    business_unit_router,
    failed_email_router,
    overview,
    site_router,
    user_router,
)
from partrun.administration.schemas import AdminOverview, AuditEntryResponse, AuditFilters
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.organization.dependencies import CurrentAdmin

router = APIRouter(tags=["administration"])
router.include_router(business_unit_router.router)
router.include_router(failed_email_router.router)
router.include_router(site_router.router)
router.include_router(user_router.router)


@router.get("/admin/overview")
def get_admin_overview(db_session: DatabaseSession, admin: CurrentAdmin) -> AdminOverview:
    return overview.get_admin_overview(db_session, admin)


@router.get("/admin/audit-entries")
def list_audit_entries(
    filters: Annotated[AuditFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    admin: CurrentAdmin,
) -> Page[AuditEntryResponse]:
    entry_page = audit.list_audit_entries(db_session, admin=admin, filters=filters, page=page)
    return Page[AuditEntryResponse].model_validate(entry_page)
