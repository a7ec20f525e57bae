"""The sums of spend by month, category, supplier and work order."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import CTE, ColumnElement, Integer, Subquery, func, literal, select, tuple_, union_all
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Bundle, Session

from partrun.catalog.models import Item, Supplier
from partrun.core.money import round_total
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.reports.overview_schemas import SpendBreakdown, SpendDimension, SpendGroup, SpendSummary
from partrun.reports.overview_scope import ReportScope
from partrun.reports.spend import get_group_key, get_supplier_id, select_period_charges

TOP_GROUP_COUNT = 5


def _list_month_keys(scope: ReportScope) -> list[str]:
    return [f"{month:%Y-%m}" for month in scope.list_months()]


def _get_month_number(timestamp: ColumnElement[datetime], scope: ReportScope) -> ColumnElement[int]:
    """Number the period's months from 1. A search of their starts is faster than a time zone conversion."""
    month_starts = array([scope.business_unit.get_day_start(month) for month in scope.list_months()])
    return func.width_bucket(timestamp, month_starts, type_=Integer)


def _select_subtotals(scope: ReportScope) -> CTE:
    """Sum the charges by month, by work order and by part in one scan. A row's other keys are null.

    Items are joined to the sums, so that an item is read once per part instead of once per charge.
    """
    charges = select_period_charges(scope)
    month_number = _get_month_number(charges.c.charged_at, scope).label("month_number")
    part_columns = (charges.c.item_id, charges.c.supplier_id)
    sums = (
        select(
            month_number,
            charges.c.work_order_no,
            *part_columns,
            (func.grouping(*part_columns) == 0).label("is_part"),
            func.sum(charges.c.amount).label("amount"),
        )
        .group_by(func.grouping_sets(month_number, charges.c.work_order_no, tuple_(*part_columns)))
        .subquery()
    )
    return (
        select(
            *sums.c["month_number", "work_order_no", "is_part", "amount"],
            Item.category,
            get_supplier_id(sums, Item.supplier_id).label("supplier_id"),
        )
        .outerjoin_from(sums, Item, Item.id == sums.c.item_id)
        .cte()
    )


def _select_groups(subtotals: CTE, dimension: SpendDimension, scope: ReportScope) -> Subquery:
    key: ColumnElement[str]
    name: ColumnElement[str]
    condition: ColumnElement[bool]
    match dimension:
        case SpendDimension.MONTH:
            key = name = array(_list_month_keys(scope))[subtotals.c.month_number]
            condition = subtotals.c.month_number.is_not(None)
        case SpendDimension.WORK_ORDER:
            key = name = subtotals.c.work_order_no
            condition = subtotals.c.work_order_no.is_not(None)
        case SpendDimension.CATEGORY:
            key = name = subtotals.c.category
            condition = subtotals.c.is_part
        case SpendDimension.SUPPLIER:
            key = subtotals.c.supplier_id
            name = select(Supplier.name).where(Supplier.id == key).scalar_subquery()
            condition = subtotals.c.is_part
    amount = func.sum(subtotals.c.amount)
    return (
        select(
            get_group_key(key).label("key"),
            func.coalesce(name, "").label("name"),
            func.round(amount, 2, type_=amount.type).label("amount"),
            amount.label("exact_amount"),
        )
        .where(condition)
        .group_by(key)
        .subquery()
    )


def list_spend_groups(
    db_session: Session, scope: ReportScope, *, dimension: SpendDimension, page: PageRequest
) -> Page[SpendGroup]:
    groups = _select_groups(_select_subtotals(scope), dimension, scope)
    group_page = paginate_rows(
        db_session,
        select(Bundle[object]("spend_group", *groups.c)),
        sort_columns=[groups.c.amount, groups.c["key"]],
        page=page,
        descending=True,
    )
    return Page[SpendGroup].model_validate(group_page)


def _sum_spend(db_session: Session, scope: ReportScope) -> Decimal:
    charges = select_period_charges(scope)
    return round_total(db_session.scalar(select(func.sum(charges.c.amount))) or Decimal(0))


def summarize_spend(db_session: Session, scope: ReportScope) -> SpendSummary:
    """Compute every month, and the top groups of the other dimensions."""
    subtotals = _select_subtotals(scope)
    statements = []
    for dimension in SpendDimension:
        groups = _select_groups(subtotals, dimension, scope)
        statements.append(
            select(literal(dimension.value).label("dimension"), groups)
            .order_by(groups.c.amount.desc(), groups.c["key"].desc())
            .limit(None if dimension == SpendDimension.MONTH else TOP_GROUP_COUNT)
        )
    group_rows = db_session.execute(union_all(*statements)).all()
    month_amounts = {row.key: row.exact_amount for row in group_rows if row.dimension == SpendDimension.MONTH}
    total = sum(month_amounts.values(), Decimal(0))

    def create_breakdown(dimension: SpendDimension) -> SpendBreakdown:
        top_rows = [row for row in group_rows if row.dimension == dimension]
        top_rows.sort(key=lambda row: (row.amount, row.key), reverse=True)
        return SpendBreakdown(
            groups=[SpendGroup.model_validate(row) for row in top_rows],
            other_amount=round_total(total - sum(row.exact_amount for row in top_rows)),
        )

    return SpendSummary(
        total=round_total(total),
        previous_total=_sum_spend(db_session, scope.get_previous_period()),
        by_month=[
            SpendGroup(key=key, name=key, amount=round_total(month_amounts.get(key, Decimal(0))))
            for key in _list_month_keys(scope)
        ],
        by_category=create_breakdown(SpendDimension.CATEGORY),
        by_supplier=create_breakdown(SpendDimension.SUPPLIER),
        by_work_order=create_breakdown(SpendDimension.WORK_ORDER),
    )
