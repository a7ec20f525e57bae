from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from partrun.catalog_admin.items import resolve_currency
from partrun.core.database import DatabaseSession
from partrun.core.money import CurrencyCode
from partrun.core.spreadsheets import (
    SPREADSHEET_RESPONSES,
    RequestedFormat,
    SpreadsheetFormat,
    create_spreadsheet_response,
)
from partrun.imports import exports
from partrun.organization.dependencies import CurrentApprover

router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    default_response_class=StreamingResponse,
    responses=SPREADSHEET_RESPONSES,
)


@router.get("/items")
def export_items(
    db_session: DatabaseSession,
    user: CurrentApprover,
    currency: CurrencyCode | None = None,
    file_format: RequestedFormat = SpreadsheetFormat.CSV,
) -> StreamingResponse:
    currency = resolve_currency(db_session, currency, user=user)
    rows = exports.read_item_rows(db_session, currency=currency, language=user.language)
    return create_spreadsheet_response(rows, file_stem=f"items-{currency}", file_format=file_format)


@router.get("/stock")
def export_stock(
    db_session: DatabaseSession,
    user: CurrentApprover,
    store_id: Annotated[UUID | None, Query(alias="storeId")] = None,
    file_format: RequestedFormat = SpreadsheetFormat.CSV,
) -> StreamingResponse:
    rows = exports.read_stock_rows(db_session, store_id=store_id, user=user)
    return create_spreadsheet_response(rows, file_stem="stock", file_format=file_format)


@router.get("/order-lines")
def export_order_lines(
    db_session: DatabaseSession,
    user: CurrentApprover,
    date_from: Annotated[date | None, Query(alias="dateFrom")] = None,
    date_to: Annotated[date | None, Query(alias="dateTo")] = None,
    file_format: RequestedFormat = SpreadsheetFormat.CSV,
) -> StreamingResponse:
    rows = exports.read_order_line_rows(db_session, date_from=date_from, date_to=date_to, user=user)
    return create_spreadsheet_response(rows, file_stem="order-lines", file_format=file_format)
