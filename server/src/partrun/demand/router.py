from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.core.pagination import RequestedPage
from partrun.demand import item_usage, suggestions
from partrun.demand.schemas import (
    ItemUsageResponse,
    StockSuggestionPage,
    SuggestionAcceptanceRequest,
    SuggestionDismissalRequest,
)
from partrun.organization.dependencies import CurrentApprover, CurrentUser
from partrun.organization.stores import get_visible_store

router = APIRouter(tags=["demand"])


@router.get("/stores/{store_id}/items/{item_id}/usage")
def get_item_usage(
    store_id: UUID, item_id: UUID, db_session: DatabaseSession, user: CurrentUser
) -> ItemUsageResponse:
    return item_usage.get_item_usage(db_session, item_id=item_id, store_id=store_id, user=user)


@router.get("/stores/{store_id}/suggestions")
def list_stock_suggestions(
    store_id: UUID, page: RequestedPage, db_session: DatabaseSession, user: CurrentApprover
) -> StockSuggestionPage:
    store = get_visible_store(db_session, store_id=store_id, user=user)
    return suggestions.list_suggestions(db_session, store_id=store.id, page=page)


@router.post("/stores/{store_id}/suggestions/accept", status_code=HTTPStatus.NO_CONTENT)
def accept_stock_suggestions(
    store_id: UUID, body: SuggestionAcceptanceRequest, db_session: DatabaseSession, user: CurrentApprover
) -> None:
    store = get_visible_store(db_session, store_id=store_id, user=user)
    suggestions.accept_suggestions(db_session, body.suggestions, store_id=store.id)


@router.post("/stores/{store_id}/suggestions/dismiss", status_code=HTTPStatus.NO_CONTENT)
def dismiss_stock_suggestions(
    store_id: UUID, body: SuggestionDismissalRequest, db_session: DatabaseSession, user: CurrentApprover
) -> None:
    store = get_visible_store(db_session, store_id=store_id, user=user)
    suggestions.dismiss_suggestions(db_session, body.item_ids, store_id=store.id)
