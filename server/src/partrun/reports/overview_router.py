from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.pdf.rendering import render_table_document
from partrun.core.pdf.response import PdfResponse
from partrun.core.spreadsheets import SPREADSHEET_RESPONSES, SpreadsheetFormat, create_spreadsheet_response
from partrun.organization.dependencies import CurrentApprover
from partrun.organization.schemas import SiteSummary
from partrun.reports import figures, overview_scope, spend_groups
from partrun.reports.figure_export import create_figure_document, iterate_figure_cells
from partrun.reports.overview import get_overview
from partrun.reports.overview_export import create_localizer, create_overview_document, iterate_overview_cells
from partrun.reports.overview_schemas import (
    CurrencyFilters,
    FigureFilters,
    FigureRow,
    OverviewFilters,
    OverviewResponse,
    ReportFigure,
    SpendDimension,
    SpendGroup,
)
from partrun.reports.overview_scope import get_report_scope, list_report_scopes

router = APIRouter(tags=["reports"])

RequestedOverview = Annotated[OverviewFilters, Query()]
RequestedFigure = Annotated[FigureFilters, Query()]


@router.get("/reports/overview")
def get_report_overview(
    filters: RequestedOverview, db_session: DatabaseSession, user: CurrentApprover
) -> OverviewResponse:
    return get_overview(db_session, list_report_scopes(db_session, filters, user=user))


@router.get("/reports/overview/sites")
def list_overview_sites(
    page: RequestedPage, db_session: DatabaseSession, user: CurrentApprover
) -> Page[SiteSummary]:
    return Page[SiteSummary].model_validate(
        overview_scope.list_report_sites(db_session, user=user, page=page)
    )


@router.get("/reports/overview/pdf", response_class=PdfResponse)
def export_overview_pdf(
    filters: RequestedOverview, db_session: DatabaseSession, user: CurrentApprover
) -> PdfResponse:
    scopes = list_report_scopes(db_session, filters, user=user)
    localizer = create_localizer(user)
    document = create_overview_document(get_overview(db_session, scopes), scopes[0], localizer)
    return PdfResponse(render_table_document(document, localizer), filename=f"overview-{scopes[0].date_to}")


@router.get("/reports/overview/csv", response_class=StreamingResponse, responses=SPREADSHEET_RESPONSES)
def export_overview_csv(
    filters: RequestedOverview, db_session: DatabaseSession, user: CurrentApprover
) -> StreamingResponse:
    overview = get_overview(db_session, list_report_scopes(db_session, filters, user=user))
    return create_spreadsheet_response(
        iterate_overview_cells(overview, create_localizer(user)),
        file_stem=f"overview-{overview.date_to}",
        file_format=SpreadsheetFormat.CSV,
    )


@router.get("/reports/spend/{dimension}")
def list_spend_groups(
    dimension: SpendDimension,
    filters: Annotated[CurrencyFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentApprover,
) -> Page[SpendGroup]:
    scope = get_report_scope(db_session, filters, user=user)
    return spend_groups.list_spend_groups(db_session, scope, dimension=dimension, page=page)


@router.get("/reports/figures/{figure}")
def list_figure_rows(
    figure: ReportFigure,
    filters: RequestedFigure,
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentApprover,
) -> Page[FigureRow]:
    scope = get_report_scope(db_session, filters, user=user)
    return figures.list_figure_rows(db_session, figure, scope=scope, filters=filters, page=page)


@router.get("/reports/figures/{figure}/pdf", response_class=PdfResponse)
def export_figure_pdf(
    figure: ReportFigure, filters: RequestedFigure, db_session: DatabaseSession, user: CurrentApprover
) -> PdfResponse:
    scope = get_report_scope(db_session, filters, user=user)
    localizer = create_localizer(user)
    document = create_figure_document(db_session, figure, scope=scope, filters=filters, localizer=localizer)
    return PdfResponse(render_table_document(document, localizer), filename=f"{figure}-{scope.date_to}")


@router.get(
    "/reports/figures/{figure}/csv", response_class=StreamingResponse, responses=SPREADSHEET_RESPONSES
)
def export_figure_csv(
    figure: ReportFigure, filters: RequestedFigure, db_session: DatabaseSession, user: CurrentApprover
) -> StreamingResponse:
    scope = get_report_scope(db_session, filters, user=user)
    return create_spreadsheet_response(
        iterate_figure_cells(
            db_session, figure, scope=scope, filters=filters, localizer=create_localizer(user)
        ),
        file_stem=f"{figure}-{scope.date_to}",
        file_format=SpreadsheetFormat.CSV,
    )
