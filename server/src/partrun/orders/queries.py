"""Read access to orders within a user's scope."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, time, timedelta, timezone
from uuid import UUID

from sqlalchemy import ColumnElement, Date, bindparam, func, select, true
from sqlalchemy.orm import Session, joinedload, selectinload

from partrun.core.errors import NotFoundError
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.orders.enums import OPEN_STATUSES, OrderStatus
from partrun.orders.models import Order, OrderEvent, OrderLine
from partrun.orders.schemas import OrderFilters
from partrun.orders.supplier_models import PurchaseOrder
from partrun.organization.models import BusinessUnit, Role, User
from partrun.organization.scope import is_in_scope

ORDER_SUMMARY_QUERY = select(Order).options(
    joinedload(Order.requester).load_only(User.full_name, raiseload=True),
    joinedload(Order.business_unit).load_only(BusinessUnit.time_zone, raiseload=True),
    selectinload(Order.lines).load_only(
        OrderLine.order_id,
        OrderLine.description,
        OrderLine.qty,
        OrderLine.qty_delivered,
        OrderLine.qty_closed,
        OrderLine.expected_date,
        raiseload=True,
    ),
)
LINE_DETAILS_OPTIONS = (
    joinedload(OrderLine.item),
    joinedload(OrderLine.source_store),
    joinedload(OrderLine.supplier),
    joinedload(OrderLine.punchout_line),
    selectinload(OrderLine.shipments),
)
ORDER_DETAILS_QUERY = select(Order).options(
    joinedload(Order.requester),
    joinedload(Order.approver),
    joinedload(Order.business_unit),
    joinedload(Order.delivery_store),
    selectinload(Order.lines).options(*LINE_DETAILS_OPTIONS),
    selectinload(Order.events).joinedload(OrderEvent.actor),
    selectinload(Order.purchase_orders).joinedload(PurchaseOrder.supplier),
)

# The statuses are written into the statement, so that its prepared plan can use their partial indexes.
IS_OPEN_ORDER = Order.status.in_(bindparam(None, OPEN_STATUSES, literal_execute=True))
IS_PENDING_ORDER = Order.status == bindparam(None, OrderStatus.PENDING_APPROVAL, literal_execute=True)

# The submission date in the order's own business unit, which is the date in ref_order_no.
ORDER_LOCAL_DATE = (
    select(func.timezone(BusinessUnit.time_zone, Order.created_at).cast(Date))
    .where(BusinessUnit.id == Order.business_unit_id)
    .correlate(Order)
    .scalar_subquery()
)
# A local date starts and ends within these offsets, which gives a date filter an index range.
EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))
LATEST_TIME_ZONE = timezone(timedelta(hours=-12))


def is_visible_order(user: User) -> ColumnElement[bool]:
    if user.can_approve:
        return is_in_scope(Order.business_unit_id, user)
    return Order.user_id == user.id


def is_submitted_between(date_from: date | None, date_to: date | None) -> ColumnElement[bool]:
    """Match ORDER_LOCAL_DATE against inclusive, optional bounds."""
    condition: ColumnElement[bool] = true()
    if date_from:
        earliest_start = datetime.combine(date_from, time.min, EARLIEST_TIME_ZONE)
        condition &= (earliest_start <= Order.created_at) & (date_from <= ORDER_LOCAL_DATE)
    if date_to:
        latest_end = datetime.combine(date_to, time.max, LATEST_TIME_ZONE)
        condition &= (latest_end >= Order.created_at) & (date_to >= ORDER_LOCAL_DATE)
    return condition


def get_visible_order(db_session: Session, *, order_id: UUID, user: User) -> Order:
    order = db_session.scalar(ORDER_DETAILS_QUERY.where(Order.id == order_id, is_visible_order(user)))
    if order is None:
        raise NotFoundError(f"order_id={order_id} not found")
    return order


def list_visible_order_lines(db_session: Session, *, order_id: UUID, user: User) -> Sequence[OrderLine]:
    lines = db_session.scalars(
        select(OrderLine)
        .join(OrderLine.order)
        .where(Order.id == order_id, is_visible_order(user))
        .order_by(OrderLine.ref_line_no)
    ).all()
    # Every order has a line.
    if not lines:
        raise NotFoundError(f"order_id={order_id} not found")
    return lines


def lock_visible_orders(db_session: Session, *, order_ids: Collection[UUID], user: User) -> dict[UUID, Order]:
    """Lock the orders, then load them, so that joined rows reflect the previous lock holder's commit."""
    # Lock rows in id order to prevent deadlocks.
    locked_ids = db_session.scalars(
        select(Order.id)
        .where(Order.id.in_(order_ids), is_visible_order(user))
        .order_by(Order.id)
        .with_for_update(key_share=True)
    ).all()
    return {
        order.id: order for order in db_session.scalars(ORDER_DETAILS_QUERY.where(Order.id.in_(locked_ids)))
    }


def lock_visible_order(db_session: Session, *, order_id: UUID, user: User) -> Order:
    order = lock_visible_orders(db_session, order_ids=[order_id], user=user).get(order_id)
    if order is None:
        raise NotFoundError(f"order_id={order_id} not found")
    return order


def count_orders(db_session: Session, *conditions: ColumnElement[bool]) -> int:
    return db_session.scalars(select(func.count()).select_from(Order).where(*conditions)).one()


def count_visible_orders(db_session: Session, user: User, condition: ColumnElement[bool]) -> int:
    if user.role != Role.ADMIN:
        return count_orders(db_session, is_visible_order(user), condition)
    # A subquery counts one index range per business unit, where a join would also hash every order.
    order_count = select(func.count()).where(Order.business_unit_id == BusinessUnit.id, condition)
    statement = select(func.sum(order_count.scalar_subquery())).where(is_in_scope(BusinessUnit.id, user))
    return int(db_session.scalars(statement).one())


def list_orders(
    db_session: Session, *, user: User, filters: OrderFilters, page: PageRequest
) -> RowPage[Order]:
    statement = ORDER_SUMMARY_QUERY.where(is_visible_order(user))
    if number := filters.q.upper():
        statement = statement.where(
            Order.ref_order_no.contains(number, autoescape=True)
            | Order.work_order_no.contains(number, autoescape=True)
        )
    if filters.status:
        statement = statement.where(Order.status.in_(filters.status))
    statement = statement.where(is_submitted_between(filters.date_from, filters.date_to))
    return paginate_rows(
        db_session, statement, sort_columns=[Order.created_at, Order.id], page=page, descending=True
    )
