from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mock_supplier.connection import MOCK_ADDRESS_POLICY
from dev.settings import create_dev_settings
from partrun.app import create_app
from partrun.core.outbound import OutboundClient
from partrun.core.runtime import Runtime, create_runtime


def create_dev_runtime() -> Runtime:
    return replace(create_runtime(create_dev_settings()), outbound_client=OutboundClient(MOCK_ADDRESS_POLICY))


def create_dev_app() -> FastAPI:
    app = create_app(create_dev_runtime())
    # The browser preview is served from another port. The phone app needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    return app
