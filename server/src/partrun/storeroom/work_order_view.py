"""A work order's parts across orders and stock, within a user's scope."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.orm import Session, contains_eager

from partrun.catalog.items import ITEM_SUMMARY_COLUMNS
from partrun.catalog.models import Item
from partrun.catalog.schemas import ItemSummary
from partrun.core.money import round_total
from partrun.orders.costs import WorkOrderKey, select_charges
from partrun.orders.enums import OrderStatus
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import LINE_DETAILS_OPTIONS, is_visible_order
from partrun.organization.business_units import get_visible_business_unit
from partrun.organization.models import User
from partrun.stock.models import IS_EFFECTIVE_MOVEMENT, StockMovement
from partrun.storeroom.history import IS_FLAGGED_ISSUE
from partrun.storeroom.returns import IS_ORDER_FOR_WORK_ORDER, IS_WORK_ORDER_MOVEMENT, list_returnable_items
from partrun.storeroom.work_order_schemas import WorkOrderLine, WorkOrderResponse, WorkOrderStockItem

WITHDRAWN_STATUSES = (OrderStatus.REJECTED, OrderStatus.CANCELLED)

# The statements are built once. They take the fields of a WorkOrderKey as parameters.
ORDER_LINE_QUERY = (
    select(OrderLine)
    .join(OrderLine.order)
    .where(IS_ORDER_FOR_WORK_ORDER)
    .order_by(Order.created_at.desc(), Order.id, OrderLine.ref_line_no)
    .options(contains_eager(OrderLine.order), *LINE_DETAILS_OPTIONS)
)
STOCK_ITEM_QUERY = (
    select(
        *ITEM_SUMMARY_COLUMNS,
        func.sum(func.greatest(-StockMovement.qty_delta, 0)).label("issued_qty"),
        func.sum(func.greatest(StockMovement.qty_delta, 0)).label("returned_qty"),
        func.sum(-StockMovement.qty_delta * StockMovement.unit_cost).label("cost"),
        (func.count().filter(IS_FLAGGED_ISSUE) > 0).label("is_flagged"),
    )
    .join_from(Item, StockMovement)
    .where(IS_WORK_ORDER_MOVEMENT, StockMovement.order_line_id.is_(None), IS_EFFECTIVE_MOVEMENT)
    .group_by(Item.id)
    .order_by(Item.name, Item.id)
)
_charges = select_charges()
COST_QUERY = select(func.sum(_charges.c.amount)).where(
    _charges.c.business_unit_id == bindparam("business_unit_id"),
    _charges.c.work_order_no == bindparam("work_order_no"),
    _charges.c.order_id.is_(None)
    | (_charges.c.order_id == any_(bindparam("visible_order_ids", type_=ARRAY(Uuid)))),
)
ISSUE_DESCRIPTION_QUERY = (
    select(StockMovement.work_order_description)
    .where(IS_WORK_ORDER_MOVEMENT, StockMovement.work_order_description.is_not(None))
    .order_by(StockMovement.created_at.desc())
    .limit(1)
)


def _list_order_lines(db_session: Session, key: WorkOrderKey, user: User) -> list[OrderLine]:
    lines = db_session.scalars(ORDER_LINE_QUERY.where(is_visible_order(user)), key._asdict())
    return [line for line in lines if line.status not in WITHDRAWN_STATUSES]


def _list_stock_items(db_session: Session, key: WorkOrderKey) -> list[WorkOrderStockItem]:
    rows = db_session.execute(STOCK_ITEM_QUERY, key._asdict())
    return [WorkOrderStockItem.from_row(row, item=ItemSummary.from_row(row)) for row in rows]


def _get_visible_cost(db_session: Session, key: WorkOrderKey, visible_order_ids: set[UUID]) -> Decimal:
    cost = db_session.scalar(COST_QUERY, key._asdict() | {"visible_order_ids": list(visible_order_ids)})
    return round_total(cost or Decimal(0))


def get_work_order(
    db_session: Session, *, work_order_no: str, business_unit_id: UUID, user: User
) -> WorkOrderResponse:
    business_unit = get_visible_business_unit(db_session, business_unit_id=business_unit_id, user=user)
    key = WorkOrderKey(business_unit.id, work_order_no)
    lines = _list_order_lines(db_session, key, user)
    visible_order_ids = {line.order_id for line in lines}
    stock_items = _list_stock_items(db_session, key)
    outstanding_line_count = sum(line.qty_outstanding > 0 for line in lines)
    issued_item_count = sum(entry.issued_qty > entry.returned_qty for entry in stock_items)
    description = next(filter(None, (line.order.work_order_description for line in lines)), None)
    return WorkOrderResponse(
        work_order_no=key.work_order_no,
        description=description or db_session.scalar(ISSUE_DESCRIPTION_QUERY, key._asdict()),
        cost=_get_visible_cost(db_session, key, visible_order_ids),
        currency=business_unit.currency,
        received_part_count=len(lines) - outstanding_line_count + issued_item_count,
        outstanding_part_count=outstanding_line_count,
        late_part_count=sum(line.is_late for line in lines),
        order_lines=[WorkOrderLine.from_row(line) for line in lines],
        stock_items=stock_items,
        returnable_items=list_returnable_items(db_session, key, visible_order_ids),
    )
