"""Spend: the work order charges of a period, and their sums by month, category, supplier and work order."""

from datetime import datetime
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    SQLColumnExpression,
    Subquery,
    Text,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Bundle, Session

from partrun.catalog.models import Item, Supplier
from partrun.core.money import round_total
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.orders.costs import select_charges
from partrun.orders.models import Order
from partrun.organization.models import Store
from partrun.reports.overview_schemas import SpendBreakdown, SpendDimension, SpendGroup, SpendSummary
from partrun.reports.overview_scope import ReportScope

TOP_GROUP_COUNT = 5
MONTH_KEY_FORMAT = "%Y-%m"

ValueT = TypeVar("ValueT")


def _select_item_value(
    column: SQLColumnExpression[ValueT], item_id: ColumnElement[UUID]
) -> ColumnElement[ValueT]:
    """Look an item's column up. For a join, PostgreSQL hashes the whole catalog, which can take seconds."""
    return select(column).where(Item.id == item_id).correlate_except(Item).scalar_subquery()


def select_spend_rows(scope: ReportScope) -> Subquery:
    charges = select_charges()
    item_id = charges.c.item_id
    # A part that came from stock is attributed to the supplier from which the item is bought.
    supplier_id = func.coalesce(charges.c.supplier_id, _select_item_value(Item.supplier_id, item_id))
    return (
        select(
            charges.c.id.cast(Text).label("id"),
            charges.c.charged_at.label("occurred_at"),
            charges.c.order_id,
            Order.ref_order_no,
            charges.c.work_order_no,
            Store.name.label("store_name"),
            item_id,
            _select_item_value(Item.sku, item_id).label("sku"),
            func.coalesce(charges.c.description, _select_item_value(Item.name, item_id)).label("description"),
            _select_item_value(Item.category, item_id).label("category"),
            supplier_id.label("supplier_id"),
            Supplier.name.label("supplier_name"),
            charges.c.qty,
            charges.c.amount,
        )
        .select_from(charges)
        # PostgreSQL skips an outer join whose columns the enclosing query does not use.
        .outerjoin(Order, Order.id == charges.c.order_id)
        .outerjoin(Store, Store.id == charges.c.store_id)
        .outerjoin(Supplier, Supplier.id == supplier_id)
        .where(charges.c.store_id.in_(scope.store_ids), scope.is_in_period(charges.c.charged_at))
        .subquery()
    )


def get_group_key(column: ColumnElement[ValueT]) -> ColumnElement[str]:
    return func.coalesce(column.cast(Text), "")


def _get_month_key(timestamp: ColumnElement[datetime], scope: ReportScope) -> ColumnElement[str]:
    """Look the month up by its start, which is faster than a time zone conversion for every row."""
    months = scope.list_months()
    month_starts = array([scope.business_unit.get_day_start(month) for month in months])
    month_keys = array([month.strftime(MONTH_KEY_FORMAT) for month in months])
    return month_keys[func.width_bucket(timestamp, month_starts)]


def _select_item_totals(rows: FromClause) -> Subquery:
    """Sum by item, so that a category is looked up once per item instead of once per charge."""
    category = _select_item_value(Item.category, rows.c.item_id)
    return (
        select(category.label("category"), func.sum(rows.c.amount).label("amount"))
        .group_by(rows.c.item_id)
        .subquery()
    )


def _select_groups(rows: FromClause, dimension: SpendDimension, scope: ReportScope) -> Subquery:
    match dimension:
        case SpendDimension.MONTH:
            key = name = _get_month_key(rows.c.occurred_at, scope)
        case SpendDimension.CATEGORY:
            rows = _select_item_totals(rows)
            key = name = rows.c.category
        case SpendDimension.SUPPLIER:
            key, name = rows.c.supplier_id, rows.c.supplier_name
        case SpendDimension.WORK_ORDER:
            key = name = rows.c.work_order_no
    return (
        select(
            get_group_key(key).label("key"),
            func.coalesce(name, "").label("name"),
            func.round(func.sum(rows.c.amount), 2, type_=rows.c.amount.type).label("amount"),
            func.sum(rows.c.amount).label("exact_amount"),
        )
        .group_by(key, name)
        .subquery()
    )


def list_spend_groups(
    db_session: Session, scope: ReportScope, *, dimension: SpendDimension, page: PageRequest
) -> Page[SpendGroup]:
    groups = _select_groups(select_spend_rows(scope), dimension, scope)
    group_page = paginate_rows(
        db_session,
        select(Bundle[object]("spend_group", *groups.c)),
        sort_columns=[groups.c.amount, groups.c["key"]],
        page=page,
        descending=True,
    )
    return Page[SpendGroup].model_validate(group_page)


def summarize_spend(db_session: Session, scope: ReportScope) -> SpendSummary:
    """Compute every month and the top groups of the other dimensions from one scan of the charges."""
    column_names = ("occurred_at", "item_id", "supplier_id", "supplier_name", "work_order_no", "amount")
    rows = select(*select_spend_rows(scope).c[column_names]).cte()
    statements = []
    for dimension in SpendDimension:
        groups = _select_groups(rows, dimension, scope)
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

    previous_rows = select_spend_rows(scope.get_previous_period())
    previous_total = db_session.scalar(select(func.sum(previous_rows.c.amount)))
    month_keys = [month.strftime(MONTH_KEY_FORMAT) for month in scope.list_months()]
    return SpendSummary(
        total=round_total(total),
        previous_total=round_total(previous_total or Decimal(0)),
        by_month=[
            SpendGroup(key=key, name=key, amount=round_total(month_amounts.get(key, Decimal(0))))
            for key in month_keys
        ],
        by_category=create_breakdown(SpendDimension.CATEGORY),
        by_supplier=create_breakdown(SpendDimension.SUPPLIER),
        by_work_order=create_breakdown(SpendDimension.WORK_ORDER),
    )
