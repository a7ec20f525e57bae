import pytest
from fastapi import Request
from fastapi.testclient import TestClient

from partrun.api import create_api
from partrun.core.body_limit import DEFAULT_MAX_BODY_SIZE


@pytest.fixture(scope="module")
def client():
    """A client of the API with additional test routes."""
    api = create_api()

    @api.post("/test/uploads", max_body_size=2 * DEFAULT_MAX_BODY_SIZE)
    async def count_bytes(request: Request):
        return len(await request.body())

    @api.get("/test/failures/{token}")
    def raise_error(token: str):
        raise RuntimeError(token)

    return TestClient(api, raise_server_exceptions=False)
