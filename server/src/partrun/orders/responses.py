from sqlalchemy.orm import Session

from partrun.orders.enums import OrderAction
from partrun.orders.models import Order
from partrun.orders.receipt_history import list_receipts
from partrun.orders.schemas import OrderPermissions, OrderResponse
from partrun.orders.transitions import can_transition
from partrun.organization.approvers import has_other_approver
from partrun.organization.models import User


def _get_permissions(db_session: Session, order: Order, user: User) -> OrderPermissions:
    is_own_order = order.user_id == user.id
    can_decide = user.can_approve and can_transition(order, OrderAction.APPROVE)
    return OrderPermissions(
        can_approve=can_decide and not (is_own_order and has_other_approver(db_session, user)),
        can_reject=can_decide and not is_own_order,
        can_cancel=is_own_order and can_transition(order, OrderAction.CANCEL),
        can_mark_ordered=user.can_approve and can_transition(order, OrderAction.MARK_ORDERED),
        can_receive=can_transition(order, OrderAction.RECEIVE_PART),
        can_close_remainder=user.can_approve and can_transition(order, OrderAction.CLOSE_REMAINDER),
    )


def create_order_response(db_session: Session, order: Order, user: User) -> OrderResponse:
    # The flush assigns ids to new events.
    db_session.flush()
    permissions = _get_permissions(db_session, order, user)
    return OrderResponse.from_row(
        order,
        permissions=permissions,
        receipts=list_receipts(db_session, order, user),
    )
