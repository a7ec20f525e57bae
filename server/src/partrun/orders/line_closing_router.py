from uuid import UUID

from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.core.idempotency import RequestIdempotencyKey, execute_once
from partrun.core.schemas import ApiModel
from partrun.orders import line_closing
from partrun.orders.responses import create_order_response
from partrun.orders.schemas import ClosedShortfall, LineClosingRequest, OrderResponse
from partrun.organization.dependencies import CurrentApprover, CurrentUser

router = APIRouter(prefix="/orders/{order_id}/lines/{order_line_id}", tags=["orders"])


@router.post("/close")
def close_line_remainder(
    order_id: UUID,
    order_line_id: UUID,
    body: LineClosingRequest,
    db_session: DatabaseSession,
    user: CurrentApprover,
) -> OrderResponse:
    order = line_closing.close_line_remainder(
        db_session, order_id=order_id, order_line_id=order_line_id, user=user, reason=body.reason
    )
    return create_order_response(db_session, order, user)


@router.post("/close-shortfall")
def close_line_shortfall(
    order_id: UUID,
    order_line_id: UUID,
    key: RequestIdempotencyKey,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> ClosedShortfall:
    def close_shortfall() -> ClosedShortfall:
        return line_closing.close_line_shortfall(
            db_session, order_id=order_id, order_line_id=order_line_id, user=user
        )

    return execute_once(
        db_session, close_shortfall, key=key, user_id=user.id, body=ApiModel(), response_type=ClosedShortfall
    )
