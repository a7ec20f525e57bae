from typing import Annotated

from fastapi import APIRouter, Query

from partrun.core.database import DatabaseSession
from partrun.organization.dependencies import CurrentUser
from partrun.organization.stores import get_visible_store
from partrun.stock.schemas import ItemResponse
from partrun.stock.sourcing import create_item_response
from partrun.storeroom import lookup
from partrun.storeroom.access import get_store_currency
from partrun.storeroom.schemas import ItemLookupQuery

router = APIRouter()


@router.get("/items/lookup")
def look_up_item(
    query: Annotated[ItemLookupQuery, Query()], db_session: DatabaseSession, user: CurrentUser
) -> ItemResponse:
    currency = user.business_unit.currency
    if query.store_id:
        store = get_visible_store(db_session, store_id=query.store_id, user=user)
        currency = get_store_currency(db_session, store)
    item = lookup.look_up_item(db_session, code=query.code, currency=currency)
    return create_item_response(db_session, item, user=user)
