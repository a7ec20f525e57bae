from typing import Annotated

from fastapi import APIRouter, Query

from partrun.core.database import DatabaseSession
from partrun.core.pagination import RequestedPage
from partrun.core.pdf.response import PdfResponse
from partrun.organization.dependencies import CurrentAdmin
from partrun.reports import employees
from partrun.reports.employee_pdf import create_report_pdf
from partrun.reports.employee_schemas import EmployeeReportFilters, EmployeeReportPage, SiteReportFilters

router = APIRouter(tags=["reports"])


@router.get("/reports/site", response_class=PdfResponse)
def export_site_report(
    filters: Annotated[SiteReportFilters, Query()], db_session: DatabaseSession, admin: CurrentAdmin
) -> PdfResponse:
    report = employees.build_site_report(db_session, filters, admin=admin)
    return create_report_pdf(db_session, report, admin.language)


@router.get("/reports/site/rows")
def list_site_report_rows(
    filters: Annotated[SiteReportFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    admin: CurrentAdmin,
) -> EmployeeReportPage:
    report = employees.build_site_report(db_session, filters, admin=admin)
    return employees.get_report_page(db_session, report, page)


@router.get("/reports/consolidated", response_class=PdfResponse)
def export_consolidated_report(
    filters: Annotated[EmployeeReportFilters, Query()], db_session: DatabaseSession, admin: CurrentAdmin
) -> PdfResponse:
    report = employees.build_consolidated_report(db_session, filters, admin=admin)
    return create_report_pdf(db_session, report, admin.language)


@router.get("/reports/consolidated/rows")
def list_consolidated_report_rows(
    filters: Annotated[EmployeeReportFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    admin: CurrentAdmin,
) -> EmployeeReportPage:
    report = employees.build_consolidated_report(db_session, filters, admin=admin)
    return employees.get_report_page(db_session, report, page)
