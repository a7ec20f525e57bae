"""Probes for a load balancer or process supervisor."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from partrun.core.database import DatabaseSession
from partrun.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health/live")
async def check_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/health/ready")
def check_readiness(db_session: DatabaseSession) -> HealthResponse:
    """Return 503 while PostgreSQL is unreachable. Redis is not checked, because no request depends on it."""
    db_session.execute(select(1))
    return HealthResponse()
