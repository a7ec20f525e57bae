from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from partrun.core.database import DatabaseSession
from partrun.core.idempotency import RequestIdempotencyKey, execute_once
from partrun.core.schemas import ApiModel
from partrun.orders.responses import create_order_response
from partrun.orders.schemas import OrderResponse
from partrun.organization.dependencies import CurrentUser
from partrun.stock.models import StockMovement
from partrun.storeroom import issuing, returns, reversal, transfers
from partrun.storeroom.history import create_movement_result
from partrun.storeroom.movement_schemas import (
    ReversalRequest,
    StockIssueRequest,
    StockMovementResult,
    StockReturnRequest,
    StockTransferRequest,
)
from partrun.work_orders.schemas import WorkOrderCheck
from partrun.work_orders.validation import CurrentWorkOrderValidator

router = APIRouter()


@dataclass(frozen=True)
class MovementContext:
    """The dependencies of a request that creates a movement."""

    key: RequestIdempotencyKey
    db_session: DatabaseSession
    user: CurrentUser

    def record_once(
        self, body: ApiModel, create_movement: Callable[[], StockMovement]
    ) -> StockMovementResult:
        return execute_once(
            self.db_session,
            lambda: create_movement_result(self.db_session, create_movement(), self.user),
            key=self.key,
            user_id=self.user.id,
            body=body,
            response_type=StockMovementResult,
        )


CurrentMovementContext = Annotated[MovementContext, Depends()]


async def check_issue_work_order(
    body: StockIssueRequest, validator: CurrentWorkOrderValidator
) -> WorkOrderCheck:
    return await validator.check_work_order(body.work_order_no, store_id=body.store_id)


@router.post("/stock/issues", status_code=HTTPStatus.CREATED)
def issue_stock(
    body: StockIssueRequest,
    work_order: Annotated[WorkOrderCheck, Depends(check_issue_work_order)],
    context: CurrentMovementContext,
) -> StockMovementResult:
    return context.record_once(
        body, lambda: issuing.issue_stock(context.db_session, body, user=context.user, work_order=work_order)
    )


@router.post("/stock/returns", status_code=HTTPStatus.CREATED)
def return_stock(body: StockReturnRequest, context: CurrentMovementContext) -> StockMovementResult:
    return context.record_once(
        body, lambda: returns.return_stock(context.db_session, body, user=context.user)
    )


@router.post("/stock/transfers", status_code=HTTPStatus.CREATED)
def transfer_stock(body: StockTransferRequest, context: CurrentMovementContext) -> StockMovementResult:
    """The result describes the source store."""
    return context.record_once(
        body, lambda: transfers.transfer_stock(context.db_session, body, user=context.user)
    )


@router.post("/stock/movements/{movement_id}/reversal", status_code=HTTPStatus.CREATED)
def reverse_movement(
    movement_id: UUID, body: ReversalRequest, context: CurrentMovementContext
) -> StockMovementResult:
    return context.record_once(
        body,
        lambda: reversal.reverse_movement(
            context.db_session, movement_id=movement_id, user=context.user, reason=body.reason
        ),
    )


@router.post("/orders/{order_id}/receipts/{receipt_id}/reversal", status_code=HTTPStatus.CREATED)
def reverse_receipt(
    order_id: UUID,
    receipt_id: UUID,
    body: ReversalRequest,
    key: RequestIdempotencyKey,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> OrderResponse:
    def create_reversal() -> OrderResponse:
        order = reversal.reverse_receipt(
            db_session, order_id=order_id, receipt_id=receipt_id, user=user, reason=body.reason
        )
        return create_order_response(db_session, order, user)

    return execute_once(
        db_session, create_reversal, key=key, user_id=user.id, body=body, response_type=OrderResponse
    )
