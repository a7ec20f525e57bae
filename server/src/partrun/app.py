import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

import httpx2
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.middleware.sessions import SessionMiddleware

from partrun.api import create_api
from partrun.auth.openid_client import OpenIdClient
from partrun.core.background_dispatch import dispatch_committed_messages
from partrun.core.runtime import Runtime
from partrun.notifications.broadcaster import run_event_broadcaster
from partrun.work_orders.client import WorkOrderClient

SSO_COOKIE_MAX_AGE_SECONDS = 30 * 60
MAX_CONCURRENT_SIGN_IN_COUNT = 4
# The only WebSocket message that a client sends is its session token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy's usual 60 s idle timeout, so that no request is sent on a closing connection.
KEEP_ALIVE_SECONDS = 75
# At the default of 700, the garbage collector runs several times per request over objects still in use.
GC_ALLOCATION_THRESHOLD = 10_000


def create_app(runtime: Runtime, *, work_order_transport: httpx2.AsyncBaseTransport | None = None) -> FastAPI:
    """Bind the API to its database and external systems."""
    settings = runtime.settings

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with (
            aclosing(WorkOrderClient(settings, work_order_transport)) as work_order_client,
            run_event_broadcaster(runtime) as event_broadcaster,
        ):
            app.state.event_broadcaster = event_broadcaster
            app.state.work_order_client = work_order_client
            with dispatch_committed_messages(runtime):
                yield

    app = create_api(manage_resources)
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=3)
    # Only the browser's part of single sign-on uses this cookie.
    app.add_middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie="partrun_sso",
        max_age=SSO_COOKIE_MAX_AGE_SECONDS,
        https_only=settings.public_url.scheme == "https",
    )
    app.state.runtime = runtime
    app.state.openid_client = OpenIdClient(settings)
    app.state.database_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.sign_in_semaphore = asyncio.Semaphore(MAX_CONCURRENT_SIGN_IN_COUNT)

    image_directory = settings.data_directory / "images"
    image_directory.mkdir(parents=True, exist_ok=True)
    app.mount("/images", StaticFiles(directory=image_directory))
    return app


def serve_app(app: FastAPI, *, host: str, port: int) -> None:
    # Modules and routes live as long as the process, so full collections need not traverse them.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
        host=host,
        port=port,
        # URLs can contain single-use codes.
        access_log=False,
        log_config=None,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
