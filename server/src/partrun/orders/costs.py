"""The definition of what a work order is charged, from which its cost and the spend reports derive.

A part is charged once: by its order line when it was ordered for the work order, or by its stock movement
when it was issued without an order. A replenishment order charges nothing.
"""

from collections.abc import Collection
from decimal import Decimal
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Select,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    null,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from partrun.core.money import round_total
from partrun.orders.enums import OrderKind
from partrun.orders.models import Order, OrderLine
from partrun.organization.models import Site, Store
from partrun.stock.models import StockMovement


class WorkOrderKey(NamedTuple):
    """A work order within one business unit, and therefore in one currency."""

    business_unit_id: UUID
    work_order_no: str


@cache
def select_charges() -> Subquery:
    """Select one row per charge. qty counts the item's unit of measure, and a credit is negative."""
    line_qty = OrderLine.qty - OrderLine.qty_closed
    line_charges = (
        select(
            OrderLine.id,
            Order.business_unit_id,
            Order.delivery_store_id.label("store_id"),
            Order.user_id,
            Order.work_order_no,
            Order.approved_at.label("charged_at"),
            OrderLine.item_id,
            (line_qty * OrderLine.pack_size).label("qty"),
            (line_qty * OrderLine.po_unit_price).label("amount"),
            OrderLine.order_id,
            OrderLine.supplier_id,
            OrderLine.description,
        )
        .join_from(OrderLine, Order)
        .where(Order.kind == OrderKind.WORK_ORDER, Order.approved_at.is_not(None), line_qty != 0)
    )
    movement_charges = (
        select(
            StockMovement.id,
            Site.business_unit_id,
            StockMovement.store_id,
            StockMovement.user_id,
            StockMovement.work_order_no,
            StockMovement.occurred_at,
            StockMovement.item_id,
            -StockMovement.qty_delta,
            -StockMovement.qty_delta * StockMovement.unit_cost,
            cast(null(), Uuid),
            cast(null(), Uuid),
            cast(null(), Text),
        )
        .join(StockMovement.store)
        .join(Store.site)
        .where(StockMovement.work_order_no.is_not(None), StockMovement.order_line_id.is_(None))
    )
    return union_all(line_charges, movement_charges).subquery("charges")


@cache
def _select_work_order_costs() -> Select[UUID, str, Decimal]:
    charges = select_charges()
    return (
        select(charges.c.business_unit_id, charges.c.work_order_no, func.sum(charges.c.amount))
        .where(charges.c.work_order_no == any_(bindparam("work_order_numbers", type_=ARRAY(Text))))
        .group_by(charges.c.business_unit_id, charges.c.work_order_no)
    )


def get_work_order_costs(db_session: Session, keys: Collection[WorkOrderKey]) -> dict[WorkOrderKey, Decimal]:
    """Return the cost so far of each of `keys`, in one query."""
    rows = db_session.execute(
        _select_work_order_costs(), {"work_order_numbers": [key.work_order_no for key in keys]}
    )
    costs = {
        WorkOrderKey(business_unit_id, work_order_no): cost for business_unit_id, work_order_no, cost in rows
    }
    return {key: round_total(costs.get(key, Decimal(0))) for key in keys}
