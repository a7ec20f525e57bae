import asyncio
import logging
from typing import Annotated

import httpx2
from fastapi import Depends, Request
from pydantic import ValidationError

from partrun.core.settings import Settings
from partrun.work_orders import maximo
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus

# Well inside the app's 10 s request timeout.
LOOKUP_TIMEOUT_SECONDS = 4

logger = logging.getLogger(__name__)


class WorkOrderClient:
    """Asynchronous, so that an unresponsive system occupies no thread or database connection."""

    def __init__(self, settings: Settings, transport: httpx2.AsyncBaseTransport | None = None) -> None:
        self._api_key = settings.work_order_api_key.get_secret_value()
        self._http_client = httpx2.AsyncClient(base_url=str(settings.work_order_url), transport=transport)

    async def fetch_work_order(self, work_order_no: str, external_site_id: str | None) -> WorkOrderCheck:
        try:
            async with asyncio.timeout(LOOKUP_TIMEOUT_SECONDS):
                return await maximo.fetch_work_order(
                    self._http_client,
                    api_key=self._api_key,
                    work_order_no=work_order_no,
                    external_site_id=external_site_id,
                )
        except (TimeoutError, httpx2.HTTPError, ValidationError) as error:
            logger.warning("Lookup of work_order_no=%s failed: %s", work_order_no, type(error).__name__)
            return WorkOrderCheck(work_order_no=work_order_no, status=WorkOrderStatus.PENDING)

    async def aclose(self) -> None:
        await self._http_client.aclose()


async def get_work_order_client(request: Request) -> WorkOrderClient:
    client: WorkOrderClient = request.app.state.work_order_client
    return client


CurrentWorkOrderClient = Annotated[WorkOrderClient, Depends(get_work_order_client)]
