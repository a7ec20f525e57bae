"""A work order's parts across orders and stock, within a user's scope."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, contains_eager

from partrun.catalog.models import Item
from partrun.core.money import round_total
from partrun.orders.costs import WorkOrderKey, select_charges
from partrun.orders.enums import OrderStatus
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import LINE_DETAILS_OPTIONS, is_visible_order
from partrun.organization.business_units import get_visible_business_unit
from partrun.organization.models import User
from partrun.stock.models import IS_EFFECTIVE_MOVEMENT, StockMovement
from partrun.storeroom.history import IS_FLAGGED_ISSUE
from partrun.storeroom.returns import is_order_for_work_order, is_work_order_movement, list_returnable_items
from partrun.storeroom.work_order_schemas import WorkOrderLine, WorkOrderResponse, WorkOrderStockItem

WITHDRAWN_STATUSES = (OrderStatus.REJECTED, OrderStatus.CANCELLED)


def _list_order_lines(db_session: Session, key: WorkOrderKey, user: User) -> list[OrderLine]:
    lines = db_session.scalars(
        select(OrderLine)
        .join(OrderLine.order)
        .where(is_order_for_work_order(key), is_visible_order(user))
        .order_by(Order.created_at.desc(), Order.id, OrderLine.ref_line_no)
        .options(contains_eager(OrderLine.order), *LINE_DETAILS_OPTIONS)
    )
    return [line for line in lines if line.status not in WITHDRAWN_STATUSES]


def _list_stock_items(db_session: Session, key: WorkOrderKey) -> list[WorkOrderStockItem]:
    rows = db_session.execute(
        select(
            Item,
            func.sum(func.greatest(-StockMovement.qty_delta, 0)),
            func.sum(func.greatest(StockMovement.qty_delta, 0)),
            func.sum(-StockMovement.qty_delta * StockMovement.unit_cost),
            func.count().filter(IS_FLAGGED_ISSUE) > 0,
        )
        .join(StockMovement, StockMovement.item_id == Item.id)
        .where(is_work_order_movement(key), StockMovement.order_line_id.is_(None), IS_EFFECTIVE_MOVEMENT)
        .group_by(Item.id)
        .order_by(Item.name, Item.id)
    )
    return [
        WorkOrderStockItem(
            item=item, issued_qty=issued_qty, returned_qty=returned_qty, cost=cost, is_flagged=is_flagged
        )
        for item, issued_qty, returned_qty, cost, is_flagged in rows
    ]


def _get_visible_cost(db_session: Session, key: WorkOrderKey, visible_order_ids: set[UUID]) -> Decimal:
    charges = select_charges()
    cost = db_session.scalar(
        select(func.sum(charges.c.amount)).where(
            charges.c.business_unit_id == key.business_unit_id,
            charges.c.work_order_no == key.work_order_no,
            charges.c.order_id.is_(None) | charges.c.order_id.in_(visible_order_ids),
        )
    )
    return round_total(cost or Decimal(0))


def _get_issue_description(db_session: Session, key: WorkOrderKey) -> str | None:
    return db_session.scalar(
        select(StockMovement.work_order_description)
        .where(is_work_order_movement(key), StockMovement.work_order_description.is_not(None))
        .order_by(StockMovement.created_at.desc())
        .limit(1)
    )


def get_work_order(
    db_session: Session, *, work_order_no: str, business_unit_id: UUID, user: User
) -> WorkOrderResponse:
    business_unit = get_visible_business_unit(db_session, business_unit_id=business_unit_id, user=user)
    key = WorkOrderKey(business_unit.id, work_order_no)
    lines = _list_order_lines(db_session, key, user)
    stock_items = _list_stock_items(db_session, key)
    outstanding_line_count = sum(line.qty_outstanding > 0 for line in lines)
    issued_item_count = sum(entry.issued_qty > entry.returned_qty for entry in stock_items)
    description = next(filter(None, (line.order.work_order_description for line in lines)), None)
    return WorkOrderResponse(
        work_order_no=key.work_order_no,
        description=description or _get_issue_description(db_session, key),
        cost=_get_visible_cost(db_session, key, {line.order_id for line in lines}),
        currency=business_unit.currency,
        received_part_count=len(lines) - outstanding_line_count + issued_item_count,
        outstanding_part_count=outstanding_line_count,
        late_part_count=sum(line.is_late for line in lines),
        order_lines=[WorkOrderLine.from_row(line) for line in lines],
        stock_items=stock_items,
        returnable_items=list_returnable_items(db_session, key, user),
    )
