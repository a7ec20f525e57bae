"""The row query of each figure. The overview, the row lists and the exports all read these queries."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

from sqlalchemy import Subquery, select
from sqlalchemy.orm import Bundle, Session

from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.reports import order_figures, stock_figures
from partrun.reports.overview_schemas import FigureFilters, FigureRow, ReportFigure
from partrun.reports.overview_scope import ReportScope
from partrun.reports.spend import get_group_key, select_spend_rows


class FigureDefinition(NamedTuple):
    select_rows: Callable[[ReportScope], Subquery]
    # Rows are listed by this column, in descending order.
    sort_column: str
    export_columns: Sequence[str]


FIGURE_DEFINITIONS = {
    ReportFigure.SPEND: FigureDefinition(
        select_spend_rows,
        "occurred_at",
        [
            "occurred_at",
            "work_order_no",
            "ref_order_no",
            "store_name",
            "sku",
            "description",
            "category",
            "supplier_name",
            "qty",
            "amount",
        ],
    ),
    ReportFigure.SAVINGS: FigureDefinition(
        order_figures.select_savings_rows,
        "occurred_at",
        ["occurred_at", "ref_order_no", "work_order_no", "description", "qty", "amount"],
    ),
    ReportFigure.APPROVAL_TIME: FigureDefinition(
        order_figures.select_approval_time_rows,
        "occurred_at",
        ["occurred_at", "ref_order_no", "store_name", "approver_name", "approval_hours"],
    ),
    ReportFigure.ON_TIME: FigureDefinition(
        order_figures.select_on_time_rows,
        "days_late",
        ["ref_order_no", "supplier_name", "description", "due_date", "received_date", "days_late"],
    ),
    ReportFigure.LATE_ORDERS: FigureDefinition(
        order_figures.select_late_order_rows,
        "days_late",
        ["ref_order_no", "requester_name", "supplier_name", "due_date", "days_late", "amount"],
    ),
    ReportFigure.STOCK_VALUE: FigureDefinition(
        stock_figures.select_stock_value_rows,
        "amount",
        ["store_name", "sku", "description", "category", "qty", "amount"],
    ),
    ReportFigure.IDLE_STOCK: FigureDefinition(
        stock_figures.select_idle_stock_rows,
        "amount",
        ["store_name", "sku", "description", "last_used_at", "qty", "amount"],
    ),
}


def select_figure_rows(figure: ReportFigure, scope: ReportScope, filters: FigureFilters) -> Subquery:
    rows = FIGURE_DEFINITIONS[figure].select_rows(scope)
    group_keys = {
        "category": filters.category,
        "supplier_id": filters.supplier,
        "work_order_no": filters.work_order,
    }
    conditions = [
        get_group_key(rows.c[column_name]) == key
        for column_name, key in group_keys.items()
        if key is not None and column_name in rows.c
    ]
    return select(rows).where(*conditions).subquery()


def list_figure_rows(
    db_session: Session,
    figure: ReportFigure,
    *,
    scope: ReportScope,
    filters: FigureFilters,
    page: PageRequest,
) -> Page[FigureRow]:
    rows = select_figure_rows(figure, scope, filters)
    row_page = paginate_rows(
        db_session,
        select(Bundle[object]("figure_row", *rows.c)),
        sort_columns=[rows.c[FIGURE_DEFINITIONS[figure].sort_column], rows.c.id],
        page=page,
        descending=True,
    )
    return Page[FigureRow].model_validate(row_page)
