from typing import Annotated

from fastapi import APIRouter, Query

from partrun.core.database import DatabaseSession
from partrun.organization.dependencies import CurrentUser
from partrun.storeroom import work_order_view
from partrun.storeroom.work_order_schemas import WorkOrderResponse, WorkOrderScope
from partrun.work_orders.schemas import WorkOrderNo

router = APIRouter()


@router.get("/work-orders/{work_order_no}/parts")
def get_work_order_parts(
    work_order_no: WorkOrderNo,
    scope: Annotated[WorkOrderScope, Query()],
    db_session: DatabaseSession,
    user: CurrentUser,
) -> WorkOrderResponse:
    """A work order with no parts gives empty lists. The work order system is not called."""
    business_unit_id = scope.business_unit_id or user.business_unit_id
    return work_order_view.get_work_order(
        db_session, work_order_no=work_order_no, business_unit_id=business_unit_id, user=user
    )
