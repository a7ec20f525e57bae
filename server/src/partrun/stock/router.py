from uuid import UUID

from fastapi import APIRouter

from partrun.catalog.items import get_visible_item
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.organization.dependencies import CurrentUser
from partrun.stock import levels
from partrun.stock.schemas import ItemResponse, StockLevelResponse
from partrun.stock.sourcing import create_item_response

router = APIRouter(tags=["stock"])


# The uuid converter keeps this route from matching the static paths under /items.
@router.get("/items/{item_id:uuid}")
def get_item(item_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> ItemResponse:
    item = get_visible_item(db_session, item_id=item_id, user=user)
    return create_item_response(db_session, item, user=user)


@router.get("/items/{item_id}/stock-levels")
def list_item_stock_levels(
    item_id: UUID, page: RequestedPage, db_session: DatabaseSession, user: CurrentUser
) -> Page[StockLevelResponse]:
    item = get_visible_item(db_session, item_id=item_id, user=user)
    level_page = levels.list_item_stock_levels(db_session, item_id=item.id, user=user, page=page)
    return Page[StockLevelResponse].from_row(level_page)
