from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from partrun.core.errors import NotFoundError
from partrun.core.pagination import MAX_PAGE_SIZE
from partrun.core.schemas import ApiModel
from partrun.orders.approval import approve_order
from partrun.orders.enums import OrderStatus
from partrun.orders.errors import OrderStatusConflictError, SelfApprovalError
from partrun.organization.models import User


class ApprovalOutcome(StrEnum):
    """Each refusal has the value of the error code with which the single approval is refused."""

    APPROVED = "approved"
    NOT_FOUND = NotFoundError.code
    SELF_APPROVAL = SelfApprovalError.code
    ORDER_STATUS_CONFLICT = OrderStatusConflictError.code


class BulkApprovalRequest(ApiModel):
    order_ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_SIZE)


class ApprovalResult(ApiModel):
    """With order_status_conflict, actorName is the user who moved the order to status first."""

    order_id: UUID
    outcome: ApprovalOutcome
    status: OrderStatus | None = None
    actor_name: str | None = None


class BulkApprovalResponse(ApiModel):
    results: list[ApprovalResult]


def _attempt_approval(db_session: Session, *, order_id: UUID, user: User) -> ApprovalResult:
    try:
        order = approve_order(db_session, order_id=order_id, user=user)
    # approve_order raises these before its first write, so there is nothing to roll back.
    except (NotFoundError, SelfApprovalError, OrderStatusConflictError) as error:
        return ApprovalResult.model_validate({**error.details, "order_id": order_id, "outcome": error.code})
    return ApprovalResult(order_id=order_id, outcome=ApprovalOutcome.APPROVED, status=order.status)


def approve_orders(db_session: Session, *, order_ids: Sequence[UUID], user: User) -> BulkApprovalResponse:
    """Approve each order that `user` may approve. Results follow the order of `order_ids`."""
    # Lock rows in id order to prevent deadlocks.
    results = {
        order_id: _attempt_approval(db_session, order_id=order_id, user=user)
        for order_id in sorted(set(order_ids))
    }
    return BulkApprovalResponse(results=[results[order_id] for order_id in dict.fromkeys(order_ids)])
