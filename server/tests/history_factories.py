"""Functions that insert past orders, receipts and stock movements directly."""

from decimal import Decimal

from partrun.orders.enums import OrderKind, OrderStatus
from partrun.orders.models import Order, OrderLine
from partrun.orders.receipt_models import Receipt, ReceiptLine
from partrun.stock.models import MovementKind, StockMovement
from partrun.stock.schemas import LineSource
from tests.factories import insert_row, sequence


def build_line(item, *, qty=1, price="10.00", **overrides):
    defaults = {
        "source": LineSource.CATALOG,
        "item_id": item.id,
        "supplier_id": item.supplier_id,
        "description": item.name,
        "unit_of_measure": item.unit_of_measure,
    }
    return OrderLine(qty=qty, po_unit_price=Decimal(price), **defaults | overrides)


def build_stock_line(level, **overrides):
    return build_line(
        level.item, source=LineSource.INVENTORY, source_store_id=level.store_id, supplier_id=None, **overrides
    )


def create_past_order(db_session, user, lines, *, approved_at, store=None, **overrides):
    for ref_line_no, line in enumerate(lines, start=1):
        line.ref_line_no = ref_line_no
    defaults = {
        "ref_order_no": f"PAST-{next(sequence)}",
        "kind": OrderKind.WORK_ORDER,
        "status": OrderStatus.ORDERED,
        "user_id": user.id,
        "business_unit_id": user.business_unit_id,
        "delivery_store_id": (store or user.home_store).id,
        "work_order_no": "WO-1",
        "total": sum(line.line_total for line in lines),
        "currency": user.business_unit.currency,
        "created_at": approved_at,
        "approved_at": approved_at,
    }
    return insert_row(db_session, Order, lines=lines, **defaults | overrides)


def create_past_receipt(db_session, line, *, received_at, qty=None):
    qty = qty or line.qty
    line.qty_delivered += qty
    return insert_row(
        db_session,
        Receipt,
        order_id=line.order_id,
        user_id=line.order.user_id,
        created_at=received_at,
        lines=[ReceiptLine(order_line_id=line.id, qty=qty)],
    )


def create_past_movement(db_session, level, user, *, qty_delta, occurred_at, **overrides):
    defaults = {"kind": MovementKind.ISSUE, "unit_cost": level.unit_cost, "work_order_no": "WO-1"}
    return insert_row(
        db_session,
        StockMovement,
        **level.key._asdict(),
        user_id=user.id,
        qty_delta=qty_delta,
        occurred_at=occurred_at,
        **defaults | overrides,
    )


def create_past_reversal(db_session, level, user, movement):
    return create_past_movement(
        db_session,
        level,
        user,
        kind=MovementKind.REVERSAL,
        qty_delta=-movement.qty_delta,
        occurred_at=movement.occurred_at,
        reversed_movement_id=movement.id,
    )
