"""Runs an order through the real use cases, with the clock set to the time of each step."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import time_machine

from dev.seed.context import SeedContext
from partrun.orders.approval import approve_order, mark_order_as_ordered, reject_order
from partrun.orders.cancellation import cancel_order
from partrun.orders.enums import OrderStatus
from partrun.orders.models import Order
from partrun.orders.receiving import receive_order
from partrun.orders.schemas import OrderRequest, ReceiptLineRequest, ReceiptRequest
from partrun.orders.submission import submit_order
from partrun.organization.models import User
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus

REJECT_REASON = "This unit is under warranty. Call the installer first."
# One delivery in six takes longer than most suppliers' lead times.
DELIVERY_DAY_COUNTS = [2, 3, 3, 3, 3, 7]


@dataclass(frozen=True)
class OrderScenario:
    requester: User
    request: OrderRequest
    work_order_description: str | None
    submitted_at: datetime
    final_status: OrderStatus


def _submit_order(context: SeedContext, scenario: OrderScenario) -> Order:
    work_order = None
    if scenario.request.work_order_no:
        work_order = WorkOrderCheck(
            work_order_no=scenario.request.work_order_no,
            status=WorkOrderStatus.OPEN,
            description=scenario.work_order_description,
        )
    return submit_order(context.db_session, scenario.request, user=scenario.requester, work_order=work_order)


def _build_receipt(order: Order, final_status: OrderStatus) -> ReceiptRequest:
    """Receive every line in full, except that a partial delivery lacks half of the last line."""
    lines = [ReceiptLineRequest(order_line_id=line.id, qty=line.qty) for line in order.lines]
    if final_status == OrderStatus.PARTIALLY_DELIVERED:
        lines[-1].qty //= 2
    return ReceiptRequest(lines=lines)


def _advance_order(context: SeedContext, order: Order, final_status: OrderStatus) -> None:
    db_session = context.db_session
    approver = context.get_approver(order.delivery_store)
    if final_status == OrderStatus.CANCELLED:
        cancel_order(db_session, order_id=order.id, user=order.requester)
    elif final_status == OrderStatus.REJECTED:
        reject_order(db_session, order_id=order.id, user=approver, reason=REJECT_REASON)
    elif order.status == OrderStatus.PENDING_APPROVAL:
        approve_order(db_session, order_id=order.id, user=approver)
    elif order.status == OrderStatus.APPROVED:
        mark_order_as_ordered(db_session, order_id=order.id, user=approver)
    else:
        receive_order(
            db_session, _build_receipt(order, final_status), order_id=order.id, user=order.requester
        )


def _choose_step_delay(context: SeedContext, order: Order) -> timedelta:
    if order.status == OrderStatus.ORDERED:
        return timedelta(days=context.random.choice(DELIVERY_DAY_COUNTS))
    return timedelta(minutes=context.random.randint(15, 240))


def replay_order(context: SeedContext, scenario: OrderScenario) -> Order:
    step_time = scenario.submitted_at.astimezone(UTC)
    with time_machine.travel(step_time.timestamp(), tick=False) as clock:
        order = _submit_order(context, scenario)
        while order.status != scenario.final_status:
            # The second bound keeps every step in the past.
            step_time += min(_choose_step_delay(context, order), (context.now - step_time) * 0.9)
            clock.move_to(step_time.timestamp())
            _advance_order(context, order, scenario.final_status)
            context.db_session.flush()
    return order
