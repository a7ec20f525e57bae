from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.organization.dependencies import CurrentUser
from partrun.search import facets
from partrun.search.schemas import ItemFacetsResponse

router = APIRouter(tags=["search"])


@router.get("/items/facets")
def get_item_facets(db_session: DatabaseSession, user: CurrentUser) -> ItemFacetsResponse:
    return facets.get_item_facets(db_session, user.business_unit.currency)
