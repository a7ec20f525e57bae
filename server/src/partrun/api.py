"""The route table and the OpenAPI document, neither of which depends on settings."""

from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from partrun.administration.router import router as administration_router
from partrun.auth.access_request_router import router as access_request_router
from partrun.auth.router import router as auth_router
from partrun.auth.sso_router import router as sso_router
from partrun.catalog_admin.router import router as catalog_admin_router
from partrun.core.body_limit import BodyLimitMiddleware
from partrun.core.error_handlers import create_error_schema, register_error_handlers
from partrun.core.health import router as health_router
from partrun.core.logs import RequestLogMiddleware
from partrun.dashboard.router import router as dashboard_router
from partrun.demand.router import router as demand_router
from partrun.favorites.router import router as favorites_router
from partrun.imports.export_router import router as export_router
from partrun.imports.router import router as imports_router
from partrun.notifications.links import router as app_link_router
from partrun.notifications.live_router import router as live_router
from partrun.notifications.live_router import schema_router as live_schema_router
from partrun.notifications.router import router as notifications_router
from partrun.orders.approval_router import router as approval_router
from partrun.orders.line_closing_router import router as line_closing_router
from partrun.orders.router import router as orders_router
from partrun.organization.router import router as organization_router
from partrun.punchout.router import router as punchout_router
from partrun.punchout.supplier_router import router as supplier_router
from partrun.purchasing.router import router as purchasing_router
from partrun.replenishment.router import router as replenishment_router
from partrun.reports.employee_router import router as employee_report_router
from partrun.reports.overview_router import router as overview_router
from partrun.search.router import router as search_router
from partrun.stock.router import router as stock_router
from partrun.storeroom.router import router as storeroom_router
from partrun.work_orders.router import router as work_orders_router

# A request is matched against the routers in order, so the most requested ones are first.
ROUTERS = [
    search_router,
    stock_router,
    organization_router,
    orders_router,
    dashboard_router,
    storeroom_router,
    access_request_router,
    administration_router,
    app_link_router,
    approval_router,
    auth_router,
    catalog_admin_router,
    demand_router,
    employee_report_router,
    export_router,
    favorites_router,
    health_router,
    imports_router,
    line_closing_router,
    live_router,
    notifications_router,
    overview_router,
    punchout_router,
    purchasing_router,
    replenishment_router,
    sso_router,
    supplier_router,
    work_orders_router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    error_response = {"model": create_error_schema(), "description": "Error"}
    api = FastAPI(
        title="Partrun",
        version=version("partrun"),
        lifespan=lifespan,
        docs=None,
        webhooks=live_schema_router,
        responses={"4XX": error_response, "5XX": error_response},
        generate_unique_id_function=lambda route: route.name,
    )
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(RequestLogMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
