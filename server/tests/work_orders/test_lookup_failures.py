import asyncio

import httpx2
import pytest

from tests.work_orders.lookups import API_KEY, RecordingHandler, fetch_work_order

pytestmark = pytest.mark.parametrize("system", ["maximo", "maintainx", "http"])


@pytest.mark.parametrize("status_code", [302, 401, 403, 429, 500, 503])
def test_error_response_is_pending(system, status_code):
    assert fetch_work_order(system, RecordingHandler(status_code)).status == "pending"


@pytest.mark.parametrize("content", [b"", b"<html>Sign in</html>", b"{}", b"[]", b"\xff\xfe"])
def test_unreadable_response_is_pending(system, content):
    assert fetch_work_order(system, RecordingHandler(content=content)).status == "pending"


def test_connection_error_is_pending(system):
    def refuse_connection(_request):
        raise httpx2.ConnectError("Connection refused")

    assert fetch_work_order(system, refuse_connection).status == "pending"


def test_timeout_is_pending(system, monkeypatch):
    monkeypatch.setattr("partrun.work_orders.client.LOOKUP_TIMEOUT_SECONDS", 0.01)

    async def block_request(_request):
        await asyncio.Event().wait()

    assert fetch_work_order(system, block_request).status == "pending"


def test_log_names_status_code_and_omits_api_key(system, caplog):
    fetch_work_order(system, RecordingHandler(401))

    assert "status_code=401" in caplog.text
    assert API_KEY not in caplog.text
