"""The rows behind a figure as a PDF document and as spreadsheet rows."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session

from partrun.core.localization import Localizer
from partrun.core.money import round_total, serialize_money
from partrun.core.pdf.document import Column, LabeledText, Table, TableDocument
from partrun.core.spreadsheets import CellValue
from partrun.reports.figures import FIGURE_DEFINITIONS, select_figure_rows
from partrun.reports.overview import sum_figure_rows, summarize_approval_time, summarize_on_time_rate
from partrun.reports.overview_errors import FigureExportTooLargeError
from partrun.reports.overview_export import (
    create_hours_entry,
    create_rate_entry,
    describe_scope,
    round_to_tenth,
)
from partrun.reports.overview_schemas import FigureFilters, ReportFigure
from partrun.reports.overview_scope import ReportScope

MAX_PDF_ROW_COUNT = 10_000
MAX_SPREADSHEET_ROW_COUNT = 200_000
FETCH_SIZE = 2000

PRESENT_STATE_FIGURES = (ReportFigure.LATE_ORDERS, ReportFigure.STOCK_VALUE, ReportFigure.IDLE_STOCK)
# Spend has more export columns than fit on a page.
SPEND_PDF_COLUMNS = ("occurred_at", "work_order_no", "description", "supplier_name", "qty", "amount")
NUMBER_COLUMNS = ("qty", "amount", "approval_hours", "days_late")
COLUMN_WEIGHTS = {
    "description": 1.8,
    "ref_order_no": 1.55,
    "supplier_name": 1.15,
    "qty": 0.5,
    "days_late": 0.65,
}


def _require_row_limit(db_session: Session, rows: Subquery, max_row_count: int) -> None:
    limited_rows = select(rows.c.id).limit(max_row_count + 1).subquery()
    if db_session.scalars(select(func.count()).select_from(limited_rows)).one() > max_row_count:
        raise FigureExportTooLargeError(
            f"The export exceeds max_row_count={max_row_count}", max_row_count=max_row_count
        )


def _convert_to_cell(value: CellValue | float, scope: ReportScope) -> CellValue:
    match value:
        case datetime():
            return scope.business_unit.get_local_date(value)
        case float():
            return round_to_tenth(value)
        case Decimal():
            return Decimal(serialize_money(value))
        case _:
            return value


def _iterate_cells(
    db_session: Session, rows: Subquery, figure: ReportFigure, scope: ReportScope, column_names: Sequence[str]
) -> Iterator[list[CellValue]]:
    sort_column = rows.c[FIGURE_DEFINITIONS[figure].sort_column]
    statement = select(*rows.c[tuple(column_names)]).order_by(sort_column.desc(), rows.c.id.desc())
    for row in db_session.execute(statement.execution_options(yield_per=FETCH_SIZE)):
        yield [_convert_to_cell(value, scope) for value in row]


def _format_cell(column_name: str, cell: CellValue, scope: ReportScope, localizer: Localizer) -> str:
    match cell:
        case date():
            return localizer.format_date(cell)
        case Decimal() if column_name == "amount":
            return localizer.format_money(round_total(cell), scope.currency)
        case int() | Decimal():
            return localizer.format_number(cell)
        case _:
            return cell or ""


def _describe_filters(
    db_session: Session, rows: Subquery, filters: FigureFilters, localizer: Localizer
) -> list[LabeledText]:
    keys = {
        "category": filters.category,
        "supplier_name": filters.supplier,
        "work_order_no": filters.work_order,
    }
    return [
        LabeledText(
            localizer.translate(f"column_{name}"),
            db_session.scalar(select(rows.c[name]).limit(1)) or localizer.translate("unassigned"),
        )
        for name, key in keys.items()
        if key is not None and name in rows.c
    ]


def _describe_total(
    db_session: Session, figure: ReportFigure, rows: Subquery, scope: ReportScope, localizer: Localizer
) -> LabeledText:
    match figure:
        case ReportFigure.APPROVAL_TIME:
            median_hours = summarize_approval_time(db_session, rows).median_hours
            entry = create_hours_entry(localizer.translate("median_approval_time"), median_hours, localizer)
            return LabeledText(entry.name, entry.text)
        case ReportFigure.ON_TIME:
            rate = summarize_on_time_rate(db_session, rows).rate
            entry = create_rate_entry(localizer.translate("figure_on_time"), rate, localizer)
            return LabeledText(entry.name, entry.text)
        case _:
            total = localizer.format_money(sum_figure_rows(db_session, rows).amount, scope.currency)
            return LabeledText(localizer.translate("total", currency=scope.currency), total)


def create_figure_document(
    db_session: Session,
    figure: ReportFigure,
    *,
    scope: ReportScope,
    filters: FigureFilters,
    localizer: Localizer,
) -> TableDocument:
    rows = select_figure_rows(figure, scope, filters)
    _require_row_limit(db_session, rows, MAX_PDF_ROW_COUNT)
    names = SPEND_PDF_COLUMNS if figure == ReportFigure.SPEND else FIGURE_DEFINITIONS[figure].export_columns
    columns = [
        Column(localizer.translate(f"column_{name}"), COLUMN_WEIGHTS.get(name, 1), name in NUMBER_COLUMNS)
        for name in names
    ]
    texts = [
        [_format_cell(name, cell, scope, localizer) for name, cell in zip(names, cells, strict=True)]
        for cells in _iterate_cells(db_session, rows, figure, scope, names)
    ]
    no_data_texts = [localizer.translate("no_data")] + [""] * (len(names) - 1)
    return TableDocument(
        title=localizer.translate(f"figure_{figure}"),
        subtitle=describe_scope(scope, localizer, has_period=figure not in PRESENT_STATE_FIGURES),
        header_blocks=_describe_filters(db_session, rows, filters, localizer) if texts else [],
        tables=[Table(columns, texts or [no_data_texts])],
        totals=[_describe_total(db_session, figure, rows, scope, localizer)],
    )


def iterate_figure_cells(
    db_session: Session,
    figure: ReportFigure,
    *,
    scope: ReportScope,
    filters: FigureFilters,
    localizer: Localizer,
) -> Iterator[list[CellValue]]:
    rows = select_figure_rows(figure, scope, filters)
    _require_row_limit(db_session, rows, MAX_SPREADSHEET_ROW_COUNT)
    names = FIGURE_DEFINITIONS[figure].export_columns
    constant_cells = {"currency": scope.currency} if "amount" in names else {}
    yield [localizer.translate(f"column_{name}") for name in [*names, *constant_cells]]
    for cells in _iterate_cells(db_session, rows, figure, scope, names):
        yield [*cells, *constant_cells.values()]
