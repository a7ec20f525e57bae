"""The rows behind savings, approval time, the on-time rate and late orders. Labels are FigureRow fields."""

from datetime import date

from sqlalchemy import ColumnElement, Date, Double, Subquery, Text, case, exists, func, literal, select

from partrun.catalog.models import Supplier
from partrun.core.models import get_current_time
from partrun.orders.enums import RECEIVABLE_STATUSES, OrderStatus
from partrun.orders.models import Order, OrderLine
from partrun.orders.receipt_models import Receipt, ReceiptLine
from partrun.organization.models import BusinessUnit, Store, User
from partrun.reports.overview_scope import ReportScope, Timestamp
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


def _convert_to_order_date(timestamp: Timestamp) -> ColumnElement[date]:
    """Convert to the time zone of the order's due dates. The query must join Order.business_unit."""
    return func.timezone(BusinessUnit.time_zone, timestamp).cast(Date)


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
    """Select the supplier lines that were received in full, or were outstanding after their due date.

    A line whose remainder was closed is late until its closing date.
    """
    last_received_at = (
        select(func.max(Receipt.created_at))
        .join_from(ReceiptLine, Receipt)
        .where(ReceiptLine.order_line_id == OrderLine.id, ReceiptLine.reversed_at.is_(None))
        .scalar_subquery()
    )
    is_received = OrderLine.qty_delivered == OrderLine.qty
    due_date = func.coalesce(OrderLine.promised_date, OrderLine.expected_date)
    received_date = case((is_received, _convert_to_order_date(last_received_at)))
    last_outstanding_date = _convert_to_order_date(
        case((OrderLine.qty_outstanding > 0, get_current_time()), else_=OrderLine.closed_at)
    )
    is_order_on_time = (Order.status == OrderStatus.DELIVERED) & (
        _convert_to_order_date(Order.delivered_at) <= due_date
    )
    has_receipt_by_due_date = exists().where(
        Receipt.order_id == Order.id, _convert_to_order_date(Receipt.created_at) <= due_date
    )
    # The two conditions on the order decide most lines without a lookup of the line's own receipts.
    is_on_time = is_order_on_time | (is_received & has_receipt_by_due_date & (received_date <= due_date))
    end_date = func.coalesce(received_date, last_outstanding_date)
    days_late = case((is_order_on_time, 0), else_=func.greatest(end_date - due_date, 0))
    return (
        select(
            *LINE_COLUMNS,
            OrderLine.supplier_id,
            Supplier.name.label("supplier_name"),
            due_date.label("due_date"),
            received_date.label("received_date"),
            is_on_time.label("is_on_time"),
            days_late.label("days_late"),
        )
        .join_from(Order, OrderLine)
        .join(OrderLine.supplier)
        .join(Order.business_unit)
        .outerjoin(Order.delivery_store)
        .where(
            Order.delivery_store_id.in_(scope.store_ids),
            scope.is_in_period(Order.approved_at),
            due_date.is_not(None),
            is_received | (due_date < last_outstanding_date),
        )
        .subquery()
    )


def select_late_order_rows(scope: ReportScope) -> Subquery:
    """Select the orders for which Order.is_late holds. amount is the outstanding value of the late lines."""
    today = _convert_to_order_date(literal(get_current_time()))
    due_date = func.min(OrderLine.expected_date)
    return (
        select(
            Order.id.cast(Text).label("id"),
            *ORDER_COLUMNS,
            User.full_name.label("requester_name"),
            func.string_agg(Supplier.name.distinct(), ", ").label("supplier_name"),
            due_date.label("due_date"),
            (today - due_date).label("days_late"),
            func.sum(OrderLine.qty_outstanding * OrderLine.po_unit_price).label("amount"),
        )
        .join_from(Order, OrderLine)
        .join(Order.requester)
        .join(Order.business_unit)
        .join(Order.delivery_store)
        .outerjoin(OrderLine.supplier)
        .where(
            Order.delivery_store_id.in_(scope.store_ids),
            Order.status.in_(RECEIVABLE_STATUSES),
            OrderLine.qty_outstanding > 0,
            OrderLine.expected_date < today,
        )
        .group_by(Order.id, Store.id, User.id, BusinessUnit.id)
        .subquery()
    )
