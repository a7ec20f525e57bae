from uuid import UUID

from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.orders import approval, bulk_approval
from partrun.orders.approval_schemas import BulkApprovalRequest, BulkApprovalResponse, PendingOrder
from partrun.orders.pending_orders import list_pending_orders
from partrun.orders.responses import create_order_response
from partrun.orders.schemas import OrderResponse, RejectionRequest
from partrun.organization.dependencies import CurrentApprover

router = APIRouter(tags=["approvals"])


@router.get("/approvals")
def list_approvals(
    page: RequestedPage, db_session: DatabaseSession, user: CurrentApprover
) -> Page[PendingOrder]:
    return list_pending_orders(db_session, user=user, page=page)


@router.post("/approvals/approve")
def approve_orders(
    body: BulkApprovalRequest, db_session: DatabaseSession, user: CurrentApprover
) -> BulkApprovalResponse:
    return bulk_approval.approve_orders(db_session, order_ids=body.order_ids, user=user)


@router.post("/orders/{order_id}/approve")
def approve_order(order_id: UUID, db_session: DatabaseSession, user: CurrentApprover) -> OrderResponse:
    order = approval.approve_order(db_session, order_id=order_id, user=user)
    return create_order_response(db_session, order, user)


@router.post("/orders/{order_id}/reject")
def reject_order(
    order_id: UUID, body: RejectionRequest, db_session: DatabaseSession, user: CurrentApprover
) -> OrderResponse:
    order = approval.reject_order(db_session, order_id=order_id, user=user, reason=body.reason)
    return create_order_response(db_session, order, user)


@router.post("/orders/{order_id}/mark-ordered")
def mark_order_as_ordered(
    order_id: UUID, db_session: DatabaseSession, user: CurrentApprover
) -> OrderResponse:
    order = approval.mark_order_as_ordered(db_session, order_id=order_id, user=user)
    return create_order_response(db_session, order, user)
