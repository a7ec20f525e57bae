"""Pending orders with the context that an approver needs for a decision."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, bindparam, select
from sqlalchemy.orm import Bundle, Session, load_only

from partrun.catalog.models import Supplier
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.orders.approval_schemas import PendingOrder, PendingOrderLine
from partrun.orders.costs import WorkOrderKey, get_work_order_costs
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import IS_PENDING_ORDER, is_visible_order
from partrun.orders.stock_hints import get_stock_hints
from partrun.organization.approvers import has_other_approver
from partrun.organization.models import Store, User

# Both statements select columns, because ORM objects for a page of orders cost more than its queries.
PENDING_ORDER_QUERY: Select[Any] = (
    select(
        Bundle(
            "order",
            Order.id,
            Order.ref_order_no,
            Order.business_unit_id,
            Order.work_order_no,
            Order.work_order_description,
            Order.needed_by,
            Order.urgent,
            Order.note,
            Order.total,
            Order.currency,
            Order.created_at,
            Bundle("requester", User.id, User.full_name),
            Bundle("delivery_store", Store.id, Store.name),
        )
    )
    .join(Order.requester)
    .join(Order.delivery_store)
)
PENDING_LINE_QUERY = (
    select(
        OrderLine.id,
        OrderLine.order_id,
        OrderLine.description,
        OrderLine.unit_of_measure,
        OrderLine.pack_size,
        OrderLine.qty,
        OrderLine.po_unit_price,
        OrderLine.line_total,
        OrderLine.quoted_at,
        Supplier,
    )
    .outerjoin(OrderLine.supplier)
    .options(load_only(Supplier.name, raiseload=True))
    .where(OrderLine.order_id == any_(bindparam("order_ids", type_=ARRAY(Uuid))))
    .order_by(OrderLine.ref_line_no)
)


def is_awaiting_decision(db_session: Session, approver: User) -> ColumnElement[bool]:
    """Among the orders that `approver` sees, match those that they may approve."""
    if has_other_approver(db_session, approver):
        return IS_PENDING_ORDER & (Order.user_id != approver.id)
    return IS_PENDING_ORDER


def _get_order_lines(db_session: Session, order_ids: Sequence[UUID]) -> dict[UUID, list[PendingOrderLine]]:
    lines_by_order_id = defaultdict(list)
    for row in db_session.execute(PENDING_LINE_QUERY, {"order_ids": order_ids}):
        lines_by_order_id[row.order_id].append(PendingOrderLine.from_row(row, supplier=row.Supplier))
    return lines_by_order_id


def list_pending_orders(db_session: Session, *, user: User, page: PageRequest) -> Page[PendingOrder]:
    statement = PENDING_ORDER_QUERY.where(is_visible_order(user), is_awaiting_decision(db_session, user))
    order_page = paginate_rows(db_session, statement, sort_columns=[Order.created_at, Order.id], page=page)
    order_ids = [order.id for order in order_page.items]
    work_order_keys = {
        order.id: WorkOrderKey(order.business_unit_id, order.work_order_no)
        for order in order_page.items
        if order.work_order_no
    }
    costs = get_work_order_costs(db_session, work_order_keys.values())
    lines = _get_order_lines(db_session, order_ids)
    stock_hints = get_stock_hints(db_session, order_ids)
    pending_orders = [
        PendingOrder.from_row(
            order,
            work_order_spend=costs[work_order_keys[order.id]] if order.work_order_no else None,
            line_count=len(lines[order.id]),
            lines=lines[order.id],
            stock_hints=stock_hints[order.id],
        )
        for order in order_page.items
    ]
    return Page[PendingOrder](items=pending_orders, next_cursor=order_page.next_cursor)
