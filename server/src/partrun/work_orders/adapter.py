"""The interface between WorkOrderClient and the module for each work order system."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field

import httpx2

from partrun.work_orders.schemas import WorkOrderCheck


@dataclass(frozen=True)
class WorkOrderLookup:
    work_order_no: str
    external_site_id: str | None
    api_key: str = field(repr=False)


# An adapter raises httpx2.HTTPError or pydantic.ValidationError when the response is unusable.
WorkOrderAdapter = Callable[[httpx2.AsyncClient, WorkOrderLookup], Awaitable[WorkOrderCheck]]
