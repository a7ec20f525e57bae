"""The inbox entries, emails and live events that follow a change to an order."""

from sqlalchemy.orm import Session

from partrun.notifications import contents
from partrun.notifications.events import Audience, publish_event
from partrun.notifications.inbox import add_inbox_entries
from partrun.notifications.outbox import queue_email, queue_emails
from partrun.notifications.recipients import find_business_unit_approvers
from partrun.notifications.schemas import EventType
from partrun.orders.enums import OrderAction, OrderStatus
from partrun.orders.models import Order, OrderEvent
from partrun.organization.models import APPROVER_ROLES, User


def publish_order_change(db_session: Session, order: Order) -> None:
    audience = Audience(
        user_ids=[order.user_id], business_unit_id=order.business_unit_id, roles=APPROVER_ROLES
    )
    publish_event(db_session, EventType.ORDER, [order.id], audience)


def find_order_approvers(db_session: Session, order: Order) -> list[User]:
    """Use the order's business unit, because its requester can have moved to another one."""
    return find_business_unit_approvers(db_session, order.business_unit, User.id != order.user_id)


def request_approval(db_session: Session, order: Order) -> None:
    content = contents.OrderSubmittedContent(
        order_id=order.id,
        ref_order_no=order.ref_order_no,
        requester_name=order.requester.full_name,
        work_order_no=order.work_order_no,
        first_line_description=order.first_line_description,
        line_count=order.line_count,
        total=order.total,
        currency=order.currency,
        urgent=order.urgent,
    )
    approvers = find_order_approvers(db_session, order)
    add_inbox_entries(db_session, approvers, content)
    queue_emails(db_session, approvers, content)
    publish_order_change(db_session, order)


def _report_decision(db_session: Session, order: Order, event: OrderEvent) -> None:
    if event.actor is None or event.actor.id == order.user_id:
        return
    content: contents.OrderApprovedContent | contents.OrderRejectedContent
    if event.action == OrderAction.APPROVE:
        content = contents.OrderApprovedContent(
            order_id=order.id, ref_order_no=order.ref_order_no, approver_name=event.actor.full_name
        )
    else:
        content = contents.OrderRejectedContent(
            order_id=order.id,
            ref_order_no=order.ref_order_no,
            approver_name=event.actor.full_name,
            reason=event.note or "",
        )
    add_inbox_entries(db_session, [order.requester], content)
    queue_email(db_session, order.requester, content)


def _add_requester_entry(
    db_session: Session, order: Order, event: OrderEvent, content: contents.InboxContent
) -> None:
    """Add `content` to the requester's inbox, unless the requester caused `event`."""
    if event.actor is None or event.actor.id != order.user_id:
        add_inbox_entries(db_session, [order.requester], content)


def _report_partial_delivery(
    db_session: Session, order: Order, event: OrderEvent, previous_status: OrderStatus
) -> None:
    content = contents.OrderPartiallyDeliveredContent(
        order_id=order.id,
        ref_order_no=order.ref_order_no,
        store_name=order.delivery_store.name,
        qty=order.qty,
        qty_delivered=order.qty_delivered,
    )
    _add_requester_entry(db_session, order, event, content)
    if previous_status != OrderStatus.PARTIALLY_DELIVERED and order.requester.notify_partial_email:
        queue_email(db_session, order.requester, content)


def report_transition(db_session: Session, order: Order, *, previous_status: OrderStatus) -> None:
    """Publish the order's latest event, and tell the requester of a decision or delivery."""
    publish_order_change(db_session, order)
    if not order.requester.active:
        return

    event = order.events[-1]
    if event.action in (OrderAction.APPROVE, OrderAction.REJECT):
        _report_decision(db_session, order, event)
    elif event.action == OrderAction.RECEIVE_PART:
        _report_partial_delivery(db_session, order, event, previous_status)
    elif order.status == OrderStatus.DELIVERED and previous_status != OrderStatus.DELIVERED:
        content = contents.OrderDeliveredContent(
            order_id=order.id, ref_order_no=order.ref_order_no, store_name=order.delivery_store.name
        )
        _add_requester_entry(db_session, order, event, content)
