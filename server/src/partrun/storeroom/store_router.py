from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.pdf.response import PdfResponse
from partrun.orders.schemas import OrderSummary
from partrun.organization.dependencies import CurrentUser
from partrun.stock.models import StockKey
from partrun.storeroom import fulfillment, history, labels, levels
from partrun.storeroom.dependencies import RequestedStore
from partrun.storeroom.movement_schemas import StockMovementFilters, StockMovementResponse
from partrun.storeroom.schemas import BinLabelOptions, PickListLine, StoreStockFilters, StoreStockResponse

router = APIRouter(prefix="/stores/{store_id}")


@router.get("/stock")
def list_store_stock(
    store: RequestedStore,
    filters: Annotated[StoreStockFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
) -> Page[StoreStockResponse]:
    return levels.list_store_stock(db_session, store, filters=filters, page=page)


@router.get("/stock/{item_id}")
def get_store_stock(store: RequestedStore, item_id: UUID, db_session: DatabaseSession) -> StoreStockResponse:
    return levels.get_store_stock(db_session, StockKey(item_id, store.id))


@router.get("/movements")
def list_store_movements(
    store: RequestedStore,
    filters: Annotated[StockMovementFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> Page[StockMovementResponse]:
    return history.list_store_movements(db_session, store, user=user, filters=filters, page=page)


@router.get("/pick-list")
def list_pick_lines(
    store: RequestedStore, page: RequestedPage, db_session: DatabaseSession, user: CurrentUser
) -> Page[PickListLine]:
    return fulfillment.list_pick_lines(db_session, store, user=user, page=page)


@router.get("/deliveries")
def list_pending_deliveries(
    store: RequestedStore,
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentUser,
    item_id: Annotated[UUID | None, Query(alias="itemId")] = None,
) -> Page[OrderSummary]:
    """itemId keeps the orders in which that item is outstanding."""
    order_page = fulfillment.list_pending_deliveries(db_session, store, user=user, item_id=item_id, page=page)
    return Page[OrderSummary].from_row(order_page)


@router.get("/labels", response_class=PdfResponse)
def get_bin_labels(
    store: RequestedStore, options: Annotated[BinLabelOptions, Query()], db_session: DatabaseSession
) -> PdfResponse:
    label_levels = labels.list_label_levels(db_session, store, options)
    return PdfResponse(labels.render_labels(label_levels, options, title=store.name), filename=store.name)
