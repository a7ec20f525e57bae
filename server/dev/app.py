from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import create_dev_settings
from partrun.app import create_app
from partrun.core.runtime import create_runtime


def create_dev_app() -> FastAPI:
    app = create_app(create_runtime(create_dev_settings()))
    # The browser preview is served from another port. The phone app needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    return app
