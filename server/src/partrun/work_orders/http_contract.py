"""Adapter for any system behind the HTTP contract in docs/work-order-systems.md."""

from typing import Literal

import httpx2
from pydantic import BaseModel

from partrun.work_orders.adapter import WorkOrderLookup
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus


class ContractResponse(BaseModel):
    status: Literal["open", "closed", "unknown"]
    description: str | None = None


async def fetch_work_order(http_client: httpx2.AsyncClient, lookup: WorkOrderLookup) -> WorkOrderCheck:
    response = await http_client.get(
        f"/work-orders/{lookup.work_order_no}",
        headers={"Authorization": f"Bearer {lookup.api_key}"},
        params={"siteId": lookup.external_site_id} if lookup.external_site_id else None,
    )
    body = ContractResponse.model_validate_json(response.raise_for_status().content)
    return WorkOrderCheck(
        work_order_no=lookup.work_order_no, status=WorkOrderStatus(body.status), description=body.description
    )
