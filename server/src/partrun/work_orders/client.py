import asyncio
import logging
from typing import Annotated

import httpx2
from fastapi import Depends, Request
from pydantic import ValidationError

from partrun.core.settings import Settings, WorkOrderSystem
from partrun.work_orders import http_contract, maintainx, maximo
from partrun.work_orders.adapter import WorkOrderAdapter, WorkOrderLookup
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus

# Well inside the app's 10 s request timeout.
LOOKUP_TIMEOUT_SECONDS = 4

ADAPTERS: dict[WorkOrderSystem, WorkOrderAdapter] = {
    WorkOrderSystem.MAXIMO: maximo.fetch_work_order,
    WorkOrderSystem.MAINTAINX: maintainx.fetch_work_order,
    WorkOrderSystem.HTTP: http_contract.fetch_work_order,
}

logger = logging.getLogger(__name__)


def _describe_error(error: Exception) -> str:
    """Omit the error's message, which can quote the URL, a header or the response body."""
    if isinstance(error, httpx2.HTTPStatusError):
        return f"status_code={error.response.status_code}"
    return type(error).__name__


class WorkOrderClient:
    """Asynchronous, so that an unresponsive system occupies no thread or database connection."""

    def __init__(self, settings: Settings, transport: httpx2.AsyncBaseTransport | None = None) -> None:
        self._system = settings.work_order_system
        # The URL and key are unset only for WorkOrderSystem.NONE, which sends no request.
        self._api_key = settings.work_order_api_key.get_secret_value() if settings.work_order_api_key else ""
        self._http_client = httpx2.AsyncClient(
            base_url=str(settings.work_order_url or ""), transport=transport
        )

    async def fetch_work_order(self, work_order_no: str, external_site_id: str | None) -> WorkOrderCheck:
        if self._system == WorkOrderSystem.NONE:
            return WorkOrderCheck(work_order_no=work_order_no, status=WorkOrderStatus.UNCHECKED)

        lookup = WorkOrderLookup(work_order_no, external_site_id, self._api_key)
        try:
            async with asyncio.timeout(LOOKUP_TIMEOUT_SECONDS):
                return await ADAPTERS[self._system](self._http_client, lookup)
        except (TimeoutError, httpx2.HTTPError, ValidationError) as error:
            logger.warning("Lookup of work_order_no=%s failed: %s", work_order_no, _describe_error(error))
            return WorkOrderCheck(work_order_no=work_order_no, status=WorkOrderStatus.PENDING)

    async def aclose(self) -> None:
        await self._http_client.aclose()


async def get_work_order_client(request: Request) -> WorkOrderClient:
    client: WorkOrderClient = request.app.state.work_order_client
    return client


CurrentWorkOrderClient = Annotated[WorkOrderClient, Depends(get_work_order_client)]
