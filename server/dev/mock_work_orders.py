"""A work order system that implements the part of the Maximo REST API that Partrun calls."""

import re
from http import HTTPStatus
from typing import Annotated

from fastapi import Body, FastAPI, Header, HTTPException, Query

from dev.settings import WORK_ORDER_API_KEY

OPEN_WORK_ORDERS = {
    "WO-48213": "Air handler 3, quarterly service",
    "WO-48230": "Chiller 1, condenser pump seal leak",
    "WO-48204": "Lobby lighting",
    "WO-48190": "Exhaust fan 2, noisy",
    "WO-48177": "Rooftop unit 5, no cooling",
    "WO-48102": "Second floor restroom, leaking valve",
    "WO-48011": "Loading dock door, worn belt",
}
CLOSED_WORK_ORDERS = {"WO-40001": "Boiler 2, annual inspection"}


def create_mock_work_order_app() -> FastAPI:
    app = FastAPI()
    app.state.is_available = True

    @app.put("/availability")
    async def set_availability(available: Annotated[bool, Body(embed=True)]) -> None:
        app.state.is_available = available

    @app.get("/maximo/api/os/mxapiwodetail")
    async def list_work_orders(
        condition: Annotated[str, Query(alias="oslc.where")], apikey: Annotated[str, Header()]
    ) -> dict[str, list[dict[str, str]]]:
        if not app.state.is_available:
            raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE)
        if apikey != WORK_ORDER_API_KEY:
            raise HTTPException(HTTPStatus.UNAUTHORIZED)

        attributes = dict(re.findall(r'(\w+)="([^"]*)"', condition))
        description = (OPEN_WORK_ORDERS | CLOSED_WORK_ORDERS).get(attributes["wonum"])
        if description is None:
            return {"member": []}
        status = "INPRG" if attributes["wonum"] in OPEN_WORK_ORDERS else "CLOSE"
        return {
            "member": [attributes | {"status": status, "status_maxvalue": status, "description": description}]
        }

    return app
