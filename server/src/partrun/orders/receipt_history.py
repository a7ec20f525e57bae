from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from partrun.orders.models import Order
from partrun.orders.receipt_models import Receipt
from partrun.orders.schemas import ReceiptResponse
from partrun.organization.models import User
from partrun.stock.reversal_policy import can_reverse


def _create_receipt_response(receipt: Receipt, user: User) -> ReceiptResponse:
    is_reversed = all(line.reversed_at for line in receipt.lines)
    is_permitted = can_reverse(user, author_id=receipt.user_id, created_at=receipt.created_at)
    return ReceiptResponse.from_row(
        receipt,
        is_reversed=is_reversed,
        can_reverse=is_permitted and not is_reversed,
    )


def list_receipts(db_session: Session, order: Order, user: User) -> list[ReceiptResponse]:
    """List the order's receipts, oldest first."""
    if order.approved_at is None:
        return []
    receipts = db_session.scalars(
        select(Receipt)
        .where(Receipt.order_id == order.id)
        .order_by(Receipt.created_at)
        .options(joinedload(Receipt.user), joinedload(Receipt.lines))
    )
    return [_create_receipt_response(receipt, user) for receipt in receipts.unique()]
