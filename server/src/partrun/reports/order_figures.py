"""The rows behind savings, approval time, the on-time rate and late orders. Labels are FigureRow fields."""

from sqlalchemy import Double, Subquery, Text, case, func, literal, select

from partrun.catalog.models import Supplier
from partrun.orders.models import RECEIVABLE_STATUSES, Order, OrderLine, OrderStatus, Receipt, ReceiptLine
from partrun.organization.models import Store, User
from partrun.reports.overview_scope import ReportScope
from partrun.stock.schemas import LineSource

SECONDS_PER_HOUR = 3600

ORDER_COLUMNS = (
    Order.id.label("order_id"),
    Order.ref_order_no,
    Order.work_order_no,
    Order.approved_at.label("occurred_at"),
    Store.name.label("store_name"),
)
LINE_COLUMNS = (OrderLine.id.cast(Text).label("id"), OrderLine.item_id, OrderLine.description, *ORDER_COLUMNS)
UNCLOSED_QTY = OrderLine.qty - OrderLine.qty_closed


def select_savings_rows(scope: ReportScope) -> Subquery:
    saving = (OrderLine.replaced_unit_price - OrderLine.po_unit_price) * UNCLOSED_QTY
    return (
        select(*LINE_COLUMNS, UNCLOSED_QTY.label("qty"), saving.label("amount"))
        .join_from(Order, OrderLine)
        .outerjoin(Order.delivery_store)
        .where(
            Order.delivery_store_id.in_(scope.store_ids),
            scope.is_in_period(Order.approved_at),
            OrderLine.source == LineSource.INVENTORY,
            OrderLine.replaced_unit_price.is_not(None),
            OrderLine.qty != OrderLine.qty_closed,
        )
        .subquery()
    )


def select_approval_time_rows(scope: ReportScope) -> Subquery:
    """The inner join with the approver excludes the orders that were approved automatically."""
    approval_seconds = func.date_part("epoch", Order.approved_at - Order.created_at, type_=Double)
    return (
        select(
            Order.id.cast(Text).label("id"),
            *ORDER_COLUMNS,
            User.full_name.label("approver_name"),
            (approval_seconds / SECONDS_PER_HOUR).label("approval_hours"),
        )
        .join(Order.approver)
        .outerjoin(Order.delivery_store)
        .where(Order.delivery_store_id.in_(scope.store_ids), scope.is_in_period(Order.approved_at))
        .subquery()
    )


def select_on_time_rows(scope: ReportScope) -> Subquery:
    """Select the supplier lines that are complete or overdue. A line with days_late=0 was on time."""
    last_received_at = (
        select(func.max(Receipt.created_at))
        .join_from(ReceiptLine, Receipt)
        .where(ReceiptLine.order_line_id == OrderLine.id, ReceiptLine.reversed_at.is_(None))
        .scalar_subquery()
    )
    today = scope.get_today()
    is_complete = OrderLine.qty_outstanding <= 0
    due_date = func.coalesce(OrderLine.promised_date, OrderLine.expected_date)
    received_date = case((is_complete, scope.convert_to_local_date(last_received_at)))
    # The lines of an order that was delivered in time need no lookup of their receipts.
    is_order_on_time = (Order.status == OrderStatus.DELIVERED) & (
        scope.convert_to_local_date(Order.delivered_at) <= due_date
    )
    days_late = case(
        (is_order_on_time, 0), else_=func.greatest(func.coalesce(received_date, today) - due_date, 0)
    )
    return (
        select(
            *LINE_COLUMNS,
            OrderLine.supplier_id,
            Supplier.name.label("supplier_name"),
            due_date.label("due_date"),
            received_date.label("received_date"),
            days_late.label("days_late"),
        )
        .join_from(Order, OrderLine)
        .join(OrderLine.supplier)
        .outerjoin(Order.delivery_store)
        .where(
            Order.delivery_store_id.in_(scope.store_ids),
            scope.is_in_period(Order.approved_at),
            OrderLine.qty != OrderLine.qty_closed,
            due_date.is_not(None),
            is_complete | (due_date < today),
        )
        .subquery()
    )


def select_late_order_rows(scope: ReportScope) -> Subquery:
    """Select the orders for which Order.is_late holds. amount is the outstanding value of the late lines."""
    today = scope.get_today()
    due_date = func.min(OrderLine.expected_date)
    return (
        select(
            Order.id.cast(Text).label("id"),
            *ORDER_COLUMNS,
            User.full_name.label("requester_name"),
            func.string_agg(Supplier.name.distinct(), ", ").label("supplier_name"),
            due_date.label("due_date"),
            (literal(today) - due_date).label("days_late"),
            func.sum(OrderLine.qty_outstanding * OrderLine.po_unit_price).label("amount"),
        )
        .join_from(Order, OrderLine)
        .join(Order.requester)
        .join(Order.delivery_store)
        .outerjoin(OrderLine.supplier)
        .where(
            Order.delivery_store_id.in_(scope.store_ids),
            Order.status.in_(RECEIVABLE_STATUSES),
            OrderLine.qty_outstanding > 0,
            OrderLine.expected_date < today,
        )
        .group_by(Order.id, Store.id, User.id)
        .subquery()
    )
