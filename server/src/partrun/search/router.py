from typing import Annotated

from fastapi import APIRouter, Query

from partrun.core.database import DatabaseSession
from partrun.core.pagination import RequestedPage
from partrun.organization.dependencies import CurrentUser
from partrun.search import facets, queries, sync
from partrun.search.schemas import ItemFacetsResponse, ItemFilters, ItemSearchPage
from partrun.search.sync_schemas import CatalogSyncResponse

router = APIRouter(tags=["search"])

PartitionDigests = Annotated[
    str,
    Query(
        description="The digests of the stored partitions, in index order and separated by commas.",
        max_length=sync.PARTITION_COUNT * (sync.DIGEST_LENGTH + 1),
        pattern="^[0-9a-f,]*$",
    ),
]


@router.get("/items")
def search_items(
    filters: Annotated[ItemFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> ItemSearchPage:
    return queries.search_items(db_session, user=user, filters=filters, page=page)


@router.get("/items/facets")
def get_item_facets(db_session: DatabaseSession, user: CurrentUser) -> ItemFacetsResponse:
    return facets.get_item_facets(db_session, user.business_unit.currency)


@router.get("/catalog-sync")
def sync_catalog(
    db_session: DatabaseSession, user: CurrentUser, digests: PartitionDigests = ""
) -> CatalogSyncResponse:
    return sync.sync_catalog(db_session, user=user, client_digests=digests.split(","))
