"""Adapter for the MaintainX REST API."""

import re
from http import HTTPStatus

import httpx2

from partrun.core.schemas import ApiModel
from partrun.work_orders.adapter import WorkOrderLookup
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus

# MaintainX numbers are integers. "WO-12" and "012" meet the minimum length of WorkOrderNo.
SEQUENTIAL_ID_PATTERN = re.compile(r"(?:WO-?)?0*(?P<sequential_id>[1-9][0-9]{0,8})")

STATUS_BY_MAINTAINX_STATUS = {
    **dict.fromkeys(["OPEN", "IN_PROGRESS", "ON_HOLD"], WorkOrderStatus.OPEN),
    **dict.fromkeys(["DONE", "CANCELED", "SKIPPED"], WorkOrderStatus.CLOSED),
}


class MaintainXWorkOrder(ApiModel):
    status: str
    title: str | None = None
    deleted_at: str | None = None


class MaintainXResponse(ApiModel):
    work_order: MaintainXWorkOrder


def _get_status(work_order: MaintainXWorkOrder) -> WorkOrderStatus:
    if work_order.deleted_at:
        return WorkOrderStatus.CLOSED
    return STATUS_BY_MAINTAINX_STATUS.get(work_order.status, WorkOrderStatus.PENDING)


async def fetch_work_order(http_client: httpx2.AsyncClient, lookup: WorkOrderLookup) -> WorkOrderCheck:
    """Return a known work order as "WO-<n>", so that all spellings of it share their orders and costs."""
    unknown_check = WorkOrderCheck(work_order_no=lookup.work_order_no, status=WorkOrderStatus.UNKNOWN)
    match = SEQUENTIAL_ID_PATTERN.fullmatch(lookup.work_order_no)
    if match is None:
        return unknown_check

    sequential_id = match["sequential_id"]
    response = await http_client.get(
        f"/v1/workorders/{sequential_id}",
        headers={"Authorization": f"Bearer {lookup.api_key}"},
        params={"useSequentialId": "true"},
    )
    if response.status_code == HTTPStatus.NOT_FOUND:
        return unknown_check
    work_order = MaintainXResponse.model_validate_json(response.raise_for_status().content).work_order
    return WorkOrderCheck(
        work_order_no=f"WO-{sequential_id}", status=_get_status(work_order), description=work_order.title
    )
