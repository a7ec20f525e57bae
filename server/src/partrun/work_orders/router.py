from fastapi import APIRouter

from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderCheckRequest
from partrun.work_orders.validation import CurrentWorkOrderValidator

router = APIRouter(tags=["work orders"])


@router.post("/work-orders/validate")
async def validate_work_order(
    body: WorkOrderCheckRequest, validator: CurrentWorkOrderValidator
) -> WorkOrderCheck:
    return await validator.check_work_order(body.work_order_no, store_id=body.delivery_store_id)
