from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.dashboard import store_overview, summary
from partrun.dashboard.schemas import DashboardResponse, StoreOverview
from partrun.organization.dependencies import CurrentUser
from partrun.storeroom.dependencies import RequestedStore

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(db_session: DatabaseSession, user: CurrentUser) -> DashboardResponse:
    return summary.get_dashboard(db_session, user)


@router.get("/stores/{store_id}/overview")
def get_store_overview(
    store: RequestedStore, db_session: DatabaseSession, user: CurrentUser
) -> StoreOverview:
    return store_overview.get_store_overview(db_session, store, user)
