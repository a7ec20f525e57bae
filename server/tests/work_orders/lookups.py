"""Runs WorkOrderClient against an in-process request handler."""

import asyncio
from contextlib import aclosing

from httpx2 import MockTransport, Response

from dev.settings import create_dev_settings
from partrun.work_orders.client import WorkOrderClient

BASE_URL = "http://127.0.0.1/cmms"
API_KEY = "test-key"


class RecordingHandler:
    """Records requests, and gives each the same response."""

    def __init__(self, status_code=200, **response_options):
        self.status_code = status_code
        self.response_options = response_options
        self.requests = []

    def __call__(self, request):
        self.requests.append(request)
        return Response(self.status_code, **self.response_options)


def fetch_work_order(system, handler, work_order_no="WO-12", external_site_id=None):
    settings = create_dev_settings(
        work_order_system=system, work_order_url=BASE_URL, work_order_api_key=API_KEY
    )

    async def run_lookup():
        async with aclosing(WorkOrderClient(settings, MockTransport(handler))) as client:
            return await client.fetch_work_order(work_order_no, external_site_id)

    return asyncio.run(run_lookup())
