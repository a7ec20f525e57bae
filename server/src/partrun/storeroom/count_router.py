from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from partrun.core.database import DatabaseSession
from partrun.core.idempotency import RequestIdempotencyKey, execute_once
from partrun.core.pagination import Page, PageRequest, RequestedPage
from partrun.organization.dependencies import CurrentUser
from partrun.stock.models import StockKey
from partrun.storeroom import counting
from partrun.storeroom.count_review import create_count_response, list_count_lines
from partrun.storeroom.count_schemas import (
    SpotCountRequest,
    SpotCountResult,
    StockCountDetails,
    StockCountEntryRequest,
    StockCountLine,
    StockCountLineFilters,
    StockCountRequest,
    StockCountResponse,
)
from partrun.storeroom.dependencies import RequestedStore
from partrun.storeroom.history import get_movement_responses
from partrun.storeroom.levels import get_store_stock

router = APIRouter()


@router.get("/stores/{store_id}/open-counts")
def list_open_stock_counts(
    store: RequestedStore, page: RequestedPage, db_session: DatabaseSession
) -> Page[StockCountDetails]:
    return Page[StockCountDetails].from_row(counting.list_open_counts(db_session, store, page))


@router.post("/stock/counts", status_code=HTTPStatus.CREATED)
def start_stock_count(
    body: StockCountRequest, db_session: DatabaseSession, user: CurrentUser
) -> StockCountResponse:
    """Idempotent by `id`."""
    return create_count_response(db_session, counting.start_count(db_session, body, user=user))


@router.get("/stock/counts/{count_id}")
def get_stock_count(count_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> StockCountResponse:
    return create_count_response(
        db_session, counting.get_visible_count(db_session, count_id=count_id, user=user)
    )


@router.get("/stock/counts/{count_id}/lines")
def list_stock_count_lines(
    count_id: UUID,
    filters: Annotated[StockCountLineFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> Page[StockCountLine]:
    count = counting.get_visible_count(db_session, count_id=count_id, user=user)
    return list_count_lines(db_session, count, filters=filters, page=page)


@router.post("/stock/counts/{count_id}/entries", status_code=HTTPStatus.CREATED)
def record_stock_count_entry(
    count_id: UUID,
    body: StockCountEntryRequest,
    key: RequestIdempotencyKey,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> StockCountLine:
    def create_entry() -> StockCountLine:
        count = counting.record_count_entry(db_session, body, count_id=count_id, user=user)
        filters = StockCountLineFilters(item_id=body.item_id)
        return list_count_lines(db_session, count, filters=filters, page=PageRequest()).items[0]

    return execute_once(
        db_session, create_entry, key=key, user_id=user.id, body=body, response_type=StockCountLine
    )


@router.delete("/stock/counts/{count_id}/entries/{item_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_stock_count_entry(
    count_id: UUID, item_id: UUID, db_session: DatabaseSession, user: CurrentUser
) -> None:
    counting.delete_count_entry(db_session, count_id=count_id, item_id=item_id, user=user)


@router.post("/stock/counts/{count_id}/post")
def post_stock_count(count_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> StockCountResponse:
    """Idempotent: a count is posted once, and a repeat returns the posted count."""
    return create_count_response(db_session, counting.post_count(db_session, count_id=count_id, user=user))


@router.post("/stock/counts/{count_id}/discard")
def discard_stock_count(count_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> StockCountResponse:
    return create_count_response(db_session, counting.discard_count(db_session, count_id=count_id, user=user))


@router.post("/stock/spot-counts", status_code=HTTPStatus.CREATED)
def post_spot_count(
    body: SpotCountRequest, key: RequestIdempotencyKey, db_session: DatabaseSession, user: CurrentUser
) -> SpotCountResult:
    def create_spot_count() -> SpotCountResult:
        movement = counting.post_spot_count(db_session, body, user=user)
        return SpotCountResult(
            movement=get_movement_responses(db_session, [movement.id], user)[0] if movement else None,
            stock=get_store_stock(db_session, StockKey(body.item_id, body.store_id)),
        )

    return execute_once(
        db_session, create_spot_count, key=key, user_id=user.id, body=body, response_type=SpotCountResult
    )
