"""Adapter for the IBM Maximo REST API."""

import json

import httpx2
from pydantic import BaseModel

from partrun.work_orders.adapter import WorkOrderLookup
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus

# Keys are Maximo's internal values, to which it resolves a customer's status synonyms.
STATUS_BY_MAXVALUE = {
    **dict.fromkeys(["WAPPR", "APPR", "WSCH", "WMATL", "WPCOND", "INPRG"], WorkOrderStatus.OPEN),
    **dict.fromkeys(["COMP", "CLOSE", "CAN", "HISTEDIT"], WorkOrderStatus.CLOSED),
}


class MaximoWorkOrder(BaseModel):
    wonum: str
    status_maxvalue: str
    description: str | None = None

    @property
    def status(self) -> WorkOrderStatus:
        return STATUS_BY_MAXVALUE.get(self.status_maxvalue, WorkOrderStatus.PENDING)


class MaximoCollection(BaseModel):
    member: list[MaximoWorkOrder]


async def fetch_work_order(http_client: httpx2.AsyncClient, lookup: WorkOrderLookup) -> WorkOrderCheck:
    work_order_no = lookup.work_order_no
    condition = f'wonum="{work_order_no}"'
    if lookup.external_site_id:
        # An OSLC string escapes quotes and backslashes as JSON does.
        condition += f" and siteid={json.dumps(lookup.external_site_id, ensure_ascii=False)}"
    response = await http_client.get(
        "/maximo/api/os/mxapiwodetail",
        headers={"apikey": lookup.api_key},
        params={
            "lean": 1,
            "internalvalues": 1,
            "oslc.where": condition,
            "oslc.select": "wonum,siteid,status,description",
        },
    )
    collection = MaximoCollection.model_validate_json(response.raise_for_status().content)

    matches = [member for member in collection.member if member.wonum.upper() == work_order_no]
    if not matches:
        return WorkOrderCheck(work_order_no=work_order_no, status=WorkOrderStatus.UNKNOWN)
    # wonum is unique only per site, so a lookup without external_site_id can match several.
    match = next((member for member in matches if member.status == WorkOrderStatus.OPEN), matches[0])
    return WorkOrderCheck(work_order_no=work_order_no, status=match.status, description=match.description)
