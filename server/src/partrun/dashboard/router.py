from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.dashboard import summary
from partrun.dashboard.schemas import DashboardResponse
from partrun.organization.dependencies import CurrentUser

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(db_session: DatabaseSession, user: CurrentUser) -> DashboardResponse:
    return summary.get_dashboard(db_session, user)
