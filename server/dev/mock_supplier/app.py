from typing import Annotated

from fastapi import Body, FastAPI
from fastapi.staticfiles import StaticFiles

from dev.mock_supplier import order_router, shop_router
from dev.mock_supplier.state import CurrentState, SupplierState
from dev.settings import SERVER_DIRECTORY


def create_mock_supplier_app() -> FastAPI:
    app = FastAPI()
    app.state.supplier = SupplierState()
    app.include_router(order_router.router)
    app.include_router(shop_router.router)
    app.mount("/static", StaticFiles(directory=SERVER_DIRECTORY / "dev/mock_supplier/static"))
    app.mount("/drawings", StaticFiles(directory=SERVER_DIRECTORY / "dev/seed/drawings"))

    @app.put("/availability")
    async def set_availability(available: Annotated[bool, Body(embed=True)], state: CurrentState) -> None:
        state.is_available = available

    return app
