from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.core.idempotency import RequestIdempotencyKey, execute_once
from partrun.core.pagination import Page
from partrun.organization.dependencies import CurrentUser
from partrun.organization.models import Site
from partrun.organization.scope import is_in_scope
from partrun.replenishment import due_levels, review, submission
from partrun.replenishment.schemas import (
    ReplenishmentRequest,
    ReplenishmentResult,
    ReplenishmentReview,
    ReplenishmentStore,
)
from partrun.storeroom.dependencies import RequestedStore

router = APIRouter(tags=["replenishment"])


@router.get("/replenishment/stores")
def list_replenishment_stores(db_session: DatabaseSession, user: CurrentUser) -> Page[ReplenishmentStore]:
    due_stores = due_levels.list_due_stores(db_session, is_in_scope(Site.business_unit_id, user))
    return Page(items=due_stores, next_cursor=None)


@router.get("/stores/{store_id}/replenishment")
def get_replenishment_review(
    store: RequestedStore, db_session: DatabaseSession, user: CurrentUser
) -> ReplenishmentReview:
    return review.get_replenishment_review(db_session, store, user)


@router.post("/stores/{store_id}/replenishment", status_code=HTTPStatus.CREATED)
def submit_replenishment(
    store_id: UUID,
    body: ReplenishmentRequest,
    key: RequestIdempotencyKey,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> ReplenishmentResult:
    return execute_once(
        db_session,
        lambda: submission.submit_replenishment(db_session, body, store_id=store_id, user=user),
        key=key,
        user_id=user.id,
        body=body,
        response_type=ReplenishmentResult,
    )
