"""Spend: the work order charges of a period."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, SQLColumnExpression, Subquery, Text, func, select

from partrun.catalog.models import Item, Supplier
from partrun.orders.costs import select_charges
from partrun.orders.models import Order
from partrun.organization.models import Store
from partrun.reports.overview_scope import ReportScope

ValueT = TypeVar("ValueT")


def _select_item_value(
    column: SQLColumnExpression[ValueT], item_id: ColumnElement[UUID]
) -> ColumnElement[ValueT]:
    """Look an item's column up. For a join, PostgreSQL hashes the whole catalog, which can take seconds."""
    return select(column).where(Item.id == item_id).correlate_except(Item).scalar_subquery()


def get_supplier_id(
    charges: FromClause, item_supplier_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[UUID]:
    """A part that came from stock is attributed to the supplier from which the item is bought."""
    return func.coalesce(charges.c.supplier_id, item_supplier_id)


def select_period_charges(scope: ReportScope) -> Subquery:
    charges = select_charges()
    return (
        select(charges)
        .where(charges.c.store_id.in_(scope.store_ids), scope.is_in_period(charges.c.charged_at))
        .subquery()
    )


def select_spend_rows(scope: ReportScope) -> Subquery:
    charges = select_period_charges(scope)
    item_id = charges.c.item_id
    supplier_id = get_supplier_id(charges, _select_item_value(Item.supplier_id, item_id))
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
            select(Supplier.name)
            .where(Supplier.id == supplier_id)
            .correlate_except(Supplier)
            .label("supplier_name"),
            charges.c.qty,
            charges.c.amount,
        )
        .select_from(charges)
        # PostgreSQL skips an outer join whose columns the enclosing query does not use.
        .outerjoin(Order, Order.id == charges.c.order_id)
        .outerjoin(Store, Store.id == charges.c.store_id)
        .subquery()
    )


def get_group_key(column: ColumnElement[ValueT]) -> ColumnElement[str]:
    return func.coalesce(column.cast(Text), "")
