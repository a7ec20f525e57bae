"""The requests behind "Test connection". None of them creates an order."""

import asyncio
from collections.abc import Awaitable
from http import HTTPStatus
from urllib.parse import urlencode
from uuid import uuid4

from lxml.builder import E

from partrun.catalog.models import PunchoutProtocol, Supplier
from partrun.core.runtime import Runtime
from partrun.organization.models import User
from partrun.punchout import client
from partrun.punchout.client import TransmissionError
from partrun.punchout.models import TransmissionFailure
from partrun.punchout.oci import build_launch_fields
from partrun.punchout.sessions import build_return_url
from partrun.punchout.supplier_schemas import ConnectionCheck, ConnectionTarget


async def _open_oci_catalog(runtime: Runtime, supplier: Supplier, return_url: str) -> None:
    login = client.read_secret(runtime.settings, supplier.encrypted_oci_login)
    response = await client.post_to_supplier(
        runtime,
        supplier.punchout_url,
        urlencode(build_launch_fields(login, return_url=return_url)).encode(),
        content_type="application/x-www-form-urlencoded",
        timeout_seconds=client.INTERACTIVE_TIMEOUT_SECONDS,
    )
    if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise TransmissionError(TransmissionFailure.UNREACHABLE, f"HTTP {response.status_code}")
    if response.status_code >= HTTPStatus.BAD_REQUEST:
        raise TransmissionError(TransmissionFailure.REFUSED, f"HTTP {response.status_code}")


async def _run_check(target: ConnectionTarget, request: Awaitable[object]) -> ConnectionCheck:
    try:
        await request
    except TransmissionError as error:
        return ConnectionCheck(target=target, failure=error.failure, supplier_message=error.supplier_message)
    return ConnectionCheck(target=target, failure=None, supplier_message=None)


async def check_connection(runtime: Runtime, supplier: Supplier, user: User) -> list[ConnectionCheck]:
    return_url = build_return_url(runtime.settings, "connection-test")
    requests: dict[ConnectionTarget, Awaitable[object]] = {}
    if supplier.punchout_protocol == PunchoutProtocol.CXML:
        requests[ConnectionTarget.PUNCHOUT] = client.fetch_start_url(
            runtime, supplier, buyer_cookie=uuid4().hex, return_url=return_url, user=user
        )
    if supplier.punchout_protocol == PunchoutProtocol.OCI:
        requests[ConnectionTarget.PUNCHOUT] = _open_oci_catalog(runtime, supplier, return_url)
    if supplier.order_url:
        requests[ConnectionTarget.ORDERS] = client.send_cxml_request(
            runtime, supplier, E.ProfileRequest(), url=supplier.order_url
        )
    return await asyncio.gather(*(_run_check(target, request) for target, request in requests.items()))
