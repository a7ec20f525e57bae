"""Shortcuts derived from a user's latest orders."""

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.orders.enums import OrderKind
from partrun.orders.models import Order, OrderLine
from partrun.orders.schemas import RecentWorkOrder
from partrun.organization.models import User

SCANNED_ORDER_COUNT = 30
RECENT_ITEM_COUNT = 8
RECENT_WORK_ORDER_COUNT = 5


def _select_latest_orders(user: User) -> Subquery:
    return (
        select(Order.id, Order.created_at, Order.work_order_no, Order.work_order_description)
        .where(Order.user_id == user.id, Order.kind == OrderKind.WORK_ORDER)
        .order_by(Order.created_at.desc())
        .limit(SCANNED_ORDER_COUNT)
        .subquery()
    )


def list_recent_items(db_session: Session, user: User) -> list[Item]:
    latest_orders = _select_latest_orders(user)
    statement = (
        select(Item)
        .join(OrderLine, OrderLine.item_id == Item.id)
        .join(latest_orders, latest_orders.c.id == OrderLine.order_id)
        .where(~Item.archived, Item.currency == user.business_unit.currency)
        .group_by(Item.id)
        .order_by(func.max(latest_orders.c.created_at).desc(), Item.name)
        .limit(RECENT_ITEM_COUNT)
    )
    return list(db_session.scalars(statement))


def list_recent_work_orders(db_session: Session, user: User) -> list[RecentWorkOrder]:
    latest_orders = _select_latest_orders(user)
    statement = (
        select(
            latest_orders.c.work_order_no,
            func.max(latest_orders.c.work_order_description).label("description"),
        )
        .group_by(latest_orders.c.work_order_no)
        .order_by(func.max(latest_orders.c.created_at).desc())
        .limit(RECENT_WORK_ORDER_COUNT)
    )
    return [RecentWorkOrder.model_validate(row) for row in db_session.execute(statement)]
