"""The overview's figures, each an aggregate of the rows that `figures` lists."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session

from partrun.core.money import round_total
from partrun.reports import order_figures, stock_figures
from partrun.reports.overview_schemas import (
    ApprovalTimeSummary,
    CurrencyOverview,
    FigureTotal,
    OnTimeSummary,
    OverviewResponse,
    SupplierOnTimeRate,
)
from partrun.reports.overview_scope import ReportScope
from partrun.reports.spend_groups import summarize_spend

LISTED_SUPPLIER_COUNT = 20


def sum_figure_rows(db_session: Session, rows: Subquery) -> FigureTotal:
    amount, row_count = db_session.execute(select(func.sum(rows.c.amount), func.count())).one()
    return FigureTotal(amount=round_total(amount or Decimal(0)), row_count=row_count)


def summarize_approval_time(db_session: Session, rows: Subquery) -> ApprovalTimeSummary:
    median_hours, order_count = db_session.execute(
        select(func.percentile_cont(0.5).within_group(rows.c.approval_hours), func.count())
    ).one()
    return ApprovalTimeSummary(median_hours=median_hours, order_count=order_count)


def summarize_on_time_rate(db_session: Session, on_time_rows: Subquery) -> OnTimeSummary:
    columns = on_time_rows.c["supplier_id", "supplier_name", "is_on_time"]
    # Unless materialized, whole lines are sorted by supplier, and their receipts are then read out of order.
    rows = select(*columns).cte().prefix_with("MATERIALIZED")
    statement = (
        select(rows.c.supplier_id, rows.c.supplier_name, func.count().filter(rows.c.is_on_time), func.count())
        .group_by(rows.c.supplier_id, rows.c.supplier_name)
        .order_by(func.count().desc(), rows.c.supplier_name)
    )
    suppliers = [
        SupplierOnTimeRate(
            key=str(supplier_id),
            name=name,
            rate=on_time_count / line_count,
            on_time_count=on_time_count,
            line_count=line_count,
        )
        for supplier_id, name, on_time_count, line_count in db_session.execute(statement)
    ]
    # The sort is stable, so suppliers with equal rates stay in descending order of line_count.
    suppliers.sort(key=lambda supplier: supplier.on_time_count / supplier.line_count)
    total_on_time_count = sum(supplier.on_time_count for supplier in suppliers)
    total_line_count = sum(supplier.line_count for supplier in suppliers)
    return OnTimeSummary(
        rate=total_on_time_count / total_line_count if suppliers else None,
        on_time_count=total_on_time_count,
        line_count=total_line_count,
        by_supplier=suppliers[:LISTED_SUPPLIER_COUNT],
    )


def _create_currency_overview(db_session: Session, scope: ReportScope) -> CurrencyOverview:
    return CurrencyOverview(
        currency=scope.currency,
        spend=summarize_spend(db_session, scope),
        savings=sum_figure_rows(db_session, order_figures.select_savings_rows(scope)),
        approval_time=summarize_approval_time(db_session, order_figures.select_approval_time_rows(scope)),
        on_time=summarize_on_time_rate(db_session, order_figures.select_on_time_rows(scope)),
        late_orders=sum_figure_rows(db_session, order_figures.select_late_order_rows(scope)),
        stock_value=sum_figure_rows(db_session, stock_figures.select_stock_value_rows(scope)),
        idle_stock=sum_figure_rows(db_session, stock_figures.select_idle_stock_rows(scope)),
    )


def get_overview(db_session: Session, scopes: Sequence[ReportScope]) -> OverviewResponse:
    return OverviewResponse(
        date_from=scopes[0].date_from,
        date_to=scopes[0].date_to,
        currencies=[_create_currency_overview(db_session, scope) for scope in scopes],
    )
